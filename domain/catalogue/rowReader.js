import { parseTermKey } from '../notation/term.js';
import { MAX_CREDIT, MAX_LENGTHS } from '../schemas/elective.js';
import { say } from '../schemas/validate.js';
import { codeLikeColumns } from './codeColumns.js';
import { provesDayFirst } from './dateSpans.js';
import { digitsAsRanges, provesDigitPeriods } from './digitPeriods.js';
import { roomsIn } from './periodMeetings.js';
import { byMeeting } from './repeats.js';
import { codeReader } from './sectionCodes.js';
import { readTimes, WORDING } from './timeColumns.js';
import { isUnreadTime } from './times.js';
import {
  isRoundedCode,
  oneLine,
  paragraphs,
  readAssessment,
  readCredit,
  readTerm,
  shortened,
  splitCodeAndName,
  withoutRepeats,
  withoutStaffIds,
} from './values.js';
import { readWeekdays } from './weekdays.js';

const TIME_FIELDS = ['time', 'weekday', 'periods', 'periodCount', 'start', 'end', 'weeks'];
const PERIOD_FIELDS = ['time', 'periods', 'days'];
const JOINERS = { time: '; ', teacher: ', ', description: '\n\n', periods: '-', weeks: '-' };
// A data frame fills its empty cells with 0.
const NEVER_ZERO = new Set(['teacher', 'location', ...TIME_FIELDS]);
const PAST_NOON = /(?<![\d:])(1[3-9]|2[0-3]):\d\d/;
const SUMMARY_ROW = /^(合计|总计|小计|共 ?\d|制表|(grand |sub)?total\b)/i;

/** Sections repeat each other's times and terms, so each is parsed once. */
function remembering(read) {
  const known = new Map();
  return (input) => {
    const key = typeof input === 'string' ? input : JSON.stringify(input);
    if (!known.has(key)) known.set(key, read(input));
    return known.get(key);
  };
}

/** A room's name often starts with its building's, though room 1005 need not be in building 10. */
const namesBuilding = (building, room) => /^\D\D/.test(building) && room?.startsWith(building.slice(0, 2));

const placeOf = (parts) =>
  withoutRepeats(oneLine(parts.filter((part, at) => !namesBuilding(part, parts[at + 1])).join(' ')));

const placesOf = (meetings) => [...new Set(meetings.map(placeOf))].filter(Boolean).join(', ');

function refusalOf({ code, name }) {
  if (!code) return { sentence: say('The course code is missing'), value: name };
  if (isRoundedCode(code)) return { sentence: say('A spreadsheet has rounded this course code'), value: code };
  if (!name) return { sentence: say('The course name is missing'), value: code };
  if (code.length > MAX_LENGTHS.code) return { sentence: say('The course code is too long'), value: code };
  if (name.length > MAX_LENGTHS.name) return { sentence: say('The course name is too long'), value: name };
  return null;
}

/**
 * Gives a function from a row's cells and its sheet's titles to `{ course, offering, aliases, section, termText,
 * statesTerm, warnings }`, to `{ refusal, code }`, or to null for a row of totals.
 */
