import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { leadersOf } from '../comparison.js';
import { setSummary } from '../electiveIndex.js';
import { facetsOf } from '../facets.js';
import { QUICK_FILTERS } from '../filters.js';
import { SORTS } from '../order.js';
import { averageOf, cautionsOf, NO_REVIEWS } from '../ratings.js';
import { searchElectives, waysToLoosen } from '../search.js';
import { course, indexOf, meeting, namesFound, offering, rated } from './catalogue.js';

const ranked = (summaries, sort) =>
  namesFound(indexOf(Object.entries(summaries).map(([name, summary]) => course(name, { summary }))), { sort });

test('averages round halves up and need a review', () => {
  assert.deepEqual([averageOf(87, 20), averageOf(13, 3), averageOf(0, 0)], [4.4, 4.3, null]);
});

test('a caution needs enough reviews', () => {
  assert.deepEqual(cautionsOf(rated(2, 1)), []);
  assert.deepEqual(cautionsOf(rated(4, 2.5, 4)), ['poorlyTaught']);
  assert.deepEqual(cautionsOf(rated(10, 2.6, 2)), ['harshlyGraded']);
});

test('one 5.0 does not beat twenty at 4.8, whatever the campus mean', () => {
  for (const rest of [NO_REVIEWS, rated(5000, 2), rated(5000, 3.5), rated(5000, 4.85)]) {
    const order = ranked({ lucky: rated(1, 5), proven: rated(20, 4.8), rest });
    assert.ok(order.indexOf('proven') < order.indexOf('lucky'));
  }
});

test('three bad reviews do not top an unreviewed course, even as the only reviews on campus', () => {
  assert.deepEqual(ranked({ bad: rated(3, 2), unreviewed: NO_REVIEWS }), ['unreviewed', 'bad']);
});

test('each sort has its own leader, and the unreviewed come last', () => {
  const summaries = {
    none: NO_REVIEWS,
    single: rated(1, 5, 3),
    kind: rated(10, 3, 5),
    popular: rated(90, 3.5),
    good: rated(30, 4.6),
  };
  assert.equal(ranked(summaries)[0], 'good');
  assert.deepEqual(ranked(summaries, 'rating'), ['single', 'good', 'popular', 'kind', 'none']);
  assert.deepEqual(ranked(summaries, 'grading'), ['kind', 'good', 'popular', 'single', 'none']);
  assert.deepEqual(ranked(summaries, 'reviews'), ['popular', 'good', 'kind', 'single', 'none']);
});

const index = indexOf([
  course('Film', {
    summary: rated(25, 4.4, 3.96, 2),
    assessment: 'paper',
    department: 'Arts',
    offerings: [offering([meeting(2, 9, 10), meeting(4, 1, 2)])],
  }),
  course('Logic', { summary: rated(10, 4.5, 3, 4), assessment: 'exam', credit: 1, creditMax: 4, department: 'Maths' }),
  course('Pottery', {
    summary: { ...rated(2, 3, 5, 1), reportedAssessment: 'project' },
    department: 'Arts',
    category: 'Studio',
    offerings: [offering([{ weekday: 2, start: '14:00', end: '15:30', weeks: [] }])],
  }),
  course('Tea', { credit: null }),
]);

const FILTERS = [
  [{ minGrading: 4 }, ['Film', 'Pottery']],
  [{ minOverall: 4.5 }, ['Logic']],
  [{ maxWorkload: 2 }, ['Film', 'Pottery']],
  [{ enoughReviews: true }, ['Film', 'Logic']],
  [{ assessment: 'exam' }, ['Logic']],
  [{ assessment: QUICK_FILTERS.noExam.value }, ['Film', 'Pottery']],
  [{ credit: 3 }, ['Logic']],
  [{ credit: 0 }, []],
  [{ department: ['Maths', 'Law'] }, ['Logic']],
  [{ category: 'Studio' }, ['Pottery']],
  [{ weekday: 2 }, ['Film', 'Pottery']],
  [{ timeOfDay: 'afternoon' }, ['Pottery']],
  [{ weekday: 2, timeOfDay: 'evening' }, ['Film']],
  [{ weekday: 2, timeOfDay: 'morning' }, []],
  [{ q: 'arts', minOverall: 4 }, ['Film']],
  [{ assessment: [], enoughReviews: false }, ['Film', 'Logic', 'Pottery', 'Tea']],
];

for (const [query, names] of FILTERS) {
  test(`filters by ${JSON.stringify(query)}`, () => assert.deepEqual(namesFound(index, query).sort(), names));
}

