import { halfWidth } from '../notation/spelling.js';
import { NAMED_WEEKDAY, parseWeekday } from '../notation/weekday.js';
import { ascending, range } from '../timetable/numbers.js';

const LETTERS = { m: 1, t: 2, w: 3, r: 4, h: 4, f: 5, s: 6, u: 7 };
const DAY = new RegExp(`${NAMED_WEEKDAY}|[一二三四五六日]|mo|tu|we|th|fr|sa|su|[mtwrhfsu]`, 'g');
const BETWEEN_DAYS = /^(?:[\s,/&.+_-]|and|和)*$/;
const FIRST_TO_LAST = /^([^-]{1,9}?) ?(?:[-~至到]| to ) ?([^-]{1,9})$/;
// A place for each day of the week, as in `-T-T---`, from Monday or from Sunday.
const FROM_MONDAY = /^[m_.-][t_.-][w_.-][trh_.-][f_.-]([s_.-][su_.-]?)?$/;
const FROM_SUNDAY = /^([su_.-])([m_.-][t_.-][w_.-][trh_.-][f_.-][s_.-])$/;

function placedDays(text) {
  const places = FROM_MONDAY.test(text) ? text : FROM_SUNDAY.test(text) && text.replace(FROM_SUNDAY, '$2$1');
  return places && [...places].flatMap((mark, at) => (/[a-z]/.test(mark) ? at + 1 : []));
}

function listedDays(text) {
  if (!BETWEEN_DAYS.test(text.replace(DAY, ''))) return [];
  // Where R is Thursday each day has one letter, so SU is the whole weekend. A T after T or W is Thursday too.
  const lettered = text.replace(/([tw])t(?=f|$)/, '$1r');
  const names = /^[mtw]*r[fsu]*$/.test(lettered) ? [...lettered] : (text.match(DAY) ?? []);
  return ascending(names.map((name) => LETTERS[name] ?? parseWeekday(name)));
}

/** The days of `MWF`, `TuTh`, `Mon/Wed`, `Mon-Fri`, `-T-R---` or `周一、三`. Empty if the text holds anything else. */
export function readWeekdays(text) {
  const plain = halfWidth(text).trim().toLowerCase();
  const [first, last] = (FIRST_TO_LAST.exec(plain) ?? []).slice(1).map(listedDays);
  const isRange = first?.length === 1 && last.length === 1 && (plain.length > 3 || plain === 'm-f');
  return isRange ? range(first[0], last[0]) : placedDays(plain) || listedDays(plain);
}
