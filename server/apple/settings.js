import { createPrivateKey } from 'node:crypto';
import { z } from 'zod/v3';

export const APPLE_ISSUER = 'https://appleid.apple.com';

function isSigningKey(pem) {
  try {
    return createPrivateKey(pem).asymmetricKeyDetails.namedCurve === 'prime256v1';
  } catch {
    return false;
  }
}

const credentials = {
  APPLE_BUNDLE_ID: z
    .string()
    .refine((id) => id.toLowerCase() !== 'host.exp.exponent', "must be the app's own id, not Expo Go's")
    .optional(),
  APPLE_TEAM_ID: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  APPLE_PRIVATE_KEY: z
    .string()
    // Many hosts keep a variable on one line.
    .transform((pem) => pem.replaceAll('\\n', '\n'))
    .refine(isSigningKey, 'must be the text of the .p8 key file')
    .optional(),
  APPLE_TOKEN_SECRET: z
    .string()
    .regex(/^[\da-f]{64}$/i, 'must be 64 hexadecimal digits (openssl rand -hex 32)')
    .optional(),
};

export const appleSettings = {
  ...credentials,
  APPLE_URL: z.string().url('must be an address').default(APPLE_ISSUER),
};

/** Throws where only some credentials are set, since that is a mistake and not a choice. */
export function isAppleConfigured(settings) {
  const names = Object.keys(credentials);
  const missing = names.filter((name) => !settings[name]);
  if (missing.length === names.length) return false;
  if (missing.length > 0) throw new Error(`Sign in with Apple also needs ${missing.join(', ')}`);
  return true;
}
