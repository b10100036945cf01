// Some files number only their sections, and each number holds its course's code.
import { groupsOf } from '../groupBy.js';
import { like, mostly } from './mostly.js';

const AFTER_TERM = /\(20\d\d-20\d\d-\d\)-?([\w.]+)/;
const BEFORE_SEPARATOR = /^(.{4,})[._-]\w{1,3}$/;
const BEFORE_SERIAL = /^(\w{5,})\w\w$/;
// A few courses name each section for its sport or topic.
const AGREEING = 0.95;

const cutBy = (pattern) => (code) => pattern.exec(code)?.[1] ?? code;

/** True if the rows that a cut would fold have one name, as a course's sections do. */
function namesAgree(rows, code, name, cut) {
  const courses = groupsOf(rows, ({ cells }) => cut(cells[code]));
  const agreeing = courses.filter((course) => course.every(({ cells }) => cells[name] === course[0].cells[name]));
  return agreeing.length >= courses.length * AGREEING;
}

/**
 * A function from the number in a column of sections to the course's code, or undefined if they hold none:
 * `(2026-2027-1)-AR101-07`, `AR101.02` and `AR10102` all give `AR101`.
 */
export function courseInSection(allRows, section, name) {
  const rows = allRows.filter(({ cells }) => cells[section] && cells[name]);
  if (mostly(rows, section, like(AFTER_TERM))) return cutBy(AFTER_TERM);
  const isSeparated = mostly(rows, section, like(BEFORE_SEPARATOR));
  const cut = cutBy(isSeparated ? BEFORE_SEPARATOR : BEFORE_SERIAL);
  const isNumbered = isSeparated || mostly(rows, section, like(/^\w{5,}0\d$/));
  return isNumbered && namesAgree(rows, section, name, cut) ? cut : undefined;
}

/** A code that names a term is a section's, under any heading. */
export function codeReader(rows, { code, section, name }) {
  const isOfSections = code.length === 1 && code[0] === section?.[0];
  return (isOfSections && courseInSection(rows, code[0], name[0])) || cutBy(AFTER_TERM);
}
