import assert from 'node:assert/strict';
import { test } from 'node:test';
import { campusWith, everyPage, importElectives, ok, refusal, reviewedBy } from './support.js';

const times = (count, review) => Array(count).fill(review);
const evening = { meetings: [{ weekday: 2, startPeriod: 9, endPeriod: 10 }] };

test('searches, filters and orders the electives', async (t) => {
  const { api, ids } = await campusWith(t, [
    { name: '音乐鉴赏', credit: 2, assessment: 'paper', department: 'Arts, Old', offerings: [evening] },
    { name: 'Logic', credit: 1, creditMax: 3, assessment: 'exam', offerings: [{ teacher: '曾毅' }] },
    { name: 'Pottery', credit: 1 },
    { name: 'Unreviewed' },
    { name: 'Archived', archived: true },
  ]);
  await reviewedBy(api, ids[0], [...times(3, { overall: 5, grading: 4 }), { overall: 4, grading: 4 }]);
  await reviewedBy(api, ids[1], times(5, { overall: 2, grading: 1, workload: 5 }));
  await reviewedBy(api, ids[2], [{ overall: 5, grading: 5, assessment: 'project' }]);

  const expected = {
    '': 'E1 E3 E4 E2',
    'sort=rating': 'E3 E1 E2 E4',
    'sort=grading': 'E3 E1 E2 E4',
    'sort=reviews': 'E2 E1 E3 E4',
    'q=&minGrading=&assessment=&credit=&sort=': 'E1 E3 E4 E2',
    'q=yyjs': 'E1',
    'q=zengyi': 'E2',
    'q=ＬＯＧＩＣ': 'E2',
    'q=archived': '',
    'minGrading=4': 'E1 E3',
    'minOverall=4.9': 'E3',
    'maxWorkload=2&enoughReviews=true': 'E1',
    'assessment=project': 'E3',
    'assessment=paper,exam': 'E1 E2',
    'assessment=paper&assessment=exam': 'E1 E2',
    'credit=2': 'E1 E2',
    'department=Arts, Old': 'E1',
    'weekday=2&timeOfDay=evening': 'E1',
    'weekday=2&timeOfDay=morning': '',
    'q=logic&minGrading=4': '',
  };
  for (const [query, codes] of Object.entries(expected)) {
    const { items, total } = await ok(api.get(`/electives?${query}`));
    assert.equal(items.map(({ code }) => code).join(' '), codes, query);
    assert.equal(total, items.length, query);
  }
});

test('pages list each elective once', async (t) => {
  const { api, ids } = await campusWith(t, times(45, {}));
  const first = await ok(api.get('/electives'));
  assert.deepEqual([first.items.length, first.total], [20, 45]);
  assert.deepEqual((await everyPage(api, '/electives?limit=15')).map(({ id }) => id).sort(), ids.sort());
});

test('a wrong parameter is refused by name', async (t) => {
  const { api } = await campusWith(t);
  const wrong = [
    'sort=best',
    'minGrading=high',
    'minGrading=6',
    'assessment=quiz',
    'weekday=8',
    'limit=101',
    'cursor=x',
  ];
  for (const query of [...wrong, 'q=a&q=b', `q=${'x'.repeat(101)}`]) {
    const { status, body } = await api.get(`/electives?${query}`);
    assert.deepEqual([status, Object.keys(body.error.fields)[0].split('.')[0]], [400, query.split('=')[0]]);
  }
});

test('the detail counts reviews by score, assessment, teacher and term', async (t) => {
  const { api, id } = await campusWith(t, [{ assessment: 'exam' }]);
  const unrated = await ok(api.get(`/electives/${id}`));
  assert.deepEqual([unrated.reviewCount, unrated.avgOverall, unrated.teachers], [0, null, []]);

  await reviewedBy(api, id, [
    { overall: 5, grading: 5, teacher: '王芳' },
    { overall: 4, grading: 2, teacher: ' 王　芳 ', term: '2024-2025-2' },
    { overall: 2, grading: 1, teacher: 'Ann  Lee', assessment: 'project' },
  ]);
  const detail = await ok(api.get(`/electives/${id}`));
  assert.deepEqual([detail.reviewCount, detail.avgOverall, detail.avgGrading, detail.avgWorkload], [3, 3.7, 2.7, 2]);
  assert.deepEqual([detail.assessment, detail.reportedAssessment], ['exam', 'paper']);
  assert.deepEqual(detail.histograms, {
    overall: [0, 1, 0, 1, 1],
    grading: [1, 1, 0, 0, 1],
    workload: [0, 3, 0, 0, 0],
  });
  assert.deepEqual(detail.assessments.map(Object.values), [
    ['paper', 2],
    ['project', 1],
  ]);
  assert.deepEqual(detail.teachers.map(Object.values), [
    ['王芳', 2, 4.5, 3.5, 2],
    ['Ann Lee', 1, 2, 1, 2],
  ]);
  assert.deepEqual(detail.terms.map(Object.values), [
    ['2025-2026-1', 2, 3.5, 3, 2],
    ['2024-2025-2', 1, 4, 2, 2],
  ]);
  assert.deepEqual(await refusal(api.get('/electives/unknown')), [404, 'notFound']);
});

test('a list is 304 until a review or the catalogue changes', async (t) => {
  const { api, id } = await campusWith(t);
  for (const change of [() => reviewedBy(api, id, [{}]), () => importElectives(api.db, [{ code: 'NEW' }])]) {
    const held = { 'If-None-Match': (await api.get('/electives')).headers.get('ETag'), 'Cache-Control': 'max-age=0' };
    assert.equal((await api.get('/electives', held)).status, 304);
    await change();
    assert.equal((await api.get('/electives', held)).status, 200);
  }
});
