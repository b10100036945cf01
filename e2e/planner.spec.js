import { MAX_ITEMS } from '../domain/planner/limits.js';
import { range } from '../domain/timetable/numbers.js';
import { field } from './support/account.js';
import { aSession, seedSemester, setCampusTime } from './support/device.js';
import { button, expect, expectAccessible, openTab, shown, test } from './support/test.js';

const MONDAY = '2026-03-02';
// Monday has classes from 08:00 to 09:40 and from 13:30 to 15:10.
const sessions = [aSession(), aSession({ name: 'Optics', startPeriod: 5, endPeriod: 6 })];

const anItem = (title, start, end, order = 0) => ({
  ...{ id: title, title, category: 'study', reminderMin: null, parentTaskId: null, done: false, order },
  ...{ start: `${MONDAY}T${start}`, end: `${MONDAY}T${end}` },
});

async function openPlanner(page, items = []) {
  await setCampusTime(page, `${MONDAY}T07:00`);
  await seedSemester(page, { startMonday: MONDAY, sessions }, { planner: { items, tasks: [] } });
  await page.goto('planner');
}

const slot = (page, hours) => page.getByRole('group', { name: `Free ${hours}` });
const stored = (page) => page.evaluate(() => JSON.parse(localStorage.getItem('campus.planner')).state);

async function expectStored(page, expected) {
  const line = ({ title, start, end }) => `${start.slice(5)}-${end.slice(11)} ${title}`;
  await expect.poll(async () => (await stored(page)).items.map(line).sort()).toEqual(expected);
}

async function splitEssay(page, { minutes, day, time }) {
  await button(page, 'Split task').click();
  await field(page, 'Task title').fill('Essay');
  await page.getByRole('button', { name: /^Deadline:/ }).click();
  await button(page, day).click();
  await field(page, 'Deadline time').fill(time);
  await field(page, 'Total minutes').fill(minutes);
  await field(page, 'Minutes per chunk').fill('60');
  await button(page, 'Find time').click();
}

async function drag(page, grip, dx, dy) {
  await grip.hover();
  const box = await grip.boundingBox();
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  await page.mouse.down();
  await page.mouse.move(x + dx, y + dy, { steps: 8 });
  await page.mouse.up();
}

test('acceptance 6: a 120-minute task becomes two items before the deadline, clear of classes', async ({ page }) => {
  await openPlanner(page);
  await splitEssay(page, { minutes: '120', day: '3 Mar 2026', time: '12:00' });
  await expect(shown(page, '2 chunks · Finishes Mon 2 Mar, 11:40')).toBeVisible();
  await expectStored(page, []);
  await button(page, 'Accept').click();
  await expect(slot(page, '09:40–13:30').getByText('Essay')).toHaveCount(2);
  await expectStored(page, ['03-02T09:40-10:40 Essay', '03-02T10:40-11:40 Essay']);

  await expect(shown(page, /Chunk \d of/)).toHaveText(['Study · Chunk 1 of 2', 'Study · Chunk 2 of 2']);
  for (const box of await page.getByRole('checkbox', { name: 'Done: Essay' }).all()) await box.click();
  await expect(shown(page, 'All done')).toBeVisible();
  await button(page, 'Delete task Essay').click();
  await button(page, 'Delete').click();
  await expectStored(page, []);
});

test('acceptance 7: a task that exceeds the free time reports its shortfall and creates nothing', async ({ page }) => {
  await openPlanner(page);
  await splitEssay(page, { minutes: '300', day: '2 Mar 2026', time: '15:30' });
  await expect(shown(page, '120 minutes do not fit before the deadline')).toBeVisible();
  await expect(button(page, 'Accept')).toHaveCount(0);
  await expectAccessible(page);
  await field(page, 'Total minutes').fill('290');
  await expect(shown(page, 'do not fit')).toHaveCount(0);
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(slot(page, '09:40–13:30')).toBeVisible();
  expect(await stored(page)).toEqual({ items: [], tasks: [] });
});

