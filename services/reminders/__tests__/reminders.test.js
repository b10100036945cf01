import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Linking, Platform } from 'react-native';
import { toast } from 'sonner-native';
import { ReminderSettings } from '@/components/planner/ReminderSettings';
import { ThemeProvider } from '@/context/ThemeProvider';
import { EMPTY_PLAN } from '@/domain/planner/plan';
import { notifyNow, onNotificationTap } from '@/services/notifications/notifications';
import { deleteItem, saveItems, usePlan } from '@/services/planner/planStore';
import { allowReminders, followReminders, useReminderPermission } from '../reminders';

const mockPhone = {};

// The library's own code runs; only the native modules under it are stood in for.
jest.mock('expo-notifications/build/DevicePushTokenAutoRegistration.fx', () => ({}));
jest.mock('expo-notifications/build/setNotificationChannelAsync', () => ({
  setNotificationChannelAsync: async () => null,
}));
jest.mock('expo-notifications/build/NotificationPermissionsModule', () => ({
  getPermissionsAsync: async () => mockPhone.permission,
  requestPermissionsAsync: async () => (mockPhone.permission = mockPhone.answer),
}));
jest.mock('expo-notifications/build/NotificationScheduler', () => ({
  getAllScheduledNotificationsAsync: async () => [...mockPhone.pending.values()],
  cancelScheduledNotificationAsync: async (identifier) => mockPhone.pending.delete(identifier),
  async scheduleNotificationAsync(identifier, content, trigger) {
    if (mockPhone.broken || trigger?.timestamp <= Date.now()) throw new Error('Failed to schedule');
    mockPhone.pending.set(identifier, { identifier, content, trigger });
  },
}));
jest.mock('expo-notifications/build/NotificationsEmitterModule', () => ({
  addListener: () => ({ remove() {} }),
  removeListeners() {},
  getLastNotificationResponse: () => mockPhone.tapped,
  clearLastNotificationResponse: () => (mockPhone.tapped = null),
}));
jest.mock('sonner-native', () => ({ toast: { error: jest.fn() } }));

// As Android 13 answers.
const NOT_ASKED = { status: 'denied', granted: false, canAskAgain: true };
const REFUSED = { ...NOT_ASKED, canAskAgain: false };
const GRANTED = { status: 'granted', granted: true, canAskAgain: true };

const gym = {
  id: 'gym',
  title: 'Gym',
  category: 'other',
  start: '2026-03-02T18:00',
  end: '2026-03-02T19:00',
  reminderMin: 30,
};
const settle = () => jest.advanceTimersByTimeAsync(0);
const pending = () =>
  [...mockPhone.pending.values()].map(({ content, trigger }) => [
    content.title,
    new Date(trigger.timestamp).toISOString(),
  ]);

async function after(change) {
  await change();
  await settle();
  return pending();
}

const returnToApp = () => AppState.addEventListener.mock.lastCall[1]('active');
let stop;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2026-03-02T12:00:00+08:00') });
  Object.assign(mockPhone, { permission: GRANTED, pending: new Map(), broken: false });
  await usePlan.ready;
  usePlan.setState(EMPTY_PLAN);
  stop = followReminders();
});

afterEach(() => {
  stop();
  Platform.OS = 'ios';
  jest.useRealTimers();
});

test('a reminder is set on campus time and follows edits, ticks and deletion', async () => {
  expect(await after(() => saveItems([gym]))).toEqual([['Gym', '2026-03-02T09:30:00.000Z']]);
  expect([...mockPhone.pending.values()][0]).toMatchObject({
    content: { body: 'Mon 2 Mar, 18:00–19:00', data: { url: '/planner?date=2026-03-02' } },
    trigger: { type: 'date', channelId: 'reminders' },
  });
  expect(await after(() => saveItems([{ ...gym, title: 'Swim', reminderMin: 0 }]))).toEqual([
    ['Swim', '2026-03-02T10:00:00.000Z'],
  ]);
  expect(await after(() => saveItems([{ ...gym, done: true }]))).toEqual([]);
  expect(await after(() => saveItems([gym]))).toHaveLength(1);
  expect(await after(() => deleteItem('gym'))).toEqual([]);
});

test('nothing is asked until a reminder is chosen, and a refusal is known until the settings change', async () => {
  Object.assign(mockPhone, { permission: NOT_ASKED, answer: REFUSED });
  expect(await after(() => saveItems([gym]))).toEqual([]);
  expect(useReminderPermission.getState()).toBe('undetermined');
  await allowReminders();
  expect(useReminderPermission.getState()).toBe('denied');

  mockPhone.permission = GRANTED;
  expect(await after(returnToApp)).toHaveLength(1);
  expect(useReminderPermission.getState()).toBe('granted');
});

test('the card in Me asks while Android would, and otherwise leads to its settings', async () => {
  Platform.OS = 'android';
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
  const press = (name) => act(() => after(() => fireEvent.press(screen.getByRole('button', { name }))));
  Object.assign(mockPhone, { permission: NOT_ASKED, answer: REFUSED });
  await after(returnToApp);
  render(<ReminderSettings />, { wrapper: ThemeProvider });
  await press('Allow notifications');
  expect(Linking.openSettings).not.toHaveBeenCalled();
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  mockPhone.permission = GRANTED;
  await act(() => after(returnToApp));
  expect(screen.getByText(/Alarms & reminders/)).toBeVisible();
});

test('a reminder that the system has yet to deliver survives opening the app, and is not raised twice', async () => {
  await after(() => saveItems([gym]));
  jest.setSystemTime(new Date('2026-03-02T17:35:00+08:00'));
  expect(await after(returnToApp)).toHaveLength(1);
  mockPhone.pending.clear();
  expect(await after(returnToApp)).toEqual([]);
  expect(toast.error).not.toHaveBeenCalled();
});

test('a failure is told, and the next return to the app mends it', async () => {
  mockPhone.broken = true;
  expect(await after(() => saveItems([gym]))).toEqual([]);
  expect(toast.error).toHaveBeenCalledWith(expect.stringContaining('could not be scheduled'));
  toast.error.mockClear();
  mockPhone.broken = false;
  expect(await after(returnToApp)).toHaveLength(1);
});

test('another channel’s notification is left alone, and a tap that launched the app opens its page once', async () => {
  await notifyNow({ id: 'lectures', name: 'Lectures' }, { id: '7', title: 'Comets', body: '', url: '/news/7' });
  returnToApp();
  await settle();
  const [request] = mockPhone.pending.values();
  mockPhone.tapped = { notification: { request } };
  const open = jest.fn();
  onNotificationTap(open)();
  onNotificationTap(open)();
  expect(open.mock.calls).toEqual([['/news/7']]);
});
