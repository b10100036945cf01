import { WEEKDAYS } from '../time/dates.js';
import { classesOn } from './classesOn.js';
import { assignLanes } from './lanes.js';
import { dateInWeek } from './semester.js';

/**
 * A week as seven columns of laid-out blocks. An overlay is `{ semester, ... }`: its classes align by date, and each
 * of its blocks carries it as `overlay`.
 */
export function weekColumns({ semester, week, shifts, overlays }) {
  const layers = [{ semester }, ...overlays.map((overlay) => ({ semester: overlay.semester, overlay }))];
  const columns = WEEKDAYS.map((weekday) => {
    const date = dateInWeek(semester, week, weekday);
    const classes = layers.flatMap(({ semester: shown, overlay }) =>
      classesOn({ semesters: [shown], shifts }, date).map((found) => ({ ...found, overlay })),
    );
    return { weekday, date, blocks: assignLanes(classes) };
  });
  const periodsUsed = columns.flatMap(({ blocks }) => blocks.map(({ session }) => session.endPeriod));
  return { columns, periodCount: Math.max(semester.bells.length, ...periodsUsed) };
}
