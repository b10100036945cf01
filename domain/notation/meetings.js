// Text that gives weekday, periods and weeks together, in any order, for one meeting or several.
import { range } from '../timetable/numbers.js';
import { parsePeriods, periodRuns } from './periods.js';
import { halfWidth } from './spelling.js';
import { NAMED_WEEKDAY, parseWeekday } from './weekday.js';
import { parseWeeks, weeksPicked } from './weeks.js';

// Every repetition is bounded, so that matching stays linear in the length of the text.
const NUMBER = '(?:\\d{1,2}(?![\\d:])|[一二三四五六七八九十]{1,6})';
// A number that goes on from a clock time or a room's name starts no list: `茶室1,4周`.
const LIST_START = '(?<![\\w#.-]|\\d:)(?!(?<=[室楼馆场房厅教区])\\d{1,2},)';
const TO = '(?:--?|[~至到])';
const LIST = `${LIST_START}${NUMBER}(?: ?(?:,|${TO}) ?${NUMBER}){0,30}`;
const DIGITS = '\\d{1,2}(?![\\d:])(?:(?:[,~]|--?)\\d{1,2}(?![\\d:])){0,30}';
const PARITY = '(?:单双|[单双全]|odd|even)周?';
const PARITY_AFTER = `(?:[ |]?(?:\\d节/)?(?:\\(${PARITY}\\)|${PARITY}(?![\\u4e00-\\u9fa5]))|[单双](?=星期|周))`;
const WEEK_UNIT = `(?:(?: ?[单双]?[\\])])? ?周(?![一二三四五六日天])(?:\\)(?=[单双]))?上?${PARITY_AFTER}?|\\(\\[?[单双全]?周\\]?\\)| ?[单双]周| ?周(?=周))`;
const WEEK_RANGE = `(?:[单双]周?|[前后])?(?:第 ?)?(?:${NUMBER}周 ?${TO} ?第?)?${LIST}(?:\\([单双]\\)(?:,?${LIST}|,${LIST}\\([单双]\\))?){0,12}`;
// `生产实习(2周)` and `一周学摄影` say how long something lasts, and not when.
const NOT_A_DURATION =
  '(?!(?<=[\\u4e00-\\u9fa5]\\(共?)(?<![节一二三四五六日]\\()\\d{1,2}周\\)|(?<![第前后])[一二三四五六七八九十]{1,3}周)';
// What changes the meaning of the weeks stays with them, so that they are refused and not misread.
const QUALIFIER = `(?:起(?![止讫])|开始|[以之]后| ?停课| ?除外|[ ,]?\\(?(?:除|不含)第?${DIGITS}周)?`;
const WEEKS = `${NOT_A_DURATION}${WEEK_RANGE}${WEEK_UNIT}(?:[, ](?=[^;]{1,60}?周)${WEEK_RANGE}${WEEK_UNIT}){0,30}${QUALIFIER}`;
const ENGLISH_WEEKS = `\\b(?:weeks?|wks?)[ :.]{0,2}${DIGITS}${PARITY_AFTER}?`;
const SPACED_LIST = '(?<=第)\\d\\d?(?: \\d\\d?){1,15}';
const PERIODS = `(?:(?:[上中下]午|晚上) ?)?(?:第 ?)?(?:${NUMBER}节 ?${TO} ?第?)?(?:${SPACED_LIST}|${LIST}|(?:[01]\\d){2,6}) ?[大小]?节(?!/[单双]?周)(?:连续\\d节|课)?`;
const ENGLISH_PERIODS = `\\b(?:periods?|p)[ :.]{0,2}${DIGITS}`;
const BARE_WEEKDAY = '(?<![\\u4e00-\\u9fa5])[一二三四五六日](?=[[(]\\d)';
// After a first weekday: `周一、三、五`, `周一至周五`.
const MORE_DAYS = `(?:(?:[,/][一二三四五六日]){1,6}|${TO}(?:星期|周)?[一二三四五六日])(?![\\u4e00-\\u9fa5](?<!第))`;
// Straight after a weekday, bare numbers are periods and a second bracket holds weeks: `星期一 3-4 [1-16]`.
const BARE_PERIODS = `[ [(]{0,2}(${DIGITS})(?![\\d,~-]{0,60}[ (]?(?:周(?![一二三四五六日天])|[节小大单双]))[\\])]?`;
const BARE_WEEKS = ` ?[[{]([单双]?${DIGITS}${PARITY_AFTER}?)[\\]}]周?`;
// Odd or even weeks, said apart from their numbers: `[2-8周]四[7-8节]双`.
const LOOSE_PARITY = /^[\s,|)\]}]{0,3}\(?([单双])周?\)?(?![\u4e00-\u9fa5])/;

