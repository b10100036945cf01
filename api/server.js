import { once } from 'node:events';
import { createServer } from 'node:http';
import { isIPv6 } from 'node:net';

const GRACE_MS = 10_000;
const IDLE_CHECK_MS = 20;
// Longer than a proxy's usual minute, so that the proxy closes an idle connection before we do.
const KEEP_ALIVE_MS = 65_000;
const BACKLOG = 4096;
const EVERY_INTERFACE = ['0.0.0.0', '::'];

function urlOf({ address, port }) {
  const host = EVERY_INTERFACE.includes(address) ? '127.0.0.1' : address;
  return `http://${isIPv6(host) ? `[${host}]` : host}:${port}`;
}

/** Starts listening. `close` lets the requests under way finish first, for `graceMs` at most. */
export async function listen(handler, { port = 0, host = '127.0.0.1' } = {}) {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, handler);
  await once(server.listen({ port, host, backlog: BACKLOG }), 'listening');

  async function close(graceMs = GRACE_MS) {
    server.prependListener('request', (req, res) => res.setHeader('Connection', 'close'));
    const idleCheck = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_MS);
    const deadline = setTimeout(() => server.closeAllConnections(), graceMs);
    await once(server.close(), 'close');
    clearInterval(idleCheck);
    clearTimeout(deadline);
  }

  return { url: urlOf(server.address()), close };
}
