import { aSession, seedSemester, setCampusTime } from './support/device.js';
import { blocks, button, expect, expectAccessible, openTab, shown, test } from './support/test.js';

const AUTUMN = { startMonday: '2026-09-07', termKey: '2026-2027-1' };
const heading = (page, name) => page.getByRole('heading', { name, exact: true });
const showWeek = (page, week) => page.getByRole('radio', { name: `Week ${week}`, exact: true }).click();

async function choosePeriod(page, field, period) {
  await page.getByRole('button', { name: field }).click();
  await page.getByRole('radio', { name: new RegExp(`^${period} ·`) }).click();
}

async function openGrid(page, sessions = []) {
  await seedSemester(page, { ...AUTUMN, sessions });
  await page.goto('timetable');
}

test.beforeEach(({ page }) => setCampusTime(page, '2026-09-08T09:25'));

test('acceptance 1: a blank start shows an empty week 1', async ({ page }) => {
  await page.goto('');
  await expectAccessible(page);
  await button(page, 'Start blank').click();
  await page.getByRole('button', { name: 'First Monday' }).click();
  await button(page, '14 Sep 2026').click();
  await expectAccessible(page);
  await button(page, 'Save').click();

  await expect(heading(page, 'Week 1')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Mon 14 Sep' })).toBeVisible();
  await expect(page.getByTestId(/^day-/)).toHaveCount(7);
  await expect(page.getByTestId(/^day-/).getByRole('button')).toHaveCount(0);
  await openTab(page, 'Today');
  await expect(shown(page, 'No classes today')).toBeVisible();
  await expect(shown(page, 'Week 1 begins on 14 Sep 2026')).toBeVisible();
});

test('acceptance 2: a session shows in weeks 1 to 8 and not in week 9', async ({ page }) => {
  await openGrid(page);
  await button(page, 'Add session').click();
  await page.getByLabel('Course name').fill('Optics');
  await page.getByRole('radio', { name: 'Tue' }).click();
  await choosePeriod(page, 'Start period', 3);
  await choosePeriod(page, 'End period', 4);
  await button(page, 'Clear').click();
  for (let week = 1; week <= 8; week++) await page.getByRole('checkbox', { name: `Week ${week}`, exact: true }).click();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(blocks(page, 2)).toHaveCount(1);
  await page.reload();

  for (let week = 1; week <= 8; week++) {
    await showWeek(page, week);
    await expect(heading(page, `Week ${week}`)).toBeVisible();
    await expect(blocks(page, 2)).toHaveAccessibleName('Optics · Theory · Tue · Periods 3-4');
  }
  await showWeek(page, 9);
  await expect(blocks(page, 2)).toHaveCount(0);
});

test('acceptance 3: an end period before the start blocks saving', async ({ page }) => {
  await openGrid(page);
  await button(page, 'Add session').click();
  await page.getByLabel('Course name').fill('Optics');
  await choosePeriod(page, 'End period', 2);
  await choosePeriod(page, 'Start period', 5);
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('The end period cannot be before the start period');

  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(heading(page, 'Week 1')).toBeVisible();
  await expect(blocks(page, 1)).toHaveCount(0);
});

test('holding an empty cell adds there, and a swipe changes the week', async ({ page }) => {
  await openGrid(page);
  await page.getByTestId('day-4').click({ position: { x: 10, y: 58 * 4.5 }, delay: 800 });
  await expect(page.getByRole('radio', { name: 'Thu' })).toBeChecked();
  await expect(page.getByRole('button', { name: 'Start period: 5' })).toBeVisible();
  await button(page, 'Back').click();

  await page.mouse.move(300, 500);
  await page.mouse.down();
  await page.mouse.move(100, 500, { steps: 5 });
  await page.mouse.up();
  await expect(heading(page, 'Week 2')).toBeVisible();
});

test('overlapping sessions stand side by side, and can be edited and deleted', async ({ page }) => {
  await openGrid(page, [aSession(), aSession({ name: 'Choir', startPeriod: 2, endPeriod: 3 })]);
  await expect(blocks(page, 1).last()).toHaveAccessibleName(/Choir.*Overlaps another class/);
  const [left, right] = await Promise.all((await blocks(page, 1).all()).map((block) => block.boundingBox()));
  expect(left.x + left.width).toBeLessThanOrEqual(right.x + 1);
  await expectAccessible(page);

  await blocks(page, 1).last().click();
  await expect(shown(page, 'Overlaps Linear Algebra')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Edit').click();
  await page.getByLabel('Course name').fill('Chamber choir');
  await page.getByLabel('Notes').fill('<b>bring scores</b>');
  await button(page, 'Save').click();
  await expect(shown(page, '<b>bring scores</b>')).toBeVisible();
  await button(page, 'Delete').click();
  await button(page.getByRole('dialog'), 'Delete').click();
  await expect(blocks(page, 1)).toHaveAccessibleName('Linear Algebra · Theory · Mon · Periods 1-2 · A101');
});

test('edited bell times reach Today, and wrong ones are refused', async ({ page }) => {
  await openGrid(page, [aSession({ weekday: 2, startPeriod: 3, endPeriod: 4 })]);
  await button(page, 'Semesters').click();
  await button(page, 'Edit').click();
  await page.getByRole('button', { name: 'Bell times' }).click();
  await page.getByLabel('Period 3 starts').fill('11:00');
  await page.getByLabel('Number of weeks').fill('10');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Some classes meet after that week',
    'The end must be after the start',
  ]);
  await page.getByLabel('Period 3 starts').fill('09:50');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Some classes meet after that week');
  await page.getByLabel('Number of weeks').fill('18');
  await button(page, 'Save').click();
  await button(page, 'Show timetable').click();
  await openTab(page, 'Today');
  await expect(shown(page, 'In 25 min')).toBeVisible();
});

