import { createPrivateKey } from 'node:crypto';
import { createRemoteJWKSet, decodeJwt, errors, jwtVerify, SignJWT } from 'jose';
import { ApiError } from '../http/errors.js';
import { APPLE_ISSUER } from './settings.js';

// A sign-in makes two calls, and the app waits 15 seconds.
const TIMEOUT_MS = 5000;

// Any other failure is Apple's or the network's.
const TOKEN_FAULTS = [
  errors.JWSInvalid,
  errors.JWTInvalid,
  errors.JWTExpired,
  errors.JWTClaimValidationFailed,
  errors.JWSSignatureVerificationFailed,
  errors.JWKSNoMatchingKey,
  errors.JWKSMultipleMatchingKeys,
  errors.JOSEAlgNotAllowed,
  errors.JOSENotSupported,
];

export const appleRefusal = () => new ApiError(401, 'invalid_apple_token');

/** The three calls of Apple's REST API. Each throws an ApiError where the caller's input is at fault. */
export function createAppleClient({ settings, now }) {
  const keys = createRemoteJWKSet(new URL('/auth/keys', settings.APPLE_URL), { timeoutDuration: TIMEOUT_MS });

  const clientSecret = () =>
    new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: settings.APPLE_KEY_ID })
      .setIssuer(settings.APPLE_TEAM_ID)
      .setSubject(settings.APPLE_BUNDLE_ID)
      .setAudience(APPLE_ISSUER)
      .setIssuedAt()
      .setExpirationTime('5 minutes')
      .sign(createPrivateKey(settings.APPLE_PRIVATE_KEY));

  async function postForm(path, fields) {
    const credentials = { client_id: settings.APPLE_BUNDLE_ID, client_secret: await clientSecret() };
    const response = await fetch(new URL(path, settings.APPLE_URL), {
      method: 'POST',
      body: new URLSearchParams({ ...credentials, ...fields }),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    if (response.ok) return response;
    const cause = response.status === 400 ? (await response.json()).error : response.status;
    throw cause === 'invalid_grant' ? appleRefusal() : new Error(`Apple answered ${cause} at ${path}`);
  }

  return {
    /** The token's subject, which is Apple's lasting id for this person. */
    async verifyIdentity(identityToken, nonce) {
      const { payload } = await jwtVerify(identityToken, keys, {
        algorithms: ['RS256'],
        issuer: APPLE_ISSUER,
        audience: settings.APPLE_BUNDLE_ID,
        requiredClaims: ['sub', 'exp'],
        currentDate: now(),
      }).catch((error) => {
        throw TOKEN_FAULTS.some((Fault) => error instanceof Fault) ? appleRefusal() : error;
      });
      if (payload.nonce !== nonce) throw appleRefusal();
      return payload.sub;
    },

    async fetchRefreshToken(code, subject) {
      const response = await postForm('/auth/token', { grant_type: 'authorization_code', code });
      const tokens = await response.json();
      if (decodeJwt(tokens.id_token).sub !== subject) throw appleRefusal();
      return tokens.refresh_token;
    },

    revoke: (token) => postForm('/auth/revoke', { token, token_type_hint: 'refresh_token' }),
  };
}
