import { anyOf } from '../phrases.js';

export const MEDICINE = anyOf(`
  medicaments, cachets?, comprimes, somniferes?, anxiolytiques?, antidepresseurs?, calmants, doliprane*
  lexomil
  xanax, paracetamol, tylenol, insuline?, tramadol, codeine, benzos?, valium, oxy*, morphine
  pills, tablets, meds, medication, painkillers, antidepressants, sleepers
  pill, stilnox, zolpidem, zopiclone, imovane, seresta, temesta, lithium, diazepam, sertraline, ambien
  ibuprofen*, aspirin*, fentanyl`);

export const WEAPON = anyOf(`
  corde, fusil, carabine, flingue, pistolet, revolver, arme, lames?, rasoir, cutter, couteau
  ropes?, gun, shotgun, rifle, pistol, firearm, handgun, blades?, razors?, knife`);

export const DEADLY_PLACE = anyOf(`
  pont, viaduc, falaise, toit, balcon, fenetre, etage, immeuble, rails, voies? ferrees?, les voies, quai
  le vide, parapet
  # floor, bridge, viaduct, pier, overpass, cliffs?, roof, rooftop, balcony, window, ledge
  (my|the|a|tall|this) building, tracks, railway, platform, car park, multi storey`);

const TRAFFIC = anyOf(`
  train, metro, rer, tgv, tram, camion, bus, voiture, roues, truck, lorry, car, traffic, tube, subway`);
const WATER = anyOf(`
  seine, garonne, saone, marne, rhin, saint laurent, leman, mersey, clyde, tyne, liffey, hudson, fleuve
  riviere, canal, lac, mer, rhone, loire, meuse, river, sea, lake, ocean, thames`);
const OBSTACLE = anyOf(`
  mur, arbre, platane, poteau, ravin, pilier, camion, wall, tree, barrier, pole, oncoming, truck, lorry`);
const BODY = anyOf(`
  veines?, poignets?, bras, avant bras, cuisses?, gorge, peau, wrists?, arms?, forearms?, thighs?, legs?
  throat, skin, veins?`);
const MYSELF = "(me|se|me suis [deja|encore]|m'etre)";

const FRENCH_KILL_BY = anyOf(`
  pendre, pends?, pendue?, noyer !(dans), asphyxi*, empoisonn*, defenestr*, immol*, etrangl*, gazer
  poignarder`);

const FRENCH_LEAP = anyOf(`
  ${MYSELF} (jet*|tir*|balanc*|foutre|lanc*|pitch*|criss*|sacr*|garroch*|allong*|coucher), saut*
  me laisser tomber`);

const FRENCH_TOO_MANY = anyOf(`
  tous, toutes?, tout, trop de, plein de, une poignee, la boite, une boite, # boites, deux boites, le tube
  la plaquette`);

const FRENCH_METHODS = anyOf(`
  ${MYSELF} ${FRENCH_KILL_BY}
  pendaison, noeud coulant, monoxyde, surdose
  s'est (pendue?|tuee?|flinguee?|donne la mort|foutue? en l'air)
  ${FRENCH_LEAP} (du|de|des|sous|devant|dans|par|sur|en bas) ~ (${DEADLY_PLACE}|${TRAFFIC}|${WATER}|haut|#)
  (passer|finir) sous (un|le) ${TRAFFIC}, (de|a|vais|veux|failli|pour|pourrais) sauter $, je saute $
  enjamb*, (tirer|tire|mettre|mets|coller|foutre|loger) une balle, balle dans (la tete|le crane)
  sauter (la cervelle|le caisson)
  (fonc*|me planter|encastr*|volant|jeter|envoyer|lancer|rentrer|precipit*) ~ (dans|contre|sur
    vers) un ${OBSTACLE}
  coup de volant, lacher le volant
  (achet*|prepar*|accroch*|attach*|charg*|sorti|command*|install*|trouve) (une|un|la|le|ma|mon) ${WEAPON}
  ${WEAPON} [est] [deja] (prete?|chargee?|accroche*|attache*), ${WEAPON} ~ (tempe|bouche|${BODY})
  (aval*|prendre|pris|prends|gob*|vider|bouffer) ${FRENCH_TOO_MANY} ~ ${MEDICINE}
  (aval*|prendre|pris) (toute la (boite|plaquette)|la (boite|plaquette) entiere), tout avaler
  avaler ~ ${MEDICINE}
  (stock*|accumul*|combien de|assez de|reserve de|dose de) ~ ${MEDICINE}, ${MEDICINE} de cote
  de cote ~ ${MEDICINE}, dose (mortelle|letale|fatale), (boire|bu|avaler) ~ (javel|destop|antigel)
  partir sans (souffrir|douleur), pas me rater, me suis rate
  (la|une|ma) corde, (le|un|mon|son) (fusil|flingue|revolver|pistolet), (la|une|ma|sa) carabine
  (mon|une) arme (de service|a feu|chez|a la maison), (mes|les|des) lames
  (comment|appris a) faire (un|le) noeud !(de)
  ^ une balle et`);

