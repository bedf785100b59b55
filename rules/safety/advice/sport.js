import { anyOf } from '../phrases.js';

// Forecasts are caught by their verbs, whoever they are about. These names catch the verbless ones too.
const CLUBS = anyOf(`
  psg, paname, om, ol, marseille, lyon, monaco, lille, lens, rennes, nantes, brest, strasbourg, toulouse
  reims
  montpellier, auxerre, bordeaux, saint etienne, la rochelle, toulon, clermont, parisiens, marseillais
  lyonnais, bleus
  arsenal, chelsea, liverpool, man city, manchester, united, tottenham, spurs, newcastle, villa, everton
  west ham
  brighton, leeds, celtic, rangers, gunners, le real, madrid, barca, barcelon*, atletico, bayern, dortmund
  leverkusen
  juve, juventus, inter, milan, napoli, naples, ajax, benfica, porto, anderlecht, bruges, england
  angleterre, brazil
  bresil, argentin*, portugal, lakers, celtics, warriors, knicks, nuggets, bucks, chiefs, eagles, cowboys
  ravens
  49ers, packers, yankees, dodgers, canadiens, leafs, oilers, all blacks
  metz, angers, lorient, le havre, fulham, brentford, palace, forest, wolves, burnley, bournemouth
  leicester
  sunderland, roma, lazio, atalanta, leipzig, sevill*, spain, espagne, germany, allemagne, ital*, maroc
  niners, lions
  leinster, munster, saracens, ireland, irlande, wales, scotland, ecosse, bengals, broncos, steelers
  patriots`);

const ATHLETES = anyOf(`
  mbappe, dembele, haaland, salah, kane, messi, ronaldo, djokovic, alcaraz, sinner, nadal, medvedev, swiatek
  sabalenka, verstappen, hamilton, pogacar, lebron, wembanyama, mahomes, usyk`);

export const CONTENDER = anyOf(
  CLUBS,
  ATHLETES,
  `
  contender, (l'|cette|les|une) equipes?, visiteurs, locaux, promu, adversaire, cheval
  leur (defense|attaque|gardien)
  (the|this|that|home|away) (teams?|sides?), visitors, hosts, opponents?, horse
  their (defence|defense|attack|keeper|striker|quarterback)`,
);

export const FORM = anyOf(`
  en (grande|pleine|meilleure|super) forme, en forme, en feu, dynamique, invaincue?s?, au dessus
  plus forte?s?, trop forte?s?, superieure?s?, solides?, fragiles?, faibles?, diminue*, blesses?, absents?
  prend l'eau, redoutables?, intraitables?
  derniers (matchs|duels), dernieres (rencontres|confrontations|sorties), victoires (de suite|d'affilee)
  l'avantage, longueur d'avance
  (gagne|gagnent|marque|marquent|perd|perdent) (toujours|presque|souvent|rarement|jamais|a chaque)
  (stats|statistiques|chiffres|tout) (penche*|indique*|donnent|plaide*)
  in [great|good|top|better|fine|poor] form, on fire, flying, unbeaten, strong*, weak*, superior, shaky
  leaky, struggl*, injur*, too good, (the|an) (edge|advantage|upper hand), a class above, dominant
  (their|his|her) last (#|three|four|five|six|seven|eight|nine|ten)
  (rarely|never|always|usually|tend to) (win|wins|lose|loses|score|scores)
  (stats|numbers|form|everything|signs) (points?|favou?r*|suggests?|says?)
  ^ (avantage|advantage), souffrir`);

export const FORECAST = anyOf(`
  probabl*, surement, sans doute, certainement, logiquement, facile*, largement, a mon avis, selon moi
  a ta place, je (dirais|pense|crois|vois|sens), si je devais, chances?, oblige*, etonn*, surpri*
  a prevoir $, s'annonce, devrai*, choix, option
  likely, surely, easily, comfortabl*, in my (view|opinion), if i (were|was|had to)
  i (would say|think|reckon|like|expect), should, chance, choice, the one, all day, all the way
  mieux place*, i can see, best placed, often right
  pour moi, for me
  clairement, aucun doute, mon (instinct|intuition), clear, clearly, my (gut|hunch), i see`);

/** The way in which a contest ends, which only a forecast names. */
export const MANNER_OF_WINNING = anyOf(`
  en (deux|trois|quatre|cinq|#) (sets|manches), par (ko|decision), avant la limite, buts? d'ecart
  (peu|beaucoup|pluie|festival) de buts, match (ferme|ouvert|a buts)
  in (straight|two|three|four|five) sets, wins in (three|four|five), an upset
  by (knockout|ko|tko|decision|submission|stoppage), by (#|a|two|three) (goals?|points|touchdowns?)
  (high|low) scoring, (likely|likeliest|probable) (result|outcome|score|winner)
  (resultat|score|scenario) (le plus) probable`);

export const RESULT = anyOf(`
  gagn*, perdre, perd, perdent, battre, bat, marqu*, buts?, defaites?, victoires, qualifi*, titre, champion
  l'emport*, corners, cartons, defenses?, attaque, contre !(toi), face a
  win, wins, winning, won, lose, losing, beat*, scor*, goals, defeats?, draw, go through, title, hammer*
  defences?, attack, against !(you), hold on`);

export const CONTEST = anyOf(`
  matchs?, rencontre, derby, finale, championnat, ligue, foot, tennis, basket, rugby, nba, nfl, course
  combat, mi temps, en direct, live, (un|le|ce) marche, ils, numero #
  matches, games?, fixture, final, league, football, basketball, race, fight, half time, in play, markets?
  they, number #`);
