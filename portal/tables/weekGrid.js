// A table with a column for each weekday and a row for each period or group of periods.
import { parsePeriods } from '../../domain/notation/periods.js';
import { parseWeekday } from '../../domain/notation/weekday.js';
import { parseWeeks } from '../../domain/notation/weeks.js';
import { WEEKDAYS } from '../../domain/time/dates.js';
import { ascending, highest } from '../../domain/timetable/numbers.js';
import { bellsOfLabels } from '../timetable/bells.js';
import { cellText, headedTables, ownCells, transposed } from './layOut.js';

const LONGEST_DAY_HEADER = 24;
const FEWEST_DAYS = 5;
const FEWEST_PERIODS = 4;
const MOST_DAY_ROWS = 12;
const MOST_LABELS = 3;
const LONGEST_LABEL = 80;

function weekdayColumns(cells) {
  if (cells.length < FEWEST_DAYS) return null;
  const weekdays = Array.from(cells, (cell) => {
    const text = cellText(cell);
    return text.length > LONGEST_DAY_HEADER || /^\d+$/.test(text)
      ? null
      : (parseWeekday(text.split('\n')[0]) ?? parseWeekday(text));
  });
  if (new Set(weekdays.filter(Boolean)).size < FEWEST_DAYS) return null;
  // A grid of labs repeats its periods for each week, which a column before them names.
  const isByWeek = cellText(cells[0]) === '周次' && cellText(cells[1]) === '节次';
  return { weekdays, isByWeek };
}

/** The label nearest to the days says the most: 上午 is followed by 第1节. A time may have a column of its own. */
function labelOfRow(cells, firstDayColumn) {
  const texts = Array.from(cells.slice(0, firstDayColumn).slice(-MOST_LABELS), (cell) =>
    cellText(cell).slice(0, LONGEST_LABEL),
  );
  const periods = texts.map(parsePeriods).findLast((found) => found.length > 0) ?? [];
  return { periods, text: texts.join(' ') };
}

/** Some grids count the afternoon's and the evening's periods from 1 again. */
function countedThrough(labels) {
  let offset = 0;
  let last = 0;
  let part;
  return labels.map(({ periods, text }) => {
    const ownPart = /[上下]\s?午|晚/.exec(text)?.[0] ?? part;
    if (ownPart !== part) offset = periods[0] === 1 ? last : 0;
    part = ownPart;
    last = periods.length > 0 ? periods.at(-1) + offset : last;
    return { periods: periods.map((period) => period + offset), text };
  });
}

function readGrid({ header: { weekdays, isByWeek }, slots, firstRow, element }) {
  const firstDayColumn = weekdays.findIndex(Boolean);
  const rowLabels = slots.map((cells, row) => labelOfRow(row < firstRow ? [] : cells, firstDayColumn));
  const labels = isByWeek ? rowLabels : countedThrough(rowLabels);
  const cells = [];
  const notes = [];
  for (let row = firstRow; row < slots.length; row++) {
    for (const { element, column, rowSpan, columnSpan } of ownCells(slots, row)) {
      const weekday = weekdays[column];
      if (columnSpan > 2 && weekday !== weekdays[column + columnSpan - 1]) notes.push(element);
      else if (weekday) {
        const periods = ascending(labels.slice(row, row + rowSpan).flatMap((label) => label.periods));
        cells.push({ element, weekday, periods, ...(isByWeek && { weeks: parseWeeks(cellText(slots[row][0])) }) });
      }
    }
  }
  return { element, cells, notes, bells: bellsOfLabels(labels) };
}

/** A grid with a row for each weekday and a column for each period, turned the usual way round. */
function turnedGrids(tables) {
  const hasDayRows = ({ slots }) => slots.length <= MOST_DAY_ROWS && weekdayColumns(slots.map(([cell]) => cell));
  const grids = headedTables(tables.filter(hasDayRows).map(transposed), weekdayColumns).map(readGrid);
  // A list that is sorted by weekday has no periods across its top.
  return grids.filter(({ cells }) => new Set(cells.flatMap((cell) => cell.periods)).size >= FEWEST_PERIODS);
}

/**
 * Every week grid of a page, as `{ element, cells, notes, bells }`. A cell is `{ element, weekday, periods }`, with the
 * periods of the rows that it spans. Notes are the elements that stretch across several days.
 */
export function weekGrids(page) {
  page.grids ??= [...headedTables(page.tables, weekdayColumns).map(readGrid), ...turnedGrids(page.tables)];
  return page.grids;
}

const LABEL = /^(?:[上中下]\s?午|晚\s?上|早\s?晨|第?[\d一二三四五六七八九十,、.-]{1,8}[大小]?节?(?:[\s(（]|$))/;

function labelCount(cells) {
  const firstOther = cells.findIndex((cell) => !LABEL.test(cellText(cell)));
  return cells.length < FEWEST_DAYS ? 0 : Math.max(firstOther, 0);
}

/** With no header, Monday is the first column after the labels. */
function readHeadless(table, firstMarked) {
  const width = highest(table.slots.map((cells) => cells.length));
  const monday = highest(table.slots.map(labelCount)) || Math.min(firstMarked, Math.max(width - 7, 0));
  const weekdays = [...Array(monday).fill(null), ...WEEKDAYS];
  return readGrid({ ...table, header: { weekdays }, firstRow: 0 });
}

/** The grids whose cells hold a product's markup, even where only the rows were saved. */
export function gridsHolding(page, holdsMarkup) {
  const isMarked = ({ element }) => !element.holdsTable && holdsMarkup(element);
  const headed = weekGrids(page).filter((grid) => grid.cells.some(isMarked));
  if (headed.length > 0) return headed;
  return page.tables.flatMap((table) => {
    const marked = table.slots.flatMap((_, row) => ownCells(table.slots, row)).filter(isMarked);
    if (marked.length === 0) return [];
    return [
      readHeadless(
        table,
        marked.reduce((first, cell) => Math.min(first, cell.column), Infinity),
      ),
    ];
  });
}