const TOKEN = new RegExp(
  `(${NAMED_WEEKDAY}|${BARE_WEEKDAY})(${MORE_DAYS})?(?:${BARE_PERIODS}(?:${BARE_WEEKS})?)?` +
    `|(${PERIODS}|${ENGLISH_PERIODS})(?:${BARE_WEEKS})?|(${WEEKS}|${ENGLISH_WEEKS})`,
  'gi',
);

const withoutPunctuation = (text) =>
  text.replace(/^(?:\d{1,2}节\/周|[\s,，、;；/|@◇:>)）\]】}])+/, '').replace(/[\s,，、;；/|@◇<>(（[【{]{1,8}$/, '');

function weekdaysOf(first, more) {
  const others = more.match(/[一二三四五六日]/g).map(parseWeekday);
  if (/^[,/]/.test(more)) return [first, ...others];
  const [last] = others;
  return last < first ? [...range(first, 7), ...range(1, last)] : range(first, last);
}

function partsOf([, weekday, moreDays, barePeriods, bareWeeks, periods, bracketedWeeks, weeks]) {
  const parts = {};
  if (weekday) parts.weekday = parseWeekday(weekday);
  if (moreDays) parts.weekdays = weekdaysOf(parts.weekday, moreDays);
  if (barePeriods ?? periods) parts.periods = parsePeriods(barePeriods ?? periods);
  // Where the afternoon counts its periods from 1 again, the text does not say which they are.
  if (/^(?:下午|晚上)/.test(periods) && parts.periods[0] < 3) parts.periods = [];
  if (bareWeeks ?? bracketedWeeks ?? weeks) parts.weeks = parseWeeks(bareWeeks ?? bracketedWeeks ?? weeks);
  return parts;
}

/** What is said once, before or after several meetings, holds for them all: `1-16周 周一1-2节,周三3-4节 A101`. */
function shareParts(times, weeksLead) {
  const backwards = [...times].reverse();
  const isWhole = (time) => time.weekday && time.periods && time.weeks;
  backwards.forEach((time, index) => {
    const next = backwards[index - 1];
    const goesOn = next && (next.periods || (next.weekday && !time.periods));
    if (goesOn && !(isWhole(time) && isWhole(next))) time.after ||= next.after;
  });
  const carry = (ordered, part, ...needed) =>
    ordered.forEach((time, index) => {
      if (needed.some((other) => time[other])) time[part] ??= ordered[index - 1]?.[part];
    });
  // A further run of periods is on the same day or days.
  times.forEach((time, index) => {
    const { weekday, weekdays } = times[index - 1] ?? {};
    if (time.periods && !time.weekday) Object.assign(time, { weekday, weekdays });
  });
  carry(backwards, 'periods', 'weekday');
  carry(weeksLead ? times : backwards, 'weeks', 'weekday', 'periods');
}

/**
 * Splits text into `{ weekday, periods, weeks, before, after }`, one for each meeting. A part that is not stated is
 * undefined. `after` is the other text up to the next meeting, most often a room; the first has `before` too.
 * `parity` is a 单 or 双 that stood alone, for a caller that has the weeks from elsewhere.
 */
export function scanTimes(text) {
  const plain = halfWidth(text);
  const times = [];
  let weeksLead;
  let position = 0;
  const keepTextUpTo = (end) => {
    const time = times.at(-1);
    const [mark = '', parity] = LOOSE_PARITY.exec(plain.slice(position, end)) ?? [];
    time.parity ??= parity;
    const words = withoutPunctuation(text.slice(position + mark.length, end));
    if (words) time.after = `${time.after} ${words}`.trim();
  };
  for (const match of plain.matchAll(TOKEN)) {
    const parts = partsOf(match);
    const current = times.at(-1);
    if (current) keepTextUpTo(match.index);
    else weeksLead = Boolean(match[7]);
    if (!current) times.push({ ...parts, before: withoutPunctuation(text.slice(0, match.index)), after: '' });
    else if (Object.keys(parts).some((part) => part in current)) times.push({ ...parts, after: '' });
    else Object.assign(current, parts);
    position = match.index + match[0].length;
  }
  if (times.length === 0) return times;
  keepTextUpTo(text.length);
  if (times.length > 1) shareParts(times, weeksLead);
  for (const time of times) time.weeks = weeksPicked(time.weeks, time.parity);
  return times.flatMap((time) => time.weekdays?.map((weekday) => ({ ...time, weekday })) ?? time);
}

/** `星期三第10-12节{3-17周(单)};…` as `[{ weekday, startPeriod, endPeriod, weeks }]`. Weeks are empty if not stated. */
export const parseMeetings = (text) =>
  scanTimes(String(text ?? '')).flatMap(({ weekday, periods = [], weeks = [] }) =>
    weekday ? periodRuns(periods).map((run) => ({ weekday, ...run, weeks })) : [],
  );
