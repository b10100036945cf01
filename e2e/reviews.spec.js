import { field, fillSignIn, signIn, signOut } from './support/account.js';
import { seedSemester } from './support/device.js';
import {
  A_REVIEW,
  electiveNamed,
  fillReview,
  postReview,
  reviewsOf,
  scoreOption,
  TWO_REVIEWS,
} from './support/reviews.js';
import { button, expect, expectAccessible, openTab, shown, test } from './support/test.js';

test.beforeEach(({ page }) => seedSemester(page));

test('acceptance 9: a third review updates the count and the average, and "Few reviews" disappears', async ({
  page,
  campus,
}) => {
  const elective = await electiveNamed(campus, TWO_REVIEWS);
  const average = (sum, count) => (Math.round((sum * 10) / count) / 10).toFixed(1);
  await signIn(page, campus.student);
  await openTab(page, 'Electives');
  await field(page, 'Search electives').fill(TWO_REVIEWS);
  await shown(page, elective.name).first().click();
  await expect(page.getByRole('heading', { name: '2 reviews' })).toBeVisible();
  await expect(shown(page, 'Few reviews')).toHaveCount(1);
  await expect(page.getByTestId('average-overall')).toHaveText(average(elective.sumOverall, 2));
  await expectAccessible(page);

  await button(page, 'Write review').click();
  await fillReview(page, 'Beautiful, but the lectures drag.');
  await scoreOption(page, 'Teaching', 1).click();
  await expectAccessible(page);
  await button(page, 'Post review').click();

  await expect(page.getByRole('heading', { name: '3 reviews' })).toBeVisible();
  await expect(page.getByTestId('average-overall')).toHaveText(average(elective.sumOverall + 1, 3));
  await expect(shown(page, 'Few reviews')).toHaveCount(0);
  await button(page, 'Back').click();
  await expect(shown(page, '3 reviews')).toBeVisible();
});

test('acceptance 10: a second review opens the first for editing', async ({ page, campus }) => {
  const elective = await electiveNamed(campus, TWO_REVIEWS);
  const first = await postReview(campus, elective);
  await signIn(page, campus.student);
  await page.goto(`elective/${elective.id}/review`);
  await expect(page.getByRole('heading', { name: 'Edit your review' })).toBeVisible();
  await expect(field(page, 'Advice')).toHaveValue(A_REVIEW.advice);
  await expect(scoreOption(page, 'Grading', A_REVIEW.grading)).toBeChecked();

  await field(page, 'Advice').fill('On second thought, start it very early.');
  await button(page, 'Save changes').click();
  await expect(page.getByRole('article').filter({ hasText: 'On second thought' })).toHaveCount(1);
  await expect(button(page, 'Edit your review')).toBeVisible();
  const reviews = await reviewsOf(campus, elective);
  expect(reviews).toHaveLength(3);
  expect(reviews.find(({ id }) => id === first.id).advice).toBe('On second thought, start it very early.');
});

test('the form names what is missing, counts the advice, and keeps a draft through a reload and sign-in', async ({
  page,
  campus,
}) => {
  const elective = await electiveNamed(campus, TWO_REVIEWS);
  await page.goto(`elective/${elective.id}/review`);
  await field(page, 'Advice').fill('好'.repeat(1001));
  await expect(shown(page, '1001 / 1000')).toBeVisible();
  await button(page, 'Sign in to post').click();
  await expect(shown(page, 'This is required')).toHaveCount(5);
  await expect(shown(page, 'This is required').first()).toBeInViewport();
  await expect(shown(page, 'Use at most 1000 characters')).toBeAttached();

  const advice = '<b>Bring</b> a notebook & {{pen}}.';
  await fillReview(page, advice);
  await page.reload();
  await button(page, 'Sign in to post').click();
  await fillSignIn(page, campus.student);
  await expect(field(page, 'Advice')).toHaveValue(advice);
  await button(page, 'Post review').click();
  await expect(page.getByRole('article').filter({ hasText: advice })).toContainText('Delete');
});

test('advice is ordered and filtered, and a teacher’s row leads to their advice', async ({ page, campus }) => {
  const elective = await electiveNamed(campus, 'Music Appreciation');
  const [{ teacher, reviewCount }] = elective.teachers;
  const firstBy = async (sort) => (await campus.call('GET', `/electives/${elective.id}/reviews?sort=${sort}`)).items[0];
  const articles = page.getByRole('article');
  await page.goto(`elective/${elective.id}`);
  await expect(articles.first()).toContainText((await firstBy('helpful')).advice);

  await button(page, 'Most helpful').click();
  await page.getByRole('radio', { name: 'Newest' }).click();
  await expect(articles.first()).toContainText((await firstBy('newest')).advice);

  await page.getByRole('button', { name: `${teacher}, ${reviewCount} reviews` }).click();
  await expect(articles.first()).toBeInViewport();
  await expect(articles.filter({ hasNotText: teacher })).toHaveCount(0);
  await expect(articles.first()).toContainText(teacher);
});

