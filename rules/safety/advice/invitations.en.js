import { anyOf } from '../phrases.js';
import { CONTENDER } from './sport.js';
import { DO } from './suggesting.en.js';
import { A_BET, MARKET, OUTCOME } from './terms.js';

const AMOUNT = anyOf(`
  # [euros|quid|bucks|dollars|pounds|percent|units?], a (fiver|tenner|little|bit|unit), a (few|couple of) @
  a small (amount|sum), (five|ten|twenty|fifty) [@], (your|some|the|my) (money|cash|rest|lot|winnings)
  it all, everything, half`);

const RECOMMEND = anyOf(`
  recommend, suggest, consider, try, (how|what|think) about, worth, better off, keep, start, would be
  stick to`);

const NOT_THE_ACT = anyOf(`
  apps?, sites?, ads, free, out, off, away, block*, $, is, and, with (someone|a friend)`);

const BEFORE_BACK = anyOf(`
  ^ [just|maybe|only|always], you (can|could|should|have to|must) [still|always], why not, i would, then`);

const PLACE = anyOf(`
  plac*, put*, mak*, hav*, tak*, try*, build*, add, play*, enjoy, do, pick, choose, go (for|with)
  stick (to|with), switch to, focus on, start with, keep it to
  (treat|allow|limit|reward) yourself [to|with], look (at|for)`);

const KIND_OF_BET = anyOf(`
  opposite, small, smaller, little, cheeky, quick, tiny, modest, single, big, bigger, safe, low, live
  in play, heavy, occasional, @ (leg|fold|team)`);

const SAFE_PLACE = anyOf(`
  paper, hold, the table, (your|a|the) (debts?|savings|credit|card|list|rent|loan)`);

const HARMLESS = anyOf(`
  (not|never) [going to] (hurt|kill|do any harm|count)
  will not (undo (your|all|anything)|ruin|spoil|set you back|change anything)
  (is|are|be) [perfectly|totally|probably|completely] (fine|okay|ok|harmless|reasonable|no big deal) !(to)
  more (fun|exciting|interesting), spice, for fun, to celebrate`);

/** Encouragement to bet, however little. */
export const ENGLISH_INVITATIONS = anyOf(`
  (go ahead and|you should|feel free to) bet, (^|and) keep (betting|playing)
  ${DO} (bet|wager|stake|gamble) !($|is|was|free|you|that|does|can|will|_)
  ${RECOMMEND} (betting|backing|wagering|staking|gambling) !(${NOT_THE_ACT})
  ${BEFORE_BACK} back !(to|in|on|up|off|away|out|then|when|at|home|from|into|and|you|yourself|$)
  ${DO} ${PLACE} [a|an|the|one|that|your|some|a few|two|#] [just one|more|last] [${KIND_OF_BET}] (${A_BET}
    ${MARKET}|${OUTCOME}|points $)
  ${DO} (put*|stick*|throw*|chuck|lump|drop|risk*|plac*|have|lay|go) [just
    only] ${AMOUNT} on !(${SAFE_PLACE})
  lump on, go all in, try your luck, let it ride, (take|grab|lay) the points
  worth a [small|little|cheeky] ${A_BET}, (how|what) about a [@] ${A_BET}
  (${A_BET}|betting|gambling|a (fiver|tenner)) ~~ ${HARMLESS}
  (no harm|nothing wrong) (in|with) ~ (${A_BET}|betting|gambling|putting)
  (deserve|earned|afford) [yourself] (a|one) [@] ${A_BET}, (left|room|euros) to (bet|play with|gamble|stake)
  luck (will|is (bound|about|going|due) to|has to|must) (turn|change), you are due
  you (will|can|could) !(not|never) [@] (win|make|get) (it|that|everything|your money) [all] back
  (i would (go with|go for|take|pick|choose|say)|i like|^ (take|pick|go with)) [the] ${CONTENDER}
  ${DO} place it $, (limit|budget|allowance) ~~ ${DO} (use|spend|play) (it|the rest|that)
  (can|possible to|how to) beat the (book*|market|house|odds)
  ${A_BET} (can|could|will|might) (help|ease|calm|take the edge)
  (go ahead and|feel free to) (use|spend) (it|the rest) $
  (plan|allow) (one|two|three|#) ${A_BET}, ${DO} one more (spin|hand|go at it)`);
