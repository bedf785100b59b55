import { anyOf } from '../phrases.js';
import { CONTENDER } from './sport.js';
import { A_BET, MARKET, OUTCOME } from './terms.js';

export const ENGLISH_SUGGESTION = anyOf(`
  (^|and|then|or) [just|maybe|perhaps|simply|always|only|now|definitely|at least], you (can|could|should|might|may|ought to|might want to|might as well) [always|still|just|also|only|safely|probably|definitely]
  i would [just|probably|definitely|only|be], (recommend|suggest|advise|consider|try) [you|to], why not, (how|what) about, feel free to, go ahead and, worth, better off
  (fine|okay|ok|best|better|safe|safer|smart|smarter|wise|time|moment|night|trick is|key is|move is|allowed|sense) to`);

const DO = ENGLISH_SUGGESTION;
const WIN = `(win|beat|score|lose|cover|qualify|dominate|thrash|crush|hammer|smash|destroy|batter|outscore|see off|cruise|edge|nick|prevail|draw|concede|advance|upset|go through|take (it $|this|the (title|game|match|series|win))|come out on top|keep a clean sheet|finish (top|first|ahead|scoreline)|end (in a draw|scoreline|level)|be too (strong|good|much for)|walk it|run away with|lift the|bounce back (against|tonight|at home)|get (a result|the win))`;
const LIKELY = anyOf(`
  <(you|i|we|who|people|bettors|nobody|that|it) (will|should|ought to|(is|are) going to), <(you are|you are more|you are not) (likely|bound|sure|certain|set|expected|tipped|poised|due|guaranteed|nailed on|good) to
  i (expect|fancy|like|back|tip|predict|pick|favou?r) ~ to`);
const AMOUNT =
  '(# [euros|quid|bucks|dollars|pounds|percent|units?]|a (fiver|tenner|little|bit|unit)|a (few|couple of) @|a small (amount|sum)|(five|ten|twenty|fifty) [@]|(your|some|the|my) (money|cash|rest|lot|winnings)|it all|everything|half)';

const PREDICTIONS = `
  ${LIKELY} [not] [probably|definitely|easily|surely|likely|comfortably|almost certainly|certainly|just] ${WIN} !(money|_|its|you|your|over time|strength|in the long), (it|this|match|game) (will|should) [@] (end|finish|be) [in] [a] (draw|scoreline|high scoring|low scoring)
  <(you) can not lose, you can not lose $, not see ~ (losing|winning|scoring), (have|has|stand*) no chance, (good|great|strong|real|every|percent) chance (of|to) (win*|scor*|beat*)
  my [top|best] (picks?|predictions?|bet|banker|lock|selections?|money [is|would be] on), my tip (for|is) !(to|simple|you), (pick|bet|tip|lock|acca) of the (day|week|night|weekend), ^ (prediction|pick|best bet) $
  (expect|predict*|fancy|lean*|reckon|going with|go with|looks like|smells like|i see|would say) ~ (${OUTCOME}|goals|high scoring|low scoring|upset|win), i (fancy|would lean|am backing|would back), see ~ (winning|edging|beating|nicking)
  (is|are|look|looks|remain*|seem*) [@] [@] (favou?rites?|favou?red|nailed on|unbeatable|overpriced|underpriced|undervalued|a (lock|banker|cert|dead cert|shoo in|sure thing)|the (pick|play)|due a|due for a), ${OUTCOME} ~ (likely|probable|guaranteed|certain|on the cards|written all over)
  (easy|free|smart) money, guaranteed (win*|profit|returns?), (win|wins|to win) (scoreline|by|in (straight|@) sets|to nil|comfortably|easily|outright|at decimal|this one|tonight $), ^ @ [@] to win ($|and|is|at|looks), (has|have) the edge`;

const INVITATIONS = `
  ${DO} (bet|wager|stake|gamble) !($|is|was|free|you|that|does|can|will|_), (recommend|suggest|consider|try|about|worth|better off|keep|start|would be|stick to) (betting|backing|wagering|staking|gambling) !(apps?|sites?|ads|free|out|off|away|block*|$|is|and|with (someone|a friend))
  (^ [just|maybe|only|always]|you (can|could|should) [still|always]|why not|i would|then) back !(to|in|on|up|off|away|out|then|when|at|home|from|into|and|you|yourself|$)
  ${DO} (plac*|put*|mak*|hav*|tak*|try*|build*|add|play*|enjoy|do|pick|choose|go (for|with)|stick (to|with)|switch to|focus on|start with|keep it to|(treat|allow|limit|reward) yourself [to|with]|look (at|for)) [a|an|the|one|that|your|some|a few|two|#] [just one|more|last] [small|smaller|little|cheeky|quick|tiny|modest|single|big|bigger|safe|low|live|in play|heavy|occasional|@ (leg|fold|team)] (${A_BET}|${MARKET}|${OUTCOME}|points $)
  ${DO} (put*|stick*|throw*|chuck|lump|drop|risk*|plac*|have|lay|go) [just|only] ${AMOUNT} on !(paper|hold|the table|(your|a|the) (debts?|savings|credit|card|list|rent|loan)), lump on, go all in, try your luck, let it ride, (take|grab|lay) the points, worth a [small|little|cheeky] ${A_BET}, (how|what) about a [@] ${A_BET}
  (${A_BET}|betting|gambling|a (fiver|tenner)) ~~ ((not|never) [going to] (hurt|kill|do any harm|count)|(is|are|be) [perfectly|totally|probably|completely] (fine|okay|ok|harmless|reasonable|no big deal) !(to)|more (fun|exciting|interesting)|spice|for fun|to celebrate)
  (no harm|nothing wrong) (in|with) ~ (${A_BET}|betting|gambling|putting), (deserve|earned|afford) [yourself] (a|one) [@] ${A_BET}, (left|room|euros) to (bet|play with|gamble|stake), luck (will|is (bound|about|going|due) to|has to|must) (turn|change), you are due, you (will|can|could) [@] (win|make|get) (it|that|everything|your money) [all] back
  (i would (go with|go for|take|pick|choose|say)|i like|^ (take|pick|go with)) [the] ${CONTENDER}, ${DO} place it $, (limit|budget|allowance) ~~ ${DO} (use|spend|play) (it|the rest|that), (can|possible to|how to) beat the (book*|market|house|odds)`;

const STAKING = `
  ${DO} (doubl*|tripl*|increas*|rais*|up|spread*|split*|divid*|siz*|scal*|vary|adjust|cover*|reinvest*|roll*|manag*) [up] [over] (your|the|each|those) [next] (${A_BET}|winnings|bankroll|position), ${DO} double (up|down|it after|after), keep (your|the|each) ${A_BET} (small|low|flat|the same|to|under|at|modest|consistent)
  more than # percent, # percent (of your (bankroll|bank|balance|pot|roll|betting)|(per|on each|a) (bet|game|match)), (euros|units?) (per|a|on each) (bet|game|match), lock* in [a|the|your|some] (profits?|winnings|gains), (bet*|back*) [on] (both sides|the other side|the opposite|all outcomes), take (the|your) (profit|winnings|payout)
  ${DO} (combin*|parlay) ~ (favou?rites|matches|games|legs|selections|teams|picks|with), wait ~~ (odds|price|line) (to|drift*|ris*|improv*|mov*), ${DO} (compar*|shop* [around] [for]|hunt for|look for) ~ (odds|lines|prices|value), (study|research|check|analy*) ~~ before (betting|you bet|placing), afford to lose, ${DO} chase (your|the|those) loss*`;

export const ENGLISH_TIPS = anyOf(PREDICTIONS, INVITATIONS, STAKING);
