// 树维 EAMS, classic: the script that builds the grid, or the grid that it built.
import { parseWeeks } from '../../domain/notation/weeks.js';
import { linesOf } from '../html/text.js';
import { otherCourses } from '../tables/courseList.js';
import { entriesOfCell } from '../tables/freeCell.js';
import { weekGrids } from '../tables/weekGrid.js';
import { unlistedIn } from '../timetable/tidy.js';
import { CANCELLED, courseName, readScript } from './eamsScript.js';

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
  const {
    entries: timed,
    bells = [],
    startMonday,
  } = script ? readScript(script) : { entries: grid.cells.flatMap(renderedEntries) };
  const others = unlistedIn(timed, otherCourses(page));
  // Courses but neither script nor filled grid: the page was saved before the grid was drawn.
  if (!script && timed.length === 0 && others.length > 0) return {};
  return { entries: [...timed, ...others], bells: [...bells, ...(grid?.bells ?? [])], startMonday };
}

export const eams = { family: 'eams', readHtml };
