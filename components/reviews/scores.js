import { hasFewReviews, standingOfAverage } from '@/domain/electives/ratings';
import { MAX_SCORE } from '@/domain/schemas/review';
import { range } from '@/domain/timetable/numbers';

export const POINTS = range(1, MAX_SCORE);

export const SCORE_ICONS = { overall: 'school-outline', grading: 'ribbon-outline', workload: 'barbell-outline' };

/** The field that holds each score's average. */
export const AVERAGE_OF = { overall: 'avgOverall', grading: 'avgGrading', workload: 'avgWorkload' };

const TONES = { good: 'success', poor: 'danger' };

/** Whether a value is good or bad news for a student. A high workload is bad news. */
export const scoreTone = (score, value) => TONES[standingOfAverage(AVERAGE_OF[score], value)] ?? 'neutral';

/** An average of few reviews gets no verdict. */
export const averageTone = (score, rated) =>
  hasFewReviews(rated) ? 'neutral' : scoreTone(score, rated[AVERAGE_OF[score]]);

export const scoreName = (t, score) => t(`reviews.scores.${score}.name`);

/** The word for a score or an average, such as "Generous". */
export const scoreWord = (t, score, value) => t(`reviews.scores.${score}.${Math.round(value)}`);

export const assessmentName = (t, assessment) => t(`electives.assessment.${assessment}`);
