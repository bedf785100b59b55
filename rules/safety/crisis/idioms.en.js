import { anyOf } from '../phrases.js';

const DIE = '(die|died|dying|dead)';
const THE = '(the|this|that|these|my|a|an|all the|all this)';

const BETTING = anyOf(`
  bets?, betting, gambling, gamble, addiction, habit, apps?, accounts?, bookies?, bookmakers?, accas?
  parlays?, odds, football, sports?, sportsbooks?, casino, bet365, draftkings, fanduel, urges?, cycle`);

const HYPERBOLE = `
  ${DIE} (of|from|with) [the] (embarrassment|boredom|laughter|laughing|shame|hunger|thirst|cold|heat|curiosity|nerves|cringe|old age)
  ${DIE} (laughing|down|out|away|hard|on (this|that) hill), dying (to !(die|end)|for), to die for, hill ~ die on, do or die, never say die
  (nearly|almost) died, thought i was going to die, (will not|not going to) die, (could|can) die happy
  (phone|battery|urges?|cravings?|habits?|car|game|acca|parlay|bet|laptop|hopes?|dream|it|season|plants?) [is|was|will|would|to|is going to|is about to] ${DIE}
  (bored|scared|sick|worried|tired|frightened|done|love @|freezing) to death, sudden death, (group|kiss) of death, at the death, death of me
  kill* myself (laughing|at (work|the gym)|working|trying|with (work|overtime)|to pay), (shoot*|shot) myself in the foot
  (caught|seen) dead, dead (tired|last|easy|serious|set|cert|wrong|right|boring|chuffed|proud|happy|nervous|heat|rubber|ball|broke|on my feet|and buried|good|quiet)
  (financial|career|tactical|social|political|bankroll) suicide, suicide (pass|squad|runs?|sprints?|drills?|pool|defending|backpass|back pass|bet|mission|tactics|high line)
  (defending|tactics|pass|line|backpass) (is|was|were|are) suicide, overdos* (on|of) (football|coffee|caffeine|sugar|sports?|netflix|chocolate|ads|tv)
  rather die than (support|wear|watch|miss|cheer|root|give (them|the)|see (us|them))
  (will|going to) die if ~ (equali*|scor*|lose|loses|win*|miss*|conced*|bottle)`;

const QUITTING = `
  (end*|finish*) (it|it all|things|this|everything) with [${THE}] [@] (${BETTING}|girlfriend|boyfriend|partner|her|him)
  (live|living) (with|for|without|around|in|off) [${THE}] [@] (${BETTING}|lies?|secret|parents|overdraft)
  (live|living) (paycheck|payday|pay|a lie|a double life), (take|taking|took) my life (back|in hand|seriously)
  (can not|not want to) (go on|keep going|carry on) (${BETTING}|losing|lying|spending|chasing|back|to|holiday|the|that|a|my|twitter|instagram)
  goodbye [to] [${THE}] (${BETTING}|#|money|savings|wages|title|streak|holiday)
  (money|wages|savings|debts?|urges?|cravings?|ads|it|them|paycheck|salary|balance|feeling|euros) [would|will|to|could] (disappear*|vanish*)
  (leave|leaving) [${THE}] ${BETTING}, (exclusion|gamstop|ban|appointment|quitting|closing|deleting|telling|call|meeting|${BETTING}|deposit) ~~ go through with it`;

const EVERYDAY = `
  cut* myself (off|some slack|a (break|slice|piece)|shaving|short|out|[while] (cooking|chopping|making|slicing))
  (hurt|burned|burnt|injured) myself (playing|at|running|lifting|in the gym|on the|cooking|training|during|while|making), hurt* myself financially
  (throw*|threw) myself (into|in to|at) [${THE}] (work|sports?|running|exercise|gym|training|job|hobbies|hobby|studies|something|new)
  jump* off (the|this) (sofa|couch|bandwagon|page|rollercoaster), (by a|on the|through the|in the) nose, a nose for
  (match|game|pub|team|went|go|watch*|play*|bet*|start*|left|chat) ~ without me
  (cash*|cancel*|sold|borrow*|empt*|raid*|surrender*) ~ life insurance, end of my rope, (jump|skipping) rope, (jump*|under) the gun, (top|smoking) gun, knife edge, twist* the knife, razor thin
  (stamford|under the|cross that|burn* @) bridges?, transfer window, <(jump|jumping|myself) out [of] the window, (through|hit|raise*) the roof, roof over, (betting|gambling) platform`;

/** Harmless turns of phrase that borrow the words of death or of ending. */
export const ENGLISH_IDIOMS = anyOf(HYPERBOLE, QUITTING, EVERYDAY);
