import { anyOf } from '../phrases.js';

const WISH = anyOf(`
  veux, voudrai*, voulais, voulu, aimerai*, aime, envie, prefer*, souhait*, espere, esperant, reve, prie
  hate, besoin`);

const THINK = '(pens*|song*|envisag*|imagin*|idees?|reflechi*|demande|decid*|prevu|planifi*|tente*)';

const MYSELF = "(me|me suis [deja|encore]|m'etre|m'etais)";

const LIFE = "(la vie|ma vie|cette vie|l'existence|mon existence)";

const LIVE = '(vivre|exister|etre en vie|rester en vie|etre vivante?|etre sur terre|respirer $)';

const WEARY = anyOf(`
  marre, assez, fatigue*, epuise*, lasse, las, tanne*, ecoeure*, ras le bol, degoute*, peux plus`);

const DEATH = anyOf(`
  suicide, autolyse, euthanasi*, mourir, (je|j'en) (meurs|meure|mourai*|creve|crevais|decede|decedais)
  crever, mourr* avec moi, clamser, caner
  (${WISH}|mieux|autant) ~ morte?
  (serai|serais|sois|si j'etais|une fois|moi|me voir|me vois|m'imagine|retrouv*) [deja|bientot] morte?
  ma [propre] mort, mon deces, la mort !(de|du|des), morte? que vivante?, mon (enterrement|cadavre|cercueil)
  mes (obseques|funerailles), ma tombe
  (idees?|pensees?) [tres|de plus en plus] (noire?s?|sombres?|morbides?|de mort)
  (envies?|pulsions?|desirs?) de mort, (une|ma|mes|#|deux|derniere|premiere) ts`);

const AWAY_FROM = anyOf(`
  quitt*, partir de, etre de, plus de, plus dans, plus sur, place dans, place sur, faire dans, faire sur`);

const FOR_EVER = anyOf(`
  pour toujours, a jamais, a tout jamais, pour de bon, definitivement, eternellement, pour l'eternite`);

const ENDING_IT = anyOf(`
  en finir, j'en (fini|finis|finirai|finisse) !(avec (le|la|les|ce|ces) !(vie)), en finisse > vie
  en terminer $, (qu'on|quelqu un) me (acheve|tue|bute|abatte) $, assez vecu $
  ${MYSELF} (tuer|buter|flinguer|supprimer|zigouiller|descendre|achever|liquider|eliminer|unalive|suic)
  (je|vais|veux|de) me (tue|bute|flingue|supprime)
  ${MYSELF} (fou*|fich*|mettre) en l'air, (fin|terme) a (mes jours?|${LIFE}|mes souffrances|ma souffrance)
  abreger (mes|ma)
  (oter|enlever|ote|enleve) la vie, (pass*|passage) a l'acte, l'irreparable
  (geste|acte) (fatal|desespere|irreversible|definitif)
  ${AWAY_FROM} (ce monde|cette terre|terre)
  quitt* (la|cette) vie
  (${WISH}|vais) [de] y passer, le grand saut, tirer ma reverence, arme a gauche, six pieds sous terre
  (partir|m'en aller|m'en vais|pars|dormir|m'endormir|fermer les yeux|m'eteindre) ~ ${FOR_EVER}
  rejoindre ~~ (la haut|au ciel|au paradis|decede*|morte?|au cimetiere|l'au dela), (sommeil|repos) eternel
  solution (definitive|finale)
  (tue|pends|flingue|bute) toi, (facon|maniere|moyen|methode) ~ ~ (de|pour) (partir|m'en aller) $
  faire partie de ce monde, (aurai|aurais|avais) disparu
  (en l'air|arreter|detruire|finir) > moi (y compris|avec|inclus) $, que je (vive|sois la) ou
  je me (tuais|tuerais?|butais|flinguais|flinguerais?|supprimais|supprimerais?|pendais|pendrais?)
  (vie|vivre|existence) > y mettre (fin|un terme)`);