test('a chunk can be dragged to free time, but not onto a class, an item or past the deadline', async ({ page }) => {
  await openPlanner(page, [anItem('Lunch', '12:00', '13:00')]);
  await splitEssay(page, { minutes: '60', day: '3 Mar 2026', time: '12:00' });
  const chunk = page.getByTestId('chunk');
  await expect(chunk).toHaveText('09:40–10:40');
  const { width: day, height: hour } = await chunk.boundingBox();
  const refusals = {
    'Overlaps a class': [0, -hour],
    'Overlaps another item': [0, 2 * hour],
    'Past the deadline': [day, 2 * hour],
  };
  for (const [refusal, [dx, dy]] of Object.entries(refusals)) {
    await drag(page, chunk, dx, dy);
    await expect(shown(page, refusal).and(page.locator(':not([aria-hidden="true"] *)'))).toBeVisible();
    await expect(chunk).toHaveText('09:40–10:40');
  }
  await drag(page, chunk, day, -hour);
  await button(page, 'Tue 3 Mar, 08:40–09:40').click();
  await field(page, 'Start').fill('11:30');
  await button(page, 'Move').click();
  await expect(page.getByRole('dialog').getByText('Past the deadline')).toBeVisible();
  await field(page, 'Start').fill('11:00');
  await button(page, 'Move').click();
  await button(page, 'Accept').click();
  await expectStored(page, ['03-02T12:00-13:00 Lunch', '03-03T11:00-12:00 Essay']);
  await expect(slot(page, '08:00–22:00').getByText('Essay')).toBeVisible();
});

test('a proposal opens at its first chunk, however late in the day', async ({ page }) => {
  await openPlanner(page, [anItem('Trip', '08:00', '20:30')]);
  await splitEssay(page, { minutes: '60', day: '3 Mar 2026', time: '12:00' });
  await expect(page.getByTestId('chunk')).toBeInViewport({ ratio: 1 });
  await expect(page.getByText('Tue 3 Mar', { exact: true })).toBeInViewport();
});

test('items in a slot are reordered by drag, or by buttons, and keep their lengths', async ({ page }) => {
  await openPlanner(page, [anItem('Read', '10:00', '10:30'), anItem('Write', '10:30', '12:00', 1)]);
  await drag(page, button(page, 'Reorder Read'), 0, 70);
  await expectStored(page, ['03-02T10:00-11:30 Write', '03-02T11:30-12:00 Read']);
  await expect(button(page, 'Move earlier')).toHaveCount(0);
  await button(page, 'Reorder Read').click();
  await expect(button(page, 'Move later')).toBeDisabled();
  await button(page, 'Move earlier').click();
  await expectStored(page, ['03-02T10:00-10:30 Read', '03-02T10:30-12:00 Write']);
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a finger drags an item without scrolling the day', async ({ page }) => {
    await openPlanner(page, [anItem('Read', '10:00', '10:30'), anItem('Write', '10:30', '12:00', 1)]);
    const { x, y } = await button(page, 'Reorder Write').boundingBox();
    const screen = await page.context().newCDPSession(page);
    const touch = (type, rise) =>
      screen.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: type === 'touchEnd' ? [] : [{ x: x + 20, y: y + 20 - rise }],
      });
    await touch('touchStart', 0);
    for (const rise of [10, 30, 50, 70]) await touch('touchMove', rise);
    await touch('touchEnd');
    await expectStored(page, ['03-02T10:00-11:30 Write', '03-02T11:30-12:00 Read']);
    expect((await button(page, 'Reorder Read').boundingBox()).y).toBe(y);
  });
});

test('a reminder is raised when it is due', async ({ page }) => {
  await page.addInitScript(() => {
    window.raised = [];
    window.Notification = class {
      static permission = 'granted';
      constructor(title, { body }) {
        window.raised.push(`${title}: ${body}`);
      }
    };
  });
  await page.clock.install({ time: new Date(`${MONDAY}T07:00+08:00`) });
  const items = [{ ...anItem('Run', '07:30', '07:50'), reminderMin: 10 }];
  await seedSemester(page, { startMonday: MONDAY }, { planner: { items, tasks: [] } });
  await page.goto('planner');
  await expect(shown(page, '10 min before')).toBeVisible();
  await page.clock.fastForward('15:00');
  expect(await page.evaluate(() => window.raised)).toEqual([]);
  await page.clock.fastForward('06:00');
  await expect.poll(() => page.evaluate(() => window.raised)).toEqual(['Run: Mon 2 Mar, 07:30–07:50']);
});

