import { button, expect } from './test.js';

export const field = (page, name) => page.getByLabel(name, { exact: true }).filter({ visible: true });

/** Fills in and sends the sign-in screen, which must be open or about to open. */
export async function fillSignIn(page, { username, password }) {
  await field(page, 'Username').fill(username);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
}

export async function signIn(page, account) {
  await page.goto('account/sign-in');
  await fillSignIn(page, account);
  await expect(page).not.toHaveURL(/sign-in/);
}

/** From Me. */
export async function signOut(page) {
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
}

/** Ends the page's session on the server, as its expiry would. */
export async function revokeSession(page, campus) {
  const { token } = JSON.parse(await page.evaluate(() => localStorage.getItem('campus-planner.session')));
  await campus.call('POST', '/auth/signout', { token });
}
