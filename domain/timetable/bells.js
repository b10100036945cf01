// A bell table lists `{ start, end }` for each period. A later period is not always later in the day.

/** The clock times that a run of periods covers. */
export function periodTimes(bells, { startPeriod, endPeriod }) {
  let { start, end } = bells[startPeriod - 1];
  for (const bell of bells.slice(startPeriod, endPeriod)) {
    if (bell.start < start) start = bell.start;
    if (bell.end > end) end = bell.end;
  }
  return { start, end };
}

/** A table of at least `count` periods, taking those that `bells` lacks from the campus's table. */
export const extendBells = (bells, count, campusBells) => [...bells, ...campusBells.slice(bells.length, count)];
