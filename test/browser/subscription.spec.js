import { expect, test } from './support/fixtures.js';

const stateOf = async (user) => (await user.request('GET', '/entitlement')).body.state;

test('a cancelled or failed purchase changes nothing', async ({ phone, start }) => {
  const user = await start();
  await phone.openTab('Coach');
  for (const outcome of ['cancelled', 'failed']) {
    await phone.steer('billing', { outcome });
    await phone.tap(/Essayer 7/);
  }
  await expect(phone.text('L’achat n’a pas abouti')).toBeVisible();
  expect(await stateOf(user)).toBe('none');
});

test('Profile follows the five states, and restoring moves the subscription', async ({
  phone,
  page,
  start,
}) => {
  const first = await start();
  await phone.tap('Profil');
  await expect(phone.text('Aucun abonnement')).toBeVisible();
  await phone.tap('Découvrir Pro');
  await phone.tap(/Essayer 7/);
  await expect(phone.text('Essai gratuit jusqu’au')).toBeVisible();
  for (const [event, text] of [
    ['grace', 'paiement n’est pas passé'],
    ['expire', 'a pris fin'],
    ['renew', 'Actif.'],
  ]) {
    await page.evaluate((name) => globalThis.tiensBonDev.billing.emit(name), event);
    await expect(phone.text(text)).toBeVisible();
  }

  const second = await start();
  await phone.tap('Profil');
  await phone.tap('Restaurer mes achats');
  await expect(phone.text('Ton abonnement est restauré')).toBeVisible();
  expect([await stateOf(first), await stateOf(second)]).toEqual(['none', 'active']);
});

test('Home gives the date and price two days before a trial ends', async ({ phone, page, start }) => {
  const user = await start({ at: Date.now() });
  await phone.openTab('Coach');
  await phone.choose(/Annuel/);
  await phone.tap(/Essayer 7/);
  await expect(phone.text('Avant de commencer')).toBeVisible();
  const { expiresAt } = (await user.request('GET', '/entitlement')).body;
  for (const [hoursLeft, notices] of [
    [74, 0],
    [47, 1],
  ]) {
    await page.clock.setSystemTime(Date.parse(expiresAt) - hoursLeft * 3_600_000);
    await page.reload();
    await expect(phone.role('button', /Plan de la semaine/)).toBeVisible();
    await expect(phone.text(/Ton essai se termine le .* 49,99\s€ par an/)).toHaveCount(notices);
  }
});
