// 正方 jwglxt, as rendered: a grid, a list that repeats it, a last row of practice courses, and a table of labs.
import { parsePeriods } from '../../domain/notation/periods.js';
import { findAll, findOne, hasClass, hasTag } from '../html/query.js';
import { linesOf, textOf } from '../html/text.js';
import { timedEntries } from '../tables/courseList.js';
import { entriesOfCell, mentionsWeeks } from '../tables/freeCell.js';
import { cellText, ownCells } from '../tables/layOut.js';
import { labelledFields } from '../tables/labelledFields.js';
import { rolesByLook } from '../tables/rolesByLook.js';
import { weekGrids } from '../tables/weekGrid.js';
import { termNamedIn } from '../timetable/calendar.js';
import { entriesAt } from '../timetable/entries.js';
import { legendIn, markedName, practiceEntries } from './zhengfangMarks.js';

const CELL_ID = /^(?:jc_)?([1-7])-(\d{1,2}(?:-\d{1,2})?)$/;
const FIELD_TITLES = { time: /节\/周|周次|周数/, location: /地点/, teacher: /^教师|教师$/ };
const FIELD_ICONS = { time: 'glyphicon-time', location: 'glyphicon-map-marker', teacher: 'glyphicon-user' };

const isItem = hasClass('timetable_con');

/** The grid gives each field a paragraph with a tooltip or an icon. The list view labels them in running text. */
function fieldsOf(item) {
  const paragraphs = findAll(item, hasTag('p'));
  const labelled = labelledFields(paragraphs.map(textOf).join(' '));
  if (labelled.time) return labelled;
  const textFor = (name) => {
    const titled = (p) =>
      findOne(p, ({ attributes: a }) => FIELD_TITLES[name].test(a.title || a['data-original-title']));
    return textOf(paragraphs.find(titled) ?? paragraphs.find((p) => findOne(p, hasClass(FIELD_ICONS[name]))));
  };
  const [time, location, teacher] = ['time', 'location', 'teacher'].map(textFor);
  if (location || teacher) return { time: time || textOf(paragraphs[0]), location, teacher };
  const [first = '', ...others] = paragraphs.slice(0, 3).map(textOf);
  return { time: time || first, ...rolesByLook(time ? [] : others) };
}

function entriesOfItem(item, place, legend) {
  if (!isItem(item)) return entriesOfCell({ element: item, ...place });
  const { time, location, teacher } = fieldsOf(item);
  const title = textOf(findOne(item, hasClass('title'))) || (linesOf(item)[0] ?? '');
  return entriesAt(time, { ...markedName(title, legend), ...place, location, teacher, text: textOf(item) });
}

/** A cell's id says where it is, else its column. In the list view the id is on the cell before the entries. */
function placedItems({ slots }, columns) {
  const items = [];
  let place;
  for (const { element } of slots.flatMap((_, row) => ownCells(slots, row))) {
    const [, weekday, periods] = CELL_ID.exec(element.attributes.id) ?? [];
    if (weekday) place = { weekday: Number(weekday), periods: parsePeriods(periods) };
    else place = columns.get(element) ?? place;
    if (element.holdsTable) continue;
    const marked = findAll(element, isItem);
    for (const item of marked.length === 0 && weekday && mentionsWeeks(element) ? [element] : marked)
      items.push({ item, place });
  }
  return items;
}

/** Each room follows its campus, which is worth its space only when the classes are on several. */
function withoutSharedCampus(entries) {
  const campuses = new Set(entries.flatMap(({ location }) => (location ? location.split(' ', 1) : [])));
  const [campus] = campuses;
  if (campuses.size !== 1 || !/(?:校区|校园|本部|[东南西北中]区)$/.test(campus)) return entries;
  return entries.map((entry) => ({ ...entry, location: entry.location?.slice(campus.length) }));
}

function readView({ table, items }) {
  const banners = table.slots.flatMap(([cell], row) =>
    cell?.columnSpan > 2 && cell.row === row && !cell.element.holdsTable ? [textOf(cell.element)] : [],
  );
  const legend = legendIn([table.heading, ...banners].join(' '));
  const timed = withoutSharedCampus(items.flatMap(({ item, place }) => entriesOfItem(item, place, legend)));
  return [...timed, ...practiceEntries(banners.join(';'), legend, timed)];
}

function readHtml(page) {
  if (!/timetable_con|kb(?:grid|list)_table|尚无您的课表/.test(page.text)) return null;
  const cells = weekGrids(page).flatMap((grid) => grid.cells);
  const columns = new Map(cells.map(({ element, ...place }) => [element, place]));
  const views = page.tables
    .map((table) => ({ table, items: placedItems(table, columns), id: table.element.attributes.id }))
    .filter(({ table, items, id }) => items.length > 0 || (/^kb(grid|list)_table/.test(id) && table.slots.length > 1));
  if (views.length === 0) return textOf(page.root).includes('尚无您的课表') && { entries: [] };
  const grids = views.filter((view) => view.id !== 'kblist_table');
  const hasGrid = grids.some((view) => view.items.length > 0);
  return {
    entries: [...(hasGrid ? grids : views).flatMap(readView), ...timedEntries(page)],
    term: termNamedIn(cellText(views[0].table.slots[0][0])),
    bells: weekGrids(page)[0]?.bells,
  };
}

export const zhengfangNew = { family: 'zhengfang-new', readHtml };
