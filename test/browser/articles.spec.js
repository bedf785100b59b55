import { june, lapseOn } from '../support/records.js';
import { expect, test } from './support/fixtures.js';

test('after one visit, articles are searched, read and marked offline', async ({ phone, page, start }) => {
  await start();
  await phone.openTab('Lire');
  await expect(phone.role('button', /^3\smin/)).toHaveCount(16);
  await phone.cutApi();
  await page.reload();
  await phone.openTab('Lire');
  await phone.field('Chercher un article').fill("L'OPERATEUR gagne");
  await phone.tap(/Pourquoi l’opérateur gagne/);
  await phone.tap('Garder pour plus tard');
  await phone.text('Article suivant').scrollIntoViewIfNeeded();
  await phone.tap(/^3\smin/);
  await expect(phone.role('heading', /Je m’y connais/).first()).toBeInViewport();
  await phone.tap('Retour');
  await expect(phone.role('button', /Lu · Gardé Pourquoi l’opérateur gagne/)).toBeVisible();
});

test('the suggestion follows the week, and says why', async ({ phone, start }) => {
  await start({ at: '2026-06-04T18:00+02:00', dayLogs: [lapseOn(june(3))] });
  await phone.openTab('Lire');
  await expect(phone.role('button', /Pour toi.*écart.*Tu as noté ce qui s’est passé/)).toBeVisible();
});

test('only a changed article is downloaded again; its HTML and unsafe links stay text', async ({
  phone,
  page,
  start,
}) => {
  await start();
  await phone.openTab('Lire');
  await expect(phone.role('button', /Pour toi/)).toBeVisible();

  const body =
    'Un <b>mot</b> & l’autre\n\n<script>alert(1)</script>\n\n[piège](javascript:alert(1)) [clair](http://example.org) [sûr](https://example.org)';
  const edited = (article) =>
    article.id === 'payday' ? { ...article, title: 'Revu', version: 'new', body } : article;
  const asked = [];
  await page.route(/\/articles/, async (route) => {
    asked.push(route.request().url().split('/articles')[1]);
    const answer = await (await route.fetch()).json();
    await route.fulfill({ json: Array.isArray(answer) ? answer.map(edited) : edited(answer) });
  });
  await page.reload();
  await phone.openTab('Lire');
  await phone.tap(/Revu/);
  expect(asked).toEqual(['?bodies=false', '/payday']);
  for (const text of ['Un <b>mot</b> & l’autre', '<script>alert(1)</script>'])
    await expect(phone.text(text)).toBeVisible();
  await expect(page.getByRole('link')).toHaveText(['sûr']);
});
