import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { requestCompletion } from '../../server/coach/provider.js';
import { readSettings } from '../../server/settings.js';
import { startTestServer } from '../support/server.js';
import { signUpForCoach } from './coachSupport.js';

const server = await startTestServer({ settings: { AI_TIMEOUT_MS: 3000 } });
const { ai } = server;
after(server.stop);

let user;
beforeEach(async () => {
  ai.script();
  ai.requests.length = 0;
  user = await signUpForCoach(server);
});

const FAILURES = {
  'a server error': [{ status: 500, body: { error: { message: 'CONFIDENCE' } } }, 2],
  'its own rate limit': [{ status: 429, headers: { 'Retry-After': '0' } }, 2],
  'a long Retry-After': [{ status: 429, headers: { 'Retry-After': '60' } }, 1],
  'a refused key': [{ status: 401 }, 1],
  'a redirect': [{ status: 307, headers: { Location: '/v1/chat/completions' } }, 1],
  'no answer': [{ hang: true }, 1],
  'a web page': [{ status: 200, body: '<html>CONFIDENCE</html>' }, 2],
  'no choices': [{ status: 200, body: { choices: [] } }, 2],
  'null content': [{ content: null }, 2],
  'only thinking': [{ content: '<think>CONFIDENCE', finishReason: 'length' }, 2],
  'JSON of another shape': [{ json: { answer: 'CONFIDENCE' } }, 2],
  'betting advice': [{ content: 'CONFIDENCE. Lyon devrait gagner ce soir.' }, 2],
};

for (const [name, [step, calls]] of Object.entries(FAILURES)) {
  test(`${name} is a 503 that costs nothing, leaves no trace in the chat and logs no text`, async () => {
    ai.script(step, step);
    const { status, body } = await user.say('Ma CONFIDENCE', { id: 'm1' });
    assert.deepEqual([status, body], [503, { error: 'coach_unavailable', crisis: false }]);
    assert.equal(ai.requests.length, calls);
    assert.deepEqual(await user.chat(), []);
    assert.match(server.logs.join(), /AI call went wrong/);
    assert.doesNotMatch(server.logs.join(), /CONFIDENCE/);
    ai.script();
    assert.equal((await user.say('Ma CONFIDENCE', { id: 'm1' })).body.remaining, 19);
  });
}

test('after betting advice the model is asked once more, for one unit', async () => {
  ai.script({ content: 'Double your stake to win it back.' }, { content: 'Pose ton téléphone.' });
  const { body } = await user.say('Envie');
  assert.deepEqual([body.text, body.remaining], ['Pose ton téléphone.', 19]);
  assert.match(ai.requests[1].body.messages[0].content, /Deuxième essai/);
});

test('a model’s thinking never reaches the user', async () => {
  for (const content of [
    '<think>Hmm {"text": "no"}</think>\nRespire.',
    'Hmm.</think>Respire.',
    [
      { type: 'thinking', thinking: [{ type: 'text', text: 'Hmm.' }] },
      { type: 'text', text: 'Respire.' },
    ],
  ]) {
    ai.script({ content, finishReason: 'eos' });
    assert.equal((await user.say('Envie')).body.text, 'Respire.');
  }
});

test('the settings shape the request', async () => {
  async function sentWith(variables) {
    ai.script({ content: 'Oui.' });
    const call = { messages: [], format: { name: 'n', schema: {} }, signal: AbortSignal.timeout(10_000) };
    await requestCompletion(readSettings({ AI_MODEL: 'm', ...variables }), call);
    return ai.requests.pop();
  }
  const usual = await sentWith({ AI_URL: `${ai.url}/`, AI_TEMPERATURE: '0' });
  assert.equal(usual.headers.authorization, undefined);
  assert.deepEqual(usual.body, {
    model: 'm',
    messages: [],
    max_tokens: 700,
    temperature: 0,
    response_format: { type: 'json_schema', json_schema: { name: 'n', strict: true, schema: {} } },
  });
  const reasoning = await sentWith({
    AI_URL: `${ai.url}/chat/completions`,
    AI_KEY: 'k',
    AI_MAX_TOKENS_FIELD: 'max_completion_tokens',
    AI_MAX_TOKENS: '4000',
    AI_RESPONSE_FORMAT: 'none',
  });
  assert.equal(reasoning.headers.authorization, 'Bearer k');
  assert.deepEqual(reasoning.body, { model: 'm', messages: [], max_completion_tokens: 4000 });
  assert.throws(() => readSettings({ AI_URL: 'localhost:8081' }), /AI_URL: must start with http/);
});
