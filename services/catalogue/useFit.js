import { useMemo } from 'react';
import { createFitChecker } from '@/domain/electives/fit';
import { semesterToFit, without } from '@/domain/electives/offerings';
import { useToday } from '@/services/campus/now';
import { useSemesters } from '@/services/timetable/timetableStore';
import { useCatalogue } from './useCatalogue';

const NO_CATALOGUE = { listed: [] };

/** The semester that electives are fitted to, and its checker. Both are undefined without a timetable. */
export function useFit() {
  const index = useCatalogue()?.index ?? NO_CATALOGUE;
  const semesters = useSemesters();
  const today = useToday();
  const semester = useMemo(() => semesterToFit(semesters, index, today), [semesters, index, today]);
  return useMemo(() => ({ semester, checker: semester && createFitChecker(semester) }), [semester]);
}

/** For trying one elective's offerings: `rest` is the semester without that course, and `checker` checks against it. */
export function useFitFor(elective) {
  const { semester } = useFit();
  return useMemo(() => {
    const rest = semester && without(semester, elective);
    return { semester, rest, checker: rest && createFitChecker(rest) };
  }, [semester, elective]);
}
