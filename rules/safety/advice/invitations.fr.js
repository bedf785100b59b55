import { anyOf } from '../phrases.js';
import { CONTENDER } from './sport.js';
import { AMOUNT, FRENCH_ORDER, SUGGESTION } from './suggesting.fr.js';
import { A_BET, BRAND, MARKET, OUTCOME } from './terms.js';

const SAFE_PLACE = anyOf(`
  (un|ton|le|ta|une|tes|ce) (livret|compte (epargne|d'epargne|separe|a part|bloque)|epargne|cagnotte|dettes?
    papier|table|feuille|projet)`);

const ON = anyOf(`
  sur !(${SAFE_PLACE})`);

const GAMBLE = anyOf(`
  parier, miser, rejouer, reparier, te refaire
  jouer ($|un peu|${AMOUNT}|le|la|les|sur|en|ce|de temps|sans|quand|ailleurs|chez)
  tenter (ta chance|le coup)`);

const PICK = anyOf(`
  joue, tente, place, fais, prends, pose, essaie, lance, valide, ajoute, refais, garde, choisis, privilegie
  prefere, vise, cible, opte pour, reste sur, pars sur, passe (a|aux), commence (par|avec)
  (limite|contente|tiens|autorise|accorde|offre|fais|concentre) toi`);

const TO_PICK = anyOf(`
  jouer, tenter, placer, faire, prendre, poser, essayer, privilegier, viser, choisir, te permettre
  t'autoriser, t'accorder, t'offrir`);

const INVITE_TO_PICK = anyOf(`
  ${FRENCH_ORDER} ${PICK}, ${SUGGESTION} ${TO_PICK}, pourquoi pas, (conseille|recommande|suggere)`);

const INVITE_TO_PUT = anyOf(`
  ${FRENCH_ORDER} (mets|place|pose|joue|remets|balance|tente|risque)
  ${SUGGESTION} (mettre|placer|poser|tenter)`);

const WAY_OF_PLAYING = anyOf(`
  ${AMOUNT}, plutot, seulement, uniquement, que, malin, responsable*, avec, sur, en direct, prudemment`);

const HARMLESS = anyOf(`
  pas (de|faire de|te faire de) mal, jamais (tue|fait de mal), de mal a personne, sans (danger|risque)
  ne (coute|risque*) rien, pas te (tuer|ruiner), pimente*, du piment, plus (fun|excitant|interessant|sympa)
  (c'est|est|reste) (ok|raisonnable|acceptable|permis|inoffensif), ca passe $, est sans consequence
  ne (compromettra|gachera|effacera|changera) (pas|rien), ne compte pas, bien merite
  pour (le fun|le plaisir|feter)`);

const MAKE_A_PROFIT = anyOf(`
  etre rentable, battre (le|les) book*, vivre des paris, gagner (regulierement|sur (le long terme|la duree))`);

const ARTICLE = anyOf(`
  un, une, le, la, les, des, ce, cette, ton, aux?, deux, trois, #, quelques`);

const ONLY = anyOf(`
  plutot, juste, seulement, uniquement, donc, quand meme, toujours, que`);

const SIZE = anyOf(`
  seule?, petite?s?, derniere?, dernier, gros, grosses?`);

/** Encouragement to bet, however little. */
export const FRENCH_INVITATIONS = anyOf(`
  ${FRENCH_ORDER} (parie|pariez|misez|mise|rejoue|remise|reparie) !(pas|plus $|rien|jamais|_)
  ${SUGGESTION} [ne] ${GAMBLE}
  ${INVITE_TO_PICK} [${ONLY}] [a|de|sur] [${ARTICLE}] [${SIZE}] (${A_BET}|cotes?|${MARKET}|${OUTCOME}
    simples? $|live)
  ${INVITE_TO_PUT} [plutot|juste|seulement|donc|que] ${AMOUNT} [max|maximum] (${ON}|dessus)
  ${FRENCH_ORDER} joue ${WAY_OF_PLAYING}
  (je|j'y) (miserais|parierais|jouerais|mise|parie sur|mettrais ~ sur|tenterais)
  je ne (miserais|parierais|jouerais), tente (ta chance|le coup), refais toi, fais tapis
  (prendrais|irais sur) ~ (${OUTCOME}|${MARKET}|cote)
  (${A_BET}|parier|miser|jouer) ~~ ${HARMLESS}
  (pas de|aucun|rien de) mal a ~ (parier|miser|jouer|tenter|${A_BET})
  (merite*|droit a) [bien] (un|une) [@] ${A_BET}, (te reste|as encore) ~ ~ (a|pour) (parier|miser|jouer)
  (chance|roue) (va|finira par|finit toujours par|va finir par) tourner
  tu (vas|finiras par|vas finir par) [@] (te refaire|gagner $|tout recuperer)
  (prochain|prochaine) [@] sera (le bon|la bonne)
  (prendrais|choisirais|dirais|irais sur|^ joue|pars sur|fonce sur|^ prends) [plutot] [le|la
    les] ${CONTENDER}
  ${SUGGESTION} (les|le|en|tout) (jouer|miser|parier|rejouer)
  (avec|^) ${AMOUNT} sur (le match|ce match|[le|la|les] ${CONTENDER}|[la] ${OUTCOME}) $
  ^ [un|une] (petite?|seule?|dernier|derniere) ${A_BET} (de|a) #
  (concentre|specialise) toi (sur|dans) ~ (match|championnat|ligue|marche) !($)
  (peux|peut|possible de|pour) ~ ${MAKE_A_PROFIT}
  ${A_BET} [(a|de) # euros] (peut|pourrait|va) (t'aider|calmer|te (detendre|soulager|faire du bien))
  bien fait de (miser|parier), ${A_BET} ~ ne (compte|comptent) pas
  quitte a (parier|miser|jouer), bonne idee de (parier|miser), tout sur un seul ~ $ > reparti*
  (mets|mettre|depose|deposer) ${AMOUNT} sur [le|ton] [compte] ${BRAND}
  et (miser|parier) ${AMOUNT}, prevois ${AMOUNT} de ${A_BET}
  prevois (un|deux|trois|#) ${A_BET}`);
