import assert from 'node:assert/strict';
import { test } from 'node:test';
import { standInFor } from '../../__tests__/support/standIn.js';

test('retried feedback arrives once, without its sender, and stays read', async (t) => {
  const api = await standInFor(t);
  const [student, admin] = [await api.signedIn(), await api.signedIn('admin')];
  const send = () => student.post('/feedback', { id: 'one', text: ' 希望支持考试安排 ' });
  await Promise.all([send(), send()]);
  const { items } = (await admin.get('/admin/feedback?status=new')).body;
  assert.deepEqual(items, [{ id: 'one', text: '希望支持考试安排', status: 'new', createdAt: items[0].createdAt }]);
  await admin.patch('/admin/feedback/one', { status: 'read' });
  assert.equal((await send()).status, 201);
  assert.deepEqual((await admin.get('/admin/feedback?status=new')).body.items, []);
  assert.equal((await admin.get('/admin/feedback')).body.items.length, 1);
});

test("someone else's id neither replaces nor reveals their message", async (t) => {
  const api = await standInFor(t);
  await (await api.signedIn()).post('/feedback', { id: 'one', text: 'First' });
  assert.equal((await (await api.signedIn()).post('/feedback', { id: 'one', text: 'Second' })).status, 409);
  assert.deepEqual(await api.db('feedback').pluck('text'), ['First']);
});

test('feedback has 1 to 1000 characters', async (t) => {
  const student = await (await standInFor(t)).signedIn();
  const statusOf = async (text) => (await student.post('/feedback', { id: 'one', text })).status;
  assert.deepEqual(
    [await statusOf(' '), await statusOf('字'.repeat(1001)), await statusOf('字'.repeat(1000))],
    [400, 400, 201],
  );
});