test('a full store is shown, and nothing is lost once there is room', async ({ page }) => {
  await openGrid(page);
  await button(page, 'Add session').click();
  await page.evaluate(() => {
    let filled = 0;
    for (let size = 1 << 22; size >= 1; size >>= 1) {
      try {
        localStorage.setItem('filler', 'x'.repeat(filled + size));
        filled += size;
      } catch {
        // Too large for what is left: try half.
      }
    }
  });
  await page.getByLabel('Course name').fill('Optics');
  await button(page, 'Save').click();
  await expect(shown(page, 'Your changes are not saved')).toBeVisible();
  await page.evaluate(() => localStorage.removeItem('filler'));
  await button(page, 'Try again').click();
  await expect(shown(page, 'Your changes are not saved')).toHaveCount(0);
  await page.reload();
  await expect(blocks(page, 1)).toHaveAccessibleName(/Optics/);
});

test('two browser tabs keep each other’s changes', async ({ page }) => {
  await openGrid(page);
  await expect(heading(page, 'Week 1')).toBeVisible();
  const other = await page.context().newPage();
  await other.goto('timetable');
  for (const [tab, name] of [
    [page, 'Optics'],
    [other, 'Choir'],
  ]) {
    await button(tab, 'Add session').click();
    await tab.getByLabel('Course name').fill(name);
    await button(tab, 'Save').click();
  }
  await expect(blocks(page, 1)).toHaveText([/Optics/, /Choir/]);
  await other.reload();
  await expect(blocks(other, 1)).toHaveText([/Optics/, /Choir/]);
});

test.describe('on a device far from campus', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('Today counts down on campus time', async ({ page }) => {
    await seedSemester(page, { ...AUTUMN, sessions: [aSession({ weekday: 2, startPeriod: 3, endPeriod: 4 })] });
    await page.goto('');
    await expect(shown(page, 'Tuesday')).toBeVisible();
    await expect(shown(page, 'In 35 min')).toBeVisible();
    await expectAccessible(page);
  });
});

test('a refused save brings a wrong field into view, also one that takes no focus', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 560 });
  await openGrid(page);
  await button(page, 'Add session').click();
  await button(page, 'Clear').click();
  await page.getByLabel('Course name').fill('Optics');
  await button(page, 'Save').click();
  await expect(shown(page, 'Choose at least one week')).toBeInViewport();

  await page.goto('semester');
  await page.getByRole('button', { name: 'Bell times' }).click();
  await page.getByLabel('Period 11 ends').fill('07:00');
  await page.getByLabel('Term name').fill('Autumn');
  await button(page, 'Save').click();
  await expect(shown(page, 'The end must be after the start')).toBeInViewport();
});

test('a semester that a later one overlaps says which of them Today follows, and leads to the cure', async ({
  page,
}) => {
  await openGrid(page);
  const notice = page.getByRole('button', { name: 'Today and Planner follow “This term”' });
  await page.goto('semester');
  await page.getByRole('button', { name: 'First Monday' }).click();
  await button(page, '31 Aug 2026').click();
  await button(page, 'Save').click();
  await notice.click();
  await button(page, 'Delete').first().click();
  await button(page.getByRole('dialog'), 'Delete').click();
  await button(page, 'Back').click();
  await expect(heading(page, 'Week 2')).toBeVisible();
  await expect(notice).toHaveCount(0);
});
