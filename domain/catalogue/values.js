// Single cells, as registrars write them.
import { decodeHTMLStrict } from 'entities/decode';
import { parseTermKey } from '../notation/term.js';

const PLACEHOLDER =
  /^(-+|—+|\/|无|暂无|待定|未定|未安排|不排课|tb[ad](-tb[ad])?|arr(anged)?|n\/a|#n\/a|null|nan|none|staff|to be (announced|determined|arranged))$/i;
const LINE_BREAK_TAG = /<br ?\/?>|<\/(p|div|li)>/gi;
const OTHER_TAG = /<\/?(p|td|div|span|font|a|b|i|u|em|strong|ul|ol|li)(\s[^<>]{0,500})?>/gi;
// A whole number that passed through a column of decimals.
const NEEDLESS_POINT = /^(\d+)\.0$/;

const CODE_BEFORE_NAME = /^[[【]([\w.-]+)[\]】]\s*(?=.*\p{L})(.+)$/su;
// With or without a section's number, and the empty brackets of a topic that was not set.
const CODE_DASH_NAME = /^([A-Z_]{2,10} ?\d{1,4}[A-Z]{0,3})(?:-\w{1,5})? - (.+?)(?: \(-\))?$/s;
const CODE_AFTER_NAME = /[([（【]([A-Z]{2,8} ?\d{3}[\w.-]{0,20}|\d{6,20})[)\]）】]$/;

/** The two parts of `[MA101]Calculus`, `MA 101-2 - Calculus` or `Calculus (MA101)`. Else null. */
export function splitCodeAndName(text) {
  const [before, after] = [CODE_BEFORE_NAME.exec(text) ?? CODE_DASH_NAME.exec(text), CODE_AFTER_NAME.exec(text)];
  if (before) return { code: before[1], name: before[2] };
  return after && { code: after[1], name: text.slice(0, after.index).trim() };
}

/** A cell's text with its line breaks, or '' for the ways of writing "nothing". */
export function paragraphs(cell) {
  if (PLACEHOLDER.test(cell)) return '';
  if (!/[<&]/.test(cell)) return cell.replace(NEEDLESS_POINT, '$1').trim();
  return decodeHTMLStrict(cell.replace(LINE_BREAK_TAG, '\n').replace(OTHER_TAG, '')).trim();
}

export const oneLine = (text) => text.replace(/\s+/g, ' ');

export const shortened = (text, most) => (text.length > most ? `${text.slice(0, most - 1).toWellFormed()}…` : text);

/** A column with an entry for each meeting often gives them all one room or teacher. */
export function withoutRepeats(text) {
  const different = [...new Set(text.split(/ ?[;；] ?/))].filter(Boolean);
  return different.length > 1 ? text : (different[0] ?? '');
}

/** Students need no staff numbers: `20180042/林望舒` and `林望舒(07015)` are 林望舒. */
export const withoutStaffIds = (text) =>
  text.replace(/\b[a-z]{0,6}\d{4,20}\/(?=\D)|(?<=\S) ?[(（[][a-z]{0,6}\d{4,20}[)）\]]/gi, '');

/** Codes that differ only in case or width name one course. */
export const codeKey = (code) => code.normalize('NFKC').toUpperCase();

/** A spreadsheet rounds a long number to `1.23457E+11`, after which it names no course. */
export const isRoundedCode = (code) => /^\d([.,]\d+)?E\+\d+$/i.test(code);

const CREDIT_UNITS = /学分|學分|分|\b(credits?|semester|hours?|hrs?|units?|points?|pts|ects|cr)\b\.?/g;
const CREDIT_SEPARATOR = /[-–—~至到或]|\bto\b|\bor\b|, /;
const HOURS_THEN_CREDIT = /^\d+(?:[-–]\d+){2,3} ?[([]([\d.]+)[)\]]$/;
const LONGEST_CREDIT = 60;

/** `2.0`, `2,5`, `3 hours.` and `1 TO 4 hours.` give `{ lowest, highest }`; anything else gives null. */
export function readCredit(text) {
  if (text.length > LONGEST_CREDIT) return null;
  const numbers = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(HOURS_THEN_CREDIT, '$1')
    .replace(/,? max\b.*|(?<=\S) ?\(.*\)$/, '')
    .replace(/(\d)([a-z])/g, '$1 $2')
    .replace(CREDIT_UNITS, '')
    .split(CREDIT_SEPARATOR)
    .map((part) => (/^\d*[.,]?\d+$/.test(part.trim()) ? Number(part.replace(',', '.')) : NaN));
  // Falling numbers, or three as in 1-1-2, are hours of each kind and not a range.
  const isRange =
    (numbers.length < 3 || !/\d[-–—]\d/.test(text)) &&
    numbers.every((number, index) => number >= (numbers[index - 1] ?? 0));
  return isRange ? { lowest: numbers[0], highest: numbers.at(-1) } : null;
}

const MINGUO_EPOCH = 1911;

const academicYear = (first) => `${first}-${first + 1}-`;

/** Beside a term's number, an academic year is often cut short: `2025`, `25-26` or Taiwan's `114` for 2025-2026. */
export const readTerm = (text) =>
  parseTermKey(text) ??
  parseTermKey(
    text
      .replace(/^(20\d\d) (?=[1-3]$)/, (_, year) => academicYear(+year))
      .replace(/(?:^| )(1[0-4]\d)(?:[- ]|學年度?第?)(?=[12](?!\d))/, (_, year) => academicYear(+year + MINGUO_EPOCH))
      .replace(/\b(?=\d\d-\d\d\b)/g, '20')
      .replace('/', ' ')
      .replace(/\bsum\b/i, 'summer')
      .replace(/\bsem\b\.?/i, 'semester'),
  );

const ASSESSMENT_WORDS = {
  exam: /考试|考試|笔试|闭卷|开卷|机考|口试|测验|exam|\btest|quiz/i,
  paper: /论文|論文|报告|報告|paper|essay|report|thesis/i,
  project: /项目|设计|作品|大作业|展示|答辩|project|portfolio|presentation/i,
  attendance: /考勤|出勤|签到|attendance|participation/i,
  mixed: /综合|混合|mixed/i,
};

/** The method that a cell names, or null. 考查 only says "not by a formal exam", so it names none. */
export function readAssessment(text) {
  const stated = text.replace(/非考试|\bno (final )?exam/gi, '');
  const methods = Object.keys(ASSESSMENT_WORDS).filter((method) => ASSESSMENT_WORDS[method].test(stated));
  return methods.length > 1 ? 'mixed' : (methods[0] ?? null);
}
