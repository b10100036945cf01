/* global __PORTAL_SCRIPT__ -- filled in by plugins/inlinePortalScript.cjs */
import { injection } from '@/portal/webview/injection';

const bundle = __PORTAL_SCRIPT__;

/** The scripts for one visit: `watch` goes into every page, and the others answer the student's taps. */
export const pageScripts = (settings) => ({
  watch: injection(bundle, 'start', settings),
  readNow: injection(bundle, 'readNow', settings),
  fetchAgain: injection(bundle, 'fetchAgain', settings),
});
