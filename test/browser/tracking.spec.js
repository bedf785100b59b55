import { heldOn, june, lapseOn, urgeAt } from '../support/records.js';
import { expect, recordsOnServer, test } from './support/fixtures.js';
import { phoneOn } from './support/phone.js';
import { expectHome, fillUrge, logBet } from './support/steps.js';

const at = '2026-06-04T18:00+02:00';

test('one tap holds the day, and one takes it back', async ({ phone, start }) => {
  await start({ at, profile: { quitStart: june(4) } });
  await expectHome(phone, '0 jour tenu', '0,00 €');
  await phone.tap('Bien');
  await expectHome(phone, '1 jour tenu', '0,00 €');
  await phone.tap('Annuler');
  await expectHome(phone, '0 jour tenu', '0,00 €');
});

test('a bet in both sheets counts once, and holding that day asks about its urge', async ({
  phone,
  start,
}) => {
  const user = await start({ at, dayLogs: [lapseOn(june(4), 10)] });
  await phone.tap('Noter une envie');
  await fillUrge(phone, 'J’ai parié');
  await expect(phone.field('Total misé ce jour-là')).toHaveValue('10');
  await phone.tap('Enregistrer');
  await expectHome(phone, '0 jour tenu', '20,00 €');

  await phone.tap('Modifier');
  await phone.choose('J’ai tenu');
  await phone.tap('Enregistrer');
  await phone.tap('Je n’ai pas parié ce jour-là');
  await expectHome(phone, '4 jours tenus', '30,00 €');
  await expect.poll(() => recordsOnServer(user, 'urge')).toMatchObject([{ outcome: 'resisted' }]);
  expect(await recordsOnServer(user, 'dayLog')).toMatchObject([{ held: true, amountBet: null }]);
});

test('an old draft never hides what the day has gained since', async ({ phone, start }) => {
  await start({ at });
  await phone.tap('J’ai parié');
  await phone.field('Total misé ce jour-là').fill('10');
  await phone.tap('Fermer');
  await phone.tap('Noter une envie');
  await fillUrge(phone, 'J’ai parié');
  await phone.field('Total misé ce jour-là').fill('50');
  await phone.tap('Enregistrer');
  await phone.tap('Retour');
  await phone.tap('Modifier');
  await expect(phone.field('Total misé ce jour-là')).toHaveValue('50');
});

test('a bet within the weekly limit is no lapse', async ({ phone, start }) => {
  await start({ at, profile: { goal: 'reduce', weeklyLimit: 30 } });
  await logBet(phone, '10');
  await expect(phone.text('Dans ma limite · 10,00 €')).toBeVisible();
  await expectHome(phone, '0 jour tenu', '20,00 €');
  await expect(phone.text(/écart/i)).toHaveCount(0);
});

test('History adds, edits and deletes in the past, with undo, and the figures follow', async ({
  phone,
  start,
}) => {
  const user = await start({ at: '2026-06-11T09:00+02:00' });
  await phone.tap(/Historique/);
  await phone.choose('8 juin 2026, Non renseigné');
  await phone.tap('Ajouter une envie');
  await fillUrge(phone, 'J’ai parié');
  await phone.field('Total misé ce jour-là').fill('10');
  await phone.tap('Enregistrer');
  await expect(phone.role('radio', '8 juin 2026, Écart')).toBeVisible();

  await phone.tap(/Envie · 20:00/);
  await phone.field('Heure').fill('21:15');
  await phone.tap('Enregistrer');
  await expect.poll(() => recordsOnServer(user, 'urge')).toMatchObject([{ at: '2026-06-08T21:15:00+02:00' }]);
  await phone.tap(/Envie · 21:15/);
  await phone.tap('Supprimer');
  await phone.tap('Je n’ai pas parié ce jour-là');
  await expect(phone.role('group', 'Série, 10')).toBeVisible();
  await phone.tap('Annuler');
  await phone.tap('Retour');
  await expectHome(phone, '2 jours tenus', '90,00 €');
});

test('missed days are filled in one by one, or all at once', async ({ phone, start }) => {
  const user = await start({ at: '2026-06-06T09:00+02:00', dayLogs: [heldOn(june(1))] });
  await phone.tap(/4\sjours non renseignés/);
  await phone.role('button', 'Mal').nth(1).click();
  await phone
    .role('group', /ces 3\sjours/)
    .getByLabel('Très bien', { exact: true })
    .click();
  await expect(phone.text('Tout est à jour.')).toBeVisible();
  const moods = async () =>
    (await recordsOnServer(user, 'dayLog')).map(({ date, mood }) => `${date.slice(8)}:${mood}`).sort();
  await expect.poll(moods).toEqual(['01:4', '02:5', '03:5', '04:5', '05:1']);
});

test('a milestone is marked once, and a savings goal fills', async ({ phone, page, start }) => {
  await start({ at });
  await expect(phone.text('Cap franchi : 3 jours')).toBeVisible();
  await phone.tap('Je continue');
  await phone.tap('Profil');
  await phone.tap(/Objectif d’épargne/);
  await phone.field('Pour quoi ?').fill('Un vélo');
  await phone.field('Montant').fill('1 000,50');
  await phone.tap('Enregistrer');
  await expect(phone.text('Objectif enregistré.')).toBeVisible();
  await page.reload();
  await expect(phone.text(/30,00\s€ sur 1\s000,50\s€/)).toBeVisible();
  await expect(phone.text('Cap franchi')).toHaveCount(0);
});

