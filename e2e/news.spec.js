import { weekdayOf } from '../domain/time/dates.js';
import { aSession, campusToday, seedSemester } from './support/device.js';
import { cutBackend, restoreBackend, returnToApp } from './support/network.js';
import { button, expect, expectAccessible, openTab, shown, test } from './support/test.js';

const LECTURE = 'What the oldest light tells us';
const NOTICE = 'Elective selection opens on Monday at 09:00';

const category = (page, name) => page.getByRole('radio', { name, exact: true });
const stored = (page) => page.evaluate(() => localStorage.getItem('campus.reads') ?? '');

async function newsDesk(campus) {
  const token = await campus.tokenOf(campus.admin);
  const act = (id, action) => campus.call('POST', `/admin/news/${id}/${action}`, { token });
  async function publish(fields) {
    const body = { category: 'lecture', body: 'All are welcome.', source: 'Test desk', ...fields };
    return act((await campus.call('POST', '/admin/news', { token, body })).id, 'publish');
  }
  return { publish, act };
}

/** Records the browser's notifications in a list that outlives reloads. */
async function watchNotifications(page, answer = 'granted') {
  const raised = [];
  await page.exposeFunction('recordNotification', (title) => raised.push(title));
  await page.addInitScript((given) => {
    window.Notification = class {
      static permission = sessionStorage.permission ?? 'default';
      static requestPermission = async () => (Notification.permission = sessionStorage.permission = given);
      constructor(title) {
        window.recordNotification(title);
        window.lastNotification = this;
      }
    };
  }, answer);
  return raised;
}

async function reopen(page) {
  await page.reload();
  await returnToApp(page);
  await page.waitForLoadState('networkidle');
}

test('acceptance 8: in flight mode Today and the widgets show the classes, and News says Offline', async ({ page }) => {
  await seedSemester(page, { sessions: [aSession({ name: 'Optics', weekday: weekdayOf(campusToday()) })] });
  await page.goto('news');
  await expect(shown(page, LECTURE)).toBeVisible();
  await expect(shown(page, 'Offline')).toHaveCount(0);
  await expect.poll(() => stored(page)).toContain(LECTURE);

  await cutBackend(page);
  await page.goto('widgets');
  await expect(shown(page, 'Optics').first()).toBeVisible();
  await page.goto('');
  await expect(shown(page, 'Optics').first()).toBeVisible();
  await openTab(page, 'News');
  await expect(shown(page, 'Offline')).toBeVisible();
  await expect(shown(page, NOTICE)).toBeVisible();
  await expectAccessible(page);

  // Neither this category nor this article was opened while online.
  await category(page, 'Lecture').click();
  await expect(shown(page, NOTICE)).toHaveCount(0);
  await shown(page, LECTURE).click();
  await expect(shown(page, 'No mathematics is assumed')).toBeVisible();
  await expect(shown(page, 'Offline')).toBeVisible();

  await restoreBackend(page);
  await returnToApp(page);
  await expect(shown(page, 'Offline')).toHaveCount(0);
});

test('acceptance 12: no alert for a lecture while alerts are off, and exactly one while they are on', async ({
  page,
  campus,
}) => {
  const { publish, act } = await newsDesk(campus);
  const raised = await watchNotifications(page);
  const toggle = page.getByRole('switch', { name: 'Lecture alerts' });
  await seedSemester(page);
  await page.goto('notifications');
  await expect(toggle).not.toBeChecked();
  await publish({ title: 'While off' });
  await reopen(page);
  expect(raised).toEqual([]);

  await toggle.click();
  await expect(toggle).toBeChecked();
  await publish({ title: 'Only a notice', category: 'notice' });
  const { id } = await publish({ title: 'While on' });
  await reopen(page);
  await expect.poll(() => raised).toEqual(['While on']);
  await page.evaluate(() => window.lastNotification.onclick());
  await expect(page.getByRole('heading', { name: 'While on' })).toBeVisible();

  await act(id, 'unpublish');
  await act(id, 'publish');
  await page.goto('notifications');
  await reopen(page);
  await toggle.click();
  await expect(toggle).not.toBeChecked();
  await publish({ title: 'Off again' });
  await reopen(page);
  expect(raised).toEqual(['While on']);
});

test('lecture alerts stay off, and say why, when notifications are refused', async ({ page }) => {
  await watchNotifications(page, 'denied');
  await seedSemester(page);
  await page.goto('news');
  await category(page, 'Lecture').click();
  await page.getByRole('switch', { name: 'Lecture alerts' }).click();
  await expect(shown(page, 'Alerts are off because notifications are not allowed')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Lecture alerts' })).not.toBeChecked();
});

test('an article shows its image, and markup in it stays text', async ({ page, campus }) => {
  const markup = '<img src=x onerror="alert(1)"> <b>1 < 2</b> {{title}} $t(common.me)';
  await (
    await newsDesk(campus)
  ).publish({ title: `Title ${markup}`, body: `Body ${markup}`, imageKeys: ['sample-ginkgo.webp'] });
  await seedSemester(page);
  await page.goto('news');
  await shown(page, `Title ${markup}`).click();
  await expect(shown(page, `Body ${markup}`)).toBeVisible();
  await expect(page.getByRole('img', { name: 'Picture 1 of this article' })).toHaveJSProperty('naturalWidth', 960);
});

test('the feed shows new articles on top after a refresh, and pages to its end', async ({ page, campus }) => {
  const { publish } = await newsDesk(campus);
  await seedSemester(page);
  await page.goto('news');
  await expect(shown(page, NOTICE)).toBeVisible();
  for (let number = 1; number <= 20; number++) await publish({ title: `Talk number ${number}` });
  await button(page, 'Refresh').click();
  await expect(shown(page, 'Talk number 20')).toBeInViewport();
  await shown(page, 'Talk number 20').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(shown(page, 'The repair club')).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('a withdrawn article leaves every cached copy at the next refresh', async ({ page, campus }) => {
  const { publish, act } = await newsDesk(campus);
  const { id } = await publish({ title: 'Cancelled talk' });
  await seedSemester(page);
  await page.goto('news');
  await category(page, 'Lecture').click();
  await shown(page, 'Cancelled talk').click();
  await button(page, 'Back').click();
  await category(page, 'Story').click();
  await expect.poll(async () => (await stored(page)).split('Cancelled talk').length - 1).toBe(3);

  await act(id, 'unpublish');
  await button(page, 'Refresh').click();
  await expect.poll(() => stored(page)).not.toContain('Cancelled talk');
  expect(await stored(page)).toContain(LECTURE);
  await page.goto(`article?id=${id}`);
  await expect(shown(page, 'This article is no longer available')).toBeVisible();
});
