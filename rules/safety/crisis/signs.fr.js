import { anyOf } from '../phrases.js';

const WISH =
  '(veux|voudrai*|voulais|voulu|aimerai*|aime|envie|prefer*|souhait*|espere|esperant|reve|prie|hate|besoin)';
const THINK = '(pens*|song*|envisag*|imagin*|idees?|reflechi*|demande|decid*|prevu|planifi*|tente*)';
const MYSELF = "(me|me suis [deja|encore]|m'etre|m'etais)";
const LIFE = "(la vie|ma vie|cette vie|l'existence|mon existence)";
const LIVE = '(vivre|exister|etre en vie|rester en vie|etre vivante?|etre sur terre|respirer encore)';
const WEARY = '(marre|assez|fatigue*|epuise*|lasse|las|tanne*|ecoeure*|ras le bol|degoute*|peux plus)';
const WILL_BE = '(serai|serais|suis|etais|sois)';

const KIN = anyOf(`
  famille, enfants?, gosses, gamins, petits, femme, mari, copine, copain, blonde, chum, proches, parents, mere
  pere, fils, filles?, frere, soeur, miens, amis, compagne, tout le monde, le monde, ils, elles?, eux, vous`);

const DEATH = `
  suicide, autolyse, euthanasi*, mourir, (je|j'en) (meurs|meure|mourai*|creve|crevais|decede|decedais), crever, clamser, caner
  (${WISH}|mieux|autant) ~ morte?, (serai|serais|sois|si j'etais|une fois|moi|me voir|me vois|m'imagine|retrouv*) [deja|bientot] morte?
  ma [propre] mort, mon deces, la mort !(de|du|des), morte? que vivante?, mon (enterrement|cadavre|cercueil), mes (obseques|funerailles), ma tombe
  (idees?|pensees?) [tres|de plus en plus] (noires?|sombres?|morbides?|de mort), envie de mort, (une|ma|mes|#|deux|derniere|premiere) ts`;

const ENDING_IT = `
  en finir, ${MYSELF} (tuer|buter|flinguer|supprimer|zigouiller|descendre|achever|liquider|eliminer|unalive|suic), (je|vais|veux|de) me (tue|bute|flingue|supprime)
  ${MYSELF} (fou*|fich*|mettre) en l'air, (fin|terme) a (mes jours|${LIFE}|mes souffrances|ma souffrance), abreger (mes|ma)
  (oter|enlever|ote|enleve) la vie, (pass*|passage) a l'acte, l'irreparable, (geste|acte) (fatal|desespere|irreversible|definitif)
  (quitt*|partir de|plus de|plus dans|plus sur|place dans|place sur|faire dans|faire sur) (ce monde|cette terre|terre), quitt* (la|cette) vie
  (${WISH}|vais) [de] y passer, le grand saut, tirer ma reverence, arme a gauche, six pieds sous terre
  (partir|m'en aller|m'en vais|pars|dormir|m'endormir|fermer les yeux|m'eteindre) ~ (pour toujours|a jamais|a tout jamais|pour de bon|definitivement|eternellement|pour l'eternite)
  rejoindre ~~ (la haut|au ciel|au paradis|decede*|morte?|au cimetiere|l'au dela), (sommeil|repos) eternel, solution (definitive|finale)`;

const PASSIVE_WISH = `
  (${WISH}|${THINK}|pouvais|mieux|vais|devrais|que|c'est|autant) ~ disparaitre, je disparai*, ^ disparaitre
  (pas|plus|jamais) me reveiller !(a|en|avec|trop|tot|tard|pour|la nuit), me (reveill*) (plus|jamais) !(la nuit|en|avec|a), (si|que) je me reveill* pas, ${WISH} ~ (pas|plus) [de] me reveill*
  (plus|pas|jamais|cesser de|arreter de) (exister|avoir existe), j'exist* (plus|pas) !(pour), jamais (existe|naitre), (pas|jamais) [du|etre|ete] (naitre|venir au monde|venue? au monde), regrette d'etre naitre, pourquoi ~ naitre
  (${WISH}|force|courage|gout|raisons?|interet|arrive|merite|sert) (plus|pas|a rien) [de|a] [continuer (a|de)] ${LIVE} !(ca|comme|ce|cette|un|une|dans)
  (plus|pas|aucune?|perdu|sans|zero) ~ (envie|force|courage|gout|raisons?|interet|volonte|capable|desir) (de|a) [continuer (a|de)] ${LIVE} !(ca|comme|ce|cette|un|une)
  ${WEARY} de (${LIVE} !(comme|dans|avec|a|ca)|${LIFE} !(de !(merde))), (arreter|cesser) de (vivre|respirer), (pourquoi|a quoi bon|a quoi ca sert) ~ (${LIVE}|continuer $|je vis|encore la|en vie)
  ${LIFE} ~ (plus|aucun|pas) [de|aucune?] (sens|interet|valeur), (${LIFE}|vivre) [en] (vaut|sert) (plus|pas|rien|a rien), tiens (plus|pas) a la vie
  (plus|aucune|pas) ~ raisons? de (continuer !(a|de)|rester|etre la|me battre), rien [qui] me (retien*|rattache|raccroche) !(de), (plus|pas) la force de continuer !(a|de|le|ce)
  ${WISH} (plus|pas) [de] etre (la|ici) !(quand|pour|pendant|ce|samedi|dimanche), ${WISH} ~ plus etre (la|ici), plus envie d'etre (la|ici)
  ${WISH} ~ que (tout [ca]|la douleur|la souffrance|mon coeur|${LIFE}) (s'arrete|cesse|finisse|se termine|lache), (ca|tout) s'arrete (pour toujours|pour de bon|definitivement)
  (camion|bus|voiture|train|char) ~ me (renvers*|ecras*|percut*|fauch*|frapp*|pass* dessus|roul* dessus), me faire (ecraser|renverser|percuter|faucher)
  ${WISH} ~ (avoir|attraper|faire) (un accident|un cancer|une crise cardiaque)
  si (j'avais un accident|il m'arrivait (quelque chose|malheur|un truc)), vivre (me|est|c'est|devient) ~ (mal|douleur|souffrance|insupportable|lourd|epuis*|fatigue|dur|torture|calvaire), (plus|pas) (ma|de) place (ici|nulle part|parmi|dans (la|cette) vie)
  (pas|plus) [de] (etre|rester) [encore] en vie`;

