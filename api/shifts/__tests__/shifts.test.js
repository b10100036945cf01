import assert from 'node:assert/strict';
import { test } from 'node:test';
import { standInFor } from '../../__tests__/support/standIn.js';

const FRIDAY_TO_SUNDAY = { fromDate: '2026-10-09', toDate: '2026-10-11', note: 'National Day' };

test('since reports edited and withdrawn shifts, which the plain list leaves out', async (t) => {
  const api = await standInFor(t);
  const admin = await api.signedIn('admin');
  const add = async (fields) => (await admin.post('/admin/shifts', fields)).body;
  const moved = await add(FRIDAY_TO_SUNDAY);
  const dayOff = await add({ fromDate: '2026-10-01', toDate: '' });
  const untouched = await add({ fromDate: '2026-10-02' });
  assert.deepEqual((await api.get('/shifts')).body.items, [moved, dayOff, untouched]);
  assert.equal(dayOff.toDate, null);

  await admin.put(`/admin/shifts/${moved.id}`, { ...FRIDAY_TO_SUNDAY, note: 'Corrected' });
  await admin.delete(`/admin/shifts/${dayOff.id}`);
  const changes = (await api.get(`/shifts?since=${untouched.updatedAt}`)).body.items;
  assert.deepEqual(
    changes.map(({ id, note, withdrawn }) => [id, note, withdrawn]),
    [
      [moved.id, 'Corrected', false],
      [dayOff.id, '', true],
    ],
  );
  assert.deepEqual(
    (await api.get('/shifts')).body.items.map(({ id }) => id),
    [untouched.id, moved.id],
  );
  assert.deepEqual((await api.get(`/shifts?since=${changes.at(-1).updatedAt}`)).body.items, []);
});

test('a change is stamped after one made by a server whose clock runs ahead', async (t) => {
  const api = await standInFor(t);
  const admin = await api.signedIn('admin');
  await admin.post('/admin/shifts', FRIDAY_TO_SUNDAY);
  await api.db('shifts').update({ updatedAt: '2999-01-01T00:00:00.000Z' });
  const { body } = await admin.post('/admin/shifts', { fromDate: '2026-10-01' });
  assert.equal(body.updatedAt, '2999-01-01T00:00:00.001Z');
});

test('only one shift lands on a date, until it is withdrawn', async (t) => {
  const admin = await (await standInFor(t)).signedIn('admin');
  const onto = (fromDate) => admin.post('/admin/shifts', { ...FRIDAY_TO_SUNDAY, fromDate });
  const answers = await Promise.all(['2026-10-07', '2026-10-08', '2026-10-09'].map(onto));
  assert.deepEqual(answers.map(({ status }) => status).sort(), [201, 409, 409]);
  await admin.delete(`/admin/shifts/${answers.find(({ status }) => status === 201).body.id}`);
  assert.equal((await onto('2026-10-06')).status, 201);
});

test('dates must be real and differ', async (t) => {
  const admin = await (await standInFor(t)).signedIn('admin');
  const problems = async (fields) =>
    (await admin.post('/admin/shifts', { ...FRIDAY_TO_SUNDAY, ...fields })).body.error.fields;
  assert.deepEqual(await problems({ fromDate: '2026-02-30' }), { fromDate: 'Choose a date' });
  assert.deepEqual(await problems({ toDate: '2026-10-09' }), { toDate: 'Choose a different date' });
});
