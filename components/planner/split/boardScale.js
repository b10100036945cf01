import { lengthOf, PLANNING_HOURS } from '@/domain/planner/spans';

export const POINTS_PER_MINUTE = 1;

export const BOARD_HEIGHT = lengthOf(PLANNING_HOURS) * POINTS_PER_MINUTE;

export const topAt = (minute) => (minute - PLANNING_HOURS.from) * POINTS_PER_MINUTE;

/** Where a span lies in a day's column, cut to planning hours. */
export function placeOf({ from, to }) {
  const top = Math.max(0, topAt(from));
  return { position: 'absolute', top, height: Math.max(0, Math.min(BOARD_HEIGHT, topAt(to)) - top) };
}
