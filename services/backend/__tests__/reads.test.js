import { errorInAnswer } from '../errors';
import { explainError } from '../explainError';
import { MAX_CACHE_CHARS, serializeNewest } from '../readCache';
import { device, launch, newAccount, standIn, until, withDeviceAndBackend } from './device';

withDeviceAndBackend();

const CAMPUS = { key: ['campus'], path: '/campus' };
const ACCOUNT = { key: ['account'], path: '/account', scope: 'account' };
const cacheHolds = (text) => device.storage.get('campus.reads')?.includes(text);

async function settled(app, options) {
  const read = app.render(() => ({ ...app.useRead(options) }));
  await app.testing.waitFor(() => expect(read.current.isFetchedAfterMount).toBe(true), { timeout: 20_000 });
  return read;
}

test.each([
  ['hangs', { delayMs: 60_000 }, /took too long/],
  ['cuts the connection', { drop: true }, /can’t be reached/],
  ['answers 500', { status: 500 }, /has a problem/],
  ['is a Wi-Fi sign-in page', { wifiPage: true }, /sign in to the Wi-Fi/],
])('when the backend %s, the copy from before a restart shows with the cause', async (_, fault, cause) => {
  const { data } = (await settled(await launch(), CAMPUS)).current;
  await until(() => cacheHolds(data.timeZone));
  await standIn.misbehave(fault);

  const app = await launch();
  const read = (await settled(app, CAMPUS)).current;
  expect(read.data).toEqual(data);
  expect(read.error.transient).toBe(true);
  expect(explainError(read.error, app.t)).toMatch(cause);
});

test('the copy outlasts a failed refresh and another restart, and a new network refreshes it', async () => {
  const { data } = (await settled(await launch(), CAMPUS)).current;
  await until(() => cacheHolds(data.timeZone));
  await standIn.misbehave({ drop: true });
  await settled(await launch(), CAMPUS);
  await until(() => cacheHolds('"errorUpdateCount":1'));

  const app = await launch();
  const read = await settled(app, CAMPUS);
  expect(read.current.data).toEqual(data);
  await standIn.behave();
  app.changeNetwork();
  await app.testing.waitFor(() => expect(read.current.error).toBeNull());
});

test('one account’s private reads are neither shown to the next nor left on the device', async () => {
  const [first, second] = [await newAccount(), await newAccount()];
  const app = await launch();
  await app.signIn(first.credentials);
  const read = await settled(app, ACCOUNT);
  await until(() => cacheHolds(first.user.username));

  await standIn.misbehave({ path: '/account', drop: true });
  await app.testing.act(app.signOut);
  expect(read.current.data).toBeUndefined();
  await app.testing.act(() => app.signIn(second.credentials));
  await app.testing.waitFor(() => expect(read.current.error).not.toBeNull());
  expect(read.current.data).toBeUndefined();
  await until(() => !cacheHolds(first.user.username));
});

test('on a full device the cache gives way to the student’s own data', async () => {
  const app = await launch();
  device.storage.set('campus.reads', 'x'.repeat(1000));
  device.capacity = 1000;
  app.saveDraft('feedback', { text: 'Worth keeping' });
  await until(() => device.storage.get('campus.drafts')?.includes('Worth keeping'));
  expect(device.storage.has('campus.reads')).toBe(false);
});

test('the cache keeps the newest reads that fit, and the first pages of a list', () => {
  const read = (name, dataUpdatedAt, data) => ({ queryKey: [name], state: { dataUpdatedAt, data } });
  const share = (part) => 'x'.repeat(MAX_CACHE_CHARS * part);
  const list = { pages: [1, 2, 3, 4, 5], pageParams: [null, 'b', 'c', 'd', 'e'] };
  const queries = [
    read('old', 1, share(0.4)),
    read('new', 3, share(0.7)),
    read('huge', 4, share(2)),
    read('list', 2, list),
  ];
  const kept = JSON.parse(serializeNewest({ clientState: { queries } })).clientState.queries;
  expect(kept.map(({ queryKey }) => queryKey[0])).toEqual(['new', 'list']);
  expect(kept[1].state.data).toEqual({ pages: [1, 2, 3], pageParams: [null, 'b', 'c'] });
});

test.each([401, 403, 404, 511])('a %i page from somebody else is not the backend’s refusal', (status) => {
  const error = errorInAnswer({ status, headers: { 'content-type': 'text/html' }, data: '<h1>Sign in</h1>' });
  expect([error.kind, error.transient, error.needsSignIn]).toEqual(['intercepted', true, false]);
});
