// Any product, or none: a list with recognisable column headings, or a week grid whose cells give their weeks.
import { linesOf } from '../html/text.js';
import { courseLists, timedEntries } from '../tables/courseList.js';
import { entriesOfCell } from '../tables/freeCell.js';
import { rolesByLook } from '../tables/rolesByLook.js';
import { weekGrids } from '../tables/weekGrid.js';
import { footnoteEntries } from '../timetable/remarks.js';
import { PRACTICE_TITLE, practiceEntries } from './zhengfangMarks.js';

/** A grid exported from 正方 keeps that product's row of practice courses. */
function notesUnder(page, grid, entries) {
  const practice = linesOf(grid.element).filter((line) => PRACTICE_TITLE.test(line));
  return practice.length > 0 ? practiceEntries(practice.join(';'), new Map(), entries) : footnoteEntries(page, grid);
}

function readHtml(page) {
  // A calendar has weekday columns too, but no periods.
  const grid = weekGrids(page).find(({ cells }) => cells.some((cell) => cell.periods.length > 0));
  const listed = timedEntries(page);
  // A list beside a grid says all that the grid does, in clearer columns.
  if (grid && !listed.some((entry) => entry.weekday)) {
    const names = courseLists(page).flatMap((list) => list.entries.map((entry) => entry.name));
    const courses = new Set([...names, ...grid.cells.map((cell) => linesOf(cell.element)[0])]);
    const entries = grid.cells.flatMap((cell) => entriesOfCell(cell, rolesByLook, courses));
    if (entries.length > 0)
      return { entries: [...entries, ...notesUnder(page, grid, entries), ...listed], bells: grid.bells };
  }
  return courseLists(page).some((list) => list.isTimed) && { entries: listed, bells: grid?.bells };
}

export const plainTable = { family: 'table', readHtml };
