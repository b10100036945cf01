import { createStore } from '@/services/storage/createStore';

/** The make-up days in force. */
export const useShifts = createStore({ name: 'shifts', initial: { shifts: [] } });
