import { weekdayOf } from '../domain/time/dates.js';
import { aSemester, aSession, campusToday } from './support/device.js';
import { cutBackend } from './support/network.js';
import { signedInDevice } from './support/signedInDevice.js';
import { button, expect, openTab, shown, test } from './support/test.js';

const OPTICS = aSession({ name: 'Optics', weekday: weekdayOf(campusToday()), notes: 'My private note' });

const block = (page) => page.getByRole('button', { name: /^Optics ·/ });
const sheet = (page) => page.getByRole('dialog');

async function typeCode(page, code) {
  await page.getByTestId('otp_input_0').click();
  await page.keyboard.type(code);
  await button(page, 'Preview').click();
}

test('acceptance 11: a share code gives read-only sessions, and deactivating it ends the subscription', async ({
  page,
  campus,
  browser,
  baseURL,
}) => {
  const owner = await (await browser.newContext({ baseURL })).newPage();
  const uploads = [];
  owner.on(
    'request',
    (request) => request.url().includes('/shares') && request.postData() && uploads.push(request.postData()),
  );
  await signedInDevice(owner, campus.admin, { name: 'Mei’s term', sessions: [OPTICS] });
  await owner.goto('me');
  await button(owner, /Share my timetable/).click();
  await button(owner, 'Generate code').click();
  const code = await owner.getByTestId('share-code').textContent();

  await signedInDevice(page, campus.student);
  await page.goto('subscribe');
  await typeCode(page, code.toLowerCase());
  await expect(shown(sheet(page), 'Optics')).toBeVisible();
  await button(page, 'Subscribe').click();
  await expect(button(page, 'Unsubscribe')).toBeVisible();

  await page.goto('');
  await expect(shown(page, 'No classes today')).toBeVisible();
  await openTab(page, 'Timetable');
  await block(page).click();
  await expect(shown(sheet(page), 'Read-only')).toBeVisible();
  await expect(sheet(page).getByRole('button')).toHaveCount(1);

  await owner.goto('timetable');
  await block(owner).click();
  await button(owner, 'Edit').click();
  await owner.getByRole('textbox', { name: 'Location' }).fill('Hall 9');
  const uploaded = owner.waitForResponse(`**/shares/${code}`);
  await button(owner, 'Save').click();
  await uploaded;
  await page.reload();
  await expect(block(page)).toContainText('Hall 9');
  await expect(shown(page, 'Subscription ended')).toHaveCount(0);
  expect(uploads.map((body) => [body.includes('Optics'), body.includes('private note')])).toEqual([
    [true, false],
    [true, false],
  ]);

  await owner.goto('share');
  await button(owner, 'Deactivate').click();
  await button(sheet(owner), 'Deactivate').click();
  await expect(button(owner, 'Generate code')).toBeVisible();
  await owner.context().close();
  await page.reload();
  await expect(shown(page, 'Subscription ended')).toBeVisible();
  await expect(block(page)).toContainText('Hall 9');

  await cutBackend(page);
  await page.reload();
  await shown(page, 'Subscription ended').click();
  await button(page, 'Unsubscribe').click();
  await button(sheet(page), 'Unsubscribe').click();
  await button(page, 'Back').click();
  await expect(page.getByRole('group', { name: 'Week grid' })).toBeVisible();
  await expect(block(page)).toHaveCount(0);
});

test('a wrong code is named and can be corrected by pasting a message that holds the right one', async ({
  page,
  campus,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await signedInDevice(page, campus.student);
  const token = await campus.tokenOf(campus.student);
  const { code } = await campus.call('POST', '/shares', { token, body: { semester: aSemester(), sessions: [OPTICS] } });
  await page.goto('share');
  await button(page, 'Copy code').click();
  await expect(shown(page, 'Code copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(code);

  await page.goto('subscribe');
  await page.getByTestId('otp_input_0').fill('A');
  await page.getByTestId('otp_input_5').press('Backspace');
  await page.getByTestId('otp_input_1').click();
  await page.keyboard.type('2222222');
  await button(page, 'Preview').click();
  await expect(shown(page, 'No timetable has that code')).toBeVisible();

  await page.evaluate((text) => navigator.clipboard.writeText(text), `我的课表：${code}，快来订阅`);
  await button(page, 'Paste').click();
  await expect(shown(page, 'No timetable has that code')).toHaveCount(0);
  await button(page, 'Preview').click();
  await expect(shown(sheet(page), 'Optics')).toBeVisible();
});
