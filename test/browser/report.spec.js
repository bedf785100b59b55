import { listDays } from '#rules/days.js';
import { heldOn, june, lapseOn, urgeAt } from '../support/records.js';
import { expect, test } from './support/fixtures.js';

const urgeOn = (day, time, fields) => urgeAt(`${june(day)}T${time}:00+02:00`, fields);
const at = '2026-06-14T22:30+02:00';
const WEEKS = {
  empty: { shows: [/Jours tenus, 0\s\/\s6/, /Surmontées, –/, /Non misés, 60,00/], says: '6 non renseignés' },
  sparse: {
    dayLogs: [heldOn(june(9))],
    urges: [urgeOn(9, '20:00')],
    shows: [/Jours tenus, 1\s\/\s6/, /Surmontées, 100/, /Intensité moyenne, 5/],
    says: 'Pas encore de quoi dégager une tendance',
  },
  full: {
    dayLogs: listDays(june(1), june(14)).map((day) =>
      day === june(13) ? lapseOn(day, 15, { note: '<i>Chez moi</i>' }) : heldOn(day),
    ),
    urges: [
      ...[8, 9, 10, 11, 12].map((day) => urgeOn(day, '20:00')),
      urgeOn(13, '21:00', { outcome: 'bet' }),
      ...[2, 8, 9, 13].map((day) => urgeOn(day, '09:00', { trigger: 'ad' })),
    ],
    shows: [/Jours tenus, 6\s\/\s7/, /Surmontées, 89/, /Non misés, 45,00/],
    says: '6 de tes 9 envies sont venues le soir.',
  },
};

for (const [name, { shows, says, ...records }] of Object.entries(WEEKS)) {
  for (const pro of [false, true]) {
    test(`the ${name} week, ${pro ? 'Pro' : 'free'}, offline`, async ({ phone, context, start }) => {
      await start({ at, pro, ...records });
      await context.setOffline(true);
      await phone.tap(/C’est dimanche/);
      for (const figure of shows) await expect(phone.role('group', figure)).toBeVisible();
      await expect(phone.text(says)).toBeVisible();
      await expect(phone.text(pro ? 'Jours tenus par semaine' : 'Vois le chemin parcouru')).toBeVisible();
      await phone.tap('Semaine précédente');
      await expect(phone.text(pro ? '1 – 7 juin 2026' : 'Tiens Bon Pro')).toBeVisible();
    });
  }
}

test('charts have a text equivalent and fit 320 pt; a takeaway leads somewhere', async ({
  phone,
  page,
  start,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await start({ at, pro: true, ...WEEKS.full });
  await phone.openTab('Bilan');
  await expect(phone.role('group', 'Envies notées, +8')).toBeVisible();
  await expect(phone.role('img', /Matin, 3\senvies. lundi, 1. mardi, 1. samedi, 1/)).toBeVisible();
  const { x, width } = await phone
    .role('img', /^Envies par jour. lundi, 2. mardi, 2. mercredi, 1/)
    .locator('svg')
    .first()
    .boundingBox();
  expect(x + width).toBeLessThanOrEqual(320 - 32);
  await phone.tap(/Regarder un match sans parier/);
  await expect(phone.role('heading', 'Regarder un match sans parier')).toBeVisible();
});

test('the printed week is one page, with notes only on request and as text', async ({
  phone,
  page,
  context,
  start,
}) => {
  await start({ at, ...WEEKS.full });
  await page.evaluate(() =>
    new MutationObserver(
      ([{ addedNodes }]) => addedNodes[0] && (globalThis.printed = addedNodes[0].srcdoc),
    ).observe(document.body, { childList: true }),
  );
  const print = () => phone.tap('Imprimer la semaine').then(() => page.evaluate(() => globalThis.printed));
  await phone.openTab('Bilan');
  expect(await print()).not.toContain('Chez moi');
  await phone.role('checkbox', 'Inclure mes notes').click();
  const paper = await context.newPage();
  await paper.setContent(await print());
  await expect(paper.getByText('<i>Chez moi</i>')).toBeVisible();
  expect(String(await paper.pdf({ format: 'A4' })).match(/\/Type \/Page\b/g)).toHaveLength(1);
});

test('an urge on Sunday 3 January is in the week of 28 December, in either language', async ({
  phone,
  start,
}) => {
  await start({ at: '2027-01-03T22:30+01:00', urges: [urgeAt('2027-01-03T22:00:00+01:00')] });
  await phone.openTab('Bilan');
  await expect(phone.text('28 déc. – 3 janv. 2027')).toBeVisible();
  await expect(phone.role('img', /^Envies par jour.*dimanche, 1$/)).toBeVisible();
  await phone.openTab('Accueil');
  await phone.tap('Profil');
  await phone.choose('English');
  await phone.tap('Back');
  await phone.openTab('Report');
  await expect(phone.text('28 Dec – 3 Jan 2027')).toBeVisible();
  await expect(phone.role('img', /^Urges by day.*Sunday, 1$/)).toBeVisible();
});
