import assert from 'node:assert/strict';
import { test } from 'node:test';
import { teacherGap } from '../teacherGap.js';

const group = (teacher, reviewCount, avgOverall, avgGrading = 3) => ({ teacher, reviewCount, avgOverall, avgGrading });

test('teachers a whole point apart are named, for teaching before grading', () => {
  assert.deepEqual(teacherGap([group('A', 3, 3.1, 5), group('B', 9, 3.5), group('C', 4, 4.1, 1)]), {
    score: 'overall',
    best: { teacher: 'C', average: 4.1 },
    worst: { teacher: 'A', average: 3.1 },
  });
  assert.equal(teacherGap([group('A', 3, 4, 2.5), group('B', 3, 4, 4.5)]).score, 'grading');
});

test('a smaller gap, or one that rests on few reviews, is not', () => {
  assert.equal(teacherGap([group('A', 3, 3.2), group('B', 3, 4.1)]), null);
  assert.equal(teacherGap([group('A', 2, 1), group('B', 30, 5)]), null);
  assert.equal(teacherGap([]), null);
});
