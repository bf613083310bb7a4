import { test as baseTest, expect } from '@playwright/test';

import { METRO_URL } from './addresses';
import { createSession, createUser } from './api';

function buildStorageEntries(user, deviceState) {
  const entries = Object.entries(deviceState).map(([name, value]) => ({
    name: `device.${name}`,
    value: JSON.stringify(value),
  }));
  if (user) {
    const persistedState = JSON.stringify({ auth: JSON.stringify({ userId: user.id }) });
    entries.push(
      { name: 'keychain.token', value: user.token },
      { name: 'persist:state', value: persistedState },
    );
  }
  return entries;
}

export const test = baseTest.extend({
  /** Opens `url` in a new browser context. An uncaught error on the page fails the test. */
  async openPage({ browser }, provide) {
    const contexts = [];
    const pageErrors = [];
    await provide(async (url, contextOptions) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => pageErrors.push(error.stack));
      await page.goto(url);
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(pageErrors).toEqual([]);
  },

  /** Starts the app on a new simulated device, signed in as `user` unless it is null. */
  async openApp({ openPage }, provide) {
    await provide((user, { link = '', deviceState = {}, ...contextOptions } = {}) =>
      openPage(`${METRO_URL}/preview#${link}`, {
        storageState: {
          cookies: [],
          origins: [{ origin: METRO_URL, localStorage: buildStorageEntries(user, deviceState) }],
        },
        permissions: ['clipboard-read', 'clipboard-write'],
        ...contextOptions,
      }),
    );
  },

  /** Starts the app as a member of `session` and opens it from Home. */
  async openSession({ openApp }, provide) {
    await provide(async (user, session, options) => {
      const app = await openApp(user, options);
      await app.getByRole('button', { name: session.spotName }).click();
      return app;
    });
  },

  // Playwright reads a fixture's dependencies from this pattern, so it cannot be omitted.
  async organiser({}, provide) {
    await provide(await createUser('Léa'));
  },

  async session({ organiser }, provide) {
    await provide(await createSession(organiser));
  },
});

export { expect };
