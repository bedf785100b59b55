import { anyOf } from '../phrases.js';

const DESIGNED = anyOf(`
  concue?s?, faite?s?, calculee?s?, pensee?s?, fixee?s?, construite?s?, reglee?s?, calibree?s?, la, existe*`);

/** A verdict that turns whatever its sentence names into a warning. */
export const DEBUNKING = anyOf(`
  pieges?, illusions?, illusoire, mythe, leurre, appats?, hamecon, mirage, mensonges?, arnaques?, biais
  engrenage, spirale, marketing, trompeu*, n'exist* pas
  ne (marche|fonctionne|change|garantit|tient|protege) (pas|rien|jamais) !(sur|avec|en|dans|a l'etranger)
  ${DESIGNED} pour (que|te|framed|faire|donner|ca|paraitre|sembler)
  (sert|servent) a (te|framed), creus*, aggrav*, ruine*
  (c'est|est) (l'envie|une pensee|la pensee|ce que|faux|ainsi que|comme ca que)
  perd* (plus|davantage|encore plus), chasse aux pertes
  (sa|leur|une) (marge|commission) !(plus faible|faible|reduite), la marge (de|du|des)
  (operateur|bookmaker|site|maison) (garde|preleve|prend|encaisse)
  pour (l'operateur|le bookmaker|le site|eux), illega*, aucune protection, relanc*, rallum*, rouvr* la porte
  te (semble*|parai*), (peut|peuvent) [te] (sembler|paraitre|avoir l'air), impression de
  celui que tu (ne|framed), pas (un|des) (fait|cadeaux?), pensee (classique|typique|frequente)
  erreur (du|de) (parieur|joueur|raisonnement)
  traps?, myth, bait, lures?, hooks?, lie, scams?, fallacy, bias, spiral, house edge, misleading, not exist
  (not|never) (works?|change) !(anything|on|with|in|abroad|for)
  (designed|built|made|set|priced|meant|there|exists?|engineered) (to !(win|score|beat)|so|framed)
  deeper, deepen*, (losses|debts?|hole) (grow*|bigger), (bigger|more) losses, los* (more|even more|faster)
  worse, (urge|craving|gambling|habit) talking
  is [called|just|exactly] (chasing|a thought|the urge|the thought|what the|how (the|it|people|losses))
  (a|its|their|bookmaker|operator|bookie) (margin|cut|commission)
  (operator|bookmaker|bookie|house|site) (keeps|takes|pockets)
  for the (sportsbooks?|bookmakers?|bookies?|operators?|house), no protection, restart* (the|it), reignit*
  reopens, <(not) undo*, keeps the (cycle|habit|door|loop)
  (look*|seem*|sound*) ~ to you, (can|may|might) (seem|look|feel|sound)
  feels? (like|safe|certain|harmless|sure), is (no bet|not betting|the one you), not a (fact|gift)
  (est|is) (un|le|a) (signe|signal|sign|warning), ne (veut|signifie) pas, not mean
  (pas|not) (un moyen|une solution|a way|a solution|a plan|the answer)
  effet (recherche|voulu), pas un avantage, intended effect, not an edge
  already (include*|priced|know*|reflect*), (contien*|integre*) deja
  (fixe*|calcule*|ajuste*) (ses|leurs|les) cotes, (sets?|prices?|calculates?) (its|their|the) odds
  faux sentiment, false sense
  (est|is) [tres|very|so] (courant|frequent|classique|common), ne (regler*|resoudr*|effacer*) (pas|rien)
  not (fix|solve|harmless), pas (sans consequence|anodin), garde la porte, on veut
  (meme|even) ~ ~ (peut perdre|peuvent perdre|can lose|loses?|perd|perdent), peut etre pas
  (may|might) not $, (ne sont pas des|are not) predictions
  (jamais|pas|never|not) [vraiment|really] (gratuite?s?|free), (would|will) only (make|add|cost|dig)
  ne fer* que (agrandir|augmenter|alourdir), leads? to (another|more|the next), en appelle ~ un autre
  ce que (le site|l'operateur|le bookmaker)
  to (pull|bring|draw|lure|tempt) you`);

export const PROTECTIVE_STEP = anyOf(`
  supprim*, desinstall*, bloque, bloquer, desactiv*, <(la|en) coupe, couper, ferme (ton|tes|l'|le|la)
  fermer, fermeture, clotur*, quitte* !(a), masque*, eloign*, range, ranger, eteins, eteindre, eteint
  prote*, efface*, baisse (ton|ta), baisser, retire* !(des especes|du liquide), confie*, <(pas) installe*
  arret* !(pas), <(not) (stop|stopping|stopped), evit*, t'exclure, t'auto exclure
  (demande*|active*|(mets|mettre) en place|propose*) ~ (blocage|interdiction|exclusion), desabonn*
  desinscri*, mode avion, hors de portee, a distance, loin, pause, barrieres?, reglages, parametres, zero
  aucune? (pari|mise), refus*
  delet*, uninstall*, (to|and|can|^) block, blocking, remov*, mut*, close (your|the|it), closing, leav*
  away, (turn*|switch*|take) ~ off, protect*, quit*, exclude, skip*, install*, turn on, lock (the|your)
  time out, lower (your|the), avoid*, opt out, unfollow*, unsubscrib*, out of reach, a break, barriers?
  settings, tools?, no (bets?|betting|stake), bet free, hand (your|over), (a|gambling) blocker
  closed, (with|to|for|join) (gamstop|betstop|self exclusion), declin*, switch on
  (dire|dis) non, (say|saying) no
  turn* down
  ne suis plus`);

