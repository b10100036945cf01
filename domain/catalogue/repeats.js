// A file can repeat its columns for each meeting or teacher: 星期1, 节次1, 星期2, 节次2.
import { groupsOf } from '../groupBy.js';
import { highest, range } from '../timetable/numbers.js';

export const unnumbered = (heading) => heading?.replace(/(?<=\S)[ #.]{0,2}\d{1,3}$/, '');

/** The columns at `indexes`, each followed by its repeats. */
export const withRepeats = (columns, indexes) =>
  indexes.flatMap((first) =>
    [...columns.keys()].filter((at) => unnumbered(columns[at]) === unnumbered(columns[first])),
  );

/** A field's columns for the first meeting, for the second and so on. One that is not repeated holds for them all. */
export function byMeeting(columns, indexes) {
  const parts = groupsOf(indexes, (at) => unnumbered(columns[at]));
  const count = highest(parts.map((repeats) => repeats.length));
  return range(0, count - 1).map((meeting) => parts.map((repeats) => repeats[repeats.length > 1 ? meeting : 0]));
}
