import { EventEmitter, once } from 'node:events';
import express from 'express';
import { INSTRUCTIONS } from '../server/coach/instructions.js';
import { ANSWERS } from './aiAnswers.js';

function usualAnswer({ messages: [system, ...turns] }) {
  const [, answers] = Object.entries(ANSWERS).flatMap(([language, byName]) =>
    Object.entries(byName).filter(([name]) => system.content.includes(INSTRUCTIONS[language][name])),
  )[0];
  const previous = answers.findIndex(({ text }) => turns.at(-2)?.content.includes(text));
  return answers[(previous + 1) % answers.length];
}

/**
 * A chat-completions server that stands in for the AI provider. `requests` holds each `{headers, body}`.
 * `script(...steps)` sets its next answers, one step a request:
 *   {json} or {content, finishReason}  what the model writes
 *   {status, headers, body}            a raw HTTP answer
 *   {until: promise}                   waits first, and combines with the above
 *   {hang: true}                       never answers
 */
export async function startAiProvider() {
  const requests = [];
  const steps = [];
  const arrivals = new EventEmitter();

  const app = express().post('/v1/chat/completions', express.json({ limit: '1mb' }), async (req, res) => {
    const step = steps.shift() ?? {};
    requests.push({ headers: req.headers, body: req.body });
    arrivals.emit('request');
    if (step.hang) return;
    await step.until;
    if (step.status)
      return res
        .status(step.status)
        .set(step.headers ?? {})
        .send(step.body);
    const { content = JSON.stringify(step.json ?? usualAnswer(req.body)), finishReason = 'stop' } = step;
    res.json({
      object: 'chat.completion',
      choices: [{ index: 0, message: { role: 'assistant', content }, finish_reason: finishReason }],
    });
  });
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}/v1`,
    requests,
    script: (...next) => steps.splice(0, steps.length, ...next),
    nextRequest: () => once(arrivals, 'request'),
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
