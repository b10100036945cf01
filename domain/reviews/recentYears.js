import { plusDays } from '../time/dates.js';
import { termKeyOf } from '../timetable/semester.js';

const YEARS_OF_STUDY = 7;
// A term's exams run into January or July, which already count towards the next term's key.
const EXAM_SEASON_DAYS = 45;

function latestTermOn(today) {
  const running = termKeyOf(plusDays(today, -EXAM_SEASON_DAYS));
  const isSummer = running.endsWith('2') && today.slice(5) >= '07-01';
  return isSummer ? running.replace(/2$/, '3') : running;
}

/** The academic years in which a student may have taken a course, latest first, with the terms that have begun. */
export function recentYears(today) {
  const latest = latestTermOn(today);
  return Array.from({ length: YEARS_OF_STUDY }, (_, back) => {
    const first = +latest.slice(0, 4) - back;
    const year = `${first}-${first + 1}`;
    return { year, terms: [1, 2, 3].map((term) => `${year}-${term}`).filter((key) => key <= latest) };
  });
}
