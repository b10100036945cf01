import { meetingKey, offeringKey } from '../../domain/catalogue/offeringKey.js';
import { withoutRepeats } from '../../domain/catalogue/values.js';
import { groupBy } from '../../domain/groupBy.js';
import { offeringsMark } from '../electives/entered.js';

const GIST = {
  teacher: ({ teacher }) => withoutRepeats(teacher),
  location: ({ location }) => withoutRepeats(location),
  timeText: ({ timeText, meetings }) => [timeText, meetings.map(meetingKey)],
};

/**
 * Stored offerings that agree with the file stand for its own. They keep the ids that students' timetables know, and a
 * file without, say, a time column leaves the times alone.
 */
function completeOfferings(incoming, stored, fields) {
  const statedPart = (offering) => JSON.stringify(fields.map((field) => GIST[field](offering)));
  const agreeing = groupBy(stored, statedPart);
  return [...new Set(incoming.flatMap((offering) => agreeing.get(statedPart(offering)) ?? [offering]))];
}

function mergeOfferings(stored, course, offeringFields, record) {
  const terms = groupBy(stored.offerings, ({ term }) => term);
  const incoming = groupBy(course.offerings, ({ term }) => term);
  // Offerings with no term stand for every term, so they give way once a file names one.
  if (incoming.size > 0 && !incoming.has(null) && offeringFields.length > 0) incoming.set(null, []);
  for (const [term, stated] of incoming) {
    const before = terms.get(term) ?? [];
    const after = completeOfferings(stated, before, offeringFields);
    const [oldKeys, newKeys] = [before, after].map((offerings) => new Set(offerings.map(offeringKey)));
    const added = [...newKeys].filter((key) => !oldKeys.has(key)).length;
    const removed = [...oldKeys].filter((key) => !newKeys.has(key)).length;
    if (added + removed === 0) continue;
    if (record(offeringsMark(term), { field: 'offerings', term, added, removed })) terms.set(term, after);
  }
  return [...terms.values()].flat();
}

/**
 * A stored elective with what the file states of it. `changes` lists what that alters, and `kept` what it
 * would have altered had an administrator not entered it.
 */
export function mergeCourse(stored, course, offeringFields) {
  const [changes, kept] = [[], []];
  const record = (mark, difference) => {
    const isFree = !stored.entered.includes(mark);
    (isFree ? changes : kept).push(difference);
    return isFree;
  };
  const elective = { ...stored, offerings: mergeOfferings(stored, course, offeringFields, record) };
  const { aliases, offerings, place, ...stated } = course;
  for (const [field, to] of Object.entries({ archived: false, ...stated })) {
    if (to !== stored[field] && record(field, { field, from: stored[field], to })) elective[field] = to;
  }
  return { elective, changes, kept };
}
