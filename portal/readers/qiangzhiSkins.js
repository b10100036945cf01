// How each of 强智's skins writes an entry.
import { scanTimes } from '../../domain/notation/meetings.js';
import { parsePeriods } from '../../domain/notation/periods.js';
import { parseWeeks } from '../../domain/notation/weeks.js';
import { childElements, findAll, findOne, hasClass, hasTag } from '../html/query.js';
import { linesOf, textOf } from '../html/text.js';
import { bounded, MAX_FIELD_LENGTH } from '../limits.js';
import { entriesOfCell } from '../tables/freeCell.js';
import { labelledFields } from '../tables/labelledFields.js';
import { entriesAt } from '../timetable/entries.js';
import { typeOfWord } from '../timetable/types.js';

const TYPE_WORD = '(?:讲课|讲授|理论|实验|上机|(?:课程)?实践|实训|实习)';
// In a cell with several entries the hours note accumulates, and its last item is the entry's own.
const TYPE_NOTE = new RegExp(`[(（,](${TYPE_WORD})(?:学时|[:：][\\d.]+)?[)）]$`);
const NAME_SUFFIX = new RegExp(`(?: [PO]| ?\\[[^[\\]]{0,40}\\]| ?[(（]${TYPE_WORD}(?:学时|[:：][\\d.]+)?[)）])$`);
const STATED_PERIODS = /\[[\d,-]{1,50}\]?节\]?/;
const COURSE_CODE = /^(?=.*\d{4})[\w-]+$/;

function namedCourse(title = '') {
  let name = title.slice(0, MAX_FIELD_LENGTH);
  let type;
  for (let pass = 0; pass < 4; pass++) {
    type ??= typeOfWord(TYPE_NOTE.exec(name)?.[1]);
    name = name.replace(NAME_SUFFIX, '');
  }
  return { name, type };
}

const startsName = (child) => typeof child === 'string' && /^\s*[\w\u4e00-\u9fa5]/.test(child);

const isWeeks = (child) => child.attributes?.title?.includes('周次');

/** A run of dashes stands between entries. Where it is missing, a name after a time starts the next one. */
function splitEntries({ children }) {
  const lastWeeks = children.findLastIndex(isWeeks);
  const parts = [{ children: [] }];
  let hasWeeks = false;
  const startPart = (child) => {
    parts.push({ children: [child] });
    hasWeeks = false;
  };
  children.forEach((child, index) => {
    const [first, ...others] = typeof child === 'string' ? child.split(/-{5,}/) : [child];
    const followsGap = children[index - 1]?.tag === 'br' && children[index - 2]?.tag === 'br';
    if (hasWeeks && followsGap && index < lastWeeks && startsName(first)) startPart(first);
    else parts.at(-1).children.push(first);
    hasWeeks ||= isWeeks(child);
    others.forEach(startPart);
  });
  return parts;
}

const isField = (element) => /老师|教师|周次|节次|教室|教学楼/.test(element.attributes.title);

const isRescheduledMark = (child) => typeof child !== 'string' && /^[PO]$/.test(textOf(child));

function classicEntries(part, { weekday, periods }) {
  const lines = linesOf(part);
  if (lines.length === 0) return [];
  const fields = findAll(part, isField);
  const values = (title) => fields.filter((field) => title.test(field.attributes.title)).map(textOf);
  const times = values(/周次/).map((time) => time.slice(0, MAX_FIELD_LENGTH));
  if (times.length === 0) return entriesOfCell({ element: part, weekday, periods });
  const firstField = part.children.findIndex((child) => child.attributes && isField(child));
  const head = part.children
    .slice(0, firstField < 0 ? undefined : firstField)
    .filter((child) => !isRescheduledMark(child));
  const titles = linesOf({ children: head });
  const { name, type } = namedCourse(titles.find((line) => !COURSE_CODE.test(line)) ?? titles[0]);
  const notedType = typeOfWord(TYPE_NOTE.exec(lines.slice(1).findLast((line) => TYPE_NOTE.test(line)))?.[1]);
  const text = lines.join(' ');
  const [rooms, teachers, ownPeriods] = [/教室/, /老师|教师/, /^节次/].map(values);
  const [allTeachers, periodsInText] = [teachers.join(), statedPeriods(text)];
  return times.map((time, index) => ({
    name,
    type: notedType ?? type,
    weekday,
    periods: statedPeriods(time) ?? statedPeriods(ownPeriods[index]) ?? periodsInText ?? periods,
    weeks: parseWeeks(time.replace(STATED_PERIODS, '').replace(/^.*班/, '')),
    location: rooms[index] ?? rooms[0],
    teacher: teachers.length === times.length ? teachers[index] : allTeachers,
    text,
  }));
}

