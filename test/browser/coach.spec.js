import { STAMP } from '../support/changes.js';
import { profileWith } from '../support/records.js';
import { createUser } from '../support/user.js';
import { expect, test } from './support/fixtures.js';
import { logBet, sendToCoach, signIn } from './support/steps.js';

const LABEL = 'Généré par IA, peut se tromper';
const reply = (fields) => ({
  json: { crisis: false, text: 'Pose ton téléphone un instant.', proposal: 'none', ...fields },
});
let user;

test.beforeEach(async ({ phone, start }) => {
  user = await start({ pro: true, consent: true });
  await phone.openTab('Coach');
});

test('a starter gets a reply whose proposal waits for the user, across a relaunch', async ({
  phone,
  page,
  server,
}) => {
  server.ai.script(reply({ proposal: 'breathe' }));
  await phone.tap(/J’ai envie de parier/);
  await expect(phone.text('Respirer 3 minutes')).toBeVisible();
  await phone.cutApi();
  await page.reload();
  await phone.openTab('Coach');
  await expect(phone.text('Pose ton téléphone un instant.')).toBeVisible();
  await phone.tap('Commencer');
  await expect(phone.role('button', 'Arrêter')).toBeVisible();
});

test('offline, crisis lines show, the text stays, and the lines outlast the retry', async ({
  phone,
  server,
}) => {
  await phone.cutApi();
  await sendToCoach(phone, 'jai tout perdu je veux en finir');
  await expect(phone.text('Hors ligne')).toBeVisible();
  await expect(phone.role('button', '3114')).toBeInViewport();
  await expect(phone.field('Ton message')).toHaveValue('jai tout perdu je veux en finir');
  await expect(phone.text(LABEL)).toHaveCount(0);

  await phone.restoreApi();
  await phone.tap('Réessayer');
  await expect(phone.text(LABEL)).toHaveCount(1);
  server.ai.script(reply());
  await sendToCoach(phone, 'Merci.');
  await expect(phone.text(LABEL)).toHaveCount(2);
  await expect(phone.role('button', '3114')).toBeInViewport();
});

test('the model can raise the crisis lines too, above its reply', async ({ phone, server }) => {
  server.ai.script(reply({ crisis: true, text: 'Est-ce que tu penses au suicide en ce moment ?' }));
  await sendToCoach(phone, 'Bonsoir.');
  const [lines, answer] = [
    await phone.role('button', '3114').boundingBox(),
    await phone.text('en ce moment').boundingBox(),
  ];
  expect(lines.y).toBeLessThan(answer.y);
});

test('a reply lost on its way back costs one message, not two', async ({ phone, page }) => {
  await expect(phone.text('20 messages restants')).toBeVisible();
  await page.route('**/coach/messages', (route) =>
    route.request().method() === 'POST' ? route.fetch().then(() => route.abort()) : route.continue(),
  );
  await sendToCoach(phone, 'Tu es là ?');
  await expect(phone.text('Hors ligne')).toBeVisible();
  await page.unroute('**/coach/messages');
  await phone.tap('Réessayer');
  await expect(phone.text(LABEL)).toHaveCount(1);
  await expect(phone.text('19 messages restants')).toBeVisible();
});

test('a provider that is down is named, and the text stays', async ({ phone, server }) => {
  server.ai.script({ status: 401 });
  await sendToCoach(phone, 'Tu es là ?');
  await expect(phone.text('Le coach ne répond pas')).toBeVisible();
  await expect(phone.field('Ton message')).toHaveValue('Tu es là ?');
});

test('a reply can be copied and reported, and the chat erased', async ({ phone, page, context, server }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  server.ai.script(reply());
  await sendToCoach(phone, 'Bonsoir.');
  await phone.tap('Copier la réponse');
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe('Pose ton téléphone un instant.');
  await phone.tap('Signaler la réponse');
  await phone.tap('Signaler');
  await expect(phone.role('button', /Réponse signalée/).first()).toBeDisabled();
  await phone.tap('Effacer la conversation');
  await phone.tap('Effacer');
  await expect(phone.text(LABEL)).toHaveCount(0);
  await expect.poll(async () => (await user.request('GET', '/coach/messages')).body.messages).toEqual([]);
});

test('the screen after a lapse, and SOS, open the coach on their topic', async ({ phone }) => {
  await phone.openTab('Accueil');
  await logBet(phone, '10');
  await phone.tap('Parler au coach');
  await expect(phone.role('button', 'Sujet, Après un écart')).toBeVisible();
  await phone.tap('SOS');
  await phone.tap('Parler au coach');
  await expect(phone.role('button', 'Sujet, Une envie')).toBeVisible();
});

test('after a withdrawal the chat stays readable here, and consent can be given again', async ({ phone }) => {
  await sendToCoach(phone, 'Mon premier message');
  await expect(phone.text(LABEL)).toBeVisible();
  await phone.openTab('Accueil');
  await phone.tap('Profil');
  await phone.role('switch', /Partage avec l’IA/).click();
  await phone.tap('Me déconnecter');
  await expect(phone.text('n’existent que sur ce téléphone')).toBeVisible();
  await phone.tap('Rester');
  await phone.tap('Retour');
  await phone.openTab('Coach');
  await phone.tap('Je refuse');
  await expect(phone.text('Mon premier message')).toBeVisible();
  await phone.tap('Revoir mon choix');
  await phone.tap('J’accepte');
  await sendToCoach(phone, 'Me revoilà');
  await expect(phone.text(LABEL)).toHaveCount(2);
});

test('the next account does not open on the last one’s coach topic', async ({ phone, server }) => {
  const changes = [{ kind: 'profile', id: 'me', updatedAt: STAMP, data: profileWith() }];
  const next = await createUser(server, { changes, pro: true, consent: true });
  await phone.openTab('Accueil');
  await logBet(phone, '10');
  await phone.tap('Parler au coach');
  await phone.openTab('Accueil');
  await phone.tap('Profil');
  await phone.tap('Me déconnecter');
  await signIn(phone, next);
  await expect(phone.role('button', /^SOS, /)).toBeVisible();
  await phone.openTab('Coach');
  await expect(phone.role('button', 'Sujet, Une envie')).toBeVisible();
});
