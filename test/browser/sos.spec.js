import { expect, test } from './support/fixtures.js';
import { fillUrge } from './support/steps.js';

test('the wait keeps its deadline while the app is away, then offers to log the urge', async ({
  phone,
  page,
  start,
}) => {
  await start({ at: '2026-06-04T20:50+02:00', profile: { reasons: ['Partir cet été'] } });
  const comeBackAt = async (time) => {
    await page.clock.setFixedTime(`2026-06-04T${time}+02:00`);
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  };
  await comeBackAt('21:00');
  await phone.tap(/^SOS/);
  await expect(phone.text('Partir cet été')).toBeVisible();
  await page.evaluate(() => {
    globalThis.buzzes = 0;
    navigator.vibrate = () => ++globalThis.buzzes;
  });
  await comeBackAt('21:07');
  await expect(phone.text(/^3:00$/)).toBeVisible();
  await comeBackAt('21:14');
  await expect(phone.text(/^0:00$/)).toBeVisible();
  await comeBackAt('21:15');
  await expect.poll(() => page.evaluate(() => globalThis.buzzes)).toBe(1);
  await phone.tap('Fermer');
  await phone.tap('Noter l’envie');
  await expect(phone.role('dialog', 'Noter une envie')).toBeVisible();
});

test('signed out, SOS follows the chosen country, says what is closed, and records nothing', async ({
  phone,
  page,
}) => {
  await phone.launch(null, { at: '2026-06-04T03:00+02:00' });
  await phone.tap('SOS');
  await expect(phone.role('button', /Joueurs Info Service.*Fermé à cette heure/)).toBeVisible();
  await phone.tap('Pays, France');
  await phone.choose('Autre pays');
  await expect(phone.text('n’a pas de numéro d’aide pour ton pays')).toBeVisible();
  await expect(phone.text('3114')).toHaveCount(0);
  await phone.tap('Respirer');
  await phone.tap('Commencer');
  await page.clock.fastForward('01:00');
  await expect(phone.role('button', 'Terminer')).toBeVisible();
  expect(await page.evaluate(() => localStorage.length)).toBe(0);
});

test('SOS opens when the store cannot be read at all', async ({ phone, page }) => {
  await page.addInitScript(() => {
    Storage.prototype.getItem = () => {
      throw new Error('unreadable');
    };
  });
  await phone.launch();
  await expect(phone.text('n’ont pas pu être ouvertes')).toBeVisible();
  await phone.tap('SOS');
  await expect(phone.role('button', /3114/)).toBeVisible();
});

test('a screen that crashes still shows the help lines', async ({ phone, page, start }) => {
  const { userId } = await start();
  await page.evaluate(
    (key) => localStorage.setItem(key, localStorage.getItem(key).replace('EUR', '?')),
    `${userId}/records/profile/all`,
  );
  await page.reload();
  await expect(phone.text('n’a pas pu s’afficher')).toBeVisible();
  await expect(phone.role('button', /3114/)).toBeVisible();
});

test('a note that speaks of self-harm brings crisis lines, free and offline', async ({ phone, start }) => {
  await start({ profile: { country: 'BE' } });
  await phone.cutApi();
  await phone.tap('Noter une envie');
  await fillUrge(phone);
  await phone.field('Note').fill('ils seraient mieux sans moi');
  await expect(phone.role('button', /Suicide.*0800 32 123/)).toBeInViewport();
  await phone.tap('Enregistrer');
  await expect(phone.role('heading', 'Tu comptes')).toBeVisible();
  await expect(phone.role('button', '0800 32 123')).toBeInViewport();
});
