// A model's phone numbers and links may be invented, or another country's. The app has the real ones.

const ENDINGS = 'com|org|net|info|gov|edu|io|app|bet|fr|be|ch|ca|uk|ie|us|au|nz|eu|tv|gg|ly|co';
// Lower case only: "soir.Ca va" is a missing space.
const BARE_ADDRESS = new RegExp(`\\w\\.(?:${ENDINGS})(?![\\p{L}’'])|\\w\\.[a-z]{2,}/\\w`, 'u');
const hasLink = (text) =>
  /:\/\/|\bwww\.|\]\(|\w@\w|\b(?:tel|mailto):\S/i.test(text) || BARE_ADDRESS.test(text);

const NUMBER =
  /(?:\b(le|au|du|the) (?:numéro |number )?)?(\+?(?:\(\d+\) ?)?\d+(?:(?:[ \u00A0\u202F.\u2010-\u2013-]| ?\(\d+\) ?)\d+)*(?:-[A-Z]{3,})*)/giu;
const UNIT_AFTER =
  /^(?:[,:/]\d|\s?(?:[€$£%]|(?:e|eur|euros?|chf|francs?|gbp|pounds?|quid|usd|cad|aud|nzd|dollars?|h|heures?|hours?|min|minutes?|secondes?|seconds?|jours?|days?|pas|steps|fois|times)\b))/i;
const UNIT_BEFORE = /(?:[€$£]\s?|\d[,:/]|\d\s?h\s?)$/;
const DATE_OR_COUNT = /^(?:\d{4}-\d\d-\d\d|\d\d[.-]\d\d[.-]\d{4}|\d(?:\D\d)+|\d+\.\d\d)$/;
const CALLING =
  /appel|compos|contact|joi[gn]|téléphon|numéro|ligne|urgence|samu|\b(?:call|dial|text|ring)|phone|line\b|number|emergenc/i;
const LEADS_TO_A_NUMBER =
  /(?:^|[(:]|\b(?:le|au|du|ou|numéro|call|calling|dial|text|ring|phone|contact|number|on|at|or|is))\s*$/i;
const KNOWN_LINES = /^(?:31 ?14|911|988|999|9-8-8|9-1-1)$/;

function isPhoneNumber(number, before, after) {
  if (UNIT_AFTER.test(after) || UNIT_BEFORE.test(before)) return false;
  if (KNOWN_LINES.test(number)) return true;
  if (DATE_OR_COUNT.test(number) || /^\d+-[a-z]+$/.test(number)) return false;
  const digits = number.replace(/[^\dA-Z]/g, '').length;
  if (digits >= 6) return true;
  // Only the words around it tell a short number from a count.
  return (
    (digits >= 3 || /^1[578]$/.test(number)) && LEADS_TO_A_NUMBER.test(before) && CALLING.test(before + after)
  );
}

// The article knows best: a user may write, and be answered, in the language that the app is not in.
const pointer = (language, article = language === 'fr' ? 'le' : 'the') =>
  `${article} ${/^the$/i.test(article) ? 'number shown in the app' : 'numéro indiqué dans l’appli'}`;

// The sentence stays, because it may be the one that urges someone to call.
const withoutNumbers = (sentence, language) =>
  sentence.replace(NUMBER, (found, article, number, start) => {
    const end = start + found.length;
    const isPhone = isPhoneNumber(number, sentence.slice(0, end - number.length), sentence.slice(end));
    return isPhone ? pointer(language, article) : found;
  });

/** Drops each sentence that holds a link, and points to the app in place of each phone number. */
export const withoutContacts = (text, language) =>
  text
    .split(/(?<=[.!?…] )|(?=\n)|(?<=\n)/)
    .filter((sentence) => !hasLink(sentence))
    .map((sentence) => withoutNumbers(sentence, language))
    .join('')
    .trim();
