import campus from '@/campus.json';
import { classesOn } from '@/domain/timetable/classesOn';
import {
  asAccount,
  device,
  launch,
  newAccount,
  standIn,
  withDeviceAndBackend,
} from '@/services/backend/__tests__/device';
import firstFormat from './sharing.v1.json';

withDeviceAndBackend();

const SEMESTER = { name: 'Autumn', startMonday: '2026-09-07', weekCount: 20, bells: campus.bells };
const OPTICS = { name: 'Optics', type: 'lab', weekday: 2, startPeriod: 13, endPeriod: 14, weeks: [1] };

async function start() {
  const app = await launch();
  const { useSharing, useSyncError } = require('../sharingStore');
  const parts = [require('../shares'), require('../subscriptions'), require('../syncSharing')];
  const timetable = require('@/services/timetable/timetableStore');
  await app.storesReady();
  return Object.assign(
    { ...app, ...timetable, sharing: useSharing.getState, syncError: useSyncError.getState },
    ...parts,
  );
}

async function startSignedIn() {
  const [app, account] = [await start(), await newAccount()];
  await app.signIn(account.credentials);
  return { ...app, account };
}

async function ownerOfOneSemester() {
  const app = await startSignedIn();
  const semesterId = app.addSemester(SEMESTER);
  return { ...app, semesterId, share: () => app.shareSemester(app.useTimetable.getState().semesters[0]) };
}

async function subscriber() {
  const owner = await newAccount();
  const { code } = await asAccount(owner, 'post', '/shares', { semester: SEMESTER, sessions: [OPTICS] });
  const app = await startSignedIn();
  await app.subscribe(code);
  return { ...app, owner, code };
}

test('an edit made offline is uploaded after a restart', async () => {
  const app = await ownerOfOneSemester();
  await app.share();
  const sharedSessions = async () =>
    (await asAccount(app.account, 'get', `/shares/${app.sharing().shares[0].code}`)).sessions;
  app.saveSession(app.semesterId, OPTICS);
  await standIn.misbehave({ method: 'PUT', drop: true, times: 1 });
  await app.syncSharing();
  expect(await sharedSessions()).toEqual([]);
  await (await start()).syncSharing();
  expect(await sharedSessions()).toMatchObject([OPTICS]);
});

test('a code whose answer was lost is found again, so that it can be deactivated', async () => {
  const app = await ownerOfOneSemester();
  await standIn.misbehave({ method: 'POST', loseAnswer: true, times: 1 });
  await expect(app.share()).rejects.toMatchObject({ transient: true });
  await app.syncSharing();
  expect(app.sharing().shares).toMatchObject([{ semesterId: app.semesterId }]);
});

test('a failing backend does not end a subscription, but its owner leaving does, and the copy stays', async () => {
  const app = await subscriber();
  const copy = { sessions: [{ ...OPTICS, source: 'subscription' }] };
  await standIn.misbehave({ status: 503, times: 1 });
  await app.syncSharing();
  expect(app.syncError()).toMatchObject({ status: 503 });
  expect(app.sharing().subscriptions).toMatchObject([{ ended: false, semester: copy }]);
  await asAccount(app.owner, 'delete', '/account');
  await app.syncSharing();
  expect(app.syncError()).toBeNull();
  expect((await start()).sharing().subscriptions).toMatchObject([{ ended: true, semester: copy }]);
});

test('unsubscribing during a slow refresh is not undone by it', async () => {
  const app = await subscriber();
  await standIn.misbehave({ method: 'PUT', delayMs: 200 });
  const refreshing = app.syncSharing();
  await new Promise((resolve) => setTimeout(resolve, 50));
  await Promise.all([app.unsubscribe(app.code), refreshing]);
  expect(app.sharing()).toMatchObject({ subscriptions: [], leaving: [] });
});

test('codes and copies in the first stored format open whole', async () => {
  device.storage.set('campus.sharing', JSON.stringify(firstFormat));
  const { render, useSubscribedOverlays, sharing } = await start();
  const [{ semester, ended }] = render(useSubscribedOverlays).current;
  const classes = classesOn({ semesters: [semester], shifts: [] }, '2026-03-06');
  expect(classes).toMatchObject([{ session: { name: 'Rowing', location: 'Hall 2' }, start: '10:00', end: '11:40' }]);
  expect(ended).toBe(true);
  expect(sharing()).toMatchObject({ shares: [{ code: 'QFZB5K6Q' }], leaving: ['H6ESXSKF'] });
});
