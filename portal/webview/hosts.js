// Where the web view may go. Hosts are compared after parsing, never as prefixes of an address.
import * as v from 'valibot';
import { isHostName, parseWebAddress, portalSchema, unencryptedHostsOf } from '../../domain/schemas/portal.js';

/** What the host bar shows for an address, or null where it is no web page. */
export function placeOf(address) {
  const url = parseWebAddress(address);
  return url && { host: url.host, encrypted: url.protocol === 'https:' };
}

/** A portal named in campus.json. Its list of hosts is closed. A path counts from `origin`, the backend's address. */
export function campusPortal(entry, origin) {
  const { url, hosts, unencryptedHosts: listed, desktop } = v.parse(portalSchema, entry);
  const start = parseWebAddress(url, origin);
  const unencryptedHosts = unencryptedHostsOf({ url: start.href, unencryptedHosts: listed });
  const allowed = [start.hostname, ...hosts, ...unencryptedHosts];
  return { url: start.href, hosts: allowed, unencryptedHosts, asksStudent: false, desktop };
}

/** A portal whose address the student typed, with the further hosts that they have confirmed. */
export const typedPortal = ({ url, hosts }) => ({
  url,
  hosts: [parseWebAddress(url).hostname, ...hosts],
  unencryptedHosts: [],
  asksStudent: true,
  desktop: false,
});

/** Gives `{url}` or `{problem}` for an address as students type or paste it. */
export function readTypedAddress(typed) {
  // Chinese keyboards give full-width letters, colons and stops.
  const text = typed.normalize('NFKC').replace(/。/g, '.').trim();
  const url = parseWebAddress(/^[a-z][a-z\d+.-]*:(?!\d)/i.test(text) ? text : `https://${text}`);
  if (!url || /\s/.test(text) || !isHostName(url.hostname) || !url.hostname.includes('.'))
    return { problem: 'invalid' };
  if (url.protocol === 'http:') return { problem: 'unencrypted' };
  // An address copied while signed in can carry that sign-in, and this one is about to be stored.
  const withoutSecrets = url.href
    .replace(/;jsessionid=[^/?#]*/i, '')
    .replace(/\/\(S\(\w+\)\)/, '')
    .replace(/([?&])(?:ticket|token|password|pwd)=[^&#]*/gi, '$1');
  return { url: withoutSecrets.replace(/([?&])&+/g, '$1').replace(/[?&]$/, '') };
}

/** One of `allowed`, `unconfirmed` (the student may allow it), `foreign`, `unencrypted` and `notWeb`. */
export function judgeAddress(portal, address) {
  const url = parseWebAddress(address);
  if (!url) return 'notWeb';
  if (url.protocol === 'http:' && !portal.unencryptedHosts.includes(url.hostname)) return 'unencrypted';
  if (portal.hosts.includes(url.hostname)) return 'allowed';
  return portal.asksStudent && isHostName(url.hostname) ? 'unconfirmed' : 'foreign';
}
