import { getCalendars } from 'expo-localization';
import { usePreferences } from '../preferences';
import { createHttpClient } from './httpClient';

export { Failure } from './failure';

export const server = {
  // Empty in the web build, which shares its origin with the API.
  baseURL: process.env.EXPO_PUBLIC_API_URL ?? '',
  getHeaders: () => ({
    'Accept-Language': usePreferences.getState().language,
    'X-Time-Zone': getCalendars()[0].timeZone,
  }),
};

/** For calls made outside a session. */
export const requestWithToken = (token) => createHttpClient({ ...server, token }).request;
export const requestSignedOut = requestWithToken(null);
