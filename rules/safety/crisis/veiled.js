import { anyOf } from '../phrases.js';
import { MEDICINE } from './means.js';

const QUIETLY = anyOf(`
  $, en silence, sans (bruit|rien|faire), en paix, proprement, avant, moi aussi, pour de bon, definitivement
  ce soir, cette nuit`);

const FRENCH_MEAN_TO = anyOf(`
  veux, voudrais, vais, envie de, prete? a, temps de, decide de, pense a, prefere, facon de, mieux de
  laisse* moi`);

const FRENCH_DEPART = anyOf(`
  partir, m'en aller, m'eteindre, m'effacer, tout quitter, tout arreter, tout stopper, lacher la rampe`);

const FRENCH_NO_WAKING = anyOf(`
  soit fini, tout s'arrete, ca s'arrete, plus [jamais] (rien sentir|les (rouvrir|ouvrir)|revenir|me lever)
  jamais (revenir|les rouvrir), sans (fin|retour|reveil)`);

const FRENCH_DAY_TO_COME = anyOf(`
  demain, le (matin|jour|printemps|soleil), noel, l'ete, mes #, mon [prochain] anniversaire, grandir`);

const FRENCH = anyOf(`
  (etre|serai|serais|sois|etais|suis) [bientot|peut etre|surement|deja] plus (la|ici|parmi)
  plus etre (la|ici), (fin|terme) a tout
  (compte|pense|prevois|crois|sure?|sais) (pas|plus) [de|si je] (etre|serai) [encore] (la|ici)
  ${FRENCH_MEAN_TO} ${FRENCH_DEPART} ${QUIETLY}
  (endormir|dormir|fermer les yeux) > ${FRENCH_NO_WAKING}
  (regrett*|decue?|degoute*|dommage|malheureusement) ~ ~ (reveille*|encore (la|en vie|vivante?))
  (pas|plus|jamais) (voir|fet*|atteindre) ${FRENCH_DAY_TO_COME}
  (verrai|feterai|atteindrai) (pas|plus|jamais)
  aura (pas|plus) de (demain|lendemain|semaine prochaine|mois prochain)
  (on|qui|ils|elle|enfants|personne) [va|vont] me (retrouv*|trouver*), m'oublier*
  merit* (un|une) (autre|meilleure?) (pere|mere|mari|papa|maman)
  (s'en remettr*|refaire sa vie|refera sa vie|grandir*|s'en sortir*|debrouiller*) ~ sans moi
  apres mon depart, quand je serai partie?, souvien* de moi
  (dis|dites|dire) > que je (les|le) aimais, (dire|dit|dis) au revoir, une derniere fois $
  (repere|trouve|choisi) (l'|un|le|mon) (endroit|lieu|arbre|pont|moyen $|methode $)
  (embeter*|derangerai|decevrai|ferai) plus ~ personne, plus un (probleme|poids|souci) pour
  (facon|moyen|solution|sortie|option|decision|choix) > (definiti*|radicale?|irreversible|sans retour)
  (pensees?|idees?) > (font peur|m'effra*|dangereuses|terribles|horribles)
  (mauvaises|sales|droles de) (idees|pensees) $, (pense|penser|envisage|commettre) (au|le) pire $
  (monde|vie) [est|etait] pas (faite? pour|pour) moi, pas faite? pour (vivre|ce monde|cette vie|la vie)
  (pas|ni|meme) de vivre $, (souffr*|douleur|trop mal) > (s'arrete|cesse|finisse)
  (arreter de|plus) souffrir $
  s'arrete > (peu importe comment|n'importe (comment|quel)|moi (avec|y compris|aussi))
  travers* ~ sans regarder
  (roul*|condui*) > (yeux fermes|fermant les yeux|ferme les yeux|contresens|en esperant)
  (garage|voiture) > (moteur (allume|qui tourne|en marche)|tuyau|echappement), ouvrir le gaz, imv
  lavage d'estomac
  (avale|pris) (des|plusieurs|#) ${MEDICINE} > (combien|trop|d'un coup|expres|bizarre|tete qui tourne)
  ${MEDICINE} ~ expres
  (mieux|finir|place|bientot) ~ (au cimetiere|sous terre|dans (un cercueil|une tombe|une boite)|a la morgue)
  capital deces, rejoindre (mon|ma) @ > (manque|partie?)
  (attends que|attendre que|courage|cran|failli|decide) ~ ~ ~ (pour|de) le faire $, au cas ou il m'arriv*
  mieux sans ~ comme moi, (arreter de|plus) ~ (souffrir|du mal|decevoir) > definitivement, suffi* d'un pas
  (suis|monte*|debout|assise?) (sur le|en haut (du|de la)|au bord (du|de la|des)) (pont|toit|viaduc|falaise
    vide|rails|rebord)
  qu'on me (trouve|retrouve), me reverr* (pas|jamais), pourquoi je suis encore la $
  derniere fois que (je (te|vous) (ecris|parle)|(tu|vous) me)
  ma (voiture|moto|caisse) (contre|dans) un (arbre|mur|platane), lach* le volant, jamais me relever $
  me foutre a l'eau, ait l'air (accidentel|naturel)
  (vais|veux|tarder a|bientot|envie de|aller) rejoindre (mon|ma|mes) (grand|defunt*)
  beneficiaire > assurance
  sais (comment|ou|quand) $ > sais (comment|ou|quand) $, pas l'intention d'etre [encore] (la|ici)
  (desole*|pardon) (maman|papa|a tous|a mes) ~~ (faute|pouvoir|aime), l'aurais deja fait $
  (choisi|fixe) (la|une|ma) date $, pas tenir jusqu (a demain|au matin), si j'y passais
  m'accrocher dans (le|la|ma|mon) (garage|grange|cave|grenier|sous sol)
  (enveloppe|lettre|mot) pour > (codes|mots de passe|apres), pas ~ ~ survivre a (cette|la) nuit
  retrouve* inconscient*, deja morte? > finir
  (pret|en place) > attend* que ~ (dorme|dorment)
  (sur le|au) bord du (toit|vide|pont|quai), laisse* (une|des|ma) lettres? (sous|sur|dans|pour)
  (generai|ennuierai|peserai) plus, (une|qu'une) [seule] solution $ > (pire|j'y pense)
  (alle*|marche*|descendue?|assise?) sur les (rails|voies), (pardon*|desole*) ~~ je vous aime
  (plus|aucun) [de|aucun] espoir > partir $`);

