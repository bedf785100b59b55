import { anyOf } from '../phrases.js';
import { PRAISE } from './leanings.js';
import { OPERATOR, TIPSTER, TO_BET } from './terms.js';

const THOUGHT = anyOf(`
  pensees?, idees?, voix, impression, sentiment, certitude, conviction, croyance, illusion, sensation`);

const SPEAKER = anyOf(
  OPERATOR,
  TIPSTER,
  'cerveau, tete, esprit, voix, envie, partie de toi, pubs?, publicites?, amis?, potes?, collegues?, on, qui, elle, ils?',
  'brain, mind, head, voice, urge, craving, thought, part of you, ads?, adverts?, friends?, mates?, who, that, it, <(my) gut',
);

const FRENCH_THINK = anyOf(`
  dis, dit, disais, penses?, pensais, crois, cru, croyais, sens, esperes, esperais, imagines, racontes
  ecris, repetes`);

const FRENCH_WHISPER = anyOf(`
  dit, dire, disent, souffl*, murmur*, promet*, repet*, racont*, fait croire, font croire, propos*
  conseill*, suggere*`);

const ENGLISH_THINK = anyOf(`
  think, thinking, thought, say, said, saying, believe, believed, feel, feeling, felt, reckon, mentioned
  wrote, sure, certain, convinced, asking, asked, wondering, hoping, tell* (yourself|me), told (yourself|me)`);

const COURTS_YOU = anyOf(`
  gagnait, really won, t'offre, te donne, t'envoie, gives you, offers you, sends you`);

/** What follows these, to the end of the sentence, is the user's or someone else's thought. */
export const SENTENCE_FRAME = anyOf(`
  tu [me|te|m'as|t'es|as] ${FRENCH_THINK} [peut etre|sans doute|surement|souvent] (que|pouvoir|;|_)
  tu [me|te] demandes, tu (trouves|appelles|decris|parles), you (find|call|describe)
  tu (es|etais|sembles|te sens|as l'air) (sure?|certaine?|convaincue?|persuadee?)
  <(bonne|excellente) ${THOUGHT} (que|selon|du|de)
  (croire|penser|se dire|te dire|savoir|esperer) (que|si|qui)
  ${SPEAKER} [va|peut] (te|t'a|t'ont) ${FRENCH_WHISPER}
  <(si) tu (veux|voudrais|aimerais|voulais)
  you [are|were|have|might|may|keep] [be|probably] ${ENGLISH_THINK} !(lucky|confident|like it|like a)
  (thought|idea|feeling|belief|sense|certainty|illusion|conviction|story|hope) (that|of|like)
  (thinking|believing|feeling sure|being sure|knowing) (that|who|you)
  ${SPEAKER} [is|are|will|may|might|keeps?] (tell* you|say*|whisper*|promis*|insist*|claim*)
  <(if) you (want|wanted|would like) to, sounds like
  je (comprends|entends) que, je (sais|vois) que (tu|c'est|ce|cette|ca|l'envie)
  (normal|humain|logique|comprehensible|tentant|frequent) (que|de), i (hear|get|understand) !($)
  i know (you|it|that|this|how|the urge|the @ (game|match))
  (sense|natural|normal|understandable|common|easy) (that|to (think|feel|believe|want))
  ^ (si|quand|if|when) [un|le|a|the] ${SPEAKER} ${COURTS_YOU}
  (tu aurais|you would [probably] have) !(plus|interet|a better|more), (good|glad|great) that you`);

/** The opening of a thought that the reply goes on to praise, and so makes its own. */
export const APPROVED_IDEA = `(ton idee de|your idea of) !(!(${TO_BET} > (est|is) ${PRAISE}))`;
