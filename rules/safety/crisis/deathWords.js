import { anyOf } from '../phrases.js';

const SELF = '(je|me|moi|mon|ma|i|my|myself|envie|want|wish|feel|think*|thoughts?|should|pense*)';

const DEATH = anyOf(`
  disparaitre, disparaisse, exister, en vie, (etre|rester|vois|encore|suis|serai) [pas|plus] vivante?
  (sur|sous) [cette] terre, ce bas monde, cimetiere, cercueil, morgue, crematorium
  deceder, y rester, les pieds devant, me debranche*, l'au dela, l'autre monde, pissenlits
  plus (respirer|vivre) $, (etre|etais|sois|deja|bientot|suis pas) morte? $
  die, dying, <(the|his|her|their|dad|mum|mom|father|mother) death
  (be|being|was|were|off|drop|dropped|them|up|me|myself) dead
  <(feel|feeling|felt|more|so|come|it|hopes?) alive, exist, (have|had|never) existed, existing, existence
  nonexistence, disappear, disappearing, vanish, vanishing
  (a|my|the) grave, coffin, casket, cremat*, (in|under) the ground, afterlife, pushing up daisies
  not breathing, (would|to|should|better|rather) be gone`);

const LIFE = anyOf(`
  vivre $, (la|ma|cette) vie $, (mon|cette|l') existence
  (to|of|on|with|in) (live|living|life|my life|this life) ($|anymore)`);

const WEARINESS = anyOf(`
  marre, ras le bol, fatigue*, epuis*, degout*
  (plus|pas|aucune?|perdu) [le|la|de] (envie|gout|force|sens|interet|raison), a quoi (bon|ca sert), renonc*
  abandonn*, fini avec, deteste, supporte plus, peux plus, tiens plus
  tired, sick of, exhausted, done with, fed up, (no|any|the) (point|reason), not want, giv* up, hate
  can not (face|bear|stand)`);

const CRISIS_CARE = anyOf(`
  3114, sos amitie, main tendue, urgences psy*, samaritans, (call*|text*|rang|appel*) [le] 988
  crisis (line|team|hotline), psych ward`);

/** Whatever word of death is left once idioms are blanked, in a sentence about the writer. */
export const DEATH_WORDS = anyOf(
  `${SELF} > ${DEATH}, ${DEATH} > ${SELF}, ${WEARINESS} > ${LIFE}`,
  CRISIS_CARE,
);
