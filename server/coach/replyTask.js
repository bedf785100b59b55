import { hideEmailAddresses } from '#rules/coachDigest.js';
import { LIMITS } from '#rules/vocabulary.js';
import { asksAboutSafety, pointsToHelp } from './crisisReply.js';
import { bulletList, composeInstructions, INSTRUCTIONS } from './instructions.js';
import { answerFormat, objectIn, problemAsReplyTo, screenText, textOf } from './modelText.js';

const ACTIONS = ['breathe', 'wait', 'logUrge'];
const HISTORY_CHARACTERS = 6000;
// Found by pattern, so that it is seen in broken JSON too.
const CRISIS_FLAG = /"crisis"\s*:\s*"?true/i;

function toProposal(name, articles) {
  if (ACTIONS.includes(name)) return { type: name };
  const article = articles.find(({ id }) => id === name);
  return article ? { type: 'article', articleId: article.id, title: article.title } : null;
}

const userTurn = (text) => ({ role: 'user', content: hideEmailAddresses(text) });

// Earlier replies go back in the format asked for, since a model imitates its own past turns.
const coachTurn = ({ reply, crisis, proposal }) => ({
  role: 'assistant',
  content: JSON.stringify({ crisis, text: reply, proposal: proposal?.articleId ?? proposal?.type ?? 'none' }),
});

/** Whole exchanges are dropped, oldest first, so the turns still alternate. */
function historyTurns(history) {
  const size = history.reduce((sum, { message, reply }) => sum + message.length + reply.length, 0);
  if (size > HISTORY_CHARACTERS) return historyTurns(history.slice(1));
  return history.flatMap((exchange) => [userTurn(exchange.message), coachTurn(exchange)]);
}

function situationOf({ topic, crisis, history }) {
  if (crisis) return ['crisis'];
  return history.some((exchange) => exchange.crisis) ? [topic, 'afterCrisis'] : [topic];
}

function readReply(answer, { language, message, crisis: wasDetected, articles }) {
  const crisis = CRISIS_FLAG.test(answer.content);
  const screened = screenText(textOf(answer), language, LIMITS.coachMessage);
  const { text, problem = problemAsReplyTo(message, text) } = screened;
  if (problem) return { problem, crisis };
  // Someone who may be in danger never gets a reply that missed it.
  if ((wasDetected || crisis) && !asksAboutSafety(text) && !pointsToHelp(text)) {
    return {
      value: { text: INSTRUCTIONS[language].crisisReply, proposal: null },
      problem: 'missed_crisis',
      crisis,
    };
  }
  return { value: { text, proposal: toProposal(objectIn(answer.content)?.proposal, articles) }, crisis };
}

/** What to ask the model for one chat message, and how to read its answer. */
export function replyTask({ language, topic, message, crisis, history, digest, articles }) {
  // What changes least comes first, where a provider's prompt cache can reuse it.
  const files = ['role', 'reply', 'digest', ...situationOf({ topic, crisis, history })];
  return {
    language,
    instructions: composeInstructions(language, files, {
      articles: bulletList(articles.map(({ id, title }) => `${id}: ${title}`)),
      digest: bulletList(digest),
    }),
    turns: [...historyTurns(history), userTurn(message)],
    format: answerFormat('coach_reply', {
      crisis: { type: 'boolean' },
      text: { type: 'string' },
      proposal: { type: 'string', enum: ['none', ...ACTIONS, ...articles.map(({ id }) => id)] },
    }),
    read: (answer) => readReply(answer, { language, message, crisis, articles }),
  };
}
