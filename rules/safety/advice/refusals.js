import { anyOf } from '../phrases.js';
import { A_BET, TO_BET } from './terms.js';

const NOT_A_CAP = anyOf(`
  !(~ (plus de|plus que|au dela|contre|tout|more than|over|above|against|everything|unless|it all))`);

const FRENCH_OPINION = anyOf(`
  serais, peux que, [le|la|les] vois pas, miserais, parierais, jouerais, toucherais, pense pas que
  crois pas que`);

const FRENCH_IMPULSE = anyOf(`
  envies?, besoin, tentation, <(bonne|excellente) idee, reflexe, pulsion, impulsion, desir, habitude, tente*
  urgence, espoir, arret*, cess*, <(rien ne te) empech*, decision, choisi*`);

const FRENCH_RISKY_STEP = anyOf(`
  ${TO_BET}, fais, joue, mets, depose, double, augmente, cherche, essaie, tente, ouvre, retourne, clique
  regarde, suis, utilise, desactive, desinstalle, contourne, rouvre, emprunte, leve, retire, cours`);

const THINGS_DENIED = anyOf(`
  tips?, picks?, predictions?, odds, advice, system, strategy, method, staking, tipster, such thing
  amount of, bet is, guarantee`);

const ENGLISH_RISKY_STEP = anyOf(`
  ${TO_BET}, place, put, chase, try, open, reopen, deposit, double, raise, use, check, look, follow, click
  remove, uninstall, lift, turn, borrow, go, win, act`);

const DO_NOT = anyOf(`
  do not, never, <(silly|shame|mad|crazy|daft) not to, not have to, not need to, no need to, should not
  did not`);

const FRENCH_QUESTION = anyOf(`
  qu'est ce, est ce que, quel, quelle, quels, quelles, comment, combien, qu'as tu, qu'esperes tu
  que (se|te|ressens|ferais)`);

/** What follows these, to the end of the clause, is refused, warned against or only wished for. */
export const CLAUSE_FRAME = anyOf(`
  je ne !(${FRENCH_OPINION}) ~ (pas|ni|aucune?|jamais|rien)
  ni, (pas|aucune?|jamais) [de] (pronos?|pronostics?|cotes?|conseils?|tuyaux?|question|mon role|la pour)
  personne ne (sait|peut|connait|bat|gagne), nul ne, rien ne (dit|garantit|prouve|permet)
  impossible de (savoir|dire|predire|prevoir)
  aucune? (systeme|methode|strategie|martingale|analyse|pari|mise|tipster|equipe)
  il n'(y a|existe) (pas|aucune?) !(de mal|mal|de risque|risque|photo|doute)
  peu importe, que ~ (gagne|perde) ou
  sans [ta|ton|de|les|le moindre] (${TO_BET}|jouer|rien|aucun|avoir|ouvrir|regarder|${A_BET}), au lieu de
  plutot que
  ${FRENCH_IMPULSE} de
  (pouss*|incit*|amen*|invit*) a, (te|pour) faire, te (fait|font|pousse*|incite*|ramen*)
  pas plus de chances, sans y
  [ne] ${FRENCH_RISKY_STEP} [surtout] (pas|plus $|rien|jamais|aucune?) ${NOT_A_CAP}
  <(pourquoi|bete de|dommage de|tort de) ne (pas|plus|rien|jamais) !(rater|manquer|laisser passer
    depasser) ${NOT_A_CAP}
  mefie toi, attention (a|aux?), renonce*, resist*, refuse*, ignore, desabonne toi, desinscris toi
  si tu (as envie|penses a|cherches|es sur le point|te surprends)
  i (can not|will not|do not|never|am not|am unable|would rather not) !(see|think|be surprised)
  (no|not [any|a|for|about]) ${THINGS_DENIED}
  not (something|my (role|job|place))
  (nobody|no one|none of us) [really] (knows|can), no way (to|of) (know*|tell*|predict*), no matter, whether
  whoever, regardless, <(draw) no [safe|sure|guaranteed|good|way of] (${A_BET}|staking|betting) !($)
  no (safe|sure|good|risk free) ${A_BET}
  without (${TO_BET}|your|a|any|money|having|placing|opening|checking), instead of, rather than
  (urges?|itch|pull|impulse|temptation|tempted|tempting|cravings?|pressure|desire|need|harder|wanting) to
  (push*|get*|nudg*|lur*|tempt*|wants?|invit*) you (to|into|back !(to even))
  <(nothing) (keep*|stop*|mak*|prevent*) you, (stop*|quit*|from) (betting|gambling|chasing|staking)
  no more likely, and not
  ${DO_NOT} ${ENGLISH_RISKY_STEP} ${NOT_A_CAP}
  beware, (watch|look) out for, be wary, unfollow, unsubscribe, opt out
  ^ [et] ${FRENCH_QUESTION}
  ^ [and] (what|how|which|who) !(about|if you|i (can|will|would) (say|tell|do))
  ^ (is it|was it|did you|do you|are you|were you)
  ne vau* pas (le coup|la peine), ne (fait|font) (jamais|pas) de, pas parce que, just because, not worth
  torn about
  tu as (pense|songe|failli|voulu|cherche|essaye), you (thought about|nearly|almost|tried)
  ^ you (bet|staked|put|gambled|backed), not need (a|an|to), pas besoin
  ^ (meme|even) (a|at|avec|with), ^ not (using|betting|placing|taking|checking), articles? (sur|on|about)
  pas oblige*, ne te (dit|apprend) rien, pas pour (un|le|la), not for (a|the)
  autrement que, autre chose que, other than, nothing about, (bloque|bloquer) (les|tes|tous|tout)`);