test('an item is added clear of classes, shows on Today, and is edited and deleted there', async ({ page }) => {
  await openPlanner(page);
  await button(page, 'Plan something for 15:10–22:00').click();
  await field(page, 'Title').fill('Choir');
  await page.getByRole('radio', { name: 'Club' }).click();
  await field(page, 'Start').fill('15:00');
  await button(page, 'Save').click();
  await expect(shown(page, 'Overlaps a class')).toBeVisible();
  await field(page, 'Start').fill('15:10');
  await button(page, 'Save').click();
  await expectStored(page, ['03-02T15:10-16:10 Choir']);

  await page.reload();
  await openTab(page, 'Today');
  await shown(page, 'Choir').click();
  await field(page, 'Title').fill('Band');
  await button(page, 'Save').click();
  await shown(page, 'Band').click();
  await button(page, 'Delete').click();
  await button(page.getByRole('dialog', { name: 'Delete this item?' }), 'Delete').click();
  await expect(shown(page, 'Nothing planned yet.')).toBeVisible();
});

test('the end follows the start until it is set itself', async ({ page }) => {
  await openPlanner(page, [anItem('Read', '10:00', '10:45')]);
  await shown(page, 'Read').click();
  await field(page, 'Start').fill('23:30');
  await expect(field(page, 'End')).toHaveValue('23:59');
  await field(page, 'Start').fill('19:00');
  await expect(field(page, 'End')).toHaveValue('19:45');
  await field(page, 'End').fill('21:00');
  await field(page, 'Start').fill('18:00');
  await button(page, 'Save').click();
  await expectStored(page, ['03-02T18:00-21:00 Read']);
});

test('a link opens its day each time, whichever day was chosen since', async ({ page }) => {
  const heading = page.getByRole('heading', { level: 1 });
  await openPlanner(page);
  await page.goto('planner?date=2026-03-05');
  await expect(heading).toContainText('Thursday');
  for (const day of ['Tue 3 Mar', 'Wed 4 Mar']) {
    await page.getByRole('radio', { name: day }).click();
    await expect(slot(page, '08:00–22:00')).toBeVisible();
    await openTab(page, 'Today');
    await button(page, 'Open planner').click();
    await expect(slot(page, '09:40–13:30')).toBeVisible();
  }
});

test('a full planner offers to clear past items, and keeps what was typed', async ({ page }) => {
  const old = { ...anItem('Old'), start: '2026-03-01T10:00', end: '2026-03-01T11:00' };
  const past = range(2, MAX_ITEMS).map((id) => ({ ...old, id: `${id}` }));
  await openPlanner(page, [...past, anItem('Read', '10:00', '10:30')]);
  await button(page, 'Plan something for 15:10–22:00').click();
  await field(page, 'Title').fill('Choir');
  await button(page, 'Save').click();
  await button(page, 'Cancel').click();
  expect((await stored(page)).items).toHaveLength(MAX_ITEMS);
  await button(page, 'Save').click();
  await button(page, 'Delete past items').click();
  await expectStored(page, ['03-02T10:00-10:30 Read', '03-02T15:10-16:10 Choir']);
});

test('an item that a class has landed on stays, and says so', async ({ page }) => {
  await openPlanner(page, [anItem('Dentist', '14:00', '14:30')]);
  await expect(page.getByRole('button', { name: /Dentist/ })).toContainText('Overlaps a class');
});

test('choosing a reminder asks for permission, and a refusal is said', async ({ page }) => {
  await page.addInitScript(() => {
    window.Notification = {
      permission: 'default',
      requestPermission: async () => (Notification.permission = 'denied'),
    };
  });
  await openPlanner(page);
  await button(page, 'Add item').click();
  await field(page, 'Title').fill('Run');
  expect(await page.evaluate(() => Notification.permission)).toBe('default');
  await button(page, 'Reminder: None').click();
  await page.getByRole('radio', { name: '10 min before' }).click();
  await expect(shown(page, 'this reminder will not be shown')).toBeVisible();
  expect(await page.evaluate(() => Notification.permission)).toBe('denied');
  await button(page, 'Save').click();
  await expect(shown(page, 'Notifications are off')).toBeVisible();
});

test('widget help shows each widget with the student’s own classes', async ({ page }) => {
  await openPlanner(page);
  await page.goto('widgets');
  await expect(shown(page, 'Linear Algebra')).toHaveCount(3);
  await expect(shown(page, 'No classes tomorrow')).toBeVisible();
});
