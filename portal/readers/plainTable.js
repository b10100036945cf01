// Any product, or none: a list with recognisable column headings.
import { courseLists, timedEntries } from '../tables/courseList.js';

function readHtml(page) {
  return courseLists(page).some((list) => list.isTimed) && { entries: timedEntries(page) };
}

export const plainTable = { family: 'table', readHtml };
