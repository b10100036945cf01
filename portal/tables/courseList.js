// A table with a row for each course or meeting.
import { scanTimes } from '../../domain/notation/meetings.js';
import { parsePeriods } from '../../domain/notation/periods.js';
import { parseWeekday } from '../../domain/notation/weekday.js';
import { parseWeeks, weeksOfWord, weeksPicked } from '../../domain/notation/weeks.js';
import { squeeze } from '../html/text.js';
import { bounded, budget, MAX_ENTRIES } from '../limits.js';
import { entriesAt, periodsFrom, statesNothing } from '../timetable/entries.js';
import { roomIn } from '../timetable/tidy.js';
import { typeOfHeading, typeOfWord } from '../timetable/types.js';
import { readColumns } from './columns.js';
import { cellText, headedTables } from './layOut.js';
import { weekGrids } from './weekGrid.js';

const COURSE_FIELDS = ['name', 'type', 'teacher'];
const NUMBER_FIELDS = /period|week/i;
const MOST_MEETINGS = 20;
const PARITY = /(?<!单)双|单(?!双)|odd|even/;
const OTHER_DATE = /\d-[A-Z][a-z]{2}\b|\b[A-Z][a-z]{2}-\d|\d\/\d+\/\d/;

/** Spreadsheets turn 3 into 3.0 and the range 1-16 into a date. Only the Chinese form of that date can be undone. */
const asTyped = (text) => text.replace(/^(\d+)(?:\.0+|E\+00)$/, '$1').replace(/^(\d+)月(\d+)日$/, '$1-$2');

function valueOf(field, cell) {
  return NUMBER_FIELDS.test(field) ? asTyped(cellText(cell)) : cellText(cell);
}

function periodsOfRow(row) {
  const periods = parsePeriods(row.periods || row.startPeriod);
  // A 大节 says where a class starts, and the count how long it runs.
  if (periods.length !== 1 && !(/大节/.test(row.periods) && row.periodCount && periods.length === 2)) return periods;
  const [first] = periods;
  const last = row.endPeriod ? parsePeriods(row.endPeriod).at(-1) : first + (parseInt(row.periodCount, 10) || 1) - 1;
  return periodsFrom(first, last);
}

function entriesOfRow(row, text, tableType) {
  const weeksText = row.weeks || (row.startWeek ? `${row.startWeek}-${row.endWeek || row.startWeek}` : '');
  const inPeriods = scanTimes(row.periods ?? '').find((time) => time.weekday);
  const parity = PARITY.exec(`${row.parity} ${row.weekday} ${row.periods}`)?.[0];
  const assumedWeeks = weeksOfWord(weeksText);
  const weeksAssumed = assumedWeeks.length > 0;
  const entry = {
    name: row.name,
    type: typeOfWord(row.type) ?? tableType,
    // 青果 writes the weekday before the periods: `一[1-2节]`.
    weekday: parseWeekday(row.weekday) ?? inPeriods?.weekday,
    periods: inPeriods?.periods ?? periodsOfRow(row),
    weeksAssumed,
    weeks: weeksPicked(weeksAssumed ? assumedWeeks : parseWeeks(weeksText.replaceAll('\n', ',')), parity),
    location: roomIn(row.building, row.location),
    teacher: row.teacher?.replaceAll('\n', ','),
    text,
  };
  const isMisread =
    OTHER_DATE.test(`${weeksText} ${row.periods}`) ||
    (!entry.weekday && !statesNothing(row.weekday)) ||
    (entry.weeks.length === 0 && !statesNothing(weeksText)) ||
    (entry.periods.length === 0 && !statesNothing(row.periods));
  if (isMisread) return [{ text }];
  const isComplete = entry.weekday && entry.periods.length > 0 && entry.weeks.length > 0;
  // A practice course's time may be only dates or words, and the course is still worth keeping.
  const isUntimed =
    (entry.type === 'practice' || entry.weeks.length > 0) && !/[节周:]|星期/.test(row.time) && !parseWeekday(row.time);
  if (isComplete || statesNothing(row.time) || (isUntimed && !entry.weekday)) return [entry];
  return withOwnRooms(entriesAt(row.time, entry), row);
}

