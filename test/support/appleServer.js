import { generateKeyPairSync, randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import express from 'express';
import { exportJWK, jwtVerify, SignJWT } from 'jose';

const ISSUER = 'https://appleid.apple.com';
const APP = {
  APPLE_BUNDLE_ID: 'org.example.tiensbon',
  APPLE_TEAM_ID: 'TEAM123456',
  APPLE_KEY_ID: 'KEY1234567',
};

export const newRsaKeys = () => generateKeyPairSync('rsa', { modulusLength: 2048 });

/** Stands in for Apple's key, token and revocation endpoints, on loopback. Set `isDown` for an outage. */
export async function startAppleServer() {
  const appleKeys = newRsaKeys();
  const teamKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const subjectsByCode = new Map();
  const apple = { isDown: false, refreshTokens: new Map(), revoked: [] };

  const signToken = (claims, { key = appleKeys.privateKey, alg = 'RS256' } = {}) =>
    new SignJWT({
      iss: ISSUER,
      aud: APP.APPLE_BUNDLE_ID,
      exp: Math.floor(Date.now() / 1000) + 86_400,
      ...claims,
    })
      .setProtectedHeader({ alg, kid: 'apple-key' })
      .sign(key);

  async function requireClient({ body }, res, next) {
    const expected = {
      issuer: APP.APPLE_TEAM_ID,
      subject: APP.APPLE_BUNDLE_ID,
      audience: ISSUER,
      requiredClaims: ['iat', 'exp'],
    };
    const secret = await jwtVerify(body.client_secret, teamKeys.publicKey, expected).catch(() => null);
    if (secret?.protectedHeader.kid === APP.APPLE_KEY_ID && body.client_id === APP.APPLE_BUNDLE_ID) next();
    else res.status(400).json({ error: 'invalid_client' });
  }

  const server = express()
    .use(express.urlencoded(), (req, res, next) => (apple.isDown ? res.sendStatus(503) : next()))
    .get('/auth/keys', async (req, res) => {
      res.json({ keys: [{ ...(await exportJWK(appleKeys.publicKey)), kid: 'apple-key', alg: 'RS256' }] });
    })
    .post('/auth/token', requireClient, async ({ body }, res) => {
      const sub = body.grant_type === 'authorization_code' && subjectsByCode.get(body.code);
      if (!sub) return res.status(400).json({ error: 'invalid_grant' });
      subjectsByCode.delete(body.code);
      apple.refreshTokens.set(sub, randomUUID());
      res.json({ refresh_token: apple.refreshTokens.get(sub), id_token: await signToken({ sub }) });
    })
    .post('/auth/revoke', requireClient, ({ body }, res) => {
      apple.revoked.push(body.token);
      res.end();
    })
    .listen(0, '127.0.0.1');
  await once(server, 'listening');

  return Object.assign(apple, {
    settings: {
      ...APP,
      APPLE_URL: `http://127.0.0.1:${server.address().port}`,
      APPLE_PRIVATE_KEY: teamKeys.privateKey.export({ type: 'pkcs8', format: 'pem' }).replaceAll('\n', '\\n'),
      APPLE_TOKEN_SECRET: randomBytes(32).toString('hex'),
    },
    /** What the phone's sign-in sheet hands to the app. */
    async authorize(claims, signing) {
      const authorizationCode = randomUUID();
      subjectsByCode.set(authorizationCode, claims.sub);
      return { identityToken: await signToken(claims, signing), authorizationCode };
    },
    close: () => server.close().closeAllConnections(),
  });
}
