import { test as base, expect } from '@playwright/test';
import { NATURAL_IDS } from '#rules/vocabulary.js';
import { DEV_WEB } from '../../../scripts/expo.js';
import { STAMP, pullAll } from '../../support/changes.js';
import { profileWith } from '../../support/records.js';
import { startTestServer } from '../../support/server.js';
import { createUser } from '../../support/user.js';
import { PHONE } from './chromium.js';
import { phoneOn } from './phone.js';

export { expect };

const toChanges = (kind, records) =>
  records.map((data) => ({
    kind,
    id: NATURAL_IDS[kind]?.(data) ?? crypto.randomUUID(),
    updatedAt: STAMP,
    data,
  }));

export const recordsOnServer = async (user, kind) =>
  (await pullAll(user.request))
    .filter((change) => change.kind === kind && change.data)
    .map(({ data }) => data);

export const test = base.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const server = await startTestServer({ webRoot: DEV_WEB });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  async phone({ page, server }, provide) {
    const crashes = [];
    page.on('pageerror', (error) => crashes.push(error.message));
    await provide(phoneOn(page, server));
    expect(crashes).toEqual([]);
  },

  async otherPhone({ browser, server }, provide) {
    const page = await browser.newPage({ ...PHONE, timezoneId: 'America/Martinique' });
    await provide(phoneOn(page, server));
    await page.close();
  },

  /** Launches `phone` on Home, signed in to a new account that holds these records. */
  async start({ phone, server }, provide) {
    await provide(async ({ at, profile, dayLogs = [], urges = [], ...rights } = {}) => {
      const changes = [
        ...toChanges('profile', [profileWith(profile)]),
        ...toChanges('dayLog', dayLogs),
        ...toChanges('urge', urges),
      ];
      const user = await createUser(server, { changes, ...rights });
      await phone.launch(user, { at });
      await phone.role('tab', 'Accueil').waitFor();
      await phone.page.waitForFunction(
        (keys) => keys.every((key) => key in localStorage),
        ['entitlement', 'aiConsent'].map((name) => `${user.userId}/values/${name}`),
        { polling: 50 },
      );
      return user;
    });
  },
});
