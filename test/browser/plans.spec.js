import { seedSampleFixtures } from '../../dev/sampleFixtures.js';
import { expect, recordsOnServer, test } from './support/fixtures.js';
import { signIn } from './support/steps.js';

test('a match has one reminder, which follows its plan, its kickoff and the account', async ({
  phone,
  server: { db },
  start,
}) => {
  await seedSampleFixtures(db);
  const user = await start({ pro: true, consent: true });
  await phone.openTab('Matchs');
  await phone
    .role('button', /^\d\d:\d\d/)
    .nth(4)
    .click();
  await phone.field('Ton plan').fill('Chez ma sœur');
  await phone.tap('Rédiger avec l’IA');
  await expect(phone.field('Ton plan')).toHaveValue(/^Chez ma sœur\n\nAvant/);
  await expect(phone.text('Généré par IA')).toBeVisible();
  await phone.tap('Enregistrer');

  await expect.poll(() => recordsOnServer(user, 'matchPlan')).toHaveLength(1);
  const [{ fixtureId }] = await recordsOnServer(user, 'matchPlan');
  const { kickoff } = (await db.query('SELECT kickoff FROM fixtures WHERE id = $1', [fixtureId])).rows[0];
  const minutesBefore = async () =>
    Object.values(await phone.reminders()).map(({ at }) => (kickoff - Date.parse(at)) / 60_000);
  const changeFixture = (change) =>
    db.query(`UPDATE fixtures SET ${change} WHERE id = $1`, [fixtureId]).then(() => phone.tap('Actualiser'));
  await expect.poll(minutesBefore).toEqual([60]);
  expect(Object.values(await phone.reminders())[0].text).toMatch(
    /^Tu as prévu quelque chose pour \d\d:\d\d\.$/,
  );

  await phone.tap(/Plan prêt/);
  await phone.choose('30 min');
  await phone.tap('Enregistrer');
  await expect.poll(minutesBefore).toEqual([30]);
  await phone.tap(/Plan prêt/);
  await phone.tap('Supprimer');
  await expect.poll(minutesBefore).toEqual([]);
  await phone.tap('Annuler');
  await changeFixture("kickoff = kickoff + interval '1000 hours'");
  await expect.poll(minutesBefore).toEqual([30 - 60_000]);

  await phone.openTab('Accueil');
  await phone.tap('Profil');
  await phone.tap('Me déconnecter');
  await expect.poll(minutesBefore).toEqual([]);
  await signIn(phone, user);
  await expect.poll(minutesBefore).toHaveLength(1);
  await phone.openTab('Matchs');
  await changeFixture('cancelled = true');
  await expect.poll(minutesBefore).toEqual([]);
});

test('offline, the last list of fixtures shows with its time', async ({ phone, page, server, start }) => {
  await seedSampleFixtures(server.db);
  await start({ pro: true });
  await phone.openTab('Matchs');
  const stamp = await phone.text(/^Liste du/).textContent();
  await phone.cutApi();
  await page.reload();
  await phone.openTab('Matchs');
  for (const text of ['Hors ligne', stamp, / – /]) await expect(phone.text(text).first()).toBeVisible();
});

test('offline, a programme day that is done opens the next one the day after', async ({
  phone,
  page,
  start,
}) => {
  await start({ pro: true, at: '2026-06-04T23:00+02:00' });
  await phone.cutApi();
  await phone.tap(/Programme · Jour 1/);
  await phone.tap(/Jour 1 · Aujourd’hui/);
  await phone.tap('J’ai fait l’exercice');
  await expect(phone.text('Jour 2 · Demain').first()).toBeVisible();
  await expect(phone.role('button', /Jour 2/)).toHaveCount(0);
  await page.clock.fastForward('01:01:00');
  await expect(phone.role('button', /Jour 2 · Aujourd’hui/).first()).toBeVisible();
});

test('a drafted week keeps the user’s own actions, and is saved only when they say so', async ({
  phone,
  start,
}) => {
  const user = await start({ pro: true, consent: true });
  await phone.tap(/Plan de la semaine/);
  await phone.tap('Écrire mon plan');
  await phone.tap('Ajouter une action, lundi');
  await phone.field('Action 1, lundi').fill('Courir');
  await phone.tap('Personnaliser avec l’IA');
  await phone.field('Action 2, lundi').fill('Lire');
  expect(await recordsOnServer(user, 'weekPlan')).toEqual([]);
  await phone.tap('Enregistrer');
  await phone.role('checkbox', 'Courir').click();
  await expect
    .poll(async () => (await recordsOnServer(user, 'weekPlan'))[0]?.items.slice(0, 2))
    .toEqual([
      { day: 0, text: 'Courir', done: true },
      { day: 0, text: 'Lire', done: false },
    ]);
});
