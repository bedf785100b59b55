import { readFile } from 'node:fs/promises';
import { heldOn, june } from '../support/records.js';
import { expect, recordsOnServer, test } from './support/fixtures.js';
import {
  enterMailedCode,
  expectHome,
  fillUrge,
  onboard,
  sendToCoach,
  signIn,
  signUp,
  storedKeysOf,
  todayInParis,
} from './support/steps.js';

const at = '2026-06-04T18:00+02:00';

test('a new user does the core job, and finds it on a second phone', async ({
  phone,
  otherPhone,
  page,
  server,
}) => {
  const { password } = await signUp(phone, server, 'Lea@Example.org ');
  await onboard(phone);
  await phone.cutApi();
  await phone.tap('Bien');
  await phone.tap('Noter une envie');
  await fillUrge(phone);
  await phone.tap('Enregistrer');
  await expect(phone.text('Envie notée.')).toBeVisible();

  async function expectBothEntries(device) {
    await device.tap(/Historique/);
    for (const entry of [/Journée tenue/, /7 sur 10 Un match · J’ai résisté/])
      await expect(device.role('button', entry)).toBeVisible();
    await device.tap('Retour');
  }
  await page.reload();
  await expectBothEntries(phone);
  await phone.openTab('Bilan');
  await expect(phone.role('group', /Surmontées, 100/)).toBeVisible();

  await phone.restoreApi();
  await phone.openTab('Lire');
  await phone.tap(/Pour toi/);
  await expect(phone.role('heading', 'À essayer aujourd’hui')).toBeVisible();
  await phone.tap('Retour');
  await phone.openTab('Coach');
  await phone.tap(/Essayer 7/);
  await phone.tap('J’accepte');
  await sendToCoach(phone, 'Le match commence dans 20 minutes.');
  await expect(phone.text('Généré par IA, peut se tromper')).toBeVisible();

  await otherPhone.launch(null, { at: `${todayInParis()}T18:00Z` });
  await signIn(otherPhone, { email: 'lea@example.org', password });
  await expectBothEntries(otherPhone);
});

test('a reset elsewhere leads to Welcome, and unsent entries wait for the return', async ({
  phone,
  otherPhone,
  server,
  start,
}) => {
  const user = await start({ at });
  await otherPhone.launch();
  await otherPhone.tap('Me connecter');
  await otherPhone.tap(/oublié/);
  await enterMailedCode(otherPhone, server, user.email);
  await otherPhone.tap('Changer mon mot de passe');
  await expect(otherPhone.role('tab', 'Accueil')).toBeVisible();

  await phone.tap('Bien');
  await expect(phone.text('Ta session a pris fin')).toBeVisible();
  await signIn(phone, user);
  await expect(phone.text('ne vont pas ensemble')).toBeVisible();
  await phone.field('Mot de passe').fill('un autre jour');
  await phone.tap('Me connecter');
  await expectHome(phone, '4 jours tenus', '30,00 €');
});

test('on a new phone with a slow network: a retry after 15 seconds, and no onboarding', async ({
  otherPhone,
  start,
}) => {
  const user = await start();
  await otherPhone.page.route('**/sync', () => {});
  await otherPhone.launch();
  await signIn(otherPhone, user);
  await expect(otherPhone.text('On retrouve ton suivi')).toBeVisible();
  await expect(otherPhone.text('trop de temps')).toBeVisible({ timeout: 30_000 });
  await otherPhone.page.unroute('**/sync');
  await otherPhone.tap('Réessayer');
  await expect(otherPhone.role('tab', 'Accueil')).toBeVisible();
  expect(await recordsOnServer(user, 'profile')).toMatchObject([{ quitStart: june(1) }]);
});

test('signing out offline says what would be lost, and lets the user stay', async ({ phone, start }) => {
  const user = await start({ at });
  await phone.cutApi();
  await phone.tap('Bien');
  await phone.tap('Profil');
  await expect(phone.text('1 modification attend d’être envoyée')).toBeVisible();
  await phone.tap('Me déconnecter');
  await expect(phone.text('Elle serait perdue')).toBeVisible();
  await phone.tap('Rester');
  await phone.tap('Me déconnecter');
  await phone.tap('Me déconnecter quand même');
  await expect(phone.role('button', 'Créer un compte')).toBeVisible();
  expect(await storedKeysOf(phone, user)).toEqual([]);
});

test('Profile signs the other devices out', async ({ phone, start }) => {
  const { email, password, request } = await start();
  const { token } = (await request('POST', '/auth/signin', { email, password })).body;
  await phone.tap('Profil');
  await phone.tap('Déconnecter mes autres appareils');
  await phone.tap('Les déconnecter');
  await expect(phone.text('sont déconnectés')).toBeVisible();
  expect((await request('GET', '/entitlement', undefined, { Authorization: `Bearer ${token}` })).status).toBe(
    401,
  );
});

test('editing the profile names a bad spend, shows the new total, and changes the currency everywhere', async ({
  phone,
  page,
  start,
}) => {
  await start({ at, dayLogs: [heldOn(june(4), { held: false, amountBet: 5 })] });
  await phone.tap('Profil');
  await phone.tap(/Objectif, mise et raisons/);
  await phone.field('Raison 1').fill('Dormir');
  await phone.field('Mise habituelle par semaine').fill('100 001');
  await phone.tap('Enregistrer');
  await expect(phone.text(/Le maximum est de 100\s000/)).toBeVisible();
  await phone.field('Mise habituelle par semaine').fill('140');
  await phone.tap('Devise, EUR');
  await phone.choose('CHF');
  await expect(phone.text(/passera de 25,00\s€ à 55.00\sCHF/)).toBeVisible();
  await phone.tap('Enregistrer');
  await phone.tap('Retour');
  await phone.openTab('Bilan');
  await phone.openTab('Accueil');
  await phone.tap(/Historique/);
  await phone.tap(/Écart · 5.00\sCHF/);
  await expect(phone.field('Total misé ce jour-là')).toHaveValue('5');
  await expect(page.locator('#root')).not.toContainText('€');
});

test('the chosen language outlasts a relaunch', async ({ phone, page, start }) => {
  await start({ at });
  await phone.tap('Profil');
  await phone.choose('English');
  await phone.tap('Back');
  await phone.tap('Log an urge');
  await expect(phone.role('button', 'Save')).toBeVisible();
  await page.reload();
  await expectHome(phone, '3 days held', '€30.00');
});

test('exports hold the entries, and no token', async ({ phone, page, start }) => {
  const user = await start({ at, dayLogs: [heldOn(june(2), { note: '=1+1' })] });
  await phone.tap('Profil');
  async function download(label) {
    const [file] = await Promise.all([page.waitForEvent('download'), phone.tap(label)]);
    return readFile(await file.path(), 'utf8');
  }
  const json = await download(/JSON/);
  expect(JSON.parse(json).records).toMatchObject({
    profile: [{ weeklySpend: 70 }],
    dayLog: [{ note: '=1+1' }],
  });
  expect(json).not.toContain(user.token);
  expect(await download(/CSV/)).toContain(`"'=1+1"`);
});
