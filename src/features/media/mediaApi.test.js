import { CanceledError } from 'axios';

import { createFakeServices, VIDEO_FILE } from '../../../dev/jest/fakeServices';
import { apiClient } from '../../api/client';
import { isRetryableError } from '../../api/errors';
import { uploadMedia } from './mediaApi';

/** Starts an upload that ends only when it is aborted. `failure` resolves to its error. */
async function startUpload(options) {
  let request;
  apiClient.defaults.adapter = config =>
    new Promise((resolve, reject) => {
      request = config;
      config.signal.addEventListener('abort', () => reject(new CanceledError()));
    });
  const failure = uploadMedia(createFakeServices({}), VIDEO_FILE, options).catch(error => error);
  await jest.advanceTimersByTimeAsync(0);
  return { request, failure };
}

beforeEach(() => jest.useFakeTimers());

it('fails a stalled upload with a retryable error', async () => {
  const { failure } = await startUpload();

  jest.advanceTimersByTime(90000);

  expect(isRetryableError(await failure)).toBe(true);
});

it('continues a slow upload that reports progress', async () => {
  const { request } = await startUpload();

  jest.advanceTimersByTime(80000);
  request.onUploadProgress({ progress: 0.1 });
  jest.advanceTimersByTime(80000);

  expect(request.signal.aborted).toBe(false);
});

it("aborts the request with the caller's signal", async () => {
  const controller = new AbortController();
  const { request } = await startUpload({ signal: controller.signal });

  controller.abort();

  expect(request.signal.aborted).toBe(true);
});
