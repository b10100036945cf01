import { endsLikeCourse, hasCommonSurname, namesPeople } from '../timetable/looks.js';
import { tidyTeachers } from '../timetable/tidy.js';
import { labelledFields } from './labelledFields.js';

const ROOM = /\d|.[楼馆场室厅房区]|[东南西北大]操|平台|线上|网[络课]|中心|\b(?:room|lab|hall)\b/i;
// A head count, a campus or a code may be the best that a cell has for a room, but seldom is.
const DOUBTFUL_ROOM = /^\d{1,3}$|校区$|^[(（].*[)）]$/;
const CLASS_GROUP = /\d班|班$|\d人[)）]?$|^[\w.-]{9,}$/;
const NUMBERED_COURSE = /^[^\d楼馆场室厅房区]{2,}(?:[(（]\d[)）]|[学语育论]\w?\d)$/;
const LATIN = /^[\w .,'-]+$/;
const NOTE = /^[(（[【]|^考[试查]$|\d学[分时]/;

const isUnlabelled = (line) => !/[:：]/.test(line) && !CLASS_GROUP.test(line);

/** Tells teachers from rooms by their labels or their look, for products that keep no fixed order. */
export function rolesByLook(above, below = []) {
  const lines = [...above, ...below];
  const labelled = labelledFields(lines.join(' '));
  const rest = lines.filter(isUnlabelled);
  const rooms = rest.filter((line) => ROOM.test(line));
  return {
    teacher: labelled.teacher ?? rest.find((line) => !ROOM.test(line) && !/^考[试查]$/.test(line)),
    location: labelled.location ?? rooms.findLast((line) => !DOUBTFUL_ROOM.test(line)) ?? rooms[0],
  };
}

export const isRoom = (word) => ROOM.test(word) && !DOUBTFUL_ROOM.test(word);

/** `r` for a room, `p` for what is surely people, `?` for what may be, `c` for a course, and nothing for a note. */
function lookOf(word, courses) {
  if (courses.has(word) || NUMBERED_COURSE.test(word)) return 'c';
  if (NOTE.test(word)) return '';
  if (ROOM.test(word)) return 'r';
  const names = tidyTeachers(word.replace(/[(（].*/, ''));
  if (names.length === 0) return '';
  if (LATIN.test(word)) return '?';
  if (!namesPeople(names.join())) return 'c';
  if (names.length > 1 || (hasCommonSurname(names[0]) && names[0].length < 4)) return 'p';
  return endsLikeCourse(names[0]) || names[0].endsWith('学') ? 'c' : '?';
}

/** Whether two lines, with no time, are a course and its room. */
export const isCourseAndRoom = ([first, second], courses) => /[c?]/.test(lookOf(first, courses)) && isRoom(second);

/**
 * Whether the lines after a course's name hold another course. A doubtful word is the teacher only where nothing
 * else could be, no blank line (`''`) comes before it, and it does not stand between two rooms.
 */
export function holdsAnotherCourse(lines, courses) {
  const wordsOf = (line) => (courses.has(line) || LATIN.test(line) ? [line] : line.split(' '));
  const looks = lines
    .filter(isUnlabelled)
    .flatMap(wordsOf)
    .map((word) => (word ? lookOf(word, courses) : '_'))
    .join('');
  return /c|_\?|r\?_?r/.test(looks) || (looks.includes('?') && looks.replace(/[r_]/g, '').length > 1);
}
