import { signInAsync } from 'expo-apple-authentication';
import { Failure, requestSignedOut } from '@/shared/api';
import { signIn } from '@/storage';

/** Asks Apple for neither name nor e-mail address: the account needs none. */
export async function askApple() {
  const { nonce } = await requestSignedOut('POST', '/auth/apple/nonce');
  const { identityToken, authorizationCode } = await signInAsync({ nonce }).catch((cause) => {
    throw new Failure(cause.code === 'ERR_REQUEST_CANCELED' ? 'cancelled' : 'apple_unavailable', { cause });
  });
  return { identityToken, authorizationCode, nonce };
}

export const signInWithApple = async (body) =>
  signIn(await requestSignedOut('POST', '/auth/apple', { body }));
