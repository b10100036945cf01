import campus from '@/campus.json';
import { plusDays } from '@/domain/time/dates';
import { classesOn } from '@/domain/timetable/classesOn';
import {
  asAccount,
  device,
  launch,
  newAccount,
  standIn,
  withDeviceAndBackend,
} from '@/services/backend/__tests__/device';
import firstFormat from './shifts.v1.json';

withDeviceAndBackend();

// Week 1.
const [MON, TUE, WED, FRI] = ['2026-09-07', '2026-09-08', '2026-09-09', '2026-09-11'];
const session = (name, weekday, weeks = [1, 2]) => ({ name, weekday, weeks, startPeriod: 1, endPeriod: 2 });
const SEMESTER = {
  startMonday: MON,
  weekCount: 2,
  bells: campus.bells,
  sessions: [
    session('Monday', 1),
    session('Tuesday', 2),
    session('Wednesday', 3),
    session('Odd', 5, [1]),
    session('Even', 5, [2]),
  ],
};

let admin;
let published;
beforeEach(async () => {
  admin ??= await newAccount('admin');
  published = [];
});
afterEach(() => withdrawAll());

async function publish(fromDate, toDate) {
  published.push(await asAccount(admin, 'post', '/admin/shifts', { fromDate, toDate }));
}

async function withdrawAll() {
  for (const { id } of published.splice(0)) await asAccount(admin, 'delete', `/admin/shifts/${id}`);
}

/** Opens the app, and gives the names of the classes that it then shows on each date. */
async function classesAfterOpening(...dates) {
  await launch();
  await require('../syncShifts').syncShifts();
  const { shifts } = require('@/services/timetable/shiftStore').useShifts.getState();
  return dates.map((date) => classesOn({ semesters: [SEMESTER], shifts }, date).map(({ session }) => session.name));
}

test('two days swap', async () => {
  await publish(MON, TUE);
  await publish(TUE, MON);
  expect(await classesAfterOpening(MON, TUE)).toEqual([['Tuesday'], ['Monday']]);
});

test('in a chain each day moves one step', async () => {
  await publish(MON, TUE);
  await publish(TUE, WED);
  expect(await classesAfterOpening(MON, TUE, WED)).toEqual([[], ['Monday'], ['Tuesday']]);
});

test("a day moved into an even week brings its own odd week's classes", async () => {
  await publish(FRI, '2026-09-20');
  expect(await classesAfterOpening(FRI, '2026-09-18', '2026-09-20')).toEqual([[], ['Even'], ['Odd']]);
});

test('a withdrawn shift holds while the backend cannot be heard, and then goes', async () => {
  await publish(MON, TUE);
  await classesAfterOpening();
  await withdrawAll();
  await standIn.misbehave({ path: '/shifts', wifiPage: true });
  expect(await classesAfterOpening(MON, TUE)).toEqual([[], ['Monday']]);
  await standIn.behave();
  expect(await classesAfterOpening(MON, TUE)).toEqual([['Monday'], ['Tuesday']]);
});

test('shifts past the first page arrive too', async () => {
  for (let day = 0; day < 100; day++) await publish(plusDays('2020-01-01', day), null);
  await publish(MON, null);
  expect(await classesAfterOpening(MON)).toEqual([[]]);
});

test('shifts in the first stored format hold with no backend', async () => {
  device.storage.set('campus.shifts', JSON.stringify(firstFormat));
  await standIn.misbehave({ path: '/shifts', wifiPage: true });
  expect(await classesAfterOpening(MON, FRI, '2026-09-13')).toEqual([[], [], ['Odd']]);
});
