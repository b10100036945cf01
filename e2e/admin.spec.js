import sharp from 'sharp';
import { csvOf, HEADER, TABLE, workbookOf } from '../api/catalogue/__tests__/support/files.js';
import { fillSignIn } from './support/account.js';
import { campusToday, seedSemester } from './support/device.js';
import { button, expect, expectAccessible, shown, test } from './support/test.js';

const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const card = (page, name) => page.getByRole('group', { name });
const opener = (page, name) => page.getByRole('button', { name: new RegExp(`^${name}`) }).last();
const sheet = (page) => page.getByRole('dialog').last();

async function openConsole(page, account, section) {
  await seedSemester(page);
  await page.goto('admin');
  await button(page, 'Sign in').click();
  await fillSignIn(page, account);
  if (section) await opener(page, section).click();
}

async function pick(page, label, files) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, label).click()]);
  await chooser.setFiles(files);
}

const pickCatalogue = (page, buffer, label = 'Choose a file') =>
  pick(page, label, { name: 'courses', mimeType: 'application/octet-stream', buffer });

function endSessionAt(page, address) {
  const json = { error: { code: 'signInNeeded', message: 'Sign in' } };
  return page.route(address, (route) => route.fulfill({ status: 401, json }), { times: 1 });
}

const electiveByCode = async (campus, code) =>
  (await campus.call('GET', '/catalogue')).items.find((one) => one.code === code);

test('a student is kept out of the console', async ({ page, campus }) => {
  await openConsole(page, campus.student);
  await expect(shown(page, 'For administrators only')).toBeVisible();
  await page.goto('admin/import');
  await expect(shown(page, 'For administrators only')).toBeVisible();
});

