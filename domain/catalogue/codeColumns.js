// Which columns say what course a row is.
import { headingsFor, squeeze } from './headings.js';
import { like, MOST, mostly } from './mostly.js';
import { splitCodeAndName } from './values.js';

const SUBJECT_CODE = /^[A-Z][A-Z\d&/_ -]{0,9}$/;
const SUBJECT = /^\p{Script=Latin}.{0,39}$/u;
const COURSE_NUMBER = /^[a-z]?\d{1,4}(\.\d+)?[a-z]{0,3}$/i;

const joinedCells = (row, indexes) => indexes.map((at) => row.cells[at]).join(' ');

/** A column that seems to hold the code can number each section, which would scatter a course's reviews. */
function codeAboveSections(code, find, { columns, rows }) {
  const parts = ['subject', 'number'].map(find);
  const endsInSection = (row) => {
    const [, course] = /^(.+)-\w{1,4}$/.exec(row.cells[code]) ?? [];
    return course && squeeze(course) === squeeze(joinedCells(row, parts));
  };
  if (!parts.includes(undefined) && rows.filter(endsInSection).length > rows.length * MOST) return parts;
  const isSerial = /id$/i.test(columns[code]) && mostly(rows, code, like(/^\d+$/));
  const lettered = headingsFor(columns, ['code']).find((index) =>
    mostly(rows, index, like(/^[A-Z]{2,8} ?\d{3,4}[A-Z]?$/)),
  );
  if (!isSerial) return null;
  if (lettered !== undefined) return [lettered];
  return mostly(rows, parts[0], like(SUBJECT_CODE)) && mostly(rows, parts[1], like(COURSE_NUMBER)) ? parts : null;
}

/** A course number such as 101 names a course only together with its subject. */
export function findCode(find, name, { columns, rows }) {
  const isCourseNumber = (index) => mostly(rows, index, like(COURSE_NUMBER));
  const countsRows = (index) => squeeze(columns[index]) === 'no' && rows[0].cells[index] === '1';
  const [code, subject] = [find('code'), find('subject')];
  if (code !== undefined && !isCourseNumber(code)) return codeAboveSections(code, find, { columns, rows }) ?? [code];
  const number = [find('number'), code].find((index) => isCourseNumber(index) && !countsRows(index));
  if (number !== undefined && mostly(rows, subject, like(SUBJECT_CODE))) return [subject, number];
  if (mostly(rows, name, splitCodeAndName)) return [name];
  if (number !== undefined && mostly(rows, subject, like(SUBJECT))) {
    const countOf = (...indexes) => new Set(rows.map((row) => joinedCells(row, indexes))).size;
    if (number !== code || countOf(subject, number) > countOf(number)) return [subject, number];
  }
  if (code !== undefined) return [code];
  return [[find('looseCode'), find('number')].find((index) => mostly(rows, index, like(/^(?=.*\d)[\w .-]{5,20}$/)))];
}

/** The columns that a course's code could be taken from, whichever of them it is. */
export const codeLikeColumns = (columns, mapping) => [
  ...new Set([...headingsFor(columns, ['code', 'number', 'looseCode', 'name']), ...mapping.code, ...mapping.name]),
];
