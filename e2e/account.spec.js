import { field, fillSignIn, signIn, signOut } from './support/account.js';
import { seedSemester } from './support/device.js';
import { cutBackend, restoreBackend, returnToApp } from './support/network.js';
import { electiveNamed, postReview, reviewsOf, TWO_REVIEWS } from './support/reviews.js';
import { button, expect, expectAccessible, shown, test } from './support/test.js';

test.beforeEach(({ page }) => seedSemester(page));

test('sign up, recover with the code that was shown once, and change the password', async ({ page, campus }) => {
  await page.goto('me');
  await button(page, 'Sign in').click();
  await expectAccessible(page);
  await button(page, 'Create an account').click();
  await field(page, 'Invitation code').fill('WRONG');
  await field(page, 'Username').fill('小林');
  await field(page, 'Password').fill('first password');
  await button(page, 'Create account').click();
  await expect(shown(page, 'This invitation code is wrong, used up or expired')).toBeVisible();
  await field(page, 'Invitation code').fill(campus.inviteCode.toLowerCase());
  await button(page, 'Create account').click();

  const code = await page.getByTestId('recovery-code').textContent();
  await expectAccessible(page);
  await button(page, 'Back').click();
  await button(page, 'Not yet').click();
  await button(page, 'I have saved it').click();
  await expect(shown(page, '小林')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(code);

  await signOut(page);
  await button(page, 'Sign in').click();
  await fillSignIn(page, { username: '小林', password: 'forgotten' });
  await expect(shown(page, 'The username or password is wrong')).toBeVisible();
  await button(page, 'Forgot your password?').click();
  await field(page, 'Username').fill('小林');
  await field(page, 'Recovery code').fill(code);
  await field(page, 'New password').fill('second password');
  await button(page, 'Set new password').click();
  await expect(page.getByTestId('recovery-code')).not.toHaveText(code);
  await button(page, 'I have saved it').click();

  await button(page, 'Change password').click();
  await field(page, 'Current password').fill('first password');
  await field(page, 'New password').fill('third password');
  await button(page, 'Change password').click();
  await expect(shown(page, 'That is not your password')).toBeVisible();
  await field(page, 'Current password').fill('second password');
  await button(page, 'Change password').click();
  await expect(shown(page, 'Password changed')).toBeVisible();
  expect(await campus.tokenOf({ username: '小林', password: 'third password' })).toBeTruthy();
});

test('a lost recovery code is replaced with the password', async ({ page, campus }) => {
  await signIn(page, campus.student);
  await button(page, 'Me').click();
  await button(page, 'New recovery code').click();
  await field(page, 'Current password').fill(campus.student.password);
  await button(page, 'Get a new code').click();
  const recoveryCode = await page.getByTestId('recovery-code').textContent();
  const body = { username: campus.student.username, recoveryCode, newPassword: 'another password' };
  expect((await campus.call('POST', '/auth/recover', { body })).token).toBeTruthy();
});

test('signing out offline ends the session once the server can be reached', async ({ page, campus }) => {
  await signIn(page, campus.student);
  const { token } = JSON.parse(await page.evaluate(() => localStorage.getItem('campus-planner.session')));
  await button(page, 'Me').click();
  await cutBackend(page);
  await Promise.all([page.waitForEvent('requestfailed', (call) => call.url().endsWith('/signout')), signOut(page)]);
  await restoreBackend(page);
  await Promise.all([page.waitForResponse('**/auth/revoke'), returnToApp(page)]);
  expect((await fetch(`${campus.url}/account`, { headers: { Authorization: `Bearer ${token}` } })).status).toBe(401);
});

for (const wipes of [false, true]) {
  test(`deleting the account removes its reviews and ${wipes ? 'wipes' : 'keeps'} the timetable`, async ({
    page,
    campus,
  }) => {
    const elective = await electiveNamed(campus, TWO_REVIEWS);
    await postReview(campus, elective);
    await signIn(page, campus.student);
    await button(page, 'Me').click();
    await button(page, 'Delete account').click();
    if (wipes) await page.getByRole('switch', { name: 'Also erase this device’s data' }).click();
    await expectAccessible(page);
    await button(page, 'Delete account').click();
    await button(page, 'Delete for good').click();
    await expect(button(page, wipes ? 'Start blank' : 'Sign in')).toBeVisible();
    expect(await reviewsOf(campus, elective)).toHaveLength(2);

    await page.goto('');
    await expect(wipes ? button(page, 'Start blank') : page.getByRole('tab', { name: 'Timetable' })).toBeVisible();
  });
}
