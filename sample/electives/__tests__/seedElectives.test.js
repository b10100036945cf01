import assert from 'node:assert/strict';
import { test } from 'node:test';
import { standInFor } from '../../../api/__tests__/support/standIn.js';
import { everyPage, ok } from '../../../api/electives/__tests__/support.js';
import { cautionsOf } from '../../../domain/electives/ratings.js';
import { reviewSchema } from '../../../domain/schemas/review.js';
import { validate } from '../../../domain/schemas/validate.js';
import { sampleTerm } from '../../term.js';
import { seedElectives } from '../index.js';

// The first days on which the sample is in a spring term and in an autumn term.
for (const today of ['2029-01-22', '2030-07-22']) {
  test(`the sample on ${today} shows every state of the Electives tab`, async (t) => {
    const api = await standInFor(t);
    await api.db.transaction((trx) => seedElectives(trx, { today }));
    const electives = await everyPage(api, '/electives?limit=100');
    const count = (holds) => electives.filter(holds).length;
    const term = sampleTerm(today).key;
    const now = ({ offerings }) => offerings.filter((offering) => offering.term === term);

    for (const reviews of [0, 1, 2]) assert.ok(count(({ reviewCount }) => reviewCount === reviews) >= 3);
    for (const caution of ['poorlyTaught', 'harshlyGraded'])
      assert.ok(count((one) => cautionsOf(one).includes(caution)) >= 3);
    assert.equal(
      count((elective) => now(elective).length === 0),
      3,
    );
    assert.equal(
      count((elective) => now(elective).some(({ meetings }) => meetings.length === 0)),
      2,
    );
    assert.ok((await ok(api.get('/electives?minGrading=4&minOverall=4&assessment=paper,project'))).total >= 10);
    assert.equal((await ok((await api.signedIn('admin')).get('/admin/reviews'))).waiting, 2);

    const reviews = await api.db('reviews').whereNull('hiddenReason').where('attention', 0);
    for (const review of reviews) {
      assert.equal(validate(reviewSchema, review).problems, undefined, review.advice);
      assert.ok(review.term < term && review.updatedAt < today, `${review.term}, written ${review.updatedAt}`);
    }
    const helpful = reviews.reduce((sum, { helpfulCount }) => sum + helpfulCount, 0);
    assert.equal((await api.db('votes')).length, helpful);
  });
}
