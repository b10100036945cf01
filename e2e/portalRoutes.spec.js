import { expect } from '@playwright/test';
import iconv from 'iconv-lite';
import { KINGOSOFT_TABLE, PRODUCTS, qiangzhiTable, THE_CLASS } from './portal/products.js';
import { SIGN_IN_FORM } from './portal/standIn.js';
import { test } from './portal/webView.js';

const ZHENGFANG = PRODUCTS['Zhengfang, new'];
const HOME = `GET ${ZHENGFANG.home}`;
const TIMETABLE = 'POST /jwglxt/kbcx/xskbcx_cxXsgrkb.html';
const LABS = 'POST /jwglxt/xssygl/sykbcx_cxSykbcxxsIndex.html';
const zhengfangWith = (routes) => ({ ...ZHENGFANG, routes: { ...ZHENGFANG.routes, ...routes } });

// What real portals do to the built-ins of their pages.
const REPLACED_BUILT_INS = `<script>
  for (const name of ['filter', 'some', 'every']) Array.prototype[name] = () => { throw new Error(name); };
  Array.prototype.toJSON = function () { return '[' + this.join() + ']'; };
  function Map() {}
</script>`;

async function expectTheClass(view, also = {}) {
  const result = await view.result();
  expect(result.sessions).toContainEqual(expect.objectContaining(THE_CLASS));
  expect(result).toMatchObject({ unread: [], labsMissing: false, ...also });
}

for (const [name, product] of Object.entries(PRODUCTS)) {
  test(`${name}: signing in is the only step, from another host and behind a WebVPN`, async ({ openPortal }) => {
    const view = await openPortal(product, { signInApart: true, prefix: '/http/webvpn6a77' });
    await view.reaches({ phase: 'signIn' });
    await view.signIn();
    await expectTheClass(view, product.also);
  });
}

test('progress is reported step by step, in a page that replaced the built-ins', async ({ openPortal }) => {
  const view = await openPortal(zhengfangWith({ [HOME]: REPLACED_BUILT_INS }));
  await view.signIn();
  await expectTheClass(view);
  const steps = view.messages.map((data) => JSON.parse(data).step).filter(Boolean);
  expect(steps).toEqual(['timetable', 'labs', 'dates']);
  expect(view.standIn.requests.filter((request) => request.startsWith(TIMETABLE))).toHaveLength(1);
});

test('a sign-in that finishes without leaving the page is noticed', async ({ openPortal, page }) => {
  const view = await openPortal(zhengfangWith({ [HOME]: `${SIGN_IN_FORM}<p>二次验证</p>` }));
  await view.signIn();
  await page.getByText('二次验证').waitFor();
  await view.readThisPage();
  await view.reaches({ phase: 'signIn' });
  expect(view.standIn.requests.join()).not.toContain('kbcx');

  await page.locator('form').evaluate((form) => (form.hidden = true));
  await expectTheClass(view);
});

for (const signInApart of [false, true]) {
  test(`an expired sign-in is named, with the sign-in on ${signInApart ? 'another' : 'the same'} host`, async ({
    openPortal,
    page,
  }) => {
    let visits = 0;
    const expireAtFirst = () => {
      view.standIn.isSignedIn = ++visits > 1;
      return '<p>欢迎</p>';
    };
    const view = await openPortal(zhengfangWith({ [HOME]: expireAtFirst }), { signInApart });
    await view.signIn();
    await view.reaches({ notice: 'signedOut' });

    await page.reload();
    await view.reaches({ phase: 'signIn', notice: null });
    await view.signIn();
    await expectTheClass(view);
  });
}

test('a GBK answer that declares no charset is read too', async ({ openPortal }) => {
  const { home, routes } = PRODUCTS.Qiangzhi;
  const undeclared = (response) =>
    response.writeHead(200, { 'Content-Type': 'text/html' }).end(iconv.encode(qiangzhiTable(), 'gbk'));
  const view = await openPortal({
    home,
    routes: { ...routes, 'GET /jsxsd/xskb/xskb_list.do': () => undeclared, 'GET /jsxsd/syjx/toXskb.do': null },
  });
  await view.signIn();
  await expectTheClass(view);
});

test('a portal that stops answering is named, and can be asked again under the same sign-in', async ({
  openPortal,
}) => {
  const product = zhengfangWith({ [TIMETABLE]: () => () => {} });
  const view = await openPortal(product, { requestMs: 3000 });
  await view.signIn();
  await view.reaches({ phase: 'browsing', notice: 'noAnswer' });

  Object.assign(product.routes, ZHENGFANG.routes);
  await view.fetchAgain();
  await expectTheClass(view);
});

test('a lab list that fails is reported, and the timetable still comes', async ({ openPortal }) => {
  const view = await openPortal(zhengfangWith({ [LABS]: () => (response) => response.sendStatus(503) }));
  await view.signIn();
  await expectTheClass(view, { labsMissing: true });
});

