import {
  asAccount,
  device,
  launch,
  newAccount,
  standIn,
  until,
  withDeviceAndBackend,
} from '@/services/backend/__tests__/device';

withDeviceAndBackend();

const everythingStored = () => [...device.storage.values()].join();

async function signedInApp() {
  const account = await newAccount();
  const app = await launch();
  await app.signIn(account.credentials);
  await app.saveAllStores();
  return { account, app, token: app.useSession.getState().token };
}

test('a session outlasts a restart, with its token only in the secure store', async () => {
  const { account, token } = await signedInApp();
  expect(await (await launch()).backend.get('/account')).toMatchObject({ id: account.user.id });
  expect([...device.keychain.values()].join()).toContain(token);
  expect(everythingStored()).not.toContain(token);
  expect(everythingStored()).not.toContain(account.password);
});

test('a token that the keychain kept through a reinstall is removed, not used', async () => {
  await signedInApp();
  device.storage.clear();
  expect((await launch()).signedInUser()).toBeNull();
  expect(device.keychain.size).toBe(0);
});

test('a secure store that fails costs only a sign-in at the next start', async () => {
  const warning = jest.spyOn(console, 'warn').mockImplementation(() => {});
  device.keychainFails = true;
  const { account, app } = await signedInApp();
  expect(await app.backend.get('/account')).toMatchObject({ id: account.user.id });
  expect((await launch()).signedInUser()).toBeNull();
  warning.mockRestore();
});

test('a wrong password is not taken for an ended session', async () => {
  const { account, app } = await signedInApp();
  await expect(app.signIn({ ...account.credentials, password: 'not this one' })).rejects.toMatchObject({ status: 401 });
  expect(app.signedInUser().id).toBe(account.user.id);
});

test('a late 401 for an earlier session leaves the new one alone', async () => {
  const { account, app } = await signedInApp();
  await standIn.misbehave({ path: '/account', status: 401, delayMs: 300, times: 1 });
  const late = app.backend.get('/account').catch((error) => error.status);
  await app.beginSession(account);
  expect([await late, app.signedInUser().id]).toEqual([401, account.user.id]);
});

const isRevoked = (token) =>
  asAccount({ token }, 'get', '/account').then(
    () => false,
    (error) => error.status === 401,
  );

test('signing out revokes the token', async () => {
  const { app, token } = await signedInApp();
  await app.signOut();
  await until(() => isRevoked(token));
  expect(device.keychain.size).toBe(0);
});

test.each([
  ['a restart', launch],
  ['the network’s return', (app) => app.changeNetwork()],
])('signing out offline leaves no token on the device, and revokes it after %s', async (_, goOnline) => {
  const { app, token } = await signedInApp();
  await standIn.misbehave({ path: '/auth/signout', drop: true });
  await app.signOut();
  await app.saveAllStores();
  expect([device.keychain.size, everythingStored().includes(token), await isRevoked(token)]).toEqual([0, false, false]);
  await goOnline(app);
  await until(() => isRevoked(token));
  await until(() => device.storage.get('campus.revocations').includes('[]'));
});

test('a draft typed while signed out goes in front of the account’s own, and neither is lost', async () => {
  const { app, account } = await signedInApp();
  app.saveDraft('feedback', { text: 'Older' });
  await app.signOut();
  app.saveDraft('feedback', { text: 'Newer' });
  await app.signIn(account.credentials);
  expect(app.readDraft('feedback').values.text).toBe('Newer');
  app.discardDraft('feedback');
  expect(app.readDraft('feedback').values.text).toBe('Older');
});

test('a draft follows its writer through sign-in, and is hidden from whoever comes next', async () => {
  const [writer, next] = [await newAccount(), await newAccount()];
  const app = await launch();
  app.saveDraft('feedback', { text: 'Mine' });
  await app.signIn(writer.credentials);
  expect(app.readDraft('feedback').values.text).toBe('Mine');
  await app.signOut();
  expect(app.readDraft('feedback')).toBeUndefined();
  await app.signIn(next.credentials);
  expect(app.readDraft('feedback')).toBeUndefined();
  await app.signIn(writer.credentials);
  expect(app.readDraft('feedback').values.text).toBe('Mine');
});

describe('deleting the account', () => {
  async function appWithData() {
    const { app, account } = await signedInApp();
    app.createStore({ name: 'notes', initial: {} }).setState({ note: 'Own data' });
    app.saveDraft('feedback', { text: 'Unsent words' });
    await app.saveAllStores();
    return { app, account };
  }

  test.each([
    [false, true],
    [true, false],
  ])('with wipeDevice %s removes its drafts, and own data staying is %s', async (wipeDevice, stays) => {
    const { app, account } = await appWithData();
    await app.deleteAccount({ wipeDevice });
    await app.saveAllStores();
    expect(everythingStored().includes('Own data')).toBe(stays);
    expect(everythingStored()).not.toMatch(new RegExp(`Unsent words|${account.user.username}`));
    await expect(app.signIn(account.credentials)).rejects.toMatchObject({ status: 401 });
  });

  test('touches nothing when a Wi-Fi page answers 200 in the backend’s place', async () => {
    const { app } = await appWithData();
    await standIn.misbehave({ wifiPage: true });
    await expect(app.deleteAccount({ wipeDevice: true })).rejects.toMatchObject({ kind: 'intercepted' });
    expect(app.signedInUser()).not.toBeNull();
    expect(everythingStored()).toMatch(/Own data/);
    expect(everythingStored()).toMatch(/Unsent words/);
  });
});
