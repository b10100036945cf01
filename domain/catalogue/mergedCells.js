// A cell that stands for the one above it: under a merged cell, a ditto mark, or left empty for that purpose.

/** What a workbook's reader writes under the top of a merged cell. */
export const DITTO = '〃';

const SAME_AS_ABOVE = new Set([DITTO, '"', '同上']);
const COURSE_FIELDS = ['code', 'name'];
const SECTION_FIELDS = ['section', 'teacher', 'location', 'time', 'weekday', 'periods', 'start', 'days'];
const OFFERING_FIELDS = [...SECTION_FIELDS, 'periodCount', 'end', 'weeks'];

/** Writes ditto marks out. Each row's `own` has the cells that it states itself. */
export function repeatDittos(rows) {
  let above = [];
  return rows.map((row) => {
    const hasDittos = row.cells.some((cell) => SAME_AS_ABOVE.has(cell));
    const own = hasDittos ? row.cells.map((cell) => (SAME_AS_ABOVE.has(cell) ? '' : cell)) : row.cells;
    above = hasDittos ? row.cells.map((cell, at) => (cell === own[at] ? cell : (above[at] ?? ''))) : own;
    return { ...row, cells: above, own };
  });
}

/**
 * A row with no code or name of its own belongs to the course above. It is a further meeting of that row's
 * section, with the same `firstRow`, unless it names a teacher or a section.
 */
export function continueCourses(rows, mapping) {
  const columnsOf = (fields) => fields.flatMap((field) => mapping[field] ?? []);
  const offeringColumns = new Set(columnsOf(OFFERING_FIELDS));
  let above;
  return rows.map((row, index) => {
    const states = (fields) => columnsOf(fields).some((column) => row.own[column]);
    if (!above || states(COURSE_FIELDS) || !states(SECTION_FIELDS)) {
      above = { ...row, firstRow: index };
      return above;
    }
    const isSameSection = !states(['section']) && (mapping.section || !states(['teacher']));
    const sectionColumns = isSameSection ? columnsOf(['section', 'weeks']) : [];
    const inherits = (column) => !offeringColumns.has(column) || sectionColumns.includes(column);
    const cells = Array.from(
      { length: Math.max(row.cells.length, above.cells.length) },
      (_, column) => row.cells[column] || (inherits(column) ? above.cells[column] : ''),
    );
    above = { ...row, cells, firstRow: isSameSection ? above.firstRow : index };
    return above;
  });
}
