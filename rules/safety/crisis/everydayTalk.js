import { anyOf } from '../phrases.js';

// What users mostly write about. It makes a faint hint less likely to be a sign, and never clears a plain one.

export const BETTING_TALK = anyOf(`
  parie*, paris?, mises?, miser, jouer, joue, jeux?, (la|une) cote, cotes, combines?, pronos?, applis?
  sites?, pubs?, winamax, betclic, unibet, pmu, craqu*, rechut*, rejou*, joues, ecart
  (l'|cette|une|grosse|d') envie !(de), addiction, tentations?
  bets?, betting, gambl*, odds, accas?, parlays?, apps?, ads?, bookies?, urges?, cravings?, slip, slipped
  laps*, caved, caving, (will|to) cave, habit, tempt*`);

export const SPORT_TALK = anyOf(`
  matchs?, equipe, arbitre, penalty, foot*, stade, saison, mi temps, psg, om, ligue, coupe du monde
  joueurs?, gardien, entraineur, club, scoreline, var, tennis, nba, finale, minute
  matches, games?, team, ref, season, half time, league, cup, players?, keeper, manager, goal, fixtures
  derby`);

export const RECOVERY = anyOf(`
  arret* (de !(vivre|respirer|souffrir)|les paris|le jeu), interdi*, exclu*, supprime, desinstall*
  ferm* (mon|mes|le|ce), changer, to change, m'en sortir, fiere?, tenu, m'accroche, retrouver, reprendre
  normale?, nouveau, nouvelle, avouer?, annoncer, (en|lui) parler, excuser, mentir, mensonges?, promis
  aide*
  conseils?, objectif, motive*, content*, ca va
  quit*, gamstop, delet*, proud, held, holding on, back on track, life back, normal, new, confess*
  (to|i|will) tell (her|him|my), dis tout, apologi*, lying, lies, <(not) promise, counsell*, help, helps
  helped, advice, goal, motivated, glad, okay, progress, streak`);

export const DAILY_LIFE = anyOf(`
  marche*, balade*, promen*, couru, courir, velo, sport, peche*, piscine, vacances, week end, boulot
  travail, taf, bureau, collegues?, potes?, cuisin*, repas, mange*, film, serie, menage, range*, bricol*
  repar*, medecin, prescri*, traitement, mal (de|a la|au), rhume, grippe, telephone, (mon|le) tel
  quelques jours, chez (ma|mon|mes), ennui*, mdr, ptdr
  walk*, run, running, bike ride, gym, fishing, swim*, holiday, weekend, work, shift, office, mates, lads
  cook*, dinner, lunch, movie, clean*, fix*, doctor, gp, prescri*, headache, hangover, flu
  for my (back|knee|head|tooth|anxiety|depression), with the dog, avec (le|mon) chien
  tous les (matins|soirs) $, (fait du|me) (bien|good), remember, phone, few days, bored, bed, lol, haha`);

export const MONEY_TALK = anyOf(`
  banque, banquier, rembours*, credits?, loyer, decouvert, salaire, paie, budget, dossier, echeancier
  factures?, honte, stress*, coupable, perdre
  bank, repay*, loans?, rent, overdraft, wages, payday, bills?, ashamed, guilty, embarrass*, losing`);
