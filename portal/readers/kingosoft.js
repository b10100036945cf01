// 青果: the grid of the newer version, class grids with a footnote, and the course lists of both versions.
import { findOne, hasClass } from '../html/query.js';
import { courseLists, timedEntries } from '../tables/courseList.js';
import { entriesOfCell } from '../tables/freeCell.js';
import { rolesByLook } from '../tables/rolesByLook.js';
import { gridsHolding, weekGrids } from '../tables/weekGrid.js';
import { footnoteEntries } from '../timetable/remarks.js';

const ROOM_PREFIX = /^(实验|上机)-/;
const ROOM_TYPES = { 实验: 'lab', 上机: 'computer' };
const MARKER = /div_nokb|mytable|pageRpt|正选结果|上课班级代码|周\]\[\d[\d-]{0,4}节\]/;

const isDayCell = (cell) => hasClass('td')(cell) || findOne(cell, hasClass('div_nokb'));

/** The teacher stands above the time and the room below it. */
const rolesOf = (above, below) =>
  above.length > 1 || below.length > 1 ? rolesByLook(above, below) : { teacher: above[0], location: below[0] };

function withRoomType(entry) {
  const [prefix = '', word] = ROOM_PREFIX.exec(entry.location) ?? [];
  return { ...entry, type: ROOM_TYPES[word] ?? entry.type, location: entry.location?.slice(prefix.length) };
}

function readHtml(page) {
  if (!MARKER.test(page.text)) return null;
  const grid = gridsHolding(page, isDayCell)[0] ?? weekGrids(page)[0];
  if (!grid) return courseLists(page).some((list) => list.isTimed) && { entries: timedEntries(page) };
  const entries = grid.cells.flatMap((cell) => entriesOfCell(cell, rolesOf)).map(withRoomType);
  return { entries: [...entries, ...footnoteEntries(page, grid), ...timedEntries(page)], bells: grid.bells };
}

export const kingosoft = { family: 'kingosoft', readHtml };
