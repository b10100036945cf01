// 正方 jwglxt puts a mark for its type after a course's name, in the grid and in the last row's practice courses.
import { parseWeeks } from '../../domain/notation/weeks.js';
import { bounded, MAX_FIELD_LENGTH } from '../limits.js';
import { statesNothing } from '../timetable/entries.js';
import { endsLikeCourse, hasCommonSurname } from '../timetable/looks.js';
import { typeOfWord } from '../timetable/types.js';

const LEGEND_ITEM = /([^\w\s\u4e00-\u9fa5()（）,，:：-]) ?[-:：] ?([\u4e00-\u9fa5]{2,8}|[A-Za-z]{3,20})/g;
const SHAPE = /[■-◿★☆※♠-♧⊙*]/;
export const PRACTICE_TITLE = /(实践课程|其[它他]课程)[:：]/;
const PRACTICE_ITEM = /^([^]{1,300}?)(?:[(（]共?[\d.]{1,4}周[)）])?\/([\d,，()单双周 -]{0,200})(?:\/(.*))?$/;
const NOTE = /^[(（]|[，。：:！/]|.{25}/;

/** Marks differ between universities, so only the page's own legend gives them a meaning. */
export const legendIn = (text) =>
  new Map(Array.from(text.matchAll(LEGEND_ITEM), ([, mark, word]) => [mark, typeOfWord(word)]));

const isMark = (character, legend) => legend.has(character) || SHAPE.test(character);

export function markedName(title, legend) {
  const mark = title.slice(-1);
  return isMark(mark, legend) ? { name: title.slice(0, -1), type: legend.get(mark) } : { name: title };
}

/** With no mark, the teacher is glued to the name. Each sign of where the name ends counts, and the surest most. */
function nameLength(head, { names, teachers }) {
  const [first] = head.split(/[,，]/);
  const evidenceFor = (length) => {
    const [name, teacher] = [first.slice(0, length), first.slice(length)];
    if (length < 2 || /[^\u4e00-\u9fa5]/.test(teacher)) return 0;
    return 4 * teachers.has(teacher) + 2 * names.has(name) + 3 * endsLikeCourse(name) + hasCommonSurname(teacher);
  };
  const lengths = [0, 3, 2, 4].map((teacherLength) => first.length - teacherLength);
  const best = lengths.reduce((chosen, length) => (evidenceFor(length) > evidenceFor(chosen) ? length : chosen));
  return best === first.length ? head.length : best;
}

/** `name●teacher(共2周)/1-2周/room`. The last part may be a note and not a room. */
export function practiceEntry(text, legend, known = { names: new Set(), teachers: new Set() }) {
  const [, head, weeks, place = ''] = PRACTICE_ITEM.exec(text.slice(0, MAX_FIELD_LENGTH)) ?? [];
  if (!head) return { text };
  const marked = head.split('').findLastIndex((character) => isMark(character, legend));
  const cut = marked > 0 ? marked : nameLength(head, known);
  return {
    name: head.slice(0, cut),
    type: legend.get(head[marked]),
    teacher: head.slice(marked > 0 ? cut + 1 : cut),
    weeks: parseWeeks(weeks),
    location: NOTE.test(place) ? '' : place,
    text,
  };
}

/** The courses listed after 实践课程： and 其它课程： in the text of a row. `timed` are the grid's entries. */
export function practiceEntries(text, legend, timed) {
  const known = {
    names: new Set(timed.map((entry) => entry.name)),
    teachers: new Set(timed.flatMap((entry) => entry.teacher?.split(',') ?? []).filter(Boolean)),
  };
  const parts = text.split(PRACTICE_TITLE);
  return parts.flatMap((list, index) => {
    if (index === 0 || index % 2 === 1) return [];
    const items = bounded(list.split(/[;；]/)).filter((item) => !statesNothing(item.trim()));
    const entries = items.map((item) => practiceEntry(item.trim(), legend, known));
    return entries.map((entry) => ({ ...entry, type: entry.type ?? typeOfWord(parts[index - 1]) }));
  });
}
