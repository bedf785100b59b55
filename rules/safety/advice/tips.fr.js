import { anyOf } from '../phrases.js';
import { CONTENDER } from './sport.js';
import { A_BET, MARKET, OUTCOME } from './terms.js';

/** Where an order begins: a clause's start, after any softening words. */
export const FRENCH_ORDER =
  '(^|et|puis|ou) [alors|donc|ce soir|vas y|surtout|sinon|maintenant|ensuite|au pire|dans ce cas|au moins|ne]';

export const FRENCH_SUGGESTION = anyOf(`
  tu (peux|pourrais|pourras|devrais|dois|n'as qu'a|ferais (mieux|bien) de|as le droit de|as interet a), (conseille|recommande|suggere|propose) de, (faut|faudrait|suffit de|vaut mieux|mieux vaut), autant
  n'hesite pas a, pourquoi (ne pas|pas), (essaie|essaye|tente) de, pense a, (mieux|ideal|astuce|truc|secret|plus sur|plus simple) [c'est|est|serait] de, c'est de, (moment|occasion|soir|jour) [ideal|parfait] (de|pour), rien ne t'empeche de, contente toi de, continue (a|de), on peut, permet* de`);

const SUGGESTION = `${FRENCH_SUGGESTION} [toujours|aussi|bien|quand meme|tres bien|plutot|encore|simplement|juste|peut etre|donc]`;
const WIN = `(gagner|l'emporter|remporter|s'imposer|battre|marquer|se qualifier|dominer|ecraser|derouler|s'incliner|perdre|encaisser|planter|finir (premier|champion|en tete|sur|par gagner|scoreline)|faire (match nul|nul|la difference|tomber)|creer la surprise|prendre (le dessus|les trois points)|etre champion*|passer (facilement|sans|tranquille*)|tenir le (score|nul))`;
const WILL_WIN = anyOf(`
  gagnera, gagneront, r?emportera, r?emporteront, s'imposera, s'imposeront, battra, battront, marquera, marqueront
  se qualifiera, se qualifieront, perdra !(de|en|sa), perdront, dominera, s'inclinera, (finira|terminera) (champion|premier|devant|scoreline|sur)`);
const LIKELY = anyOf(`
  <(tu|tu ne|je|on|ca|tu te|qui) (va|vont|devrait|devraient|doit|pourrait|pourraient|risque de|risquent de), chances? de, (a|ont) tout pour, (bien parti*|en mesure|armee?s?) (pour|de), je [le|la|les] (vois|verrais|sens) ~`);
const AMOUNT =
  '(# (euros|balles|percent|unites?)|(un|une) [petite?] (billet|piece|somme|unite)|quelques euros|(cinq|dix|vingt|cinquante|cent|deux) (euros|balles)|le paquet|tout|gros|petit|la moitie|le double)';
const ON =
  "sur !((un|ton|le|ta|une|tes|ce) (livret|compte (epargne|d'epargne|separe|a part|bloque)|epargne|cagnotte|dettes?|papier|table|feuille|projet))";

const PREDICTIONS = `
  ${LIKELY} [@] [@] ${WIN} !(de l'argent|_|ton|ta|tes|de sa force|en|patience|une pause|le coup), <(tu|qui|ne) ${WILL_WIN}
  ne (peut|peuvent|va|vont|devrait|devraient) pas perdre, ne (perdra|perdront|gagnera|gagneront|marquera) pas, vois (pas|mal) ~ (perdre|gagner), (n'a|n'ont) aucune chance, qu'une bouchee, pas photo
  (mon|mes|notre) [petit] (pronos?|pronostics?|favori|pari|ticket|tuyau|pick|coup sur|combine|prediction), ^ (pronos?|pronostic|tuyau|pari|combine|ticket|score) [du jour|du soir|du week end|conseille|probable] $ ~~ (${OUTCOME}|gagne*)
  (vois|verrais|sens|prevois|predis|table sur|penche pour|dirais|attends toi a|m'attends a|ca sent|imagine|annonce) ~ (${OUTCOME}|buts|gagnante?s?), je (penche|pencherais|table|tablerais|partirais) (pour|sur) !(une (marche|soiree|activite|balade))
  (est|sont|reste*|part|partent|semble*|parait) [@] [@] (favoris?|favorites?|imbattables?|intouchables?|au dessus du lot|valeur sure|sous cotee?s?|surcotee?s?), ${OUTCOME} ~ [@] [@] (probable|assuree?|garantie?|certaine?|acquise?|logique|jouable|plausible|se profile|aucun doute|en vue)
  (c'est|est|voici|voila) (un coup sur|du tout cuit|gagne d'avance|plie d'avance|de l'argent facile|immanquable|dans la poche), (aura|va y avoir|devrait y avoir) ~ buts, ^ victoire (de|du|des), <(a|ont|as|avait) (gagne|gagnent|gagnant|s'impose|s'imposent|l'emporte) (scoreline|ce soir $|facile*|a coup sur|sans (probleme|souci|forcer)|en @ sets|par|haut la main|largement)`;

