import { shiftDay } from '#rules/days.js';
import { seedSampleFixtures } from '../../dev/sampleFixtures.js';
import { heldOn, june, lapseOn, urgeAt } from '../support/records.js';
import { expect, recordsOnServer, test } from './support/fixtures.js';
import {
  expectHome,
  logBet,
  onboard,
  sendToCoach,
  signIn,
  signUp,
  storedKeysOf,
  todayInParis,
} from './support/steps.js';

async function startTrial(phone) {
  await phone.openTab('Coach');
  await phone.tap(/Essayer 7/);
  await expect(phone.text('Avant de commencer')).toBeVisible();
}

test('1. streak and money from onboarding', async ({ phone, server }) => {
  await signUp(phone, server);
  await onboard(phone, shiftDay(todayInParis(), -3));
  await expectHome(phone, '3 jours tenus', '30,00 €');
});

test('2. a lapse resets the streak', async ({ phone, start }) => {
  await start({ at: '2026-06-04T18:00+02:00' });
  await expectHome(phone, '3 jours tenus', '30,00 €');
  await logBet(phone, '10');
  await expect(phone.role('group', /Record, 3/)).toBeVisible();
  await phone.tap('Retour');
  await expectHome(phone, '0 jour tenu', '20,00 €');
});

test('3. offline SOS', async ({ phone, page, context, start }) => {
  const user = await start({ at: '2026-06-04T18:00+02:00' });
  await context.setOffline(true);
  await phone.tap(/^SOS/);
  await phone.tap('Respirer');
  await phone.choose('1 min');
  await phone.tap('Commencer');
  await expect(phone.text(/^Inspire$/)).toBeVisible();
  await page.clock.fastForward('01:00');
  await expect(phone.text('C’est noté dans ton historique.')).toBeVisible();
  await phone.tap('Terminer');

  // The browser is kept from asking which app should dial.
  await page.evaluate(() => {
    globalThis.dialled = [];
    globalThis.navigation.onnavigate = (event) =>
      globalThis.dialled.push(event.destination.url) && event.preventDefault();
  });
  for (const line of [/Joueurs Info Service/, /3114/, /112/]) await phone.tap(line);
  expect(await page.evaluate(() => globalThis.dialled)).toEqual(['tel:0974751313', 'tel:3114', 'tel:112']);

  await context.setOffline(false);
  await expect
    .poll(() => recordsOnServer(user, 'breathingSession'))
    .toMatchObject([{ seconds: 60, completed: true }]);
});

test('4. the coach is behind the paywall', async ({ phone, start }) => {
  await start();
  await phone.openTab('Coach');
  await expect(phone.role('radio', /Mensuel 7,99\s€ par mois/)).toBeVisible();
  await expect(phone.role('radio', /47\s% d’économie 49,99\s€ par an/)).toBeVisible();
  await expect(phone.field('Ton message')).toHaveCount(0);
});

test('5. consent before the first coach message', async ({ phone, page, server, start }) => {
  const user = await start({ pro: true, profile: { reasons: ['Partir cet été'] } });
  const [writes, providerCalls] = [[], server.ai.requests.length];
  page.on(
    'request',
    (request) => request.method() !== 'GET' && !request.url().endsWith('/sync') && writes.push(request.url()),
  );
  await phone.openTab('Coach');
  await expect(phone.text('Envoyé à Stand-in')).toBeVisible();
  await expect(phone.text('Partir cet été')).toBeVisible();
  await phone.tap('Je refuse');
  await expect(phone.text('Rien n’est envoyé à l’IA')).toBeVisible();
  expect([writes, server.ai.requests.length]).toEqual([[], providerCalls]);
  expect((await user.request('GET', '/coach/status')).body.aiConsent).toBe(false);
});

test('6. the daily quota', async ({ phone, server, start }) => {
  const user = await start({ pro: true, consent: true });
  await phone.openTab('Coach');
  await sendToCoach(phone, 'Le premier.');
  await expect(phone.text('19 messages restants')).toBeVisible();
  for (let sent = 1; sent < 20; sent++)
    await user.request(
      'POST',
      '/coach/messages',
      { topic: 'urge', text: 'Encore.' },
      { 'X-Time-Zone': 'Europe/Paris' },
    );
  const providerCalls = server.ai.requests.length;

  await sendToCoach(phone, 'Le vingt et unième.');
  await expect(phone.text('Limite du jour atteinte')).toBeVisible();
  for (const help of ['Ouvrir SOS', 'Respirer', /Joueurs Info Service/])
    await expect(phone.role('button', help)).toBeVisible();
  await expect(phone.field('Ton message')).toHaveValue('Le vingt et unième.');
  expect(server.ai.requests).toHaveLength(providerCalls);
});

test('7. revoking consent', async ({ phone, page, start }) => {
  const user = await start({ pro: true, consent: true });
  const drafts = [];
  page.on('request', (request) => request.url().includes('/plans/') && drafts.push(request.url()));
  await phone.tap('Profil');
  await phone.role('switch', /Partage avec l’IA Activé/).click();
  await phone.tap('Retour');
  await phone.tap(/Plan de la semaine/);
  await phone.tap('Personnaliser avec l’IA');
  await expect(phone.role('button', 'J’accepte')).toBeVisible();
  expect(drafts).toEqual([]);
  expect((await user.request('GET', '/coach/status')).body.aiConsent).toBe(false);
});

