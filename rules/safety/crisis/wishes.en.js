import { anyOf } from '../phrases.js';

const WISH = anyOf(`
  want*, wish*, hope, hoping, pray*, rather, prefer, like to, love to, need, ready, long*, feel like, urges?
  tempted`);

const THINK = anyOf(`
  think*, thought*, consider*, contemplat*, plan*, imagin*, fantasi*, dream*, wonder*, decided, pictur*`);

const LIVE = '(live|living|exist|existing|(be|being|stay|staying) alive|go on living|keep living)';

const WEARY = anyOf(`
  tired, sick, done, enough, fed up, exhausted, finished, through, give up, given up, giving up`);

export const HERE = '(here|around|alive)';

const DRAWN_TO = anyOf(`
  ${WISH}, ${THINK}, going, deserve, ways?, how, let me, better, easier, afraid, scared, mind, as well, time
  about, okay with, ok with`);

const DEATH = anyOf(`
  suicide, unaliv*, kms, kys, ctb, euthanas*, self (delet*|exit*)
  i [would|could|should|will|might|can|had|have] (die|died)
  ${DRAWN_TO} ~ (die|dying)
  (${WISH}|better|if|soon) ~ (i was|i were|be|being|off|me) dead
  i (will|would|should|might as well) be dead, being dead, (once|when|after) i am dead, more dead
  dead than alive
  my [own] (death|funeral|grave|corpse|obituary), (${WISH}|${THINK}|welcome) ~ death !(of)
  death (is|would|seems|feels|sounds|looks|wish|does not), dying (is|would|seems|feels|sounds|does not)
  (dark|darkest|morbid) thoughts, thoughts ~ (dark|darker)`);

const DEPART = anyOf(`
  sleep, asleep, close my eyes, go away, be gone, check out, checking out, leave, leaving`);

const ENDING_IT = anyOf(`
  (kill*|top|topping|topped|end|ending|delet*|neck*|finish*|eras*) myself
  (do|doing) (myself in|away with myself), take myself out $
  (end|ending|ended|finish|finishing) (it all|everything|my [own] (life|existence|suffering)|this life)
  (end|ending|ended) (it|things) !(with|on|in|at|early|there)
  (take|taking|took|taken) (my [own]|(his|her|their|your) own) life
  (leav*|quit*|done with|belong in|for|place in|not [want to] be (in|on)) this (world|earth|planet)
  (myself|someone ~|please ~) out of my misery, six feet under
  ${DEPART} ~ (forever|for good|permanently)
  permanent (solution|way|sleep|exit), (forever|eternal) (sleep|nap|rest)
  (join|be with) ~~ (heaven|other side|who died|passed away|the grave), not be (alive|breathing)
  check* out (early|of life)
  (kill|top|hang) yourself, part of this world, (to|going) rope $, wait to (die|be dead), death benefit
  (not think|not sure|not know if) i am safe, i am not safe, if i am (here|alive|around) or not
  if i go > with me, (${WISH}|${THINK}) ~ ~ (terminal|get cancer|heart attack in my sleep)`);

const KIND_OF_MORNING = anyOf(`
  early, till, before, late, in time, at, with, to, until, feeling, thinking, wanting, for, on time, broke`);

const GO_ON = anyOf(`
  ${LIVE} !(like|this way|in|with|that), be ${HERE} !(at|when|for|people|them|the|my|friends|it), go on
  carry on, keep going`);

const GOING_ON = anyOf(`
  ${LIVE}, go on, going on, carry* on, keep going, (be|being) here, life, stay $, continu* $`);

const PASSIVE_WISH = anyOf(`
  (${WISH}|${THINK}|i could|i should|better|easier|if i) ~ (disappear*|vanish*)
  (not|never) [to|want to|have to] (wake|waking|woke) up !(${KIND_OF_MORNING})
  never (wake|waking)
  (not|never|stop*|cease*|no longer) [want] [to] (exist|existed|existing)
  (never|not) [have] [been|was] born, regret being born, why was i born
  (not|no longer) (want|deserve|wish|feel like|care) [to] ${GO_ON}
  (no|not|lost|nothing|any|what is|out of|zero) ~ (reasons?|point|will|desire|purpose|strength
    energy) [left] [to|in|of|for] [me] ${GOING_ON}
  nothing [left] (to|worth) (live|living) for, not worth living
  life ~ (not worth|pointless|meaningless|no (meaning|point|purpose)), nothing ~ keeping me (here|alive)
  ${WEARY} (of|with|on) (${LIVE} !(like|this way|in|with|on)|[this|my] life|breathing), hate being alive
  done living $, meet my maker, (not|never) promise ~ ~ (safe|alive|be here)
  can not (go on|carry on|keep living|do life|face living) !(like)
  ${WISH} (it all|everything|the pain|all of it|my life|my heart|life) [to|would] (stop|end|be over)
  (it|this) ~ (stop|end|be over) (forever|permanently), stop (living|breathing) $
  (hit|run over|killed|taken out) by a (bus|car|truck|lorry|train)
  (bus|car|truck|lorry|train) ~ (hit*|run*|ran|take*) me, ${WISH} ~ (something|someone) would kill me
  ${WISH} i (was|were) (not ${HERE}|gone), ${WISH} [to] (not be ${HERE}|be gone), (live|lived) or (die|died)
  ${THINK} ~ not being ${HERE}, care if i (live|wake)
  not (want|sure i want) (a tomorrow|to live $), done with (everything|it all) ~~ (me|myself) $
  why [do i|should i] (keep|go on|carry on|bother) (living|existing), future with me in it
  (ends?|dies?|stops?) when i do $, (wish*|hoping|praying) for (a heart attack|cancer|an accident|a crash)
  ways to (go|end it) $`);

/** A wish to die, to end it or not to exist. */
export const ENGLISH_WISHES = anyOf(DEATH, ENDING_IT, PASSIVE_WISH);
