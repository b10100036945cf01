import { plusDays } from '../time/dates.js';
import { termKeyOf } from '../timetable/semester.js';

const YEARS_OF_STUDY = 7;
// A term's exams run into January or July, which already count towards the next term's key.
const EXAM_SEASON_DAYS = 45;

/** The terms in which a student may have taken a course, latest first. Term 3 is the summer. */
export function recentTerms(today) {
  const running = termKeyOf(plusDays(today, -EXAM_SEASON_DAYS));
  // Summer courses end before the autumn term takes over.
  const latest =
    ['07', '08'].includes(today.slice(5, 7)) && running.endsWith('2') ? running.replace(/2$/, '3') : running;
  return Array.from({ length: YEARS_OF_STUDY }, (_, back) => +running.slice(0, 4) - back)
    .flatMap((year) => [3, 2, 1].map((term) => `${year}-${year + 1}-${term}`))
    .filter((key) => key <= latest);
}
