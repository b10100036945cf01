import { averagesOf, hasFewReviews } from './ratings.js';

export const MAX_COMPARED = 3;

const BETTER_WHEN = { avgOverall: Math.max, avgGrading: Math.max, avgWorkload: Math.min };

/**
 * For each average, which of the summaries lead. Only courses with enough reviews compete,
 * and nobody leads where fewer than two compete or all are level.
 */
export function leadersOf(summaries) {
  const averages = summaries.map((summary) => (hasFewReviews(summary) ? null : averagesOf(summary)));
  const leaders = Object.entries(BETTER_WHEN).map(([name, bestOf]) => {
    const values = averages.filter(Boolean).map((average) => average[name]);
    const best = new Set(values).size > 1 ? bestOf(...values) : NaN;
    return [name, averages.map((average) => average?.[name] === best)];
  });
  return Object.fromEntries(leaders);
}
