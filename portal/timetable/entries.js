// An entry is one item as a page states it: `{ name, type, weekday, periods, weeks, location, teacher, text }`.
// Any field may be missing. `text` is what the student sees if the entry cannot be read. More fields are optional:
// `clock` (`{ start, end, count }`) stands in for `periods`, `weeksAssumed` marks weeks given only by a word such as
// 全周, and `mayRepeat` marks a course with no time that is left out when the rest of the page already says the same.
import { scanTimes } from '../../domain/notation/meetings.js';
import { weeksPicked } from '../../domain/notation/weeks.js';
import { range } from '../../domain/timetable/numbers.js';
import { MAX_FIELD_LENGTH } from '../limits.js';
import { clockSpanIn } from './bells.js';

const NOTHING =
  /^(?:[\s\-—/\\.]*|无|(?:时间|地点)?待定|(?:自由(?:时间|地点) ?){1,2}|未[排定](?:地点|教室|时间)?|(?:时间)?未安排|不排课|.{0,6}(?:暂无|未查询到|没有符合).{0,8}|null|none|n\/a|tb[ad])$/i;
const HIGHEST_PERIOD = 99;

export const statesNothing = (text) => NOTHING.test(text ?? '');

/** Responses give odd weeks as 1 and even weeks as 2. */
export const parityOfCode = (code) => ['单', '双'][code - 1] ?? '';

/** The periods from one number to another, which responses give as numbers or strings. */
export function periodsFrom(first, last) {
  const ends = [Number(first), Number(last)];
  return ends.every((end) => Number.isInteger(end) && end >= 1 && end <= HIGHEST_PERIOD) ? range(...ends) : [];
}

/** An entry for each meeting in `timeText`, which takes from `entry` whatever the text leaves out. */
export function entriesAt(timeText, entry) {
  const text = timeText.slice(0, MAX_FIELD_LENGTH);
  const times = scanTimes(text);
  if (times.length === 0) {
    const clock = entry.weekday && clockSpanIn(text);
    return [clock ? { ...entry, clock } : { text: entry.text }];
  }
  // A room stands before its times only where none follows them.
  const leadingRoom = /\d/.test(times[0].before) && times.every(({ after }) => !after) ? times[0].before : '';
  return times.map(({ weekday, periods, weeks, parity, after }) => {
    const clock = clockSpanIn(after);
    return {
      ...entry,
      weekday: weekday ?? entry.weekday,
      periods: periods ?? entry.periods,
      weeks: weeks ?? weeksPicked(entry.weeks, parity),
      location: entry.location?.trim() || (clock ? clock.rest : after) || leadingRoom,
      clock,
    };
  });
}
