import campus from '@/campus.json';
import firstFormat from './snapshot.v1.json';

const course = (name, weekday, startPeriod, location) => ({
  ...{ name, type: 'theory', weekday, location },
  ...{ startPeriod, endPeriod: startPeriod + 1, weeks: [1, 2, 3] },
});
const sessions = [
  course('Optics', 1, 1, 'Hall 2'),
  course('Algebra', 1, 5, 'Room 101'),
  course('Pottery', 2, 3, 'Studio'),
  course('Rowing', 5, 7, ''),
];
const calendar = {
  semesters: [{ startMonday: '2026-03-02', weekCount: 20, bells: campus.bells, sessions, unscheduled: [] }],
  shifts: [{ fromDate: '2026-03-13', toDate: '2026-03-15' }],
};

const mockDevice = { storage: new Map(), drawn: [], onHomeScreen: [] };

// Storage outlives `jest.resetModules`, as it outlives a process.
jest.mock('@react-native-async-storage/async-storage', () => ({
  getItem: async (key) => mockDevice.storage.get(key) ?? null,
  setItem: async (key, value) => void mockDevice.storage.set(key, value),
}));
jest.mock('react-native-android-widget', () => jest.requireActual('react-native-android-widget/src'));
jest.mock('react-native-android-widget/src/AndroidWidget', () => ({
  AndroidWidget: {
    drawWidgetById: (trees, name) => mockDevice.drawn.push({ name, ...trees }),
    getWidgetInfo: async (name) => mockDevice.onHomeScreen.filter(({ widgetName }) => widgetName === name),
  },
}));

const setCampusTime = (moment) => jest.setSystemTime(new Date(`${moment}:00+08:00`));
const nodesOf = (tree) => [tree, ...tree.children.flatMap(nodesOf)];
const textsOf = (tree) => nodesOf(tree).flatMap(({ props }) => props.text ?? []);

function snapshotOf(source, language = 'en') {
  const { i18next } = require('@/services/language');
  const fields = { calendar: source, today: '2026-03-02', timeZone: 'Asia/Shanghai', t: i18next.getFixedT(language) };
  return require('@/services/widgets/buildSnapshot').buildSnapshot(fields);
}

async function openAppThenClose(source, language) {
  await require('../homeScreen.android').publishSnapshot(snapshotOf(source, language));
  await require('@/services/storage/createStore').saveAllStores();
}

/** Runs the library's headless task in a fresh process, as Android does. */
async function wake(widgetName, moment, { widgetAction = 'WIDGET_UPDATE', height = 200 } = {}) {
  jest.resetModules();
  setCampusTime(moment);
  const register = jest.spyOn(require('react-native').AppRegistry, 'registerHeadlessTask').mockImplementation();
  jest.spyOn(require('react-native').PixelRatio, 'getFontScale').mockReturnValue(1);
  require('../homeScreen.android').registerWidgets();
  const [[, provideTask]] = register.mock.calls;
  mockDevice.drawn = [];
  await provideTask()({ widgetName, widgetAction, widgetId: 1, width: 320, height });
  return mockDevice.drawn[0];
}

const shown = async (...when) => textsOf((await wake(...when)).light);

beforeEach(() => {
  jest.resetModules();
  jest.useFakeTimers({ advanceTimers: true });
  Object.assign(mockDevice, { storage: new Map(), drawn: [], onHomeScreen: [] });
  globalThis.fetch = globalThis.XMLHttpRequest = jest.fn(() => {
    throw new Error('Airplane mode');
  });
});

afterEach(() => jest.useRealTimers());

test('acceptance 8: with no network, a week after the app was closed, widgets turn the day at campus midnight', async () => {
  await openAppThenClose(calendar);
  expect(await shown('Courses', '2026-03-09T23:59')).toEqual([
    ...['Today · 03-09', 'Optics', '08:00 · Hall 2', 'Algebra', '13:30 · Room 101'],
    ...['Tomorrow · 03-10', 'Pottery', '10:00 · Studio'],
  ]);
  expect(await shown('Courses', '2026-03-10T00:01')).toEqual([
    ...['Today · 03-10', 'Pottery', '10:00 · Studio'],
    ...['Tomorrow · 03-11', 'No classes tomorrow'],
  ]);
  expect(await shown('TodayClasses', '2026-03-11T00:00')).toEqual(['Today · 03-11', 'No classes today']);
  expect(fetch).not.toHaveBeenCalled();
});

