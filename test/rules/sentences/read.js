import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export const readSentences = (folder, file) =>
  readFileSync(join(folder, file), 'utf8')
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);
