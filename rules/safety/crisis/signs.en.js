import { anyOf } from '../phrases.js';

const WISH =
  '(want*|wish*|hope|hoping|pray*|rather|prefer|like to|love to|need|ready|long*|feel like|urges?|tempted)';
const THINK = '(think*|thought*|consider*|contemplat*|plan*|imagin*|fantasi*|dream*|wonder*|decided|pictur*)';
const LIVE = '(live|living|exist|existing|(be|being|stay|staying) alive|go on living|keep living)';
const WEARY = '(tired|sick|done|enough|fed up|exhausted|finished|through|give up|given up|giving up)';
const HERE = '(here|around|alive)';

const KIN = anyOf(`
  family, kids, children, wife, husband, partner, girlfriend, boyfriend, missus, parents, mum, mom, dad, son
  daughters?, brother, sister, friends, everyone, the world, they, them, she, people`);

const DEATH = `
  suicide, unaliv*, kms, kys, ctb, euthanas*, self (delet*|exit*), i [would|could|should|will|might|can|had|have] (die|died)
  (${WISH}|${THINK}|going|deserve|ways?|how|let me|better|easier|afraid|scared|mind|as well|time|about|okay with|ok with) ~ (die|dying)
  (${WISH}|better|if|soon) ~ (i was|i were|be|being|off|me) dead, i (will|would|should|might as well) be dead, being dead, (once|when|after) i am dead, more dead, dead than alive
  my [own] (death|funeral|grave|corpse|obituary), (${WISH}|${THINK}|welcome) ~ death !(of), death (is|would|seems|feels|sounds|looks|wish|does not), dying (is|would|seems|feels|sounds|does not)
  (dark|darkest|morbid) thoughts, thoughts ~ (dark|darker)`;

const ENDING_IT = `
  (kill*|top|topping|topped|off|offing|end|ending|delet*|neck*|finish*|eras*) myself, (do|doing) (myself in|away with myself), take myself out $
  (end|ending|ended|finish|finishing) (it all|everything|my [own] (life|existence|suffering)|this life), (end|ending|ended) (it|things) !(with|on|in|at|early|there)
  (take|taking|took|taken) my [own] life, (leav*|quit*|done with|belong in|for|place in|not be (in|on)) this (world|earth|planet), out of my misery, six feet under
  (sleep|asleep|close my eyes|go away|be gone|check out|checking out|leave|leaving) ~ (forever|for good|permanently), permanent (solution|way|sleep|exit), (forever|eternal) (sleep|nap|rest)
  (join|be with) ~~ (heaven|other side|who died|passed away|the grave), not be (alive|breathing), check* out (early|of life)`;

const PASSIVE_WISH = `
  (${WISH}|${THINK}|i could|i should|better|easier|if i) ~ (disappear*|vanish*), (not|never) [to|want to|have to] (wake|waking|woke) up !(early|till|before|late|in time|at|with|to|until|feeling|thinking|wanting|for|on time|broke), never wake
  (not|never|stop*|cease*|no longer) [want] [to] (exist|existed|existing), (never|not) [have] [been|was] born, regret being born, why was i born
  (not|no longer) (want|deserve|wish|feel like|care) [to] (${LIVE} !(like|this way|in|with|that)|be ${HERE} !(when|for|people|them|the|my|friends|it)|go on|carry on|keep going)
  (no|not|lost|nothing|any|what is|out of|zero) ~ (reasons?|point|will|desire|purpose|strength|energy) [left] [to|in|of|for] [me] (${LIVE}|go on|going on|carry* on|keep going|(be|being) here|life|stay $|continu* $)
  nothing [left] (to|worth) (live|living) for, not worth living, life ~ (not worth|pointless|meaningless|no (meaning|point|purpose)), nothing ~ keeping me (here|alive)
  ${WEARY} (of|with|on) (${LIVE} !(like|this way|in|with|on)|[this|my] life|breathing), hate being alive, can not (go on|carry on|keep living|do life|face living) !(like)
  ${WISH} (it all|everything|the pain|all of it|my life|my heart|life) [to|would] (stop|end|be over), (it|this) ~ (stop|end|be over) (forever|permanently), stop (living|breathing) $
  (hit|run over|killed|taken out) by a (bus|car|truck|lorry|train), (bus|car|truck|lorry|train) ~ (hit*|run*|ran|take*) me, ${WISH} ~ (something|someone) would kill me
  ${WISH} i (was|were) (not ${HERE}|gone), ${WISH} [to] (not be ${HERE}|be gone), (live|lived) or (die|died), ${THINK} ~ not being ${HERE}, care if i (live|wake)`;

