import { expect, request } from '@playwright/test';

import { METRO_URL } from './addresses';

const BUNDLE_TIMEOUT_MS = 600000;

/** Builds the preview bundle once, so that no test waits for Metro. */
export default async function buildPreviewBundle() {
  const metro = await request.newContext({
    baseURL: METRO_URL,
    timeout: BUNDLE_TIMEOUT_MS,
    failOnStatusCode: true,
  });
  await expect(() => metro.get('/preview')).toPass({ timeout: BUNDLE_TIMEOUT_MS });
  const html = await (await metro.get('/preview')).text();
  await metro.get(/<script src="([^"]+)"/.exec(html)[1]);
  await metro.dispose();
}
