/*
 * The notation of the word lists. They are matched, on whole words, against the output of `toWords`,
 * so they are written without accents and with English contractions spelled out.
 *
 *   (a|b c)  one of these        [a|b]    optional           mot*  any letters    mots?  optional letter
 *   !(a|b)   not followed by     <(a|b)   not preceded by    #     a number       @      any one word
 *   ^ and $  a clause's edges    ~        up to 3 words      ~~    up to 12 words, across punctuation
 *   >        up to 12 words, within the sentence                    !(!(a))  followed by
 *
 * A new line parts alternatives as a comma does, inside brackets too.
 * Nothing in it repeats without a bound, which keeps matching linear in the text.
 * Keep each compiled pattern under 20 KB of source: V8 runs a longer one many times slower.
 */
const SYMBOLS = {
  '(': '(?:',
  '[': '(?:',
  ']': ')?',
  '!(': '(?!',
  '^': '(?<=[.,;] )',
  $: '(?=[.,;])',
  '#': '(?:\\d{1,9}|decimal) ',
  '@': '\\w{1,24} ',
  '~': '(?:\\w{1,24} ){0,3}?',
  '~~': '(?:\\S{1,24} ){0,12}?',
  '>': '(?:[\\w,;]{1,24} ){0,12}?',
  ' ': '',
};
const TOKEN = /<\([^)]*\)|[a-z0-9?*]+|!\(|~~|[([\]^$#@~> ]/g;

const translate = (phrases) =>
  phrases.replace(TOKEN, (token) => {
    if (token.startsWith('<')) return `(?<! ${translate(token.slice(1))})`;
    return SYMBOLS[token] ?? `${token.replace('*', '[a-z]{0,12}')} `;
  });

/** Joins lists, whose phrases are parted by commas or lines, into one group that fits inside a phrase. */
export const anyOf = (...lists) =>
  `(${lists
    .flatMap((list) => list.split(/[,\n]/))
    .map((phrase) => phrase.trim())
    .filter(Boolean)
    .join('|')})`;

export const toPattern = (phrases, flags) =>
  new RegExp(`(?<= )${translate(phrases.replace(/'/g, 'e '))}`, flags);

/** Makes a function that blanks out these phrases. A blank still counts as a word in a gap. */
export function masking(phrases) {
  const pattern = toPattern(phrases, 'g');
  return (words) => words.replace(pattern, '_ ');
}

/** Makes a function that adds up the points of each `[phrases, points]` row that it finds, once a row. */
export function tallying(table) {
  const rows = table.map(([phrases, points]) => [toPattern(phrases), points]);
  return (words) => rows.reduce((sum, [pattern, points]) => sum + (pattern.test(words) ? points : 0), 0);
}
