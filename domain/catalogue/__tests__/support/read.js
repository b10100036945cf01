import { readingOptions } from '../../importOptions.js';
import { readCourses } from '../../readCourses.js';

/** Reads a sheet whose rows are written with bars between their cells. */
export const read = (lines, options = {}) =>
  readCourses([{ name: '', rows: lines.map((line) => line.split('|')) }], readingOptions(options));
