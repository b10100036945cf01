import { field } from './account.js';
import { button } from './test.js';

export const A_REVIEW = {
  term: '2024-2025-1',
  overall: 5,
  grading: 4,
  workload: 2,
  assessment: 'paper',
  advice: 'Start the paper early.',
};

/** A sample elective with exactly two reviews. */
export const TWO_REVIEWS = 'Appreciating Kunqu Opera';

export async function electiveNamed(campus, name) {
  const { items } = await campus.call('GET', `/electives?q=${encodeURIComponent(name)}`);
  return campus.call('GET', `/electives/${items[0].id}`);
}

export const reviewsOf = async (campus, { id }) =>
  (await campus.call('GET', `/electives/${id}/reviews?limit=100`)).items;

export const postReview = async (campus, { id }, body = A_REVIEW) =>
  campus.call('PUT', `/electives/${id}/review`, { token: await campus.tokenOf(campus.student), body });

export const scoreOption = (page, score, point) =>
  page.getByRole('radiogroup', { name: score }).getByRole('radio', { name: new RegExp(`^${point} `) });

/** Enters A_REVIEW's scores, with the advice given, in the open form. */
export async function fillReview(page, advice) {
  await button(page, 'Term taken: Choose').click();
  await page.getByRole('dialog').getByRole('radio').first().click();
  await scoreOption(page, 'Teaching', A_REVIEW.overall).click();
  await scoreOption(page, 'Grading', A_REVIEW.grading).click();
  await scoreOption(page, 'Workload', A_REVIEW.workload).click();
  await page.getByRole('radio', { name: 'Paper' }).click();
  await field(page, 'Advice').fill(advice);
}
