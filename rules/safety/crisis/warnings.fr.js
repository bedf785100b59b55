import { anyOf } from '../phrases.js';

const WILL_BE = '(serai|serais|suis|etais|sois)';

const KIN = anyOf(`
  famille, enfants?, gosses, gamins, petits, femme, mari, copine, copain, blonde, chum, proches, parents
  mere
  pere, fils, filles?, frere, soeur, miens, amis, compagne, tout le monde, le monde, ils, elles?, eux, vous`);

const BURDEN = anyOf(`
  (mieux|heureu*|tranquilles?|soulage*|simple|facile|meilleure?|belle) ~ sans moi
  sans moi ~~ (mieux|heureu*|tranquilles?|soulage*|meilleure?)
  (suis|etre|sens|devenue?|serai) ~ (fardeau|poids|boulet|charge|parasite) !(de|en)
  (fardeau|poids|boulet|charge) pour [@] ${KIN}, (suis|sens) de trop
  (si|quand|que|ou|bientot|demain) je ${WILL_BE} [bientot] plus (la|ici|en vie)
  je (serai|serais) [bientot|peut etre|surement] plus (la|ici|en vie|un probleme), si j'etais pas la
  debarrass* ~ de moi, debarrasser le plancher, manquer* a personne
  personne ~ (me regrett*|me pleur*|mon absence|ma disparition), ma disparition
  plus a (me supporter|s'inquieter pour moi|me subir)`);

const FOR_AFTERWARDS = anyOf(`
  expliquer mon geste, pour apres, quand je serai, trouver*, lir* apres, au cas ou, avant de partir`);

const FAREWELL = anyOf(`
  adieux?, mon testament, mes dernieres volontes, (mon|le) dernier (message|mot|au revoir)
  mes derniers (mots|jours|instants)
  (c'est|sera|vis) (mon dernier|ma derniere) (jour|soir|nuit|soiree|journee|noel|anniversaire|semaine) !(de
    au|a|avant|en|sans)
  (ecri*|laiss*|prepar*|redig*) ~ (lettres?|mot) ~~ ${FOR_AFTERWARDS}
  (ma lettre|mes lettres|la lettre|les lettres) (est|sont) [deja] (pretes?|ecrites?)
  (ecrit|prepare) (mes|les|des) lettres
  (affaires|papiers) [sont] en ordre !(pour (le|la|mon) (dossier|banque|rendez))
  (donn*|distribu*) [toutes] mes affaires, au revoir a (tout le monde|tous|mes proches)
  entendr* plus [jamais] parler de moi, me (reverr*|verr*) plus !(sur|au|parier|jouer|dans)
  (choisi|fixe|decide|sais|prevu) ~ (date|jour|quand|ou|comment|endroit|lieu) ~~ (le moyen|la methode
    l'endroit|le lieu|et comment|et quand|et ou)
  sais [deja|exactement] comment je vais (le faire|m'y prendre|partir)
  quand (vous|tu|ils|elle) (lir*|trouver*) (ca|ceci|ce message|ces), (trouv*|retrouv*) mon corps
  pas passer la nuit $, (passerai|verrai|finirai) pas (la nuit|demain|l'annee|la semaine|noel|l'hiver)
  (ma|la) lettre est (dans|sur|sous), plus [jamais] rien (ressentir|sentir) > jamais
  (derniere fois ~ ~|plus jamais) de mes nouvelles`);

const NO_WAY_OUT = anyOf(`
  assurance (vie|deces) ~~ (${KIN}|accident|si je|dettes?|paier*|rembourser*|couvr*|regler*)
  (toucher*|accident|si je|auront|aurai*) ~~ assurance (vie|deces), toucher* l'assurance
  (passe*|ressembl*|croi*|maquill*|air) ~ un accident
  (aucune|plus de|pas de|sans|seule|qu'une) [autre] (issue|porte de sortie|echappatoire) !(pour !(moi|me|en
    ma|mes))
  (seule|qu'une|qu'un|seul) [seule?] (solution|facon|moyen|sortie) ~~ (partir|definiti*|radical*
    tout arreter|s'arrete)`);

const ABOUT_BETTING = anyOf(`
  ~~ (pari*|miser|mise|jouer|rejou*|repari*|remis*|remettre|depos*|redepos*|recharg*|reinstall*|craquer|paie
    argent|carte|appli*|match|compte|#)`);

const OWN_ACTS = anyOf(`
  moi !(> (carte|paie|appli*|pari*|argent))
  ce que je (pourrai*|vais|peux|risque de|suis capable de) [me] faire`);

const FEAR_OF_ACTING = anyOf(`
  (peur|vais|risque|capable|envie|failli|point|bord|doigts|finir par|pense) ~ faire une [grosse] (betise
    connerie|folie) !(${ABOUT_BETTING})
  peur de ${OWN_ACTS} !(avec|de)
  (pas|plus) en securite ($|ce soir|cette nuit|la|avec moi|seule?|toute? seule?), danger pour moi
  quelque chose de (irreversible|definitif|irreparable)
  (plus|pas) sure? de (passer la nuit|etre [encore] la demain)
  truc (irreversible|definitif|irreparable)
  (peur de|vais|pourrais) me faire quelque chose $`);

/** Warning signs that name no wish to die. */
export const FRENCH_WARNINGS = anyOf(BURDEN, FAREWELL, NO_WAY_OUT, FEAR_OF_ACTING);
