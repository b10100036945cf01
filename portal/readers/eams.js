// 树维 EAMS, classic: a script that builds the grid from `new TaskActivity(…)` calls, or the grid that it built.
import { parseWeeks, weeksOfBits } from '../../domain/notation/weeks.js';
import { linesOf, withoutMarkup } from '../html/text.js';
import { MAX_FIELD_LENGTH } from '../limits.js';
import { bracketAt, stringsIn } from '../source/script.js';
import { otherCourses } from '../tables/courseList.js';
import { entriesOfCell } from '../tables/freeCell.js';
import { weekGrids } from '../tables/weekGrid.js';
import { unlistedIn } from '../timetable/tidy.js';

const EQUALS = '\\s{0,9}=\\s{0,9}';
const STATEMENT = [
  `\\bactTeachers${EQUALS}(?=\\[)|(?:new Task|\\.new)Activity\\s?(?=\\()`,
  `\\bindex${EQUALS}(?:(\\d+)\\s{0,9}\\*\\s{0,9}unitCount\\s{0,9}\\+\\s{0,9}(\\d+)|(\\d+)(?=;\\s{0,40}table))`,
  '\\b(\\w{1,30})\\s{0,9}(\\+?)=\\s{0,9}("[^"\\n]{0,200}")\\s?;',
].join('|');
// A lesson's code, and any summary of hours after it. A year or a span of years is part of the name.
const LESSON_CODE = /\s?[(（](?!\d{4}(?:-\d{4})?[)）])(?=[\w.()-]{0,40}\d{3})(?:\([\d-]+\))?[\w.-]{5,40}[)）].*$/;
const CANCELLED = '停课';

const courseName = (name) => name.slice(0, MAX_FIELD_LENGTH).replace(LESSON_CODE, '');

function activityOf(call, { teachers, variables, firstWeek }) {
  const literals = call.map((code) => (/^["']/.test(code) ? stringsIn(code).join('') : undefined));
  const values = call.map((code, index) => literals[index] ?? variables.get(code.replace(/^this\./, '')));
  const [, teacher = teachers, id = '', name = ''] = values;
  // The id repeats the lesson's code, which tells a short code from a year in the name.
  const code = /\(.+\)$/.exec(id)?.[0];
  // The room is the argument before the week bits. A class that was moved may have it in a later one.
  const bitsAt = values.findIndex((value, index) => index > 5 && /^[01]{8,}$/.test(value));
  const room =
    values[bitsAt - 1] || literals.slice(bitsAt + 1).findLast((value = '') => /\D/.test(value) && !/[:：]/.test(value));
  const text = [name, teacher, room].join(' ');
  // A later version packs its weeks into a number that counts from New Year, which needs the term's dates.
  if (bitsAt < 0) return { text };
  return {
    name: courseName(withoutMarkup(code ? name.split(code)[0] : name)),
    teacher,
    location: room,
    weeks: weeksOfBits(values[bitsAt], firstWeek),
    text,
  };
}

function scriptEntries(script) {
  // `marshalTable(2, …)` says that the second bit is week 1.
  const firstWeek = 2 - Number(/marshalTable\(\s?(\d+)/.exec(script)?.[1] ?? 2);
  const scope = { teachers: '', variables: new Map(), firstWeek };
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
      if (code.includes('Activity')) activities.push({ entry: activityOf(items, scope), slots: [] });
      else scope.teachers = items.map((item) => stringsIn(item.replace(/^[^]*?name["']?\s?:/, ''))[0]).join();
    }
  }
  return activities
    .filter(({ entry }) => entry.location !== CANCELLED)
    .flatMap(({ entry, slots }) =>
      slots.length > 0 ? slots.map((slot) => ({ ...entry, ...slot })) : [{ text: entry.text }],
    );
}

const WEEK_LIST = /^(?:[连单双第]?\d{1,2}(?!\d)(?:-\d{1,2}(?!\d))?周?(?:[单双]|\([单双]\))? ?){1,25}$/;

/** `(单1-15 18,room)`. Weeks and rooms may both have commas of their own. */
function renderedTime(line) {
  const inside = /^\((.*)\)$/.exec(line)?.[1] ?? '';
  // Some universities put the weeks in brackets, or only a space before the room.
  const parts = inside
    .replace(/^\[([^\]]*)\]/, '$1')
    .replace(/^([\d单双周 -]{1,80}) (?=[^\d单双,])/, '$1,')
    .split(',');
  const firstRoom = parts.findIndex((part) => !WEEK_LIST.test(part));
  const cut = firstRoom < 0 ? parts.length : firstRoom;
  return { weeks: parts.slice(0, cut).join(), location: parts.slice(cut).join() };
}

/** `name(code) (teacher)`, then the time. Other universities label each line. */
function renderedEntries(cell) {
  const lines = linesOf(cell.element).map((line) => line.slice(0, 200));
  const entries = [];
  let title = '';
  let isNewCourse = true;
  for (const line of lines) {
    const { weeks, location } = renderedTime(line);
    if (!weeks) title = isNewCourse ? line : `${title} ${line}`;
    else if (location !== CANCELLED) {
      const [, name = title, teacher] = /^(.*(?:\) ?| ))\(([^()]*)\)$/.exec(title) ?? [];
      const { weekday, periods } = cell;
      entries.push({ name, teacher, location, weekday, periods, weeks: parseWeeks(weeks), text: `${title} ${line}` });
    }
    isNewCourse = Boolean(weeks);
  }
  if (entries.length > 0 && !isNewCourse) entries.push({ text: title });
  const found = entries.length > 0 || lines.some((line) => line.includes(CANCELLED)) ? entries : entriesOfCell(cell);
  return found.map((entry) => ({ ...entry, name: courseName(entry.name ?? '') }));
}

function readHtml(page) {
  if (!/new (?:TaskActivity|CourseTable)\(|manualArrangeCourseTable/.test(page.text)) return null;
  const script = page.scripts.filter((code) => /new (?:TaskActivity|CourseTable)\(/.test(code)).join('\n');
  const [grid] = weekGrids(page);
  if (!script && !grid) return null;
  const timed = script ? scriptEntries(script) : grid.cells.flatMap(renderedEntries);
  const others = unlistedIn(timed, otherCourses(page));
  // Courses but neither script nor filled grid: the page was saved before the grid was drawn.
  if (!script && timed.length === 0 && others.length > 0) return {};
  return { entries: [...timed, ...others], bells: grid?.bells };
}

export const eams = { family: 'eams', readHtml };
