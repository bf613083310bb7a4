import { AxiosError } from 'axios';

import { apiClient } from '../../api/client';
import { getErrorCode } from '../../api/errors';
import { uploadStoredFile } from './uploadStoredFile';

const SERVICES = { uploads: { createFormPart: async () => 'content' } };

async function getFailureCode({ isServerReachable, sendsBytes }) {
  apiClient.defaults.adapter = async config => {
    if (config.url === '/health' && isServerReachable) {
      return { status: 200, data: {}, config };
    }
    if (sendsBytes) {
      config.onUploadProgress({ progress: 0.5 });
    }
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  };
  const options = { signal: new AbortController().signal, onProgress: jest.fn() };
  return uploadStoredFile(SERVICES, { type: 'photo' }, options).catch(getErrorCode);
}

it('reports a missing file if no byte is sent to a reachable server', async () => {
  expect(await getFailureCode({ isServerReachable: true, sendsBytes: false })).toBe('file_missing');
});

it.each([
  ['an unreachable server', { isServerReachable: false, sendsBytes: false }],
  ['an interrupted upload', { isServerReachable: true, sendsBytes: true }],
])('reports %s as a network error', async (description, conditions) => {
  expect(await getFailureCode(conditions)).toBe('network_error');
});
