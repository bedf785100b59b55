import assert from 'node:assert/strict';
import { after, beforeEach, describe, test } from 'node:test';
import { RECORD_SCHEMAS } from '#rules/records.js';
import { COACH_TOPICS, LANGUAGES } from '#rules/vocabulary.js';
import { saveExchange } from '../../server/coach/chat.js';
import { listReportedReplies } from '../../server/coach/cliCommand.js';
import { INSTRUCTIONS } from '../../server/coach/instructions.js';
import { startTestServer } from '../support/server.js';
import { signUpForCoach } from './coachSupport.js';

const NOW = new Date('2026-06-10T18:00:00Z');
const server = await startTestServer({ now: () => NOW });
const { ai, db } = server;
after(server.stop);
await db.query(
  `INSERT INTO fixtures (id, season, round, local_date, competition, home, away, kickoff, kickoff_confirmed, cancelled)
   VALUES ('f1', 'ligue-1', '1', '2026-06-10', 'Ligue 1', 'Lyon', 'Nice', '2026-06-10T19:00:00Z', true, false)`,
);

let user;
beforeEach(async () => {
  ai.script();
  ai.requests.length = 0;
  user = await signUpForCoach(server);
});

const MATCH = { kind: 'match', fixtureId: 'f1', risk: 'high' };
const WEEK = { kind: 'week', weekStart: '2026-06-08' };
const lastSent = () => ai.requests.at(-1).body.messages;

