<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark" />
    <title>Privacy · Tiens Bon</title>
    <link rel="stylesheet" href="/legal/style.css" />
  </head>
  <body>
    <main>
      <h1>Privacy</h1>
      <p>
        What you log in Tiens Bon is about your betting, your urges and your mood. That is
        <strong>health data</strong>. It is used to make the app work for you. It is not sold or used for
        advertising, and the app has no trackers.
      </p>

      <h2>Who is responsible</h2>
      <p>
        The publisher of Tiens Bon is responsible for this data. Its name and contact details are on the app’s
        page in the App Store or on Google Play.
      </p>

      <h2>What is kept</h2>
      <ul>
        <li>
          <strong>Your account:</strong> your e-mail address and a hash of your password. With Apple, only the
          identifier that Apple provides and an encrypted token.
        </li>
        <li>
          <strong>Your profile:</strong> goal, start date, usual spend, limit, savings goal, reasons, country
          and currency.
        </li>
        <li>
          <strong>Your entries:</strong> days, amounts, mood, urges, notes, breathing sessions, plans,
          programme progress, and articles read or saved.
        </li>
        <li>
          <strong>The coach:</strong> your consent and its date, your messages, its replies and the day’s
          message count.
        </li>
        <li>
          <strong>Your subscription:</strong> the store’s receipt, the plan, its state and its end date. We
          never see your payment details.
        </li>
        <li>
          <strong>Security:</strong> your open sign-ins, and a temporary hash of your IP address and e-mail
          address to limit repeated attempts.
        </li>
      </ul>
      <p>
        Your entries are saved on your phone and on our server, so that you find them on another device. You
        agree to this when you create your account, and they are kept until you delete them. SOS and breathing
        also open without an account, and then nothing is recorded.
      </p>

      <h2>What the AI provider receives</h2>
      <p>
        <strong>Nothing, until you give your consent.</strong> The screen that asks for it names the provider
        and shows your data as it will be sent. After that, the provider receives this when you write to the
        coach or ask for a plan:
      </p>
      <ul>
        <li>your message and the latest exchanges, or the match or week to prepare for;</li>
        <li>
          a short summary: your goal and limit, your days held, your last 7 days with any amounts bet, your
          main triggers, how many urges you had and resisted, your reasons and today’s plans.
        </li>
      </ul>
      <p>
        Your account’s e-mail address, your identifier and the notes on your entries are never sent to it. In
        your messages, leave out anything that could identify you.
      </p>
      <p>
        You can withdraw your consent at any time in Profile. Sending stops at once, and the conversation is
        erased from our server as soon as your phone is online. It stays on your phone, where you can erase it
        too. What the provider has already received falls under its own retention rules. If the provider
        changes, you are asked again.
      </p>
      <p>If you report a reply, the publisher can read that reply, but not your messages, to look into it.</p>

      <h2>Who else is involved</h2>
      <p>
        The server’s host stores the data on the publisher’s behalf. An e-mail service sends you your codes.
        Apple or Google handles payment, and Apple handles sign-in if you choose it: they receive none of your
        entries. Reminders are scheduled on your phone.
      </p>

      <h2>Export, correct, delete</h2>
      <p>
        In Profile, you can export your data as JSON, or your entries as CSV. Any day or urge can be corrected
        in History. Signing out removes your data from that phone.
      </p>
      <p>
        Deleting your account, in Profile, permanently erases your conversations, entries, plans, profile and
        sign-in details. If it is interrupted, it resumes by itself. A dated technical record remains, with no
        address or content, so that your other devices can be told. A server backup made before the deletion
        may hold your data until it is replaced.
      </p>
      <p>
        <strong>Deleting your account does not cancel your subscription.</strong> You do that in the App Store
        or on Google Play.
      </p>

      <h2>Your rights</h2>
      <p>
        You can ask the publisher for access to your data, for a copy, or to correct or erase it, and you can
        restrict or object to its use. To withdraw your agreement to its storage, delete your account. You can
        also complain to your country’s data protection authority: in France, the CNIL.
      </p>
      <p>Tiens Bon is only for people aged 18 or over.</p>
      <p><a href="/legal/terms?lang=en">Terms of use</a></p>
    </main>
  </body>
</html>