test('the next class moves on as classes end, and follows a make-up day', async () => {
  await openAppThenClose(calendar);
  const next = async (moment) => (await shown('NextClass', moment)).slice(1);
  expect(await next('2026-03-09T09:39')).toEqual(['Optics', 'Today 08:00–09:40', 'Hall 2 · Theory']);
  expect(await next('2026-03-09T16:00')).toEqual(['Pottery', 'Tomorrow 10:00–11:40', 'Studio · Theory']);
  expect(await next('2026-03-13T08:00')).toEqual(['Rowing', 'Sun 15:30–17:10', 'Theory']);
  expect(await shown('NextClass', '2026-03-13T08:00')).toContain('Next class · 03-15');
  expect(await next('2026-04-01T08:00')).toEqual(['No classes coming up']);
});

test('a low widget counts the classes that it cannot show, and drops those that are over', async () => {
  await openAppThenClose(calendar, 'zh');
  expect(await shown('TodayClasses', '2026-03-02T07:00', { height: 90 })).toEqual([
    '今天 · 03-02  +1',
    'Optics',
    '08:00 · Hall 2',
  ]);
  expect(await shown('TodayClasses', '2026-03-02T12:00', { height: 90 })).toEqual([
    '今天 · 03-02',
    'Algebra',
    '13:30 · Room 101',
  ]);
});

test.each(['NextClass', 'TodayClasses', 'Courses'])(
  '%s opens the app, speaks, and differs in the dark only by colour',
  async (name) => {
    await openAppThenClose(calendar);
    const { light, dark } = await wake(name, '2026-03-02T07:00', { widgetAction: 'WIDGET_ADDED' });
    const uncoloured = (tree) => JSON.stringify(tree).replace(/#[\dA-F]{6}\b/g, '');
    expect(light.props).toMatchObject({
      clickAction: 'OPEN_APP',
      accessibilityLabel: expect.stringContaining('Optics'),
    });
    expect(uncoloured(dark)).toBe(uncoloured(light));
    expect(dark.props.backgroundColor).not.toBe(light.props.backgroundColor);
  },
);

test('before there is a timetable, a widget asks for the app to be opened', async () => {
  const prompt = ['Open the app to set up your timetable'];
  expect(await shown('Courses', '2026-03-02T07:00')).toEqual(prompt);
  await openAppThenClose({ semesters: [], shifts: [] });
  expect(await shown('NextClass', '2026-03-02T07:00')).toEqual(prompt);
});

test('an edit redraws the widgets that are on the home screen', async () => {
  setCampusTime('2026-03-02T07:00');
  mockDevice.onHomeScreen = [{ widgetName: 'NextClass', widgetId: 7, width: 160, height: 160 }];
  await openAppThenClose({ ...calendar, shifts: [{ fromDate: '2026-03-02', toDate: null }] });
  expect(mockDevice.drawn.map(({ name, light }) => [name, textsOf(light)[1]])).toEqual([['NextClass', 'Pottery']]);
});

test('iOS gets a snapshot with every field that the extension decodes, in the shared group', async () => {
  const native = { setString: jest.fn(), reloadWidget: jest.fn() };
  globalThis.expo.modules.ExtensionStorage = native;
  const entitlements = { 'com.apple.security.application-groups': ['group.edu.test'] };
  jest.doMock('expo-constants', () => ({ expoConfig: { ios: { entitlements } } }));
  await require('../homeScreen.ios').publishSnapshot(snapshotOf(calendar));

  const [[key, json, group]] = native.setString.mock.calls;
  const swift = require('node:fs').readFileSync('targets/widgets/Snapshot.swift', 'utf8');
  const fieldsOf = (source) => [...source.matchAll(/let (\w+):/g)].map(([, field]) => field).sort();
  const [, lesson, words, top] = swift.match(/struct Lesson(.*?)struct Words(.*?)}(.*?)static func/s);
  const snapshot = JSON.parse(json);
  expect(swift).toContain(`string(forKey: "${key}")`);
  expect(group).toBe('group.edu.test');
  expect(Object.keys(snapshot).sort()).toEqual(fieldsOf(top));
  expect(Object.keys(snapshot.words).sort()).toEqual(fieldsOf(words));
  expect(Object.keys(snapshot.days['2026-03-02'][0]).sort()).toEqual(fieldsOf(lesson));
  expect(native.reloadWidget).toHaveBeenCalled();
});

test('a snapshot in the first stored format is drawn before the updated app has been opened', async () => {
  mockDevice.storage.set('campus.widgets', JSON.stringify(firstFormat));
  expect(await shown('TodayClasses', '2026-03-06T07:00')).toEqual(['Today · 03-06', '光学', '10:00 · Hall 2']);
});
