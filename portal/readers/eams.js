// 树维 EAMS, classic: a script that builds the grid from `new TaskActivity(…)` calls, or the grid that it built.
import { parseWeeks, weeksOfBits } from '../../domain/notation/weeks.js';
import { linesOf } from '../html/text.js';
import { MAX_FIELD_LENGTH } from '../limits.js';
import { bracketAt, stringsIn } from '../source/script.js';
import { courseLists } from '../tables/courseList.js';
import { entriesOfCell } from '../tables/freeCell.js';
import { weekGrids } from '../tables/weekGrid.js';
import { tidyName } from '../timetable/tidy.js';

const STATEMENT =
  /\bactTeachers\s{0,9}=\s{0,9}(?=\[)|new TaskActivity\s?(?=\()|\bindex\s{0,9}=\s{0,9}(\d+)\s{0,9}\*\s{0,9}unitCount\s{0,9}\+\s{0,9}(\d+)|\b(\w{1,30})\s{0,9}(\+?)=\s{0,9}("[^"\n]{0,200}")\s?;/g;
const LESSON_CODE = /\s?[(（](?=[\w.-]{0,40}\d{3})[\w.-]{5,40}[)）].*$/;
const CANCELLED = '停课';

const courseName = (name) => name.replace(LESSON_CODE, '');

function activityOf(call, { teachers, variables, firstWeek }) {
  const values = call.map((code) => (/^["']/.test(code) ? stringsIn(code).join('') : variables.get(code)));
  const bitsAt = values.findIndex((value, index) => index > 5 && /^[01]{16,}$/.test(value));
  const [, teacher, , name = '', , room] = values;
  // A class that was moved may have its room in a later argument.
  const laterRoom = values
    .slice(bitsAt + 1)
    .findLast((value, index) => value && /^["']/.test(call[bitsAt + 1 + index]) && /\D/.test(value));
  return {
    name: courseName(name),
    teacher: teacher ?? teachers,
    location: room || laterRoom,
    weeks: weeksOfBits(values[bitsAt] ?? '', firstWeek),
    text: [name, teacher ?? teachers, room].join(' '),
  };
}

function scriptEntries(script) {
  // `marshalTable(2, …)` says that the second bit is week 1.
  const firstWeek = 2 - Number(/marshalTable\(\s?(\d+)/.exec(script)?.[1] ?? 2);
  const scope = { teachers: '', variables: new Map(), firstWeek };
  const activities = [];
  const statement = new RegExp(STATEMENT);
  for (let match; (match = statement.exec(script));) {
    const [code, day, unit, variable, appends, literal] = match;
    if (day) activities.at(-1)?.slots.push({ weekday: +day + 1, periods: [+unit + 1] });
    else if (variable) {
      const before = appends ? (scope.variables.get(variable) ?? '') : '';
      scope.variables.set(variable, (before + stringsIn(literal)[0]).slice(0, MAX_FIELD_LENGTH));
    } else {
      const { items, end } = bracketAt(script, statement.lastIndex);
      statement.lastIndex = end;
      if (code.startsWith('new')) activities.push({ entry: activityOf(items, scope), slots: [] });
      else scope.teachers = items.map((item) => stringsIn(item.replace(/^[^]*?name["']?\s?:/, ''))[0]).join();
    }
  }
  return activities
    .filter(({ entry }) => entry.location !== CANCELLED)
    .flatMap(({ entry, slots }) => (slots.length > 0 ? slots.map((slot) => ({ ...entry, ...slot })) : [entry]));
}

const RENDERED_TIME = /^\(((?:[连单双第]?\d[\d-]*(?:周|[单双]|\([单双]\))?[ ,]?)+)(?:[, ] ?(.*))?\)$/;

/** `name(code) (teacher)`, then `(单1-15,room)`. Other universities label each line. */
function renderedEntries(cell) {
  const lines = linesOf(cell.element).map((line) => line.slice(0, 200));
  const entries = [];
  let title = '';
  let isNewCourse = true;
  for (const line of lines) {
    const [, weeks, location] = RENDERED_TIME.exec(line) ?? [];
    if (!weeks) title = isNewCourse ? line : `${title} ${line}`;
    else if (location !== CANCELLED) {
      const [, name = title, teacher] = /^(.*(?:\) ?| ))\(([^()]*)\)$/.exec(title) ?? [];
      const { weekday, periods } = cell;
      entries.push({ name, teacher, location, weekday, periods, weeks: parseWeeks(weeks), text: `${title} ${line}` });
    }
    isNewCourse = Boolean(weeks);
  }
  const found = entries.length > 0 || lines.some((line) => line.includes(CANCELLED)) ? entries : entriesOfCell(cell);
  return found.map((entry) => ({ ...entry, name: courseName(entry.name ?? '') }));
}

function readHtml(page) {
  if (!/new (?:TaskActivity|CourseTable)\(|manualArrangeCourseTable/.test(page.text)) return null;
  const script = page.scripts.filter((code) => /new (?:TaskActivity|CourseTable)\(/.test(code)).join('\n');
  const [grid] = weekGrids(page);
  if (!script && !grid) return null;
  const timed = script ? scriptEntries(script) : grid.cells.flatMap(renderedEntries);
  const names = new Set(timed.map((entry) => tidyName(entry.name)));
  const listed = courseLists(page).flatMap((list) => list.entries);
  const others = listed.filter((entry) => entry.name && !names.has(tidyName(entry.name)));
  return { entries: [...timed, ...others], bells: grid?.bells };
}

export const eams = { family: 'eams', readHtml };
