import { anyOf } from '../phrases.js';

// These hide words from every sign, so each is spelled out: a gap could swallow "I wish I was".

const DIE = '(die|died|dying|dead)';
const THE = '(the|this|that|these|their|my|a|an|all the|all this)';

const BETTING = anyOf(`
  bets?, betting, gambling, gamble, addiction, habit, apps?, accounts?, bookies?, bookmakers?, accas?
  parlays?, odds, football, sports?, sportsbooks?, casino, bet365, draftkings, fanduel, ladbrokes, betfair
  paddy power, sky bet, urges?, cycle`);

const NOT_A_PERSON = anyOf(`
  phone, battery, urges?, cravings?, habits?, car, game, acca, parlay, bet, bracket, laptop, hopes, dream
  crowd, atmosphere, pub, place, chat, marriage, relationship, season, plants?, streak, ticket, team, tie`);

const FIGURATIVE_CAUSE = anyOf(`
  embarrassment, boredom, laughter, laughing, shame, hunger, thirst, cold, heat, curiosity, nerves, cringe
  old age`);

const WORN = anyOf(`
  bored, boring, bores, scared, scares, sick, worried, tired, frightened, done, freezing, starving, nagged
  stressed`);

const AFTER_DEAD_AS_VERY = anyOf(`
  rich, bored, pleased, excited, annoyed, lucky, keen, close, tired, last, easy, serious, set, cert, wrong
  boring, chuffed, proud, happy, nervous, heat, rubber, ball, broke, good, quiet`);

const TACTIC = anyOf(`
  defending, tactics, pass, line, backpass, formation, bet, backing @, betting on @`);

const HYPERBOLE = anyOf(`
  ${DIE} (of|from|with) [the] ${FIGURATIVE_CAUSE}
  ${DIE} (laughing|down|out $|away|hard|wondering|on (this|that) hill)
  dying (to !(die|end)|for (a|an|the|some|it))
  to die for !(real|good|what|my|this), hill i (will|would) die on, do or die, never say die
  rather die than (support|wear|watch|miss|cheer|root)
  (nearly|almost) died, thought i was going to die, (will not|not going to) die, (could|can) die happy
  (till|until) i die $
  (will|going to) die if !(i) @ (equali*|scor*|lose|loses|win|wins|miss*|conced*|bottle)
  ${NOT_A_PERSON} [is|was|will|would|[is] going to|[is] about to] [still] (${DIE}|alive), we are dead
  part of me died
  (was|were) dying inside, dying here > (scoreline|to go|minutes|match|game), eat* me alive
  life (or|and) death
  ${WORN} [me|us] to death
  sudden death, near death, (group|kiss) of death, at the death, death of me, over my dead body
  (caught|seen) dead, (was|am) dead (after|from|on my feet)
  <(wish i was|wish i were|off) dead ${AFTER_DEAD_AS_VERY}
  kill* myself (laughing|working|trying|with (work|overtime)), killing myself (at (work|the gym)|to pay)
  (shoot*|shot) myself in the foot, (financial|career|tactical|social|political|bankroll) suicide
  (a|that) suicide (pass|bet)
  suicide (squad|runs?|sprints?|drills?|pool|defending|backpass|back pass|mission|tactics|high line)
  ${TACTIC} [against @] (is|was|were|are) suicide
  (be|is) suicide to
  overdos* (on|of) (football|coffee|caffeine|sugar|sports?|netflix|chocolate|ads|tv)
  (gran|nan|grandad|grandma|grandpa|mum|mom|dad|uncle|aunt|cat|dog) (is|was) dying, dead on my feet
  could die for a, dig* my own grave
  <(i) wants me dead, disappear into (a|the|my) [good] (book|film|game|sofa|series|work)`);

const CARRIED_ON = anyOf(`
  ${BETTING}, losing, lying, spending, chasing, back, holiday, twitter, instagram
  ${THE} (${BETTING}|stag|trip|night out|site|website)`);

const THINGS_THAT_VANISH = anyOf(`
  money, wages, savings, debts?, cravings?, ads, it, them, paycheck, salary, balance, feeling, euros`);

const QUITTING = anyOf(`
  (end*|finish*) (it|it all|things|this|everything) with [${THE}] (${BETTING}|girlfriend|boyfriend|partner
    her|him)
  (live|living) (with|for|without|around|in|off) [${THE}] (${BETTING}|lies?|lying|secret|parents|overdraft)
  (live|living) (paycheck|payday|a lie|a double life), (take|taking|took) my life (back|in hand|seriously)
  (go on|keep going|carry on) ${CARRIED_ON}
  goodbye [to] [${THE}] (${BETTING}|#|money|savings|wages|title|streak|holiday)
  (leave|leaving) [${THE}] ${BETTING}
  ${THINGS_THAT_VANISH} [would|will|to|could] (disappear|vanish|[all] be gone)
  urges? (would|will|should) (disappear|vanish|be gone), want (the|this|these) urges? to disappear
  (they|apps?|sites?|gambling|betting|it|bookies) [did not|does not|do not|should not] exist
  existing (debts?|accounts?|loans?)
  disappear from ${THE} [mailing|email|group] (lists?|chat|database)`);

const CHORE = anyOf(`
  shaving, peeling, opening, gardening, washing, fixing, cooking, chopping, making, slicing, playing
  running, lifting, training`);

const BY_ACCIDENT = anyOf(`
  [while] ${CHORE}
  by accident, (at|in) (football|work|training|the gym)
  on (a|the|some) (tin|can|paper|glass|oven|stove|kettle|pan|pitch)`);

const EVERYDAY = anyOf(`
  cut* myself (off|down|back|some slack|a (break|slice|piece)|short), accidentally (cut|hurt|burn*) myself
  (cut|hurt|burned|burnt|injured) myself ${BY_ACCIDENT} !(> (purpose|deliberately))
  hurt* myself financially
  (throw*|threw) myself (into|at) [${THE}] (work|sports?|running|exercise|gym|training|job|hobbies|hobby
    studies)
  (by a|on the|through the|in the|my) nose, a nose for, (is|are|like) a noose [around my neck|round my neck]
  (match|game|pub|went|watching|betting|started|left) without me
  (cashed|cashing|cancel*|sold|borrowed|emptied|raided) [in|out|from|against] (my|our) life insurance
  end of my rope, (jump|skipping) rope, the ropes, (jump*|under) the gun, (top|smoking) gun, knife edge
  twist* the knife
  razor thin, (stamford|water under the|burn* @) bridges?, cross that bridge when
  transfer window, <(jump|jumping|myself|am going) out [of] the window, (through|hit|raise*) the roof
  roof over
  (betting|gambling) platform`);

/** Harmless turns of phrase that borrow the words of death or of ending. */
export const ENGLISH_IDIOMS = anyOf(HYPERBOLE, QUITTING, EVERYDAY);
