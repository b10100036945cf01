// A mapping gives each field the indexes of the columns that hold it.
import { say } from '../schemas/validate.js';
import { findCode } from './codeColumns.js';
import { columnIndex } from './columns.js';
import { datesOfCell } from './dateSpans.js';
import { headingFinder, IMPORT_FIELDS } from './headings.js';
import { ImportRefused } from './ImportRefused.js';
import { like, mostly } from './mostly.js';
import { unnumbered, withRepeats } from './repeats.js';
import { courseInSection } from './sectionCodes.js';
import { readDatedMeetings } from './times.js';
import { splitCodeAndName } from './values.js';
import { readWeekdays } from './weekdays.js';

const SAMPLE_ROWS = 200;
const WORKING_DAYS = 5;

const sampleOf = (rows) => rows.filter((_, index) => index % Math.ceil(rows.length / SAMPLE_ROWS) === 0);

const isBareDate = (cell) => datesOfCell(cell) === cell.replace(/[ T]0?0:00(:00)?$/, '');
const isClock = like(/^\d\d?:\d\d(:\d\d)? ?([ap]m)?$/i);

// Where no heading names these, their cells still give them away.
const TELLTALES = {
  name: splitCodeAndName,
  time: (cell) => readDatedMeetings(cell).length > 0,
  weekday: (cell, heading) =>
    (/day/i.test(heading) || /^(星期|周).$|^[a-z]{3,6}day$/i.test(cell)) && readWeekdays(cell).length > 0,
  weeks: like(/^第?\d{1,2}-[\d,-]{1,40}周/),
  start: (cell, heading) => /start|begin|开始/i.test(heading) && isClock(cell),
  end: (cell, heading) => /end|finish|结束/i.test(heading) && isClock(cell),
};
const NOT_A_CLASS = /考|exam|final|office/i;

const REPEATABLE = ['teacher', 'location', 'time', 'weekday', 'periods', 'periodCount', 'weeks', 'start', 'end'];

const FACULTY = /faculty|school|arts|science|engineering|studies|business|law|medicine/i;
const MOST_FACULTIES = 30;

/** Some headings mean one thing here and another there. Their cells, and the other columns, decide. */
function settleDoubts(single, find, { columns, rows }) {
  const move = (from, to) => Object.assign(single, { [to]: single[from], [from]: undefined });
  if (single.teacher === undefined && /^faculty$/i.test(unnumbered(columns[single.department]))) {
    const names = rows.map(({ cells }) => cells[single.department]).filter(Boolean);
    const isOfPeople = new Set(names).size > Math.min(MOST_FACULTIES, names.length / 2);
    if (
      isOfPeople &&
      !mostly(rows, single.department, like(FACULTY)) &&
      !mostly(rows, single.department, like(/^[A-Z]{2,5}$/))
    )
      move('department', 'teacher');
  }
  // Some universities call a course a subject, and its number is no department.
  const isNumber = single.department === find('subject') && mostly(rows, single.department, like(/^\d/));
  if (isNumber) single.department = undefined;
  // jszc is a teacher with their title in one portal, and the last week in another.
  if (mostly(rows, single.teacher, like(/^\d\d?$/))) single.teacher = undefined;
  single.teacher ??= find('person');
  // 节 is often put into English as "section".
  const hasPeriodRanges = mostly(rows, single.section, like(/^(\d{1,2}-\d{1,2};?)+$/));
  if (single.periods === undefined && single.weekday !== undefined && hasPeriodRanges) move('section', 'periods');
  // 节数 is the periods themselves, unless another column says where they start.
  if (single.periods === single.periodCount) {
    single[find('firstPeriod') === undefined ? 'periodCount' : 'periods'] = undefined;
  }
  if (find('lastPeriod') !== undefined) single.periodCount = undefined;
  // xq is a term only beside a year. Elsewhere it is a campus or a weekday.
  const termNumber = find('termNumber');
  if (find('year') !== undefined && mostly(rows, termNumber, like(/^[1-3]$/))) single.term ??= termNumber;
}

/** A first date with no last one says only when a course starts. `Start` and `End` may hold dates and not times. */
function takeDates(single, find, rows) {
  const ends = ['start', 'end'].map((field) => {
    const index = single[field];
    if (!mostly(sampleOf(rows), index, isBareDate)) return undefined;
    single[field] = undefined;
    return index;
  });
  const pair = [['firstDate', 'lastDate'].map(find), ends].find((indexes) => !indexes.includes(undefined));
  // Only the rows of exams may have a date, and a sample of all the rows could miss them.
  const filled = sampleOf(rows.filter(({ cells }) => cells[single.dates]));
  return pair ?? (mostly(filled, single.dates, datesOfCell) ? [single.dates] : []);
}

export function recognise({ columns, rows }) {
  const find = headingFinder(columns);
  const sample = sampleOf(rows);
  const single = Object.fromEntries(IMPORT_FIELDS.filter((field) => field !== 'days').map((f) => [f, find(f)]));
  settleDoubts(single, find, { columns, rows: sample });
  const dates = takeDates(single, find, rows);
  single.dates = dates[0];
  for (const [field, isTelltale] of Object.entries(TELLTALES)) {
    const isFree = (index) => !Object.values(single).includes(index) && !NOT_A_CLASS.test(columns[index]);
    single[field] ??= [...columns.keys()].find(
      (index) => isFree(index) && mostly(sample, index, (cell) => isTelltale(cell, columns[index])),
    );
  }
  const wholeOrParts = (field, first, last) =>
    single[field] === undefined && find(first) !== undefined ? [first, last].map(find) : [single[field]];
  const code = findCode(find, single.name, { columns, rows: sample });
  const days = [...columns.keys()].filter((index) => readWeekdays(columns[index]).length === 1);
  const mapping = {
    ...Object.fromEntries(Object.entries(single).map(([field, index]) => [field, [index]])),
    code: code[0] === undefined && courseInSection(rows, single.section, single.name) ? [single.section] : code,
    term: single.term === undefined ? [] : [find('year'), single.term],
    // An export from a web page can hold the caption of a link in place of the section's number.
    section: mostly(sample, single.section, like(/\w/)) ? [single.section] : [],
    location: [find('building'), single.location],
    periods: wholeOrParts('periods', 'firstPeriod', 'lastPeriod'),
    weeks: [...wholeOrParts('weeks', 'firstWeek', 'lastWeek'), find('parity')],
    dates,
    days: days.length >= WORKING_DAYS ? days : [],
  };
  for (const field of REPEATABLE) mapping[field] = withRepeats(columns, mapping[field]);
  return mapping;
}

/** `Subject+Number` names two columns, unless one column has that very name. Nothing names none. */
function namedColumns(columns, text) {
  if (text === '') return [];
  return (columns.includes(text) ? [text] : text.split('+')).map((name) => columnIndex(columns, name.trim()));
}

/** The recognised columns, overridden by `chosen`, which gives a field's columns by name. */
export function mapColumns(table, chosen) {
  const mapping = recognise(table);
  for (const [field, text] of Object.entries(chosen)) {
    if (!IMPORT_FIELDS.includes(field)) {
      throw new ImportRefused(say('There is no such field'), `${field} (${IMPORT_FIELDS.join(', ')})`);
    }
    mapping[field] = namedColumns(table.columns, text);
  }
  const found = IMPORT_FIELDS.map((field) => [field, mapping[field].filter((index) => index !== undefined)]);
  return Object.fromEntries(found.filter(([, indexes]) => indexes.length > 0));
}
