// 强智's classic skin: a cell's entries between runs of dashes, with each detail in an element that has a title.
import { parsePeriods } from '../../domain/notation/periods.js';
import { parseWeeks } from '../../domain/notation/weeks.js';
import { findAll, findOne, hasClass } from '../html/query.js';
import { linesOf, textOf } from '../html/text.js';
import { bounded, MAX_FIELD_LENGTH } from '../limits.js';
import { entriesOfCell } from '../tables/freeCell.js';
import { typeOfWord } from '../timetable/types.js';
import { namedCourse, TYPE_NOTE } from './qiangzhiNames.js';

const STATED_PERIODS = /[[(][\d,-]{1,50}\]?节[\])]?/;
const DEEPEST_WRAPPING = 3;
const COURSE_CODE = /^(?=.*\d{4})[\w-]+$/;

const isRescheduledMark = (child) => typeof child !== 'string' && /^[PO]$/.test(textOf(child));

// Newer pages put the name in an element too, and may have a notice's number before it.
const isDetail = (child) => isRescheduledMark(child) || /^(?!课程名?称?$)./.test(child.attributes?.title ?? '');

const startsName = (child) => !isDetail(child) && /^[\w\u4e00-\u9fa5]/.test(textOf({ children: [child] }));

const isWeeks = (child) => child.attributes?.title?.includes('周次');

/** The children, with those of any element that wraps whole entries in its place. */
const unwrapped = ({ children }, depth = DEEPEST_WRAPPING) =>
  children.flatMap((child) => (depth > 0 && findOne(child, isWeeks) ? unwrapped(child, depth - 1) : [child]));

function splitAtDashes(children) {
  const parts = [[]];
  for (const child of children) {
    const [first, ...others] = typeof child === 'string' ? bounded(child.split(/-{5,}|—{3,}/)) : [child];
    parts.at(-1).push(first);
    parts.push(...others.map((text) => [text]));
  }
  return parts;
}

function splitAtNames(children) {
  const lastWeeks = children.findLastIndex(isWeeks);
  const parts = [[]];
  let hasWeeks = false;
  let startsLine = false;
  children.forEach((child, index) => {
    if (hasWeeks && startsLine && index < lastWeeks && startsName(child)) {
      parts.push([]);
      hasWeeks = false;
    }
    parts.at(-1).push(child);
    hasWeeks ||= isWeeks(child);
    if (child.tag || child.trim()) startsLine = child.tag === 'br';
  });
  return parts;
}

/** A run of dashes stands between entries. Where it is missing, a name between two times starts the next one. */
const splitEntries = (copy) =>
  splitAtDashes(unwrapped(copy))
    .flatMap(splitAtNames)
    .map((children) => ({ children }));

const isField = (element) => /老师|教师|周次|节次|教室|教学楼/.test(element.attributes.title);

function classicEntries(part, { weekday, periods }) {
  const lines = linesOf(part);
  if (lines.length === 0) return [];
  const fields = findAll(part, isField);
  const values = (title) => fields.filter((field) => title.test(field.attributes.title)).map(textOf);
  const times = values(/周次/).flatMap((time) => time.slice(0, MAX_FIELD_LENGTH).split(/(?<=节\])[,; ]*(?=\d.*节)/));
  if (times.length === 0) return entriesOfCell({ element: part, weekday, periods });
  const firstField = part.children.findIndex((child) => child.attributes && isField(child));
  const head = part.children.slice(0, firstField < 0 ? undefined : firstField).filter((child) => !isDetail(child));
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

export const classic = {
  isUsedBy: (html) => html.includes('kbcontent'),
  holdsEntries: (cell) => findOne(cell, isContent),
  entriesOf(cell) {
    // The full copy may be hidden. The short one names no teacher.
    const full = findAll(cell.element, hasClass('kbcontent')).filter(textOf);
    const copies = full.length > 0 ? full : findAll(cell.element, isContent);
    return bounded(copies.flatMap(splitEntries)).flatMap((part) => classicEntries(part, cell));
  },
};
