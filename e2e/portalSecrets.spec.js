import { expect } from '@playwright/test';
import { PRODUCTS, qiangzhiTable } from './portal/products.js';
import { SIGN_IN_FORM } from './portal/standIn.js';
import { PASSWORD, test } from './portal/webView.js';

// Counts every way in which a script can get at what a field holds. Playwright's own typing runs in another world.
const TRAPS = `<script>
  window.fieldReads = [];
  const trap = (owner, name) => {
    const original = Object.getOwnPropertyDescriptor(owner.prototype, name);
    const kind = original.get ? 'get' : 'value';
    Object.defineProperty(owner.prototype, name, { ...original, [kind](...values) {
      fieldReads.push(name);
      return original[kind].apply(this, values);
    } });
  };
  for (const name of ['value', 'defaultValue']) trap(HTMLInputElement, name);
  for (const name of ['outerHTML', 'innerHTML', 'getAttribute']) trap(Element, name);
  for (const name of ['cloneNode', 'textContent']) trap(Node, name);
  for (const name of ['importNode', 'cookie']) trap(Document, name);
</script>`;

// As frameworks do, this page copies what is typed into its own markup.
const MIRRORING = `<script>addEventListener('input', ({ target }) => target.setAttribute('value', target.value))</script>`;

const DECOY_FORM = `<form method="post"><input aria-label="学号"><input type="password" style="display:none">
  <input type="text" aria-label="密码"><button>登录</button></form>`;

const signInPages = {
  'a password field': SIGN_IN_FORM,
  'a text field in front of a hidden password field': DECOY_FORM,
};

for (const [kind, form] of Object.entries(signInPages)) {
  test(`the script touches no field of a sign-in page with ${kind}, even when asked to read it`, async ({
    openPortal,
    page,
  }) => {
    const view = await openPortal(PRODUCTS.Qiangzhi, { signInPage: TRAPS + form + qiangzhiTable() });
    await page.getByLabel('密码').fill(PASSWORD);
    await view.reaches({ phase: 'signIn' });
    await view.readThisPage();
    await view.reaches({ notice: 'signInFirst' });

    expect(await page.evaluate('[...fieldReads]')).toEqual([]);
    expect(view.messages.map((data) => JSON.parse(data).type)).toEqual(['phase', 'notice']);
    expect(await page.evaluate(`document.forms[0][0].value, fieldReads`)).toEqual(['value']);
  });
}

test('a sign-in form in a frame is left out of what is read', async ({ openPortal, page }) => {
  const routes = {
    'GET /app': '<p>通知</p><iframe src="form"></iframe>',
    'GET /form': `${MIRRORING}${SIGN_IN_FORM}<p>统一认证</p>`,
  };
  const view = await openPortal({ home: '/app', routes });
  await view.signIn();
  await page.frameLocator('iframe').getByLabel('密码').fill(PASSWORD);
  await view.readThisPage();
  await expect.poll(() => view.messages.join()).toContain('通知');
  expect(view.messages.join()).not.toMatch(new RegExp(`${PASSWORD}|统一认证`));
});

test('a page that is read goes without anything typed into it', async ({ openPortal, page }) => {
  const fields = `${MIRRORING}<input title="field"><textarea title="field"></textarea><p contenteditable title="field">.</p>
    <dialog><input type="password" value="${PASSWORD}"></dialog><p>通知</p>`;
  const view = await openPortal({ home: '/app', routes: { 'GET /app': fields } });
  await view.signIn();
  await view.reaches({ phase: 'browsing' });
  for (const field of await page.getByTitle('field').all()) await field.fill(PASSWORD);
  expect(await page.content()).toContain(PASSWORD);

  await view.readThisPage();
  await view.reaches({ notice: 'notATimetable' });
  expect(view.messages.join()).toContain('通知');
  expect(view.messages.join()).not.toContain(PASSWORD);
});

test('a sign-in page that answers a route is not handed to the app', async ({ openPortal }) => {
  const refilled = `<form><input type="password" value="${PASSWORD}"></form>`;
  const { home, routes } = PRODUCTS.Qiangzhi;
  const view = await openPortal({ home, routes: { ...routes, 'GET /jsxsd/xskb/xskb_list.do': refilled } });
  await view.signIn();
  await view.reaches({ notice: 'signedOut' });
  expect(view.messages.map((data) => JSON.parse(data).type)).not.toContain('end');
});

test('the script asks nothing of another host, whatever the page points to', async ({ openPortal, page }) => {
  const elsewhere = (request, path) => `http://localhost:${request.socket.localPort}${path}`;
  const routes = {
    'GET /jsxsd/framework/xsMain.jsp': (_fields, request) => `<a href="${elsewhere(request, '/xskbcx.aspx')}">课表</a>`,
    'GET /jsxsd/xskb/xskb_list.do': (_fields, request) =>
      `<iframe src="${elsewhere(request, '/xskb/table')}"></iframe>`,
  };
  const view = await openPortal({ home: '/jsxsd/framework/xsMain.jsp', routes });
  await view.signIn();
  await view.reaches({ phase: 'browsing', notice: 'noAnswer' });
  expect(await page.getByText('课表').getAttribute('href')).toContain('localhost');
  expect(view.standIn.requests.join()).not.toMatch(/xskbcx\.aspx|xskb\/table/);
});
