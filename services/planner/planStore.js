import { MAX_ITEMS } from '@/domain/planner/limits';
import { addTask, EMPTY_PLAN, putItems, removeBefore, removeItem, removeTask } from '@/domain/planner/plan';
import { storedPlan } from '@/domain/schemas/planner';
import { getNow } from '@/services/campus/now';
import { newId } from '@/services/newId';
import { createStore } from '@/services/storage/createStore';
import { getCalendar } from '@/services/timetable/calendar';

export const usePlan = createStore({ name: 'planner', initial: EMPTY_PLAN, schema: storedPlan });

export const usePlanItems = () => usePlan((plan) => plan.items);

/** All that decides which time is free, as it stands now. */
export const getSchedule = () => ({ calendar: getCalendar(), items: usePlan.getState().items, now: getNow() });

export const hasRoomFor = (count) => usePlan.getState().items.length + count <= MAX_ITEMS;

/** Adds the items that have no id, and replaces the others. */
export function saveItems(items) {
  const identified = items.map((item) => ({ id: newId(), ...item }));
  usePlan.setState((plan) => putItems(plan, identified));
}

export const deleteItem = (id) => usePlan.setState((plan) => removeItem(plan, id));

export const deleteItemsBefore = (date) => usePlan.setState((plan) => removeBefore(plan, date));

export const acceptProposal = (proposal) => usePlan.setState((plan) => addTask(plan, proposal, newId));

export const deleteTask = (id) => usePlan.setState((plan) => removeTask(plan, id));