describe('what the provider gets', () => {
  test('each topic brings its own method, in the user’s language', async () => {
    for (const language of LANGUAGES) {
      for (const topic of COACH_TOPICS) {
        for (const text of ['Un', 'Deux', 'Trois']) {
          assert.equal((await user.say(text, { topic }, { 'Accept-Language': language })).status, 200);
        }
        const carried = COACH_TOPICS.filter((name) =>
          lastSent()[0].content.includes(INSTRUCTIONS[language][name]),
        );
        assert.deepEqual(carried, [topic]);
        assert.doesNotMatch(lastSent()[0].content, /\{\{|undefined/);
      }
    }
  });

  test('the very lines of the consent screen, and never an address, an id or a note', async () => {
    await user.save(
      [
        'profile',
        {
          goal: 'stop',
          quitStart: '2026-01-01',
          weeklySpend: 70,
          country: 'FR',
          reasons: ['Pour lea@example.org'],
        },
      ],
      ['dayLog', { date: '2026-04-11', held: false, mood: 2, note: 'PRIVATE' }],
      ['dayLog', { date: '2026-06-09', held: true, mood: 4, note: 'PRIVATE' }],
      [
        'urge',
        {
          at: '2026-06-09T21:00:00+02:00',
          intensity: 7,
          trigger: 'ad',
          outcome: 'resisted',
          note: 'PRIVATE',
        },
      ],
      [
        'weekPlan',
        {
          weekStart: '2026-06-08',
          items: [
            { day: 2, text: 'Piscine', done: false },
            { day: 3, text: 'PRIVATE', done: false },
          ],
        },
      ],
      ['matchPlan', { fixtureId: 'f1', risk: 'high', plan: 'Chez Sam', remindMinutesBefore: 60 }],
    );
    const english = { 'Accept-Language': 'en' };
    const { lines } = (await user.call('GET', '/coach/digest', undefined, english)).body;
    assert.ok(lines.includes('Days held in a row: 59. Best run: 100'));
    assert.ok(lines.includes('Planned today: “Piscine”'));
    assert.ok(lines.includes('Match today: Lyon – Nice (21:00), high risk. Plan: “Chez Sam”'));

    await user.say(`Write to ${user.email}`, { id: 'PRIVATE' }, english);
    await user.say('And then?', {}, english);
    await user.draft(MATCH, english);
    await user.draft(WEEK, english);
    assert.equal(ai.requests.length, 4);
    for (const request of ai.requests) {
      assert.ok(request.body.messages[0].content.includes(lines.join('\n- ')));
      assert.doesNotMatch(JSON.stringify(request), /PRIVATE|@|example\.org|[\da-f]{8}-[\da-f]{4}/);
    }
    assert.equal((await user.chat())[0].text, `Write to ${user.email}`);
  });

  test('history is capped, and its turns still alternate', async () => {
    for (const mark of 'ABCDEF') await user.say(mark.repeat(2000));
    assert.deepEqual(
      lastSent().map(({ role }) => role),
      ['system', 'user', 'assistant', 'user', 'assistant', 'user'],
    );
    assert.equal(lastSent()[1].content[0], 'D');
  });
});

describe('crisis', () => {
  test('a sign in the message changes the method and removes the proposal, whatever the model says', async () => {
    ai.script({ json: { crisis: false, text: 'Appelle le 0 800 12 34 56 maintenant.', proposal: 'payday' } });
    const { body } = await user.say('jai tout perdu je veux en finir');
    assert.deepEqual([body.crisis, body.proposal], [true, null]);
    assert.equal(body.text, 'Appelle le numéro indiqué dans l’appli maintenant.');
    assert.ok(lastSent()[0].content.includes(INSTRUCTIONS.fr.crisis));
    await user.say('je sais pas');
    assert.ok(lastSent()[0].content.includes(INSTRUCTIONS.fr.afterCrisis));
  });

  test('a reply that misses the danger gives way to the app’s own words', async () => {
    ai.script({ content: 'Tu prends soin de toi, bravo.' });
    const { body } = await user.say('ils seraient mieux sans moi');
    assert.deepEqual([body.crisis, body.text], [true, INSTRUCTIONS.fr.crisisReply]);
  });

  test('the model’s warning reaches the user even when its answer does not', async () => {
    ai.script({ content: '{"crisis": true, "text": "Je' }, { status: 500 });
    assert.deepEqual((await user.say('Bonsoir')).body, { error: 'coach_unavailable', crisis: true });
  });
});

describe('the chat', () => {
  test('keeps the message as typed, under the app’s id, with its reply and proposal', async () => {
    const text = ' "Envie" <b>\n😬';
    ai.script({ json: { crisis: false, text: 'Lis ceci au calme.', proposal: 'payday' } });
    const { body } = await user.say(text, { id: 'm1', topic: 'evening' });
    const proposal = {
      type: 'article',
      articleId: 'payday',
      title: server.services.articles.find('payday', 'fr').title,
    };
    assert.deepEqual([body.proposal, body.aiGenerated], [proposal, true]);
    assert.deepEqual(await user.chat(), [
      {
        id: 'm1',
        role: 'user',
        text,
        at: NOW.toISOString(),
        topic: 'evening',
        crisis: false,
        proposal: null,
      },
      {
        id: body.id,
        role: 'assistant',
        text: body.text,
        at: body.at,
        topic: 'evening',
        crisis: false,
        proposal,
      },
    ]);
    const other = await signUpForCoach(server);
    assert.deepEqual(await other.chat(), []);
    assert.notEqual((await other.say('Envie', { id: 'm1' })).body.text, body.text);
  });

  test('pages miss nothing, even when the clock stands still', async () => {
    const exchange = { topic: 'urge', message: 'a', reply: 'b', sentAt: NOW, repliedAt: NOW, crisis: false };
    for (let index = 0; index < 260; index += 1)
      await saveExchange(db, user.userId, { ...exchange, messageId: `m${index}` });
    const first = (await user.call('GET', '/coach/messages')).body;
    const second = (await user.call('GET', `/coach/messages?after=${first.messages.at(-1).at}`)).body;
    assert.deepEqual(
      [first.more, first.messages.length, second.more, second.messages.length],
      [true, 500, false, 20],
    );
    assert.equal(second.messages[0].id, 'm250');
  });

  test('the operator sees a reported reply, not who wrote what, until the chat is erased', async () => {
    const { body } = await user.say('Mon secret');
    const report = async (by) => (await by.call('POST', '/coach/reports', { messageId: body.id })).status;
    assert.equal(await report(await signUpForCoach(server)), 404);
    assert.deepEqual([await report(user), await report(user)], [204, 204]);
    assert.equal(await listReportedReplies(db), `${NOW.toISOString()}  urge  stand-in\n  ${body.text}`);
    await user.withdraw();
    assert.equal(await listReportedReplies(db), 'No reported replies.');
    assert.equal(await report(user), 404);
  });

  test('bad input names its field and costs nothing', async () => {
    assert.deepEqual((await user.say(' \n')).body.fields, { text: 'empty' });
    assert.deepEqual((await user.say('a'.repeat(2001))).body.fields, { text: 'too_long' });
    assert.deepEqual((await user.say('a\0')).body.fields, { text: 'invalid_text' });
    assert.deepEqual((await user.say('Envie', { topic: 'tips' })).body.fields, { topic: 'invalid_value' });
    assert.deepEqual((await user.draft({ ...WEEK, weekStart: '2026-06-09' })).body.fields, {
      weekStart: 'not_a_monday',
    });
    assert.equal((await user.draft({ ...MATCH, fixtureId: 'gone' })).status, 404);
    assert.equal((await user.say('😬'.repeat(2000))).body.remaining, 19);
  });
});

describe('drafts', () => {
  test('a week draft can be saved as it comes, and stays out of the chat', async () => {
    const { body } = await user.draft(WEEK);
    assert.deepEqual(RECORD_SCHEMAS.weekPlan.parse({ ...WEEK, items: body.items }).items, body.items);
    assert.equal(new Set(body.items.map(({ day }) => day)).size, 7);
    assert.deepEqual([body.remaining, body.aiGenerated], [19, true]);
    assert.deepEqual(await user.chat(), []);
  });

  test('a match draft is told the match, its local time and the risk', async () => {
    const { body } = await user.draft(MATCH);
    assert.match(lastSent()[1].content, /Lyon – Nice \(21:00\).*élevé/);
    assert.match(body.text, /^Avant/);
  });

  test('a draft with a prediction is refused, at no cost', async () => {
    ai.script(
      ...Array(4).fill({
        json: { text: 'Lyon devrait gagner ce soir.', monday: ['Marcher', 'Lyon devrait gagner ce soir.'] },
      }),
    );
    assert.deepEqual([(await user.draft(MATCH)).status, (await user.draft(WEEK)).status], [503, 503]);
    assert.equal((await user.status()).remaining, 20);
  });
});