test('8. a match plan without notification permission', async ({ phone, server, start }) => {
  await seedSampleFixtures(server.db);
  const user = await start({ pro: true });
  await phone.steer('reminders', { permission: 'denied' });
  await phone.openTab('Matchs');
  await phone
    .role('button', /^\d\d:\d\d/)
    .nth(3)
    .click();
  await phone.field('Ton plan').fill('Regarder en famille');
  await phone.tap('Enregistrer');
  await expect(phone.role('button', 'Ouvrir les réglages')).toBeInViewport();
  expect(await phone.reminders()).toEqual({});
  await expect
    .poll(() => recordsOnServer(user, 'matchPlan'))
    .toMatchObject([{ plan: 'Regarder en famille' }]);
});

test('9. no odds in match mode', async ({ phone, page, server, start }) => {
  await seedSampleFixtures(server.db);
  const user = await start({ pro: true });
  const { body: fixtures } = await user.request('GET', '/fixtures', undefined, {
    'X-Time-Zone': 'Europe/Paris',
  });
  await page.setViewportSize({ width: 390, height: 8000 });
  await phone.openTab('Matchs');
  await expect(phone.text(/\s–\s/)).toHaveCount(fixtures.length);
  const shown = (await phone.text(/./).allTextContents()).join('\n');
  expect(shown).toContain(fixtures.at(-1).home);
  expect(shown).not.toMatch(/\bcotes?\b|prono|favori|odds|predict|\d[.,]\d\d/i);
  expect(Object.keys(fixtures[0]).join(' ')).toBe(
    'id competition home away kickoff status homeScore awayScore kickoffConfirmed',
  );
});

test('10. data isolation on an account switch', async ({ phone, server, start }) => {
  const first = await start({
    at: '2026-06-04T18:00+02:00',
    dayLogs: [lapseOn(june(4))],
    urges: [urgeAt('2026-06-04T12:00:00+02:00')],
  });
  await phone.tap('Noter une envie');
  await phone.field('Note').fill('Un brouillon à moi');
  await phone.tap('Fermer');
  await phone.tap('Profil');
  await phone.tap('Me déconnecter');
  await signIn(phone, await server.signUp());
  await onboard(phone);

  await expectHome(phone, '0 jour tenu', '0,00 €');
  await phone.tap('Noter une envie');
  await expect(phone.field('Note')).toHaveValue('');
  await phone.tap('Fermer');
  await phone.tap(/Historique/);
  await expect(phone.text('Rien de noté ce jour-là.')).toBeVisible();
  expect(await storedKeysOf(phone, first)).toEqual([]);
});

test('11. deletion resumes after an interruption', async ({ phone, page, server: { db }, start }) => {
  const user = await start({ dayLogs: [heldOn(june(2))] });
  await startTrial(phone);
  // The database records each step that commits, and refuses the third until told otherwise.
  await db.query(`
    CREATE TABLE steps_seen (step int CONSTRAINT outage CHECK (step < 3));
    CREATE FUNCTION see_step() RETURNS trigger LANGUAGE plpgsql AS 'BEGIN INSERT INTO steps_seen VALUES (NEW.step); RETURN NEW; END';
    CREATE TRIGGER see_step AFTER UPDATE ON deletion_jobs FOR EACH ROW EXECUTE FUNCTION see_step()`);
  const stepsSeen = async () =>
    (await db.query('SELECT step FROM steps_seen ORDER BY step')).rows.map(({ step }) => step);

  await phone.openTab('Accueil');
  await phone.tap('Profil');
  await phone.tap('Supprimer mon compte');
  await expect(phone.text('ne résilie pas ton abonnement')).toBeVisible();
  await phone.tap('Supprimer définitivement');
  await phone.tap('Supprimer');
  await expect.poll(stepsSeen).toEqual([1, 2]);

  await page.reload();
  await expect(phone.text('Suppression en cours')).toBeVisible();
  await db.query('ALTER TABLE steps_seen DROP CONSTRAINT outage');
  await expect(phone.text('Ton compte est supprimé')).toBeVisible();
  expect(await stepsSeen()).toEqual([1, 2, 3, 4, 5]);
  expect((await user.request('DELETE', '/account')).body).toEqual({ state: 'done', step: 5 });
  expect(await storedKeysOf(phone, user)).toEqual([]);
  expect(await page.evaluate(() => globalThis.tiensBonDev.billing.subscription())).toMatchObject({
    state: 'trial',
  });
});

test('12. trial, then expiry', async ({ phone, page, start }) => {
  await start({ profile: { quitStart: shiftDay(todayInParis(), -3) } });
  await startTrial(phone);
  await phone.tap('J’accepte');
  await sendToCoach(phone, 'Mon message d’essai');
  await expect(phone.text('Généré par IA, peut se tromper')).toBeVisible();

  await page.evaluate(() => globalThis.tiensBonDev.billing.emit('expire'));
  for (const tab of ['Coach', 'Matchs']) {
    await phone.openTab(tab);
    await expect(phone.role('button', 'M’abonner')).toBeVisible();
  }
  await phone.openTab('Accueil');
  await expectHome(phone, '3 jours tenus', '30,00 €');
  await phone.openTab('Coach');
  await phone.tap('M’abonner');
  await expect(phone.text('Mon message d’essai')).toBeVisible();
});
