import assert from 'node:assert/strict';
import { test } from 'node:test';
import { breakdownOf } from '../breakdown.js';
import { summaryOf } from '../summary.js';

const review = (fields) => ({
  term: '2025-2026-1',
  teacher: '',
  overall: 3,
  grading: 3,
  workload: 3,
  assessment: 'paper',
  ...fields,
});
const reportedOf = (...assessments) =>
  summaryOf(assessments.map((assessment) => review({ assessment }))).reportedAssessment;

test('the method that most report wins, and a tie goes to the one likelier to hold an exam', () => {
  assert.equal(reportedOf(), null);
  assert.equal(reportedOf('exam', 'project', 'project'), 'project');
  assert.equal(reportedOf('paper', 'exam'), 'exam');
  assert.equal(reportedOf('attendance', 'mixed', 'paper'), 'mixed');
});

test('a review that names no teacher counts for its term only', () => {
  const { teachers, terms } = breakdownOf([review({ overall: 1 }), review({ overall: 4, teacher: 'constructor' })]);
  assert.deepEqual(teachers, [
    { teacher: 'constructor', reviewCount: 1, avgOverall: 4, avgGrading: 3, avgWorkload: 3 },
  ]);
  assert.deepEqual(terms, [{ term: '2025-2026-1', reviewCount: 2, avgOverall: 2.5, avgGrading: 3, avgWorkload: 3 }]);
});
