import { readFileSync, readdirSync } from 'node:fs';
import { basename } from 'node:path';
import { createInstance } from 'i18next';

export function readCopy(language) {
  const folder = new URL(`../../src/shared/copy/${language}/`, import.meta.url);
  const files = readdirSync(folder).filter((file) => file.endsWith('.json'));
  return Object.fromEntries(
    files.map((file) => [basename(file, '.json'), JSON.parse(readFileSync(new URL(file, folder)))]),
  );
}

export const translatorFor = (lng) =>
  createInstance().init({
    lng,
    resources: { [lng]: { translation: readCopy(lng) } },
    interpolation: { escapeValue: false },
  });
