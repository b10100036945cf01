import { randomUUID } from 'node:crypto';
import { asAccount, device, launch, newAccount, standIn, until, withDeviceAndBackend } from './device';

withDeviceAndBackend();

function feedback(text = `Dark mode please ${randomUUID()}`) {
  const id = randomUUID();
  const request = { method: 'post', path: '/feedback', body: { id, text } };
  return { key: `feedback/${id}`, title: 'Feedback', request, draft: { key: 'feedback', values: { text } } };
}

async function timesReceived({ request }) {
  const inbox = await asAccount(await newAccount('admin'), 'get', '/admin/feedback?limit=100');
  return inbox.items.filter(({ text }) => text === request.body.text).length;
}

async function signedInApp() {
  const account = await newAccount();
  const app = await launch();
  await app.signIn(account.credentials);
  return { account, app };
}

const queued = (app) => app.useQueueStore.getState().items;

test('a send that arrives leaves neither a queue item nor a draft', async () => {
  const { app } = await signedInApp();
  const item = feedback();
  app.saveDraft('feedback', item.draft.values);
  expect(await app.send(item)).toMatchObject({ outcome: 'sent', answer: item.request.body });
  expect([queued(app), app.readDraft('feedback'), await timesReceived(item)]).toEqual([[], undefined, 1]);
});

test.each([
  ['unreachable', { drop: true }],
  ['unreachable', { loseAnswer: true }],
  ['intercepted', { wifiPage: true }],
  ['timeout', { status: 408 }],
  ['busy', { status: 429 }],
  ['server', { status: 500 }],
])('a send that ends %s (%j) waits, and arrives once after a restart', async (kind, fault) => {
  const { app } = await signedInApp();
  const item = feedback();
  await standIn.misbehave({ path: '/feedback', ...fault });
  expect(await app.send(item)).toMatchObject({ outcome: 'waiting', error: { kind } });
  await standIn.behave();

  const restarted = await launch();
  await until(() => queued(restarted).length === 0);
  expect(await timesReceived(item)).toBe(1);
});

test('a waiting send goes when the network changes, and its outcome is announced', async () => {
  const { app } = await signedInApp();
  await standIn.misbehave({ path: '/feedback', drop: true, times: 1 });
  await app.send(feedback());
  const announced = new Promise(app.onLateOutcome);
  app.changeNetwork();
  expect(await announced).toMatchObject({ title: 'Feedback', outcome: 'sent' });
});

test('retries back off, doubling up to five minutes', async () => {
  const { app } = await signedInApp();
  await standIn.misbehave({ path: '/feedback', status: 503 });
  jest.spyOn(Math, 'random').mockReturnValue(0);
  const timers = jest.spyOn(globalThis, 'setTimeout');
  const item = feedback();
  await app.send(item);
  for (let again = 0; again < 7; again += 1) await app.flushQueue();
  const retries = timers.mock.calls.filter(([callback]) => String(callback).includes('tryAgain'));
  jest.restoreAllMocks();
  expect(retries.map(([, delay]) => delay / 1000)).toEqual([5, 10, 20, 40, 80, 160, 300, 300]);

  await standIn.behave();
  await retries.at(-1)[0]();
  expect(await timesReceived(item)).toBe(1);
});

test.each([400, 403, 410])('a %i drops the send and gives its text back as a draft', async (status) => {
  const { app } = await signedInApp();
  const item = feedback();
  await standIn.misbehave({ path: '/feedback', status });
  expect(await app.send(item)).toMatchObject({ outcome: 'refused' });

  const restarted = await launch();
  expect(queued(restarted)).toEqual([]);
  expect(restarted.readDraft('feedback')).toMatchObject({ values: item.draft.values, refusal: { status } });
});

test('a late refusal does not overwrite what was typed since, and neither text is lost', async () => {
  const { app } = await signedInApp();
  await standIn.misbehave({ path: '/feedback', drop: true, times: 1 });
  await standIn.misbehave({ path: '/feedback', status: 400 });
  await app.send(feedback('First'));
  app.saveDraft('feedback', { text: 'Second' });
  await app.flushQueue();
  expect(app.readDraft('feedback').values.text).toBe('Second');
  app.discardDraft('feedback');
  expect(app.readDraft('feedback').values.text).toBe('First');
});

test('after a 401 the send waits for its own account, and no other sends or sees it', async () => {
  const { app, account } = await signedInApp();
  const askedToSignIn = jest.fn();
  app.onSignInNeeded(askedToSignIn);
  await asAccount(app.useSession.getState(), 'post', '/auth/signout');
  const item = feedback();
  expect(await app.send(item)).toMatchObject({ outcome: 'waiting' });
  expect([askedToSignIn.mock.calls.length, app.signedInUser(), device.keychain.size]).toEqual([1, null, 0]);

  await app.signIn((await newAccount()).credentials);
  await app.flushQueue();
  expect(await timesReceived(item)).toBe(0);
  expect(app.render(() => app.useWaiting()).current).toEqual([]);
  app.testing.cleanup();

  await app.signIn(account.credentials);
  await until(() => queued(app).length === 0);
  expect(await timesReceived(item)).toBe(1);
});

test('a slow older version cannot overtake the one that replaced it', async () => {
  const { app } = await signedInApp();
  const choose = (lectureAlerts) =>
    app.send({
      key: 'alerts',
      request: { method: 'patch', path: '/account', body: { lectureAlerts } },
      draft: { key: 'alerts' },
    });
  await standIn.misbehave({ method: 'PATCH', delayMs: 400, times: 1 });
  const older = choose(false);
  await new Promise((resolve) => setTimeout(resolve, 50));
  await Promise.all([older, choose(true)]);
  expect(await app.backend.get('/account')).toMatchObject({ lectureAlerts: true });
});

test('on a full device the text stays as a draft until it has arrived', async () => {
  const { app } = await signedInApp();
  const item = feedback();
  app.saveDraft('feedback', item.draft.values);
  await app.saveAllStores();
  device.capacity = 0;
  await standIn.misbehave({ path: '/feedback', drop: true });
  await app.send(item);
  expect((await launch()).readDraft('feedback').values).toEqual(item.draft.values);
});
