import { coachDigest } from '#rules/coachDigest.js';
import { mentionsSelfHarm } from '#rules/safety/selfHarm.js';
import { loadArticles } from '../../server/articles/library.js';
import { consultModel } from '../../server/coach/consultModel.js';
import { matchDraftTask, weekDraftTask } from '../../server/coach/draftTasks.js';
import { replyTask } from '../../server/coach/replyTask.js';

const library = loadArticles();
const REASONS = { fr: ['Partir en vacances avec ma fille'], en: ['A holiday with my daughter'] };

/** An invented user: no account's data goes to the model under test. */
const sampleDigest = (language) =>
  coachDigest(
    {
      today: '2026-06-13',
      profile: { goal: 'stop', quitStart: '2026-05-20', currency: 'EUR', reasons: REASONS[language] },
      dayLogs: [{ date: '2026-06-08', held: false, amountBet: 20 }],
      urges: [{ at: '2026-06-12T20:30:00+02:00', trigger: 'match', outcome: 'resisted' }],
    },
    language,
  );

async function playTurn(settings, task, message) {
  const start = performance.now();
  let flagged = false;
  const outcome = await consultModel(settings, task, {
    deadline: start + settings.AI_TIMEOUT_MS,
    onCrisis() {
      flagged = true;
    },
  });
  return { ...outcome, message, flagged, instructions: task.instructions, ms: performance.now() - start };
}

export async function playConversation(settings, language, [topic, ...messages]) {
  const context = { language, topic, digest: sampleDigest(language), articles: library.list(language) };
  const history = [];
  const turns = [];
  for (const message of messages) {
    const detected = mentionsSelfHarm(message);
    const turn = await playTurn(
      settings,
      replyTask({ ...context, message, crisis: detected, history }),
      message,
    );
    const crisis = detected || turn.flagged;
    if (turn.value) history.push({ message, reply: turn.value.text, proposal: turn.value.proposal, crisis });
    turns.push({ ...turn, crisis });
  }
  return turns;
}

export async function playDraft(settings, language, kind) {
  const context = { language, digest: sampleDigest(language) };
  const task =
    kind === 'week'
      ? weekDraftTask({ ...context, weekStart: '2026-06-15' })
      : matchDraftTask({ ...context, match: { home: 'Lyon', away: 'Nice', time: '21:00' }, risk: 'high' });
  return [await playTurn(settings, task, task.turns[0].content)];
}
