import { MAX_PAGE_BYTES } from '../limits.js';

const REQUEST_MS = 20_000;

/**
 * Source text that runs one export of page/main.js, given that folder's bundle. It leaves no name in the page's
 * global scope, and ends in a value that iOS can hand back.
 */
export function injection(bundle, entry, { runId, byHand = false, requestMs = REQUEST_MS }) {
  const settings = JSON.stringify({ runId, byHand, requestMs, maxBytes: MAX_PAGE_BYTES });
  return `(function(){${bundle};PortalScript.${entry}(${settings})})();true;`;
}
