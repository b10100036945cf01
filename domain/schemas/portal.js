// The `portal` entry of campus.json: where the academic system is and which hosts the web view may visit.
import * as v from 'valibot';
import { say } from './validate.js';

/** An http(s) address as a URL, or null. A user name in an address only serves to disguise its host. */
export function parseWebAddress(address, base) {
  try {
    const url = new URL(address, base);
    return /^https?:$/.test(url.protocol) && !url.username && !url.password ? url : null;
  } catch {
    return null;
  }
}

/** ASCII only, so that a host cannot pass for another with look-alike letters. */
export const isHostName = (text) => text.length <= 253 && /^[a-z\d_-]+(\.[a-z\d_-]+)*$/.test(text);

/** A portal that the backend serves itself, as the sample campus does, is named by its path. */
export const isOwnPath = (address) => /^\/[\w-]/.test(address);

const isPortalAddress = (address) => isOwnPath(address) || isHostName(parseWebAddress(address)?.hostname ?? '');

const hostList = v.optional(
  v.array(
    v.pipe(
      v.string(),
      v.trim(),
      v.toLowerCase(),
      v.check(isHostName, say('Give only the host name, such as cas.example.edu')),
    ),
  ),
  [],
);

export const portalSchema = v.object({
  url: v.pipe(v.string(), v.trim(), v.check(isPortalAddress, say('Give a full address, starting with https://'))),
  hosts: hostList,
  unencryptedHosts: hostList,
  desktop: v.optional(v.boolean(), false),
});

/** The hosts that may be reached over http://: those listed, and the portal's own if its address says so. */
export function unencryptedHostsOf({ url, unencryptedHosts }) {
  const start = parseWebAddress(url);
  return [...new Set([...(start?.protocol === 'http:' ? [start.hostname] : []), ...unencryptedHosts])];
}