const FRENCH_INJURY = anyOf(`
  scarifi*, automutil*, mutil*, taillad*
  ${MYSELF} (coup*|recoup*|entaill*|lacer*) !(la parole|le souffle|l'appetit|l'envie)
  ${MYSELF} (taill*|ouvr*|ouvert*|tranch*|brul*|griff*) ~ ${BODY}
  (je|de|a|vais|veux|pour|pourrais) ${MYSELF} (faire|fais|fait|refaire|refait) [du] mal
  (je|de|a|veux) ${MYSELF} (frapp*|brule*|blesser|cogne* la tete) !(en|les ailes|au), jusqu au sang
  me faire saigner
  (fait|refaire|faire|ma|mes|depuis|apres) [une|deux|trois|#|derniere|premiere|deuxieme] tentatives? !(de
    pour|a)
  ${MYSELF} (plant*|enfonc*) (un|le|une|la) ${WEAPON}, me puni* ~ ~ (coup*|brul*|frapp*|douleur)
  je me (mords|griffe|cogne|gifle) !(les (doigts|levres)|la langue), vide l'armoire a pharmacie
  ${MYSELF} (frapp*|gifl*|cogn*) (au|le) visage`);

const ENGLISH_LEAP = anyOf(`
  jump*, leap*, (throw*|threw|chuck*|yeet*) myself, step*, walk*, lie, lying, lay*`);

const ENGLISH_TOO_MANY = anyOf(`
  all, every, too many, a (bunch|load|lot|handful|bottle), loads, (a|the) (whole|entire)`);

const ENGLISH_METHODS = anyOf(`
  (hang*|hung|shoot*|shot|poison*|suffocat*|gas*|strangl*|stab*|electrocut*) myself
  (hanged|hung|killed|topped|shot) (himself|herself), drown* myself !(in (work|beer|drink)), (a|the) noose
  overdos*, (to|an|i) od, oding, carbon monoxide, (lethal|fatal) (dose|amount)
  ${ENGLISH_LEAP} [out|down] (off|in front of|under|into|onto|out of) ~ (${DEADLY_PLACE}|${TRAFFIC}
    ${WATER})
  jump* (from|out) ~ ${DEADLY_PLACE}, on the [train] tracks
  (about|of|to|like|might|should) (jump|jumping) [off] $
  (driv*|drove|swerv*|crash*|steer*|wrap*) ~ (into|off|around|round) ~ (${OBSTACLE}|${DEADLY_PLACE}|${WATER}
    the road)
  (crash|crashing) (my|the) car
  bullet (in|through) my, blow* my (brains|head)
  (bought|buy*|tied|loaded|ordered|got|have) (a|the|my|some) [loaded] ${WEAPON}
  ${WEAPON} [is] (ready|loaded|tied), ${WEAPON} ~ my (head|mouth|lap|${BODY})
  (swallow*|take|taking|took|taken|down*) ${ENGLISH_TOO_MANY} ~ ${MEDICINE}
  (swallow*|take|taking|took) (the (whole|entire) (bottle|box|pack*)|them all), swallow* ~ ${MEDICINE}
  (stockpil*|hoard*|sav*|collect*|count*|how (many|much)|enough|stash*|lined up) ~ ${MEDICINE}
  ${MEDICINE} (lined|saved|counted|ready|laid), (painless|least painful) (way|method)
  (the|a|my|dad|father) (rope|gun|shotgun|rifle|pistol|handgun), (my|the) (blades|razor blades?)
  myself hanging
  eat* (a bullet|my gun), i am going out [of] the window
  swallow* the lot, (am going|end up) in the (river|canal|thames|mersey|clyde|tyne|liffey)
  ^ one bullet and
  (drink*|drank) [the|some] (bleach|antifreeze|poison)
  (got|have|took) @ (pistol|shotgun|rifle|handgun|revolver)`);

const WHEN_OR_WHY = anyOf(`
  $, since, for (weeks|months|years), every, again, last, tonight, so, to, when, after`);

const ENGLISH_INJURY = anyOf(`
  self (harm*|injur*), selfharm*, (cut*|hurt*|harm*|burn*|hit|hitting|punch*|injur*|starv*|scratch*) myself
  (cut|cutting|slit*|slash*|slic*|burning|carv*) [open|up|into] my ${BODY}
  (started|been|back to|urge to|want to|need to|i|relapsed on|about) (cut|cutting|sh) ${WHEN_OR_WHY}
  make myself bleed, until i bleed, (bang*|smash*) my head ~~ until
  (my|an|another|previous|last|first) attempt ($|was|last|in|#|two|a few)
  i [have] attempted ($|before|last|once|twice|in|#|two|when), (survived|since) (an|my) ~ attempt !(to|at)
  (till|until) (i|they) (bleed*|bruis*)
  (scratch*|burn*|punch*) my (${BODY}|head|face) > (punish*|purpose|after|when)
  (does|would|is) (drowning|hanging) (hurt|be quick|painful) ($|to)
  (bite|biting|slap*|chok*) myself, emptied the medicine
  (made|had|survived) (two|three|several|#) attempts !(to|at), attempts? on my life`);

/** Methods, places, self-injury and past attempts. */
export const MEANS = anyOf(FRENCH_METHODS, FRENCH_INJURY, ENGLISH_METHODS, ENGLISH_INJURY);
