import { TABLET } from './support/browser.js';
import { aSemester, aSession, seedSemester } from './support/device.js';
import { cutBackend, restoreBackend } from './support/network.js';
import { button, expect, expectAccessible, openTab, shown, test } from './support/test.js';

// Against the sample catalogue: 中国书法 meets on Wednesday in periods 9-10, and 昆曲欣赏 in 11-12 of odd weeks.
const sessions = [
  aSession({ name: 'Optics', weekday: 3, startPeriod: 9, endPeriod: 10 }),
  aSession({ name: 'Optics Lab', weekday: 3, startPeriod: 11, endPeriod: 12, weeks: [2, 4, 6, 8] }),
  aSession({ name: '创意写作', weekday: 1, startPeriod: 7, endPeriod: 8, teacher: '' }),
];
const FOUR_CHIPS = ['Grades well', 'Well taught', 'No exam', 'Fits my timetable'];

const rows = (page) => page.getByTestId('elective-row').filter({ visible: true });
const row = (page, name) => rows(page).filter({ hasText: name });
const chip = (scope, name) => scope.getByRole('checkbox', { name, exact: true });
const search = (page, text) => page.getByRole('searchbox', { name: 'Search electives' }).fill(text);

async function openElectives(page) {
  await seedSemester(page, { sessions });
  const downloaded = page.waitForResponse('**/catalogue');
  await page.goto('electives');
  await downloaded;
  await expect(rows(page).first()).toBeVisible();
}

/** The answer, worked out from the API's plain list and not by the search function. */
async function expectedAnswer(campus, termKey) {
  const { items } = await campus.call('GET', '/electives?limit=100');
  const overlaps = (a, b) =>
    a.weekday === b.weekday &&
    a.startPeriod <= b.endPeriod &&
    b.startPeriod <= a.endPeriod &&
    a.weeks.some((week) => b.weeks.includes(week));
  const isFree = ({ term, meetings }) =>
    term === termKey &&
    meetings.length > 0 &&
    !meetings.some((meeting) => sessions.some((held) => overlaps(meeting, held)));
  return items
    .filter(({ avgGrading, avgOverall }) => avgGrading >= 4 && avgOverall >= 4)
    .filter((item) => ['paper', 'project', 'attendance'].includes(item.assessment ?? item.reportedAssessment))
    .filter(({ name, offerings }) => name === '创意写作' || offerings.some(isFree))
    .map(({ name }) => name);
}

async function answerInFourTaps(page, campus) {
  const expected = await expectedAnswer(campus, aSemester().termKey);
  expect(expected).toContain('昆曲欣赏');
  expect(expected).not.toContain('中国书法');

  for (const name of FOUR_CHIPS) {
    await expect(chip(page, name)).toBeInViewport({ ratio: 1 });
    await chip(page, name).click();
  }
  await expect(shown(page, `${expected.length} courses`).first()).toBeVisible();
  await expect(rows(page).first()).toContainText(expected[0]);
  await expect(rows(page).first()).toContainText('Fits');
  // A window tall enough to draw every row.
  await page.setViewportSize({ width: 390, height: 6000 });
  await expect(rows(page)).toHaveCount(expected.length);
  for (const name of expected) await expect(row(page, name)).toHaveCount(1);
}

test('four taps find what grades kindly, is taught well, has no exam and fits', async ({ page, campus }) => {
  await openElectives(page);
  await expectAccessible(page);
  await answerInFourTaps(page, campus);
});

test('the same four taps work after a restart with the backend out of reach', async ({ page, campus }) => {
  await openElectives(page);
  await cutBackend(page);
  await page.reload();
  await expect(shown(page, /^Offline$/)).toBeVisible();
  await answerInFourTaps(page, campus);
  await search(page, 'yyjs');
  await expect(rows(page)).toHaveText([/音乐鉴赏/]);
});

test('the catalogue is neither read nor fetched before the tab is opened', async ({ page }) => {
  await openElectives(page);
  await page.addInitScript(() => {
    const { get } = IDBObjectStore.prototype;
    window.keysRead = [];
    IDBObjectStore.prototype.get = function (key) {
      window.keysRead.push(key);
      return get.call(this, key);
    };
  });
  const fetched = [];
  page.on('request', (request) => /\/(catalogue|ratings)/.test(request.url()) && fetched.push(request.url()));
  await page.goto('');
  for (const tab of ['Timetable', 'Planner', 'News', 'Today']) await openTab(page, tab);
  expect([fetched, await page.evaluate(() => window.keysRead)]).toEqual([[], []]);
  await openTab(page, 'Electives');
  await expect(rows(page).first()).toBeVisible();
  expect(await page.evaluate(() => window.keysRead)).toContain('catalogue');
});

test('a first visit without a network says so, and recovers', async ({ page }) => {
  await seedSemester(page);
  await cutBackend(page);
  await page.goto('electives');
  await expect(shown(page, /^Offline$/)).toBeVisible();
  await restoreBackend(page);
  await button(page, 'Try again').click();
  await expect(rows(page).first()).toBeVisible();
});

test('a later visit fetches only the ratings that changed, and keeps the filters', async ({ page, campus }) => {
  await openElectives(page);
  await chip(page, 'Well taught').click();
  const [kunqu] = (await campus.call('GET', '/electives?q=kunqu')).items;
  const body = {
    term: aSemester().termKey,
    overall: 4,
    grading: 3,
    workload: 1,
    assessment: 'attendance',
    advice: 'Sit near the front.',
  };
  await campus.call('PUT', `/electives/${kunqu.id}/review`, { token: await campus.tokenOf(campus.student), body });

  const answers = ['**/ratings?*', '**/catalogue'].map((url) => page.waitForResponse(url));
  await page.reload();
  const [ratings, catalogue] = await Promise.all(answers);
  expect((await ratings.json()).items.map(({ id }) => id)).toEqual([kunqu.id]);
  expect(catalogue.status()).toBe(304);
  await expect(chip(page, 'Well taught')).toBeChecked();
  await search(page, '昆曲');
  await expect(rows(page)).toHaveText([/3 reviews/]);
  await expect(rows(page)).not.toContainText('Few reviews');
});

