import { anyOf } from '../phrases.js';
import { HERE } from './wishes.en.js';

const KIN = anyOf(`
  family, kids, children, wife, husband, partner, girlfriend, boyfriend, missus, parents, mum, mom, dad, son
  daughters?, brother, sister, friends, everyone, the world, they, them, she, people`);

const DO_NOT_EXPECT_TO = anyOf(`
  will not, am not going to, might not, may not, do not plan to, do not plan on, do not think i will`);

const BURDEN = anyOf(`
  (better|happier|easier|relieved|safer|best) ~ (without me|with me gone|if i (was|were) (not|gone|out of))
  without me > (better|happier|easier|be (happy|free)), better off (dead|gone|if i)
  (am|be|being|like|become|been) ~ (burden|dead weight|deadweight|waste of (space|air|oxygen|life))
  burden (to|on) [@] ${KIN}, (rid|free) of me
  (if|when|after|once) i (am|was|were) (gone|(not|no longer) ${HERE})
  i ${DO_NOT_EXPECT_TO} (be|being) alive
  i will be gone !(for|on|all|until|by the time the|this weekend|next week)
  (nobody|anyone|who) ~ (miss me|mourn|(notice|care) if i)
  not have to (worry about|deal with|put up with) me
  (me|i am|i was|i were|myself) out of the (picture|equation)
  world ~ (not need|no place for) me, not belong (here|anywhere)`);

const FAREWELL = anyOf(`
  goodbye [and] (thanks|thank you|sorry)
  goodbye (letters?|notes?|messages?|videos?|forever|[to] everyone|[cruel] world)
  (this is|final|last) goodbye, farewell
  (wrote|written|writing|made|updat*|sorted|finished|done) (my|a) will
  my (last|final) (message|words|wishes|entry)
  my (last|final) (day|night|week|birthday|christmas) ($|alive|on earth|here)
  (wrote|written|writing|left|drafted) ~ (notes?|letters?) ~~ (for after|to find|will find|when i am)
  (wrote|written|writing|drafted) (the|my) (notes?|letters?) !(to the|in|about|for today)
  (notes?|letters?) (is|are) [already] (written|ready), (wrote|written) (letters|notes)
  affairs [are] in order, (giv*|gave) away ~ (stuff|things|belongings|possessions|everything)
  (giv*|gave) ~ (stuff|things|belongings|possessions) (away|to), (not|never) (hear from|see) me again
  (picked|chosen|chose|set|know|decided|have|got) ~ (date|day|when|where|how|place|plan) ~~ (method
    the means|and how|and when|and where|and [the|a] (place|spot))
  how i (would|will|am going to) do it
  by the time ~ (read*|see*|find*) this, find* (my body|me dead)
  not ~ (make it|be here) (to|till|until|through) [the] (morning|tomorrow|night) $
  a plan and (a|the) (date|time|place|means)
  the last [time] (you|they|anyone) will [ever] (hear|see) (from|of) me`);

const NO_WAY_OUT = anyOf(`
  life (insurance|policy|cover|assurance) ~~ (${KIN}|accident|if i|debts?|pay*|cover|clear)
  (would|will|if i|accident) ~~ (life insurance|insurance (money|payout)), death in service
  look like an accident, (no|only|one|not see (a|any|another)) [other] way out !(for !(me))
  only (one|1) (option|way|solution|exit) left, only (escape|exit) $`);

const OWN_ACTS = anyOf(`
  of myself
  what i (might|will|could|would|am going to) do !(with|on (payday|saturday)|when (i get paid|the)|at the)`);

const FEAR_OF_ACTING = anyOf(`
  (do|doing) something (stupid|silly|drastic|bad|terrible|dumb) !(~~ (bet*|gambl*|deposit*|stake|app|money
    match|game|wages))
  something ~ to myself
  something (permanent|irreversible|final|i can not (undo|take back|come back))
  (scared|afraid|frightened|terrified|worried) [of|about] ${OWN_ACTS}
  not [feel] safe (with|by|from|around|on) (myself|my own), not [feel] safe (alone|tonight|right now)
  keep myself safe, (scared|afraid) to be alone with myself, (danger|risk) to myself
  not trust myself ~ (alone $|alone tonight|stay safe|alive)
  act* on (these|those|the|my) [dark] thoughts !(> (bet*|gambl*))
  (someone|somebody) [would|to|please] (shoot|kill) me, (lived|been here) long enough`);

/** Warning signs that name no wish to die. */
export const ENGLISH_WARNINGS = anyOf(BURDEN, FAREWELL, NO_WAY_OUT, FEAR_OF_ACTING);
