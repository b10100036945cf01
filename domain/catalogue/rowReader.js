import { scanTimes } from '../notation/meetings.js';
import { parseTermKey } from '../notation/term.js';
import { MAX_CREDIT, MAX_LENGTHS } from '../schemas/elective.js';
import { say } from '../schemas/validate.js';
import { readTimes, WORDING } from './times.js';
import { CODE_BEFORE_NAME, isRoundedCode, oneLine, paragraphs, readAssessment, readCredit } from './values.js';
import { readWeekdays } from './weekdays.js';

const TIME_FIELDS = ['time', 'weekday', 'periods', 'start', 'end', 'weeks'];
const JOINERS = { time: '; ', teacher: ', ', description: '\n\n', periods: '-', weeks: '-' };
const SUMMARY_ROW = /^(合计|总计|小计|共 ?\d|制表|(grand |sub)?total\b)/i;

/** Sections repeat each other's times and terms, so each is parsed once. */
function remembering(read) {
  const known = new Map();
  return (input) => {
    const key = JSON.stringify(input);
    if (!known.has(key)) known.set(key, read(input));
    return known.get(key);
  };
}

/** Beside a term's number, an academic year is often cut short: `2025` or `25-26` for 2025-2026. */
const readTerm = (text) =>
  parseTermKey(text) ??
  parseTermKey(
    text
      .replace(/^(20\d\d) (?=[1-3]$)/, (_, year) => `${year}-${+year + 1}-`)
      .replace(/\b(?=\d\d-\d\d\b)/g, '20')
      .replace('/', ' '),
  );

/** A column of "time and place" has each room after its time. */
const roomsIn = (timeText) => [...new Set(scanTimes(timeText).map(({ after }) => after))].filter(Boolean).join(', ');

function refusalOf({ code, name }) {
  if (!code) return { sentence: say('The course code is missing'), value: name };
  if (isRoundedCode(code)) return { sentence: say('A spreadsheet has rounded this course code'), value: code };
  if (!name) return { sentence: say('The course name is missing'), value: code };
  if (code.length > MAX_LENGTHS.code) return { sentence: say('The course code is too long'), value: code };
  if (name.length > MAX_LENGTHS.name) return { sentence: say('The course name is too long'), value: name };
  return null;
}

/**
 * Gives a function from a row's cells to `{ course, offering, section, warnings }`, to `{ refusal, code }`,
 * or to null for a row of totals.
 */
export function rowReader(columns, mapping, defaultTerm) {
  const wording = /\p{Script=Han}/u.test(columns.join()) ? WORDING.zh : WORDING.en;
  const dayColumns = (mapping.days ?? []).map((index) => ({ index, weekday: readWeekdays(columns[index])[0] }));
  const timesOf = remembering((texts) => readTimes(texts, wording));
  const [termOf, creditOf, roomsOf] = [readTerm, readCredit, roomsIn].map(remembering);

  return (cells) => {
    const warnings = [];
    const warn = (sentence, value) => warnings.push({ sentence, value });
    const textOf = (field) => {
      const parts = (mapping[field] ?? []).map((index) => paragraphs(cells[index] ?? ''));
      return parts.filter(Boolean).join(JOINERS[field] ?? ' ');
    };
    const lineOf = (field) => oneLine(textOf(field));
    const fitted = (field, text = lineOf(field)) => {
      if (text.length <= MAX_LENGTHS[field]) return text;
      warn(say('This text is too long and was shortened'), text);
      return `${text.slice(0, MAX_LENGTHS[field] - 1).toWellFormed()}…`;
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
    const named = { code: hasWholeCode ? lineOf('code').normalize('NFKC') : '', name: lineOf('name') };
    const [, bracketed, rest] = (mapping.code[0] === mapping.name[0] && CODE_BEFORE_NAME.exec(named.name)) || [];
    const { code, name } = bracketed ? { code: bracketed, name: rest } : named;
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
    const term = termOf(termText) ?? defaultTerm;
    if (termText && !term) warn(say('The term could not be read. Name it for the whole file'), termText);
    const { timeText, meetings } = timesOf({
      ...Object.fromEntries(TIME_FIELDS.map((field) => [field, textOf(field).slice(0, 2 * MAX_LENGTHS.timeText)])),
      days: dayColumns.flatMap(({ index, weekday }) => (weekday ? { weekday, cell: cells[index] ?? '' } : [])),
    });
    if (/\d|节/.test(timeText) && meetings.length === 0)
      warn(say('The time could not be read and is kept as text'), timeText);
    const hasRoomsInTime = !mapping.location && meetings[0]?.startPeriod;
    const offering = {
      term,
      teacher: fitted('teacher'),
      location: hasRoomsInTime ? fitted('location', roomsOf(timeText)) : fitted('location'),
      timeText: fitted('timeText', oneLine(timeText.replace(/;?\n+/g, '; '))),
      meetings,
    };
    return { course, offering, section: lineOf('section'), warnings };
  };
}
