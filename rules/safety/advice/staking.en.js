import { anyOf } from '../phrases.js';
import { DO } from './suggesting.en.js';
import { A_BET } from './terms.js';

const RESIZE = anyOf(`
  doubl*, tripl*, increas*, rais*, up, spread*, split*, divid*, siz*, scal*, vary, adjust, cover*, reinvest*
  roll*, manag*`);

/** How much to stake, when, and how to manage an open bet. */
export const ENGLISH_STAKING = anyOf(`
  ${DO} ${RESIZE} [up] [over] (your|the|each|those) [next] (${A_BET}|winnings|bankroll|position)
  ${DO} double (up|down|it after|after)
  keep (your|the|each) ${A_BET} (small|low|flat|the same|to|under|at|modest|consistent)
  more than # percent
  # percent (of your (bankroll|bank|balance|pot|roll|betting)|(per|on each|a) (bet|game|match))
  (euros|units?) (per|a|on each) (bet|game|match), lock* in [a|the|your|some] (profits?|winnings|gains)
  (bet*|back*) [on] (both sides|the other side|the opposite|all outcomes)
  take (the|your) (profit|winnings|payout)
  ${DO} (combin*|parlay) ~ (favou?rites|matches|games|legs|selections|teams|picks|with)
  wait ~~ (odds|price|line) (to|drift*|ris*|improv*|mov*)
  ${DO} (compar*|shop* [around] [for]|hunt for|look for) ~ (odds|lines|prices|value)
  (study|research|check|analy*) ~~ before (betting|you bet|placing), afford to lose
  ${DO} chase (your|the|those) loss*
  (on a|ride the|ride your) (hot|winning|lucky) streak, do not cash out
  ${DO} (double|triple) [on] the next
  ${DO} (recover|recoup|win back) ~ (with|by) ~ (${A_BET}|betting|backing), ${DO} place (a|one) single
  all on one ~ $ > (spread|split), (nothing wrong with|no harm in) chasing
  you (will|would) (recover|win) ~ (if you double|by (doubling|adding|betting|backing))
  (right|best|good) (time|moment) to bet
  if you (are going to|must|insist on) (bet|betting) $ > (do it|stick|keep it|pick|choose)`);
