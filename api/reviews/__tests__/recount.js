import assert from 'node:assert/strict';
import { everyPage, ok } from '../../electives/__tests__/support.js';

/** Recounts each course from the reviews that a stranger can read, and holds the list and the detail to that. */
export async function assertRatingsMatchReviews(client, ids) {
  const listed = await everyPage(client, '/electives?limit=100');
  for (const id of ids) {
    const reviews = await everyPage(client, `/electives/${id}/reviews?limit=100`);
    const sum = (score) => reviews.reduce((total, review) => total + review[score], 0);
    const mean = (score) => (reviews.length > 0 ? Math.round((sum(score) * 10) / reviews.length) / 10 : null);
    const recounted = {
      reviewCount: reviews.length,
      sumOverall: sum('overall'),
      avgOverall: mean('overall'),
      avgGrading: mean('grading'),
      avgWorkload: mean('workload'),
    };
    const detail = await ok(client.get(`/electives/${id}`));
    for (const shown of [listed.find((elective) => elective.id === id), detail]) {
      assert.deepEqual(shown, { ...shown, ...recounted, reportedAssessment: detail.reportedAssessment });
    }
  }
}
