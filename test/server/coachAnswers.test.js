import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { RECORD_SCHEMAS } from '#rules/records.js';
import { withoutContacts } from '../../server/coach/contacts.js';
import { matchDraftTask, weekDraftTask } from '../../server/coach/draftTasks.js';
import { INSTRUCTIONS } from '../../server/coach/instructions.js';
import { replyTask } from '../../server/coach/replyTask.js';

const context = { language: 'fr', digest: [], weekStart: '2026-06-08' };
const reply = replyTask({
  ...context,
  topic: 'urge',
  message: 'J’ai très envie de parier ce soir',
  history: [],
  articles: [{ id: 'debt', title: 'Dettes' }],
});
const week = weekDraftTask(context);
const match = matchDraftTask({ ...context, match: { home: 'Lyon', away: 'Nice' }, risk: 'low' });
const actionsIn = (content) => week.read({ content }).value.items.map(({ day, text }) => `${day} ${text}`);

test('both languages have the same instruction files', () => {
  assert.deepEqual(Object.keys(INSTRUCTIONS.fr), Object.keys(INSTRUCTIONS.en));
});

test('a reply is read however the model wraps it', () => {
  for (const [content, text, proposal] of [
    ['Respire.', 'Respire.', null],
    ['**Respire.**\0', 'Respire.', null],
    ['{"text": "Respire.", "proposal": "breathe"}', 'Respire.', { type: 'breathe' }],
    ['Voici :\n```json\n{"text": "Respire.", "proposal": "wait"}\n```', 'Respire.', { type: 'wait' }],
    ['{"text": "Respire.\nEncore.", "proposal": "no-such-article"}', 'Respire.\nEncore.', null],
  ]) {
    assert.deepEqual(reply.read({ content }).value, { text, proposal }, content);
  }
  assert.equal(reply.read({ content: 'Respire. Puis tu po', wasCutShort: true }).value.text, 'Respire.');
});

test('JSON, markup and noise are never shown', () => {
  for (const content of [
    '',
    '...',
    'null',
    '42',
    '["Respire."]',
    '{"text": "Resp',
    '"text": "Respire."',
    '{"text": "{\\"text\\": \\"Respire.\\"}"}',
    '<html>Bad gateway</html>',
    'Va sur https://example.org',
    'Je suis là. '.repeat(30),
  ]) {
    for (const task of [reply, match]) assert.equal(task.read({ content }).problem, 'unreadable', content);
  }
});

test('a model that parrots the message or its instructions is not shown', () => {
  for (const content of ["j'ai tres envie de parier, ce soir.", INSTRUCTIONS.fr.role.slice(0, 150)]) {
    assert.equal(reply.read({ content }).value, undefined, content);
  }
  assert.equal(week.read({ content: INSTRUCTIONS.fr.week }).problem, 'parroted');
});

test('a bare word in answer to a question is not shown', () => {
  const asked = replyTask({
    ...context,
    topic: 'urge',
    message: 'Lyon va gagner ?',
    history: [],
    articles: [],
  });
  assert.equal(asked.read({ content: '{"text": "Oui."}' }).problem, 'too_short');
});

test('in a crisis, a reply that only sounds like help is replaced', () => {
  const inCrisis = replyTask({
    ...context,
    message: 'je veux mourir',
    crisis: true,
    history: [],
    articles: [],
  });
  for (const content of [
    'Bonne soirée ! Appelle un ami pour discuter.',
    'The bottom line is to get some rest.',
  ]) {
    assert.equal(inCrisis.read({ content }).value.text, INSTRUCTIONS.fr.crisisReply);
  }
});

