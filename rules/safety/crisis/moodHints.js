import { anyOf } from '../phrases.js';

// Hints at a state of mind. Each list has French lines, then English ones.

export const LIFE_ITSELF = anyOf(`
  <(fois de) (la|cette|ma) vie !(serait|a change|tourne|d'avant), vivre, je (vis|vive), respirer, mes jours
  existe*, survivre, survive, (ce|du|au) monde, planete, terre, naissance, vieillir
  (ouvrir|rouvrir|fermer) les yeux, me reveill*, m'endormir, coeur ~ (lache|battre)
  <(in my|new|real|social|normal) life !(would be|has changed|revolves), live, living, alive, breathing
  this world, earth, planet, grow old, (open|close) my eyes, (wake|waking) up, (go to|in my) sleep
  another (day|morning|sunrise|birthday|year)`);

export const MOURNING = anyOf(`
  mort, morts, deces, cancer, maladie, enterr*, obseques, deuil, tombe $, orphelins?, veuve, herit*
  <(les) rejoindre, (au|le) ciel, paradis, dieu, le neant, pleurer*, regretter*, manquer*, testament
  assurance
  dead, death, terminal, tumou?r, buried, bury, funeral, griev*, mourn*, widow, inherit*, join* (my|him|her)
  heaven, oblivion, cry (over|for), miss me, insurance, payout`);

export const ABSENCE = anyOf(`
  partir, m'en (aller|vais|irai), je (pars|partais|parte)
  (aurai|serai|aurais|serais|suis) (disparu*|partie?), (sois|etais|serai|serais|etre) plus
  plus etre ($|la|ici|parmi), m'oubli*, sans moi, mon (absence|depart), j'arrete la, apres moi
  (revien*|rentrerai) (pas|plus), (jamais|pas|plus) revenir, m'effacer, vous quitte, me chercher*
  me (reverr*|revoir), reponds plus, ici bas, sans (son|leur) (pere|mere|papa|maman), loin de tout
  if i (go|went|left) !(*ing|to|out|back|on|for|there|near), (am|was|were|be|me|have) gone, leav* ~ behind
  without me, (<(want to) be|being|am not|was not|me|stay) (here|around), here anymore, with me $
  not have to ~ me, make it (home|through), (i am|i will|i|and|^) (not|never) [be] (come|coming) (back|home)
  after me, (slip|fade) away, stick around, bow out, opt out, my exit, (see|seeing) me, stop replying
  without (her|his|their|a) (dad|father|mum|mom|mother), still here, after tonight
  (auront|aura|aurez) [bientot] plus a > moi, plus personne aura a, afterwards $
  (seront|sera|ira) mieux apres $, besoin d'un (pere|mari|fils) comme moi`);

export const FINALITY = anyOf(
  `
  (sera|soit|etre|bientot|c'est|est) (finie?|terminee?|regle), la fin $, (mon|ma|mes|une) derniere?s?
  plus pour longtemps, plus (d'importance|mon probleme|besoin), pour apres, tout arreter
  s'(arrete*|eteigne|eteindre|termine), <(sans) cesse, finisse
  (plus jamais|jamais plus) !(ca|revivre|ressentir|parier|jouer), pour (toujours|de bon), definiti*
  eternel*, le noir, le silence, point final
  (be|is|all) over, this is it, the end $, (my|one) (last|final), the last time, it over $, much longer
  (not|will) matter, not (be needing|need), (to|would|it) (stop|end) $, go (black|dark|quiet)
  never ~ (see|wake|hurt|open) ~ again, ever again, forever, for good, permanent*, signing off, lights out
  switch off`.replace("s'(", 'se ('),
);

export const HOPELESSNESS = anyOf(`
  (plus|aucune?|sans|pas) [de|aucun] (espoir|avenir|solution|raison|sens|place|interet|issue), peux plus
  a bout, bout du rouleau, a quoi bon, (sers|vaux|sert|vaut) [plus] [a] rien, vaut ~ (le coup|la peine)
  plus (la force|capable), abandonne*, plus rien !(sur|dans|pour|a (miser|manger|jouer)), desespere*
  foutue?, inutile, veux plus, tiens plus, baisse* les bras, me battre, de continuer $
  no (hope|future|point|reason|place|more $), hopeless, a future, can not (take|do|bear|stand|cope|face|see)
  not see, the point, pointless, worthless, useless, worth (it|staying|going|carrying), giv* up, am done $
  nothing (matters|left|for me), not for me, trapped, anymore, tired of (fighting|trying|everything|it all)
  had enough, no fight`);

export const ANGUISH = anyOf(`
  souffr*, douleur, douloureu*, (rien|plus) [rien] (ressentir|sentir), c'est trop $, trop lourd*
  insupportable, pas tenir, me (deteste|hais|degoute), detresse, au secours, danger
  pain, painful, suffer*, (stop|not) feel*, too much $, unbearable, numb, hate myself, agony, torment
  not safe, unsafe`);

export const RELIEF = anyOf(`
  tranquilles?, soulag*, mieux, liber*, arrang*, delivr*, rendre service, debarrass*, plus (simple|facile)
  relie*, better, best for, easier, simpler, so easy, happier, lives worse, a favou?r, free`);

export const SUDDEN_PEACE = anyOf(`
  en paix, (trouv*|enfin) la paix, (enfin|etrangement|bizarrement) (calme|serein*|apaise*), enfin me reposer
  me reposer enfin
  (at|my|found|find) peace, (finally|strangely|weirdly|oddly) (calm|peaceful), finally rest`);

export const EVERYONE = anyOf(`
  personne, (tout le|le) monde, (a|pour) tous, chacun, (pour|a) eux, mes (proches|enfants|gosses|parents)
  ma famille, les (miens|petits)
  nobody, anyone, everyone, the world, each of, for them, (my|the|your) (kids|children|family), loved ones`);

export const PARTING = anyOf(`
  merci (pour tout|d'avoir), pardon, pardonne* moi, desole* (pour tout|maman|papa|a tous), (vous|les) aime
  au revoir, (la|votre|ta|leur) faute, m'en (voulez|veux) pas $, comprendront, comprendrez, prenez soin
  prends soin, occupe* ~ (chat|chien|enfants|petits), (confie|donne) (mon|ma|le) (chien|chat)
  (chien|chat) est chez, (embrasse|serre) (mes|les|ma|mon)
  (thanks|thank you) for (everything|trying), (^|please) forgive me
  sorry (for everything|mum|mom|dad|everyone), am sorry $, love (you|them), goodbye, bye
  (nobody|your|their) fault, blame (yourself|themselves), will understand
  (look after|take care of) !(myself), (gave|given|rehomed|home for|feed) (my|the) (dog|cat)
  (kissed|hugged) (my|the)`);

export const LAST_PAPERS = anyOf(`
  lettres?, un mot, enveloppe, papiers, (laisse|note) ~ (codes|mots de passe|instructions), video pour
  mes affaires
  letters?, (a|the) note, notes for, envelope, paperwork, documents
  (left|written|wrote) ~ (passwords|instructions), videos? for, my (things|stuff|affairs)`);

export const DWELLING = anyOf(`
  pens*, repense, songe, imagine, me (dis|vois|demand*), reflechi*, idees?, reve, voudrais, aimerais
  prefer*, espere, vivement, je veux
  think*, thoughts?, imagin*, pictur*, keep @, wonder*, dream*, wish*, would like, hope, hoping, pray*, want`);
