// A grid cell that holds its entries as plain lines. Each entry has one line that gives its weeks.
import { scanTimes } from '../../domain/notation/meetings.js';
import { parsePeriods } from '../../domain/notation/periods.js';
import { halfWidth } from '../../domain/notation/spelling.js';
import { parseWeeks, weeksPicked } from '../../domain/notation/weeks.js';
import { hasTag } from '../html/query.js';
import { spacedLinesOf, textOf } from '../html/text.js';
import { bounded, MAX_FIELD_LENGTH } from '../limits.js';
import { statesNothing } from '../timetable/entries.js';
import { typeOfWord } from '../timetable/types.js';
import { labelledFields } from './labelledFields.js';
import { holdsAnotherCourse, isCourseAndRoom, isRoom, rolesByLook } from './rolesByLook.js';

// Weeks, then periods in brackets, with no unit on either: `1-16 单 [1-2]`, `1-16(3,4)`.
const COMPACT_TIME = /([单双]?\d(?:[\d,\- 单双]|\([单双]\)){0,80})[[(](\d[\d,-]{0,30})节?[\])][,; ]?/gy;
// Weeks with their unit in front: `周次：1-8`, `2节/单周(3-17)`.
const ONLY_WEEKS = /^(?:周[次数][:：]|\d节\/[单双]?周(?=\())[\d,，\-单双()（） ]+$/;
const SEPARATOR = /^[-—_=]{3,}$/;
const COURSE_NATURE = /^(?:.{0,6}(?:[必选辅重]修|[任限公通必]选)课?|课外|[(（][调换停补]\d*[)）])$/;
const TYPE_LINE = /^[(（[【]?(?:理论|讲课|实验|上机|实践)课?(?:学时)?[)）\]】]?$/;
const PARITY_LINE = /^[[(（]?([单双])周?[\])）]?(?=$|\[)/;
const PERIODS_LINE = /^[[(（第]{0,2}\d[\d,，~～-]*节[\])）]?$/;
// A date and a clock time, and no periods.
const EXAM = /^[^节]{0,20}20\d\d[-年]\d[^节]{0,16}\d:\d\d[^节]*$/;
const BRACKETED = /^(?:\[[^\]]*\]){1,3}$/;
const FEWEST_ENTRY_LINES = 3;

function timesOf(line) {
  const alone = (weeks, periods) => ({ weeks: parseWeeks(weeks), periods, before: '', after: '' });
  const compact = /^[单双]?[\d０-９]/.test(line) ? [...halfWidth(line).matchAll(COMPACT_TIME)] : [];
  if (compact.map(([whole]) => whole).join('').length === line.length)
    return compact.map(([, weeks, periods]) => alone(weeks, parsePeriods(periods)));
  if (ONLY_WEEKS.test(line)) return [alone(line.replace(/^\d节\//, ''))];
  return /周|week/i.test(line) && !EXAM.test(line) ? scanTimes(line).filter((time) => time.weeks) : [];
}

const givesTime = (line) => line.times.length > 0;

const textsOf = (lines) => lines.map((line) => line.text);

function linesWithBreaks(element) {
  const lines = [];
  let followsBreak = false;
  for (const whole of bounded(spacedLinesOf(element))) {
    const text = whole.slice(0, MAX_FIELD_LENGTH);
    if (!text || SEPARATOR.test(text)) followsBreak = true;
    else if (!COURSE_NATURE.test(text) || lines.length === 0) {
      lines.push({ text, followsBreak, times: timesOf(text) });
      followsBreak = false;
    }
  }
  return lines;
}

/** The lines of each of a cell's boxes, where every box holds whole entries. Else all the lines as one box. */
function boxesOf(element) {
  const children = element.children.filter((child) =>
    typeof child === 'string' ? child.trim() : child.children.length > 0,
  );
  if (children.length > 1 && children.every(hasTag('div'))) {
    const boxes = children.map(linesWithBreaks).filter((box) => box.length > 0);
    const isEntry = (box) => box.length > 1 && box.some(givesTime);
    const isUnreadable = (box) => box.length >= FEWEST_ENTRY_LINES;
    if (boxes.some(isEntry) && boxes.every((box) => isEntry(box) || isUnreadable(box))) return boxes;
  }
  return [linesWithBreaks(element)];
}

/** Runs of lines between breaks that are long enough to be an entry, but give no time. */
function untimedRuns(lines, courses) {
  const runs = [];
  for (const line of lines) {
    if (line.followsBreak || runs.length === 0) runs.push([]);
    runs.at(-1).push(line);
  }
  const isEntryLike = (run) =>
    (run.length >= FEWEST_ENTRY_LINES || (courses && run.length === 2 && isCourseAndRoom(textsOf(run), courses))) &&
    !run.some((line) => EXAM.test(line.text));
  // A run just above a time is the head of that entry, whose blank field made the break.
  const headsNext = (index) => index + 1 < runs.length && givesTime(runs[index + 1][0]);
  return runs.filter((run, index) => isEntryLike(run) && !run.some(givesTime) && !headsNext(index));
}

/** An entry starts after a break, or else as many lines before its time as the cell's first entry does. */
function blocksOf(lines) {
  const anchors = lines.flatMap((line, index) => (givesTime(line) ? [index] : []));
  const starts = anchors.map((anchor, n) => {
    if (n === 0) return 0;
    const earliest = anchors[n - 1] + 1;
    const broken = lines.slice(earliest, anchor).findLastIndex((line) => line.followsBreak);
    return broken >= 0 ? earliest + broken : Math.max(earliest, anchor - anchors[0]);
  });
  const texts = (from, to) => textsOf(lines.slice(from, to));
  return anchors.map((anchor, n) => ({
    lines: lines.slice(starts[n], starts[n + 1]),
    times: lines[anchor].times,
    above: texts(starts[n], anchor),
    below: texts(anchor + 1, starts[n + 1]),
    text: texts(starts[n], starts[n + 1]).join(' '),
  }));
}

const wordsOf = (text = '') =>
  text
    .replace(/(?:周次|周数|时间)[:：]?$|[(（]\d+ ?人[)）]/g, '')
    // A spreadsheet export parts all the details by slashes. One slash alone joins two teachers.
    .split(/\/.*\//.test(text) ? /[\s/]+/ : /[\s◇;；]+/)
    .filter(Boolean);

/** Parts a block's lines into the name, the type, the periods, odd or even, and the other lines above and below the time. */
function partsOf({ times, above, below }) {
  const beside = wordsOf(times[0].before);
  const lines = above.length > 0 ? [...above, beside.join(' ')].filter(Boolean) : beside;
  // A line in brackets is a room or a note, and never a name.
  const [title, ...rest] = BRACKETED.test(lines[0]) ? ['', ...lines] : lines;
  const [typeLine, periodsLine, parityLine] = [TYPE_LINE, PERIODS_LINE, PARITY_LINE].map((kind) =>
    [...rest, ...below].find((line) => kind.test(line)),
  );
  const others = (some) =>
    some
      .map((line) => line.replace(PARITY_LINE, ''))
      .filter((line) => line && line !== typeLine && line !== periodsLine);
  return {
    course: title && { name: labelledFields(title).name ?? title, type: typeOfWord(typeLine) },
    above: title === undefined ? undefined : others(rest),
    ownPeriods: periodsLine && parsePeriods(periodsLine),
    parity: PARITY_LINE.exec(parityLine)?.[1],
    below: others(below),
  };
}

/** Whether an entry with no weeks of its own has run into this block. */
function isMixed({ lines }, isFirst, courses) {
  const detailsOf = ({ text, times }) => {
    if (times.length > 0) return [...wordsOf(times[0].before), ...wordsOf(times.at(-1).after)];
    return TYPE_LINE.test(text) || PERIODS_LINE.test(text) || PARITY_LINE.test(text) ? [] : [text];
  };
  const [title = '', ...details] = lines.flatMap((line, index) =>
    index > 0 && line.followsBreak && !givesTime(line) ? ['', ...detailsOf(line)] : detailsOf(line),
  );
  // What was taken for the name may end in a room, or be the room of the entry before.
  const words = title.split(' ').slice(isFirst || lines[0].followsBreak ? 1 : 0);
  const rooms = words.filter((word) => isRoom(word) && !courses.has(word));
  return holdsAnotherCourse([...rooms, ...details.filter((line) => line !== title)], courses);
}

function entriesOfLines(lines, place, rolesOf, courses) {
  if (!lines.some(givesTime)) {
    const [name, ...others] = textsOf(lines);
    return statesNothing(name) ? [] : [{ name, ...place, ...rolesByLook(others), text: [name, ...others].join(' ') }];
  }
  const untimed = untimedRuns(lines, courses);
  const skipped = new Set(untimed.flat());
  const blocks = blocksOf(lines.filter((line) => !skipped.has(line)));
  const unread = untimed.map((run) => ({ text: textsOf(run).join(' ') }));
  // One stray entry shifts the bounds of all the others.
  if (courses && blocks.some((block, index) => isMixed(block, index === 0, courses)))
    return [...blocks.map(({ text }) => ({ text })), ...unread];
  let course = {};
  let above = [];
  const entries = blocks.flatMap((block) => {
    const parts = partsOf(block);
    // A time with no name above it is a further meeting of the course before.
    course = parts.course || course;
    above = parts.above ?? above;
    // `甲[1-8]周，乙[9-16]周`: each teacher stands before their own weeks.
    const isShared = block.above.length > 0 && block.times[0].before && !block.times[0].periods;
    return block.times.map(({ weekday = place.weekday, periods, weeks, after }, index) => ({
      ...course,
      ...rolesOf(above, [...wordsOf(after), ...parts.below]),
      ...(isShared && index > 0 && block.times[index - 1].after && { teacher: block.times[index - 1].after }),
      weekday,
      periods: periods ?? parts.ownPeriods ?? place.periods,
      weeks: weeksPicked(weeks, parts.parity),
      text: block.text,
    }));
  });
  return [...entries, ...unread];
}

/** Whether a cell holds a class, though it may be in markup that its product is not known to use. */
export const mentionsWeeks = (element) => /\d.{0,2}周/.test(textOf(element));

/**
 * The entries of a week grid's cell. `rolesOf(above, below)` gives `{ teacher, location }` from the lines around the
 * time, the name apart. Text with no time in it comes back as one entry, which has weeks only if the cell does.
 * Where entries may lack weeks, `courses` is the set of names that the page is known to have.
 */
export const entriesOfCell = ({ element, ...place }, rolesOf = rolesByLook, courses = null) =>
  boxesOf(element).flatMap((lines) => entriesOfLines(lines, place, rolesOf, courses));
