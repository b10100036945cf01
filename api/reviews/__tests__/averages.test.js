import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { ASSESSMENTS } from '../../../domain/schemas/elective.js';
import { A_REVIEW, campusWith, importElectives, ok } from '../../electives/__tests__/support.js';
import { assertRatingsMatchReviews } from './recount.js';

const STUDENTS = 3;
const COURSES = 2;

const score = fc.integer({ min: 1, max: 5 });
const anyStep = fc.record({
  action: fc.constantFrom('write', 'write', 'write', 'write', 'delete', 'hide', 'hide', 'restore', 'leave'),
  student: fc.nat(STUDENTS - 1),
  course: fc.nat(COURSES - 1),
  fields: fc.record({ overall: score, grading: score, workload: score, assessment: fc.constantFrom(...ASSESSMENTS) }),
});
const anySteps = fc.array(anyStep, { minLength: 8, maxLength: 25 });

/** New courses and students on a shared server, with the calls that each step makes. */
async function newCast(api, admin) {
  const ids = await importElectives(
    api.db,
    Array.from({ length: COURSES }, () => ({ code: crypto.randomUUID() })),
  );
  const students = await Promise.all(Array.from({ length: STUDENTS }, () => api.signedIn()));
  const moderate = (verdict) => async (student, path) => {
    const { review } = (await student.get(path)).body;
    return admin.post(`/admin/reviews/${review?.id}/${verdict}`, { reason: 'Off topic' });
  };
  const actions = {
    write: (student, path, fields) => student.put(path, { ...A_REVIEW, ...fields }),
    delete: (student, path) => student.delete(path),
    hide: moderate('hide'),
    restore: moderate('restore'),
    leave: (student) => student.delete('/account'),
  };
  async function take({ action, student, course, fields }) {
    const { status } = await actions[action](students[student], `/electives/${ids[course]}/review`, fields);
    assert.ok(status < 500, `${action} answered ${status}`);
    if (action === 'leave') students[student] = await api.signedIn();
  }
  return { ids, take };
}

/** What the rules say a step does to a course's places, one for each student. */
function follow(places, { action, student, fields }) {
  const place = places[student];
  if (action === 'write') place.review = fields;
  if (action === 'delete') place.review = null;
  if (place.review && (action === 'hide' || action === 'restore')) place.hidden = action === 'hide';
}

const sumsOf = (reviews) =>
  ['overall', 'grading', 'workload'].map((name) => reviews.reduce((sum, review) => sum + review[name], 0));

test('after each write, edit, hide and deletion, a phone that follows the feed holds the sums of the visible reviews', async (t) => {
  const { api } = await campusWith(t);
  const admin = await api.signedIn('admin');
  let version = '';
  const onPhone = new Map();

  async function holds(steps) {
    const { ids, take } = await newCast(api, admin);
    const model = ids.map(() => Array.from({ length: STUDENTS }, () => ({})));
    for (const step of steps) {
      await take(step);
      if (step.action === 'leave') for (const places of model) places[step.student] = {};
      else follow(model[step.course], step);

      const feed = await ok(api.get(`/ratings?since=${version}`));
      version = feed.version;
      for (const { id, reviewCount, sumOverall, sumGrading, sumWorkload } of feed.items) {
        onPhone.set(id, [reviewCount, sumOverall, sumGrading, sumWorkload]);
      }
      model.forEach((places, course) => {
        const visible = places.filter(({ review, hidden }) => review && !hidden).map(({ review }) => review);
        assert.deepEqual(onPhone.get(ids[course]) ?? [0, 0, 0, 0], [visible.length, ...sumsOf(visible)]);
      });
    }
    await assertRatingsMatchReviews(api, ids);
  }
  await fc.assert(fc.asyncProperty(anySteps, holds), { seed: 4, numRuns: 25 });
});

test('the stored averages are those of the visible reviews when the steps race', async (t) => {
  const { api } = await campusWith(t);
  const admin = await api.signedIn('admin');
  async function holds(waves) {
    const { ids, take } = await newCast(api, admin);
    for (const steps of waves) {
      await Promise.all(steps.map(take));
      await assertRatingsMatchReviews(api, ids);
    }
  }
  // Short waves, or a later write to the same course would recount it and cover up a mistake.
  const anyWave = fc.array(anyStep, { minLength: 2, maxLength: 5 });
  await fc.assert(fc.asyncProperty(fc.array(anyWave, { minLength: 8, maxLength: 10 }), holds), {
    seed: 5,
    numRuns: 10,
  });
});
