import { heldOn, june, urgeAt } from '../support/records.js';
import { expect, recordsOnServer, test } from './support/fixtures.js';
import { expectHome, fillUrge, logBet } from './support/steps.js';

const JUNE_OFFSETS = { 'Europe/Paris': '+02:00', 'Europe/London': '+01:00', 'America/Toronto': '-04:00' };

for (const [timezoneId, offset] of Object.entries(JUNE_OFFSETS)) {
  const on = (day, time) => `${june(day)}T${time}:00${offset}`;

  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('Home follows midnight, and an open sheet keeps the day that it showed', async ({
      phone,
      page,
      start,
    }) => {
      const user = await start({ at: on(10, '23:58'), profile: { quitStart: june(7) } });
      await expectHome(phone, '3 jours tenus', '30,00 €');
      await phone.tap('J’ai parié');
      await phone.choose('J’ai tenu');
      await page.clock.fastForward('04:00');
      await expect(page.getByLabel('4 jours tenus')).toBeAttached();
      await phone.tap('Enregistrer');
      await expectHome(phone, '4 jours tenus', '40,00 €');
      await expect(phone.text('Point du jeudi 11 juin')).toBeVisible();
      await expect(phone.role('button', 'Bien')).toBeVisible();
      await expect.poll(() => recordsOnServer(user, 'dayLog')).toMatchObject([{ date: june(10) }]);
    });

    test('at 01:00, Home and both sheets go to last night', async ({ phone, start }) => {
      const user = await start({ at: on(11, '01:00') });
      await expect(phone.text('Point du mercredi 10 juin')).toBeVisible();
      await logBet(phone, '10');
      await phone.tap('Retour');
      await phone.tap('Noter une envie');
      await fillUrge(phone, 'J’ai parié');
      await expect(phone.role('radio', 'Hier soir, 10 juin')).toBeChecked();
      await phone.tap('Enregistrer');
      await expect.poll(() => recordsOnServer(user, 'urge')).toMatchObject([{ lastNight: true }]);
      expect(await recordsOnServer(user, 'dayLog')).toMatchObject([
        { date: june(10), held: false, amountBet: 10 },
      ]);
    });

    test('the daily reminder is off at first, and silent on a logged day', async ({ phone, start }) => {
      await start({ at: on(10, '18:00') });
      const nextReminder = async () =>
        Math.min(...Object.values(await phone.reminders()).map(({ at }) => Date.parse(at)));
      expect(await phone.reminders()).toEqual({});
      await phone.tap('Profil');
      await phone.role('switch', /Rappel quotidien/).click();
      await expect.poll(nextReminder).toBe(Date.parse(on(10, '21:00')));
      await phone.tap('Retour');
      await phone.tap('Bien');
      await expect.poll(nextReminder).toBe(Date.parse(on(11, '21:00')));
    });
  });
}

test('check-ins at both 02:30s of 25 October make one DayLog', async ({ phone, page, start }) => {
  const user = await start({ at: '2026-10-25T02:30+02:00', profile: { quitStart: '2026-10-25' } });
  await phone.tap('Bien');
  await page.clock.fastForward('01:00:00');
  await phone.tap('Modifier');
  await phone.choose('Mal');
  await phone.tap('Enregistrer');
  await expect.poll(() => recordsOnServer(user, 'dayLog')).toMatchObject([{ date: '2026-10-25', mood: 1 }]);
});

test('entries made in Paris keep their dates and hours in Martinique', async ({ otherPhone, start }) => {
  const user = await start({
    dayLogs: [1, 2, 3].map((day) => heldOn(june(day))),
    urges: [urgeAt('2026-06-03T00:30:00+02:00')],
  });
  await otherPhone.launch(user, { at: '2026-06-05T12:00Z' });
  await otherPhone.tap(/Historique/);
  for (const day of [1, 2, 3]) await otherPhone.choose(`${day} juin 2026, Tenu`);
  await expect(otherPhone.role('button', /Envie · 00:30/)).toBeVisible();
});
