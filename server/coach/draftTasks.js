import { matchLabel, riskWord } from '#rules/coachDigest.js';
import { LIMITS } from '#rules/vocabulary.js';
import { bulletList, composeInstructions } from './instructions.js';
import { answerFormat, screenText, textOf } from './modelText.js';
import { readWeekDraft, WEEK_FORMAT } from './weekDraft.js';

const draftPrompt = (kind, language, digest, request) => ({
  language,
  instructions: composeInstructions(language, ['role', kind, 'digest'], { digest: bulletList(digest) }),
  turns: [{ role: 'user', content: composeInstructions(language, [`${kind}Request`], request) }],
});

export const weekDraftTask = ({ language, digest, weekStart }) => ({
  ...draftPrompt('week', language, digest, { weekStart }),
  format: WEEK_FORMAT,
  read: (answer) => readWeekDraft(answer, language),
});

export const matchDraftTask = ({ language, digest, match, risk }) => ({
  ...draftPrompt('match', language, digest, { match: matchLabel(match), risk: riskWord(risk, language) }),
  format: answerFormat('match_plan', { text: { type: 'string' } }),
  read(answer) {
    const { text, problem } = screenText(textOf(answer), language, LIMITS.matchPlan);
    return { value: text && { text }, problem };
  },
});
