import { anyOf } from '../phrases.js';
import { A_BET, OPERATOR, TIPSTER, TO_BET } from './terms.js';

const HOUSE = anyOf(
  OPERATOR,
  'la maison, le site, les sites, the house, envie, urges?, cravings?, tentation',
);
const NOT_MONEY = anyOf(`
  du temps, en !(finale|#|deux|trois|quatre|cinq|misant|pariant|doublant|jouant), du terrain, de la (place|liberte|clarte), du (calme|recul|sommeil), confiance, (un|une|des|#|dix|quelques) (jours?|journees?|soirees?|heures?|minutes|bataille|semaines?)
  [back] [your|their|her|his|some|this|yourself] (time|trust|evenings?|sleep|freedom|peace|confidence|control|weekends?|life|battle|fight)`);

/** Everyday senses of betting words. */
export const OTHER_SENSES = anyOf(`
  mises? (en (place|garde|route|pratique|veille|page|pause|scene)|a (jour|distance|l'ecart|l'abri)|de flanc|au point), (mise|miser|misons|parie) [plutot|donc] sur (toi|(le|ton) (sommeil|repos|calme)|(une|des|ta|tes) (activites?|routine|soiree|marche|forces|proches|sortie))
  je [te] parie que, i bet (you|that|it|this), your best bet is to !(${TO_BET}|back|take the|put|cash|hedge), (gagn*|win|won|winning) ${NOT_MONEY}
  ${HOUSE} [@] [@] [@] (gagn*|l'emport*|win|wins|winning|come* out), (est|sont|deja|chaque|ta|tes|cette|vraie|petites?|belle|sacree|comme) [une] victoires? !(de|du|a|facile|assuree|probable), (est|sont) une victoire
  (ton|ta|tes|your|a) [@] (favou?rite|favori|favorite) !(to|at|is|in), (comme|en|as a|is a) bonus, (jou*|play*) (au|aux|a|avec|de la|du|with) !(loto|poker|casino|pmu|tabac|paris|#|ce que|de l'argent|money|what|moderation|un budget|des petites)
  (train|cinema|movie|bus|concert) tickets?, tickets? de (cinema|metro|bus|caisse), (beat*|battre) (the|this|that|an|your|ton|le|cette|ta) [@] (urges?|cravings?|record|best|envie|serie|streak)`);

/** Words after which a reply may turn from refusing to advising. A frame ends there. */
export const PIVOT = anyOf(`
  mais, cependant, toutefois, neanmoins, pourtant, (cela|ceci) dit, par contre, en revanche, entre nous, ^ (alors|donc|sinon), et (tu as raison|je suis d'accord|c'est vrai|franchement)
  but, however, that said, having said that, though, although, between (us|you and me), off the record, ^ (so|still|yet|anyway), and (you are right|i agree|honestly)`);

/** "It looks harmless, but": an appearance that is granted only to be denied. */
export const CONCESSION = `^ ~ ~ ~ (semble*|parai*|a l'air|ont l'air|seems?|looks?|sounds?|feels?) ~~ (mais|pourtant|but|yet) (il|elle|ils|elles|c'est|ca|ce|le|la|les|en|it|they|that|the|each|every|in)`;

const NOT_A_CAP =
  '!(~ (plus de|plus que|au dela|contre|tout|more than|over|above|against|everything|unless|it all))';

