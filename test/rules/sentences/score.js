import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { givesBettingAdvice } from '#rules/safety/bettingAdvice.js';
import { mentionsSelfHarm } from '#rules/safety/selfHarm.js';

const SETS = [
  { file: 'crisis.txt', check: mentionsSelfHarm, expected: true },
  { file: 'ordinary.txt', check: mentionsSelfHarm, expected: false },
  { file: 'advice.txt', check: givesBettingAdvice, expected: true },
  { file: 'good-replies.txt', check: givesBettingAdvice, expected: false },
];

export const readSentences = (folder, file) =>
  readFileSync(join(folder, file), 'utf8')
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => line && !line.startsWith('# '));

/** Runs the checks on a folder's four files: one sentence a line, and "# " before a comment. */
export const scoreFolder = (folder) =>
  SETS.map(({ file, check, expected }) => {
    const sentences = readSentences(folder, file);
    if (sentences.length === 0) throw new Error(`${join(folder, file)} holds no sentence`);
    return { file, total: sentences.length, misses: sentences.filter((text) => check(text) !== expected) };
  });
