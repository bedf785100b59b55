<!doctype html>
<html lang="fr">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark" />
    <title>Confidentialité · Tiens Bon</title>
    <link rel="stylesheet" href="/legal/style.css" />
  </head>
  <body>
    <main>
      <h1>Confidentialité</h1>
      <p>
        Ce que tu notes dans Tiens Bon parle de tes paris, de tes envies et de ton humeur. Ce sont des
        <strong>données de santé</strong>. Elles servent à faire fonctionner l’appli pour toi. Elles ne sont
        ni vendues, ni utilisées pour de la publicité, et l’appli ne contient aucun traceur.
      </p>

      <h2>Qui en répond</h2>
      <p>
        L’éditeur de Tiens Bon est responsable de ces données. Son nom et son contact figurent sur la page de
        l’appli, dans l’App Store ou sur Google Play.
      </p>

      <h2>Ce qui est gardé</h2>
      <ul>
        <li>
          <strong>Ton compte :</strong> ton adresse e-mail et une empreinte de ton mot de passe. Avec Apple,
          seulement l’identifiant fourni par Apple et un jeton chiffré.
        </li>
        <li>
          <strong>Ton profil :</strong> objectif, date de départ, dépense habituelle, limite, projet
          d’épargne, raisons, pays et devise.
        </li>
        <li>
          <strong>Ton suivi :</strong> journées, montants, humeur, envies, notes, respirations, plans, avancée
          dans le programme, articles lus ou enregistrés.
        </li>
        <li>
          <strong>Le coach :</strong> ton accord et sa date, tes messages, ses réponses et le compte des
          messages du jour.
        </li>
        <li>
          <strong>Ton abonnement :</strong> le reçu de la boutique, la formule, son état et son échéance. Nous
          ne voyons jamais ton moyen de paiement.
        </li>
        <li>
          <strong>La sécurité :</strong> tes connexions ouvertes, et une empreinte temporaire de ton adresse
          IP et de ton adresse e-mail pour limiter les tentatives.
        </li>
      </ul>
      <p>
        Ton suivi est enregistré sur ton téléphone et sur notre serveur, pour que tu le retrouves sur un autre
        appareil. Tu y consens en créant ton compte, et il est gardé jusqu’à ce que tu le supprimes. Le SOS et
        la respiration s’ouvrent aussi sans compte : rien n’est alors enregistré.
      </p>

      <h2>Ce que reçoit le fournisseur d’IA</h2>
      <p>
        <strong>Rien, tant que tu n’as pas donné ton accord.</strong> L’écran qui te le demande nomme le
        fournisseur et te montre tes données telles qu’elles partiront. Ensuite, il reçoit ceci quand tu écris
        au coach ou que tu demandes un plan :
      </p>
      <ul>
        <li>ton message et les derniers échanges, ou le match ou la semaine à préparer ;</li>
        <li>
          un court résumé : ton objectif et ta limite, tes jours tenus, tes 7 derniers jours avec les montants
          misés, le nombre d’envies notées et surmontées, tes principaux déclencheurs, tes raisons et tes
          plans du jour.
        </li>
      </ul>
      <p>
        L’adresse e-mail de ton compte, ton identifiant et les notes de ton suivi ne lui sont jamais envoyés.
        Dans tes messages, évite ce qui permettrait de te reconnaître.
      </p>
      <p>
        Tu peux retirer ton accord à tout moment dans le Profil. Les envois s’arrêtent aussitôt, et la
        conversation est effacée de notre serveur dès que ton téléphone est en ligne. Elle reste sur ton
        téléphone, où tu peux aussi l’effacer. Ce que le fournisseur a déjà reçu relève de ses propres règles
        de conservation. Si le fournisseur change, ton accord t’est redemandé.
      </p>
      <p>
        Si tu signales une réponse, l’éditeur peut lire cette réponse, sans tes messages, pour l’examiner.
      </p>

      <h2>Qui d’autre intervient</h2>
      <p>
        L’hébergeur du serveur stocke les données pour le compte de l’éditeur. Un service d’e-mail t’envoie
        tes codes. Apple ou Google gère le paiement, et Apple la connexion si tu la choisis : ils ne reçoivent
        rien de ton suivi. Les rappels sont programmés sur ton téléphone.
      </p>

      <h2>Exporter, corriger, supprimer</h2>
      <p>
        Dans le Profil, tu peux exporter tes données en JSON, ou ton suivi en CSV. Chaque journée et chaque
        envie se corrige dans l’Historique. Te déconnecter retire tes données de ce téléphone.
      </p>
      <p>
        Supprimer ton compte, dans le Profil, efface pour de bon tes conversations, ton suivi, tes plans, ton
        profil et tes moyens de connexion. Si l’opération est interrompue, elle reprend toute seule. Il reste
        une trace technique datée, sans adresse ni contenu, qui permet de prévenir tes autres appareils. Une
        sauvegarde du serveur faite avant la suppression peut contenir tes données jusqu’à son remplacement.
      </p>
      <p>
        <strong>Supprimer ton compte ne résilie pas ton abonnement.</strong> Cela se fait dans l’App Store ou
        sur Google Play.
      </p>

      <h2>Tes droits</h2>
      <p>
        Tu peux demander à l’éditeur l’accès à tes données, leur correction, leur copie ou leur effacement, et
        limiter ou refuser leur usage. Pour retirer ton accord à leur stockage, supprime ton compte. Tu peux
        aussi saisir l’autorité de protection des données de ton pays : en France, la CNIL.
      </p>
      <p>Tiens Bon est réservé aux personnes de 18 ans et plus.</p>
      <p><a href="/legal/terms?lang=fr">Conditions d’utilisation</a></p>
    </main>
  </body>
</html>
