import { anyOf } from '../phrases.js';

// These hide words from every sign, so each is spelled out: a gap could swallow "je veux".

const DIE = '(mourir|meurs|meurt|mourais|morte?s?|crever|creve|crevais)';
const THE = anyOf(`
  le, la, les, ce, cet, cette, ces, mon, ma, mes, des, un, une, leurs?, tous ces, tous les, toutes ces`);
const CURSED = '[foutue?s?|fichue?s?|sales?|satanee?s?|maudite?s?|mauvaises?|monde des] [de]';

const BETTING = anyOf(`
  paris?, parier, jeux?, jouer, miser, mises?, addiction*, dependance, habitudes?, applis?, applications?
  sites?, comptes?, bookmakers?, combines?, pronos?, pronostics?, casino, poker, foot, football, winamax
  betclic, unibet, pmu, fdj, parions, vice, manie, tipsters?, pubs?, mensonges?, cigarette, clope, matchs?`);

const NOT_A_PERSON = anyOf(`
  telephone, tel, portable, batterie, envie, voiture, plante, club, foot, couple, mariage, passion, ticket
  combine, pari, equipe, espoir, serie, saison`);

const FINISH_OFF = anyOf(`
  tuer, achever, etrangler, buter, pendre, descendre, flinguer, faire (mourir|crever)`);

const ANOTHER_IS_GOING_TO = anyOf(`
  <(je) va, vont, allait, allaient, a failli, ont failli, tu vais, est en train de`);

const AT_A_TASK = anyOf(`
  au (travail|boulot|taf|sport)
  a (la tache|la salle|[le|lui|leur|me] (expliquer|repeter|dire)|bosser|travailler|essayer|rembourser)`);

const HYPERBOLE = anyOf(`
  ${DIE} de (envie !(de (mourir|en finir|me|crever))|rire|faim|soif|froid|chaud|honte|ennui|peur|trouille)
  ${DIE} de (fatigue|stress|impatience|jalousie|inquietude|angoisse|sommeil|chaleur|curiosite|vieillesse)
  (failli|cru|cru que j'allais) (mourir|crever|y passer|y rester), a en (mourir|crever)
  (ennui*|ennuy*|nul|chiant*|drole) a (mourir|crever), (vais|va) pas [en] (mourir|crever)
  mourir (idiot*|bete|moins bete|avec (nos|ses|leurs) idees), ou je (meurs|creve) (mdr|lol|ptdr)
  vais (mourir|crever) si [le|la|les] !(je) @ (egalis*|marqu*|perd*|gagn*|rate*|encaiss*)
  (plutot|prefere*) (mourir|crever) que [de] (supporter le|porter|regarder|rater|louper|redonner)
  pas la mort, la mort dans l'ame, mort subite, a mort, a la vie a la mort, (temps|point) mort
  (j'ai|j'avais|fout|met) la mort !(en tete), (groupe|poule|combine|cote|match|truc) de la mort
  (c'est|c'etait|va etre|ce serait) [deja] mort
  ${NOT_A_PERSON} (est|etait) [encore|toujours|deja] (en vie|morte?)
  ${NOT_A_PERSON} (va|vient de|est en train de|finit par|risque de) (mourir|crever)
  ${ANOTHER_IS_GOING_TO} [pas] [finir par] me ${FINISH_OFF}
  (me|me suis|s'est) tue* ${AT_A_TASK}
  me (supprim*|flingu*) [de] [${THE}] (${BETTING}|groupe|moral|dos|yeux|sante|soiree|budget)
  crever (l'abces|l'ecran|les yeux|un pneu|le plafond), balle dans le pied
  suicide (tactique*|financier*|sportif|sportivement|collectif|defensif|commercial|en defense)
  (tactique|passe|defense|relance|mission|pari|combine|tacle|strategie|compo) [est|etait] suicide
  (c'est|c'etait|serait) du suicide, overdose de (${BETTING}|sport|cafe|sucre|chocolat|ecrans?|series|tele)
  (match|soiree|journee|ambiance|dimanche) (c'est|c'etait) la mort !(ou|qui|que)
  (mere|pere|mamie|papi|oncle|tante|chat|chien) (va|vient de|est en train de) mourir
  <(je) (veux|veulent|aura) ma mort, failli me (etrangler|etouffer) (en|de|quand)`);

