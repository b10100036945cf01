// 青果: the grid of the newer version, class grids with a footnote, and the course lists of both versions.
import { findOne, hasClass } from '../html/query.js';
import { linesOf } from '../html/text.js';
import { courseLists, timedEntries } from '../tables/courseList.js';
import { entriesOfCell, rolesByLook } from '../tables/freeCell.js';
import { gridsHolding } from '../tables/weekGrid.js';
import { remarkEntries } from '../timetable/remarks.js';

const ROOM_PREFIX = /^(实验|上机)-/;
const ROOM_TYPES = { 实验: 'lab', 上机: 'computer' };
const FOOTNOTE = /^注\s?\d?\s?[:：]/;

const isDayCell = (cell) => hasClass('td')(cell) || findOne(cell, hasClass('div_nokb'));

/** The teacher stands above the time and the room below it. */
const rolesOf = (above, below) =>
  below.length > 1 ? rolesByLook(above, below) : { teacher: above.at(-1), location: below[0] };

function withRoomType(entry) {
  const [prefix = '', word] = ROOM_PREFIX.exec(entry.location) ?? [];
  return { ...entry, type: ROOM_TYPES[word] ?? entry.type, location: entry.location?.slice(prefix.length) };
}

function readHtml(page) {
  if (!/div_nokb|mytable|pageRpt|正选结果/.test(page.text)) return null;
  const [grid] = gridsHolding(page, isDayCell);
  if (!grid) return courseLists(page).some((list) => list.isTimed) && { entries: timedEntries(page) };
  const entries = grid.cells.flatMap((cell) => entriesOfCell(cell, rolesOf)).map(withRoomType);
  const footnotes = linesOf(page.root).filter((line) => FOOTNOTE.test(line) && /\d周/.test(line));
  return { entries: [...entries, ...remarkEntries(footnotes), ...timedEntries(page)], bells: grid.bells };
}

export const kingosoft = { family: 'kingosoft', readHtml };