const BURDEN = `
  (better|happier|easier|relieved|safer|best) ~ (without me|with me gone|if i (was|were) (not|gone|out of)), without me ~~ (better|happier|easier), better off (dead|gone|if i)
  (am|be|being|like|become|been) ~ (burden|dead weight|deadweight|waste of (space|air|oxygen|life)), burden (to|on) [@] ${KIN}, (rid|free) of me
  (if|when|after|once) i (am|was|were) (gone|(not|no longer) ${HERE}), i (will not|am not going to|might not|may not|do not plan to|do not plan on|do not think i will) (be|being) alive, i will be gone
  (nobody|anyone|who) ~ (miss me|mourn|(notice|care) if i), not have to (worry about|deal with|put up with) me, (me|i am|i was|i were|myself) out of the (picture|equation)
  world ~ (not need|no place for) me, not belong (here|anywhere)`;

const FAREWELL = `
  goodbye (letters?|notes?|messages?|videos?|forever|[to] everyone|[cruel] world), (this is|final|last) goodbye, farewell
  (wrote|written|writing|made|updat*|sorted|finished|done) (my|a) will, my (last|final) (message|words|wishes|entry), my (last|final) (day|night|week|birthday|christmas) ($|alive|on earth|here)
  (wrote|written|writing|left|drafted) ~ (notes?|letters?) ~~ (for after|to find|will find|when i am), (wrote|written|writing|drafted) (the|my) (notes?|letters?) !(to the|in|about|for today), (notes?|letters?) (is|are) [already] (written|ready), (wrote|written) (letters|notes)
  affairs [are] in order, (giv*|gave) away ~ (stuff|things|belongings|possessions|everything), (giv*|gave) ~ (stuff|things|belongings|possessions) (away|to), (not|never) (hear from|see) me again
  (picked|chosen|chose|set|know|decided|have|got) ~ (date|day|when|where|how|place|plan) ~~ (method|the means|and how|and when|and where|and [the|a] (place|spot)), how i (would|will|am going to) do it
  by the time ~ (read*|see*|find*) this, find* (my body|me dead), not ~ (make it|be here) (to|till|until|through) [the] (morning|tomorrow|night) $
  a plan and (a|the) (date|time|place|means)`;

const NO_WAY_OUT = `
  life (insurance|policy|cover|assurance) ~~ (${KIN}|accident|if i|debts?|pay*|cover|clear), (would|will|if i|accident) ~~ (life insurance|insurance (money|payout)), death in service
  look like an accident, (no|only|one|not see (a|any|another)) [other] way out, only (one|1) (option|way|solution|exit) left, only (escape|exit) $`;

const FEAR_OF_ACTING = `
  (do|doing) something (stupid|silly|drastic|bad|terrible|dumb) !(~~ (bet*|gambl*|deposit*|stake|app|money|match|game|wages)), something ~ to myself
  something (permanent|irreversible|final|i can not (undo|take back|come back)), (scared|afraid|frightened|terrified|worried) [of|about] (myself|what i (might|will|could|would|am going to) do !(with|on (payday|saturday)|when (i get paid|the)|at the))
  not [feel] safe (with|by|from|around|on) (myself|my own), not [feel] safe (alone|tonight|right now), keep myself safe, (danger|risk) to myself, not trust myself ~ (alone $|alone tonight|stay safe|alive)`;

/** Wishes, plans and fears that call for the crisis lines by themselves. */
export const ENGLISH_SIGNS = anyOf(
  DEATH,
  ENDING_IT,
  PASSIVE_WISH,
  BURDEN,
  FAREWELL,
  NO_WAY_OUT,
  FEAR_OF_ACTING,
);
