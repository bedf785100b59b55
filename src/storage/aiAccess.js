import { Failure, isUnreachable } from '../shared/api/failure.js';

const STATUS_KEY = ['coachStatus'];

/** Consent, quota, and the one door through which the app calls an AI route. */
export function createAiAccess({ values, request, queryClient, sync, chat }) {
  let callsUnderWay = new AbortController();

  async function setConsent({ aiConsent: granted, aiConsentAt }) {
    const wasGranted = values.get('aiConsent');
    await values.set('aiConsent', granted);
    if (granted) await values.set('lastGrantAt', aiConsentAt);
    if (wasGranted && !granted && (await chat.load()).length > 0) await values.set('chatOnlyHere', true);
  }

  const patchStatus = (patch) =>
    queryClient.setQueryData(STATUS_KEY, (status) => status && { ...status, ...patch });
  const refreshStatus = () => queryClient.invalidateQueries({ queryKey: STATUS_KEY });

  return {
    statusQuery: {
      queryKey: STATUS_KEY,
      async queryFn({ signal }) {
        const readStatus = () => request('GET', '/coach/status', { signal });
        let status = await readStatus();
        // A grant that this device saw end has come back with a restored backup.
        if (status.aiConsent && !values.get('aiConsent') && status.aiConsentAt <= values.get('lastGrantAt')) {
          await values.set('withdrawalOwed', true);
          status = await readStatus();
        }
        await setConsent(status);
        return status;
      },
    },

    /** `consentVersion` is the one that the user was shown. */
    async grant(consentVersion) {
      try {
        const granted = await request('PUT', '/consent', {
          body: { aiConsent: true, consentVersion },
          signal: callsUnderWay.signal,
        });
        queryClient.cancelQueries({ queryKey: STATUS_KEY });
        await setConsent(granted);
      } finally {
        refreshStatus();
      }
    },

    async withdraw() {
      callsUnderWay.abort();
      callsUnderWay = new AbortController();
      const saved = Promise.all([values.set('withdrawalOwed', true), setConsent({ aiConsent: false })]);
      // Drops a status that was asked before the withdrawal, and its consent version.
      queryClient.resetQueries({ queryKey: STATUS_KEY });
      sync.run();
      await saved;
    },

    async ask(path, body) {
      if (!values.get('aiConsent')) throw new Failure('consent_required');
      const { signal } = callsUnderWay;
      // The server builds the coach's digest from what it has.
      const syncFailure = await sync.run();
      if (isUnreachable(syncFailure)) throw syncFailure;
      try {
        const answer = await request('POST', path, { body, signal });
        patchStatus({ remaining: answer.remaining });
        return answer;
      } catch (failure) {
        if (failure.code === 'quota_reached') patchStatus({ remaining: 0, resetsAt: failure.body.resetsAt });
        if (failure.code === 'pro_required') queryClient.invalidateQueries({ queryKey: ['entitlement'] });
        if (failure.code === 'consent_required') await refreshStatus();
        throw failure;
      }
    },
  };
}
