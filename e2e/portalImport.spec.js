import { seedSemester } from './support/device.js';
import { blocks, button, expect, expectAccessible, shown, test } from './support/test.js';

const STUDENT_NUMBER = '20269876543';
const PASSWORD = 'OnlyForThePortal42';
const portalCookies = async (page) => (await page.context().cookies()).filter(({ path }) => path === '/sample-portal');

async function signIn(page) {
  const portal = page.frameLocator('iframe');
  await portal.getByLabel('Student number').fill(STUDENT_NUMBER);
  await portal.getByLabel('Password').fill(PASSWORD);
  await portal.getByRole('button', { name: 'Sign in' }).click();
}

/** Every request of the app and its frames, and every line that they log. */
function watchTraffic(page) {
  const traffic = { requests: [], logs: [] };
  page.on('console', (message) => traffic.logs.push(message.text()));
  page.context().on('request', (request) => {
    traffic.requests.push({
      route: `${request.method()} ${new URL(request.url()).pathname}`,
      sent: JSON.stringify([request.url(), request.headers(), request.postData()]),
    });
  });
  return traffic;
}

/** Records each write to web storage, so that one that is later undone still counts. */
const watchStorage = (page) =>
  page.addInitScript(() => {
    const { setItem } = Storage.prototype;
    window.top.storageWrites ??= [];
    Storage.prototype.setItem = function (...entry) {
      window.top.storageWrites.push(entry);
      setItem.apply(this, entry);
    };
  });

test('from Welcome to a filled grid in one step, and the password goes only to the portal', async ({ page }) => {
  const traffic = watchTraffic(page);
  await watchStorage(page);
  await page.goto('');
  await button(page, 'Import from academic system').click();
  await button(page, 'Save and import').click();
  await expect(shown(page, 'Your password goes only to the portal')).toBeVisible();
  await expect(shown(page, /^127\.0\.0\.1:\d+$/)).toBeVisible();
  await expect(shown(page, 'Not encrypted')).toBeVisible();
  await expectAccessible(page);

  await signIn(page);
  await button(page, 'Confirm import').click();

  await expect(page.getByRole('radio', { name: 'Week 4', exact: true })).toBeChecked();
  await expect(blocks(page, 1).first()).toHaveAccessibleName(/线性代数 · Theory/);
  await expect(blocks(page, 2).nth(2)).toHaveAccessibleName(/数据结构 · Computer lab/);
  await expect(blocks(page, 3).last()).toHaveAccessibleName(/数字逻辑 · Lab/);
  await expect(blocks(page, 4).last()).toHaveAccessibleName(/金工实习 · Practice.*车工车间/);
  await page.getByRole('radio', { name: 'Week 7', exact: true }).click();
  await expect(blocks(page, 4).last()).toHaveAccessibleName(/金工实习 · Practice.*钳工车间/);
  await expect(blocks(page, 3).last()).toHaveAccessibleName(/线性代数/);

  const routesWith = (text) => traffic.requests.filter(({ sent }) => sent.includes(text)).map(({ route }) => route);
  expect(routesWith(PASSWORD)).toEqual(['POST /sample-portal/cas/login']);
  expect(routesWith(STUDENT_NUMBER)).toEqual(['POST /sample-portal/cas/login']);
  // The backend is only ever read from, so no page can have gone there.
  expect(traffic.requests.filter(({ route }) => !/^GET |^POST \/sample-portal\//.test(route))).toEqual([]);

  await expect.poll(() => portalCookies(page)).toEqual([]);
  await expect(page.locator('iframe')).toHaveCount(0);
  const kept = JSON.stringify([
    await page.context().storageState({ indexedDB: true }),
    await page.evaluate(() => [window.storageWrites, { ...sessionStorage }, history.state]),
    traffic.logs,
  ]);
  expect(kept).toContain('金工实习');
  for (const secret of [PASSWORD, STUDENT_NUMBER, 'kbList', 'Academic affairs']) expect(kept).not.toContain(secret);
});

test.describe('held up while signed in', () => {
  test.beforeEach(async ({ page }) => {
    await seedSemester(page);
    await page.route('**/xskbcx_cxXsgrkb.html*', () => {});
    await page.goto('timetable');
    await button(page, 'Import timetable').click();
    await signIn(page);
    await expect(shown(page, 'Fetching your timetable…')).toBeVisible();
    expect(await portalCookies(page)).toHaveLength(1);
  });

  test('going back signs out of the portal', async ({ page }) => {
    await expectAccessible(page);
    await button(page, 'Back').click();
    await expect.poll(() => portalCookies(page)).toEqual([]);
  });

  test('closing the app signs out at the next launch', async ({ page }) => {
    await page.goto('timetable');
    await expect.poll(() => portalCookies(page)).toEqual([]);
  });

  test('starting over leads to the sign-in page', async ({ page }) => {
    // Removing the first route would release the request that it holds.
    await page.route('**/xskbcx_cxXsgrkb.html*', (route) => route.continue());
    await button(page, 'Sign out and start over').click();
    await signIn(page);
    await expect(button(page, 'Confirm import')).toBeVisible();
  });
});

test.describe('with this term imported', () => {
  test.beforeEach(async ({ page }) => {
    await page.goto('');
    await button(page, 'Import from academic system').click();
    await button(page, 'Save and import').click();
    await signIn(page);
    await button(page, 'Confirm import').click();
    await button(page, 'Import timetable').click();
  });

  test('another term can be opened in the portal, and makes a semester of its own', async ({ page }) => {
    await signIn(page);
    await expect(shown(page, 'Nothing has changed since the last import')).toBeVisible();
    await button(page, 'Other term').click();
    await expect(shown(page, 'Sign in, then choose the term')).toBeVisible();
    await signIn(page);
    await page.frameLocator('iframe').getByRole('link', { name: 'Last term' }).click();
    await page.frameLocator('iframe').getByText('化学实验').waitFor();
    await button(page, 'Read this page').click();

    await expect(shown(page, '3 courses found')).toBeVisible();
    await expect(page.getByRole('radio', { name: 'New semester' })).toBeChecked();
  });

  test('a lab list that fails to load removes no labs', async ({ page }) => {
    await page.route('**/sykbcx_*', (route) => route.fulfill({ status: 503 }));
    await signIn(page);
    await expect(shown(page, 'did not give its lab list')).toBeVisible();
    await expect(page.getByRole('checkbox', { name: '物理实验' })).toBeChecked();
    await button(page, 'Confirm import').click();
    await expect(blocks(page, 1).nth(2)).toHaveAccessibleName(/物理实验 · Lab/);
  });
});

test('a portal that will not open leaves the way to a saved page', async ({ page }) => {
  await seedSemester(page);
  await page.route('**/sample-portal/**', (route) => route.abort());
  await page.goto('import');
  await expect(shown(page, 'Could not read timetable, try again or add manually')).toBeVisible();
  await button(page, 'Use a saved page').click();
  await expect(button(page, 'Choose file')).toBeVisible();
});
