import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { requestSignedOut } from '@/shared/api';

// Like an Apple ID, the store account belongs to the phone and outlives any Tiens Bon account.
const ACCOUNT_KEY = 'dev/storeAccount';
const listeners = new Set();

async function callStore(method, body) {
  const account = (await AsyncStorage.getItem(ACCOUNT_KEY)) ?? randomUUID();
  await AsyncStorage.setItem(ACCOUNT_KEY, account);
  return requestSignedOut(method, `/dev/store/accounts/${account}`, { body });
}

/** Billing on the dev server's store. Set `outcome` to 'cancelled' or 'failed' to play those purchases. */
export const localBilling = {
  outcome: 'paid',

  getOffers: async () => (await callStore('GET')).offers,
  restore: async () => (await callStore('GET')).receipt,

  async purchase(productId) {
    if (localBilling.outcome === 'failed') throw new Error('The card was declined');
    if (localBilling.outcome === 'cancelled') return null;
    return (await callStore('POST', { event: 'purchase', productId })).receipt;
  },

  onStoreEvent(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },

  /** What the store lists for this phone. */
  subscription: () => callStore('GET'),

  /** Plays a store event: `renew`, `grace` or `expire`. */
  async emit(event) {
    const { state, receipt } = await callStore('POST', { event });
    listeners.forEach((listener) => listener({ state, receipt }));
  },
};