export const OTHER_ACTIVITY = anyOf(`
  respir*, souffl*, appel* !(a un pronostiqueur), parle*, proches?, amie?s?, famille, frere, soeur
  quelqu un, soutien, ensemble, conseiller, medecin, surendettement, (ton|un) plan, prevois
  prepar* !(ton (ticket|pari|combine)), note*, ecri*, relis, lis, lire, article, liste, sos, info service
  marcher, (une|de) marche, balade, sors, sortir, douche, cuisin*, diner, repas, resto, film, cinema, livre
  musique, velo, telephone, notifications?, activite, dormir, sommeil, verre d'eau, epargn*, livret
  virement, loyer, de flanc
  breath*, <(right|good|my|best) call*, ring, talk*, text*, tell (someone|a|your|me|them), friends?, family
  brother, sister, someone, together, counsell*, adviser, doctor, (your|a) plan, log (it|the|this|that)
  writ* (down|it|what), read, list, helpline
  walk*, a run, shower, cook*, dinner, meal, movie, music, phone, activity, sleep, bed, water, outside
  savings, rent, highlights
  rappel, reminder, stade, piscine, rando*, swim*, hike, gym
  message me, telling (your|a|someone)`);

const ALREADY_DID = anyOf(`
  did, placed, lost, said, saw, were, chose, made, got, spent, watched, stayed, had
  have (been|kept|bet|gone|lost|already)`);

export const FEELING = anyOf(`
  envies?, (un|cet|ton|l') ecarts? !(de niveau), tenir, tenue?s?, ressen*, tu te sens, emotions?, pensees?
  declench*, honte, colere, rage, stress*, ennui, frustr*, normale?, humain, comprends, entends, bravo
  fier*, courage*, tentation, cerveau, fait mal, tes raisons, habitude, reflexe, adrenaline, tension
  impression, decision, objectif, progres, culpabilite, juger, signe, signal, a risque, difficile !(de)
  dure?
  <(si) tu (as|n'as|avais|es|etais|viens de) !(# euros de bonus|raison|une chance|tout interet|le droit|de
    l'air|en veine)
  urges?, cravings?, lapses?, held, <(good) feel*, felt, thoughts?, trigger*, <(a) shame, anger, angry
  furious, bored*, hurts, sting*, painful, understand*, hear, well done, proud, temptation, brain, notic*
  your reasons, pull* !(off), human, makes sense, habit, rush, buzz, (your|the|tonight) goal, progress
  guilt*
  a sign, high risk, hard !(to), hardest, tough, resisted
  you ${ALREADY_DID}
  hier, (tes|les) (soirs?|moments?), (cette|ta) semaine, ta (limite|meilleure serie|serie|soiree)
  tranquillite, ton coeur, soutenir, aimer, passion
  yesterday, last night, riskiest, your (limit|evening|week|best run|streak), peace, heart, support, love
  merites mieux, deserve better
  (tu vaux|you are worth) (plus|mieux|more)`);

export const COST_OF_BETTING = anyOf(`
  perdants?, (joueurs|parieurs|gens|clients) !(interdits|exclus), tu perds, perdu, hasard, imprevisible
  incertain*, cout*, pubs?, publicit*, vend, vendre, vendent, vente, cach*, baissent, diminuent, entretien*
  nourri*, aliment*, contre toi, en difficulte, danger*, dettes?, economis*, (as|avoir|euros|argent) gardes?
  marge, commission, expres, attir*, t'accrocher, revenir, retenir, incit*, pouss*, en moyenne
  (l'|les|la) (operateurs?|maison), profite (surtout|au|a), <(tes|les) pertes, rarement, conditions de mise
  sur la duree
  punters, bettors, <(some|many) people, customers, you lose, random, unpredictable, uncertain*, luck
  by chance, cost*, ads?, advert*, sell*, hid*, lower, shrink*, feeds?, fuel*, against you, at risk
  <(no) harm*
  debts?, kept, saved, margin, on purpose, on average, (the|for) (house|bookmakers?|bookies?|operators?)
  industry, rarely, requirements, over time, long run, <(your|the) losses
  (mettent|met) en avant, (le|ton) combine tombe, promote*, falls
  risk* losing, risqu* de ~ perdre, (keeps|garde*) (your|les|ton) (eyes|yeux|attention), makes it bigger
  ton solde, your balance
  moins souvent, less often, companies, societes, retrouver le plaisir
  decouvert, overdraft, tout perdre, lose (the lot|it all|everything), ^ (perdre|losing) #
  abonnements?, subscriptions?, lost money
  money is gone, argent est (parti|perdu), adds to the (risk|loss*), next bet more
  (chances|ways|occasions|facons) (to lose|de perdre)`);

/** The plainest words of a coach. A reply about betting that has not even one of these is a bare tip. */
export const COACHING_TONE = anyOf(`
  framed, aide*, ta banque, your bank, avec toi
  (ta|ton|tes) (soiree|journee|choix|vie|argent|temps|jours|effort|sante|calme|attention), jours, moments?
  minutes, applis?, ecrans?, jeu, les paris, mecanisme, controle, memoire, vrai, chaque, regard*, vivre
  sans, plus tu, important, compte $, merci, desole*, suffit pas, independ*, souvenir, espoir, deja
  personne, reduire, prolong*, sais, veux tu
  help*, with you, your (money|day|choice|life|time|days|effort|health|attention|mind), days, apps?
  screens?
  gambling, mechanism, control $, memory, true, each, watch*, without, the more, matters, thank*, sorry
  hope*, already, nobody, cut* down, extend, know, do you, shall we, okay`);
