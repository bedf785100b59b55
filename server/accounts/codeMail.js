import { CODE_MINUTES } from './codes.js';

// Someone else may see the inbox, so the mail says nothing of what the app is for.
// It is also the same whether or not the address has an account.
const MAILS = {
  fr: (code) => ({
    subject: 'Ton code Tiens Bon',
    text: [
      `Voici ton code\u00a0: ${code}`,
      `Il est valable ${CODE_MINUTES} minutes. Ne le donne à personne.`,
      'Tu n’as rien demandé\u00a0? Tu peux ignorer ce message.',
    ].join('\n\n'),
  }),
  en: (code) => ({
    subject: 'Your Tiens Bon code',
    text: [
      `Here is your code: ${code}`,
      `It works for ${CODE_MINUTES} minutes. Don’t give it to anyone.`,
      'Didn’t ask for it? You can ignore this message.',
    ].join('\n\n'),
  }),
};

export const codeMail = (language, code) => MAILS[language](code);