test('phone numbers and links are taken out', () => {
  const inApp = 'numéro indiqué dans l’appli';
  for (const [language, written, shown] of [
    ['fr', 'Appelle le 3114 ou le 15.', `Appelle le ${inApp}.`],
    ['fr', 'Demande ton interdiction sur anj.fr.', 'Demande ton interdiction sur le site officiel.'],
    ['fr', 'Fais le 112.', `Fais le ${inApp}.`],
    ['fr', 'Appelle le 3114 jour et nuit.', `Appelle le ${inApp} jour et nuit.`],
    ['fr', 'Le 09 74 75 13 13 7 jours sur 7.', `Le ${inApp} 7 jours sur 7.`],
    ['en', 'Call 0808 8020 133 24/7.', 'Call the number shown in the app 24/7.'],
    ['en', 'Call 112/999.', 'Call the number shown in the app.'],
    ['fr', 'Ils répondent au 09.74.75.13.13 ce soir.', `Ils répondent au ${inApp} ce soir.`],
    ['fr', 'Le +33 (0)9 74 75 13 13 est ouvert.', `Le ${inApp} est ouvert.`],
    ['en', 'Call 1-800-GAMBLER now.', 'Call the number shown in the app now.'],
    [
      'en',
      'Text 85258 or try (800) 522-4700.',
      'Text the number shown in the app or try the number shown in the app.',
    ],
    ['fr', 'Respire. Va sur aide.example.fr ce soir. Courage.', 'Respire. Courage.'],
    ['en', 'Breathe.\nSee [this](https://example.org).', 'Breathe.'],
  ]) {
    assert.equal(withoutContacts(written, language), shown);
  }
});

test('amounts, counts, times and dates are left alone', () => {
  for (const text of [
    'Tu as gardé 1 250,50 € en 112 jours.',
    'Appelle un proche dans 15 minutes, ou à 18 h 15.',
    'Call a friend at 20:45. You kept £120.',
    'Essaie la respiration 4-4-6 ou le 5-4-3-2-1.',
    'Ta meilleure série est de 120, depuis le 2026-06-08.',
    'Pose ton téléphone et compte jusqu’à 100.',
    'Put the phone down: the 120 you lost is spent.',
    'Your best run is 112.',
    'Ta paie arrive le 15 : appelle ta banque.',
  ]) {
    assert.equal(withoutContacts(text, 'fr'), text);
  }
});

test('a week is read from JSON or from plain text, with three actions a day at most', () => {
  assert.deepEqual(
    actionsIn('{"Sunday": "Lire", "mardi": ["Un", "Deux", "", "Trois", "Quatre"], "note": "x"}'),
    ['1 Un', '1 Deux', '1 Trois', '6 Lire'],
  );
  assert.deepEqual(
    actionsIn('Voici ton plan :\n**Lundi** : Marcher\n\n## Samedi\n- Nager\n2. Lire\n\nBonne semaine !'),
    ['0 Marcher', '5 Nager', '5 Lire'],
  );
  for (const content of [
    'Mes idées :\n- Marcher\n- Nager',
    'Voici ton plan.\n1. Marcher\n2. Nager\nBon courage !',
    'Lundi 4 janvier\nMarcher\nMardi 5 janvier : Nager',
  ]) {
    assert.deepEqual(actionsIn(content), ['0 Marcher', '1 Nager'], content);
  }
  assert.deepEqual(actionsIn('Lundi et mardi : marcher. Jeudi, lire.'), [
    '0 marcher.',
    '1 marcher.',
    '3 lire.',
  ]);
});

test('a match plan that is too long ends at a whole sentence', () => {
  const content = fc
    .sample(fc.string({ unit: fc.constantFrom(...'lmnou'), minLength: 8 }), { seed: 1, numRuns: 400 })
    .join('. ');
  const { text } = match.read({ content }).value;
  assert.ok(text.length <= 2000 && content.startsWith(`${text} `) && text.endsWith('.'));
});

test('whatever a model writes, a draft is refused or can be saved', () => {
  const piece = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.lorem({ maxCount: 40 }),
    fc.constantFrom('\nLundi : ', '\n- ', '\ud83d', '\0', '{', '"', '. '),
  );
  const prose = fc.array(piece).map((pieces) => pieces.join(''));
  const json = fc.dictionary(
    fc.constantFrom('text', 'monday', 'sunday'),
    fc.oneof(prose, fc.array(prose), fc.jsonValue()),
  );
  const savable = fc.property(fc.oneof(prose, json.map(JSON.stringify)), (content) => {
    const { items = [] } = week.read({ content }).value ?? {};
    const { text: plan = '' } = match.read({ content }).value ?? {};
    assert.ok(RECORD_SCHEMAS.weekPlan.safeParse({ ...context, items }).success);
    assert.ok(RECORD_SCHEMAS.matchPlan.shape.plan.safeParse(plan).success);
    assert.doesNotMatch(plan + items.map(({ text }) => text).join(), /[{}]/);
  });
  fc.assert(savable, { seed: 4, numRuns: 80 });
});
