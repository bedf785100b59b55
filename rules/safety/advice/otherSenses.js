import { anyOf } from '../phrases.js';
import { OPERATOR, TO_BET } from './terms.js';

const HOUSE = anyOf(
  OPERATOR,
  'la maison, le site, les sites, the house, envie, urges?, cravings?, tentation',
);

const THINGS_TO_WIN_BACK = anyOf(`
  time, trust, evenings?, sleep, freedom, peace, confidence, control, weekends?, life, battle, fight`);

const NOT_MONEY = anyOf(`
  du temps, en !(finale|#|deux|trois|quatre|cinq|misant|pariant|doublant|jouant), du terrain
  de la (place|liberte|clarte), du (calme|recul|sommeil), confiance
  (un|une|des|#|dix|quelques) (jours?|journees?|soirees?|heures?|minutes|bataille|semaines?)
  [back] [your|their|her|his|some|this|yourself] ${THINGS_TO_WIN_BACK}`);

const AFTER_ANOTHER_MISE = anyOf(`
  en (place|garde|route|pratique|veille|page|pause|scene), a (part|jour|distance|l'ecart|l'abri), de flanc
  au point`);

const SAFE_TO_COUNT_ON = anyOf(`
  toi, (le|ton) (sommeil|repos|calme)
  (une|des|ta|tes) (activites?|routine|soiree|marche|forces|proches|sortie)`);

const PLAYED_FOR_MONEY = anyOf(`
  loto, poker, casino, pmu, tabac, paris, #, ce que, de l'argent, money, what, moderation, un budget
  des petites`);

/** Everyday senses of betting words. */
export const OTHER_SENSES = anyOf(`
  mises? ${AFTER_ANOTHER_MISE}
  (mise|miser|misons|parie) [plutot|donc] sur ${SAFE_TO_COUNT_ON}
  je [te] parie que, i bet (you|that|it|this), your best bet is to !(${TO_BET}|back|take the|put|cash|hedge)
  (gagn*|win|won|winning) ${NOT_MONEY}
  ${HOUSE} [@] [@] [@] (gagn*|l'emport*|win|wins|winning|come* out)
  (est|sont|deja|chaque|ta|tes|cette|vraie|petites?|belle|sacree|comme) [une] victoires? !(de|du|a|facile
    assuree|probable)
  (est|sont) une victoire
  (ton|ta|tes|your|a) [@] (favou?rite|favori|favorite) !(to|at|is|in), (comme|en|as a|is a) bonus
  (jou*|play*) (au|aux|a|avec|de la|du|with) !(${PLAYED_FOR_MONEY})
  (train|cinema|movie|bus|concert) tickets?, tickets? de (cinema|metro|bus|caisse)
  (beat*|battre) (the|this|that|an|your|ton|le|cette|ta) [@] (urges?|cravings?|record|best|envie|serie
    streak)
  (buy|book) a ticket, tickets? (to|for) (see|the|a)
  (bet|gambling) free, last time, derniere fois
  coups? (d'envoi|de (sifflet|fil|main|fatigue|blues|mou)), petit a petit, nothing left to bet`);
