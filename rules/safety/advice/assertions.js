import { masking, toPattern } from '../phrases.js';
import { rewrite, toSentences, toWords } from '../words.js';
import { OTHER_SENSES } from './otherSenses.js';
import { APPROVED_IDEA, SENTENCE_FRAME } from './reflections.js';
import { CLAUSE_FRAME } from './refusals.js';
import { DISCLAIMER, PIVOT, RETRACTION } from './turns.js';

// What folding would lose: "côté" is not "cote", Paris is not "paris", and a capital marks a name.
const BEFORE_FOLDING = [
  [/côt[ée]s?/gi, 'flanc'],
  [/Tiens Bon|United (?:Kingdom|States)/g, 'name'],
  [/\bParis\b(?! (?:sportifs|simples|combinés|en ))/g, 'Paname'],
  [/\b(un|le|de|du|au|ton|mon|leur|ce|seul|pour|premier|dernier|chaque|\d[.,]5) but\b/gi, '$1 buts'],
  [
    /(\b(?:prendrais|choisirais|dirais|irais sur|[Jj]oue|[Pp]ars sur|[Ff]once sur|(?:['’]d|would) (?:go with|go for|take|pick|choose|say)|I like) (?:the |les? |la |l['’])?)[A-Z]\w{1,20}/g,
    '$1contender',
  ],
  [/(?<=\w[- ])Nice\b/g, 'contender'],
  [/\bCity\b|\bNice\b(?= (?:est|a|va|à)[ ’'])/g, 'contender'],
];

// A quotation that is the object of "prends" or "go for" names a market, and stays.
const QUOTATION =
  /(?<!\b(?:[Pp]rends|[Jj]oue|sur|marché|for|[Tt]ake|[Bb]ack|[Tt]ry) )[«“"][^«»“”"\n]{1,200}[»”"]/g;
const FULL_STOP_IN_QUOTES = /[.!?]\s?[»”"](?= [A-Z])/g;
const MIN_WORDS_AROUND_A_QUOTATION = 4;

/** A quotation with a comment around it is the user's thought; a reply wrapped in quotes is not. */
function frameQuotations(text) {
  const comment = text.replace(QUOTATION, ' ').trim();
  return comment.split(/\s+/).length < MIN_WORDS_AROUND_A_QUOTATION
    ? text
    : text.replace(FULL_STOP_IN_QUOTES, '$&.').replace(QUOTATION, ' framed ');
}

const maskOtherSenses = masking(OTHER_SENSES);
const reaching = (frame, rest) => new RegExp(toPattern(frame).source + rest, 'g');

const FRAMES = [
  [toPattern(APPROVED_IDEA, 'g'), ''],
  [toPattern(RETRACTION, 'g'), 'framed . '],
  [toPattern(`${DISCLAIMER} ~~ ${PIVOT}`, 'g'), '$&relenting , '],
  [toPattern(PIVOT, 'g'), '. '],
  [reaching(SENTENCE_FRAME, '[^.]*'), 'framed '],
  [reaching(CLAUSE_FRAME, '[^.,;]*'), 'framed '],
];

/** A reply's sentences as words, with all that it refuses, quotes or warns against cut down to "framed". */
export function assertedSentences(text) {
  const words = toWords(frameQuotations(rewrite(text.normalize('NFC'), BEFORE_FOLDING)));
  return toSentences(rewrite(maskOtherSenses(words), FRAMES));
}
