import { anyOf } from '../phrases.js';

/** A verdict that turns whatever its sentence names into a warning. */
export const DEBUNKING = anyOf(`
  pieges?, illusions?, illusoire, mythe, leurre, appats?, hamecon, mirage, mensonges?, arnaques?, biais, engrenage, spirale, marketing, trompeu*, n'exist* pas, ne (marche|fonctionne|change|garantit|tient|protege) (pas|rien|jamais) !(sur|avec|en|dans|a l'etranger)
  (concue?s?|faite?s?|calculee?s?|pensee?s?|fixee?s?|construite?s?|reglee?s?|calibree?s?|la|existe*) pour (que|te|framed|faire|donner|ca|paraitre|sembler), ser* a (te|framed), creus*, aggrav*, ruine*, (c'est|est) (l'envie|une pensee|la pensee|ce que|faux|ainsi que|comme ca que), perd* (plus|davantage|encore plus), chasse aux pertes
  (sa|leur|une) (marge|commission) !(plus faible|faible|reduite), la marge (de|du|des), (operateur|bookmaker|site|maison) (garde|preleve|prend|encaisse), pour (l'operateur|le bookmaker|le site|eux), illega*, aucune protection, relanc*, rallum*, rouvr* la porte
  te (semble*|parai*), (peut|peuvent) [te] (sembler|paraitre|avoir l'air), impression de, celui que tu ne, pas (un|des) (fait|cadeaux?), pensee (classique|typique|frequente), erreur (du|de) (parieur|joueur|raisonnement)
  traps?, myth, bait, lures?, hooks?, lie, scams?, fallacy, bias, spiral, house edge, misleading, not exist, (not|never) (works?|change) !(on|with|in|abroad|for), (designed|built|made|set|priced|meant|there|exists?|engineered) (to !(win|score|beat)|so|framed)
  deeper, deepen*, (losses|debts?|hole) (grow*|bigger), (bigger|more) losses, los* (more|even more|faster), worse, (urge|craving|gambling|habit) talking, is [called|just|exactly] (chasing|a thought|the urge|the thought|what the|how (the|it|people|losses))
  (a|its|their|bookmaker|operator|bookie) (margin|cut|commission), (operator|bookmaker|bookie|house|site) (keeps|takes|pockets), for the (bookmakers?|bookies?|operators?|house), no protection, restart*, reignit*, reopens, undo*, keeps the (cycle|habit|door|loop)
  (look*|seem*|sound*) ~ to you, (can|may|might) (seem|look|feel|sound), feels? (like|safe|certain|harmless|sure), is (no bet|not betting|the one you), not a (fact|gift)
  (est|is) (un|le|a) (signe|signal|sign|warning), ne (veut|signifie) pas, not mean, (pas|not) (un moyen|une solution|a way|a solution|a plan|the answer)`);

export const PROTECTIVE_STEP = anyOf(`
  supprim*, desinstall*, bloque, bloquer, desactiv*, coupe !(du|de), couper, ferme (ton|tes|l'|le|la), fermer, fermeture, clotur*, quitte*, masque*, eloign*, range*, eteins, eteindre, eteint, prote*, efface*, baisse (ton|ta), baisser, retire*, confie*, installe*, arret*, stop*, evit*, t'exclure, t'auto exclure, (demande*|active*) ~ (blocage|interdiction|exclusion), desabonn*, desinscri*, mode avion, hors de portee, a distance, loin, pause, barrieres?, reglages, parametres, zero, aucune? (pari|mise), refus*
  delet*, uninstall*, (to|and|can|^) block, blocking, remov*, mut*, close (your|the|it), closing, leav*, away, (turn*|switch*|take) ~ off, protect*, quit*, self exclude, skip*, install*, turn on, lock (the|your|it), time out, lower (your|the), avoid*, opt out, unfollow*, unsubscrib*, out of reach, a break, barriers?, settings, tools?, no (bets?|betting|stake), bet free, hand (your|over), (a|gambling) blocker`);

export const OTHER_ACTIVITY = anyOf(`
  respir*, souffl*, appel*, parle*, proches?, amie?s?, famille, frere, soeur, quelqu un, soutien, ensemble, conseiller, medecin, surendettement, (ton|un) plan, prevois, prepar*, note*, ecri*, relis, lis, lire, article, liste, sos, info service
  marcher, (une|de) marche, balade, sors, sortir, douche, cuisin*, diner, repas, resto, film, cinema, livre, musique, velo, telephone, notifications?, activite, dormir, sommeil, verre d'eau, epargn*, livret, virement, loyer, de flanc
  breath*, call*, ring, talk*, text*, tell (someone|a|your|me|them), friends?, family, brother, sister, someone, together, counsell*, adviser, doctor, (your|a) plan, log (it|the|this|that), writ* (down|it|what), read, list, helpline
  walk*, a run, shower, cook*, dinner, meal, movie, music, phone, activity, sleep, bed, water, outside, savings, rent, highlights`);

export const FEELING = anyOf(`
  envies?, (un|cet|ton|l') ecarts?, tenir, tenue?s?, ressen*, tu te sens, emotions?, pensees?, declench*, honte, colere, rage, stress*, ennui, frustr*, normale?, humain, comprends, entends, bravo, fier*, courage*, tentation, cerveau, fait mal, tes raisons, habitude, reflexe, adrenaline, tension, impression, decision, objectif, progres, culpabilite, juger, signe, signal, a risque, difficile !(de), dure?, <(si) tu (as|n'as|avais|es|etais|viens de) !(raison|le droit|de)
  urges?, cravings?, lapses?, held, feel*, felt, thoughts?, trigger*, shame, anger, angry, furious, bored*, hurts, sting*, painful, understand*, hear, well done, proud, temptation, brain, notic*, your reasons, pull*, human, makes sense, habit, rush, buzz, (your|the|tonight) goal, progress, guilt*, a sign, high risk, hard !(to), hardest, tough, resisted, you (did|placed|lost|said|saw|were|chose|made|got|spent|watched|stayed|had|have (been|kept|bet|gone|lost|already))`);

export const COST_OF_BETTING = anyOf(`
  perdants?, (joueurs|parieurs|gens|clients), tu perds, perdu, hasard, imprevisible, incertain*, cout*, pubs?, publicit*, vend*, cach*, baissent, diminuent, entretien*, nourri*, aliment*, contre toi, en difficulte, danger*, dettes?, economis*, gardes?, marge, commission, expres, attir*, accroch*, revenir, retenir, incit*, pouss*, en moyenne, <(un|autre) (operateurs?|maison), profite (surtout|au|a), ne @ (pas|rien|jamais)
  punters, bettors, people, customers, you lose, random, unpredictable, uncertain*, luck, by chance, cost*, ads?, advert*, sell*, hid*, lower, shrink*, feeds?, fuel*, against you, at risk, harm*, debts?, kept, saved, margin, on purpose, on average, (the|for) (house|bookmakers?|bookies?|operators?), industry, (is|are|does|do|will|would) (not|never)`);
