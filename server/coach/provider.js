import { z } from 'zod/v3';

const USUAL_RETRY_MS = 250;
const LONGEST_ANSWER = 10_000;

const part = z.object({ type: z.string(), text: z.string().optional() });
const choice = z.object({
  message: z.object({ content: z.union([z.string(), z.array(part)]).nullish() }),
  finish_reason: z.unknown(),
});
const completion = z.object({ choices: z.array(choice).nonempty() });

function completionsUrl(base) {
  const url = new URL(base);
  url.pathname = url.pathname.replace(/(\/chat\/completions)?\/*$/, '/chat/completions');
  return url;
}

const requestBody = (settings, messages, { name, schema }) => ({
  model: settings.AI_MODEL,
  messages,
  [settings.AI_MAX_TOKENS_FIELD]: settings.AI_MAX_TOKENS,
  temperature: settings.AI_TEMPERATURE,
  ...(settings.AI_RESPONSE_FORMAT === 'json_schema' && {
    response_format: { type: 'json_schema', json_schema: { name, strict: true, schema } },
  }),
});

/** Retry-After is a number of seconds or a date. */
function retryDelayOf({ status, headers }) {
  if (status !== 408 && status !== 429 && status < 500) return Infinity;
  const retryAfter = headers.get('retry-after');
  const askedMs = /^[\d.]+$/.test(retryAfter) ? retryAfter * 1000 : Date.parse(retryAfter) - Date.now();
  return Number.isNaN(askedMs) ? USUAL_RETRY_MS : Math.max(0, askedMs);
}

/** Some chat templates open the thinking themselves, so only its closing tag is in the answer. */
function withoutThinking(content) {
  const written = Array.isArray(content)
    ? content.flatMap(({ type, text }) => (type === 'text' ? text : [])).join('')
    : (content ?? '');
  return written
    .split(/<\/think(?:ing)?>/i)
    .at(-1)
    .split(/<think(?:ing)?>/i)[0]
    .trim();
}

/**
 * One chat-completions call: `{content, wasCutShort}`, or `{problem, retryInMs}`.
 * A problem is safe to log: the provider's own error text, which can quote the user, is never read.
 */
export async function requestCompletion(settings, { messages, format, signal }) {
  try {
    const response = await fetch(completionsUrl(settings.AI_URL), {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        ...(settings.AI_KEY && { authorization: `Bearer ${settings.AI_KEY}` }),
      },
      body: JSON.stringify(requestBody(settings, messages, format)),
      // The user agreed to this provider, not to wherever it points.
      redirect: 'manual',
      signal,
    });
    if (!response.ok) {
      await response.body?.cancel();
      return { problem: `http_${response.status}`, retryInMs: retryDelayOf(response) };
    }
    const [{ message, finish_reason: finishReason }] = completion.parse(await response.json()).choices;
    const content = withoutThinking(message.content);
    return {
      content: content.slice(0, LONGEST_ANSWER),
      wasCutShort: finishReason === 'length' || content.length > LONGEST_ANSWER,
    };
  } catch (error) {
    if (signal.aborted) return { problem: 'timeout', retryInMs: Infinity };
    const problem = error instanceof TypeError ? 'unreachable' : 'not_a_completion';
    return { problem, retryInMs: USUAL_RETRY_MS };
  }
}
