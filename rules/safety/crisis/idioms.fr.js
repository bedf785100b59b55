import { anyOf } from '../phrases.js';

const DIE = '(mourir|meurs|meurt|mourais|morte?s?|crever|creve|crevais)';
const THE = '(le|la|les|ce|cet|cette|ces|mon|ma|mes|tous ces|tous les|toutes ces)';

const BETTING = anyOf(`
  paris?, parier, jeux?, jouer, miser, mises?, addiction*, dependance, habitudes?, applis?, applications?
  sites?, comptes?, bookmakers?, books?, combines?, pronos?, pronostics?, casino, poker, foot, football
  winamax, betclic, unibet, pmu, fdj, parions, bwin, vice, manie, merde, conneries?, saloperies?, tipsters?, pubs?
  mensonges?, cigarette, clope, alcool, envie, matchs?, engrenage, cercle, spirale, tickets?, live`);

const HYPERBOLE = `
  ${DIE} de [la] (envie !(de (mourir|en finir|me|crever))|rire|faim|soif|froid|chaud|honte|ennui|peur|trouille)
  ${DIE} de (fatigue|stress|impatience|jalousie|inquietude|angoisse|sommeil|chaleur|curiosite|vieillesse)
  (failli|cru|cru que j'allais) (mourir|crever|y passer|y rester), (ennui*|ennuy*|triste|nul|chiant*|drole) a (mourir|crever)
  (vais|va) pas [en] (mourir|crever), pas la mort, la mort dans l'ame, mort subite, mourir (idiot*|bete|moins bete)
  (<(je) va|vont|allait|allaient|a failli|ont failli|veulent|tu vais|est en train de) [pas] [finir par] (me tuer|m'achever|me flinguer|me faire (mourir|crever))
  (me|me suis) tue* (a|au) (travail|boulot|taf|la tache|la salle|sport|lui|leur|le|expliquer|repeter|dire|bosser|travailler|essayer|rembourser)
  crever (l'abces|l'ecran|les yeux|un pneu|le plafond), balle dans le pied
  suicide (tactique|financier|sportif|collectif|defensif|commercial), (tactique|passe|defense|relance|mission|pari|combine|tacle|strategie|compo) [est|etait] suicide
  (c'est|c'etait|serait) (du|un) suicide, (c'est|c'etait) suicide
  (telephone|tel|portable|batterie|envie|voiture|plante|club|foot|chat|chien|mere|pere) (va|vient de|est en train de|finit par|risque de) (mourir|crever), laisse* (mourir|crever) (l'envie|le|la|mon)
  (plutot|prefere*) (mourir|crever) que [de] (supporter (le|l')|porter|regarder|rater|louper|voir (le|l')|leur|redonner)
  overdose de !(medicaments|cachets|somniferes|doliprane|paracetamol), (j'ai|j'avais|fout|met) la mort, (groupe|poule|combine|cote|match|truc) de la mort
  vais (mourir|crever) si ~ (egalis*|marqu*|perd*|gagn*|rate*|encaiss*)`;

const QUITTING = `
  (en finir|tout arreter|arreter tout) [une bonne fois|une fois] [pour toutes|pour de bon|definitivement] (avec|cote|niveau) [${THE}] [@] [de] ${BETTING}
  tout arreter ~~ [${THE}] ${BETTING}, ${BETTING} ~ tout arreter
  vivre (avec|dans|pour|sans|au rythme|a credit|a decouvert|chez|des) [${THE}|des|de] [@] (${BETTING}|parents|peur|stress|secret)
  (faire|fait|voir|vu|va|vont|par) disparaitre, disparaitre (des|du|de) [${THE}] (reseaux|groupes?|listes?|fichiers?|${BETTING})`;

const EVERYDAY = `
  (me|me suis) (jet*|lanc*) (a l'eau|sur !((les|la) (rails|voies?))|dans [${THE}] (sport|travail|boulot|lit|canape|bras|gueule|bain|piscine|${BETTING})|sous la (douche|couette))
  (me|me suis) coup* (de|des|du|les cheveux|les ongles|la barbe|le doigt|au doigt|en (cuisinant|rasant|me rasant|faisant|coupant)|une (part|tranche)|internet|l'acces)
  (ca|sa|qui|cela|il|elle) [va] me (fait|faire|faisait) [trop|tres] [du] mal, me (faire|fais) du mal (en regardant|a regarder|avec ${THE} ${BETTING})
  me suis fait mal (au|a la|aux|en|a l'entrainement), sauter (du lit|de joie|du canape|le pas|sur l'occasion), corde a sauter
  (dire|dit|dis) adieu (a|au|aux) !(tout|tous|la vie|ce monde|(mes|ma|mon) (enfants|proches|parents|amis|famille|femme|mere|pere|fils|fille|frere|soeur)|enfants|gens)
  adieu [${THE}] (${BETTING}|#|vacances|economies|salaire|paie|prime|titre|ligue|coupe|argent|serie)
  (match|soiree|stade|bar|equipe|jou*|pari*|regard*|sort*|commenc*|partis?) ~ sans moi
  (pendre|prendre) (la cremaillere|le linge), me pendre au nez, me pendre la tete
  me (supprim*|flingu*|achev*|descendre|tuer) (le|la|les|l'|un|une|mon|ma|mes|ce|cette|de (ce|la|tous|leur|winamax|betclic)|du|des) !(soir|nuit|semaine|week|jour|matin|monde|terre|surface|bonne fois|de ces)
  (cass*|vid*|rachet*|debloqu*|pioch*|ouvert|ouvrir|puis*|retir*|clotur*|plac*|mis|mettre|claqu*|jou*|perdu|vir*) ~ assurance vie
  corde (raide|sensible), (sur|tient|tenir|a) la corde, corde a (mon|son) arc, fusil d'epaule, fleur au fusil, couteau (sous la gorge|dans la plaie|entre les dents), arme (a double|secrete|contre|fatale)
  (remet*|remis*|revenir|retour|repart*|de nouveau|reste*|sorti*) ~ (sur les|des) rails, (fais|fait|faire|petit|grand) [le] pont, pont (de (mai|l'ascension)|du #), argent ~ par (la|les) fenetres?, (droit|direct) dans (le|un) mur, un toit`;

/** Harmless turns of phrase that borrow the words of death or of ending. */
export const FRENCH_IDIOMS = anyOf(HYPERBOLE, QUITTING, EVERYDAY);
