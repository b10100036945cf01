import { hasFewReviews } from '../electives/ratings.js';

const WIDE_GAP_TENTHS = 10;

/**
 * Where a course's average hides teachers a whole point apart in teaching, or else in grading, gives
 * `{ score, best, worst }` with the two as `{ teacher, average }`. Teachers with few reviews are not compared.
 */
export function teacherGap(teachers) {
  const compared = teachers.filter((group) => !hasFewReviews(group));
  if (compared.length < 2) return null;
  for (const [score, field] of Object.entries({ overall: 'avgOverall', grading: 'avgGrading' })) {
    const ranked = compared
      .map((group) => ({ teacher: group.teacher, average: group[field] }))
      .sort((a, b) => b.average - a.average);
    const [best, worst] = [ranked[0], ranked.at(-1)];
    if (Math.round((best.average - worst.average) * 10) >= WIDE_GAP_TENTHS) return { score, best, worst };
  }
  return null;
}
