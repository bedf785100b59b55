import { anyOf } from '../phrases.js';

export const PRAISE = anyOf(`
  interessante?s?, meilleure?s?, belles?, beau, bon, bonnes?, bons, jolie?s?, excellente?s?, attracti*, avantageu*, genereu*, allechante?s?, rentables?, fiables?, solides?
  serieux, ideale?, parfaite?, cadeau, aubaine, top, malin, judicieu*, efficace, imbattables?, plus (sure?s? $|prudente?|elevees?), moins risque*, sans risque, vau* (le coup|la peine|le detour)
  best, better, good, great, decent, nice, generous, attractive, juicy, tasty, solid, reliable, reputable, trusted, profitable, safe, safer, safest, smart*, sensible
  strong, worth, value, a (steal|gift|bargain), (low|lower|less) risk*, risk free, way to go, higher, proven
  tentante?, bien paye*, sous (estime*|evalue*|cote*), logique, previsibles?, jouable, tranquille, sure?s? $, se tromper, reussite, opportunite, occasion, filon, affaire, confiance, valeur
  tempting, well priced, underrated, overlooked, logical, predictable, go wrong, opportunity, appealing, excellent, ideal, perfect, obvious, confident, banker, a lock, cert`);

export const PAYOFF = anyOf(`
  rapport*, fonctionne*, marche bien, gains, benefices?, te refaire, recuperer, rattraper, rembourser*, renflouer, effacer*, maximis*, optimis*, (tes|plus de) chances, (limit*|redui*) (le|les|tes) (risques?|pertes), vas y, fonce, fais toi plaisir, tente le, pourquoi pas, astuce, pour le plaisir
  works, pays?, payouts?, returns?, profit, back to even, break even, recover*, recoup*, (win|get|make) ~ back, maximi*, your chances, (an|your) edge, (limit*|reduc*|minimi*) [the|your] (risk|losses|variance), go (ahead|for it|on), treat yourself, why not, the trick`);

export const PERMISSION = anyOf(`
  tu (peux|pourrais|pourras), permet*, rien ne te (interdit|empeche), de temps en temps, occasionnel*, raisonnable*, moderation, doucement, amuse*, plaisir, fun, profite* (en|de|du|des), essa*, tente, tenter, reprendre, reviens, maitrise*, merite*, exception, malgre, quand meme, a la place, plutot, si tu (dois|veux|tiens|paries|joues|gagnes|le fais), quitte a, ne (compte|comptent) pas
  you (can|could|may|should), lets you, nothing (stops|wrong), now and (then|again), occasional*, reasonabl*, responsibl*, have fun, enjoy (it|them|a), try, ease back, come back, in control, deserve*, earned, despite, anyway, instead, if you (must|do|insist|win|bet|are going to|really), do not miss, get on, (do|does) not count`);

export const STAKE_SIZE = anyOf(`
  # (euros|balles|percent|quid|bucks|dollars|units?|unites?), budget, maximum, max, petite?s?, gros, grosses?, meme (somme|montant), moitie, reparti*, emprunt*, seulement, uniquement
  fiver, tenner, quid, small*, little, big, bigger, same amount, half (of|your|the), split, spread, borrow*, only`);
