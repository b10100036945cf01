// Chromium in the part of a phone's web view: the shipped script in its pages, the app's session on the other side.
import { readdirSync, readFileSync } from 'node:fs';
import { runInNewContext } from 'node:vm';
import { test as base, expect } from '@playwright/test';
import { campusPortal } from '../../portal/webview/hosts.js';
import { createImportSession } from '../../portal/webview/importSession.js';
import { injection } from '../../portal/webview/injection.js';
import { startStandIn } from './standIn.js';

export const PASSWORD = 'w0nt-leave-the-portal';
const BUILT_SCRIPTS = new URL('../../dist/web/_expo/static/js/web/', import.meta.url);
const BUNDLE_LITERAL = /(['"`])(?:\\?"use strict\\?";)?var PortalScript=(?:\\.|(?!\1)[^\\])*\1/s;

/** The script's text, taken out of the production build. */
function shippedBundle() {
  const built = readdirSync(BUILT_SCRIPTS).map((name) => readFileSync(new URL(name, BUILT_SCRIPTS), 'utf8'));
  return runInNewContext(BUNDLE_LITERAL.exec(built.join('\n'))[0]);
}

async function attach(page, standIn, bundle, scriptSettings) {
  const settings = { runId: 'run-1', ...scriptSettings };
  const view = { standIn, messages: [], state: null, outcome: null };
  const session = createImportSession({
    portal: campusPortal({ url: standIn.url, unencryptedHosts: ['localhost'] }),
    runId: settings.runId,
    onChange: (state) => (view.state = state),
    onRead: (result) => (view.outcome = result),
    onFail: (code) => (view.outcome = code),
  });
  // Through the browser's own protocol, since Playwright's helpers lean on built-ins that portals replace.
  const browser = await page.context().newCDPSession(page);
  // A page may have gone by the time that the script gets there, as on a phone.
  const inject = (entry) =>
    browser.send('Runtime.evaluate', { expression: injection(bundle, entry, settings) }).catch(() => {});

  await browser.send('Runtime.enable');
  await browser.send('Runtime.addBinding', { name: 'postToApp' });
  browser.on('Runtime.bindingCalled', ({ name, payload }) => {
    if (name !== 'postToApp') return;
    view.messages.push(payload);
    session.receive(page.url(), payload);
  });
  await page.addInitScript('window.ReactNativeWebView = { postMessage: (data) => postToApp(data) }');
  page.on('domcontentloaded', () => inject('start'));
  page.on('load', () => inject('start'));
  await page.goto(standIn.url);

  return Object.assign(view, {
    close: session.close,
    readThisPage: () => inject('readNow'),
    fetchAgain: () => inject('fetchAgain'),
    reaches: (state) => expect.poll(() => view.state, { timeout: 15_000 }).toMatchObject(state),
    async signIn() {
      await page.getByLabel('学号').fill('20260001');
      await page.getByLabel('密码').fill(PASSWORD);
      await page.getByRole('button', { name: '登录' }).click();
    },
    async result() {
      await expect.poll(() => view.outcome ?? view.state, { timeout: 15_000 }).toHaveProperty('kind');
      return view.outcome;
    },
  });
}

/** `openPortal(product, options)` starts a stand-in and opens it. It takes `startStandIn`'s arguments. */
export const test = base.extend({
  openPortal: async ({ page }, provide) => {
    const opened = [];
    await provide(async (product, { requestMs, byHand, ...options } = {}) => {
      const standIn = await startStandIn(product, options);
      opened.push(standIn);
      const view = await attach(page, standIn, shippedBundle(), { requestMs, byHand });
      opened.push(view);
      return view;
    });
    opened.forEach(({ close }) => close());
  },
});
