// The "Recommended" order. docs/finding-electives.md explains the constants and how they were tested.

const TEACHING_SHARE = 0.6;
/** Every course starts with this many imaginary reviews at the campus mean. */
const PRIOR_REVIEWS = 5;
/** How far a score is marked down for being uncertain, so that proven beats promising. */
const DOUBT = 0.5;
/** A campus with a handful of reviews has no mean worth the name yet, so it starts from this one. */
const YOUNG_CAMPUS = { reviewCount: 10, mean: 3.5 };

/** Teaching and grading in one figure, summed over a course's reviews. */
const meritOf = (summary) => TEACHING_SHARE * summary.sumOverall + (1 - TEACHING_SHARE) * summary.sumGrading;

/** `totals` is the sum of every course's summary. In hundredths, so that one more review rarely moves other courses. */
export function campusMeanOf(totals) {
  const { reviewCount, mean } = YOUNG_CAMPUS;
  return Math.round((100 * (meritOf(totals) + reviewCount * mean)) / (totals.reviewCount + reviewCount)) / 100;
}

/** Between 0 and 5; higher is better. */
export function recommendedScore(summary, campusMean) {
  const evidence = summary.reviewCount + PRIOR_REVIEWS;
  return (meritOf(summary) + PRIOR_REVIEWS * campusMean) / evidence - DOUBT / Math.sqrt(evidence);
}
