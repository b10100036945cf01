// A plan is `{ items, tasks }`. Every edit gives a new plan in which `order` follows `start` within each day,
// a task is done exactly when all its chunks are, and no task is left without chunks.
import { datePart } from '../time/clock.js';
import { itemsOn } from './dayPlan.js';

export const EMPTY_PLAN = { items: [], tasks: [] };

function renumber(items, dates) {
  const touched = items.filter((item) => dates.has(datePart(item.start)));
  const untouched = items.filter((item) => !dates.has(datePart(item.start)));
  const renumbered = [...dates].flatMap((date) => itemsOn(touched, date).map((item, order) => ({ ...item, order })));
  return [...untouched, ...renumbered];
}

function withTaskStates(items, tasks) {
  const states = new Map();
  for (const { parentTaskId, done } of items) {
    if (states.get(parentTaskId) !== 'scheduled') states.set(parentTaskId, done ? 'done' : 'scheduled');
  }
  return {
    items,
    tasks: tasks.filter(({ id }) => states.has(id)).map((task) => ({ ...task, state: states.get(task.id) })),
  };
}

/** Adds items, or replaces those that have their ids. */
export function putItems({ items, tasks }, changed) {
  const ids = new Set(changed.map(({ id }) => id));
  const fresh = changed.map((item) => ({ parentTaskId: null, done: false, order: items.length, ...item }));
  const dates = new Set(changed.map(({ start }) => datePart(start)));
  return withTaskStates(renumber([...items.filter(({ id }) => !ids.has(id)), ...fresh], dates), tasks);
}

const without = ({ items, tasks }, isRemoved) =>
  withTaskStates(
    items.filter((item) => !isRemoved(item)),
    tasks,
  );

export const removeItem = (plan, id) => without(plan, (item) => item.id === id);

export const removeTask = (plan, id) => without(plan, (item) => item.parentTaskId === id);

export const removeBefore = (plan, date) => without(plan, (item) => item.start < date);

/** Accepts a proposal: the task joins the plan, with a study item for each chunk. */
export function addTask({ items, tasks }, { chunks, reminderMin, ...fields }, newId) {
  const task = { id: newId(), ...fields };
  const shared = { title: task.title, category: 'study', reminderMin, parentTaskId: task.id };
  return putItems(
    { items, tasks: [...tasks, task] },
    chunks.map((chunk) => ({ id: newId(), ...shared, ...chunk })),
  );
}

export const chunksOf = ({ items }, taskId) => items.filter((item) => item.parentTaskId === taskId);

/** Where an item stands among its task's chunks, as `{ number, count }`. */
export function placeInTask(plan, { parentTaskId, start }) {
  const chunks = chunksOf(plan, parentTaskId);
  return { number: chunks.filter((chunk) => chunk.start < start).length + 1, count: chunks.length };
}

/** The tasks that are not yet due on a date or have a chunk on it, soonest first, with their chunks counted. */
export function tasksOn(plan, date) {
  const worked = new Set(itemsOn(plan.items, date).map(({ parentTaskId }) => parentTaskId));
  return plan.tasks
    .filter((task) => task.deadline >= date || worked.has(task.id))
    .sort((a, b) => (a.deadline < b.deadline ? -1 : 1))
    .map((task) => {
      const chunks = chunksOf(plan, task.id);
      return { ...task, chunkCount: chunks.length, doneCount: chunks.filter(({ done }) => done).length };
    });
}
