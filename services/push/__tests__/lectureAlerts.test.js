import {
  asAccount,
  device,
  launch,
  newAccount,
  standIn,
  until,
  withDeviceAndBackend,
} from '@/services/backend/__tests__/device';
import firstFormat from './alerts.v1.json';

withDeviceAndBackend();

const mockPhone = {};

jest.mock('@/services/notifications/notifications', () => ({
  askNotificationPermission: async () => mockPhone.permission,
  notificationPermission: async () => mockPhone.permission,
  notifyNow: async (_channel, { title }) => mockPhone.shown.push(title),
}));
jest.mock('expo/src/environment/ExpoGo', () => ({ isRunningInExpoGo: () => false }));
jest.mock('expo-task-manager', () => ({
  defineTask: (name, task) => mockPhone.defined.set(name, task),
  isTaskDefined: (name) => mockPhone.defined.has(name),
  isTaskRegisteredAsync: async (name) => mockPhone.registered.has(name),
}));
jest.mock('expo-background-task/build/ExpoBackgroundTaskModule', () => ({
  getStatusAsync: async () => 2,
  registerTaskAsync: async (name) => mockPhone.registered.add(name),
  unregisterTaskAsync: async (name) => mockPhone.registered.delete(name),
}));

let admin;
beforeEach(async () => {
  admin ??= await newAccount('admin');
  Object.assign(mockPhone, { permission: 'granted', shown: [], registered: new Set() });
});

async function start() {
  mockPhone.defined = new Map();
  const app = await launch();
  const { useLectureAlerts } = require('../alertStore');
  return { ...app, ...require('../lectureAlerts'), alerts: useLectureAlerts.getState };
}

async function startWithAlertsOn() {
  const app = await start();
  await app.switchLectureAlerts(true);
  await until(() => mockPhone.registered.size === 1);
  return app;
}

async function publish(title) {
  const { id } = await asAccount(admin, 'post', '/admin/news', { category: 'lecture', title, body: 'Welcome' });
  await asAccount(admin, 'post', `/admin/news/${id}/publish`);
}

const runInBackground = () => Promise.all([...mockPhone.registered].map((name) => mockPhone.defined.get(name)()));

test('the background task shows each lecture since opting in once, across restarts and overlapping checks', async () => {
  await publish('Before');
  await startWithAlertsOn();
  await publish('First');
  await publish('Second');
  const app = await start();
  await Promise.all([runInBackground(), app.checkForLectures()]);
  await start();
  await publish('Third');
  await runInBackground();
  expect(mockPhone.shown).toEqual(['First', 'Second', 'Third']);
});

test('a lecture that a failed check missed comes with the next', async () => {
  await startWithAlertsOn();
  await publish('Late');
  await standIn.misbehave({ path: '/news', status: 500, times: 1 });
  await runInBackground();
  expect(mockPhone.shown).toEqual([]);
  await runInBackground();
  expect(mockPhone.shown).toEqual(['Late']);
});

test('without the backend, alerts stay off and say why', async () => {
  const app = await start();
  await standIn.misbehave({ drop: true });
  await app.switchLectureAlerts(true);
  expect(app.alerts()).toMatchObject({ enabled: false, problem: 'offline' });
  expect(mockPhone.registered.size).toBe(0);
});

test('taking the permission away turns alerts off, with the reason, and stops the task', async () => {
  const app = await startWithAlertsOn();
  mockPhone.permission = 'denied';
  await runInBackground();
  expect(app.alerts()).toMatchObject({ enabled: false, problem: 'denied' });
  await until(() => mockPhone.registered.size === 0);
});

test('alerts that were on in the first stored format stay on', async () => {
  device.storage.set('campus.lecture-alerts', JSON.stringify(firstFormat));
  await publish('After the update');
  const { alerts } = await start();
  await until(() => mockPhone.registered.size === 1);
  await runInBackground();
  expect(mockPhone.shown).toContain('After the update');
  expect(alerts().announced).toContain(firstFormat.state.announced[0]);
});