export function rowReader({ columns, rows }, mapping, { term: chosenTerm, fileName }) {
  const wording = /\p{Script=Han}/u.test(columns.join()) ? WORDING.zh : WORDING.en;
  const dayColumns = (mapping.days ?? []).map((index) => ({ index, weekday: readWeekdays(columns[index])[0] }));
  const anyCell = (fields, holds) =>
    fields.flatMap((field) => mapping[field] ?? []).some((index) => rows.some(({ cells }) => holds(cells[index])));
  const is24Hour = anyCell(['time', 'start', 'end'], (cell) => PAST_NOON.test(cell));
  const isDayFirst = anyCell(['time', 'dates'], provesDayFirst);
  const periodsOf = anyCell(PERIOD_FIELDS, provesDigitPeriods) ? digitsAsRanges : (cell) => cell;
  const codeColumns = codeLikeColumns(columns, mapping);
  const codeOf = codeReader(rows, mapping);
  const meetingColumns = Object.fromEntries(
    ['location', ...TIME_FIELDS].map((field) => [field, byMeeting(columns, mapping[field] ?? [])]),
  );
  const timesOf = remembering((texts) => readTimes(texts, { wording, is24Hour, isDayFirst }));
  const [termOf, creditOf, roomsOf] = [readTerm, readCredit, roomsIn].map(remembering);
  const termOfTitles = remembering((titles) => [...titles, fileName].map(parseTermKey).find(Boolean) ?? null);

  return (cells, titles) => {
    const warnings = [];
    const warn = (sentence, value) => warnings.push({ sentence, value });
    const partsOf = (field, indexes = mapping[field] ?? []) =>
      indexes
        .map((index) => paragraphs(cells[index] ?? ''))
        .map((part) => (PERIOD_FIELDS.includes(field) ? periodsOf(part) : part))
        .filter((part) => part && !(part === '0' && NEVER_ZERO.has(field)));
    const textOf = (field, indexes) => partsOf(field, indexes).join(JOINERS[field] ?? ' ');
    const lineOf = (field) => (mapping[field] ? oneLine(textOf(field)) : '');
    const eachMeeting = (field, read) => meetingColumns[field].map((indexes) => read(field, indexes));
    const fitted = (field, text = lineOf(field)) => {
      if (text.length > MAX_LENGTHS[field]) warn(say('This text is too long and was shortened'), text);
      return shortened(text, MAX_LENGTHS[field]);
    };
    const creditIn = (field) => {
      const text = lineOf(field);
      const credit = creditOf(text);
      if (credit?.highest <= MAX_CREDIT) return credit;
      if (text) warn(say('The credit could not be read and was left out'), text);
      return null;
    };

    // A subject without its number would fold unrelated courses into one.
    const hasWholeCode = mapping.code.every((index) => paragraphs(cells[index] ?? ''));
    const named = { code: hasWholeCode ? codeOf(lineOf('code').normalize('NFKC')) : '', name: lineOf('name') };
    const { code, name } = (mapping.code[0] === mapping.name[0] && splitCodeAndName(named.name)) || named;
    if (!(code && name && /\w/.test(code)) && SUMMARY_ROW.test(cells.find(Boolean))) return null;
    const refusal = cells.slice(columns.length).some(Boolean)
      ? { sentence: say('The row has more cells than the header. Check its commas and quotes'), value: code }
      : refusalOf({ code, name });
    if (refusal) return { refusal, code };

    const credit = creditIn('credit');
    const course = {
      code,
      name,
      altName: fitted('altName'),
      department: fitted('department'),
      category: fitted('category'),
      description: fitted('description', textOf('description')),
      assessment: readAssessment(lineOf('assessment')),
      credit: credit && {
        lowest: credit.lowest,
        highest: Math.max(credit.highest, creditIn('creditMax')?.highest ?? 0),
      },
    };

    const termText = lineOf('term');
    const statedTerm = termOf(termText) ?? chosenTerm;
    if (termText && !statedTerm) warn(say('The term could not be read. Name it for the whole file'), termText);
    const { timeText, meetings } = timesOf({
      ...Object.fromEntries(
        TIME_FIELDS.map((field) => [
          field,
          eachMeeting(field, textOf)
            .join('; ')
            .slice(0, 2 * MAX_LENGTHS.timeText),
        ]),
      ),
      dates: (mapping.dates ?? []).map((index) => paragraphs(cells[index] ?? '').slice(0, MAX_LENGTHS.timeText)),
      days: dayColumns.flatMap(({ index, weekday }) =>
        weekday ? { weekday, cell: periodsOf(cells[index] ?? '') } : [],
      ),
    });
    if (isUnreadTime({ timeText, meetings })) {
      warn(say('The time could not be read and is kept as text'), timeText);
    }
    const hasRoomsInTime = !mapping.location && meetings[0]?.startPeriod;
    const offering = {
      term: statedTerm ?? termOfTitles(titles),
      teacher: fitted('teacher', withoutRepeats(withoutStaffIds(lineOf('teacher')))),
      location: fitted('location', hasRoomsInTime ? roomsOf(timeText) : placesOf(eachMeeting('location', partsOf))),
      timeText: fitted('timeText', oneLine(timeText.replace(/;?\n+/g, '; '))),
      meetings,
    };
    const aliases = codeColumns
      .map((index) => ({ code: oneLine(paragraphs(cells[index] ?? '')), name: named.name }))
      .filter((alias) => alias.code && alias.code !== code && alias.code.length <= MAX_LENGTHS.code);
    // Sections are numbered anew in each term, also in one that cannot be read.
    const section = lineOf('section') && `${termText} ${lineOf('section')}`;
    return { course, offering, aliases, section, termText, statesTerm: Boolean(termOf(termText)), warnings };
  };
}
