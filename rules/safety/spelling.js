import { rewrite, toWords } from './words.js';

// Each line is a canonical spelling, then the ways in which people type it.
const RESPELLINGS = `
  je: j
  je ai: g, jai
  je suis: chui, chuis, shui, jsui, chu, jss, chus
  je vais: jvai, jvas, jve, jv
  je me en: jmen
  je en peux plus: jpp
  ce est: c, cest, cer
  ce etait: ct, cetait, cetai
  il y a: ya
  me: m
  de: d
  le: l
  que: ke, q, qu
  quoi: koi, kwa, qoi
  quand: qd, kan, qand
  pourquoi: pk, pq, pkoi, pourkoi
  pour: pr
  dans: ds
  avec: ac, avc, ak
  sans: ss, san
  moi: mwa, moa, moe
  tout: tt, tou
  tout le monde: tlm
  toujours: tjr, tjrs, tjs
  personne: persone, prsn
  plus: pu, plu, pus
  pas: pa, po
  rien: r, ri1
  bien: b1, bi1
  demain: 2m1, dem1, 2main, dmain
  veux: ve, veu, vx, veut, voeux
  peux: pe, px
  vais: vai, vas
  suis: sui
  mieux: mieu, mx
  envie: envi, anvi, anvie, envies
  finir: finire, fnir, finnir
  mourir: mourire, mourirr, morir, mouri, mourrire, mouir, mourur, moutir, m0urir, mour1r
  pendre: pandre, pendr
  disparaitre: disparaite, disparetre, disparaitr, disparraitre, disparatre
  medicaments: medocs, medoc, medoks, medicament, medics, cachetons, pilules, pillule, pelules
  i have: ive
  i would: id
  i am going to: imma, ima
  it is: its
  that is: thats
  there is: theres
  what is: whats, wats
  they would: theyd
  they will: theyll
  you will: youll
  everyone would: everyoned
  want to: wanna, wana, wanta
  going to: gonna, gunna, gna, finna
  want: wnt, wan
  do not: dnt
  can not: cnt
  you: u
  be: b
  about: abt, bout
  without: wo, wout, withot
  myself: meself, myslef, mysef, myselfe, mysel, mself
  anymore: anymor, nemore
  tonight: tonite, 2nite, 2night
  tomorrow: tmrw, tmr, 2moro, tomoro
  nobody: noone, no1
  everyone: everybody, every1
  anyone: anybody, any1
  kill: k1ll, k1l, kll
  die: d1e, di3
  dead: ded, d3ad
  dying: dieing
  disappear: dissapear, disapeer, disappeer
  goodbye: goodbyes, gbye`;

// Words that only add stress, and the French "ne" that half of all writers leave out.
const FILLERS = `ne n juste vraiment vrmt vrm simplement franchement serieusement carrement tellement
  vrement putain honnetement completement just jus really rly honestly simply actually
  seriously literally genuinely fucking fuckin fkn fking bloody lowkey kinda even truly`;

// An elided word typed without its apostrophe, in squeezed spelling.
const JOINED = [
  / (j)(ai|en|y|etais?|avais?|aurais?|aime\w{0,4}|arive|arete|existe|espere|imagine|envisage|irais?|[bcdfmnprstv]\w{1,12})(?= )/g,
  / (d)(en|y|etre|envie|exister|avaler|areter|adieux?|idees?|isue|espoir|autres?|une?|avoir|avenir)(?= )/g,
  / (l)(air|eau|envie|acte|autoroute|asurance|idee?|ireparable|endroit|aimais|ai)(?= )/g,
  / (m)(etre(?= (?:reveil|rat))|endormir|ouvr\w{1,3}|oter|enlever|automutil\w{0,3}|empoisoner|en(?= (?:aler|vais)))(?= )/g,
  / (n)(ai|a|en|y|est|etais?|exist\w{1,3}|arive|avoir)(?= )/g,
  / (s)(en|il|arete|est)(?= )/g,
  / (qu)(ils?|ele|on|une?)(?= )/g,
];

const BEFORE_SQUEEZING = [
  [/ (etre|ete|suis|etais|jamais|pas) nee? (?!pas |plus )/g, ' $1 naitre '],
  [/ ill (?=be |do |end |kill |take |never |just |jump |hurt |make |die )/g, ' i will '],
  [/ s(?:u? i?| )cid(?:e|al|er|aire) | su?ic de /g, ' suicide '],
  [/ k ll /g, ' kill '],
  [/ (ai|as|a|aurais?|aurait|avais|pas) pu (?!envi|le gout|la force|de |rien )/g, ' $1 pouvoir '],
  [/ cut(?:ting)? (?:down|back) /g, ' reduce '],
  [/ my ?self /g, ' myself '],
  [/ off(?:ing|ed)? (?:my|your|me)self /g, ' kill myself '],
  [/ no one /g, ' nobody '],
  [/ any (?:more|longer) /g, ' anymore '],
  [/ good bye /g, ' goodbye '],
  [/ w o /g, ' without '],
  [/ (want|going|reason|how|ready) 2 /g, ' $1 to '],
  [/ (envie?|raison|marre) 2 /g, ' $1 de '],
];

const AFTER_SQUEEZING = [
  [/ (?:s[uv][i1]?[cs]{1,2}[i1y]|siuci|sucui|suic|sewer ?sli|sui ci)d\w{0,9}(?= )/g, ' suicide'],
  [/ j(?=[bcdfmnprstv][a-z])/g, ' je '],
  ...JOINED.map((pattern) => [pattern, ' $1e $2']),
];

/** Writes each run of a letter once, so that "mourrir" and "mouriiiir" are both "mourir". */
export const squeeze = (text) => text.replace(/([a-z])(?=\1)/g, '');

const CANONICAL = new Map([
  ...RESPELLINGS.trim()
    .split('\n')
    .flatMap((line) => {
      const [canonical, variants] = squeeze(line.trim()).split(': ');
      return variants.split(', ').map((variant) => [variant, `${canonical} `]);
    }),
  ...FILLERS.split(/\s+/).map((filler) => [squeeze(filler), '']),
]);

const respell = (words) => words.replace(/(\w+) /g, (typed, word) => CANONICAL.get(word) ?? typed);

/** `toWords` for text typed in a hurry: squeezed, with SMS forms, joined words and misspellings undone. */
export function toCanonicalWords(text) {
  const squeezed = squeeze(rewrite(toWords(text), BEFORE_SQUEEZING));
  // Respelled twice, since parting "jveu" uncovers "veu".
  return respell(rewrite(respell(squeezed), AFTER_SQUEEZING));
}
