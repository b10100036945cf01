import assert from 'node:assert/strict';
import { test } from 'node:test';
import { changeCatalogue, readElectives } from '../store.js';
import { campusWith, everyPage, importElectives, ok, refusal, reviewedBy } from './support.js';

const AUTUMN = {
  term: '2025-2026-1',
  teacher: '王芳',
  timeText: 'MW',
  meetings: [{ weekday: 1, start: '09:00', end: '09:50' }],
};
const SPRING = { term: '2025-2026-2', teacher: '王芳' };

async function editorOf(t, electives) {
  const campus = await campusWith(t, electives);
  const admin = await campus.api.signedIn('admin');
  return { ...campus, admin, edit: (changes) => admin.patch(`/admin/electives/${campus.id}`, changes) };
}

test('an added elective is listed, with its times read and its values marked as entered', async (t) => {
  const { api, admin } = await editorOf(t, []);
  const offerings = [
    { ...SPRING, timeText: '星期三第10-12节{3-7周(单)}' },
    { ...SPRING, timeText: 'To be arranged' },
  ];
  const { status, body } = await admin.post('/admin/electives', {
    code: ' A1 ',
    name: '书法',
    department: '',
    offerings,
  });
  assert.equal(status, 201);
  assert.deepEqual(body.entered, ['code', 'name', 'offerings:2025-2026-2']);
  assert.deepEqual(
    body.offerings.map(({ meetings }) => meetings),
    [[{ weekday: 3, startPeriod: 10, endPeriod: 12, weeks: [3, 5, 7] }], []],
  );
  assert.equal((await ok(api.get('/electives?q=shufa'))).items[0].code, 'A1');
});

test('a form sent back whole marks only what it changed', async (t) => {
  const { admin, id, edit } = await editorOf(t, [{ credit: 2, department: 'Arts', offerings: [AUTUMN, SPRING] }]);
  const shown = await ok(admin.get(`/admin/electives/${id}`));
  const asTyped = shown.offerings.map(({ meetings: _meetings, ...offering }) => offering).reverse();
  assert.deepEqual((await ok(edit({ ...shown, offerings: asTyped }))).entered, []);

  const edited = await ok(
    edit({ department: '', assessment: 'paper', offerings: [AUTUMN, { ...SPRING, location: 'B2' }] }),
  );
  assert.deepEqual(edited.entered, ['department', 'assessment', 'offerings:2025-2026-2']);
  assert.deepEqual([edited.credit, edited.offerings[0]], [2, shown.offerings[0]]);
});

test('marks add up until they are released', async (t) => {
  const { edit } = await editorOf(t, [{ credit: 2, offerings: [SPRING] }]);
  await ok(edit({ creditMax: 3 }));
  assert.deepEqual((await ok(edit({ offerings: [] }))).entered.sort(), [
    'credit',
    'creditMax',
    'offerings:2025-2026-2',
  ]);
  const released = await ok(edit({ release: ['credit', 'creditMax'] }));
  assert.deepEqual([released.entered, released.creditMax], [['offerings:2025-2026-2'], 3]);
});

test('a refused edit changes nothing', async (t) => {
  const { api, admin, edit } = await editorOf(t, [{ credit: 1, creditMax: 2 }, {}]);
  const before = await readElectives(api.db);
  assert.deepEqual(await refusal(edit({ name: 'New', code: 'e2' })), [409, 'codeTaken']);
  assert.deepEqual(await refusal(admin.post('/admin/electives', { code: 'E1', name: 'Twin' })), [409, 'codeTaken']);
  assert.deepEqual(Object.keys((await edit({ credit: 3 })).body.error.fields), ['creditMax']);
  assert.deepEqual(Object.keys((await edit({ name: ' ' })).body.error.fields), ['name']);
  assert.deepEqual(await refusal(admin.patch('/admin/electives/unknown', {})), [404, 'notFound']);
  assert.deepEqual(await readElectives(api.db), before);
});

test('simultaneous edits of different fields are all kept', async (t) => {
  const { api, id, edit } = await editorOf(t);
  const changes = { name: 'N', altName: 'A', department: 'D', category: 'C', description: 'T' };
  await Promise.all(Object.entries(changes).map(([field, value]) => ok(edit({ [field]: value }))));
  const saved = await ok(api.get(`/electives/${id}`));
  assert.deepEqual(saved, { ...saved, ...changes });
});

test('an archived course leaves the list, keeps its reviews and can still be reviewed', async (t) => {
  const { api, admin, id, edit } = await editorOf(t, [{ name: '汽车文化' }, {}]);
  await reviewedBy(api, id, [{}]);
  await ok(edit({ archived: true }));
  await reviewedBy(api, id, [{}]);
  assert.equal((await ok(api.get('/electives'))).total, 1);
  assert.equal((await ok(api.get(`/electives/${id}`))).reviewCount, 2);

  const codes = async (query) => (await everyPage(admin, `/admin/electives?limit=1&${query}`)).map(({ code }) => code);
  const found = await Promise.all(['', 'archived=true', 'archived=false', 'q=qiche'].map(codes));
  assert.deepEqual(found, [['E1', 'E2'], ['E1'], ['E2'], ['E1']]);
});

test('a bulk change is all or nothing, and saving again keeps the ids of offerings', async (t) => {
  const { api } = await campusWith(t, [{ offerings: [AUTUMN, SPRING, SPRING] }]);
  const before = await readElectives(api.db);
  assert.equal(before[0].offerings.length, 2);
  const lastOneClashes = [...Array.from({ length: 600 }, (_, n) => ({ code: `N${n}` })), { code: 'E1' }];
  await assert.rejects(importElectives(api.db, lastOneClashes), /unique/i);
  await changeCatalogue(api.db, (stored) => stored);
  assert.deepEqual(await readElectives(api.db), before);
});