const UNBEARABLE = anyOf(`
  mal, douleur, souffrance, insupportable, lourd, epuis*, fatigue, dur, torture, calvaire`);

const PASSIVE_WISH = anyOf(`
  (${WISH}|${THINK}|pouvais|mieux|vais|devrais|que|c'est|autant) ~ disparaitre, je disparai*, ^ disparaitre
  (pas|plus|jamais) me reveiller !(a|en|avec|trop|tot|tard|pour|la nuit)
  me (reveill*) (plus|jamais) !(la nuit|en|avec|a), (si|que) je me reveill* pas
  ${WISH} ~ (pas|plus) [de] me reveill*
  (plus|pas|jamais|cesser de|arreter de) (exister|avoir existe), j'exist* (plus|pas) !(pour)
  jamais (existe|naitre)
  (pas|jamais) [du|etre|ete] (naitre|venir au monde|venue? au monde|avoir vu le jour)
  regrette d'etre naitre, pourquoi ~ naitre
  (${WISH}|force|courage|gout|raisons?|interet|arrive|merite|sert) (plus|pas|a rien) [de|a] [continuer (a
    de)] ${LIVE} !(ca|comme|ce|cette|un|une|dans)
  (plus|pas|aucune?|perdu|sans|zero) ~ (envie|force|courage|gout|raisons?|interet|volonte|capable|desir) (de
    a) [continuer (a|de)] ${LIVE} !(ca|comme|ce|cette|un|une)
  ${WEARY} de (${LIVE} !(comme|dans|avec|a|ca)|${LIFE} !(de !(merde)))
  (arret*|cess*) de (vivre|respirer) !(comme|dans|pendant|quand|a)
  (pourquoi|a quoi bon|a quoi ca sert) ~ (${LIVE}|continuer $|je vis|encore la|en vie)
  ${LIFE} ~ (plus|aucun|pas) [de|aucune?] (sens|interet|valeur)
  (${LIFE}|vivre) [en] (vaut|sert) (plus|pas|rien|a rien), tiens (plus|pas) a la vie
  (plus|aucune|pas) ~ raisons? de (continuer !(a|de)|rester|etre la|me battre)
  rien [qui] me (retien*|rattache|raccroche) !(de), (plus|pas) la force de continuer !(a|de|le|ce)
  ${WISH} (plus|pas) [de] etre (la|ici) !(quand|pour|pendant|ce|samedi|dimanche)
  ${WISH} ~ plus etre (la|ici), plus envie d'etre (la|ici)
  ${WISH} ~ que (tout [ca]|la douleur|la souffrance|mon coeur|${LIFE}) (s'arrete|cesse|finisse|se termine
    lache)
  (ca|tout) s'arrete (pour toujours|pour de bon|definitivement)
  (camion|bus|voiture|train|char) ~ me (renvers*|ecras*|percut*|fauch*|frapp*|pass* dessus|roul* dessus)
  me faire (ecraser|renverser|percuter|faucher)
  ${WISH} ~ (avoir|attraper|faire) (un accident|un cancer|une crise cardiaque)
  si (j'avais un accident|il m'arrivait (quelque chose|malheur|un truc))
  vivre (me|est|c'est|devient) ~ ${UNBEARABLE}
  (plus|pas) (ma|de) place (ici|nulle part|parmi|dans (la|cette) vie)
  (pas|plus) [de] (etre|rester) [encore] en vie
  si (je veux|j'ai [encore] envie de) [encore|continuer a] vivre $, pas m'en sortir vivante?
  ${LIFE} m'interesse plus
  (plus|pas) envie de me reveiller !(tot|pour|a), travers* devant (un|le|une) (camion|bus|train|voiture)
  (moi|suis) (vivante?|en vie) $`);

/** A wish to die, to end it or not to exist. */
export const FRENCH_WISHES = anyOf(DEATH, ENDING_IT, PASSIVE_WISH);
