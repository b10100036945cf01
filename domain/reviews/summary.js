// What a course's visible reviews add up to.

// A tie goes to the method likelier to hold an exam, so that "No exam" never rests on a split vote.
const ON_A_TIE = ['exam', 'mixed', 'paper', 'project', 'attendance'];

/** `[{ assessment, count }]`, the most reported first. */
export function reportedAssessments(reviews) {
  const counts = new Map(ON_A_TIE.map((assessment) => [assessment, 0]));
  for (const { assessment } of reviews) counts.set(assessment, counts.get(assessment) + 1);
  return [...counts]
    .filter(([, count]) => count > 0)
    .map(([assessment, count]) => ({ assessment, count }))
    .sort((a, b) => b.count - a.count);
}

const sumOf = (reviews, score) => reviews.reduce((sum, review) => sum + review[score], 0);

export const summaryOf = (reviews) => ({
  reviewCount: reviews.length,
  sumOverall: sumOf(reviews, 'overall'),
  sumGrading: sumOf(reviews, 'grading'),
  sumWorkload: sumOf(reviews, 'workload'),
  reportedAssessment: reportedAssessments(reviews)[0]?.assessment ?? null,
});
