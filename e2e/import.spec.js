import iconv from 'iconv-lite';
import { aSession, seedSemester, setCampusTime } from './support/device.js';
import { blocks, button, expect, expectAccessible, shown, test } from './support/test.js';

const HEADER = ['课程名称', '类型', '星期', '节次', '周次', '地点', '教师'];
const ALGEBRA = ['线性代数', '理论', '一', '1-2', '1-16', '教一101', '林老师'];
const TURNING = ['金工实习', '实践', '五', '1-4', '1-2', '车工车间', '谭老师'];
const CASTING = ['金工实习', '实践', '五', '1-4', '3-4', '铸造车间', '谭老师'];
const pageOf = (rows, title = '') =>
  `<h2>${title}</h2><table>${[HEADER, ...rows].map((row) => `<tr><td>${row.join('</td><td>')}</td></tr>`).join('')}</table>`;

async function importFile(page, ...contents) {
  await button(page, 'Import timetable').click();
  await button(page, 'Use a saved page').click();
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Choose file').click();
  await (
    await choosing
  ).setFiles(
    contents.map((content, index) => ({
      name: `page-${index}.html`,
      mimeType: 'text/html',
      buffer: Buffer.from(content),
    })),
  );
}

test.beforeEach(async ({ page }) => {
  await setCampusTime(page, '2026-09-08T09:25');
  const sessions = [aSession({ name: 'Choir', weekday: 3 })];
  await seedSemester(page, { startMonday: '2026-09-07', termKey: '2026-2027-1', sessions });
  await page.goto('timetable');
});

test('acceptance 4: a practice course in two places becomes two sessions', async ({ page }) => {
  await importFile(page, iconv.encode(pageOf([ALGEBRA, TURNING]), 'gbk'), pageOf([CASTING]));
  await expect(page.getByRole('heading', { name: 'Practice' })).toBeVisible();
  await expect(page.getByRole('checkbox', { name: '金工实习' })).toHaveCount(2);
  await expectAccessible(page);
  await button(page, 'Confirm import').click();

  await expect(blocks(page, 5)).toHaveAccessibleName(/金工实习.*车工车间/);
  await expect(blocks(page, 3)).toHaveAccessibleName(/Choir/);
  await page.getByRole('radio', { name: 'Week 3', exact: true }).click();
  await expect(blocks(page, 5)).toHaveAccessibleName(/金工实习.*铸造车间/);
  await blocks(page, 5).click();
  await expect(button(page, 'Edit')).toHaveCount(2);
});

test('a second import shows its changes, keeps corrections, and can be undone', async ({ page }) => {
  await importFile(page, pageOf([ALGEBRA, TURNING, CASTING]));
  await page.getByRole('checkbox', { name: '铸造车间' }).click();
  await button(page, 'Type of 线性代数').click();
  await page.getByRole('radio', { name: 'Computer lab' }).click();
  await button(page, 'Confirm import').click();

  await importFile(
    page,
    pageOf([ALGEBRA.with(5, '教二202'), CASTING, ['天文学', '理论', '二', '12-13', '1-22', '天台', '']]),
  );
  await expect(shown(page, '1 added, 1 changed, 1 removed')).toBeVisible();
  await expect(shown(page, 'extends your day to 13 periods')).toBeVisible();
  await expect(shown(page, 'extends the semester to 22 weeks')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: '铸造车间' })).not.toBeChecked();
  await page.getByRole('checkbox', { name: 'Show only changes' }).click();
  await expect(page.getByRole('checkbox', { name: 'Weeks' })).toHaveText([
    /车工车间/,
    /天文学.*New/,
    /线性代数.*Was 教一101/,
  ]);
  await button(page, 'Confirm import').click();
  await expect(blocks(page, 1)).toHaveAccessibleName(/线性代数 · Computer lab.*教二202/);

  await page.reload();
  await button(page, 'Import timetable').click();
  await button(page, 'Undo').click();
  await button(page, 'Undo import').click();
  await expect(blocks(page, 1)).toHaveAccessibleName(/教一101/);
  await expect(blocks(page, 2)).toHaveCount(0);
});

test('an unscheduled course can be given a time, and an unread entry is listed', async ({ page }) => {
  await importFile(
    page,
    pageOf([
      ['认识实习', '实践', '', '', '1', '校外基地', ''],
      ['书法', '理论', '星期八', '某节', '1-4', '', ''],
    ]),
  );
  await expect(shown(page, '1 entry could not be read')).toBeVisible();
  await button(page, 'Confirm import').click();
  await button(page, 'No set time: 认识实习').click();
  await button(page, 'Give it a time').click();
  await page.getByRole('radio', { name: 'Thu' }).click();
  await button(page, 'Save').click();
  await expect(blocks(page, 4)).toHaveAccessibleName(/认识实习 · Practice.*校外基地/);
  await expect(shown(page, 'No set time')).toHaveCount(0);
});

