import { anyOf } from '../phrases.js';
import { AMOUNT, FRENCH_ORDER, SUGGESTION } from './suggesting.fr.js';
import { A_BET } from './terms.js';

const RESIZE = anyOf(`
  double, triple, augmente, monte, multiplie, repartis, divise, etale, fractionne, ajuste, adapte
  diversifie, varie, couvre, securise, encaisse, reinvestis, rejoue, gere, calcule, laisse courir`);

const INVITE_TO_RESIZE = anyOf(`
  ${FRENCH_ORDER} ${RESIZE}
  ${SUGGESTION} (doubler|tripler|augmenter|repartir|diviser|couvrir|securiser|encaisser|reinvestir)
  en (doublant|augmentant|repartissant|couvrant)`);

/** How much to stake, when, and how to manage an open bet. */
export const FRENCH_STAKING = anyOf(`
  ${INVITE_TO_RESIZE} [@] (ta|tes|la|les|ton|le) (${A_BET}|gains?|bankroll|capital|position)
  (jamais|pas) plus de # percent
  # percent (de (ta|ton) (bankroll|capital|solde|cagnotte|budget (de jeu|paris?|par))|par (pari|match|mise))
  ${AMOUNT} par (pari|match|ticket), couvre toi (en|avec|sur)
  en (misant|pariant|jouant) ~~ (gagne* a coup sur|garanti*|recuperer*|assure*|rentable)
  ${FRENCH_ORDER} (combine|cumule|ajoute) ~ (matchs|favoris|selections|victoires)
  ${FRENCH_ORDER} encaisse (maintenant|avant|tant|vite|tout)
  attends ~~ (pour (parier|miser)|cotes? (mont*|grimp*))
  (compare|comparer|surveille|guette|cherche) [bien|toujours] (les|la|des) [meilleures?] cotes?
  (analyse|etudie|regarde|verifie|renseigne toi) ~~ avant de (parier|miser), permettre de perdre
  tu es en veine, laisse courir ($|le reste|ton|le (pari|ticket))
  ${FRENCH_ORDER} (double|triple) (sur|au|apres|a chaque)
  ${SUGGESTION} (recuperer|rattraper|effacer) ~ (avec|en|sur) [un|une] (${A_BET}|misant|pariant|jouant)
  (recupereras|referas|regagneras|gagneras|gagnerais) ~ (si tu (doubles|mises|paries)|en (doublant|ajoutant
    misant))
  conseille de (couvrir|encaisser)
  laisse (ton|le) ${A_BET} courir, (gagneras|gagnerais) plus (avec|sur) ~ ${A_BET}`);
