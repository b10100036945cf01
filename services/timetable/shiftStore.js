import { createStore } from '@/services/storage/createStore';

/** The make-up days in force, and the mark from which to ask the backend for changes. */
export const useShifts = createStore({ name: 'shifts', initial: { shifts: [], since: null } });