test('a note outlasts a bad amount, a swipe and a full disk, then shows as typed', async ({
  phone,
  page,
  start,
}) => {
  await start({ at });
  const note = '<b>"Non"</b>\n'.padEnd(499, 'ab ') + '💪';
  await phone.tap('J’ai parié');
  await phone.field('Note').fill(note);
  for (const [typed, cause] of [
    ['1,2,3', 'mal placé'],
    ['-5', 'négatif'],
    ['abc', 'en chiffres'],
  ]) {
    await phone.field('Total misé ce jour-là').fill(typed);
    await phone.tap('Enregistrer');
    await expect(phone.text(cause)).toBeVisible();
  }
  await phone.field('Total misé ce jour-là').fill('12€50');

  const { y } = await phone.role('dialog', 'Point du jour').boundingBox();
  await page.mouse.move(195, y - 10);
  await page.mouse.down();
  await page.mouse.move(150, 830, { steps: 12 });
  await page.mouse.up();
  await phone.tap('J’ai parié');
  await expect(phone.field('Note')).toHaveValue(note);

  await page.evaluate(() => {
    for (let size = 2 ** 22, count = 0; size >= 1;) {
      try {
        localStorage.setItem(`filler${count++}`, 'x'.repeat(size));
      } catch {
        size /= 2;
      }
    }
  });
  await phone.tap('Enregistrer');
  await expect(phone.text('Libère de l’espace')).toBeVisible();
  await page.evaluate(() => localStorage.removeItem('filler0'));
  await phone.tap('Enregistrer');
  await phone.tap('Retour');
  await phone.tap(/Historique/);
  expect(await phone.role('button', /Écart · 12,50/).textContent()).toContain(note);
});

test('a chunk cut short leaves the app open, and comes back from the server', async ({
  phone,
  page,
  start,
}) => {
  const { userId } = await start({
    at,
    dayLogs: [lapseOn(june(2))],
    urges: [urgeAt('2026-06-04T12:00:00+02:00')],
  });
  await page.evaluate(
    (key) => localStorage.setItem(key, localStorage.getItem(key).slice(0, 70)),
    `${userId}/records/dayLog/2026-06-01`,
  );
  await phone.cutApi();
  await page.reload();
  await expect(phone.text('était illisible')).toBeVisible();
  await phone.tap(/Historique/);
  await expect(phone.role('button', /Envie · 12:00/)).toBeVisible();
  await phone.tap('SOS');
  await expect(phone.role('button', /3114/)).toBeVisible();
  await phone.restoreApi();
  await page.reload();
  await expectHome(phone, '1 jour tenu', '20,00 €');
});

test('a sheet slides away as it was saved, and a second tap on its way adds nothing', async ({
  phone,
  start,
}) => {
  await start({ at });
  await phone.tap('Noter une envie');
  await fillUrge(phone);
  await phone.role('button', 'Enregistrer').evaluate(async (button) => {
    button.click();
    await new Promise((resolve) => setTimeout(resolve));
    button.click();
  });
  await phone.tap(/Historique/);
  await expect(phone.role('button', /Envie · /)).toHaveCount(1);

  await phone.tap('Faire le point');
  const [before, after] = await phone.role('button', 'Enregistrer').evaluate(async (button) => {
    const countButtons = () => button.closest('[role=dialog]').querySelectorAll('button').length;
    const count = countButtons();
    button.click();
    await new Promise((resolve) => setTimeout(resolve));
    return [count, countButtons()];
  });
  expect(after).toBe(before);
  await expect(phone.role('button', /Humeur.*Journée tenue/)).toBeVisible();
});

test('two tabs that save offline keep each other’s entries', async ({ phone, page, server, start }) => {
  const user = await start({ at });
  const secondTab = phoneOn(await page.context().newPage(), server);
  async function logUrge(tab) {
    await tab.tap('Noter une envie');
    await fillUrge(tab);
    await tab.tap('Enregistrer');
    await expect(tab.text('Envie notée')).toBeVisible();
  }
  for (const tab of [phone, secondTab]) await tab.cutApi();
  await secondTab.launch();
  await logUrge(secondTab);
  await phone.tap('Continuer ici');
  await logUrge(phone);
  await expect(secondTab.text('ouvert dans un autre onglet')).toBeVisible();
  await phone.restoreApi();
  await page.reload();
  await expect.poll(() => recordsOnServer(user, 'urge')).toHaveLength(2);
});

test('Home and SOS work before the rest of the app has arrived, which then opens by itself', async ({
  phone,
  page,
  start,
}) => {
  await start({ at, profile: { quitStart: june(4) } });
  await page.route('**/parts-*.js', (route) => route.abort());
  await page.reload();
  await expect(phone.text('Hors ligne')).toBeVisible();
  await phone.tap('Bien');
  await expectHome(phone, '1 jour tenu', '0,00 €');
  await phone.tap('Noter une envie');
  await phone.tap(/^SOS/);
  await expect(phone.role('button', /3114/)).toBeVisible();
  await page.unrouteAll();
  await fillUrge(phone);
  await phone.tap('Enregistrer');
  await expect(phone.text('Envie notée')).toBeVisible();
});
