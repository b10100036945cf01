// Puts catalogue offerings into the student's timetable. Such sessions count as manual, so a re-import keeps them.
import { newId } from '@/services/newId';
import { deleteEntry, saveSession } from '@/services/timetable/timetableStore';

export const addedSessions = (semester, elective) =>
  semester.sessions.filter((session) => session.electiveId === elective.id);

/** Makes `sessions` all that the semester has of this elective. Gives a function that undoes it. */
export function replaceSessions(semester, elective, offering, sessions) {
  const swap = (out, into) => {
    for (const session of out) deleteEntry(semester.id, session.id);
    for (const session of into) saveSession(semester.id, session);
  };
  const before = addedSessions(semester, elective);
  const after = sessions.map((session) => ({
    ...session,
    id: newId(),
    electiveId: elective.id,
    offeringId: offering.id,
  }));
  swap(before, after);
  return () => swap(after, before);
}
