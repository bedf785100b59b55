import { after } from 'node:test';
import { openDevice } from '../support/device.js';
import { startNetwork } from '../support/network.js';
import { startTestServer } from '../support/server.js';

export const server = await startTestServer();
after(server.stop);

/** A device on a network of its own, both closed with the test. */
export async function connectDevice(t, user, options) {
  const network = await startNetwork(server.url);
  const device = await openDevice({ url: network.url, user, ...options });
  t.after(() => device.close().then(network.close));
  return { ...device, network };
}
