import { callApi, createUser } from '../../e2e/support/api';
import { test as baseTest } from '../../e2e/support/fixtures';

const SEEDED_LOGIN = { email: 'lea@example.com', password: 'play-and-eat' };

export const test = baseTest.extend({
  /** The seeded organiser. Scenes share her, so a scene that changes data uses `organiser`. */
  seededUser: [
    async ({}, provide) => {
      const { token } = await callApi(null, 'POST /auth/login', SEEDED_LOGIN);
      await provide({ ...(await callApi({ token }, 'GET /me')), token });
    },
    { scope: 'worker' },
  ],

  async seededApp({ openApp, seededUser }, provide) {
    await provide(await openApp(seededUser));
  },

  /** The app of an account that has no data. */
  async emptyApp({ openApp }, provide) {
    await provide(await openApp(await createUser('Alex')));
  },
});

export const DENIED_PERMISSIONS = {
  deviceState: {
    deniedPermissions: ['calendar', 'camera', 'location', 'microphone', 'notifications'],
  },
};
