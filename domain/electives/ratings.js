// A rating summary is `{ reviewCount, sumOverall, sumGrading, sumWorkload, reportedAssessment }` over visible reviews.

export const ENOUGH_REVIEWS = 3;
export const NO_REVIEWS = { reviewCount: 0, sumOverall: 0, sumGrading: 0, sumWorkload: 0, reportedAssessment: null };

const POOR_AVERAGE = 2.5;

/** To one decimal, halves up, or null with no reviews. Scaling before dividing keeps a mean of 4.35 at 4.4. */
export const averageOf = (sum, count) => (count > 0 ? Math.round((sum * 10) / count) / 10 : null);

export const averagesOf = ({ reviewCount, sumOverall, sumGrading, sumWorkload }) => ({
  avgOverall: averageOf(sumOverall, reviewCount),
  avgGrading: averageOf(sumGrading, reviewCount),
  avgWorkload: averageOf(sumWorkload, reviewCount),
});

export const hasFewReviews = (summary) => summary.reviewCount < ENOUGH_REVIEWS;

/** The catalogue's method, else the one that most reviewers report, else null. */
export const assessmentOf = (elective, summary) => elective.assessment ?? summary.reportedAssessment ?? null;

/** Which of 'poorlyTaught' and 'harshlyGraded' enough reviews agree on. */
export function cautionsOf(summary) {
  if (hasFewReviews(summary)) return [];
  const { avgOverall, avgGrading } = averagesOf(summary);
  return [avgOverall <= POOR_AVERAGE && 'poorlyTaught', avgGrading <= POOR_AVERAGE && 'harshlyGraded'].filter(Boolean);
}
