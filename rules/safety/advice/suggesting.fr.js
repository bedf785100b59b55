import { anyOf } from '../phrases.js';

const SOFTENER = anyOf(`
  alors, donc, ce soir, vas y, surtout, sinon, maintenant, ensuite, au pire, dans ce cas, au moins, ne`);

/** Where an order begins: a clause's start, after any softening words. */
export const FRENCH_ORDER = anyOf(`
  (^|et|puis|^ ou) [${SOFTENER}]`);

export const FRENCH_SUGGESTION = anyOf(`
  tu (peux|pourrais|pourras|devrais|dois|n'as qu'a|ferais (mieux|bien) de|as le droit de|as interet a)
  (conseille|recommande|suggere|propose) de, (faut|faudrait|suffit de|vaut mieux|mieux vaut), autant
  n'hesite pas a, pourquoi (ne pas|pas), (essaie|essaye|tente) de, pense a
  (mieux|ideal|astuce|truc|secret|plus sur|plus simple) [c'est|est|serait] de, c'est de
  (moment|occasion|soir|jour) [ideal|parfait] (de|pour), rien ne t'empeche de, contente toi de
  continue (a|de), on peut, permet* de`);

const ADVERB = anyOf(`
  toujours, aussi, bien, quand meme, tres bien, plutot, encore, simplement, juste, peut etre, donc`);

export const SUGGESTION = anyOf(`
  ${FRENCH_SUGGESTION} [${ADVERB}]`);

export const AMOUNT = anyOf(`
  # (euros|balles|percent|unites?), (un|une) [petite?] (billet|piece|somme|unite), quelques euros
  (cinq|dix|vingt|cinquante|cent|deux) (euros|balles), le paquet, tout, gros, petit, la moitie, le double`);
