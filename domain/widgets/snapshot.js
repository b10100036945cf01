// A snapshot lists classes by date, far ahead, so a widget finds today and tomorrow however long the app stays closed.
// targets/widgets/Snapshot.swift reads the same shape.
import { datePart, timePart } from '../time/clock.js';
import { plusDays } from '../time/dates.js';
import { classesOn } from '../timetable/classesOn.js';

export const SNAPSHOT_DAYS = 180;

/** `{ until, days }`, where `days` maps each date that has classes, from `today` to `until`, to those classes. */
export function classesAhead(calendar, today) {
  const until = plusDays(today, SNAPSHOT_DAYS);
  const days = {};
  for (let date = today; date <= until; date = plusDays(date, 1)) {
    const classes = classesOn(calendar, date);
    if (classes.length === 0) continue;
    days[date] = classes.map(({ session: { name, type, location }, start, end }) => ({
      name,
      type,
      location,
      start,
      end,
    }));
  }
  return { until, days };
}

/**
 * What widgets show at `now`: `today` and `tomorrow` as `{ date, classes }`, with classes that have ended marked
 * `over`, and the `next` class that has not, with its date. Null once the snapshot has run out.
 */
export function viewAt({ until, days }, now) {
  const date = datePart(now);
  if (date >= until) return null;
  const dayOf = (day) => ({
    date: day,
    classes: (days[day] ?? []).map((lesson) => ({
      ...lesson,
      date: day,
      over: day === date && lesson.end <= timePart(now),
    })),
  });
  const today = dayOf(date);
  const later = Object.keys(days).find((day) => day > date);
  const next = today.classes.find(({ over }) => !over) ?? (later ? dayOf(later).classes[0] : null);
  return { today, tomorrow: dayOf(plusDays(date, 1)), next };
}

/** The classes that fit in so many rows, and how many `more` follow. Those that are over give way first. */
export function fitClasses(classes, rows) {
  let spare = Math.max(0, classes.length - rows);
  const kept = classes.filter(({ over }) => !(over && spare-- > 0));
  return { shown: kept.slice(0, rows), more: Math.max(0, kept.length - rows) };
}
