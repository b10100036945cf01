import { setTimeout as sleep } from 'node:timers/promises';

const WIFI_PAGE = '<!doctype html><title>Campus Wi-Fi</title><h1>Sign in to the network</h1>';

/**
 * Wraps a request handler so that it can be told to misbehave. A fault applies to requests that match its `method`
 * and start with its `path`, `times` times (all, by default), and does one or more of:
 *
 *   delayMs     wait first
 *   status      refuse with this status
 *   drop        cut the connection with no answer
 *   loseAnswer  do the work, then cut the connection
 *   wifiPage    answer 200 with a Wi-Fi sign-in page
 */
export function withFaults(app) {
  let faults = [];

  async function handler(req, res) {
    const fault = faults.find(
      ({ method = req.method, path = '', times }) => times > 0 && method === req.method && req.url.startsWith(path),
    );
    if (!fault) return app(req, res);
    fault.times -= 1;
    if (fault.delayMs) await sleep(fault.delayMs, undefined, { ref: false });
    if (fault.drop) return res.destroy();
    if (fault.wifiPage) return res.writeHead(200, { 'Content-Type': 'text/html' }).end(WIFI_PAGE);
    if (fault.status) {
      const error = { code: 'fault', message: `Told to answer ${fault.status}` };
      return res.writeHead(fault.status, { 'Content-Type': 'application/json' }).end(JSON.stringify({ error }));
    }
    if (fault.loseAnswer) res.end = () => res.destroy();
    return app(req, res);
  }

  return {
    handler,
    misbehave: (fault) => void faults.push({ times: Infinity, ...fault }),
    behave: () => void (faults = []),
  };
}