test('an article with an image is drafted, published, unpublished and deleted', async ({ page, campus }) => {
  const published = async () =>
    (await campus.call('GET', '/news')).items.find(({ title }) => title === 'Library hours');
  await openConsole(page, campus.admin, 'News');
  await button(page, 'New article').click();
  await button(page, 'Save draft').click();
  await expect(shown(page, 'This is required')).toHaveCount(2);
  await field(page, 'Title').fill('Library hours');
  await field(page, 'Text').fill('Open until midnight in exam weeks.');
  const image = sharp({ create: { width: 40, height: 30, channels: 3, background: 'teal' } });
  await pick(page, 'Add images', [
    { name: 'torn.png', mimeType: 'image/png', buffer: Buffer.from('no picture') },
    { name: 'door.png', mimeType: 'image/png', buffer: await image.png().toBuffer() },
  ]);
  await expect(button(page, 'Remove image 1')).toBeEnabled();
  await expect(shown(page, /^Choose a whole JPEG/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save draft').click();

  const article = card(page, 'Library hours');
  await expect(article).toContainText('Draft');
  expect(await published()).toBeUndefined();
  await button(article, 'Publish').click();
  await expect(article).toContainText('Published');
  expect((await published()).imageKeys).toHaveLength(1);
  await expectAccessible(page);
  await button(article, 'Unpublish').click();
  await expect(article).toContainText('Withdrawn');
  expect(await published()).toBeUndefined();
  await button(article, 'Edit').click();
  await button(page, 'Delete').click();
  await button(sheet(page), 'Delete').click();
  await expect(button(page, 'New article')).toBeVisible();
  await expect(article).toHaveCount(0);
});

test('an article outlasts a failed call and an ended session, and is saved once', async ({ page, campus }) => {
  await openConsole(page, campus.admin, 'News');
  await button(page, 'New article').click();
  await field(page, 'Title').fill('Water cut');
  await field(page, 'Text').fill('On Tuesday morning.');
  await endSessionAt(page, '**/publish');
  await button(page, 'Publish').click();
  await fillSignIn(page, campus.admin);
  await expect(field(page, 'Text')).toHaveValue('On Tuesday morning.');
  await button(page, 'Publish').click();
  await expect(card(page, 'Water cut')).toHaveCount(1);
  await expect(card(page, 'Water cut')).toContainText('Published');
});

test('a sheet keeps what was typed through an ended session', async ({ page, campus }) => {
  await openConsole(page, campus.admin, 'Reviews');
  await button(page, 'Hide').first().click();
  await field(page, 'Reason').fill('It names a classmate');
  await endSessionAt(page, '**/hide');
  await button(sheet(page), 'Hide').click();
  await fillSignIn(page, campus.admin);
  await expect(field(page, 'Reason')).toHaveValue('It names a classmate');
  await button(sheet(page), 'Hide').click();
  await expect(shown(page, 'Review hidden')).toBeVisible();
});

test('a file is mapped, narrowed, previewed and imported', async ({ page, campus }) => {
  await openConsole(page, campus.admin, 'Catalogue');
  await button(page, 'Import a file').click();
  await pickCatalogue(page, Buffer.from('<html><table>'));
  await expect(shown(page, /This is a web page/)).toBeVisible();
  const rows = [...TABLE.with(0, HEADER.with(1, '识别')), ['2026-2027-1', '', '无名课', '公选课(艺术)']];
  await pickCatalogue(page, workbookOf({ 课程: rows }), 'Change');
  await expect(shown(page, 'No column was found for: Course code')).toBeVisible();

  await opener(page, 'Columns').click();
  await opener(page, 'Course code').click();
  await page.getByRole('checkbox', { name: '识别' }).click();
  await button(page, 'Done').click();
  await button(page, 'Apply').click();
  await expect(button(page, 'Import 3 changes')).toBeEnabled();
  await opener(page, 'Rows').click();
  await opener(page, 'Narrow by column').click();
  await page.getByRole('radio', { name: '开课类型' }).click();
  for (const value of await page.getByRole('checkbox', { name: '公选课' }).all()) await value.click();
  await button(page, 'Apply').click();

  await expect(button(page, 'Import 2 changes')).toBeEnabled();
  await expect(card(page, 'Refused rows')).toContainText('Row 6 · The course code is missing');
  await expect(card(page, 'To be added')).toContainText(
    /2 credits · 2 offerings\s林望舒 · Wed 10-11 · Weeks 1-4 · 文楼101/,
  );
  await expect(card(page, 'Warnings')).toContainText('kept as text');
  await expectAccessible(page);
  expect(await electiveByCode(campus, 'AR101')).toBeUndefined();
  await button(page, 'Import 2 changes').click();
  await page.getByRole('searchbox').fill('AR101');
  await expect(opener(page, '中国园林艺术')).toContainText('2 offerings');
  expect(await electiveByCode(campus, 'MA201')).toBeUndefined();
});

test('an elective entered by hand is safe from an import until a field is released', async ({ page, campus }) => {
  await page.setViewportSize({ width: 1100, height: 800 });
  await openConsole(page, campus.admin, 'Catalogue');
  await button(page, 'New elective').click();
  await field(page, 'Course code').fill('AR101');
  await field(page, 'Course name').fill('Gardens');
  await field(page, 'Credit').fill('1.5');
  await button(page, 'Add offering').click();
  await field(page, 'Time').fill('Wed periods 3-4 weeks 1-2');
  await expect(shown(page, 'Read as Wed 3-4 · Weeks 1-2')).toBeVisible();
  await button(page, 'Done').click();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await page.getByRole('searchbox').fill('AR101');
  await opener(page, 'Gardens').click();
  await page.getByRole('checkbox', { name: 'Course name' }).click();
  await button(page, 'Save').click();

  await button(page, 'Import a file').click();
  await pickCatalogue(page, csvOf(TABLE));
  await expect(card(page, 'To be changed')).toContainText('Course name: Gardens → 中国园林艺术');
  await expect(card(page, 'Not changed: entered by hand')).toContainText('Credit: 1.5 → 2');
  await button(page, 'Import 3 changes').click();
  await opener(page, '中国园林艺术').click();
  await page.getByRole('switch', { name: 'Archived' }).click();
  await button(page, 'Save').click();
  await expect(opener(page, '中国园林艺术')).toContainText('Archived');
  const { credit, offerings } = await electiveByCode(campus, 'AR101');
  expect([credit, offerings.length]).toEqual([1.5, 3]);
  expect(offerings.find(({ term }) => !term).meetings).toEqual([
    { weekday: 3, startPeriod: 3, endPeriod: 4, weeks: [1, 2] },
  ]);
});

test('a reported review is hidden with a reason and restored, and the count follows', async ({ page, campus }) => {
  const token = await campus.tokenOf(campus.admin);
  const [reported] = (await campus.call('GET', '/admin/reviews?view=waiting', { token })).items;
  const count = async () => (await campus.call('GET', `/electives/${reported.electiveId}`)).reviewCount;
  const before = await count();
  const review = card(page, reported.elective.name).filter({ hasText: reported.advice });
  await openConsole(page, campus.admin);
  await shown(page, '2 are waiting for you').click();
  await button(review, 'Hide').click();
  await field(page, 'Reason').fill('It names a classmate');
  await button(sheet(page), 'Hide').click();
  await expect(review).toHaveCount(0);
  expect(await count()).toBe(before - 1);
  await expectAccessible(page);
  await button(page, 'Keep visible').click();
  await expect(shown(page, 'Nothing is waiting')).toBeVisible();
  await page.getByRole('radio', { name: 'Hidden' }).click();
  await expect(review).toContainText('It names a classmate');
  await button(review, 'Restore').click();
  await expect.poll(count).toBe(before);
});

test('a make-up day needs both dates, and can be published and withdrawn', async ({ page, campus }) => {
  const found = async () => (await campus.call('GET', '/shifts')).items.find(({ note }) => note === 'Sports day');
  async function chooseDay(label, day) {
    await opener(page, `${label}:`).click();
    for (let step = 0; step < 6; step += 1) await button(page, 'Next month').click();
    await opener(sheet(page), `${day} `).click();
  }
  await openConsole(page, campus.admin, 'Make-up days');
  await button(page, 'New make-up day').click();
  await chooseDay('Classes of', 18);
  await field(page, 'Note for students').fill('Sports day');
  await button(page, 'Publish').click();
  await expect(shown(page, 'This is required')).toBeVisible();
  await chooseDay('Move to', 20);
  await expectAccessible(page);
  await button(page, 'Publish').click();

  const shift = card(page, /^Classes of/).filter({ hasText: 'Sports day' });
  await expect(shift).toBeVisible();
  const { fromDate, toDate } = await found();
  expect([fromDate.slice(8), toDate.slice(8), fromDate > campusToday()]).toEqual(['18', '20', true]);
  await button(shift, 'Withdraw').click();
  await button(sheet(page), 'Withdraw').click();
  await expect(shift).toHaveCount(0);
  expect(await found()).toBeUndefined();
});

test('feedback moves from new to read', async ({ page, campus }) => {
  const body = { id: 'one', text: 'Please add the bus times.' };
  await campus.call('POST', '/feedback', { token: await campus.tokenOf(campus.student), body });
  await openConsole(page, campus.admin, 'Feedback');
  await expect(shown(page, body.text)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Mark as read').first().click();
  await expect(shown(page, body.text)).toHaveCount(0);
  await page.getByRole('radio', { name: 'Read' }).click();
  await expect(shown(page, body.text)).toBeVisible();
});

test('an issued code lets a student sign up until it is revoked', async ({ page, campus }) => {
  await openConsole(page, campus.admin, 'Invitation codes');
  await button(page, 'New code').click();
  await field(page, 'Number of uses').fill('7');
  await button(page, 'Issue code').click();
  const invite = page.getByRole('group').filter({ hasText: '0 of 7 used' });
  const inviteCode = await invite.getAttribute('aria-label');
  const signUp = (username) =>
    campus.call('POST', '/auth/signup', { body: { username, password: 'long enough', inviteCode } });
  await signUp('first');
  await expectAccessible(page);
  await button(invite, 'Revoke').click();
  await button(sheet(page), 'Revoke').click();
  await expect(card(page, inviteCode)).toHaveCount(0);
  await expect(signUp('second')).rejects.toThrow('403');
});
