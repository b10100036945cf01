import { field, fillSignIn, revokeSession, signIn, signOut } from './support/account.js';
import { seedSemester } from './support/device.js';
import { cutBackend, restoreBackend } from './support/network.js';
import { electiveNamed, fillReview, reviewsOf, TWO_REVIEWS } from './support/reviews.js';
import { button, expect, expectAccessible, openTab, shown, test } from './support/test.js';

const ADVICE = 'Written on the train, with no signal.';

async function writeOffline(page, campus) {
  const elective = await electiveNamed(campus, TWO_REVIEWS);
  await signIn(page, campus.student);
  await page.goto(`elective/${elective.id}`);
  await button(page, 'Write review').click();
  await fillReview(page, ADVICE);
  await expect.poll(() => page.evaluate(() => localStorage.getItem('campus.reads'))).toContain('histograms');
  await cutBackend(page);
  await button(page, 'Post review').click();
  await expect(shown(page, 'Waiting to send')).toBeVisible();
  // The address follows the screen a moment later, and a reload goes by the address.
  await expect(page).not.toHaveURL(/review$/);
  return elective;
}

test.beforeEach(({ page }) => seedSemester(page));

test('a review written offline arrives exactly once after a reload and a new sign-in', async ({ page, campus }) => {
  const accepted = [];
  page.on('response', (response) => response.request().method() === 'PUT' && response.ok() && accepted.push(response));
  const elective = await writeOffline(page, campus);
  await page.reload();
  await expect(shown(page, /^Offline$/)).toBeVisible();
  await expect(page.getByRole('article').filter({ hasText: ADVICE })).toContainText('Waiting to send');
  await expectAccessible(page);

  await revokeSession(page, campus);
  await restoreBackend(page);
  await page.reload();
  await expect(shown(page, '1 item is waiting')).toBeVisible();
  expect(await reviewsOf(campus, elective)).toHaveLength(2);
  await fillSignIn(page, campus.student);

  await expect(page.getByRole('heading', { name: '3 reviews' })).toBeVisible();
  await expect(shown(page, 'Waiting to send')).toHaveCount(0);
  await expect(page).not.toHaveURL(/sign-in/);
  await page.reload();
  await expect(button(page, 'Edit your review')).toBeVisible();
  expect((await reviewsOf(campus, elective)).filter(({ advice }) => advice === ADVICE)).toHaveLength(1);
  expect(accepted).toHaveLength(1);
});

test('a queued review that is refused comes back as a draft, with the reason', async ({ page, campus }) => {
  await writeOffline(page, campus);
  await restoreBackend(page);
  const error = { code: 'notFound', message: 'There is no such elective' };
  await page.route('**/review', (route) => route.fulfill({ status: 404, json: { error } }), { times: 1 });
  await button(page, 'Send now').click();
  await expect(shown(page, /^Not sent/)).toBeVisible();
  await expect(page.getByRole('article').first()).toContainText('It no longer exists. Your text is kept as a draft.');
  await button(page, 'Continue').click();
  await expect(field(page, 'Advice')).toHaveValue(ADVICE);
});

test('"Send now" says why a review still cannot go', async ({ page, campus }) => {
  await writeOffline(page, campus);
  await restoreBackend(page);
  await page.route('**/review', (route) => route.fulfill({ status: 500 }));
  await button(page, 'Send now').click();
  await expect(shown(page, 'Not sent yet')).toBeVisible();
  await expect(shown(page, 'The server has a problem')).toBeVisible();
});

test('a review that has arrived shows although the network goes right after', async ({ page, campus }) => {
  const elective = await electiveNamed(campus, TWO_REVIEWS);
  await signIn(page, campus.student);
  await page.goto(`elective/${elective.id}`);
  await button(page, 'Write review').click();
  await fillReview(page, ADVICE);
  await cutBackend(page);
  await page.route('**/review', (route) => (route.request().method() === 'PUT' ? route.continue() : route.abort()));
  await button(page, 'Post review').click();
  await expect(page.getByRole('article').filter({ hasText: ADVICE })).toContainText('Delete');
});

test('a vote is not left in the copy that the next user of the device sees', async ({ page, campus }) => {
  const elective = await electiveNamed(campus, TWO_REVIEWS);
  const vote = page.getByRole('article').first().getByRole('checkbox');
  const cached = () => page.evaluate(() => localStorage.getItem('campus.reads'));
  await page.goto(`elective/${elective.id}`);
  await vote.click();
  await fillSignIn(page, campus.student);
  await vote.click();
  await expect.poll(cached).toContain('"voted":true');
  await page.goto('me');
  await signOut(page);
  await expect.poll(cached).not.toContain('"voted":true');
  expect(await cached()).toContain('"voted":false');
});

test('a waiting review that is taken back is never sent', async ({ page, campus }) => {
  const elective = await writeOffline(page, campus);
  await button(page, 'Keep as draft').click();
  await expect(button(page, 'Continue your draft')).toBeVisible();
  await restoreBackend(page);
  await page.reload({ waitUntil: 'networkidle' });
  await expect(button(page, 'Continue your draft')).toBeVisible();
  expect(await reviewsOf(campus, elective)).toHaveLength(2);
});

test('a 401 while posting opens sign-in, and the review follows', async ({ page, campus }) => {
  const elective = await electiveNamed(campus, TWO_REVIEWS);
  await signIn(page, campus.student);
  await page.goto(`elective/${elective.id}`);
  await button(page, 'Write review').click();
  await fillReview(page, ADVICE);
  await revokeSession(page, campus);
  await button(page, 'Post review').click();
  await fillSignIn(page, campus.student);
  await expect(page.getByRole('heading', { name: '3 reviews' })).toBeVisible();
});

test('a course that was never opened shows its scores offline, from the device’s catalogue', async ({
  page,
  campus,
}) => {
  const elective = await electiveNamed(campus, 'Music Appreciation');
  await page.goto('');
  await openTab(page, 'Electives');
  await field(page, 'Search electives').fill('Music Appreciation');
  await expect(shown(page, `${elective.reviewCount} reviews`)).toBeVisible();
  await cutBackend(page);
  await shown(page, elective.name).first().click();
  await expect(shown(page, /^Offline$/)).toBeVisible();
  await expect(page.getByTestId('average-grading')).toHaveText(elective.avgGrading.toFixed(1));

  await restoreBackend(page);
  await button(page.getByRole('status'), 'Try again').click();
  await expect(page.getByRole('article').first()).toBeAttached();
  await expect(shown(page, /^Offline$/)).toHaveCount(0);
});

test('a cache that cannot be read is dropped, and reading goes on', async ({ page, campus }) => {
  const elective = await electiveNamed(campus, TWO_REVIEWS);
  await page.addInitScript(() => localStorage.setItem('campus.reads', '{"clientState":'));
  await page.goto(`elective/${elective.id}`);
  await expect(page.getByRole('article')).toHaveCount(2);
});

test('a 401 while reporting keeps the note for after sign-in', async ({ page, campus }) => {
  const elective = await electiveNamed(campus, TWO_REVIEWS);
  await signIn(page, campus.student);
  await page.goto(`elective/${elective.id}`);
  await button(page, 'Report this review').first().click();
  await page.getByRole('radio', { name: 'Spam' }).click();
  await field(page, 'Details (optional)').fill('It advertises a tutor.');
  await revokeSession(page, campus);
  await button(page, 'Send report').click();
  await fillSignIn(page, campus.student);
  await button(page, 'Report this review').first().click();
  await expect(field(page, 'Details (optional)')).toHaveValue('It advertises a tutor.');
});
