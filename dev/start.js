import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { DEV_ENTRY, DEV_WEB, exportDevWeb, runExpo } from '../scripts/expo.js';
import { runUntilSignalled } from '../server/lifecycle.js';
import { startDevServer } from './server.js';

const { values: flags } = parseArgs({
  options: { 'api-only': { type: 'boolean' }, phone: { type: 'boolean' } },
});

async function startWithLogins(options) {
  const server = await startDevServer({ seed: true, ...options });
  for (const { label, email, password } of server.logins)
    console.log(`Test login: ${email} / ${password} (${label})`);
  return server;
}

async function servePhone() {
  const onNetwork = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  const host = process.env.HOST ?? onNetwork?.address;
  if (!host)
    throw new Error('This computer is on no network that a phone could share. Set HOST to its address.');
  const server = await startWithLogins({ variables: { ...process.env, HOST: host } });
  console.log(`The API and its stand-ins are open to this network on ${server.url}`);
  await runExpo(['start'], {
    ...DEV_ENTRY,
    EXPO_PUBLIC_API_URL: server.url,
    REACT_NATIVE_PACKAGER_HOSTNAME: host,
  }).finally(server.stop);
}

if (flags.phone) {
  await servePhone();
} else if (flags['api-only']) {
  await runUntilSignalled(await startWithLogins());
} else {
  await exportDevWeb();
  await runUntilSignalled(await startWithLogins({ webRoot: DEV_WEB }));
}
