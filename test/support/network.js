import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { createRequest } from './client.js';

/**
 * The network between one device and the test's server. `mode` is `up`, `down`, `losesAnswers` or
 * `repeatsRequests`; `beforeAnswer` runs while an answer is on its way; `calls` lists what got through.
 */
export async function startNetwork(serverUrl) {
  const network = { mode: 'up', calls: [] };
  const relay = createServer(async (req, res) => {
    const { mode } = network;
    const body = await text(req).catch(() => null);
    if (mode === 'down' || body === null) return res.destroy();
    network.calls.push(`${req.method} ${req.url}`);
    const forward = () =>
      createRequest(serverUrl, req.headers.authorization.split(' ')[1])(
        req.method,
        req.url,
        body ? JSON.parse(body) : undefined,
      );
    if (mode === 'repeatsRequests') await forward();
    const answer = await forward().catch(() => null);
    await network.beforeAnswer?.();
    if (mode === 'losesAnswers' || !answer) return res.destroy();
    res
      .writeHead(answer.status, { 'Content-Type': 'application/json', Connection: 'close' })
      .end(JSON.stringify(answer.body));
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');
  return Object.assign(network, {
    url: `http://127.0.0.1:${relay.address().port}`,
    close: () => relay.close().closeAllConnections(),
  });
}
