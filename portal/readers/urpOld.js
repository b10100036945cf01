// The older URP. Its grid has the bells but no weeks, so the courses come from the list below it.
import { courseLists, timedEntries } from '../tables/courseList.js';
import { weekGrids } from '../tables/weekGrid.js';

function readHtml(page) {
  if (!page.text.includes('displayTag') || !courseLists(page).some((list) => list.isTimed)) return null;
  return { entries: timedEntries(page), bells: weekGrids(page)[0]?.bells };
}

export const urpOld = { family: 'urp-old', readHtml };
