/* global __PORTAL_SCRIPT__ -- filled in by plugins/inlinePortalScript.cjs */
import { injection } from '@/portal/webview/injection';

const bundle = __PORTAL_SCRIPT__;

/** The scripts for one visit: `watch` goes into every page, and `readNow` answers "Read this page". */
export const pageScripts = (runId) => ({
  watch: injection(bundle, 'start', { runId }),
  readNow: injection(bundle, 'readNow', { runId }),
});
