import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { Failure, requestWithToken, server } from '@/shared/api';
import { claimStore } from '@/shared/platform/claimStore';
import { eraseSharedFiles } from '@/shared/platform/files';
import { cancelAllReminders } from './reminderSchedule';
import { forgetLogin, readLogin, saveLogin } from './savedLogin';
import { openSession } from './session';
import { eraseUserKeys } from './userDisk';

/**
 * Who uses the app. `phase` is `starting`, `unreadable` (with `failure`), `signedOut` (with a `reason`
 * where there is one to tell), `signedIn` (with `session`), `openElsewhere` or `deleting` (with `login`).
 */
export const useAccount = create(() => ({ phase: 'starting', session: null }));

const enter = (phase, details) => useAccount.setState({ phase, session: null, ...details }, true);

const rememberLogin = (login) =>
  saveLogin(login).catch((cause) => {
    throw new Failure('storage_failed', { cause });
  });

/** The entries go before the login does, so that an interrupted clean-up is found and finished. */
async function clearDevice({ userId }, { keepEntries = false } = {}) {
  await cancelAllReminders();
  eraseSharedFiles();
  if (!keepEntries) await eraseUserKeys(AsyncStorage, userId);
  await forgetLogin();
}

async function endSession(session, { reason, keepEntries } = {}) {
  try {
    await session.close();
    await clearDevice(session.login, { keepEntries });
    enter('signedOut', { reason });
  } catch (failure) {
    enter('unreadable', { failure });
  }
}

function standAside() {
  const { session } = useAccount.getState();
  if (!session) return;
  session.close();
  enter('openElsewhere');
}

async function openSavedLogin() {
  const login = await readLogin();
  if (!login) return { phase: 'signedOut' };
  if (login.deleting) return { phase: 'deleting', login };
  const session = await openSession({
    login,
    storage: AsyncStorage,
    server,
    newId: () => randomUUID(),
    onUnauthorized: ({ code }) =>
      endSession(
        session,
        code === 'account_deleted' ? { reason: 'deleted' } : { reason: 'expired', keepEntries: true },
      ),
  });
  return { phase: 'signedIn', session };
}

let latestAttempt;

/** Opens whatever this device was doing when the app last ran. */
export async function restoreAccount() {
  claimStore(standAside);
  const attempt = openSavedLogin().catch((failure) => ({ phase: 'unreadable', failure }));
  latestAttempt = attempt;
  const { phase, ...details } = await attempt;
  // A slow attempt can end after a retry, and two sessions would write over each other's chunks.
  if (attempt === latestAttempt) enter(phase, details);
  else await details.session?.close();
}

export async function signIn(login) {
  await rememberLogin(login);
  await restoreAccount();
}

/** The way out of a login that can't be read. The entries stay, for the same user's return. */
export const signInAgain = () => forgetLogin().then(restoreAccount);

export async function signOut() {
  const { session } = useAccount.getState();
  await endSession(session);
  // Offline, the server keeps a session whose token no longer exists anywhere.
  requestWithToken(session.login.token)('POST', '/auth/signout', { body: {} }).catch(() => {});
}

/** The intent is saved before the server hears of it, so a relaunch carries on. */
export async function beginDeletion() {
  const { session } = useAccount.getState();
  const login = { ...session.login, deleting: true };
  await rememberLogin(login);
  await session.close();
  await cancelAllReminders();
  enter('deleting', { login });
}

/** Starts or follows the server's deletion job, and resolves with its `{state, step}`. */
export async function followDeletion() {
  const { login } = useAccount.getState();
  const job = await requestWithToken(login.token)('DELETE', '/account').catch((failure) => {
    if (failure.status !== 401) throw failure;
    return { state: 'refused' };
  });
  if (job.state === 'done' || job.state === 'refused') {
    await clearDevice(login, { keepEntries: job.state === 'refused' });
    enter('signedOut', { reason: job.state === 'done' ? 'deleted' : 'deletionRefused' });
  }
  return job;
}