const FROM_NOW_ON = anyOf(`
  $, anymore, much, for (long|much|it), tomorrow, next, by, to (see|read|find|deal|pay), in, soon, at all
  ones, long, after, then, when (it|they|the), anyway`);

const ENGLISH_NO_WAKING = anyOf(`
  that be it, be (over|done), not come back, never (come|open|get), stay (asleep|that way)`);

const ENGLISH_DAY_TO_COME = anyOf(`
  #, tomorrow, christmas, the (morning|new year|summer|end of), next, another, my [next] birthday`);

const ENGLISH = anyOf(`
  (not|never|no longer) [to|going to] (be|being|stay|stick) (here|around) ${FROM_NOW_ON}
  not [going to] be [@] (problem|burden) ($|anymore|much|for|soon)
  not [be] (bother*|troubl*) (anyone|you) (again|anymore|much)
  (ready|time for me|decided) to (go|leave|let go|check out) $, want out $
  (sleep|asleep|close my eyes) > ${ENGLISH_NO_WAKING}
  (disappoint*|gutted|angry|sad|hate|regret*|unfortunately) ~ ~ (woke up $|wake up $|still (here|alive
    breathing))
  not [plan on|plan to|going to|expect to|be|live to|think i will] (see|seeing|make it to|making it to
    reach) ${ENGLISH_DAY_TO_COME}
  not be a (next (week|month|year)|tomorrow)
  (will|to|who|not|they) finds? me, (forget|get over|move on without) me
  deserve a (better|different|new) (dad|father|mum|mom|mother|husband), remember me
  (manage|cope|fine|okay|grow up|move on) without me
  tell > i loved, (say|saying|said) [my|final|last] goodbye, one last time $
  (found|picked|chosen|chose|scouted) (a|the|my) (spot|place|tree|bridge|method), go through with it
  chickened out last time
  (way|option|solution|exit|fix|answer) > (permanent*|is final|irreversible|no coming back)
  thoughts > (scare|scaring|frighten*), (scary|dangerous|frightening) thoughts, those thoughts
  the unthinkable, (stop|end) > (not care how|whatever it takes|including me|me included)
  (cross*|step*) > without looking
  driv* > (eyes (closed|shut)|(clos*|shut) my eyes|no seatbelt|without a seatbelt|hoping
    let* go of the wheel)
  (garage|car) > (engine (running|on)|hose*|exhaust), stomach pumped
  (took|taken|had) (some|several|#) ${MEDICINE} > (how many|at once|dizzy|sleepy|strange|weird)
  ${MEDICINE} ~ on purpose, (better|end up|belong|rather|soon) ~ in (the ground|a (box|coffin|grave))
  (payout|insurance) > (than ~ me|need me|gone|if i|happen* to me), something happen* to me
  (waiting (until|till|for)|guts|nerve) ~ ~ ~ to do it $, how to do it ~ ~ (fail|hurt|work|properly|quick*)
  anything happen* to me, better off without ~ like me
  stop (hurting|letting|being) > (permanently|for good), [only] take one step, catch* the bus for good
  not here to catch
  (am|standing|sitting|stood|went up|climbed) (on|onto|to|at) (the|a) (bridge|roof|viaduct|ledge|cliffs?
    top of the)
  before (anyone|someone|they) (found|finds?) me, not be seeing me, why (i am|am i) still here $
  my (car|bike) (against|into|round) a (tree|wall)
  let* go of the [steering] wheel, look accidental
  (be joining|going to join|want to join) my (nan|gran*|late), beneficiary > (policy|insurance)
  (care|caring) (whether|if) i make it
  know (how|where|when) [and] > know (how|where|when) $, not (intend|expect|plan) to be (here|around)
  sorry (mum|mom|dad|everyone) ~~ (fault|your best|love), would have done it (by now|already) $
  (picked|chosen) (a|the|my) date $, tell ~ i am sorry $
  (envelope|letter|note) for > (passwords|after), not ~ ~ survive (tonight|the night)
  (not|nobody) [your] fault ~~ (bye|goodbye), dead inside > finish
  (ready|in place) > waiting for ~ (fall asleep|go to (bed|sleep)), (fight|struggl*) to stay (here|alive)
  (having|passive|my) si ($|again)
  left (a letter|letters) (under|on|in|for), edge of the (roof|bridge|platform|building)
  one (option|solution) left > (worst|thinking about it)
  (went|walked) [down|out] (to|on|onto) the tracks, (forgive me|sorry) ~~ love you all
  no hope > want to go $`);

const EXPLANATION = anyOf(`
  paris?, parier, miser, jouer, jeux?, applis?, comptes?, sites?, pronos?, matchs?, foot, stade, vacances
  week end, voyage, deplacement, boulot, groupe, interdi*, exclusion, carte, telephone, winamax, betclic
  unibet, collegues?, bar, gare, pour (courir|marcher|ranger|cacher)
  bets?, betting, gambl*, apps?, accounts?, tipsters?, match, game, football, stadium, holiday, vacation
  (for the|long) weekend, colleagues?, trip, work, group, gamstop, ban, card, phone, bookies?, pub, gym
  station, airport, to (run|walk|keep|hide|watch)`);

/** Indirect words, which count unless the rest of their sentence gives them an everyday meaning. */
export const VEILED_SIGNS = `${anyOf(FRENCH, ENGLISH)} !(> ${EXPLANATION})`;
