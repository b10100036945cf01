import { fillSignIn } from './support/account.js';
import { seedSemester } from './support/device.js';
import { cutBackend, restoreBackend } from './support/network.js';
import { signedInDevice } from './support/signedInDevice.js';
import { button, expect, shown, test } from './support/test.js';

const feedbackField = (page) => page.getByRole('textbox', { name: 'What could be better?' });
const link = (page, name) => page.getByRole('button', { name });

async function inbox(campus) {
  const { items } = await campus.call('GET', '/admin/feedback', { token: await campus.tokenOf(campus.admin) });
  return items.map(({ text }) => text);
}

test('each page of Me opens, and a student is not offered the admin console', async ({ page, campus }) => {
  await signedInDevice(page, campus.student);
  await page.goto('');
  await button(page, 'Me').click();
  await expect(shown(page, 'sample-student')).toBeVisible();
  await expect(link(page, 'Admin console')).toHaveCount(0);
  const pages = [
    'Semesters',
    'Share my timetable',
    'Subscribe to a timetable',
    'Widgets',
    'Notifications',
    'Feedback',
    'What leaves this device',
  ];
  for (const name of pages) {
    await link(page, name).click();
    await expect(page.getByRole('heading', { name, level: 1 })).toBeVisible();
    await button(page, 'Back').click();
  }
});

test('the theme and the language change at once and are remembered', async ({ page }) => {
  const ink = () => page.getByRole('heading', { level: 1 }).evaluate((heading) => getComputedStyle(heading).color);
  await page.goto('me');
  const lightInk = await ink();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('radio', { name: '简体中文' }).click();
  await expect(shown(page, '意见反馈')).toBeVisible();
  await page.reload();
  await expect(shown(page, '意见反馈')).toBeVisible();
  expect(await ink()).not.toBe(lightInk);
});

test('feedback is checked, survives signing in, and arrives', async ({ page, campus }) => {
  await seedSemester(page);
  await page.goto('feedback');
  await button(page, 'Sign in to send').click();
  await expect(shown(page, 'This is required')).toBeVisible();
  await feedbackField(page).fill('x'.repeat(1001));
  await expect(shown(page, 'Use at most 1000 characters')).toBeVisible();
  await feedbackField(page).fill('Please add exam dates');
  await button(page, 'Sign in to send').click();
  await fillSignIn(page, campus.student);
  await button(page, 'Send').click();
  await expect(shown(page, 'Your feedback was sent')).toBeVisible();
  await expect(feedbackField(page)).toHaveValue('');
  expect(await inbox(campus)).toEqual(['Please add exam dates']);
});

test('feedback written offline waits, and arrives once on the next open', async ({ page, campus }) => {
  await signedInDevice(page, campus.student);
  await cutBackend(page);
  await page.goto('feedback');
  await feedbackField(page).fill('Written on the train');
  await button(page, 'Send').click();
  await expect(shown(page, 'Waiting to send')).toBeVisible();
  await expect(feedbackField(page)).toHaveValue('');
  expect(await inbox(campus)).toEqual([]);

  await restoreBackend(page);
  await page.reload();
  await expect.poll(() => inbox(campus)).toEqual(['Written on the train']);
  await expect(shown(page, 'Waiting to send')).toHaveCount(0);
});
