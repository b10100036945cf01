// The script that builds 树维 EAMS's grid: `new TaskActivity(…)` calls, or in later versions `table.newActivity(…)`.
import { weeksOfBits } from '../../domain/notation/weeks.js';
import { daysBetween, isCalendarDate, weekdayOf } from '../../domain/time/dates.js';
import { withoutMarkup } from '../html/text.js';
import { MAX_FIELD_LENGTH } from '../limits.js';
import { bracketAt, stringsIn } from '../source/script.js';
import { bellOf, clockSpanOf } from '../timetable/bells.js';
import { firstMondayFromStart } from '../timetable/calendar.js';
import { periodsFrom } from '../timetable/entries.js';

const EQUALS = '\\s{0,9}=\\s{0,9}';
const STATEMENT = [
  `\\bactTeachers${EQUALS}(?=\\[)|(?:new TaskActivity|\\.newActivity|\\.addActivityBy(?:Time|Unit))\\s?(?=\\()`,
  `\\bindex${EQUALS}(?:(\\d+)\\s{0,9}\\*\\s{0,9}unitCount\\s{0,9}\\+\\s{0,9}(\\d+)|(\\d+)(?=;\\s{0,40}table))`,
  '\\b(\\w{1,30})\\s{0,9}(\\+?)=\\s{0,9}("[^"\\n]{0,200}")\\s?;',
].join('|');
// A lesson's code, and any summary of hours after it. A year or a span of years is part of the name.
const LESSON_CODE = /\s?[(（](?!\d{4}(?:-\d{4})?[)）])(?=[\w.()-]{0,40}\d{3})(?:\([\d-]+\))?[\w.-]{5,40}[)）].*$/;
const CLASS_NUMBER = /\((?=[\w.-]{0,20}\d\d)[\w.-]{2,20}\)$/;
const DATED_TABLE = /new CourseTable\(\s?['"]([\d-]{10})['"],([\d\s,[\]]{0,600})/;
export const CANCELLED = '停课';

export const courseName = (name) => name.slice(0, MAX_FIELD_LENGTH).replace(LESSON_CODE, '');

/** An argument's text: a known variable, then any strings added to it. A joined list of teachers adds nothing. */
function valueOf(code, variables) {
  const sum = code.replace(/\b\w{1,30}\.join\(.{0,5}?\)/g, '');
  const variable = /^(?:this\.)?(\w+)/.exec(sum)?.[1];
  if (variable && !variables.has(variable)) return undefined;
  return (variables.get(variable) ?? '') + stringsIn(sum).join('');
}

/** The later call gives a date, then a number whose bit 1 is the week of that date. The newest has no ids. */
function datedActivityOf(call, values, termStart) {
  const dateAt = values.findIndex(isCalendarDate);
  const [title = '', teacher, location] = dateAt === 3 ? values : [values[3], values[1], values[5]];
  const text = [title, teacher, location].join(' ');
  if (dateAt < 0 || !termStart) return { text };
  const bits = [...Number(call[dateAt + 1]).toString(2)].reverse().join('');
  const weeks = weeksOfBits(bits, Math.floor(daysBetween(termStart, values[dateAt]) / 7));
  const name = CLASS_NUMBER.test(title) ? title.replace(CLASS_NUMBER, '') : courseName(title);
  return { name, teacher, location, weeks, text };
}

function activityOf(call, { teachers, variables, firstWeek, termStart }) {
  const values = call.map((code) => valueOf(code, variables));
  const [, , id = '', name = ''] = values;
  const teacher = values[1] || teachers;
  // The id repeats the lesson's code, which tells a short code from a year in the name.
  const code = /\(.+\)$/.exec(id)?.[0];
  // The room is the argument before the week bits. A class that was moved may have it in a later one.
  const bitsAt = values.findIndex((value, index) => index > 5 && /^[01]{8,}$/.test(value));
  if (bitsAt < 0) return datedActivityOf(call, values, termStart);
  const isLaterRoom = (value, index) =>
    index > bitsAt && /^["']/.test(call[index]) && /\D/.test(value) && !/[:：]/.test(value);
  const room = values[bitsAt - 1] || values.findLast(isLaterRoom);
  return {
    name: courseName(withoutMarkup(code ? name.split(code)[0] : name)),
    teacher,
    location: room,
    weeks: weeksOfBits(values[bitsAt], firstWeek),
    text: [name, teacher, room].join(' '),
  };
}

const slotOf = (code, [, weekday, from, to]) => ({
  weekday: Number(weekday),
  ...(code.includes('Time') ? { clock: clockSpanOf(from, to) } : { periods: periodsFrom(from, to) }),
});

function entriesOf(script, termStart) {
  // `marshalTable(2, …)` says that the second bit is week 1.
  const firstWeek = 2 - Number(/marshalTable\(\s?(\d+)/.exec(script)?.[1] ?? 2);
  const scope = { teachers: '', variables: new Map(), firstWeek, termStart };
  const activities = [];
  const unitCount = Number(/unitCount\s{0,9}=\s{0,9}(\d+)/.exec(script)?.[1]);
  const addSlot = (day, unit) => activities.at(-1)?.slots.push({ weekday: day + 1, periods: [unit + 1] });
  const statement = new RegExp(STATEMENT, 'g');
  for (let match; (match = statement.exec(script));) {
    const [code, day, unit, index, variable, appends, literal] = match;
    if (day) addSlot(Number(day), Number(unit));
    else if (index) addSlot(Math.floor(index / unitCount), index % unitCount);
    else if (variable) {
      const before = appends ? (scope.variables.get(variable) ?? '') : '';
      scope.variables.set(variable, (before + stringsIn(literal)[0]).slice(0, MAX_FIELD_LENGTH));
    } else {
      const { items, end } = bracketAt(script, statement.lastIndex);
      statement.lastIndex = end;
      if (code.includes('addActivity')) activities.at(-1)?.slots.push(slotOf(code, items));
      else if (code.includes('Activity')) activities.push({ entry: activityOf(items, scope), slots: [] });
      else scope.teachers = items.map((item) => stringsIn(item.replace(/^[^]*?name["']?\s?:/, ''))[0]).join();
    }
  }
  return activities
    .filter(({ entry }) => entry.location !== CANCELLED)
    .flatMap(({ entry, slots }) =>
      slots.length > 0 ? slots.map((slot) => ({ ...entry, ...slot })) : [{ text: entry.text }],
    );
}

/** `{ entries, bells, startMonday }`. Only later versions give the term's first day and each period's times. */
export function readScript(script) {
  const [, date, units = ''] = DATED_TABLE.exec(script) ?? [];
  const termStart = isCalendarDate(date) && date;
  const opensWeek = termStart && [1, 7].includes(weekdayOf(termStart));
  return {
    entries: entriesOf(script, termStart),
    bells: Array.from(units.matchAll(/(\d+),\s?(\d+)/g), ([, start, end], index) => bellOf(index + 1, start, end)),
    startMonday: opensWeek ? firstMondayFromStart(termStart, 1) : null,
  };
}
