// How each of 强智's skins writes an entry.
import { scanTimes } from '../../domain/notation/meetings.js';
import { parsePeriods } from '../../domain/notation/periods.js';
import { parseWeeks } from '../../domain/notation/weeks.js';
import { childElements, findAll, findOne, hasClass, hasTag } from '../html/query.js';
import { linesOf, textOf } from '../html/text.js';
import { MAX_FIELD_LENGTH } from '../limits.js';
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

/** A run of dashes stands between entries. */
function splitAtDashes({ children }) {
  const parts = [{ children: [] }];
  for (const child of children) {
    const [first, ...others] = typeof child === 'string' ? child.split(/-{5,}/) : [child];
    parts.at(-1).children.push(first);
    for (const text of others) parts.push({ children: [text] });
  }
  return parts;
}

const isField = (element) => /老师|教师|周次|节次|教室|教学楼/.test(element.attributes.title);

const isRescheduledMark = (child) => typeof child !== 'string' && /^[PO]$/.test(textOf(child));

function classicEntries(part, { weekday, periods }) {
  const lines = linesOf(part);
  if (lines.length === 0) return [];
  const fields = findAll(part, isField);
  const values = (title) => fields.filter((field) => title.test(field.attributes.title)).map(textOf);
  const times = values(/周次/);
  if (times.length === 0) return entriesOfCell({ element: part, weekday, periods });
  const firstField = part.children.findIndex((child) => fields.includes(child));
  const head = part.children
    .slice(0, firstField < 0 ? undefined : firstField)
    .filter((child) => !isRescheduledMark(child));
  const titles = linesOf({ children: head });
  const { name, type } = namedCourse(titles.find((line) => !COURSE_CODE.test(line)) ?? titles[0]);
  const note = lines.slice(1).findLast((line) => TYPE_NOTE.test(line));
  const text = lines.join(' ');
  const [rooms, teachers] = [values(/教室/), values(/老师|教师/)];
  return times.map((time, index) => ({
    name,
    type: typeOfWord(TYPE_NOTE.exec(note)?.[1]) ?? type,
    weekday,
    periods: statedPeriods(time, values(/^节次/)[index], text) ?? periods,
    weeks: parseWeeks(time.replace(STATED_PERIODS, '')),
    location: rooms[index] ?? rooms[0],
    teacher: teachers.length === times.length ? teachers[index] : teachers.join(),
    text,
  }));
}

function statedPeriods(...texts) {
  const stated = texts.map((text = '') => STATED_PERIODS.exec(text) ?? /\[[\d,-]{1,50}\]$/.exec(text)).find(Boolean);
  return stated && parsePeriods(stated[0]);
}

const isContent = (element) => /\bkbcontent1?\b/.test(element.attributes.class);

const classic = {
  marker: /kbcontent/,
  holdsEntries: (cell) => findOne(cell, isContent),
  entriesOf(cell) {
    // The full copy may be hidden. The short one names no teacher.
    const full = findAll(cell.element, hasClass('kbcontent')).filter(textOf);
    const copies = full.length > 0 ? full : findAll(cell.element, isContent);
    return copies.flatMap(splitAtDashes).flatMap((part) => classicEntries(part, cell));
  },
};

const weekly = {
  marker: /qz-weeklyTable|courselists/,
  holdsEntries: (cell) => hasClass('qz-weeklyTable-td')(cell) || findOne(cell, hasClass('courselists')),
  entriesOf: ({ element, weekday, periods }) =>
    findAll(element, hasClass('courselists-item')).flatMap((item) => {
      const details = findAll(item, hasTag('span')).map(textOf).join(';');
      const { time = '', location, teacher } = labelledFields(details);
      const course = namedCourse(textOf(findOne(item, hasClass('qz-hasCourse-title'))));
      return entriesAt(time, { ...course, weekday, periods, location, teacher, text: textOf(item) });
    }),
};

const isSinglePageItem = (element) => childElements(element).some(hasTag('hr'));

const singlePage = {
  marker: /^(?=[^]*?el-table)[^]*?(?:all-timetable|qz-workspace|Njw2017|节次\/星期)/,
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

export const SKINS = [classic, weekly, singlePage];
