import { useMemo } from 'react';
import { useShifts } from './shiftStore';
import { useSemesters, useTimetable } from './timetableStore';

/** The `{ semesters, shifts }` that `classesOn` takes. */
export const getCalendar = () => ({
  semesters: useTimetable.getState().semesters,
  shifts: useShifts.getState().shifts,
});

export function useCalendar() {
  const semesters = useSemesters();
  const shifts = useShifts((state) => state.shifts);
  return useMemo(() => ({ semesters, shifts }), [semesters, shifts]);
}
