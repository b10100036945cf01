import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { applyImport } from '@/domain/import/applyImport';
import { carryOver } from '@/domain/import/carryOver';
import { destinationFor, isMondayInDoubt, termKeyRead } from '@/domain/import/destination';
import { USUAL_WEEKS } from '@/domain/timetable/limits';
import { termKeyOf } from '@/domain/timetable/semester';
import { formatTerm } from '@/helpers/format';
import { useCampus } from '@/services/campus/campusStore';
import { newId } from '@/services/newId';
import { emptySemester, useSemesters } from '@/services/timetable/timetableStore';

/** The semesters on offer, the likeliest first. One that `isNew` is not stored until the import is confirmed. */
function useDestinations(result, opened) {
  const semesters = useSemesters();
  const [blank] = useState(() => ({
    ...emptySemester({ name: '', startMonday: opened.startMonday, weekCount: USUAL_WEEKS, bells: opened.bells }),
    isNew: true,
  }));
  const [likeliestId] = useState(() => destinationFor(result, opened, semesters)?.id);
  return [...new Set([semesters.find(({ id }) => id === likeliestId) ?? blank, opened])];
}

/** A semester that becomes another term's is named for it, also where the portal gives only a code or a first Monday. */
function namedTerm(t, result, semester) {
  const key = termKeyRead(result);
  const isUnnamed = (result.term?.name ?? key) === key;
  return key && key !== semester.termKey && isUnnamed ? { ...result.term, name: formatTerm(t, key) } : result.term;
}

/** What confirming would do, as the student's choices in the preview change it. */
export function useImportPlan(result, opened) {
  const { t } = useTranslation();
  const campusBells = useCampus().bells;
  const destinations = useDestinations(result, opened);
  const [destinationId, setDestinationId] = useState(null);
  const [chosenMonday, setChosenMonday] = useState(null);
  const [choices, setChoices] = useState({});
  const destination = destinations.find(({ id }) => id === destinationId) ?? destinations[0];
  const carried = useMemo(() => carryOver(result, destination, newId), [result, destination]);

  const plan = useMemo(() => {
    const { isNew, ...stored } = destination;
    const asksForMonday = isMondayInDoubt(result, stored);
    const startMonday = asksForMonday ? chosenMonday : result.startMonday;
    const termKey = termKeyRead(result) ?? (startMonday && termKeyOf(startMonday));
    const name = termKey ? formatTerm(t, termKey) : t('timetable.semester.add');
    const before = isNew
      ? { ...stored, name, termKey: termKey ?? stored.termKey, startMonday: startMonday ?? stored.startMonday }
      : stored;
    const rows = carried.map((row, index) => {
      // Ids of what was read depend on the destination, and its places in the list do not.
      const key = row.isGone ? row.entry.id : index;
      const { type = row.entry.type, leftOut = row.leftOut } = choices[key] ?? {};
      return { ...row, key, leftOut, entry: { ...row.entry, type } };
    });
    const term = namedTerm(t, result, before);
    const after = applyImport({ semester: before, result: { ...result, term, startMonday }, rows, campusBells });
    const lacksMonday = Boolean(isNew) && !startMonday;
    return { before, after, rows, asksForMonday, lacksMonday };
  }, [t, result, destination, chosenMonday, carried, choices, campusBells]);

  function chooseDestination(id) {
    setDestinationId(id);
    setChosenMonday(null);
  }

  const choose = (key, choice) => setChoices((made) => ({ ...made, [key]: { ...made[key], ...choice } }));
  return { ...plan, destinations, chooseDestination, setChosenMonday, choose };
}
