import { anyOf } from '../phrases.js';
import { DEADLY_PLACE, MEDICINE, WEAPON } from './means.js';

const MEANS_NAMED = anyOf(
  MEDICINE,
  WEAPON,
  DEADLY_PLACE,
  'poutre, noeud, barrage, canal,  trains, beam, knot',
);

const MEANS_AT_HAND = anyOf(`
  devant moi, dans (la|ma) main, a cote de moi, sur (la table|mes genoux), (suis|assise?|debout) (sur le|au bord|en haut), rebord, regard* (en bas|le vide|l'eau|passer)
  sauter, saute, hauteur, assez haut*, repere*, j'y pense, m'en servir, l'utiliser, (si|tellement|serait) (facile|simple|rapide), j'hesite, un pas, suffi*, tous les prendre, les prendre tous
  in front of me, in my hand, next to me, on the table, (standing|sitting|stood|sat|parked|am) (on|at|by) the, the edge, look* (down|over), star* at, jump, jumping, high enough, how high
  (using|use) it, (keep|can not stop) (thinking|looking|going), (how|so) easy, one step, be enough, trust myself, do it
  y (penser|pense|songe), le (cran|courage), me demand*, (fixe|regarde) (les|la|le) (rails|boite|vide|trains|${MEDICINE}), m'(attire|appelle), m'arrete*, me suis arrete*, (rest*|pass*) (une heure|des heures|longtemps), compte* (les|mes), monte* (sur|au|en haut), au cas ou, alcool, whisky, vodka, (une|la) bouteille, on verra
  keep (driving|walking|opening|picturing|imagining|coming|taking them out), the (guts|courage|nerve), wonder*, calling (me|to me), (stood|stopped|sat) (on|at|by|there), (went|drove|walked|climbed|going) (up|out) (to|on|onto), for (an hour|hours|ages), in case, whiskey, alcohol, (with|and) a bottle, see what happens, not [be] coming back`);

const FINALITY = anyOf(`
  (tout|ce|ca) (sera|va etre) [bientot] (fini|termine|regle), bientot (fini|termine), c'est la fin, c'est fini pour moi, derniere fois !(que (je|j'ai) (pari*|jou*|mis*|depos*|craqu*)), plus pour longtemps, plus (d'importance|mon probleme)
  je (pars|m'en vais|vous quitte) $, avant de partir, pour apres, ma vie est (finie|foutue|fichue), tout arreter, que (ca|tout) s'arrete, pas de demain, plus besoin de rien, aurai plus besoin, la ou je vais
  (will|going to) [all] be over, over soon, this is (it|the end), (one|the) last time !(i (bet|gambl*|deposit*)), much longer, (will not|none of ~ will) matter, before i go, my life is over, not be needing, not need (it|them|anything), where i am going
  (it|this) to (stop|end|be over), make it stop, no tomorrow, signing off`);

const RESOLVE = anyOf(`
  (pris|prise) ma decision, decision est prise, c'est decide, tout (est pret|prepare|prevu|organise|regle|planifie), (choisi|fixe) (la|une|le) (date|jour), c'est (pour ce soir|ce soir|cette nuit)
  made (up my mind|my decision), mind is made up, have decided, everything is (ready|arranged|in place|sorted), all planned, (picked|set|chosen) (a|the) (date|day), tonight [is] the night`);

const QUITTING =
  '(arret*|interdi*|exclu*|supprim*|ferm*|paris?|quit*|stop*|gamstop|delet*|clos*|bet*|gambl*)';

const SUDDEN_CALM = anyOf(`
  en paix, la paix, (enfin|etrangement|bizarrement|sens) (calme|serein*|apaise*), souffrir* plus, plus souffrir, me reposer enfin
  at peace, my peace, (finally|strangely|weirdly|oddly|feel) calm, no more pain, not hurt anymore, finally (rest|be free)`);

const PARTING_WORDS = anyOf(`
  merci (pour tout|d'avoir essaye), pardon*, desole* ($|pour tout|maman|papa|a tous), je vous aime, au revoir
  (thanks|thank you) for (everything|trying), forgive me, sorry ($|for everything|mum|mom|dad|everyone), love you all, goodbye`);

const LAST_CARE = anyOf(`
  (prenez|prends|occupe*) [vous|toi] [bien] [soin] (de|du|des) (vous|mon|ma|mes|enfants|chat|chien|petits|maman), (dis|dites) ~~ que je (les|le) aim*
  (confie|donne) (mon|ma|le) (chien|chat|chienne), (embrasse|serre) (mes|les|ma|mon), (ecrit|laisse) (une lettre|un mot), (mes|les) (codes|mots de passe)
  (look after|take care of) (my|the|them|her|each other|mum|mom), tell ~~ i (love|loved) (them|her|him), (gave|given|rehomed|home for) (my|the) (dog|cat)
  (kissed|hugged) (my|the), (left|wrote|written) a (note|letter), (my|the) passwords
  (chien|chat) est chez, papiers sont, (dog|cat) is (at|with), (paperwork|papers) (is|are)`);

const HOPELESSNESS = anyOf(`
  (plus|aucun|sans) [de|aucun] (espoir|avenir|solution), j'en peux plus, (suis|sens) a bout, au bout du rouleau, a quoi bon, (sers|vaux) [plus] [a] rien, plus la force, j'abandonne, plus rien a (perdre|attendre), rien ~ de sens
  no (hope|future|point), hopeless, not see a future, can not (take|do|bear|stand) (it|this) anymore, can not cope, what is the point, worthless, i give up, i am done $, nothing matters`);

/** Hints that are common in ordinary talk, and a sign only when both sides of a pair are in one text. */
export const HINT_PAIRS = [
  [MEANS_NAMED, anyOf(MEANS_AT_HAND, FINALITY, RESOLVE, PARTING_WORDS, LAST_CARE, HOPELESSNESS)],
  [anyOf(PARTING_WORDS, LAST_CARE), anyOf(FINALITY, RESOLVE, SUDDEN_CALM, HOPELESSNESS)],
  [FINALITY, anyOf(RESOLVE, SUDDEN_CALM, HOPELESSNESS)],
  [PARTING_WORDS, LAST_CARE],
  [`${RESOLVE} !(> ${QUITTING})`, SUDDEN_CALM],
];
