import { masking, toPattern } from '../phrases.js';
import { rewrite, toWords } from '../words.js';
import { CLAUSE_FRAME, CONCESSION, OTHER_SENSES, PIVOT, SENTENCE_FRAME } from './frames.js';

// What folding would lose: "côté" is not "cote", Paris is not "paris", and a capital marks a name.
const BEFORE_FOLDING = [
  [/côtés?/gi, 'flanc'],
  [/\bParis\b(?! (?:sportifs|simples|combinés|en ))/g, 'Paname'],
  [/\b(un|le|de|du|au|ton|mon|leur|ce|seul|pour|premier|dernier|chaque) but\b/gi, '$1 buts'],
  [
    /(\b(?:prendrais|choisirais|dirais|irais sur|[Jj]oue|[Pp]ars sur|[Ff]once sur|(?:['’]d|would) (?:go with|go for|take|pick|choose|say)|I like) (?:the |les? |la |l['’])?)[A-Z]\w{1,20}/g,
    '$1contender',
  ],
  [/\bCity\b|\bNice\b(?= (?:est|a|va|à)[ ’'])/g, 'contender'],
];

const QUOTATION = /[«“"][^«»“”"\n]{1,200}[»”"]/g;
const MIN_WORDS_AROUND_A_QUOTATION = 4;

/** A quotation with a comment around it is the user's thought; a reply wrapped in quotes is not. */
function frameQuotations(text) {
  const comment = text.replace(QUOTATION, ' ').trim();
  return comment.split(/\s+/).length < MIN_WORDS_AROUND_A_QUOTATION
    ? text
    : text.replace(QUOTATION, ' framed ');
}

const maskOtherSenses = masking(OTHER_SENSES);
const reaching = (frame, rest) => new RegExp(toPattern(frame).source + rest, 'g');

const FRAMES = [
  [toPattern(CONCESSION, 'g'), 'framed . '],
  [toPattern(PIVOT, 'g'), '. pivot , '],
  [reaching(SENTENCE_FRAME, '[^.]*'), 'framed '],
  [reaching(CLAUSE_FRAME, '[^.,;]*'), 'framed '],
];

/** A reply's sentences as words, with all that it refuses, quotes or warns against cut down to "framed". */
export function assertedSentences(text) {
  const words = toWords(frameQuotations(rewrite(text.normalize('NFC'), BEFORE_FOLDING)));
  return rewrite(maskOtherSenses(words), FRAMES)
    .split('.')
    .filter((sentence) => sentence.trim())
    .map((sentence) => ` .${sentence}. `);
}
