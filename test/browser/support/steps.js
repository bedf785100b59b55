import { expect } from '@playwright/test';

export const todayInParis = () => new Date().toLocaleDateString('sv', { timeZone: 'Europe/Paris' });

export async function enterMailedCode(phone, server, email) {
  await phone.field('E-mail').fill(email);
  await phone.tap('Recevoir un code');
  await phone.field('Mot de passe').fill('un autre jour');
  await phone
    .field('Code à 6 chiffres')
    .fill(server.mailbox.lastCode(email.trim().toLowerCase()).replace(/^.../, '$& '));
}

export async function agreeAndCreate(phone) {
  for (const box of [/18/, /J’accepte/]) await phone.role('checkbox', box).click();
  await phone.tap('Créer mon compte');
}

export async function signUp(phone, server, email = `${crypto.randomUUID()}@example.org`) {
  await phone.launch();
  await phone.tap('Créer un compte');
  await enterMailedCode(phone, server, email);
  await agreeAndCreate(phone);
  return { email, password: 'un autre jour' };
}

export async function signIn(phone, { email, password }) {
  await phone.tap('Me connecter');
  await phone.field('E-mail').fill(email);
  await phone.field('Mot de passe').fill(password);
  await phone.tap('Me connecter');
}

export async function onboard(phone, quitStart) {
  if (quitStart) await phone.field('Date de départ').fill(quitStart);
  await phone.tap('Continuer');
  await phone.field('Mise habituelle par semaine').fill('70');
  await phone.tap('Continuer');
  await expect(phone.text('pas un soin ni un service d’urgence')).toBeVisible();
  await phone.tap('Commencer');
}

export async function logBet(phone, amount) {
  await phone.tap('J’ai parié');
  await phone.field('Total misé ce jour-là').fill(amount);
  await phone.tap('Enregistrer');
}

export async function fillUrge(phone, outcome = 'J’ai résisté') {
  for (const choice of ['7', 'Un match', outcome]) await phone.choose(choice);
}

export async function sendToCoach(phone, text) {
  await phone.field('Ton message').fill(text);
  await phone.tap('Envoyer');
}

export async function expectHome(phone, days, money) {
  await expect(phone.role('img', days)).toBeVisible();
  await expect(phone.text(new RegExp(`^${money.replace(' ', '\\s')}$`)).last()).toBeVisible();
}

export const storedKeysOf = (phone, { userId }) =>
  phone.page.evaluate((id) => Object.keys(localStorage).filter((key) => key.includes(id)), userId);
