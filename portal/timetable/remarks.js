// The footnote under a grid: `name teacher 15-18周;` or `name 第20周 teacher;`, once for each course.
import { scanTimes } from '../../domain/notation/meetings.js';
import { linesOf } from '../html/text.js';
import { bounded, MAX_FIELD_LENGTH } from '../limits.js';
import { statesNothing } from './entries.js';
import { namesPeople } from './looks.js';

const TITLE = /^(?:(?:备\s?注|注\d?|实践环节|未安排时间课程|无课表课程)\s?[:：]\s?)+/;

function entryOf(text) {
  const [time] = scanTimes(text.slice(0, MAX_FIELD_LENGTH));
  if (!time?.weeks || !time.before) return null;
  const words = time.before.split(' ');
  // A teacher's own timetable names the class here.
  if (words.length > 1 && /\d班$/.test(words.at(-1))) words.pop();
  const named = words.length > 1 && namesPeople(words.at(-1)) ? words.pop() : '';
  const teacher = named || time.after.split(' ').find(namesPeople);
  const { weekday, periods, weeks } = time;
  return { name: words.join(' '), teacher, weekday, periods, weeks, mayRepeat: true, text };
}

function entriesOfLine(line) {
  const namesCourses = /^(?:备注[:：]\s?)?(?:未安排时间|无课表)课程/.test(line);
  const items = bounded(line.split(/[;；]/)).map((item) => item.trim().replace(TITLE, ''));
  return items
    .filter((item) => !statesNothing(item))
    .map((text) => entryOf(text) ?? { text, ...(namesCourses && { name: text, mayRepeat: true }) });
}

export const remarkEntries = (lines) => bounded(lines).flatMap(entriesOfLine);

/** The same for a grid with no row of remarks as such: lines across its days, or after 注, that name some week. */
export function footnoteEntries({ root }, { notes }) {
  const footnotes = linesOf(root).filter((line) => /^备?注\s?\d?\s?[:：]/.test(line));
  return remarkEntries([...notes.flatMap(linesOf), ...footnotes].filter((line) => /\d\)?[单双]?周/.test(line)));
}
