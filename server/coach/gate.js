import { setTimeout as sleep } from 'node:timers/promises';
import { withUserLock } from '../db/userLock.js';
import { ApiError } from '../http/errors.js';
import { demandConsent } from './consent.js';
import { consultModel } from './consultModel.js';
import { countProviderCall, holdUnit, isUnitHeld, readQuota, releaseUnit, spendUnit } from './quota.js';
import { providerIdentity } from './settings.js';

const REPLAY_POLL_MS = 150;

/**
 * The only way to the model: consent, replay, quota, the call, then consent again.
 * Each step has its own transaction, so no connection is held while the provider works.
 *
 * A job is `{id, prepare(client)}`, which builds the task. A chat message adds
 * `recall(client)`, `keep(client, value)` and `onCrisis()`.
 */
export async function askWithinQuota({ db, settings, log, now }, caller, job) {
  const { userId } = caller;
  const provider = providerIdentity(settings);
  const deadline = performance.now() + settings.AI_TIMEOUT_MS;
  const locked = (work) => withUserLock(db, userId, work);

  async function answerWith(client, result) {
    const { remaining, resetsAt } = await readQuota(client, caller);
    return { ...result, remaining, resetsAt, aiGenerated: true };
  }

  async function admit(client) {
    if (!provider) throw new ApiError(503, 'coach_unavailable');
    const consentVersion = await demandConsent(client, userId, provider);
    const earlier = await job.recall?.(client);
    if (earlier) return { replay: await answerWith(client, earlier) };
    const callerNow = { ...caller, at: now() };
    if (await isUnitHeld(client, callerNow, job.id)) return null;
    const unit = await holdUnit(client, callerNow, job.id);
    await countProviderCall(client, userId);
    return { consentVersion, unit, task: await job.prepare(client) };
  }

  // The same message may be under way, in another process too. Its reply will serve both.
  let admission;
  while (!(admission = await locked(admit))) {
    if (performance.now() + REPLAY_POLL_MS > deadline) throw new ApiError(503, 'coach_unavailable');
    await sleep(REPLAY_POLL_MS);
  }
  const { replay, consentVersion, unit, task } = admission;
  if (replay) return replay;

  const whileConsenting = (work) =>
    locked(async (client) => {
      await demandConsent(client, userId, provider, consentVersion);
      return work(client);
    });

  try {
    const { value, problems } = await consultModel(settings, task, {
      deadline,
      onCrisis: job.onCrisis,
      beforeSecondCall: () => whileConsenting((client) => countProviderCall(client, userId)),
    });
    if (problems.length > 0) log.warn({ problems, answered: Boolean(value) }, 'AI call went wrong');
    return await whileConsenting(async (client) => {
      if (!value) throw new ApiError(503, 'coach_unavailable');
      await spendUnit(client, unit, now());
      return answerWith(client, job.keep ? await job.keep(client, value) : value);
    });
  } catch (error) {
    await releaseUnit(db, unit);
    throw error;
  }
}