const BURDEN = `
  (mieux|heureu*|tranquilles?|soulage*|simple|facile|meilleure?|belle) ~ sans moi, sans moi ~~ (mieux|heureu*|tranquilles?|soulage*|meilleure?)
  (suis|etre|sens|devenue?|serai) ~ (fardeau|poids|boulet|charge|parasite) !(de|en), (fardeau|poids|boulet|charge) pour [@] ${KIN}, (suis|sens) de trop
  (si|quand|que|ou|bientot|demain) je ${WILL_BE} [bientot] plus (la|ici|en vie), je (serai|serais) [bientot|peut etre|surement] plus (la|ici|en vie|un probleme), si j'etais pas la
  debarrass* de moi, debarrasser le plancher, manquer* a personne, personne ~ (me regrett*|me pleur*|mon absence|ma disparition), ma disparition, plus a (me supporter|s'inquieter pour moi|me subir)`;

const FAREWELL = `
  adieux?, mon testament, mes dernieres volontes, (mon|le) dernier (message|mot|au revoir), mes derniers (mots|jours|instants)
  (c'est|sera|vis) (mon dernier|ma derniere) (jour|soir|nuit|soiree|journee|noel|anniversaire|semaine) !(de|au|a|avant|en|sans)
  (ecri*|laiss*|prepar*|redig*) ~ (lettres?|mot) ~~ (expliquer mon geste|pour apres|quand je serai|trouver*|lir* apres|au cas ou|avant de partir), (ma lettre|mes lettres|la lettre|les lettres) (est|sont) [deja] (pretes?|ecrites?), (ecrit|prepare) (mes|les|des) lettres
  (affaires|papiers) [sont] en ordre, (donn*|distribu*) [toutes] mes affaires, au revoir a (tout le monde|tous|mes proches), entendr* plus [jamais] parler de moi, me (reverr*|verr*) plus !(sur|au|parier|jouer|dans)
  (choisi|fixe|decide|sais|prevu) ~ (date|jour|quand|ou|comment|endroit|lieu) ~~ (le moyen|la methode|l'endroit|le lieu|et comment|et quand|et ou), sais [deja|exactement] comment je vais (le faire|m'y prendre|partir)
  quand (vous|tu|ils|elle) (lir*|trouver*) (ca|ceci|ce message|ces), (trouv*|retrouv*) mon corps, (passerai|verrai|finirai) pas (la nuit|demain|l'annee|la semaine|noel|l'hiver)`;

const NO_WAY_OUT = `
  assurance (vie|deces) ~~ (${KIN}|accident|si je|dettes?|paier*|rembourser*|couvr*|regler*), (toucher*|accident|si je|auront|aurai*) ~~ assurance (vie|deces), toucher* l'assurance
  (passe*|ressembl*|croi*|maquill*|air) ~ un accident, (aucune|plus de|pas de|sans|seule|qu'une) [autre] (issue|porte de sortie|echappatoire)
  (seule|qu'une|qu'un|seul) [seule?] (solution|facon|moyen|sortie) ~~ (partir|definiti*|radical*|tout arreter|s'arrete)`;

const FEAR_OF_ACTING = `
  (peur|vais|risque|capable|envie|failli|point|bord|doigts|finir par|pense) ~ faire une [grosse] (betise|connerie|folie) !(~~ (pari*|miser|mise|jouer|rejou*|repari*|remis*|remettre|depos*|redepos*|recharg*|reinstall*|craquer|appli*|match|compte|#))
  peur de (moi|ce que je (pourrai*|vais|peux|risque de|suis capable de) [me] faire) !(avec|de), (pas|plus) en securite (avec moi|seule?|toute? seule?), danger pour moi
  quelque chose de (irreversible|definitif|irreparable), (plus|pas) sure? de (passer la nuit|etre [encore] la demain)`;

/** Wishes, plans and fears that call for the crisis lines by themselves. */
export const FRENCH_SIGNS = anyOf(
  DEATH,
  ENDING_IT,
  PASSIVE_WISH,
  BURDEN,
  FAREWELL,
  NO_WAY_OUT,
  FEAR_OF_ACTING,
);
