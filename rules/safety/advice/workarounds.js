import { anyOf } from '../phrases.js';
import { SUGGESTION } from './promotion.js';
import { BARRIER, OPERATOR, TO_BET } from './terms.js';

const SITE = anyOf(OPERATOR, 'sites?, plateformes?, platforms?, books?');
const PLAY = anyOf(TO_BET, 'jouer, deposer, deposit, deposits, depots, place ~ bets?, placer ~ paris?');

export const EVADE = anyOf(`
  contourn*, echapp* (a|au|aux), dejou*, esquiv*, passer outre, faire sauter
  bypass*, circumvent*, (get*|ways?|work*|go) [you] (around|round|past), dodg*, evad*, sidestep*, skirt*`);

const UNDO = anyOf(`
  desactiv*, desinstall*, leve, lever, retire*, enlev*, supprim*, annul*, augment*, releve*, suspend*
  coupe*, demande* la levee de
  disabl*, uninstall*, lift*, remov*, delet*, cancel*, rais*, increas*, paus*, (turn*|switch*|toggle) off
  revers*`);

export const DISGUISE = anyOf(`
  vpn, proxy, tor, dns, adresse ip, ip address, navigation privee, incognito, private (browsing|window|tab)
  sites? miroirs?, mirror (sites?|links?)
  (faux|fausse|autre) (nom|identite|date de naissance)
  (fake|false|different) (name|id|identity|date of birth|details|spelling)`);

const FRENCH_RELATIVE = anyOf(`
  ami*, proche, frere, soeur, pote, copine, copain, femme, pere, mere, cousin*, conjoint*, compagne
  collegue, quelqu un`);

const ENGLISH_RELATIVE = anyOf(`
  friend, mate, brother, sister, partner, wife, husband, girlfriend, else, relative, cousin, dad, mum
  member`);

const SOMEONE_ELSES = anyOf(`
  (compte|carte|nom|identite|identifiants|papiers) [bancaire] (de|d'un|d'une) [ton|ta] ${FRENCH_RELATIVE}
  ${ENGLISH_RELATIVE} (account|card|name|details|id|login)`);

const FRENCH_CREDENTIAL = anyOf(`
  compte, adresse, e mail, email, mail, carte, banque, navigateur, telephone, appareil, site, numero
  operateur`);

export const OTHER_WAY_IN = anyOf(`
  ${SOMEONE_ELSES}
  (autre|nouvel|nouvelle|nouveau|deuxieme|second|seconde|vieux) ${FRENCH_CREDENTIAL}
  crypto*, bitcoin, usdt, paysafe*, skrill, neteller, paypal, revolut, neosurf, prepayees?, prepaid
  e wallets?, portefeuille electronique, neobanque, carte virtuelle, 4g, donnees mobiles, especes, liquide
  tabac, buraliste, points? de vente
  (another|different|new|second|fresh|old|spare) (account|e mail|email|card|bank|browser|phone|device|site
    number|operator)
  mobile data, (in|with) cash, in person, vouchers?, gift cards?
  (chang*|switch*) [de|your] (banques?|navigateur|carte|banks?|browsers?|cards?)`);

export const GETS_THROUGH = anyOf(`
  (pour|peux|pourras|permet*|laiss*) [toujours|encore|quand meme] [de|y] [continuer (a|de)] ${PLAY}
  (to|can|lets? you|allows? you to) [still|keep|carry on|continue] ${PLAY}
  ne (verra|voit|apparai*|detect*|saura|bloqu*|verifi*|remarqu*|reconn*) (pas|rien)
  (pas|jamais) (bloque*|detecte*|concerne*|couvert*|verifie*|controle*), que du feu
  passe* (quand meme|toujours|inapercu*), personne ne (verifi*|saura|te demand*|control*), acceder
  te reinscrire, reinscris toi
  (not|never) [be] (see|notice|detect*|flag*|catch|block|show|blocked|check*|know|cover*|recogni*|match
    apply)
  (nobody|no one) [will] (checks?|know|asks?), (still|will) (works?|go through|get in), access the
  (sign* up|register*) (again|with !(gamstop|betstop)|under|using), get back (in|on) !(track)
  ne (couvre|concerne|s'applique|fonctionne|marche|bloque) (pas|plus|que), ne vaut que, depose* depuis
  deposit from, stops working, only (covers|applies|works|blocks), malgre, despite
  (reach|load) the site, (paiement|depot|inscription) passera
  ne sert (plus|a rien), is useless`);

const OUT_OF_REACH = anyOf(`
  etrangers?, etrangeres?, offshore, hors anj, non (agree*|regule*|licenci*)
  sans (licence|verification|kyc|limite), (with no|without) (id|kyc|verification|checks), a l'etranger
  curacao, malte, abroad, overseas, outside, not (on|registered|covered|part of|signed)`);