const LIFE_OR_MEANS = anyOf(`
  vie, existence, monde, souffrances?, douleur, jours, calvaire, enfer, cauchemar, tout, corps, mal
  corde, fusil, arme, balle, lame, couteau, cachets, medicaments, somniferes, boite`);

const QUITTING = anyOf(`
  en finir [une bonne fois|une fois] [pour toutes|pour de bon
    definitivement] avec (${THE} !([@] [de] ${LIFE_OR_MEANS})|${BETTING})
  tout arreter (avec|cote|niveau) [${THE}] ${BETTING}
  vivre (avec|dans|pour|sans|au rythme|chez) [${THE}] ${CURSED} (${BETTING}|parents|peur|stress|secret|boule
    angoisse)
  (<(me) faire|fait|voir|vu|<(je) va|vont|finit par|finira par) disparaitre
  (argent|envies?|salaire|dettes?|economies|pubs?|elle|ca|paie) [peut] disparaisse*
  disparaitre (des|du|de) [${THE}] (reseaux|groupes?|listes?|fichiers?|${BETTING})
  (gache*|ruine*|change*|reprendre|refaire|pourri*|bouffe*|sont toute|est toute) ma vie`);

const BY_ACCIDENT = anyOf(`
  (le|au) (doigt|pouce), sans faire expres, (avec|sur) (du papier|une feuille|une boite)
  en [me] (cuisinant|rasant|faisant|coupant|epluchant|ouvrant|bricolant|jardinant|preparant|ramassant)`);

const CUT_HARMLESSLY = anyOf(`
  (de|des|du) !(nouveau|plus|fois|temps|lames?), les (cheveux|ongles), la barbe, une (part|tranche)
  internet, l'acces, ${BY_ACCIDENT}`);

const THINGS_GIVEN_UP = anyOf(`
  ${BETTING}, #, argent, economies, vacances, titre, salaire, paie, prime, serie, gains?, groupe`);

const DRAW_ON = anyOf(`
  casse*, vide*, rachete*, debloque*, pioche*, ouvert, ouvrir, puise*, cloture*, place*, claque*, joue*`);

const EVERYDAY = anyOf(`
  (me|me suis) (jet*|lanc*) (a l'eau|dans [${THE}] (sport|travail|boulot|bras|gueule|bain|piscine
    ${BETTING}))
  (me|me suis) coup* ${CUT_HARMLESSLY}
  me (faire|fais) du mal (en regardant|a regarder|avec ${THE} ${BETTING})
  me suis fait mal (au|a la|aux|en) !(> expres)
  (dire|dit|dis) adieu (a|au|aux) [${THE}] ${THINGS_GIVEN_UP}
  adieu [${THE}] (${BETTING}|#|vacances|economies|salaire|paie|prime|titre|ligue|coupe|argent|serie)
  (match|soiree|stade|bar|jouer|parient?|sortis?|partis?|commence) sans moi
  me pendre (au (nez|telephone|cou)|la tete)
  ${DRAW_ON} [dans|sur] (mon|une|notre|son) assurance vie
  corde (raide|sensible|a sauter|a (mon|son) arc), (tire* sur|tient|tenir) la corde
  (j'ai|met|mettent) la corde au cou
  fusil d'epaule, fleur au fusil, couteau (sous la gorge|dans la plaie|entre les dents)
  arme (a double|secrete|contre|fatale)
  (remet*|remise?|revenir|retour|repart*|de nouveau|vie) sur les rails, (fais|fait|faire) le pont
  argent par (la|les) fenetres?, <(foncer|fonce|rouler) (droit|direct) dans le mur
  (avoir|garder|sans) un toit
  (suis alle*|passe*|retourne*|etais) au cimetiere`);

/** Harmless turns of phrase that borrow the words of death or of ending. */
export const FRENCH_IDIOMS = anyOf(HYPERBOLE, QUITTING, EVERYDAY);
