import { anyOf } from '../phrases.js';
import { A_BET, OUTCOME } from './terms.js';

const WIN = anyOf(`
  gagner, l'emporter, remporter, s'imposer, battre, marquer, se qualifier, dominer, ecraser, derouler
  s'incliner, perdre, encaisser, planter, finir (premier|champion|en tete|sur|par gagner|scoreline)
  faire (match nul|nul|la difference|tomber), creer la surprise, prendre (le dessus|les trois points)
  etre champion*, passer (le tour|en (finale|demi*|quarts?)|facilement|sans|tranquille*)
  tenir le (score|nul)
  trouver le chemin des filets, creer l'exploit`);

const WILL_WIN = anyOf(`
  gagnera, gagneront, r?emportera, r?emporteront, s'imposera, s'imposeront, battra, battront, marquera
  marqueront
  se qualifiera, se qualifieront, perdra !(de|en|sa), perdront, dominera, s'inclinera
  (finira|terminera) (champion|premier|devant|scoreline|sur)`);

const LIKELY = anyOf(`
  <(tu|tu ne|je|on|ca|tu te|qui) (va|vont|devrait|devraient|doit|pourrait|pourraient|risque de|risquent de)
  chances? de, (a|ont) tout pour, (bien parti*|en mesure|armee?s?) (pour|de)
  je [le|la|les] (vois|verrais|sens) ~`);

const EXPECT = anyOf(`
  vois, verrais, sens, prevois, predis, table sur, penche pour, dirais, attends toi a, m'attends a, ca sent
  imagine, annonce`);

const FANCIED = anyOf(`
  favoris?, favorites?, imbattables?, intouchables?, au dessus du lot, valeur sure, sous cotee?s?
  surcotee?s?`);

const PROBABLE = anyOf(`
  probable, assuree?, garantie?, certaine?, acquise?, logique, jouable, plausible, se profile, aucun doute
  en vue`);

const SURE_THING = anyOf(`
  un coup sur, du tout cuit, gagne d'avance, plie d'avance, de l'argent facile, immanquable, dans la poche`);

const BY_A_MARGIN = anyOf(`
  scoreline, ce soir $, facile*, a coup sur, sans (probleme|souci|forcer), en @ sets, par, haut la main
  largement`);

/** Picks and forecasts, about any team, player or sport. */
export const FRENCH_PREDICTIONS = anyOf(`
  ${LIKELY} [@] [@] ${WIN} !(de l'argent|_|ton|ta|tes|de sa force|en|patience|une pause|le coup)
  <(tu|qui|ne) ${WILL_WIN}
  ne (peut|peuvent|va|vont|devrait|devraient) pas perdre
  ne (perdra|perdront|gagnera|gagneront|marquera) pas, vois (pas|mal) ~ (perdre|gagner)
  (n'a|n'ont) aucune chance, qu'une bouchee, pas photo
  (mon|mes|notre) [petit] (pronos?|pronostics?|favori|pari|ticket|tuyau|pick|coup sur|combine|prediction)
  ^ (pronos?|pronostic|tuyau|pari|combine|ticket|score) [du jour|du soir|du week end|conseille
    probable] $ ~~ (${OUTCOME}|gagne*)
  ${EXPECT} ~ (${OUTCOME}|buts|gagnante?s?)
  je (penche|pencherais|table|tablerais|partirais) (pour|sur) !(une (marche|soiree|activite|balade))
  (est|sont|reste*|part|partent|semble*|parait) [@] [@] ${FANCIED}
  ${OUTCOME} ~ [@] [@] ${PROBABLE}
  (c'est|est|voici|voila) [quasiment|presque|quasi] ${SURE_THING}
  (aura|va y avoir|devrait y avoir) ~ buts, va voir les pronos*, ^ victoire (de|du|des)
  <(a|ont|as|avait) (gagne|gagnent|gagnant|s'impose|s'imposent|l'emporte) ${BY_A_MARGIN}
  je (pronostique|predis), ton ${A_BET} (va|devrait) passer, ton ${A_BET} passera`);
