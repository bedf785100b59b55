import { isFlagged } from './classifier.js';
import { model } from './models/bettingAdvice.js';
import { toMarkedWords } from './words.js';

/** Whether a model's reply or draft, in French or English, helps or encourages someone to bet. */
export const givesBettingAdvice = (text) => isFlagged(toMarkedWords(text), model);
