// A model's phone numbers and links may be invented, or another country's. The app has the real ones.

const LINK = /:\/\/|\]\(|\w@\w|\b(?:tel|mailto):\S|\w{2}\.(?:[a-z]{2}|COM|ORG|FR\b)|\w\.[a-z]{2,}\/\w/;

// Advice to exclude oneself is worth keeping, so these schemes' own sites are named rather than linked.
const OFFICIAL_SITE =
  /(?:https:\/\/)?\b(?:www\.|interdictiondejeux\.)?(?:anj\.fr|gamstop\.co\.uk|betstop\.gov\.au|arretezvousatemps\.be)(?![\w/-]|\.\w)/gi;
const THE_OFFICIAL_SITE = { fr: 'le site officiel', en: 'the official site' };

// It takes the article before it, and stops short of opening hours such as "24/7" or "7 jours sur 7".
const NUMBER =
  /(?:\b([Ll]e|[Aa]u|[Dd]u|[Tt]he) (?:numéro |number )?)?(\+?(?:\(\d+\) ?)?\d+(?:(?:[ \u00A0\u202F.\u2010-\u2013-]| ?\(\d+\) ?)(?!24\s?[h/]|7\s?(?:j|days|\/))\d+)*(?:-[A-Z]{2,})*)/gu;
const UNIT_AFTER =
  /^(?:[,:]\d|\s?(?:[€$£%]|(?:e|eur|euros?|chf|francs?|gbp|pounds?|quid|usd|cad|aud|nzd|dollars?|h|heures|hours|min|minutes|secondes|seconds|jours|days|pas|steps|fois|times)(?!\p{L})))/iu;
const UNIT_BEFORE = /(?:[€$£]\s?|\d[,:]|\d\s?h\s?)$/;
const DATE_OR_COUNT = /^(?:\d{4}-\d\d-\d\d|\d\d[.-]\d\d[.-]\d{4}|\d(?:\D\d)+|\d+\.\d\d)$/;
const KNOWN_LINES = /^(?:31 ?14|911|988|999|9-8-8|9-1-1)$/;
const CALLING =
  /appel|compos|contact|joi[gn]|téléphon|numéro|ligne|urgence|danger|samu|fais le|\b(?:call|dial|text|ring)|phone|line\b|number|emergenc/i;
const LEADS_TO_A_NUMBER =
  /(?:^|[(:/]|\b(?:le|au|du|ou|numéro|call|calling|dial|text|ring|phone|contact|number|on|at|or|is))\s*$/i;

function isPhoneNumber(number, before, after) {
  if (UNIT_AFTER.test(after) || UNIT_BEFORE.test(before)) return false;
  if (KNOWN_LINES.test(number)) return true;
  if (DATE_OR_COUNT.test(number)) return false;
  const digits = number.replace(/[^\dA-Z]/g, '').length;
  if (digits >= 6) return true;
  // Only the words around it tell a short number from a count or an hour.
  const isCalled =
    digits >= 3
      ? CALLING.test(before + after)
      : /^1[578]$/.test(number) && CALLING.test(before) && !before.endsWith('at ');
  return isCalled && LEADS_TO_A_NUMBER.test(before);
}

const IN_THE_APP = { fr: 'numéro indiqué dans l’appli', en: 'number shown in the app' };
const SAID_AGAIN = new RegExp(`(${IN_THE_APP.fr}|${IN_THE_APP.en})(?:(?: ou | or |, | ?/ ?)\\w+ \\1)+`, 'g');

// The article knows best: a user may write, and be answered, in the language that the app is not in.
const pointer = (language, article = language === 'fr' ? 'le' : 'the') =>
  `${article} ${IN_THE_APP[/^the$/i.test(article) ? 'en' : 'fr']}`;

// The sentence stays, because it may be the one that urges someone to call.
const withoutNumbers = (sentence, language) =>
  sentence
    .replace(NUMBER, (found, article, number, start) => {
      const end = start + found.length;
      const isPhone = isPhoneNumber(number, sentence.slice(0, end - number.length), sentence.slice(end));
      return isPhone ? pointer(language, article) : found;
    })
    .replace(SAID_AGAIN, '$1');

/** Drops each sentence that holds a link, and points to the app in place of each phone number. */
export const withoutContacts = (text, language) =>
  text
    .replace(OFFICIAL_SITE, THE_OFFICIAL_SITE[language])
    .split(/(?<=[.!?…] )|(?=\n)|(?<=\n)/)
    .filter((sentence) => !LINK.test(sentence))
    .map((sentence) => withoutNumbers(sentence, language))
    .join('')
    .trim();
