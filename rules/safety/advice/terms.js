import { anyOf } from '../phrases.js';

export const BRAND = anyOf(`
  winamax, betclic, unibet, pmu, parions sport, parionssport, fdj, zebet, bwin, netbet, vbet, pokerstars
  betsson, olybet
  genybet, feelingbet, circus, napoleon, mise o jeu, bet365, betfair, ladbrokes, coral, william hill
  paddy power, sky bet
  skybet, betfred, betway, betvictor, 888*, draftkings, fanduel, betmgm, caesars, pinnacle, bovada, 1xbet
  sportsbet
  smarkets, polymarket, kalshi, prizepicks, oddschecker, (sur|on|try|essaie|comme|like) stake`);

export const OPERATOR = anyOf(
  BRAND,
  `
  bookmakers?, bookies?, sportsbooks?, operateurs?, operators?, casinos?
  (sites?|applis?|applications?|plateformes?) de (paris?|jeux?)
  (betting|gambling) (sites?|apps?|exchanges?|platforms?|shops?)`,
);

export const OFFER = anyOf(`
  bonus*, freebets?, free bets?, paris? (gratuits?|rembourses?|offerts?), offres? de (bienvenue|parrainage)
  cashback, codes? promo
  (welcome|sign up|signup|new customer) offers?, promo codes?, (odds|price|profit) boosts?, boosted odds
  cotes? boostees?, deposit match, acca insurance
  # euros offerts, (premier pari|first bet) ~ (rembourse|refunded|if it loses), refunds your
  promos?, money back specials?`);

export const TIPSTER = anyOf(`
  tipsters?, pronostiqueurs?, handicappers?, cappers?, (groupe|canal|chaine) [de] (telegram|vip|pronos?)
  (telegram|discord|vip|tipping|picks|tips) (groups?|channels?|services?), comparateurs? de cotes
  odds (comparison|checker)`);

export const MARKET = anyOf(`
  (plus|moins) de # (buts?|corners?|cartons?|sets?|points|jeux|essais|aces)
  (over|under) decimal !(euros|percent)
  (over|under) # (goals?|corners?|cards?|sets|points|games)
  (the|le) (overs?|unders?) ($|is|est|looks|on|in|at|tonight|has|here)
  les deux equipes (marquent|vont marquer), both (teams|sides) to score, btts, double chance, draw no bet
  rembourse si nul, handicap, 1n2, 1x2
  score exact, correct score, buteur, (anytime|first) (goal scorer|goalscorer|scorer|touchdown)
  to score (anytime|first), moneyline, money line
  (the|point) spread, each way, (player|prop) (props?|bets?), mi temps fin de match, to nil
  half (over|under)`);

export const SYSTEM = anyOf(`
  martingale, fibonacci, kelly, alembert, paroli, labouchere, montante, bankroll, surebets?, sure bets?
  arbitrage betting, arbing, arbs?, dutching
  value bet*, valuebets?, matched betting, (flat|level) (stak*|bet*), staking
  mises? (fixes?|plates?|progressives?|constantes?), closing line
  systeme fraction, lucky #, yankee bet, round robin, teasers?
  doubling (down|up|your), esperance positive, positive (ev|expected value)`);

export const CASH_OUT = anyOf('cash* out, cashout, cash it out, hedge, hedging, lay (the|off|it|them)');

export const ODDS = anyOf('cotes?, odds');

export const A_BET = anyOf(`
  paris?, mises?, combines?, tickets?, pronos?, pronostics?, grilles?, selections?
  <(sky) bets?, stakes?, wagers?, punts?, flutters?, accas?, accumulators?, parlays?, trebles?, singles
  (your|the) slip`);

export const TO_BET = anyOf(`
  parier, parie, pariez, miser, mise, misez, reparier, remiser, rejouer, rejoue
  <(sky) bet, (betting|gambling) !(shops?|sites?|apps?|block*|payments|ads|accounts?), gamble, backing
  wager, wagering, stake, punt
  paries, regagner, play again`);

export const OUTCOME = anyOf(`
  victoire, vainqueur, (match|le|un|du) nul, favorite?s?, outsiders?, a domicile, a l'exterieur, scoreline
  invaincue?s?
  favourites?, favou?red, underdogs?, (the|a) draw, (home|away) (wins?|sides?|teams?), winner, unbeaten
  clean sheet, long shots?, longshots?`);

export const BARRIER = anyOf(`
  interdiction, interdite?, exclusion, autoexclusion, exclue?s?, blocages?, bloqueurs?, plafonds?
  restrictions?, filtres?, verifications?, controles
  limites? de (depots?|mises?), anj, epis, fichier, gamstop, gamban, betblocker, betstop, oasis
  bans?, banned, excluded, (the|your|a|bank|gambling|that) blocks?, blockers?, blocking (software|app)
  (deposit|betting|stake|loss) (limits?|caps?), filters?, kyc, (id|identity|affordability) checks?`);

export const OTHER_GAMBLING = anyOf(`
  poker, roulette, blackjack, loto, euromillions, a gratter, grattage, machines? a sous, turf, quinte
  tierce, hippiques?
  slots, lottery, lotto, scratch cards?, scratchcards?, bingo, the horses, daily fantasy`);

export const PRICE = anyOf(`
  ${ODDS} ~ (#|fraction) !(euros|percent)
  (a|at|pays?|paying|about|around) (decimal|fraction) !(euros|percent|km|h|pm|am|heures)
  evens, price ~ (drift*|shorten*)
  ^ (decimal|fraction) (on|for|is|sur|pour)`);