test('a threshold lets through exactly the average that it names', () => {
  for (let tenths = 10; tenths <= 50; tenths++) {
    const value = tenths / 10;
    const one = indexOf([course('Film', { summary: rated(10, value, value, value) })]);
    assert.equal(searchElectives(one, { minGrading: value, minOverall: value, maxWorkload: value }).total, 1);
    assert.equal(searchElectives(one, { minGrading: value + 0.05 }).total, 0);
  }
});

test('an empty result names the filters that would each bring courses back', () => {
  assert.deepEqual(waysToLoosen(index, { minGrading: 4, assessment: 'exam', credit: 2 }), {
    ways: [
      { names: ['assessment'], total: 2 },
      { names: ['minGrading'], total: 1 },
    ],
    unfiltered: 4,
    isUnrated: false,
  });
  assert.deepEqual(waysToLoosen(index, { q: 'zzz', credit: 2 }), { ways: [], unfiltered: 0 });
});

test('an empty result says when a rating filter fails for want of any review', () => {
  const launchDay = indexOf([course('Film'), course('Logic', { summary: rated(3, 2) })]);
  assert.equal(waysToLoosen(launchDay, { q: 'film', minGrading: 4 }).isUnrated, true);
  assert.equal(waysToLoosen(launchDay, { q: 'film', credit: 9 }).isUnrated, false);
  assert.equal(waysToLoosen(launchDay, { minGrading: 4 }).isUnrated, false);
});

test('where no one filter is enough, an empty result names those that must go together', () => {
  const { ways } = waysToLoosen(index, { q: 'logic', minGrading: 4, minOverall: 4, assessment: 'paper' });
  assert.deepEqual(ways, [{ names: ['minGrading', 'assessment'], total: 1 }]);
});

test('the filter choices come from the catalogue', () => {
  const { credit, department } = facetsOf(index);
  assert.deepEqual(credit, [1, 2, 4]);
  assert.deepEqual(department, ['Arts', 'Maths']);
});

test('a comparison marks leaders only among courses with enough reviews', () => {
  assert.deepEqual(leadersOf([rated(10, 4.5, 4, 4), rated(10, 4, 4, 2), rated(1, 5, 5, 1)]), {
    avgOverall: [true, false, false],
    avgGrading: [false, false, false],
    avgWorkload: [false, true, false],
  });
});

const summary = fc.tuple(fc.nat(30), fc.integer({ min: 1, max: 5 }), fc.integer({ min: 1, max: 5 }));
const catalogues = fc
  .array(summary, { maxLength: 60, size: 'max' })
  .map((all) => all.map((scores, i) => course(`c${i}`, { summary: rated(...scores) })));

test('pages join up into the whole order, however the catalogue arrived', () => {
  const holds = (courses, sort, limit) => {
    const reversed = indexOf([...courses].reverse());
    const paged = [];
    for (let offset = 0; offset <= courses.length; offset += limit) {
      paged.push(...namesFound(reversed, { sort }, { offset, limit }));
    }
    assert.deepEqual(paged, namesFound(indexOf(courses), { sort }));
    assert.equal(new Set(paged).size, courses.length);
  };
  fc.assert(fc.property(catalogues, fc.constantFrom(...SORTS), fc.integer({ min: 1, max: 9 }), holds), { seed: 5 });
});

test('updating ratings in place gives the same list as building afresh', () => {
  const holds = (courses, sort, filters) => {
    // So many reviews elsewhere hold the campus mean still, and no order is sorted anew.
    const steady = course('Steady', { summary: rated(1e6, 3.5), archived: true });
    const updated = indexOf([steady, ...courses.map((elective) => ({ ...elective, summary: rated(7, 3) }))]);
    const found = (from) => namesFound(from, { sort, ...filters });
    found(updated);
    for (const elective of courses) setSummary(updated, elective.id, elective.summary);
    assert.deepEqual(found(updated), found(indexOf([steady, ...courses])));
  };
  const filters = fc.constantFrom({}, { minGrading: 3 }, { enoughReviews: true, minOverall: 4 });
  fc.assert(fc.property(catalogues, fc.constantFrom(...SORTS), filters, holds), { seed: 5 });
});

test('Recommended follows the campus mean as it moves', () => {
  const campus = indexOf([
    course('Middling', { summary: rated(20, 3.5) }),
    course('New'),
    course('Rest', { archived: true }),
  ]);
  const leaderAt = (mean) => {
    setSummary(campus, 'Rest', rated(1000, mean));
    return namesFound(campus, {})[0];
  };
  assert.deepEqual([leaderAt(2), leaderAt(4.8)], ['Middling', 'New']);
});
