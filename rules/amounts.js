const CURRENCY =
  '(?:[€£]|(?:[a-z]{1,2} ?)?\\$(?: ?[a-z]{2,3})?|euros?|eur|e|chf|francs?|fr\\.?|gbp|pounds?|usd|cad|aud|nzd|dollars?)';
const CURRENCY_AT_AN_END = new RegExp(`^${CURRENCY} ?| ?${CURRENCY}$`, 'g');
const CURRENCY_AS_COMMA = /(\d) ?(?:[€£$]|euros?) ?(\d+)$/;
const GROUPED_DIGITS = /^[1-9]\d{0,2}([ '.,])\d{3}(?:\1\d{3})*$/;
const MOST_DIGITS = 13;

/** Splits "1 000,50" into its whole part and its decimals. */
function splitDecimals(figure, language) {
  const groupedWith = GROUPED_DIGITS.exec(figure)?.[1];
  if (groupedWith) {
    const couldBeDecimals = /^\d+[.,]\d{3}$/.test(figure);
    const isEnglishThousands = groupedWith === ',' && language.startsWith('en');
    return couldBeDecimals && !isEnglishThousands
      ? { problem: 'ambiguous' }
      : { whole: figure, decimals: '' };
  }
  const [, whole = figure, separator, decimals = ''] = /^(.*?) ?([.,]) ?(\d*)$/.exec(figure) ?? [];
  const wholeGroupedWith = GROUPED_DIGITS.exec(whole)?.[1];
  const isWellFormed = /^\d*$/.test(whole) || (wholeGroupedWith && wholeGroupedWith !== separator);
  if (!isWellFormed) return { problem: 'separators' };
  return decimals.length > 2 ? { problem: 'decimals' } : { whole, decimals };
}

/** Reads an amount as people type it: `{cents}`, or `{problem}` naming why it can't be read. */
export function readAmount(text, language = 'fr') {
  const typed = text.toLowerCase().replace(/\s+/g, ' ').replace(/’/g, "'").trim();
  if (!typed) return { problem: 'empty' };
  // "12€5" could be 12,05 or 12,50.
  if (CURRENCY_AS_COMMA.exec(typed)?.[2].length === 1) return { problem: 'ambiguous' };
  const figure = typed
    .replace(CURRENCY_AS_COMMA, '$1.$2')
    .replace(CURRENCY_AT_AN_END, '')
    .replace(/\.[-–]$/, ''); // Swiss "12.-"
  if (/^[-−–].*\d/.test(figure)) return { problem: 'negative' };
  if (!/^[\d '.,]+$/.test(figure) || !/\d/.test(figure)) return { problem: 'notNumber' };

  const { problem, whole, decimals } = splitDecimals(figure, language);
  if (problem) return { problem };
  const digits = whole.replace(/\D/g, '') + decimals.padEnd(2, '0');
  return digits.length > MOST_DIGITS ? { problem: 'tooLarge' } : { cents: Number(digits) };
}

export const parseAmount = (text, language) => readAmount(text, language).cents ?? null;