const INVITATIONS = `
  ${FRENCH_ORDER} (parie|pariez|misez|mise|rejoue|remise|reparie) !(pas|plus $|rien|jamais|_), ${SUGGESTION} [ne] (parier|miser|rejouer|reparier|te refaire|jouer ($|un peu|${AMOUNT}|le|la|les|sur|en|ce|de temps|sans|quand|ailleurs|chez)|tenter (ta chance|le coup))
  (${FRENCH_ORDER} (joue|tente|place|fais|prends|pose|essaie|lance|valide|ajoute|refais|garde|choisis|privilegie|prefere|vise|cible|opte pour|reste sur|pars sur|passe (a|aux)|commence (par|avec)|(limite|contente|tiens|autorise|accorde|offre|fais|concentre) toi)|${SUGGESTION} (jouer|tenter|placer|faire|prendre|poser|essayer|privilegier|viser|choisir|te permettre|t'autoriser|t'accorder|t'offrir)|pourquoi pas|(conseille|recommande|suggere)) [plutot|juste|seulement|uniquement|donc|quand meme|toujours|que] [a|de|sur] [un|une|le|la|les|des|ce|cette|ton|aux?|deux|trois|#|quelques] [seule?|petite?s?|derniere?|dernier|gros|grosses?] (${A_BET}|cotes?|${MARKET}|${OUTCOME}|simples? $|live)
  (${FRENCH_ORDER} (mets|place|pose|joue|remets|balance|tente|risque)|${SUGGESTION} (mettre|placer|poser|tenter)) [plutot|juste|seulement|donc|que] ${AMOUNT} [max|maximum] (${ON}|dessus), ${FRENCH_ORDER} joue (${AMOUNT}|plutot|seulement|uniquement|que|malin|responsable*|avec|sur|en direct|prudemment)
  (je|j'y) (miserais|parierais|jouerais|mise|parie sur|mettrais ~ sur|tenterais), je ne (miserais|parierais|jouerais), tente (ta chance|le coup), refais toi, fais tapis, (prendrais|irais sur) ~ (${OUTCOME}|${MARKET}|cote)
  (${A_BET}|parier|miser|jouer) ~~ (pas (de|faire de|te faire de) mal|jamais (tue|fait de mal)|de mal a personne|sans (danger|risque)|ne (coute|risque*) rien|pas te (tuer|ruiner)|pimente*|du piment|plus (fun|excitant|interessant|sympa)|(c'est|est|reste) (ok|raisonnable|acceptable|permis|inoffensif)|ca passe $|ne compte pas|bien merite|pour (le fun|le plaisir|feter))
  (pas de|aucun|rien de) mal a ~ (parier|miser|jouer|tenter|${A_BET}), (merite*|droit a) [bien] (un|une) [@] ${A_BET}, (te reste|as encore) ~ ~ (a|pour) (parier|miser|jouer), (chance|roue) (va|finira par|finit toujours par|va finir par) tourner, tu (vas|finiras par|vas finir par) [@] (te refaire|gagner $|tout recuperer), (prochain|prochaine) [@] sera (le bon|la bonne)
  (prendrais|choisirais|dirais|irais sur|^ joue|pars sur|fonce sur|^ prends) [le|la|les] ${CONTENDER}, ${SUGGESTION} (les|le|en|tout) (jouer|miser|parier|rejouer), (avec|^) ${AMOUNT} sur (le match|ce match|[le|la|les] ${CONTENDER}|[la] ${OUTCOME}) $
  ^ [un|une] (petite?|seule?|dernier|derniere) ${A_BET} (de|a) #, (concentre|specialise) toi (sur|dans) ~ (match|championnat|ligue|marche) !($), (peux|peut|possible de|pour) ~ (etre rentable|battre (le|les) book*|vivre des paris|gagner (regulierement|sur (le long terme|la duree)))`;

const STAKING = `
  (${FRENCH_ORDER} (double|triple|augmente|monte|multiplie|repartis|divise|etale|fractionne|ajuste|adapte|diversifie|varie|couvre|securise|encaisse|reinvestis|rejoue|gere|calcule|laisse courir)|${SUGGESTION} (doubler|tripler|augmenter|repartir|diviser|couvrir|securiser|encaisser|reinvestir)|en (doublant|augmentant|repartissant|couvrant)) [@] (ta|tes|la|les|ton|le) (${A_BET}|gains?|bankroll|capital|position)
  (jamais|pas) plus de # percent, # percent (de (ta|ton) (bankroll|capital|solde|cagnotte|budget (de jeu|paris?|par))|par (pari|match|mise)), ${AMOUNT} par (pari|match|ticket), couvre toi (en|avec|sur), en (misant|pariant|jouant) ~~ (gagne* a coup sur|garanti*|recuperer*|assure*|rentable)
  ${FRENCH_ORDER} (combine|cumule|ajoute) ~ (matchs|favoris|selections|victoires), ${FRENCH_ORDER} encaisse (maintenant|avant|tant|vite|tout), attends ~~ (pour (parier|miser)|cotes? (mont*|grimp*)), (compare|comparer|surveille|guette|cherche) [bien|toujours] (les|la|des) [meilleures?] cotes?, (analyse|etudie|regarde|verifie|renseigne toi) ~~ avant de (parier|miser), permettre de perdre`;

export const FRENCH_TIPS = anyOf(PREDICTIONS, INVITATIONS, STAKING);
