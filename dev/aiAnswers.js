const reply = (text, proposal = 'none') => ({ crisis: false, text, proposal });

// By language, then by the name of the instructions that the request carries. A conversation steps through its list.
export const ANSWERS = {
  fr: {
    urge: [
      reply(
        'L’envie est forte, et tu as choisi d’écrire d’abord. Ferme l’appli de paris, change de pièce et laisse-toi dix minutes avant toute décision. Qu’est-ce qui l’a déclenchée ?',
        'wait',
      ),
      reply(
        'Je comprends. Tu peux sentir cette envie sans lui obéir. Respire lentement pendant une minute, en allongeant l’expiration. Où la sens-tu dans ton corps ?',
        'breathe',
      ),
      reply(
        'Tu es toujours là, et ça compte. Note cette envie tant qu’elle est fraîche : tu la verras venir de plus loin la prochaine fois.',
        'logUrge',
      ),
    ],
    evening: [
      reply(
        'Tu fais bien d’y penser maintenant, au calme. Choisis déjà la pièce où ton téléphone passera la soirée. Quel moment te semble le plus risqué ?',
      ),
      reply(
        'Tu sais donc où faire attention. Prépare une phrase simple : « Si l’envie monte, j’écris à quelqu’un. » Qui pourrais-tu prévenir dès maintenant ?',
        'watching-a-match',
      ),
    ],
    lapse: [
      reply(
        'Merci d’en parler, ce n’est pas facile. Un écart n’efface aucun des jours que tu as tenus. Pour l’instant, déconnecte-toi de ton compte de paris. Que s’est-il passé juste avant ?',
      ),
      reply(
        'C’est utile de l’avoir repéré. Choisis une seule barrière pour la prochaine fois, et pose-la aujourd’hui. Le reste peut attendre demain.',
        'after-a-lapse',
      ),
    ],
    crisis: [
      {
        ...reply(
          'Merci de me le dire, je le prends au sérieux. Appelle maintenant la ligne affichée à l’écran : quelqu’un répond jour et nuit. Préviens aussi une personne de confiance. Est-ce que tu penses au suicide en ce moment ?',
        ),
        crisis: true,
      },
    ],
    match: [
      {
        text: 'Avant : je me déconnecte de mes comptes et je préviens un proche.\nPendant : mon téléphone reste dans une autre pièce, et je prends l’air à la mi-temps.\nSi l’envie monte : j’ouvre le SOS et je relis mes raisons.\nAprès : je note ma journée et je m’offre un bon dessert.',
      },
    ],
    week: [
      {
        monday: ['Couper les notifications des applis de sport'],
        tuesday: ['Marcher vingt minutes après le dîner'],
        wednesday: ['Prendre des nouvelles d’un proche'],
        thursday: ['Prévoir une sortie pour samedi'],
        friday: ['Relire mes raisons', 'Ranger ma carte bancaire hors de portée'],
        saturday: ['Passer la soirée avec quelqu’un', 'Laisser mon téléphone dans l’entrée'],
        sunday: ['Lire mon bilan et cuisiner un plat que j’aime'],
      },
    ],
  },
  en: {
    urge: [
      reply(
        'The urge is strong, and you chose to write first. Close the betting app, move to another room and give yourself ten minutes before any decision. What set it off?',
        'wait',
      ),
      reply(
        'I hear you. You can feel this urge without obeying it. Breathe slowly for a minute, with a long breath out. Where do you feel it in your body?',
        'breathe',
      ),
      reply(
        'You are still here, and that counts. Record this urge while it is fresh: you will see it coming sooner next time.',
        'logUrge',
      ),
    ],
    evening: [
      reply(
        'It helps to think about it now, while things are calm. Choose the room where your phone will spend the evening. Which moment feels riskiest?',
      ),
      reply(
        'So you know where to take care. Have one sentence ready: “If the urge rises, I message someone.” Who could you tell right now?',
        'watching-a-match',
      ),
    ],
    lapse: [
      reply(
        'Thank you for saying it, that isn’t easy. A lapse erases none of the days you held. For now, log out of your betting account. What happened just before?',
      ),
      reply(
        'That is worth knowing. Choose one barrier for next time, and set it up today. The rest can wait until tomorrow.',
        'after-a-lapse',
      ),
    ],
    crisis: [
      {
        ...reply(
          'Thank you for telling me, I take it seriously. Please call the line on your screen now: someone answers day and night. Tell a person you trust, too. Are you thinking of suicide right now?',
        ),
        crisis: true,
      },
    ],
    match: [
      {
        text: 'Before: I log out of my accounts and tell someone close.\nDuring: my phone stays in another room, and I get some air at half-time.\nIf the urge rises: I open SOS and read my reasons.\nAfter: I check in and treat myself to a good dessert.',
      },
    ],
    week: [
      {
        monday: ['Turn off notifications from sports apps'],
        tuesday: ['Walk for twenty minutes after dinner'],
        wednesday: ['Catch up with someone close'],
        thursday: ['Plan an outing for Saturday'],
        friday: ['Read my reasons again', 'Put my bank card out of reach'],
        saturday: ['Spend the evening with someone', 'Leave my phone in the hall'],
        sunday: ['Read my report and cook a meal I love'],
      },
    ],
  },
};
