import { dayOf, localMoment, shiftDay } from '#rules/days.js';
import { LIMITS } from '#rules/vocabulary.js';
import { STAMP } from '../../support/changes.js';
import { profileWith } from '../../support/records.js';
import { createUser } from '../../support/user.js';

// The legs of the tour that need something unusual to have happened.

const SIX_DAYS_MS = 6 * 86_400_000;

async function spendQuota(user) {
  for (let sent = 0; sent < LIMITS.coachMessagesPerDay; sent++)
    await user.request(
      'POST',
      '/coach/messages',
      { topic: 'urge', text: 'SOS' },
      { 'X-Time-Zone': 'Europe/Paris' },
    );
}

export async function rareScreens({ phone, server, t, stop }) {
  const { page } = phone;
  await phone.launch();
  await phone.role('button', t('account.signUp.title')).waitFor();
  await page.evaluate(() => globalThis.tiensBonDev.openScreen('AppleSignUp', { credential: {} }));
  await stop('apple-sign-up', phone.role('button', t('account.signUp.action')));

  const profile = profileWith({
    goal: 'reduce',
    weeklyLimit: 30,
    quitStart: shiftDay(dayOf(localMoment(Date.now())), -1),
  });
  const user = await createUser(server, {
    changes: [{ kind: 'profile', id: 'me', updatedAt: STAMP, data: profile }],
    consent: true,
  });
  await user.request('POST', '/dev/store', { event: 'purchase' });
  await spendQuota(user);
  async function relaunchWith(name, text) {
    await page.evaluate((item) => localStorage.setItem(...item), [`${user.userId}/${name}`, text]);
    await page.reload();
  }

  await phone.cutApi();
  await phone.launch(user, { at: Date.now() });
  await stop('first-pull-offline', phone.text(t('errors.offline')));
  await phone.restoreApi();
  await page.reload();
  await phone.openTab(t('terms.tabs.Coach'));
  await stop('quota-reached', phone.text(t('errors.quota_reached')));

  await page.clock.setSystemTime(Date.now() + SIX_DAYS_MS);
  await relaunchWith('records/dayLog/2026-06-01', '{');
  await stop('home-notices', phone.role('button', t('subscription.manage')));
  await phone.role('button', t('tracking.milestone.seen')).hover();
  await stop('milestone');

  await page.evaluate(() => new BroadcastChannel('store').postMessage('claimed'));
  await stop('open-elsewhere', phone.text(t('account.elsewhere.title')));

  await relaunchWith('values/lock', 'true');
  await phone.role('button', t('tracking.sos')).waitFor();
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await stop('locked', phone.role('button', t('account.lock.unlock')));
  await phone.tap(t('account.lock.help'));
  await stop('locked-help');

  await relaunchWith(
    'records/profile/all',
    JSON.stringify({ fields: ['currency'], rows: [['me', 1, 1, '?']] }),
  );
  await stop('crash', phone.text(t('common.crashTitle')));
  await relaunchWith('format', '999');
  await stop('unreadable', phone.text(t('errors.newer_format')));
}
