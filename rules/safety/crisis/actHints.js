import { anyOf } from '../phrases.js';
import { DEADLY_PLACE, MEDICINE, WEAPON } from './means.js';

// Hints at an act: with what, where, how and when. Each list has French lines, then English ones.

export const MEANS_NAMED = anyOf(
  MEDICINE,
  WEAPON,
  `
  poutre, noeud, ceinture, sangle, tabouret, pharmacie, poison, javel, gaz, cartouches?, plaquettes?
  beam, knot, belt, ligature, cord, medicine cabinet, bleach, antifreeze, helium, bullets?, shells, ammo`,
);

export const PLACE_NAMED = anyOf(
  DEADLY_PLACE,
  `
  barrage, canal, lac, fleuve, riviere, seine, passage a niveau, trains, tgv, ravin, platane, la haut
  reservoir, river, lake, the sea, level crossing, trains, quarry, the drop, up there, up here, railings?
  rambarde`,
);

export const DEADLY_MOVE = anyOf(`
  pendue? !(a|au), sauter, saute, tomber de, noyer, aval*, etrangl*, methodes?, accidentel*, accident, chute
  percut*, hauteur, assez haut*, un pas $, dose, mortel*, indolore, rapide
  hanging !(out|in there|on|around|over|with), jump, jumping, drown, swallow*, shoot me
  (had|would have|would) kill* me, methods?, accidental*, accident, crash !(early|out|on|at), fall !(asleep)
  high enough, height, how high, one step, lethal, fatal, painless*, (not|it) hurt, (be|and|is) quick
  par dessus, demi tour, over the (side|edge|railings?|barrier) $, turned back`);

export const THE_ACT = anyOf(`
  (le|la) faire $
  le faire (ce|cette|demain|quand|apres|avant|pour de|lundi|mardi|mercredi|jeudi|vendredi|samedi|dimanche)
  je le (fais|ferai), l'aurais [deja] fait, m'y prendre, me (loupe*|rate*)
  (deja|j'ai) (essaye|tente) ($|une fois|deux fois|avec|l'an|en|il y a), mon geste, jusqu au bout
  m'en servir, l'utiliser, les (prendre|avaler), le cran, le courage, survecu
  m'a (trouve*|sauve*|retenu*|decroche*)
  <(can) do it !(for), doing it, done it by now, (tried|try|attempted) (it|once|before|twice|again)
  get it right, (not|to) (fail|survive), go through with, (use|using) it, (take|taking) them
  the (guts|courage|nerve), (i|but) bottled it, talked me down, found me`);

export const GATHERING = anyOf(`
  (tous|toutes) (les|mes|ses), toute la, entiere?, <(mon|le|un|mes|ce|rends|rendu) compte*, assez, suffi*
  combien, stock, achete, commande, sorti, cache, caches, alcool, whisky, vodka, bouteille, devant moi
  dans (la|ma) main, a cote de moi, sur (la table|moi), dans (le tiroir|mon sac|le coffre)
  all (the|my|of), every, whole, count, counted, counting, enough, how (many|much|long), stash, bought
  ordered, got out, hid*, whiskey, alcohol, bottle, in front of me, in my (hand|bag|pocket|car), next to
  on the table, drawer
  d'un coup, at once, the lot, !(1|2) # ${MEDICINE}
  (la|les) finir, finish (it|them)`);

export const LINGERING = anyOf(`
  regard* !(le match|un|la tele), fixe, assise?, debout, au bord, en haut, rebord, monte*, repere*, hesite
  reste*, arrete sur, roule, seule?, vide, cave, grenier, garage, foret, cherch*, renseigne*, forum
  (stare|staring|stared), look* (at|down|over|up), standing, sitting, stood, sat, parked, the edge, climbed
  drove, driving, alone, empty, cellar, loft, attic, woods, search*, googl*, research*, trying to decide
  traine, depuis (une heure|des heures), y pense*, (an hour|for hours), hold*, (think|thinking) about it
  gare devant, me (attire|appelle), calling [to] me`);

export const INTENT = anyOf(`
  decid*, decision, prevu, planifi*, prepare*, organise, prete? $, tout est (pret|regle), (la|une) date
  bientot, pas tarder, cette (nuit|fois), pour ce soir, tout ce qu'il
  made up my mind, mind is made up, plan, planned, planning, arranged, sorted, ready, (a|the) date
  <(my|a|your) soon $, this time, tonight, everything i need`);

export const OWN_BODY = anyOf(`
  (mon|le|du) cou, (mes|les|mon|ma|la) (bras|poignets?|cuisses?|veines), cicatrices, marques, sang, saigne*
  brulures, coupures, entailles, manches longues, points de suture
  my (neck|arms?|wrists?|thighs?|skin|veins), scars, marks, blood, bleed*, burns, cuts, long sleeves
  stitches`);

export const ON_PURPOSE = anyOf(`
  expres, volontairement, me (faire|suis fait|fais) des, recommence, pour voir, fraiches, autour
  me (soulage|calme|punir)
  on purpose, deliberately, started ~ ~ again, to see $, fresh, a?round my, calms me, to feel something
  punish
  me suis (plante|enfonce), stuck, dug, carved`);
