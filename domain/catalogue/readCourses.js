import { distinct } from '../groupBy.js';
import { say } from '../schemas/validate.js';
import { describeColumns, rowFilter } from './columns.js';
import { foldSections } from './foldSections.js';
import { checkTextSize } from './ImportRefused.js';
import { mapColumns } from './mapping.js';
import { continueCourses } from './mergedCells.js';
import { placeRows } from './placeRows.js';
import { rowReader } from './rowReader.js';
import { tableOf } from './table.js';

const REQUIRED_FIELDS = ['code', 'name'];
// The columns that each of an offering's texts comes from.
const SOURCES = {
  teacher: ['teacher'],
  location: ['location'],
  timeText: ['time', 'weekday', 'periods', 'start', 'days'],
};
const LONGEST_QUOTE = 120;

const noteAt = (place, { sentence, value }) => ({ ...place, sentence, value: value.slice(0, LONGEST_QUOTE) });

// A term that cannot be read would else be listed for every row.
const wordsOf = ({ sentence, value }) => `${sentence} ${value}`;

function readRows(table, mapping, { only, term, fileName }) {
  const readRow = rowReader(table, mapping, { term, fileName });
  const isWanted = rowFilter(table, only);
  const wanted = continueCourses(table.rows, mapping).filter(({ cells }) => isWanted(cells));
  checkTextSize(wanted.map(({ cells }) => cells));
  const [sections, refused, warnings] = [[], [], []];
  for (const { place, cells, titles, firstRow } of wanted) {
    const read = readRow(cells, titles);
    if (read?.refusal) {
      refused.push({ ...noteAt(place, read.refusal), code: read.code });
    } else if (read) {
      sections.push({ ...read, place, firstRow });
      warnings.push(...read.warnings.map((warning) => noteAt(place, warning)));
    }
  }
  for (const note of placeRows(sections)) warnings.push(noteAt(note.place, note));
  const courses = foldSections(sections).map(({ course, place, otherName }) => {
    if (otherName) {
      const value = `${course.code} ${otherName.course.name}`;
      warnings.push(noteAt(otherName.place, { sentence: say('Other rows give this code another name'), value }));
    }
    return { ...course, place };
  });
  const rowsStateTerms = sections.every(({ statesTerm }) => statesTerm);
  return { wantedRowCount: wanted.length, rowsStateTerms, courses, refused, warnings: distinct(warnings, wordsOf) };
}

/**
 * A file's sheets as courses, with how its columns were understood. Until the code and the name
 * have columns, `unmapped` names them and there are no courses.
 */
export function readCourses(sheets, { map = {}, only = [], term = null, fileName = '' } = {}) {
  const table = tableOf(sheets);
  const mapping = mapColumns(table, map);
  const unmapped = REQUIRED_FIELDS.filter((field) => !mapping[field]);
  const named = Object.entries(mapping).map(([field, indexes]) => [field, indexes.map((at) => table.columns[at])]);
  return {
    columns: describeColumns(table),
    mapping: Object.fromEntries(named),
    unmapped,
    offeringFields: Object.keys(SOURCES).filter((field) => SOURCES[field].some((source) => mapping[source])),
    skippedSheets: table.skippedSheets,
    rowCount: table.rows.length,
    ...(unmapped.length > 0
      ? { wantedRowCount: 0, rowsStateTerms: true, courses: [], refused: [], warnings: [] }
      : readRows(table, mapping, { only, term, fileName })),
  };
}
