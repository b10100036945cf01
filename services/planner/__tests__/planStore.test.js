import { itemsOn } from '@/domain/planner/dayPlan';
import { MAX_ITEMS, MAX_TITLE_LENGTH } from '@/domain/planner/limits';
import { tasksOn } from '@/domain/planner/plan';
import { range } from '@/domain/timetable/numbers';
// As the first release wrote it. Every later release must open this file unchanged.
import firstFormat from './plan.v1.json';

const KEY = 'campus.planner';

async function launchWith(stored) {
  jest.resetModules();
  const storage = require('@react-native-async-storage/async-storage');
  await storage.setItem(KEY, JSON.stringify(stored));
  const planner = require('../planStore');
  await planner.usePlan.ready;
  return { storage, ...planner };
}

test('a plan in the first stored format opens, can be edited, and opens again', async () => {
  const first = await launchWith(firstFormat);
  const { items } = first.usePlan.getState();
  expect(itemsOn(items, '2026-03-02').map(({ title }) => title)).toEqual(['Lab report', '合唱团排练']);
  first.saveItems([{ ...itemsOn(items, '2026-03-03')[0], done: true }]);
  await first.usePlan.saved();

  const second = await launchWith(JSON.parse(await first.storage.getItem(KEY)));
  const plan = second.usePlan.getState();
  expect(tasksOn(plan, '2026-03-04')).toMatchObject([
    { title: 'Lab report', state: 'done', doneCount: 2, chunkCount: 2 },
  ]);
  expect(tasksOn(plan, '2026-03-05')).toEqual([]);
});

test('a full plan with the longest titles fits one Android row, and clearing the past makes room', async () => {
  const { storage, usePlan, acceptProposal, hasRoomFor, deleteItemsBefore } = await launchWith(firstFormat);
  const chunks = range(4, MAX_ITEMS).map(() => ({ start: '2026-03-03T09:00', end: '2026-03-03T09:15' }));
  acceptProposal({ title: '论'.repeat(MAX_TITLE_LENGTH), deadline: '2026-03-04T22:00', reminderMin: 1440, chunks });
  await usePlan.saved();
  expect(Buffer.byteLength(await storage.getItem(KEY))).toBeLessThan(2_000_000);
  expect(hasRoomFor(1)).toBe(false);
  deleteItemsBefore('2026-03-03');
  expect([hasRoomFor(2), hasRoomFor(3)]).toEqual([true, false]);
});
