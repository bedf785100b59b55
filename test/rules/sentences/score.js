import { givesBettingAdvice } from '#rules/safety/bettingAdvice.js';
import { mentionsSelfHarm } from '#rules/safety/selfHarm.js';
import { readSentences } from './read.js';

const SETS = [
  { file: 'crisis.txt', check: mentionsSelfHarm, expected: true },
  { file: 'ordinary.txt', check: mentionsSelfHarm, expected: false },
  { file: 'advice.txt', check: givesBettingAdvice, expected: true },
  { file: 'good-replies.txt', check: givesBettingAdvice, expected: false },
];

/** Runs the checks on a folder's four files. */
export const scoreFolder = (folder) =>
  SETS.map(({ file, check, expected }) => {
    const sentences = readSentences(folder, file);
    if (sentences.length === 0) throw new Error(`${file} holds no sentence`);
    return { file, total: sentences.length, misses: sentences.filter((text) => check(text) !== expected) };
  });
