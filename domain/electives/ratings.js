// A rating summary is `{ reviewCount, sumOverall, sumGrading, sumWorkload, reportedAssessment }` over visible reviews.

const ENOUGH_REVIEWS = 3;
export const NO_REVIEWS = { reviewCount: 0, sumOverall: 0, sumGrading: 0, sumWorkload: 0, reportedAssessment: null };

export const GOOD_AVERAGE = 4;
export const LIGHT_WORKLOAD = 2.5;
const POOR_AVERAGE = 2.5;
const HEAVY_WORKLOAD = 4;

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

/** 'good' or 'poor' where a value of the named average lies at either end, else null. */
export function standingOfAverage(name, average) {
  const isWorkload = name === 'avgWorkload';
  if (isWorkload ? average <= LIGHT_WORKLOAD : average >= GOOD_AVERAGE) return 'good';
  return (isWorkload ? average >= HEAVY_WORKLOAD : average <= POOR_AVERAGE) ? 'poor' : null;
}

/** Few reviews earn neither praise nor blame. */
export const standingOf = (name, summary) =>
  hasFewReviews(summary) ? null : standingOfAverage(name, averagesOf(summary)[name]);

const CAUTIONS = { poorlyTaught: 'avgOverall', harshlyGraded: 'avgGrading' };

/** Which of 'poorlyTaught' and 'harshlyGraded' enough reviews agree on. */
export const cautionsOf = (summary) =>
  Object.keys(CAUTIONS).filter((caution) => standingOf(CAUTIONS[caution], summary) === 'poor');