/** A row that lists as many rooms as meetings gives each meeting its own. */
function withOwnRooms(entries, { location = '' }) {
  const rooms = location.split(/[;；\n]/).filter((room, index, all) => room || index < all.length - 1);
  if (rooms.length !== entries.length || rooms.length < 2) return entries;
  return entries.map((entry, index) => ({ ...entry, location: rooms[index] }));
}

/** A row for each weekday that a row names. Where they have a line each, so may the other columns. */
function rowsByWeekday(row) {
  const lines = row.weekday?.split('\n') ?? [];
  if (lines.length > 1 && lines.length <= MOST_MEETINGS && lines.every(parseWeekday)) {
    const lineOf = (text = '', index) => (text.split('\n').length === lines.length ? text.split('\n')[index] : text);
    const own = (index) => Object.entries(row).map(([field, text]) => [field, lineOf(text, index)]);
    return lines.map((_, index) => ({ ...Object.fromEntries(own(index)), name: row.name }));
  }
  const days = row.weekday?.length > 2 ? scanTimes(row.weekday).filter((time) => time.weekday) : [];
  return days.length > 1 && days.length <= MOST_MEETINGS
    ? days.map(({ weekday, parity = '' }) => ({ parity, ...row, weekday: `${weekday}` }))
    : [row];
}

function readList({ header: { columns, headings }, slots, firstRow, heading }, countEntries) {
  const type =
    typeOfHeading(heading) ?? (headings.some((text) => /^实验(项目|名称|地点|房间)/.test(text)) ? 'lab' : null);
  const nameHeading = cellText(slots[firstRow - 1]?.[columns.name]);
  const fields = Object.entries(columns);
  const entries = [];
  let course = {};
  for (const cells of bounded(slots.slice(firstRow))) {
    const nameCell = cells[columns.name];
    if (nameCell?.columnSpan > 2 || (nameHeading && cellText(nameCell) === nameHeading)) continue;
    const row = Object.fromEntries(fields.map(([field, column]) => [field, valueOf(field, cells[column])]));
    const text = squeeze(Object.values(row).join(' '));
    if (statesNothing(text) || /^(?:[合总小]计|total)[:：]?$/i.test(row.name)) continue;
    // A row with no name goes on with the course above it.
    if (row.name) course = row;
    else for (const field of COURSE_FIELDS) row[field] ||= course[field];
    // Beside no time of day, a 周数 of 2 is how long the course lasts.
    if (headings[columns.weeks] === '周数' && /^[\d.]+周?$/.test(row.weeks) && !row.weekday && !row.time)
      row.weeks = '';
    const found = cells.length > 1 ? rowsByWeekday(row).flatMap((own) => entriesOfRow(own, text, type)) : [{ text }];
    countEntries(found.length);
    entries.push(...found);
  }
  const isTimed = ['weekday', 'time', 'weeks', 'startWeek'].some((field) => field in columns);
  return { entries, headings, isTimed };
}

/**
 * The page's course lists, as `{ entries, headings, isTimed }`. A list that is not timed has no column for when
 * a course meets: it may be a list of grades.
 */
export function courseLists(page) {
  if (page.lists) return page.lists;
  const countEntries = budget(MAX_ENTRIES, 'tooMany');
  const grids = new Set(weekGrids(page).map((grid) => grid.element));
  const others = page.tables.filter((table) => !grids.has(table.element));
  page.lists = headedTables(others, readColumns).map((table) => readList(table, countEntries));
  return page.lists;
}

export const timedEntries = (page) => courseLists(page).flatMap((list) => (list.isTimed ? list.entries : []));

/** The courses listed beside a product's grid. A table of rescheduled classes only explains what the grid shows. */
export const otherCourses = (page) =>
  courseLists(page)
    .filter((list) => !list.headings.some((heading) => /^(?:原上课|调[前后]|成绩)/.test(heading)))
    .flatMap((list) => list.entries.map((entry) => ({ ...entry, mayRepeat: !entry.weeks?.length })));