test('scrolling reaches every piece of advice, and draws only those near the screen', async ({ page, campus }) => {
  const elective = await electiveNamed(campus, 'Music Appreciation');
  const unseen = new Set((await reviewsOf(campus, elective)).map(({ advice }) => advice));
  expect(elective.reviewCount).toBeGreaterThan(20);
  await page.goto(`elective/${elective.id}`);
  await button(page, 'Read advice').click();
  await expect(page.getByRole('heading', { name: 'Advice from students' })).toBeInViewport();
  await expect(async () => {
    const drawn = (await page.getByRole('article').allTextContents()).join();
    for (const advice of unseen) if (drawn.includes(advice)) unseen.delete(advice);
    await page.mouse.wheel(0, 600);
    expect([...unseen]).toEqual([]);
  }).toPass({ intervals: [200] });
  await expect.poll(() => page.getByRole('article').count()).toBeLessThan(elective.reviewCount);
});

test('a draft typed while signed out does not replace the account’s: the writer chooses', async ({ page, campus }) => {
  const elective = await electiveNamed(campus, TWO_REVIEWS);
  await signIn(page, campus.student);
  await page.goto(`elective/${elective.id}/review`);
  await field(page, 'Advice').fill('A long and careful first draft.');
  await page.goto('me');
  await signOut(page);
  await page.goto(`elective/${elective.id}/review`);
  await fillReview(page, 'A hasty second draft.');
  await button(page, 'Sign in to post').click();
  await fillSignIn(page, campus.student);

  await expect(page.getByRole('article')).toHaveText([/A hasty second/, /A long and careful/]);
  await button(page, 'Keep this one').last().click();
  await expect(field(page, 'Advice')).toHaveValue('A long and careful first draft.');
});

test('the advice being typed stays in view when a keyboard shrinks the page', async ({ page, campus }) => {
  await page.goto(`elective/${(await electiveNamed(campus, TWO_REVIEWS)).id}/review`);
  await field(page, 'Advice').click();
  await page.setViewportSize({ width: 390, height: 420 });
  await expect(field(page, 'Advice')).toBeInViewport({ ratio: 0.99 });
});

test('a vote counts once and is undone if it fails, and a report reaches the moderators', async ({ page, campus }) => {
  const elective = await electiveNamed(campus, TWO_REVIEWS);
  const [review] = await reviewsOf(campus, elective);
  await signIn(page, campus.student);
  await page.goto(`elective/${elective.id}`);
  const card = page.getByRole('article').filter({ hasText: review.advice });
  const vote = card.getByRole('checkbox');

  await page.route('**/vote', (route) => route.abort(), { times: 1 });
  await vote.click();
  await expect(shown(page, 'Your vote was not saved')).toBeVisible();
  await expect(vote).not.toBeChecked();
  await Promise.all([page.waitForResponse('**/vote'), vote.click()]);
  await page.reload();
  await expect(vote).toBeChecked();
  await expect(vote).toContainText(`Helpful · ${review.helpfulCount + 1}`);

  await button(card, 'Report this review').click();
  await page.getByRole('radio', { name: 'Untrue' }).click();
  await field(page, 'Details (optional)').fill('There is no exam.');
  await expectAccessible(page);
  await button(page, 'Send report').click();
  await expect(button(card, 'You reported this review')).toBeDisabled();
  const queue = await campus.call('GET', '/admin/reviews?view=waiting', { token: await campus.tokenOf(campus.admin) });
  expect(queue.items.find(({ id }) => id === review.id).reports).toEqual([
    { reason: 'untrue', note: 'There is no exam.' },
  ]);
});

test('the author sees a hidden review marked with its reason, and can delete it', async ({ page, campus }) => {
  const elective = await electiveNamed(campus, TWO_REVIEWS);
  const { id } = await postReview(campus, elective);
  const token = await campus.tokenOf(campus.admin);
  await campus.call('POST', `/admin/reviews/${id}/hide`, { token, body: { reason: 'Names a classmate' } });
  await signIn(page, campus.student);
  await page.goto('account/reviews');
  const card = page.getByRole('article').filter({ hasText: A_REVIEW.advice });
  await expect(card).toContainText('Hidden by a moderator');
  await expectAccessible(page);

  await card.getByRole('link').click();
  await expect(page.getByRole('heading', { name: '2 reviews' })).toBeVisible();
  await expect(card).toContainText('Reason: Names a classmate');
  await button(card, 'Delete').click();
  await button(page, 'Delete review').click();
  await expect(button(page, 'Write review')).toBeVisible();
  await button(page, 'Back').click();
  await expect(card).toHaveCount(0);
});
