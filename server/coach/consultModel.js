import { setTimeout as sleep } from 'node:timers/promises';
import { INSTRUCTIONS } from './instructions.js';
import { requestCompletion } from './provider.js';

/**
 * Puts a task (replyTask.js, draftTasks.js) to the model, twice at most, by a `performance.now()` deadline.
 * Resolves to `{value, problems}`, with no value if no answer could be shown.
 */
export async function consultModel(settings, task, { deadline, onCrisis, beforeSecondCall }) {
  const msLeft = () => Math.max(0, Math.round(deadline - performance.now()));

  async function attempt(...addedInstructions) {
    const system = { role: 'system', content: [task.instructions, ...addedInstructions].join('\n\n') };
    const answer = await requestCompletion(settings, {
      messages: [system, ...task.turns],
      format: task.format,
      signal: AbortSignal.timeout(msLeft()),
    });
    if (answer.problem) return answer;
    const { value, problem, crisis } = task.read(answer);
    // A warning stands even if the answer that carried it is thrown away.
    if (crisis) onCrisis();
    return { value, problem, retryInMs: 0, corrections: [INSTRUCTIONS[task.language].secondTry] };
  }

  const { value, problem, retryInMs, corrections = [] } = await attempt();
  if (value) return { value, problems: [problem].filter(Boolean) };
  // A wait that takes most of the time left would only delay the refusal.
  if (retryInMs >= msLeft() / 2) return { problems: [problem] };
  await sleep(retryInMs);
  await beforeSecondCall?.();
  const second = await attempt(...corrections);
  return { value: second.value, problems: [problem, second.problem].filter(Boolean) };
}
