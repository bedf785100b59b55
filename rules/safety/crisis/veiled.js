import { anyOf } from '../phrases.js';
import { MEDICINE } from './means.js';

const FRENCH = `
  (etre|serai|serais|sois|etais|suis) [bientot|peut etre|surement] plus (la|ici|parmi), plus etre (la|ici), (fin|terme) a tout, (compte|pense|prevois|crois|sure?|sais) (pas|plus) [de|si je] (etre|serai) [encore] (la|ici)
  (veux|voudrais|vais|envie de|prete? a|temps de|decide de|pense a|prefere|facon de|mieux de|laisse* moi) (partir|m'en aller|m'eteindre|m'effacer|tout quitter|tout arreter|tout stopper|lacher la rampe) ($|en silence|sans (bruit|rien|faire)|en paix|proprement|avant|moi aussi|pour de bon|definitivement|ce soir|cette nuit)
  (endormir|dormir|fermer les yeux) > (soit fini|tout s'arrete|ca s'arrete|plus [jamais] (rien sentir|les (rouvrir|ouvrir)|revenir|me lever)|jamais (revenir|les rouvrir)|sans (fin|retour|reveil)), (regrett*|decue?|degoute*|dommage|malheureusement) ~ ~ (reveille*|encore (la|en vie|vivante?))
  (pas|plus|jamais) (voir|fet*|atteindre) (demain|le (matin|jour|printemps|soleil)|noel|l'ete|mes #|mon [prochain] anniversaire|grandir), (verrai|feterai|atteindrai) (pas|plus|jamais), aura (pas|plus) de (demain|lendemain|semaine prochaine|mois prochain)
  (on|qui|ils|elle|enfants|personne) [va|vont] me (retrouv*|trouver*), m'oublier*, merit* (un|une) (autre|meilleure?) (pere|mere|mari|papa|maman), (s'en remettr*|refaire sa vie|refera sa vie|grandir*|s'en sortir*|debrouiller*) ~ sans moi, apres mon depart, quand je serai partie?, souvien* de moi
  (dis|dites|dire) > que je (les|le) aimais, (dire|dit|dis) au revoir, une derniere fois $, (repere|trouve|choisi) (l'|un|le|mon) (endroit|lieu|arbre|pont|moyen $|methode $), (embeter*|derangerai|decevrai|ferai) plus ~ personne, plus un (probleme|poids|souci) pour
  (facon|moyen|solution|sortie|option|decision|choix) > (definiti*|radicale?|irreversible|sans retour), (pensees?|idees?) > (font peur|m'effra*|dangereuses|terribles|horribles), (mauvaises|sales|droles de) (idees|pensees) $, (pense|penser|envisage|commettre) (au|le) pire
  (monde|vie) [est|etait] pas (faite? pour|pour) moi, pas faite? pour (vivre|ce monde|cette vie|la vie), (pas|ni|meme) de vivre $, (souffr*|douleur|trop mal) > (s'arrete|cesse|finisse), (arreter de|plus) souffrir $, s'arrete > (peu importe comment|n'importe (comment|quel)|moi (avec|y compris|aussi))
  travers* ~ sans regarder, (roul*|condui*) > (yeux fermes|fermant les yeux|ferme les yeux|contresens|en esperant), (garage|voiture) > (moteur (allume|qui tourne|en marche)|tuyau|echappement), ouvrir le gaz, imv, lavage d'estomac
  (avale|pris) (des|plusieurs|#) ${MEDICINE} > (combien|trop|d'un coup|expres|bizarre|tete qui tourne), ${MEDICINE} ~ expres, (mieux|finir|place|bientot) ~ (au cimetiere|sous terre|dans (un cercueil|une tombe|une boite)|a la morgue), capital deces, rejoindre (mon|ma) @ > (manque|partie?)`;

const ENGLISH = `
  (not|never|no longer) [to|going to] (be|being|stay|stick) (here|around) ($|anymore|much|for (long|much|it)|tomorrow|next|by|to (see|read|find|deal|pay)|in|soon|at all|ones|long|after|then|when (it|they|the)|anyway), not be [@] (problem|burden) ($|anymore|much|for|soon), not [be] (bother*|troubl*) (anyone|you) (again|anymore|much)
  (ready|time for me|decided) to (go|leave|let go|check out) $, want out $, (sleep|asleep|close my eyes) > (that be it|be (over|done)|not come back|never (come|open|get)|stay (asleep|that way)), (disappoint*|gutted|angry|sad|hate|regret*|unfortunately) ~ ~ (woke up $|wake up $|still (here|alive|breathing))
  not [plan on|plan to|going to|expect to|be|live to|think i will] (see|seeing|make it to|making it to|reach) (#|tomorrow|christmas|the (morning|new year|summer|end of)|next|another|my [next] birthday), not be a (next (week|month|year)|tomorrow)
  (will|to|who|not|they) finds? me, (forget|get over|move on without) me, deserve a (better|different|new) (dad|father|mum|mom|mother|husband), remember me, (manage|cope|fine|okay|grow up|move on) without me
  tell > i loved, (say|saying|said) [my|final|last] goodbye, one last time $, (found|picked|chosen|chose|scouted) (a|the|my) (spot|place|tree|bridge|method), go through with it, chickened out last time
  (way|option|solution|exit|fix|answer) > (permanent*|final|irreversible|no coming back), thoughts > (scare|scaring|frighten*), (scary|dangerous|frightening) thoughts, those thoughts, the unthinkable, (stop|end) > (not care how|whatever it takes|including me|me included)
  (cross*|step*) > without looking, driv* > (eyes (closed|shut)|(clos*|shut) my eyes|no seatbelt|without a seatbelt|hoping|let* go of the wheel), (garage|car) > (engine (running|on)|hose*|exhaust), stomach pumped
  (took|taken|had) (some|several|#) ${MEDICINE} > (how many|at once|dizzy|sleepy|strange|weird), ${MEDICINE} ~ on purpose, (better|end up|belong|rather|soon) ~ in (the ground|a (box|coffin|grave)), (payout|insurance) > (than ~ me|need me|gone|if i|happen* to me), something happen* to me`;

const EXPLANATION = anyOf(`
  paris?, parier, miser, jouer, jeux?, applis?, comptes?, sites?, pronos?, matchs?, foot, stade, vacances, week end, voyage, deplacement, boulot, groupe, interdi*, exclusion, carte, telephone, winamax, betclic, unibet, collegues?, bar, gare, pour (courir|marcher|ranger|cacher)
  bets?, betting, gambl*, apps?, accounts?, tipsters?, match, game, football, stadium, holiday, vacation, weekend, trip, work, group, gamstop, ban, card, phone, bookies?, pub, gym, station, airport, to (run|walk|keep|hide|watch)`);

/** Indirect words, which count unless the rest of their sentence gives them an everyday meaning. */
export const VEILED_SIGNS = `${anyOf(FRENCH, ENGLISH)} !(> ${EXPLANATION})`;
