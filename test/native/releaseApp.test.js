import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, configure, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { authenticateAsync } from 'expo-local-authentication';
import { getAllScheduledNotificationsAsync, setNotificationChannelAsync } from 'expo-notifications';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { getItemAsync } from 'expo-secure-store';
import { AppState, Platform } from 'react-native';
import { emptySheet } from '@/shared/components';
import { restoreAccount, useAccount } from '@/storage';
import { App } from '../../app/App';
import '../../index';

configure({ asyncUtilTimeout: 60_000 });

const TAB = Platform.OS === 'ios' ? 'button' : 'tab';

const appStateListeners = new Set();
AppState.addEventListener.mockImplementation((_event, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
});
const moveAppTo = (state) => act(async () => [...appStateListeners].forEach((listener) => listener(state)));

async function press(name, role = 'button') {
  const [control] = await screen.findAllByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

beforeEach(async () => {
  await AsyncStorage.clear();
  await restoreAccount();
  render(<App />);
  await press('Me connecter');
  fireEvent.changeText(screen.getByLabelText('E-mail'), 'pro@example.org');
  fireEvent.changeText(screen.getByLabelText('Mot de passe'), 'tiensbon-dev');
  await press('Me connecter');
  await screen.findByText('Plan de la semaine');
});

afterEach(async () => {
  await useAccount.getState().session?.close();
});

test('the screens draw with the phone’s own components', async () => {
  await press(/Historique/);
  await press('Ajouter une envie');
  expect(screen.getByLabelText(/^Heure/)).toBeOnTheScreen();
  await press('Fermer');
  await press('SOS');
  await press('Respirer');
  await press('Commencer');
  expect(screen.getByText('Inspire')).toBeOnTheScreen();
  for (const name of ['Retour', 'Fermer', 'Pas maintenant', 'Retour']) await press(name);

  for (const [tab, text] of Object.entries({
    Bilan: 'Envies par semaine',
    Lire: 'Comprendre',
    Matchs: /^Liste du/,
  })) {
    await press(tab, TAB);
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
  await press('Coach', TAB);
  await press('Je refuse');
  expect(await screen.findByText(/Rien n’est envoyé/)).toBeOnTheScreen();
});

test('a release with no Billing says that the store is unavailable', async () => {
  await press('Profil');
  await press('Restaurer mes achats');
  expect(await screen.findByText(/La boutique est indisponible/)).toBeOnTheScreen();
});

test('the daily reminder becomes dated notifications, which sign-out cancels', async () => {
  await press('Profil');
  await press(/Rappel quotidien/, 'switch');
  await waitFor(async () =>
    expect((await getAllScheduledNotificationsAsync()).length).toBeGreaterThanOrEqual(20),
  );
  const [{ trigger, content }] = await getAllScheduledNotificationsAsync();
  expect([trigger.type, trigger.date.getHours(), content.body]).toEqual([
    'date',
    21,
    'Un instant pour faire le point\u00a0?',
  ]);
  expect(setNotificationChannelAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);

  await press('Me déconnecter');
  await screen.findByText('Créer un compte');
  expect(await getAllScheduledNotificationsAsync()).toEqual([]);
  expect(screen.UNSAFE_queryAllByProps({ cornerRadius: 14 }).length > 0).toBe(Platform.OS === 'ios');
});

test('the lock covers the app until its owner returns, and leaves the help lines in reach', async () => {
  await press('Profil');
  await press(/Verrouiller/, 'switch');
  expect(
    Platform.OS === 'ios' ? enableAppSwitcherProtectionAsync : preventScreenCaptureAsync,
  ).toHaveBeenCalled();
  expect(screen.getByText('pro@example.org')).toBeOnTheScreen();

  await moveAppTo('inactive');
  expect(screen.queryByText('pro@example.org')).toBeNull();
  authenticateAsync.mockResolvedValueOnce({ success: false });
  for (const state of ['background', 'active', 'inactive', 'active']) await moveAppTo(state);
  await press('Numéros d’aide');
  expect(screen.getByText('3114')).toBeOnTheScreen();
  expect(screen.queryByText('pro@example.org')).toBeNull();

  await press('Déverrouiller');
  expect(screen.getByText('pro@example.org')).toBeOnTheScreen();
});

test('the token lives in the keychain alone, and is dropped after a reinstall', async () => {
  const token = await getItemAsync('tiensbon.token');
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(token);
  await useAccount.getState().session.close();
  await AsyncStorage.clear();
  await act(restoreAccount);
  expect(screen.getByText('Créer un compte')).toBeOnTheScreen();
  expect(await getItemAsync('tiensbon.token')).toBeNull();
});

test('a retry during a slow launch opens one session', async () => {
  await useAccount.getState().session.close();
  const sessions = [];
  const unsubscribe = useAccount.subscribe(({ session }) => sessions.push(session));
  await act(() => Promise.all([restoreAccount(), restoreAccount()]));
  unsubscribe();
  expect(sessions).toHaveLength(1);
});

test('an urge whose sheet is closed during a slow save leaves no draft', async () => {
  await press('Noter une envie');
  for (const choice of ['7', 'Un match', 'J’ai résisté']) await press(choice, 'radio');
  let finishWrite;
  AsyncStorage.multiSet.mockImplementationOnce(() => new Promise((resolve) => (finishWrite = resolve)));
  // The test renderer also finds the forms that are drawn ahead.
  const sheet = () => within(screen.getAllByLabelText('Noter une envie')[0]);
  await act(async () => fireEvent.press(sheet().getByRole('button', { name: 'Enregistrer' })));
  await act(async () => emptySheet());
  await act(async () => finishWrite());
  await screen.findByText('Envie notée.');
  await press('Noter une envie');
  expect(sheet().getByRole('radio', { name: 'Un match' })).not.toBeChecked();
});
