// Single cells, as registrars write them.
import { decodeHTMLStrict } from 'entities/decode';

const PLACEHOLDER = /^(-+|—+|\/|无|暂无|待定|未定|未安排|不排课|tb[ad]|arr(anged)?|n\/a|#n\/a|null|nan|none|staff)$/i;
const LINE_BREAK_TAG = /<br ?\/?>|<\/(p|div|li)>/gi;
const OTHER_TAG = /<\/?(p|div|span|font|a|b|i|u|em|strong|ul|ol|li)(\s[^<>]{0,500})?>/gi;
// A whole number that passed through a column of decimals.
const NEEDLESS_POINT = /^(\d+)\.0$/;

/** `[MA101]Calculus`, where one column holds both. */
export const CODE_BEFORE_NAME = /^[[【]([\w.-]+)[\]】]\s*(.+)$/s;

/** A cell's text with its line breaks, or '' for the ways of writing "nothing". */
export function paragraphs(cell) {
  if (PLACEHOLDER.test(cell)) return '';
  const text = cell.replace(NEEDLESS_POINT, '$1').replace(LINE_BREAK_TAG, '\n').replace(OTHER_TAG, '');
  return decodeHTMLStrict(text).trim();
}

export const oneLine = (text) => text.replace(/\s+/g, ' ');

/** Codes that differ only in case or width name one course. */
export const codeKey = (code) => code.normalize('NFKC').toUpperCase();

/** A spreadsheet rounds a long number to `1.23457E+11`, after which it names no course. */
export const isRoundedCode = (code) => /^\d([.,]\d+)?E\+\d+$/i.test(code);

const CREDIT_UNITS = /学分|學分|分|\b(credits?|semester|hours?|hrs?|units?|points?|pts|ects|cr)\b\.?/g;
const CREDIT_SEPARATOR = /[-–—~/至到或]|\bto\b|\bor\b|, /;
const LONGEST_CREDIT = 60;

/** `2.0`, `2,5`, `3 hours.` and `1 TO 4 hours.` give `{ lowest, highest }`; anything else gives null. */
export function readCredit(text) {
  if (text.length > LONGEST_CREDIT) return null;
  const numbers = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/,? max\b.*|(?<=\S) ?\(.*\)$/, '')
    .replace(/(\d)([a-z])/g, '$1 $2')
    .replace(CREDIT_UNITS, '')
    .split(CREDIT_SEPARATOR)
    .map((part) => (/^\d*[.,]?\d+$/.test(part.trim()) ? Number(part.replace(',', '.')) : NaN));
  // Falling numbers, as in 3-0-3, are hours of each kind and not a range.
  const isRange = numbers.every((number, index) => number >= (numbers[index - 1] ?? 0));
  return isRange ? { lowest: numbers[0], highest: numbers.at(-1) } : null;
}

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
