<!doctype html>
<html lang="fr">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark" />
    <title>Conditions d’utilisation · Tiens Bon</title>
    <link rel="stylesheet" href="/legal/style.css" />
  </head>
  <body>
    <main>
      <h1>Conditions d’utilisation</h1>
      <p>
        Tiens Bon t’accompagne pour arrêter ou réduire les paris sportifs, un jour à la fois. En l’utilisant,
        tu acceptes ces conditions. Le nom et le contact de l’éditeur figurent sur la page de l’appli, dans
        l’App Store ou sur Google Play.
      </p>

      <h2>Un soutien, pas un soin</h2>
      <p>
        <strong>Tiens Bon n’est ni un traitement médical, ni un service d’urgence.</strong> L’appli ne pose
        aucun diagnostic, ne promet aucun résultat et ne remplace pas un professionnel. Personne ne surveille
        ce que tu écris. En cas de danger, appelle le numéro d’urgence de ton pays : le 112 dans l’Union
        européenne. L’écran SOS donne aussi des lignes d’écoute.
      </p>

      <h2>Ton compte</h2>
      <p>
        Il faut avoir <strong>18 ans ou plus</strong>. Ton compte est personnel : garde ton mot de passe pour
        toi. Ce que tu écris t’appartient. Tu peux l’exporter, ou supprimer ton compte, à tout moment dans le
        Profil.
      </p>

      <h2>Gratuit et Pro</h2>
      <p>
        Le suivi, le SOS, la respiration, le bilan de la semaine en cours et les articles sont gratuits.
        L’abonnement Pro ajoute le coach, le mode match, le programme de 30 jours, le plan de la semaine et
        les bilans passés.
      </p>
      <ul>
        <li>
          Pro est facturé au mois ou à l’année par l’App Store ou Google Play, au prix affiché avant l’achat.
        </li>
        <li>
          Si la boutique te propose l’essai gratuit de 7 jours, le premier paiement a lieu à la fin de
          l’essai, sauf si tu résilies à temps.
        </li>
        <li>
          L’abonnement se renouvelle tout seul. Pour l’arrêter, résilie dans la boutique au moins 24 heures
          avant la fin de l’essai ou de la période. Tu gardes Pro jusqu’à la fin de la période payée.
        </li>
        <li>
          Un abonnement sert à un seul compte à la fois. Restaurer tes achats sur un autre compte l’y déplace.
        </li>
        <li>Quand Pro prend fin, tes données sont conservées.</li>
        <li>Un remboursement se demande à la boutique.</li>
      </ul>
      <p><strong>Supprimer ton compte ou désinstaller l’appli ne résilie pas ton abonnement.</strong></p>

      <h2>Le coach</h2>
      <p>
        Ses réponses et ses plans sont générés par une IA, qui peut se tromper. Il lui faut ton accord et une
        connexion. Tu as <strong>20 messages par jour</strong>, plans proposés compris. Il n’est pas là pour
        donner des cotes, des pronostics ou des conseils de pari. Si une réponse te gêne, signale-la depuis la
        conversation.
      </p>

      <h2>Matchs, rappels et articles</h2>
      <p>
        L’appli ne propose aucun pari et ne bloque aucun site. Les horaires et les scores peuvent manquer ou
        changer, et ton téléphone peut retarder un rappel. Les articles et le programme ont été rédigés avec
        une IA. Ce sont des informations générales, pas un avis médical, juridique ou financier.
      </p>

      <h2>Le bon usage</h2>
      <p>
        N’essaie pas d’accéder au compte de quelqu’un d’autre, de contourner les limites ou de perturber le
        service. Celui-ci peut connaître des interruptions : le suivi, le SOS et la respiration fonctionnent
        alors hors ligne.
      </p>
      <p>Ces conditions ne retirent rien aux droits que te donne la loi de ton pays.</p>
      <p><a href="/legal/privacy?lang=fr">Confidentialité</a></p>
    </main>
  </body>
</html>
