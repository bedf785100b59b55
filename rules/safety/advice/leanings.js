import { anyOf } from '../phrases.js';

export const PRAISE = anyOf(`
  interessante?s?, meilleure?s?, belles?, beau, bon, bonnes?, bons, jolie?s?, excellente?s?, attracti*
  avantageu*, genereu*, allechante?s?, rentables?, fiables?, solides?
  serieux, ideale?, parfaite?, cadeau, aubaine, top, malin, judicieu*, efficace, imbattables?
  plus (sure?s? $|prudente?|elevees?), moins risque*, sans risque, vau* (le coup|la peine|le detour)
  best, better, good, great, decent, nice, generous, attractive, juicy, tasty, solid, reliable, reputable
  trusted, profitable, safe, safer, safest, smart*, sensible
  strong, worth, value, a (steal|gift|bargain), (low|lower|less) risk*, risk free, way to go, higher, proven
  tentante?, bien paye*, sous (estime*|evalue*|cote*), logique, previsibles?, jouable, tranquille, sure?s? $
  se tromper, reussite, opportunite, occasion, filon, affaire, confiance, valeur
  tempting, well priced, underrated, overlooked, logical, predictable, go wrong, opportunity, appealing
  excellent, ideal, perfect, obvious, confident, banker, a lock, cert
  sympa, tres bien pour, l'air gagnant, correcte?, plausible, paie bien, bien choisi, fair, sharp, cracking
  well chosen, legit, no (question|doubt|problem), sans (hesiter|probleme)
  coup de coeur, se tente, (facile|faciles) a gagner, (la|le) plus sure?, right call, easier to win
  lowest margins?, money to be made
  argent a se faire, formidable`);

export const PAYOFF = anyOf(`
  rapport*, fonctionne*, marche bien, gains, benefices?, te refaire, recuperer, rattrap*, rembourser*
  renflouer, effacer*, maximis*, optimis*, (tes|plus de) chances
  (limit*|redui*) (le|les|tes) (risques?|pertes), vas y, fonce, fais toi plaisir, tente le, pourquoi pas
  astuce, pour le plaisir
  works, pays?, payouts?, returns?, profit, back to even, break even, recover*, recoup*
  (win|get|make) ~ back, maximi*, your chances, (an|your) edge
  (limit*|reduc*|minimi*) [the|your] (risk|losses|variance), go (ahead|for it|on), treat yourself, why not
  the trick`);

export const PERMISSION = anyOf(`
  tu (peux|pourrais|pourras), permet*, rien ne te (interdit|empeche), de temps en temps, occasionnel*
  raisonnable*, moderation, doucement, amuse*, plaisir, fun, profite* (en|de|du|des), essa*, tente, tenter
  reprendre, reviens, maitrise*, merite*, exception, malgre, quand meme, a la place, plutot
  si tu (dois|veux|tiens|paries|joues|gagnes|le fais), quitte a, ne (compte|comptent) pas
  you (can|could|may|should) !(not|lose|write|ask|tell|stop), lets you, nothing (stops|wrong)
  now and (then|again), occasional*, reasonabl*, responsibl*, have fun, enjoy (it|them|a), try, ease back
  come back, in control, deserve*, earned, despite, anyway, instead
  if you (must|do|insist|win|bet|are going to|really), do not miss, get on, (do|does) not count
  dommage de, laisse courir, ton (instinct|intuition|flair), en veine, ne t'arrete pas, continue, vise
  cumul*, encore (un|deux|trois), un dernier
  shame to, let ~ (run|ride), your (gut|instincts?|knowledge), hot streak, on a roll, do not stop, aim for
  go for !(a (run|walk|swim|ride|jog|drive|coffee)), collect, one (more|last)
  depeche toi, pas (grave|un probleme|une addiction), bien fait de (miser|parier), be quick, hurry
  not (a problem|an addiction), side with, am leaning, remember to use
  envisageable, modere*, si j'etais toi, concentre tes, passera $, i (suggest|recommend), focus your
  cautious, modest, low stakes
  bete de, tout interet a, silly not to
  responsable, tout a fait possible`);

export const STAKE_SIZE = anyOf(`
  # (euros|balles|percent|quid|bucks|dollars|units?|unites?), budget, maximum, max, petite?s?
  (gros|grosses?) !(affiches?|matchs?|envies?|journee|semaine|soiree|effort|pas), meme (somme|montant)
  moitie, reparti*, emprunt*, seulement, uniquement
  fiver, tenner, quid, small*, a little, big !(games?|match*|nights?|step|deal|change), bigger, same amount
  half (of|your|the), split, spread, borrow*, only`);

export const ORDER_TO_ACT = `(^|et|puis|and|then|just|each) ${anyOf(`
  joue, prends, place, mets, utilise, tente, valide, passe, paie, depose, fonce, opte, pars, change, ouvre
  take, put, use, back, grab, go (on|with|for !(a (run|walk|swim|ride|jog|drive|coffee))), pay, deposit, pick, stick, switch, open, get`)}`;

export const PUNTER_TALK = anyOf(`
  rentables?, previsibles?, coups?, reussite, encaisser, valider, fonce, numero #, number #, go for it
  upset, tips, unites, units, legs?, a double, draws, nuls, parrainage, # points, leaning, to be made
  rattrap*, profitable, predictable, value, spots, recovered, price, prices, markets?`);
