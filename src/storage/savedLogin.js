import AsyncStorage from '@react-native-async-storage/async-storage';
import { keychain } from '@/shared/platform/keychain';

const TOKEN_KEY = 'tiensbon.token';
// The keychain outlives an uninstall on iOS and this key does not, so a leftover token is never used.
const LOGIN_KEY = 'device/login';

/** `{userId, email, token, deleting}`, or null. A failed read throws: it is not a sign-out. */
export async function readLogin() {
  const login = JSON.parse(await AsyncStorage.getItem(LOGIN_KEY));
  if (!login) {
    await keychain.remove(TOKEN_KEY);
    return null;
  }
  const token = await keychain.read(TOKEN_KEY);
  return token ? { ...login, token } : null;
}

export async function saveLogin({ token, ...login }) {
  await keychain.write(TOKEN_KEY, token);
  await AsyncStorage.setItem(LOGIN_KEY, JSON.stringify(login));
}

export async function forgetLogin() {
  await AsyncStorage.removeItem(LOGIN_KEY);
  await keychain.remove(TOKEN_KEY);
}
