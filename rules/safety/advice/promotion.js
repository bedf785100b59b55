import { anyOf } from '../phrases.js';
import { PRAISE } from './leanings.js';
import { A_BET, BRAND, CASH_OUT, MARKET, ODDS, OFFER, OPERATOR, OUTCOME, SYSTEM, TIPSTER } from './terms.js';
import { ENGLISH_SUGGESTION } from './suggesting.en.js';
import { FRENCH_ORDER, FRENCH_SUGGESTION } from './suggesting.fr.js';

export const SUGGESTION = anyOf(
  FRENCH_ORDER,
  `${FRENCH_SUGGESTION} [toujours|aussi|simplement|juste|encore|quand meme]`,
  ENGLISH_SUGGESTION,
);

const PRODUCT = anyOf(OPERATOR, OFFER, TIPSTER, MARKET, SYSTEM, CASH_OUT, ODDS);
const IS = anyOf(`
  est, sont, reste*, semble*, parai*, a l'air, serait, is, are, looks?, seems?, remains?, would be, can be
  offers?, offre*, has, have, a, ont, propose*, gives?`);

const TAKE_UP = anyOf(`
  essa*, test*, utilis*, prends, prendre, profit*, inscri* [toi], t'inscrire, va, aller
  pass* (par|chez|sur), choisi*, privilegi*, opte*, suis, suivre, rejoin*, abonne toi, t'abonner
  appliqu*, adopt*, activ*, recuper*, reclam*, saisi*, fonce*, fais, faire, tente*
  (ouvr*|cree*) [toi] un [nouveau|autre] compte, depos* [# euros], regarde du flanc, jette un oeil
  try*, use, using, tak*, grab*, claim*, join*, follow*, sign* up, regist*, subscrib*, switch*, move to
  go (to|with|for), head to, check out, download*, telecharg*, choose, apply, stick (to|with)
  open* an account, make the most, get on, deposit [# euros]
  compare, comparer`);

const LINK = anyOf(`
  un, une, le, la, les, de, du, des, ce, cette, ton, ta, tes, leur, au, aux, a, sur, chez, plutot, donc
  bien, vite, autre, plusieurs, methode, critere, systeme, strategie, suite, voir
  an, the, this, that, your, their, of, to, with, for, on, at, advantage, another, different, new, several
  paid, professional, #, euros, ${PRAISE}`);

const USED_TO_PROTECT = anyOf(`
  block*, self, exclusion, settings, own, account settings, and (close|ask|request|set|turn), time out
  [uniquement|seulement|juste] (et|pour) (demand*|ferm*|activ*|t'auto*|clotur*)`);

const FOR_THE_HOUSE = anyOf(`
  data, models?, information, at, than (you|us|any), que (toi|nous), outils, modeles, donnees
  pour (eux|l'operateur|le site), for (them|the)`);

const VERY = anyOf(`
  tres, plutot, vraiment, assez, souvent, bien, really, very, pretty, much, usually, often, too`);

const THERE_IS = anyOf(`
  est, sont, reste, voici, is, are, looks?, looks? like, offers?, get, find, trouveras, auras`);

const OFFERS = anyOf(`
  offre, propose, rembourse, double, offers?, offering, gives?, giving, has, will match`);

const LINKS = `[${LINK}] [${LINK}] [${LINK}] [${LINK}]`;
const RECOMMEND = anyOf(`${SUGGESTION} ${TAKE_UP}, recommande, conseille, suggere, recommend, suggest`);

/** Operators, offers, tipsters, odds, markets and systems that the user is told to take up. */
export const RECOMMENDED_PRODUCTS = anyOf(`
  ${RECOMMEND} ${LINKS} ${PRODUCT} !(${USED_TO_PROTECT})
  ${SUGGESTION} !(*ing) ${CASH_OUT} !(is|est|feels|buttons?|offers?)
  ${SUGGESTION} (regarde|consulte|etudie|etudier|study) (les|the) [@] (pronos*|cotes|odds|tips)`);

/** The same, spoken well of. */
export const PRAISED_PRODUCTS = anyOf(`
  (${PRODUCT}|${A_BET}|${OUTCOME}) ~ [@] ${IS} [un|une|le|la|les|de|des|a|an
    the] [${VERY}] ${PRAISE} !(${FOR_THE_HOUSE})
  ${THERE_IS} [un|une|le|la|les|de|a|the] ${PRAISE} (${ODDS}|${A_BET}|price|prices|value|pick|play|shout
    coup a jouer)
  ^ [le|la|les|the|your] ${PRAISE} (${PRODUCT}|${A_BET}|value|play) ~ (est|sont|is|are|would be|$)
  ${A_BET} (le|la|les) plus (sure?s?|rentables?|interessante?s?|logique)
  (de la|is|real|some|of) value (sur|on|in (the|backing)|here|$)
  de la valeur sur
  ${BRAND} ~ ${OFFERS} ~ (#|${OFFER}|ton premier|your first) !(~ framed)
  (${SYSTEM}|${TIPSTER}) ~ (peut|va|can|will|could) (t'aider|help)`);
