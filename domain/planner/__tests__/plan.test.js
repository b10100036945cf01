import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { planItemSchema, splitTaskSchema } from '../../schemas/planner.js';
import { inEnglish, validate } from '../../schemas/validate.js';
import { plusDays } from '../../time/dates.js';
import { range } from '../../timetable/numbers.js';
import { addTask, chunksOf, EMPTY_PLAN, putItems, removeItem, removeTask } from '../plan.js';
import { MAX_PENDING_REMINDERS, remindersToHold } from '../reminders.js';
import { calendarOf, item, MONDAY, session } from './arbitraries.js';

const chunks = [
  { start: `${MONDAY}T08:00`, end: `${MONDAY}T09:00` },
  { start: `${MONDAY}T14:00`, end: `${MONDAY}T15:00` },
];
const essay = { title: 'Essay', deadline: '2026-03-04T12:00', totalMin: 120, chunkMin: 60, reminderMin: 5, chunks };
const withEssay = () => addTask(putItems(EMPTY_PLAN, [item('lunch', '12:00', '13:00')]), essay, randomUUID);

test('order follows start within a day', () => {
  const plan = putItems(withEssay(), [item('lunch', '07:00', '07:30')]);
  const orders = plan.items.map(({ start, order }) => `${order} ${start.slice(11)}`);
  assert.deepEqual(orders.sort(), ['0 07:00', '1 08:00', '2 14:00']);
});

test('a task is done when its chunks are', () => {
  const plan = withEssay();
  const [first, second] = chunksOf(plan, plan.tasks[0].id);
  const half = putItems(plan, [{ ...first, done: true }]);
  const whole = putItems(half, [{ ...second, done: true }]);
  const states = [plan, half, whole, putItems(whole, [first]), removeItem(half, second.id)].map(
    ({ tasks }) => tasks[0].state,
  );
  assert.deepEqual(states, ['scheduled', 'scheduled', 'done', 'scheduled', 'done']);
});

test('a task and its chunks go together', () => {
  const plan = withEssay();
  const { id } = plan.tasks[0];
  const left = removeTask(plan, id);
  assert.deepEqual([left.tasks, left.items.map(({ title }) => title)], [[], ['lunch']]);
  assert.deepEqual(
    chunksOf(plan, id).reduce((rest, chunk) => removeItem(rest, chunk.id), plan),
    left,
  );
});

test('reminders are held for open items only, and reach back across midnight', () => {
  const items = [
    item('none', '15:00', '16:00'),
    item('done', '15:00', '16:00', { reminderMin: 5, done: true }),
    item('ended', '08:00', '09:00', { reminderMin: 5 }),
    item('night', '00:10', '01:00', { reminderMin: 30, date: '2026-03-03' }),
    item('late', '12:05', '13:00', { reminderMin: 10 }),
  ];
  const held = remindersToHold(items, `${MONDAY}T12:00`).map(({ item: { id }, at }) => `${id} ${at}`);
  assert.deepEqual(held, ['late 2026-03-02T11:55', 'night 2026-03-02T23:40']);
});

test('only the soonest reminders are held', () => {
  const items = range(1, 100).map((n) => item(`${n}`, '09:00', '10:00', { reminderMin: 0, date: plusDays(MONDAY, n) }));
  const held = remindersToHold(items.reverse(), `${MONDAY}T12:00`).map((reminder) => +reminder.item.id);
  assert.deepEqual(held, range(1, MAX_PENDING_REMINDERS));
});

const messages = (schema, input) =>
  Object.entries(validate(schema, input).problems ?? {}).map(([field, problem]) => `${field}: ${inEnglish(problem)}`);

test('an item may touch a class but not overlap it, and must end after it starts', () => {
  const schema = planItemSchema(calendarOf([session(1, 1, 2)]));
  const form = { title: 'Gym', category: 'other', date: MONDAY, start: '09:55', end: '10:30', reminderMin: null };
  assert.equal(validate(schema, form).value.start, `${MONDAY}T09:55`);
  assert.deepEqual(messages(schema, { ...form, start: '09:54' }), ['start: Overlaps a class']);
  assert.deepEqual(messages(schema, { ...form, start: '09:00', end: '09:00' }), [
    'end: The end must be after the start',
  ]);
  assert.deepEqual(messages(schema, { ...form, title: ' ', date: '' }), [
    'title: This is required',
    'date: Choose a date',
  ]);
});

test('a task needs a deadline within the coming year and chunks of 15 to 240 minutes', () => {
  const schema = splitTaskSchema(`${MONDAY}T12:00`);
  const form = { title: 'Essay', date: MONDAY, time: '18:00', totalMin: 90, chunkMin: 15, reminderMin: null };
  assert.equal(validate(schema, form).value.deadline, `${MONDAY}T18:00`);
  assert.deepEqual(messages(schema, { ...form, time: '12:00' }), ['date: This deadline has passed']);
  assert.deepEqual(messages(schema, { ...form, date: '2027-04-01' }), ['date: Choose a deadline within a year']);
  assert.deepEqual(messages(schema, { ...form, chunkMin: 14 }), ['chunkMin: Must be 15 or more']);
  assert.deepEqual(messages(schema, { ...form, chunkMin: 241 }), ['chunkMin: Must be 240 or less']);
});