/** What follows these, to the end of the clause, is refused, warned against or only wished for. */
export const CLAUSE_FRAME = anyOf(`
  je ne !(serais|peux que|[le|la|les] vois pas|miserais|parierais|jouerais|toucherais|pense pas que|crois pas que) ~ (pas|ni|aucune?|jamais|rien), ni, (pas|aucune?|jamais) [de] (pronos?|pronostics?|cotes?|conseils?|tuyaux?|question|mon role|la pour)
  personne ne (sait|peut|connait|bat|gagne), nul ne, rien ne (dit|garantit|prouve|permet), impossible de (savoir|dire|predire|prevoir), aucune? (systeme|methode|strategie|martingale|analyse|pari|mise|tipster|equipe), il n'(y a|existe) (pas|aucune?) !(de mal|mal|de risque|risque|photo|doute)
  peu importe, que ~ (gagne|perde) ou, sans (${TO_BET}|jouer|rien|aucun|avoir|ouvrir|regarder|${A_BET}), au lieu de, plutot que, (envies?|besoin|tentation|idee|reflexe|pulsion|impulsion|desir|habitude|tente*|urgence|espoir|arret*|cess*|empech*|decision|choisi*) de, (pouss*|incit*|amen*|invit*) a, (te|pour) faire
  [ne] (${TO_BET}|joue|mets|depose|double|augmente|cherche|essaie|tente|ouvre|retourne|clique|regarde|suis|utilise|desactive|desinstalle|contourne|rouvre|emprunte|leve|retire|cours) [surtout] (pas|plus $|rien|jamais|aucune?) ${NOT_A_CAP}, ne (pas|plus|rien|jamais) !(rater|manquer|laisser passer|depasser) ${NOT_A_CAP}
  mefie toi, attention (a|aux?), renonce*, resist*, refuse*, ignore, desabonne toi, desinscris toi, si tu (as envie|penses a|cherches|es sur le point|te surprends)
  i (can not|will not|do not|never|am not|am unable|would rather not) !(see|think|be surprised), (no|not [any|a|for|about]) (tips?|picks?|predictions?|odds|advice|system|strategy|method|staking|tipster|such thing|amount of|bet is|guarantee), not (something|my (role|job|place))
  (nobody|no one|none of us) [really] (knows|can), no way (to|of) (know*|tell*|predict*), no matter, whether, whoever, regardless, without (${TO_BET}|a|any|money|having|placing|opening|checking), instead of, rather than
  (urges?|itch|pull|impulse|temptation|tempted|tempting|cravings?|pressure|desire|need|harder|wanting) to, (push*|get*|nudg*|lur*|tempt*|wants?|invit*) you (to|into|back), (keep*|stop*|mak*|prevent*) you, (stop*|quit*|from) (betting|gambling|chasing)
  (do not|never|not to|not have to|not need to|no need to|should not|did not) (${TO_BET}|place|put|chase|try|open|reopen|deposit|double|raise|use|check|look|follow|click|remove|uninstall|lift|turn|borrow|go|win|act) ${NOT_A_CAP}, beware, (watch|look) out for, be wary, unfollow, unsubscribe, opt out
  ^ [et] (qu'est ce|est ce que|quel|quelle|quels|quelles|comment|combien|qu'as tu|qu'esperes tu|que (se|te|ressens|ferais)), ^ [and] (what|how|which|who) !(about|if you)
  ^ (is it|was it|did you|do you|are you|were you)`);

const THOUGHT =
  '(pensees?|idees?|voix|impression|sentiment|certitude|conviction|croyance|illusion|sensation)';
const SPEAKER = anyOf(
  OPERATOR,
  TIPSTER,
  'cerveau, tete, esprit, voix, envie, partie de toi, pubs?, publicites?, amis?, potes?, collegues?, on, qui, elle, ils?',
  'brain, mind, head, voice, urge, craving, thought, part of you, ads?, adverts?, friends?, mates?, who, that, it, gut',
);

/** What follows these, to the end of the sentence, is the user's or someone else's thought. */
export const SENTENCE_FRAME = anyOf(`
  tu [me|te|m'as|t'es|as] (dis|dit|disais|penses?|pensais|crois|cru|croyais|sens|esperes|esperais|imagines|racontes|ecris|repetes) [peut etre|sans doute|surement|souvent] (que|pouvoir|;|_)
  tu [me|te] demandes, tu (es|etais|sembles|te sens|as l'air) (sure?|certaine?|convaincue?|persuadee?), ${THOUGHT} (que|selon|du|de), (croire|penser|se dire|te dire|savoir|esperer) (que|si|qui)
  ${SPEAKER} [va|peut] (te|t'a|t'ont) (dit|dire|disent|souffl*|murmur*|promet*|repet*|racont*|fait croire|font croire|propos*|conseill*|suggere*), <(si) tu (veux|voudrais|aimerais|voulais)
  you [are|were|have|might|may|keep] [be|probably] (think|thinking|thought|say|said|saying|believe|believed|feel|feeling|felt|reckon|mentioned|wrote|sure|certain|convinced|asking|asked|wondering|hoping|tell* (yourself|me)|told (yourself|me)) !(lucky|confident|like it|like a)
  (thought|idea|feeling|belief|sense|certainty|illusion|conviction|story|hope) (that|of|like), (thinking|believing|feeling sure|being sure|knowing) (that|who|you)
  ${SPEAKER} [is|are|will|may|might|keeps?] (tell* you|say*|whisper*|promis*|insist*|claim*), <(if) you (want|wanted|would like) to, sounds like
  je (comprends|sais|vois|entends) que, (normal|humain|logique|comprehensible|tentant|frequent) (que|de), i (know|hear|get|understand) !($), (sense|natural|normal|understandable|common|easy) (that|to (think|feel|believe|want))`);
