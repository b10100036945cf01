import { distinct, groupsOf } from '../groupBy.js';
import { MAX_LENGTHS, MAX_MEETINGS } from '../schemas/elective.js';
import { ascending } from '../timetable/numbers.js';
import { isOneOff } from './datedMeetings.js';
import { spansIn } from './dateSpans.js';
import { meetingKey, offeringKey } from './offeringKey.js';
import { isUnreadTime } from './times.js';
import { codeKey, shortened } from './values.js';

const COURSE_FIELDS = ['code', 'name', 'altName', 'department', 'category', 'description', 'assessment'];

/** What most sections say. A tie goes by the text, so that the order of the rows does not matter. */
function commonest(values) {
  const groups = groupsOf(values.filter(Boolean), (value) => value);
  return groups.sort((a, b) => b.length - a.length || (a[0] < b[0] ? -1 : 1))[0]?.[0];
}

/** The rows of each section. */
export const sectionsOf = (rows) =>
  groupsOf(rows, ({ course, offering, section, firstRow }) =>
    section ? `${codeKey(course.code)} ${offering.term} ${section}` : firstRow,
  );

/** Bare hours name no day, and a section can be placed without its exam, so neither hides a meeting. */
function hidesMeeting({ timeText, meetings }) {
  if (!isUnreadTime({ timeText, meetings }) || !/\p{L}/u.test(timeText)) return false;
  const spans = spansIn(timeText);
  return spans.length === 0 || !spans.every(isOneOff);
}

/** Meetings at one time of the week are one, in all their weeks. */
const uniteWeeks = (meetings) =>
  groupsOf(meetings, (meeting) => meetingKey({ ...meeting, weeks: meeting.weeks.length > 0 })).map((group) => ({
    ...group[0],
    weeks: ascending(group.flatMap(({ weeks }) => weeks)),
  }));

/** The rows of one section, each with one of its meetings, make one offering. */
function joinMeetings(offerings) {
  if (offerings.length === 1) return offerings[0];
  const listOf = (field, separator) =>
    shortened([...new Set(offerings.map((one) => one[field]))].filter(Boolean).join(separator), MAX_LENGTHS[field]);
  // Part of a schedule would pass for all of it.
  const meetings = offerings.some(hidesMeeting) ? [] : uniteWeeks(offerings.flatMap((offering) => offering.meetings));
  return {
    term: offerings[0].term,
    teacher: listOf('teacher', ', '),
    location: listOf('location', ', '),
    timeText: listOf('timeText', '; '),
    meetings: meetings.length <= MAX_MEETINGS ? meetings : [],
  };
}

function offeringsOf(rows) {
  const offerings = sectionsOf(rows).map((section) => joinMeetings(section.map((row) => row.offering)));
  const saysSomething = ({ term, teacher, location, timeText }) => term || teacher || location || timeText;
  return distinct(offerings.filter(saysSomething), offeringKey);
}

function foldCourse(rows) {
  // A lab or tutorial of no credit goes with a section that has the course's, and that one describes the course.
  const credited = rows.filter(({ course }) => course.credit?.highest > 0);
  const leading = credited.length > 0 ? credited : rows;
  const valueOf = (field, sections) => commonest(sections.map(({ course }) => course[field]));
  const stated = COURSE_FIELDS.map((field) => [field, valueOf(field, leading) ?? valueOf(field, rows)]);
  const course = Object.fromEntries(stated.filter(([, value]) => value));
  const credits = leading.map((row) => row.course.credit).filter(Boolean);
  if (credits.length > 0) {
    const highest = Math.max(...credits.map((credit) => credit.highest));
    course.credit = Math.min(...credits.map(({ lowest }) => lowest));
    course.creditMax = highest > course.credit ? highest : null;
  }
  const otherName = rows.find((row) => row.course.name !== course.name);
  const aliases = distinct(
    rows.flatMap((row) => row.aliases),
    (alias) => JSON.stringify(alias),
  );
  return { course: { ...course, aliases, offerings: offeringsOf(rows) }, place: rows[0].place, otherName };
}

/**
 * One course for each code, with only the fields that the file fills. Its `aliases` are the codes and names that other
 * columns would have given it. `otherName` is a row that names it otherwise.
 */
export const foldSections = (rows) => groupsOf(rows, ({ course }) => codeKey(course.code)).map(foldCourse);
