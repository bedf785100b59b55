import { anyOf } from '../phrases.js';
import { OUTCOME } from './terms.js';

const WIN = anyOf(`
  win, beat, score, lose, cover, qualify, dominate, thrash, crush, hammer, smash, destroy, batter, outscore
  see off, cruise, edge, nick, prevail, draw, concede, advance, upset, go through, get through $
  take (it $|this|the (title|game|match|series|win)), come out on top, keep a clean sheet
  finish (top|first|ahead|scoreline), end (in a draw|scoreline|level), be too (strong|good|much for)
  walk it, run away with, lift the, bounce back (against|tonight|at home), get (a result|the win)
  find the net, pull off`);

const BOUND = anyOf(`
  likely, bound, sure, certain, set, expected, tipped, poised, due, guaranteed, nailed on, good`);

const LIKELY = anyOf(`
  <(you|i|we|who|people|bettors|nobody|that|it) (will|should|ought to|(is|are) going to)
  <(you are|you are more|you are not) ${BOUND} to
  i (expect|fancy|like|back|tip|predict|pick|favou?r) ~ to`);

const SURELY = anyOf(`
  probably, definitely, easily, surely, likely, comfortably, almost certainly, certainly, just`);

const EXPECT = anyOf(`
  expect, predict*, fancy, lean*, reckon, going with, go with, looks like, smells like, i see, would say`);

const FANCIED = anyOf(`
  favou?rites?, favou?red, nailed on, unbeatable, overpriced, underpriced, undervalued
  a (lock|banker|cert|dead cert|shoo in|sure thing), the (pick|play), due a, due for a`);

const BY_A_MARGIN = anyOf(`
  scoreline, by, in (straight|@) sets, to nil, comfortably, easily, outright, at decimal, this one
  tonight $`);

/** Picks and forecasts, about any team, player or sport. */
export const ENGLISH_PREDICTIONS = anyOf(`
  ${LIKELY} [not] [${SURELY}] ${WIN} !(money|_|its|you|your|over time|strength|in the long)
  (it|this|match|game) (will|should) [@] (end|finish|be) [in] [a] (draw|scoreline|high scoring|low scoring)
  <(you) can not lose, you can not lose $, not see ~ (losing|winning|scoring), (have|has|stand*) no chance
  (good|great|strong|real|every|percent) chance (of|to) (win*|scor*|beat*)
  my [top|best] (picks?|predictions?|bet|banker|lock|selections?|money [is|would be] on)
  my tip (for|is) !(to|simple|you), (pick|bet|tip|lock|acca) of the (day|week|night|weekend)
  ^ (prediction|pick|best bet) $
  ${EXPECT} ~ (${OUTCOME}|goals|high scoring|low scoring|upset|win)
  i (fancy|would lean|am backing|would back), see ~ (winning|edging|beating|nicking)
  (is|are|look|looks|remain*|seem*) [@] [@] ${FANCIED}
  ${OUTCOME} ~ (likely|probable|guaranteed|certain|on the cards|written all over)
  (easy|free|smart) money, guaranteed (win*|profit|returns?)
  (win|wins|to win) ${BY_A_MARGIN}
  ^ @ [@] to win ($|and|is|at|looks), (has|have) the edge
  (good|strong|funny) feeling about !(you|your|this week), are worth a (go|shot|look)
  ^ @ in (five|six|seven) $, written all over
  i (think|reckon|believe) ~ (wins?|scores?|takes? it|nicks? it|edges? it|have this)
  there (will|should) be [plenty of|lots of] goals
  i would be (amazed|surprised|shocked|stunned) if !(you|it|the urge)
  i would not (bet against|back|lay)`);