function statedPeriods(text = '') {
  const stated = STATED_PERIODS.exec(text) ?? /\[[\d,-]{1,50}\]$/.exec(text);
  return stated && parsePeriods(stated[0]);
}

const isContent = (element) => /\bkbcontent1?\b/.test(element.attributes.class);

const classic = {
  isUsedBy: (html) => html.includes('kbcontent'),
  holdsEntries: (cell) => findOne(cell, isContent),
  entriesOf(cell) {
    // The full copy may be hidden. The short one names no teacher.
    const full = findAll(cell.element, hasClass('kbcontent')).filter(textOf);
    const copies = full.length > 0 ? full : findAll(cell.element, isContent);
    return bounded(copies.flatMap(splitEntries)).flatMap((part) => classicEntries(part, cell));
  },
};

const weekly = {
  isUsedBy: (html) => /qz-weeklyTable|courselists/.test(html),
  holdsEntries: (cell) => hasClass('qz-weeklyTable-td')(cell) || findOne(cell, hasClass('courselists')),
  entriesOf: ({ element, weekday, periods }) =>
    findAll(element, hasClass('courselists-item')).flatMap((item) => {
      const spans = findAll(item, hasTag('span'));
      const details = (spans.length > 0 ? spans.map(textOf) : linesOf(item)).join(';');
      const { time = '', location, teacher } = labelledFields(details);
      const course = namedCourse(textOf(findOne(item, hasClass('qz-hasCourse-title'))));
      return entriesAt(time, { ...course, weekday, periods, location, teacher, text: textOf(item) });
    }),
};

const isSinglePageItem = (element) => childElements(element).some(hasTag('hr'));

const singlePage = {
  isUsedBy: (html) => html.includes('el-table') && /all-timetable|qz-workspace|Njw2017/.test(html),
  holdsEntries: (cell) => cell.attributes.class?.includes('el-table_'),
  entriesOf: ({ element, weekday, periods }) =>
    findAll(element, isSinglePageItem).flatMap((item) => {
      // After a summary line come name, teacher, class, time and room, each in a box of its own even when blank.
      const boxes = childElements(item).filter(hasTag('div')).map(textOf);
      const at = boxes.findLastIndex((box) => scanTimes(box.slice(0, MAX_FIELD_LENGTH))[0]?.weeks);
      const entry = { ...namedCourse(boxes[at - 3]), teacher: boxes[at - 2], location: boxes[at + 1] };
      return entriesAt(boxes[at] ?? '', { ...entry, weekday, periods, text: boxes.join(' ') });
    }),
};

// Before the classes had names, a cell held a short and a full copy of its entries, and only the full one had times.
const oldest = {
  isUsedBy: (html) => /id=["']?kbtable\b/.test(html) || (html.includes('jsxsd') && /id=["']?timetable\b/.test(html)),
  holdsEntries: (cell) => findOne(cell, hasTag('div')),
  entriesOf(cell) {
    const copies = findAll(cell.element, hasTag('div')).map((element) => entriesOfCell({ ...cell, element }));
    return copies.findLast((entries) => entries.some((entry) => entry.weeks)) ?? entriesOfCell(cell);
  },
};

export const SKINS = [classic, weekly, singlePage, oldest];
