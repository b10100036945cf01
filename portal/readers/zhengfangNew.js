// 正方 jwglxt, as rendered: a grid, a list that repeats it, a last row of practice courses, and a table of labs.
import { parsePeriods } from '../../domain/notation/periods.js';
import { parseWeeks } from '../../domain/notation/weeks.js';
import { findAll, findOne, hasClass, hasTag } from '../html/query.js';
import { linesOf, textOf } from '../html/text.js';
import { MAX_FIELD_LENGTH } from '../limits.js';
import { timedEntries } from '../tables/courseList.js';
import { cellText, ownCells } from '../tables/layOut.js';
import { labelledFields } from '../tables/labelledFields.js';
import { weekGrids } from '../tables/weekGrid.js';
import { termNamedIn } from '../timetable/calendar.js';
import { entriesAt } from '../timetable/entries.js';
import { typeOfWord } from '../timetable/types.js';

const MARK = '[■-◿★☆※*#&@♠-♧⊙¤§]';
const LEGEND_ITEM = new RegExp(`(${MARK}) ?[-:：] ?([\\u4e00-\\u9fa5]{2,8}|[A-Za-z]{3,20})`, 'g');
const SHAPE = /[■-◿★☆※♠-♧⊙]/;
const CELL_ID = /^(?:jc_)?([1-7])-(\d{1,2}(?:-\d{1,2})?)$/;
const FIELD_TITLES = { time: /节\/周|周次|周数/, location: /地点/, teacher: /^教师|教师$/ };
const FIELD_ICONS = { time: 'glyphicon-time', location: 'glyphicon-map-marker', teacher: 'glyphicon-user' };

// Marks differ between universities, so only the page's own legend gives them a meaning.
const legendIn = (text) =>
  new Map(Array.from(text.matchAll(LEGEND_ITEM), ([, mark, word]) => [mark, typeOfWord(word)]));

const isMark = (character, legend) => legend.has(character) || SHAPE.test(character);

function markedName(title, legend) {
  const mark = title.slice(-1);
  return isMark(mark, legend) ? { name: title.slice(0, -1), type: legend.get(mark) } : { name: title };
}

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
  return { time: textFor('time') || textOf(paragraphs[0]), location: textFor('location'), teacher: textFor('teacher') };
}

function entriesOfItem(item, place, legend) {
  const { time, location, teacher } = fieldsOf(item);
  const title = textOf(findOne(item, hasClass('title'))) || (linesOf(item)[0] ?? '');
  return entriesAt(time, { ...markedName(title, legend), ...place, location, teacher, text: textOf(item) });
}

/** Cell ids say where a cell is. In the list view the id is on the cell before the entries. */
function placedItems({ slots }) {
  const items = [];
  let place;
  for (const { element } of slots.flatMap((_, row) => ownCells(slots, row))) {
    const [, weekday, periods] = CELL_ID.exec(element.attributes.id) ?? [];
    if (weekday) place = { weekday: Number(weekday), periods: parsePeriods(periods) };
    if (!element.holdsTable)
      for (const item of findAll(element, hasClass('timetable_con'))) items.push({ item, place });
  }
  return items;
}

/** `name●teacher(共2周)/1-2周/room`. With no mark, the name ends where a known course or teacher says so. */
function practiceEntry(text, legend, known) {
  const [, head, weeks, location] = /^(.*?)(?:[(（]共?[\d.]{1,4}周[)）])?\/([^/]*周[^/]*)(?:\/(.*))?$/.exec(text) ?? [];
  if (!head) return { text };
  const marked = [...head].findLastIndex((character) => isMark(character, legend));
  const cut = marked > 0 ? marked : unmarkedNameLength(head, known);
  const teacher = head.slice(marked > 0 ? cut + 1 : cut);
  return {
    name: head.slice(0, cut),
    type: legend.get(head[marked]),
    teacher,
    weeks: parseWeeks(weeks),
    location,
    text,
  };
}

const COURSE_ENDING =
  /^.*(?:实[习践训验]|设计|教育|训练|论文|政策|技能|概论|理论|基础|[)）\dA-Za-zⅠ-Ⅻ])(?=[\u4e00-\u9fa5·]{2,4}$|$)/;

function unmarkedNameLength(head, known) {
  const [first] = head.split(/[,，]/);
  const teacher = known
    .flatMap((entry) => entry.teacher?.split(',') ?? [])
    .find((name) => name && first.endsWith(name));
  if (teacher) return first.length - teacher.length;
  const course = known.find(({ name }) => name && first.startsWith(name) && first.length - name.length <= 3);
  return COURSE_ENDING.exec(first)?.[0].length ?? course?.name.length ?? head.length;
}

function practiceEntries({ slots }, legend, known) {
  const lines = slots.slice(-3).flatMap((cells) => (cells[0]?.columnSpan > 1 ? linesOf(cells[0].element) : []));
  return lines.flatMap((line) => {
    const [, title, list] = /^(实践课程|其[它他]课程)[:：](.*)$/.exec(line.slice(0, MAX_FIELD_LENGTH * 4)) ?? [];
    const items = (list ?? '').split(/[;；]/).map((item) => item.trim());
    const entries = items.filter((item) => item && item !== '无').map((item) => practiceEntry(item, legend, known));
    return entries.map((entry) => ({ ...entry, type: entry.type ?? typeOfWord(title) }));
  });
}

/** Each room follows its campus, which is worth its space only when the classes are on several. */
function withoutSharedCampus(entries) {
  const campuses = new Set(
    entries.filter((entry) => entry.location).map(({ location }) => /^\S+ /.exec(location)?.[0]),
  );
  const [campus] = campuses;
  if (campuses.size !== 1 || !/(?:校区|校园|本部|[东南西北中]区) $/.test(campus)) return entries;
  return entries.map((entry) => ({ ...entry, location: entry.location?.slice(campus.length) }));
}

function readHtml(page) {
  if (!/timetable_con|kbgrid_table|kblist_table/.test(page.text)) return null;
  const views = page.tables.map((table) => ({ table, items: placedItems(table) }));
  const { table, items } =
    views.find((view) => view.items.length > 0) ??
    views.find(
      (view) => /^kb(grid|list)_table/.test(view.table.element.attributes.id) && view.table.slots.length > 1,
    ) ??
    {};
  if (!table) return null;
  const title = cellText(table.slots[0][0]);
  const legend = legendIn(`${table.heading} ${title} ${cellText(table.slots.at(-1)[0])}`);
  const entries = withoutSharedCampus(items.flatMap(({ item, place }) => entriesOfItem(item, place, legend)));
  return {
    entries: [...entries, ...practiceEntries(table, legend, entries), ...timedEntries(page)],
    term: termNamedIn(title),
    bells: weekGrids(page)[0]?.bells,
  };
}

export const zhengfangNew = { family: 'zhengfang-new', readHtml };