test('an answer without end is cut off at the size limit', async ({ openPortal }) => {
  const endless = (response) => {
    const pour = () => response.write(Buffer.alloc(1 << 20, 'x'), (error) => error || pour());
    pour();
  };
  const view = await openPortal(zhengfangWith({ [TIMETABLE]: () => endless }));
  await view.signIn();
  await view.reaches({ notice: 'tooLarge' });
  expect(view.messages.join().length).toBeLessThan(1000);
});

test('where the route fails, the timetable is read when the student opens it', async ({ openPortal, page }) => {
  const view = await openPortal(
    zhengfangWith({
      [HOME]: '<a href="/table">课表</a>',
      [TIMETABLE]: () => '<p>系统维护</p>',
      'GET /table': qiangzhiTable(),
    }),
  );
  await view.signIn();
  await view.reaches({ phase: 'browsing', notice: 'noRoute' });
  await page.getByText('课表').click();
  await expectTheClass(view);
});

test('with no known route, a table four frames deep is read once it has filled in', async ({ openPortal, page }) => {
  const filledLater = `<button onclick="document.body.innerHTML = table.innerHTML">查询</button>
    <template id="table">${KINGOSOFT_TABLE}</template>`;
  const nest = ({ depth = 0 }) =>
    depth < 4 ? `<iframe name="level${+depth + 1}" src="desk?depth=${+depth + 1}"></iframe>` : filledLater;
  const view = await openPortal({ home: '/desk', routes: { 'GET /desk': nest } });
  await view.signIn();
  await view.reaches({ phase: 'browsing' });
  await expect.poll(() => Boolean(page.frame('level4'))).toBe(true);
  await page.frame('level4').getByText('查询').dispatchEvent('click');
  await expectTheClass(view);
});

test('"Read this page" takes the term that the student picked, and says when there is no timetable', async ({
  openPortal,
  page,
}) => {
  const terms = '<select id="xnxq01id"><option selected>2026-2027-1</option><option>2025-2026-2</option></select>';
  const view = await openPortal({ home: '/app', routes: { 'GET /app': `${terms}<main>通知</main>` } });
  await view.signIn();
  await view.reaches({ phase: 'browsing' });
  await view.readThisPage();
  await view.reaches({ notice: 'notATimetable' });

  await page.locator('select').selectOption('2025-2026-2');
  // A page that never settles is not offered by itself.
  await page.locator('main').evaluate((main, table) => {
    main.innerHTML = table;
    setInterval(() => main.append('.'), 20);
  }, qiangzhiTable());
  await view.readThisPage();
  await expectTheClass(view, { term: { key: '2025-2026-2' } });
});

test('for another term nothing is fetched, and only the tab on show is read', async ({ openPortal, page }) => {
  const view = await openPortal(
    zhengfangWith({
      [HOME]: '<iframe src="/this-week" hidden></iframe><iframe src="/chosen"></iframe>',
      'GET /this-week': qiangzhiTable('本学期的课'),
      'GET /chosen': qiangzhiTable(),
    }),
    { byHand: true },
  );
  await view.signIn();
  await page.waitForURL('**/index_initMenu.html');
  await view.reaches({ phase: 'browsing' });
  await view.readThisPage();
  await expectTheClass(view, { sessions: { length: 1 }, fromScreen: true });
  expect(view.standIn.requests.join()).not.toContain('kbcx');
});

test('a hidden "change password" dialog does not make a sign-in page', async ({ openPortal }) => {
  const view = await openPortal(zhengfangWith({ [HOME]: `<div style="visibility: hidden">${SIGN_IN_FORM}</div>` }));
  await view.signIn();
  await expectTheClass(view);
});

for (const [how, form] of Object.entries({
  'its button': '<form method="post" action="/table" target="_blank"><button>课表</button>',
  'a script': `<form method="post" action="/table" target="report"><input name="target" hidden>
    <button type="button" onclick="form.submit()">课表</button>`,
})) {
  test(`a form that ${how} posts to a pop-up stays in the view, with its fields`, async ({ openPortal, page }) => {
    const routes = {
      'GET /app': `${form}<input name="term" value="62" hidden></form>`,
      'POST /table': ({ term }) => term === '62' && qiangzhiTable(),
    };
    const view = await openPortal({ home: '/app', routes });
    await view.signIn();
    await view.reaches({ phase: 'browsing' });
    await page.getByText('课表').click();
    await expectTheClass(view);
    expect(page.context().pages()).toHaveLength(1);
  });
}

test('a form that posts to a frame still goes there', async ({ openPortal, page }) => {
  const routes = {
    'GET /app':
      '<form method="post" action="/table" target="main"><button>课表</button></form><iframe name="main"></iframe>',
    'POST /table': qiangzhiTable(),
  };
  const view = await openPortal({ home: '/app', routes });
  await view.signIn();
  await view.reaches({ phase: 'browsing' });
  await page.getByText('课表').click();
  await expectTheClass(view);
  expect(page.url()).toMatch(/\/app$/);
});
