import assert from 'node:assert/strict';
import { hash } from 'node:crypto';
import { test } from 'node:test';
import { standInFor } from '../../__tests__/support/standIn.js';
import { tablesMentioning } from '../../__tests__/support/tables.js';
import { clientFor } from '../../__tests__/support/client.js';

const PASSWORD = 'a long enough password';

async function campusWithInvite(t, invite = { maxUses: 5 }, options) {
  const api = await standInFor(t, options);
  const admin = await api.signedIn('admin');
  const { code } = (await admin.post('/admin/invites', invite)).body;
  const signUp = (username, inviteCode = code) =>
    api.post('/auth/signup', { username, password: PASSWORD, inviteCode });
  return { api, admin, code, signUp };
}

const statusWith = async (api, token) => (await clientFor(api.url, token).get('/account')).status;

test('signing up makes a student, whatever role is asked for, and stores no secret in the clear', async (t) => {
  const { api, code } = await campusWithInvite(t);
  const typed = ` ${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase();
  const { body } = await api.post('/auth/signup', {
    username: '小林',
    password: PASSWORD,
    inviteCode: typed,
    role: 'admin',
  });
  assert.deepEqual(body.user, { id: body.user.id, username: '小林', role: 'student', lectureAlerts: false });
  assert.equal(await statusWith(api, body.token), 200);
  for (const secret of [PASSWORD, body.token, body.recoveryCode.replaceAll('-', '')]) {
    assert.deepEqual(await tablesMentioning(api.db, secret), []);
  }
});

test('a name is taken in any case or width, and the refusal spends no invitation', async (t) => {
  const { admin, signUp } = await campusWithInvite(t);
  await signUp('Mei');
  const { status, body } = await signUp('ＭＥＩ');
  assert.equal(status, 409);
  assert.deepEqual(body.error.fields, { username: 'That username is taken' });
  assert.equal((await admin.get('/admin/invites')).body.items[0].uses, 1);
});

test('an invitation admits no more than its uses, even at the same moment', async (t) => {
  const { signUp } = await campusWithInvite(t, { maxUses: 2 });
  const answers = await Promise.all(['ann', 'bo', 'cy', 'di'].map((name) => signUp(name)));
  assert.deepEqual(answers.map(({ status }) => status).sort(), [201, 201, 403, 403]);
});

test('unknown, expired and revoked invitations are refused', async (t) => {
  const { admin, code, signUp } = await campusWithInvite(t);
  const expired = await admin.post('/admin/invites', { maxUses: 1, expiresAt: '2020-01-01T08:00:00+08:00' });
  assert.equal(expired.body.expiresAt, '2020-01-01T00:00:00.000Z');
  await admin.delete(`/admin/invites/${code}`);
  for (const refused of ['NOSUCHCODE', expired.body.code, code]) {
    assert.equal((await signUp('ann', refused)).body.error.code, 'badInvite');
  }
});

test('a wrong password and an unknown name get the same answer', async (t) => {
  const api = await standInFor(t);
  const { password } = await api.signedIn('student', 'Mei');
  const wrong = await api.post('/auth/signin', { username: 'mei', password: 'not it' });
  const unknown = await api.post('/auth/signin', { username: 'nobody', password });
  assert.equal(wrong.status, 401);
  assert.deepEqual(wrong.body, unknown.body);
  assert.equal((await api.post('/auth/signin', { username: ' mei ', password })).body.user.username, 'Mei');
});

test('a token ends with signing out or with time, and other devices stay in', async (t) => {
  const api = await standInFor(t);
  const phone = await api.signedIn('student', 'mei');
  const tablet = (await api.post('/auth/signin', { username: 'mei', password: phone.password })).body;
  await phone.post('/auth/signout');
  assert.equal(await statusWith(api, phone.token), 401);
  assert.equal(await statusWith(api, tablet.token), 200);
  await api.db('tokens').update({ expiresAt: '2020-01-01T00:00:00.000Z' });
  assert.equal(await statusWith(api, tablet.token), 401);
});

test('changing the password takes the old one and signs other devices out', async (t) => {
  const api = await standInFor(t);
  const phone = await api.signedIn('student', 'mei');
  const signIn = (password) => api.post('/auth/signin', { username: 'mei', password });
  const change = (currentPassword) => phone.post('/account/password', { currentPassword, newPassword: PASSWORD });
  const tablet = (await signIn(phone.password)).body;
  assert.equal((await change('a guess')).status, 403);
  assert.equal((await change(phone.password)).status, 204);
  assert.deepEqual([await statusWith(api, phone.token), await statusWith(api, tablet.token)], [200, 401]);
  assert.deepEqual([(await signIn(phone.password)).status, (await signIn(PASSWORD)).status], [401, 200]);
});

test('a recovery code works once, for its own account, and signs every device out', async (t) => {
  const api = await standInFor(t);
  const mei = await api.signedIn('student', 'mei');
  const other = await api.signedIn();
  const recover = (recoveryCode) => api.post('/auth/recover', { username: 'mei', recoveryCode, newPassword: PASSWORD });
  assert.equal((await recover(other.recoveryCode)).status, 403);
  const { body } = await recover(mei.recoveryCode.toLowerCase());
  assert.deepEqual([await statusWith(api, body.token), await statusWith(api, mei.token)], [200, 401]);
  assert.equal((await api.post('/auth/signin', { username: 'mei', password: PASSWORD })).status, 200);
  assert.equal((await recover(mei.recoveryCode)).status, 403);
  assert.equal((await recover(body.recoveryCode)).status, 200);
});

test('a new recovery code takes the password and ends the old code', async (t) => {
  const api = await standInFor(t);
  const mei = await api.signedIn('student', 'mei');
  const renew = (currentPassword) => mei.post('/account/recovery-code', { currentPassword });
  const recover = (recoveryCode) => api.post('/auth/recover', { username: 'mei', recoveryCode, newPassword: PASSWORD });
  assert.equal((await renew('a guess')).status, 403);
  const { recoveryCode } = (await renew(mei.password)).body;
  assert.deepEqual([(await recover(mei.recoveryCode)).status, (await recover(recoveryCode)).status], [403, 200]);
});

test('a token’s hash ends that session only, and cannot be used in its place', async (t) => {
  const api = await standInFor(t);
  const [leaving, staying] = [await api.signedIn(), await api.signedIn()];
  const tokenHash = hash('sha256', leaving.token);
  assert.equal(await statusWith(api, tokenHash), 401);
  assert.equal((await api.post('/auth/revoke', { tokenHash })).status, 204);
  assert.deepEqual([await statusWith(api, leaving.token), await statusWith(api, staying.token)], [401, 200]);
});

test('the choice about lecture alerts is the only thing that a user can set', async (t) => {
  const student = await (await standInFor(t)).signedIn();
  await student.patch('/account', { lectureAlerts: true, role: 'admin' });
  assert.deepEqual((await student.get('/account')).body, { ...student.user, lectureAlerts: true });
});
