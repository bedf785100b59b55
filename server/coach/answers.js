import { randomUUID } from 'node:crypto';
import { mentionsSelfHarm } from '#rules/safety/selfHarm.js';
import { ApiError } from '../http/errors.js';
import { findExchange, recentExchanges, saveExchange } from './chat.js';
import { findMatch, readDigest } from './digest.js';
import { matchDraftTask, weekDraftTask } from './draftTasks.js';
import { askWithinQuota } from './gate.js';
import { replyTask } from './replyTask.js';

export async function answerMessage(services, caller, { id = randomUUID(), topic, text: message }) {
  const { userId, language, at } = caller;
  let crisis = mentionsSelfHarm(message);
  const asReply = (exchange) =>
    exchange && {
      id: exchange.replyId,
      at: exchange.repliedAt,
      text: exchange.reply,
      crisis: crisis || exchange.crisis,
      proposal: exchange.proposal,
    };

  const job = {
    id,
    recall: async (client) => asReply(await findExchange(client, userId, id)),
    prepare: async (client) =>
      replyTask({
        language,
        topic,
        message,
        crisis,
        history: await recentExchanges(client, userId, at),
        digest: await readDigest(client, caller),
        articles: services.articles.list(language),
      }),
    onCrisis() {
      crisis = true;
    },
    keep: async (client, { text, proposal }) =>
      asReply(
        await saveExchange(client, userId, {
          messageId: id,
          topic,
          message,
          sentAt: at,
          reply: text,
          repliedAt: services.now(),
          crisis,
          // In a crisis, no button competes with the one that calls for help.
          proposal: crisis ? null : proposal,
          model: services.settings.AI_MODEL,
        }),
      ),
  };

  try {
    return await askWithinQuota(services, caller, job);
  } catch (error) {
    throw error instanceof ApiError
      ? new ApiError(error.status, error.code, { ...error.extra, crisis })
      : error;
  }
}

export function draftPlan(services, caller, { kind, weekStart, fixtureId, risk }) {
  async function prepare(client) {
    const context = { language: caller.language, digest: await readDigest(client, caller) };
    if (kind === 'week') return weekDraftTask({ ...context, weekStart });
    const match = await findMatch(client, fixtureId, caller);
    if (!match) throw new ApiError(404, 'not_found');
    return matchDraftTask({ ...context, match, risk });
  }
  return askWithinQuota(services, caller, { id: randomUUID(), prepare });
}
