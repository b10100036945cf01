import { parseTermKey } from '../notation/term.js';
import { say } from '../schemas/validate.js';
import { foldSections } from './foldSections.js';
import { checkTextSize } from './ImportRefused.js';
import { mapColumns } from './mapping.js';
import { rowReader } from './rowReader.js';
import { describeColumns, rowFilter, tableOf } from './table.js';

const REQUIRED_FIELDS = ['code', 'name'];
// The columns that each of an offering's texts comes from.
const SOURCES = {
  teacher: ['teacher'],
  location: ['location'],
  timeText: ['time', 'weekday', 'periods', 'start', 'days'],
};
const SECTION_FIELDS = ['section', ...Object.values(SOURCES).flat()];
const OFFERING_FIELDS = [...SECTION_FIELDS, 'end', 'weeks'];
const LONGEST_QUOTE = 120;

/**
 * Where a spreadsheet merges a course's cells over several rows, only the first has them. The others
 * take them from it, and are further meetings of its section unless they name a teacher or a section.
 */
function fillMergedCells(rows, mapping) {
  const columnsOf = (fields) => fields.flatMap((field) => mapping[field] ?? []);
  const has = (cells, fields) => columnsOf(fields).some((index) => cells[index]);
  const ownColumns = new Set(columnsOf(OFFERING_FIELDS));
  let above;
  return rows.map(({ cells, ...place }, index) => {
    if (!above || has(cells, REQUIRED_FIELDS) || !has(cells, SECTION_FIELDS)) {
      above = { place, cells, firstRow: index };
      return above;
    }
    const isSameSection = !has(cells, ['section']) && (mapping.section || !has(cells, ['teacher']));
    const sectionColumns = isSameSection ? columnsOf(['section', 'weeks']) : [];
    const inherits = (column) => !ownColumns.has(column) || sectionColumns.includes(column);
    const filled = Array.from(
      { length: Math.max(cells.length, above.cells.length) },
      (_, column) => cells[column] || (inherits(column) ? above.cells[column] : ''),
    );
    above = { place, cells: filled, firstRow: isSameSection ? above.firstRow : index };
    return above;
  });
}

const noteAt = (place, { sentence, value }) => ({ ...place, sentence, value: value.slice(0, LONGEST_QUOTE) });

function readRows(table, mapping, { only, term, fileName }) {
  const statedTerm = term ?? [...table.titles, fileName].map(parseTermKey).find(Boolean) ?? null;
  const readRow = rowReader(table.columns, mapping, statedTerm);
  const isWanted = rowFilter(table, only);
  const wanted = fillMergedCells(table.rows, mapping).filter(({ cells }) => isWanted(cells));
  checkTextSize(wanted.map(({ cells }) => cells));
  const [sections, refused, warnings] = [[], [], []];
  for (const { place, cells, firstRow } of wanted) {
    const read = readRow(cells);
    if (read?.refusal) {
      refused.push({ ...noteAt(place, read.refusal), code: read.code });
    } else if (read) {
      sections.push({ ...read, place, firstRow });
      warnings.push(...read.warnings.map((warning) => noteAt(place, warning)));
    }
  }
  const courses = foldSections(sections).map(({ course, place, otherName }) => {
    if (otherName) {
      const value = `${course.code} ${otherName.course.name}`;
      warnings.push(noteAt(otherName.place, { sentence: say('Other rows give this code another name'), value }));
    }
    return { ...course, place };
  });
  return { wantedRowCount: wanted.length, courses, refused, warnings };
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
      ? { wantedRowCount: 0, courses: [], refused: [], warnings: [] }
      : readRows(table, mapping, { only, term, fileName })),
  };
}
