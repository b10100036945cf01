// A course's visible reviews, counted by score, teacher and term.
import { averagesOf } from '../electives/ratings.js';
import { groupBy } from '../groupBy.js';
import { MAX_SCORE, SCORES } from '../schemas/review.js';
import { reportedAssessments, summaryOf } from './summary.js';

function histogramOf(reviews, score) {
  const counts = Array(MAX_SCORE).fill(0);
  for (const review of reviews) counts[review[score] - 1] += 1;
  return counts;
}

/** Averages for each value of a field, in the order of those values. Reviews that leave it empty are left out. */
function scoresBy(field, reviews) {
  const groups = groupBy(reviews, (review) => review[field]);
  const values = [...groups.keys()].filter(Boolean).sort();
  return values.map((value) => {
    const summary = summaryOf(groups.get(value));
    return { [field]: value, reviewCount: summary.reviewCount, ...averagesOf(summary) };
  });
}

export const breakdownOf = (reviews) => ({
  histograms: Object.fromEntries(SCORES.map((score) => [score, histogramOf(reviews, score)])),
  assessments: reportedAssessments(reviews),
  teachers: scoresBy('teacher', reviews).sort((a, b) => b.reviewCount - a.reviewCount),
  terms: scoresBy('term', reviews).reverse(),
});