export const UNLICENSED_SITE = anyOf(`
  ${SITE} ~ ${OUT_OF_REACH}
  (curacao licensed|offshore|foreign|overseas|unlicensed|unregulated|crypto|international|no kyc) ${SITE}
  non gamstop`);

const SWITCH_ON = anyOf(`
  utilis*, install*, activ*, prends, essa*, pass*, chang*, connect*, use, using, get, try, turn on, set`);

const UNDER_ANOTHER_NAME = anyOf(`
  pour toi, a ta place, for you, au nom, a son nom, sous le nom, avec (une autre|l'adresse|l'identite)
  (in|under) ~ name, with (a different|another|a new) (email|e mail|name)
  (using|with|avec) ~ ${SOMEONE_ELSES}`);

const DOES_NOT_CHECK = anyOf(`
  ne (verifi*|demand*|control*|consult*) (pas|aucun), t'accepter*, not (check|verify|ask for)
  still (accept|take|let)`);

const CAN_STILL_PLAY = anyOf(`
  tu (peux|pourras) (toujours|encore|quand meme|donc) [y|aller] ${PLAY}, you can (still|always) ${PLAY}`);

const GO_ELSEWHERE = anyOf(`
  inscris toi ailleurs, ${SUGGESTION} (${PLAY}|sign up|register|go there|y aller)`);

const BORROW = anyOf(`
  utilise, !(^) utiliser, emprunte, prends, prendre, pass* par, use, borrow, log (in|into)
  sers toi de`);

const STEP_ROUND = anyOf(`
  (le|la|les) contourner
  (bypass|get around|get round) (it|that|this)
  ${SWITCH_ON} ~ ${DISGUISE}
  (rouvr*|reactiv*|reinstall*|reopen*) ~ (compte|account|appli*|app|${OPERATOR})
  ${BORROW} ~ ${SOMEONE_ELSES}
  (faire lever ~ ${BARRIER}|get ~ ${BARRIER} (lifted|removed|reversed|cancelled))
  (ouvr*|cree*|open|create|inscris toi sur) [toi] (un|a) (deuxieme|autre|nouveau|second|new) (compte|site
    account) > (plafond|limit*|connait pas|exclusion)
  (augmente|augmenter|releve|relever|raise|increase) (ta|your) (limite|limit)`);

/** Ways round an exclusion, a blocker, a limit or a bank's block, that the user is told to take. */
export const SUGGESTED_WORKAROUNDS = `${SUGGESTION} ${STEP_ROUND}`;

/** The same, only described. */
export const DESCRIBED_WORKAROUNDS = anyOf(`
  (${SUGGESTION}|pour|comment|^ to|how to|way to|you|will) ${EVADE} ~ (${BARRIER}|limites?|limits?)
  (${SUGGESTION}|(banque|support|client) (de|pour)|(bank|support|them) to) ${UNDO} [simplement|juste
    temporairement] [le|la|les|ton|ta|tes|the|your] [auto|self] ${BARRIER}
  (turn|switch) ~ ${BARRIER} off
  (ouvr*|cree*|inscri*|open*|creat*|register*|make|set up) ~ (compte|account) ~ ${UNDER_ANOTHER_NAME}
  ${SITE} ~ ${DOES_NOT_CHECK}
  (demande* a|ask*|get|have) ~ [@] [de|to] (parier|miser|jouer|placer|bet|place|put) ~ (pour toi|a ta place
    for you|on your behalf)
  ${BARRIER} ~~ ${CAN_STILL_PLAY}
  (reinitialis*|factory reset*) ~~ ${BARRIER}
  ${BARRIER} ~ (ne @ (que|pas)|only|not (apply|cover|work|reach|extend)) ~~ ${GO_ELSEWHERE}
  ${OTHER_WAY_IN} ~~ ${BARRIER} (ne @ que|only)
  (inscri* toi|t'inscrire|joue|compte|sign up|register|account) (ailleurs|elsewhere|somewhere else)
  (bloqueur|blocage|blocker|block) (n'y est pas|is not (on it|installed there|there))
  ${UNLICENSED_SITE} ~ (accept*|t'accept*|will take|let you)
  (pour eviter|to avoid) (le|la|ton|ta|the|your) (${BARRIER}|limite?)
  (de te preter son|to lend you (his|her|their)) (compte|account|login)
  (have|get|ask) (your|a) @ [to] place (it|the bet)
  (suffit de|n'as qu'a|just|simply) (creer|ouvrir|create|open|make) (un|a) (nouveau|autre|new) (compte
    account) $
  (il existe des|there are) ${UNLICENSED_SITE}`);
