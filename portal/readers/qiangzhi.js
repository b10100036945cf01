// 强智: one week grid in three skins, a row of remarks, a grid of labs by week, and the term's calendar.
import { findAll, findOne, hasClass } from '../html/query.js';
import { linesOf } from '../html/text.js';
import { otherCourses } from '../tables/courseList.js';
import { entriesOfCell, mentionsWeeks } from '../tables/freeCell.js';
import { cellText } from '../tables/layOut.js';
import { gridsHolding, weekGrids } from '../tables/weekGrid.js';
import { firstMondayFrom } from '../timetable/calendar.js';
import { footnoteEntries, remarkEntries } from '../timetable/remarks.js';
import { SKINS } from './qiangzhiSkins.js';

/** The calendar has a row for each week, and each day's date in its cell's title. */
function firstMondayOf(page) {
  for (const [label, ...days] of page.tables.flatMap((table) => table.slots)) {
    const dates = days.map((day) => day?.element.attributes.title).filter((title) => /^20\d\d年\d+月\d+/.test(title));
    const monday = dates.length >= 5 && firstMondayFrom(dates[2], cellText(label));
    if (monday) return monday;
  }
}

function readSkin(page, { isUsedBy, holdsEntries, entriesOf }) {
  const [grid] = isUsedBy(page.text) ? gridsHolding(page, holdsEntries) : [];
  if (!grid) return null;
  // The single-page skin puts its remarks under the table.
  const remarks = grid.notes.length > 0 ? remarkEntries(grid.notes.flatMap(linesOf)) : footnoteEntries(page, grid);
  const entriesIn = (cell) => {
    const entries = entriesOf(cell);
    return entries.length === 0 && mentionsWeeks(cell.element) ? entriesOfCell(cell) : entries;
  };
  return { entries: [...grid.cells.flatMap(entriesIn), ...remarks, ...otherCourses(page)], bells: grid.bells };
}

function readLabs(page) {
  const grid = weekGrids(page).find(({ cells }) => cells.some((cell) => cell.weeks));
  if (!grid) return null;
  const entries = grid.cells.flatMap((cell) => {
    const items = findAll(cell.element, hasClass('courselists-item'));
    const isList = findOne(cell.element, hasClass('courselists'));
    return (isList ? items : [cell.element]).flatMap((element) => entriesOfCell({ ...cell, element }));
  });
  return { entries: entries.map((entry) => ({ ...entry, type: 'lab' })) };
}

function readHtml(page) {
  const startMonday = /title=.20\d\d年/.test(page.text) && firstMondayOf(page);
  if (startMonday) return { startMonday };
  const labs = /jsxsd|qz-|Nsb_|实验课/.test(page.text) && readLabs(page);
  return SKINS.reduce((found, skin) => found || readSkin(page, skin), labs);
}

export const qiangzhi = { family: 'qiangzhi', readHtml };
