import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sessionSchema } from '../timetable.js';
import { inEnglish, validate } from '../validate.js';

const SESSION = { name: 'Pottery', type: 'lab', weekday: 1, startPeriod: 1, endPeriod: 2, weeks: [1] };

function problemsOf(changes) {
  const { problems } = validate(sessionSchema(), { ...SESSION, ...changes });
  return Object.fromEntries(Object.entries(problems).map(([path, problem]) => [path, inEnglish(problem)]));
}

test('a rule across fields speaks while other fields are still wrong', () => {
  assert.deepEqual(problemsOf({ name: '', weekday: null, startPeriod: 5 }), {
    name: 'This is required',
    weekday: 'This is required',
    endPeriod: 'The end period cannot be before the start period',
  });
});

test('a rule across fields waits until its own fields are right', () => {
  assert.deepEqual(problemsOf({ startPeriod: 99 }), { startPeriod: 'Must be 16 or less' });
  assert.deepEqual(Object.keys(validate(sessionSchema(), null).problems), ['']);
});