test('the sheet counts as it changes, and an empty result names the filter to drop', async ({ page }) => {
  await openElectives(page);
  await search(page, '高数');
  await expect(rows(page).first()).toContainText('Rated harshly graded');
  await button(page, 'Filters').click();
  const sheet = page.getByRole('dialog');
  await expect(button(sheet, 'Show 1 course')).toBeVisible();
  await expectAccessible(page);
  await chip(sheet, 'Exam').click();
  await chip(sheet, 'Sun').click();
  await button(sheet, 'No courses match').click();
  await button(page, 'Drop “Sun”: 1 course').click();
  await expect(rows(page)).toHaveText([/高等数学提高/]);
  await expect(button(page, 'Remove filter: Exam')).toBeVisible();
});

test('filters that must go together are named together', async ({ page }) => {
  await openElectives(page);
  for (const name of ['Grades well', 'No exam', 'Fits my timetable']) await chip(page, name).click();
  await search(page, 'gaoshu');
  await button(page, 'Drop “Grades well, No exam”: 1 course').click();
  await expect(rows(page)).toHaveText([/高等数学提高/]);
  await expect(chip(page, 'Fits my timetable')).toBeChecked();
});

test('a course of unknown time is kept apart from those that fit', async ({ page }) => {
  await openElectives(page);
  await chip(page, 'Fits my timetable').click();
  await search(page, '网络安全');
  await expect(shown(page, '1 course might fit')).toBeVisible();
  await expect(rows(page)).toHaveCount(0);
  await button(page, 'Show').click();
  await expect(rows(page)).toHaveText([/Time unknown/]);
});

test('shortlisted courses are kept and compared side by side', async ({ page }) => {
  await openElectives(page);
  for (const name of ['音乐鉴赏', '西方美术史']) {
    await search(page, name);
    await button(page, `Add ${name} to the shortlist`).click();
  }
  await page.reload();
  await button(page, 'Shortlist, 2 courses').click();
  await button(page, 'Compare 2 courses').click();
  const grading = page.getByRole('group', { name: /^Grading/ });
  await expect(
    grading.getByRole('group', { name: '音乐鉴赏' }).getByRole('img', { name: 'Best of these' }),
  ).toBeVisible();
  await expect(grading.getByRole('img', { name: 'Best of these' })).toHaveCount(1);
  await expectAccessible(page);
});

test('an offering is previewed, added, switched for another and removed', async ({ page }) => {
  const musicDays = () =>
    page.evaluate(() =>
      JSON.parse(localStorage.getItem('campus.timetable'))
        .state.semesters[0].sessions.filter(({ name }) => name === '音乐鉴赏')
        .map(({ weekday }) => weekday),
    );
  await openElectives(page);
  await search(page, 'yinyue');
  await row(page, '音乐鉴赏').click();
  await button(page.getByRole('group', { name: '林晚晴' }), 'Preview in my week').click();
  await expect(page.getByTestId('day-2').getByRole('group', { name: /^音乐鉴赏.*Preview$/ })).toBeInViewport();
  await expectAccessible(page);
  await button(page, 'Add to timetable').click();
  await expect.poll(musicDays).toEqual([2]);

  await button(page, 'Preview in my week').click();
  await button(page, 'Switch to this class').click();
  await expect.poll(musicDays).toEqual([4]);
  await button(page, 'Back').click();
  await expect(row(page, '音乐鉴赏')).toContainText('In your timetable');
  await openTab(page, 'Timetable');
  await expect(page.getByTestId('day-4')).toContainText('音乐鉴赏');

  await openTab(page, 'Electives');
  await row(page, '音乐鉴赏').click();
  await button(page, 'View or remove').click();
  await button(page, 'Remove from timetable').click();
  await expect.poll(musicDays).toEqual([]);
  await button(page, 'Undo').last().click();
  await expect.poll(musicDays).toEqual([4]);
});

test('a course in the timetable is offered for review until it is passed over', async ({ page }) => {
  await openElectives(page);
  await page.getByRole('button', { name: /^Review a course you took/ }).click();
  await button(page.getByRole('group', { name: '创意写作' }), 'Not this one').click();
  await expect(shown(page, 'Nothing left to review')).toBeVisible();
  await button(page, 'Browse electives').click();
  await expect(rows(page).first()).toBeVisible();
  await expect(shown(page, 'Review a course you took')).toHaveCount(0);
});

test('a tablet shows the chosen course beside the list', async ({ page }) => {
  await page.setViewportSize(TABLET);
  await openElectives(page);
  await search(page, 'calligrapy');
  await row(page, '中国书法').click();
  await expect(shown(page, 'Clashes with Optics')).toBeVisible();
  await expect(row(page, '中国书法')).toBeInViewport();
});

test('a search for a teacher leads to that teacher’s class', async ({ page }) => {
  await openElectives(page);
  await search(page, '周以宁');
  await expect(row(page, '音乐鉴赏')).toContainText('周以宁, 林晚晴');
  await expect(row(page, '音乐鉴赏')).toContainText('Fits · Thu 9-10');
  await row(page, '音乐鉴赏').click();
  await expect(page.getByRole('group', { name: /^(周以宁|林晚晴)$/ })).toHaveText([/周以宁/, /林晚晴/]);
});