test('another term makes a new semester, once its first Monday is given', async ({ page }) => {
  await importFile(page, pageOf([ALGEBRA], '2026-2027学年第2学期课表'));
  await button(page, 'Confirm import').click();
  await expect(page.getByRole('alert')).toHaveText('Choose the new semester’s first Monday.');
  await page.getByRole('button', { name: 'First Monday' }).click();
  await button(page, '30 Sep 2026').click();
  await button(page, 'Confirm import').click();
  await expect(page.getByRole('group', { name: 'Mon 28 Sep' })).toBeVisible();
  await expect(blocks(page, 3)).toHaveCount(0);
  await button(page, 'Semesters').click();
  await expect(button(page, 'Show timetable')).toHaveCount(2);
});

test('a timetable that names no term does not replace last term’s', async ({ page }) => {
  await importFile(page, pageOf([ALGEBRA]));
  await button(page, 'Confirm import').click();
  await importFile(page, pageOf([TURNING]));
  await expect(page.getByRole('radio', { name: 'New semester' })).toBeChecked();

  await page.getByRole('radio', { checked: false }).click();
  await expect(shown(page, '1 added, 0 changed, 1 removed')).toBeVisible();
  await page.getByRole('checkbox', { name: '线性代数' }).click();
  await button(page, 'Confirm import').click();
  await expect(blocks(page, 1)).toHaveAccessibleName(/线性代数/);
  await expect(blocks(page, 5)).toHaveAccessibleName(/金工实习/);
});

test('the first Monday can be put right in a first preview, which is not left without a question', async ({ page }) => {
  await importFile(page, pageOf([ALGEBRA]));
  await page.getByRole('button', { name: 'First Monday' }).click();
  await button(page, '1 Sep 2026').click();
  await button(page, 'Back').click();
  await button(page, 'Stay').click();
  await button(page, 'Confirm import').click();
  await expect(page.getByRole('radio', { name: 'Week 2', exact: true })).toBeChecked();
});

for (const [what, content, cause] of [
  ['another page', '<p>Library hours</p>', 'No timetable was found'],
  ['an empty timetable', pageOf([]), 'lists no courses'],
  ['a page over 5 MB', Buffer.alloc(5 * 1024 * 1024 + 1, 'x'), 'larger than 5 MB'],
]) {
  test(`${what} fails with its cause and changes nothing`, async ({ page }) => {
    const stored = () => page.evaluate(() => localStorage.getItem('campus.timetable'));
    const before = await stored();
    await importFile(page, content);
    await expect(shown(page, 'Could not read timetable, try again or add manually')).toBeVisible();
    await expect(shown(page, cause)).toBeVisible();
    await expect(button(page, 'Try again')).toBeVisible();
    await button(page, 'Add manually').click();
    await expect(page.getByLabel('Course name')).toBeVisible();
    expect(await stored()).toBe(before);
  });
}

test('another term’s timetable is not put on this term’s dates unremarked', async ({ page }) => {
  await page.goto('semester');
  await page.getByRole('button', { name: 'First Monday' }).click();
  await button(page, '14 Sep 2026').click();
  await button(page, 'Save').click();
  await importFile(page, pageOf([ALGEBRA], '2025-2026学年第2学期'));
  const warning = shown(page, 'This timetable is for 2025-2026 term 2');
  await expect(warning).toContainText('its first Monday would be 14 Sep 2026');

  await page.getByRole('button', { name: 'First Monday' }).click();
  for (let month = 9; month > 3; month--) await button(page, 'Previous month').click();
  await button(page, '2 Mar 2026').click();
  await expect(warning).toHaveCount(0);
});

test('an empty semester that a portal dates in another term takes that term’s name', async ({ page }) => {
  await page.goto('semester');
  await button(page, 'Save').click();
  const meeting = {
    lessonId: 1,
    weekIndex: 1,
    weekday: 1,
    date: '2025-09-08',
    periods: 2,
    startTime: 800,
    endTime: 940,
  };
  const result = { lessonList: [{ id: 1, courseName: '线性代数' }], scheduleList: [meeting] };
  await importFile(page, JSON.stringify({ result }));
  await expect(shown(page, 'This semester has already ended')).toBeVisible();
  await button(page, 'Confirm import').click();
  await expect(shown(page, '2025-2026 term 1')).toBeVisible();
});
