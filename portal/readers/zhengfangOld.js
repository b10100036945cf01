// 正方's ASP.NET portal: a grid whose cells list name, time, teacher and room, and tables of courses with no time.
import { findOne, isNamed, selectedOption } from '../html/query.js';
import { linesOf, textOf } from '../html/text.js';
import { otherCourses } from '../tables/courseList.js';
import { entriesOfCell } from '../tables/freeCell.js';
import { rolesByLook } from '../tables/rolesByLook.js';
import { gridsHolding, weekGrids } from '../tables/weekGrid.js';
import { termOfYear } from '../timetable/calendar.js';

const EXAM = /^20\d\d[年-]\d|^第\d+周.{0,6}[(（]20\d\d/;
const BRACED_WEEKS = /\{第\d+(?:-\d+)?周/;

const holdsEntry = (cell) => {
  const [name, ...others] = linesOf(cell);
  return !BRACED_WEEKS.test(name) && others.some((line) => BRACED_WEEKS.test(line));
};

/** An exam's date and room may follow the class's own room. */
function rolesOf(above, below) {
  const exam = below.findIndex((line) => EXAM.test(line));
  const lines = exam < 0 ? below : below.slice(0, exam);
  if (lines.length > 1) return { teacher: lines[0], location: lines[1] };
  return above.length === 0 && /[/,]|^外教/.test(lines[0]) ? { teacher: lines[0] } : rolesByLook(above, lines);
}

function readHtml(page) {
  const isMarked = /blacktab|xskb_form|现代教学管理信息系统/.test(page.text) || BRACED_WEEKS.test(page.text);
  const grid = isMarked && (weekGrids(page)[0] ?? gridsHolding(page, holdsEntry)[0]);
  if (!grid) return null;
  const [years, number] = ['xnd', 'xqd'].map((name) => textOf(selectedOption(findOne(page.root, isNamed(name)))));
  return {
    entries: [...grid.cells.flatMap((cell) => entriesOfCell(cell, rolesOf)), ...otherCourses(page)],
    term: termOfYear(years, number),
    bells: grid.bells,
  };
}

export const zhengfangOld = { family: 'zhengfang-old', readHtml };
