import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { applyImport } from '@/domain/import/applyImport';
import { carryOver } from '@/domain/import/carryOver';
import { destinationFor, termKeyRead } from '@/domain/import/destination';
import { entriesOf } from '@/domain/timetable/entries';
import { USUAL_WEEKS } from '@/domain/timetable/limits';
import { formatTerm } from '@/helpers/format';
import { useCampus } from '@/services/campus/campusStore';
import { newId } from '@/services/newId';
import { emptySemester, useTimetable } from '@/services/timetable/timetableStore';

function destinationsFor(t, result, opened) {
  const found = destinationFor(result, opened, useTimetable.getState().semesters);
  if (found === opened) return [opened];
  if (found) return [found, opened];
  const name = formatTerm(t, termKeyRead(result));
  const made = emptySemester({ name, startMonday: opened.startMonday, weekCount: USUAL_WEEKS, bells: opened.bells });
  return [{ ...made, isNew: true }, opened];
}

/** What confirming would do, as the student's choices in the preview change it. */
export function useImportPlan(result, opened) {
  const { t } = useTranslation();
  const campusBells = useCampus().bells;
  const [destinations] = useState(() => destinationsFor(t, result, opened));
  const [destination, setDestination] = useState(destinations[0]);
  const [chosenMonday, setChosenMonday] = useState(null);
  const [choices, setChoices] = useState({});
  const carried = useMemo(() => carryOver(entriesOf(result), destination, newId), [result, destination]);

  const plan = useMemo(() => {
    const { isNew, ...stored } = destination;
    const asksForMonday = Boolean(isNew) && !result.startMonday;
    const before = asksForMonday && chosenMonday ? { ...stored, startMonday: chosenMonday } : stored;
    const rows = carried.rows.map((row, index) => {
      const { type = row.entry.type, leftOut = row.leftOut } = choices[index] ?? {};
      return { ...row, index, leftOut, entry: { ...row.entry, type } };
    });
    const after = applyImport({ semester: before, result, rows, removed: carried.removed, campusBells });
    return { before, after, rows, removed: carried.removed, asksForMonday };
  }, [result, destination, chosenMonday, carried, choices, campusBells]);

  const choose = (index, choice) => setChoices((made) => ({ ...made, [index]: { ...made[index], ...choice } }));
  return { ...plan, destinations, destination, setDestination, chosenMonday, setChosenMonday, choose };
}
