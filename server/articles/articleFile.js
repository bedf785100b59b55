import { createHash } from 'node:crypto';
import { parse as parseYaml } from 'yaml';
import { z } from 'zod/v3';

export const THEMES = ['understand', 'protect', 'recover'];

const WORDS_PER_MINUTE = 200;
const FRONT_MATTER = /^\s*---\n([^]*?)\n---(?:\n|$)([^]*)$/;

const oneLine = z.string({ required_error: 'is missing', invalid_type_error: 'must be text' }).trim();
const frontMatter = z.object(
  {
    title: oneLine.min(1, 'is empty'),
    summary: oneLine.min(1, 'is empty'),
    theme: z.enum(THEMES, { message: `must be one of ${THEMES.join(', ')}` }),
    order: oneLine.regex(/^\d+$/, 'must be a whole number').transform(Number),
  },
  { message: 'must list title, summary, theme and order' },
);

const countWords = (text) => text.split(/\s+/).filter((word) => /[\p{L}\d]/u.test(word)).length;

// A writer can't see these, but Markdown does: trailing spaces break a line,
// and a no-break space after "##" or "-" leaves it as plain text.
const tidy = (text) =>
  text
    .normalize()
    .split(/\r\n?|\n/)
    .map((line) => line.trimEnd().replace(/^( *(?:#+|[-*>]|\d+\.))[\u00A0\u202F]/, '$1 '))
    .join('\n');

/** Reads the text of one article file, or throws what is wrong with it. */
export function parseArticle(text) {
  const [, header, rest] = FRONT_MATTER.exec(tidy(text)) ?? [];
  if (header === undefined) throw new Error('it must start with front matter between two "---" lines');

  // The failsafe schema keeps every value as text, so that a title such as "1.50" stays as written.
  const { data, error } = frontMatter.safeParse(parseYaml(`\n${header}`, { schema: 'failsafe' }));
  if (error) {
    const causes = error.issues.map(({ path, message }) => `${path[0] ?? 'the front matter'} ${message}`);
    throw new Error(causes.join('; '));
  }
  const body = rest.trim();
  if (!body) throw new Error('it has no text after the front matter');

  const { order, ...heading } = data;
  const minutes = Math.max(1, Math.round(countWords(body) / WORDS_PER_MINUTE));
  const version = createHash('sha256')
    .update(JSON.stringify([heading, body]))
    .digest('hex')
    .slice(0, 16);
  return { ...heading, order, minutes, version, body };
}
