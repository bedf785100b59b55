import { CompactEncrypt, compactDecrypt } from 'jose';

const keyOf = (settings) => Buffer.from(settings.APPLE_TOKEN_SECRET, 'hex');

export const sealToken = (settings, token) =>
  new CompactEncrypt(Buffer.from(token))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(keyOf(settings));

export async function unsealToken(settings, sealed) {
  const { plaintext } = await compactDecrypt(sealed, keyOf(settings));
  return Buffer.from(plaintext).toString();
}
