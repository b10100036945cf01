// Turns tidy entries into sessions, so that no class is listed twice and none clashes with itself.
import { groupsOf } from '../../domain/groupBy.js';
import { periodRuns } from '../../domain/notation/periods.js';
import { MAX_NAME_LENGTH } from '../../domain/timetable/limits.js';
import { ascending } from '../../domain/timetable/numbers.js';
import { typeOfName, typeOfRoom } from './types.js';

const MOST_NAMES = 40;

const distinct = (values) => [...new Set(values)].filter(Boolean).slice(0, MOST_NAMES);

/** As many whole names as a session can hold. */
function joined(names, separator) {
  const text = names.join(separator);
  if (text.length <= MAX_NAME_LENGTH) return text;
  const cut = text.lastIndexOf(separator, MAX_NAME_LENGTH);
  return text.slice(0, cut > 0 ? cut : MAX_NAME_LENGTH).trim();
}

/** What entries of one class say together. A room that another entry spells out more fully counts once. */
export function jointDetails(entries) {
  const { name } = entries[0];
  const rooms = distinct(entries.map((entry) => entry.location));
  const location = joined(
    rooms.filter((room) => !rooms.some((other) => other !== room && other.endsWith(room))).sort(),
    ', ',
  );
  const teacher = joined(distinct(entries.flatMap((entry) => entry.teachers)), ',');
  const type = entries.find((entry) => entry.type)?.type ?? typeOfName(name) ?? typeOfRoom(location) ?? 'theory';
  return { name, type, location, teacher };
}

export const identityOf = ({ type, location, teacher }) => [type, location, ...teacher.split(',').sort()].join('\n');

const maskOf = (weeks) => weeks.reduce((mask, week) => mask | (1 << week), 0);

function anyOverlap(entries) {
  const taken = [];
  return entries.some(({ periods, weeks }) => {
    const mask = maskOf(weeks);
    const clashes = periods.some((period) => taken[period] & mask);
    for (const period of periods) taken[period] |= mask;
    return clashes;
  });
}

/** One week of a course's entries on one weekday, cut wherever the entries that run together change. */
function piecesOfWeek(entries, week) {
  const running = entries.filter((entry) => entry.weeks.includes(week));
  const pieces = [];
  for (const period of ascending(running.flatMap((entry) => entry.periods))) {
    const together = running.filter((entry) => entry.periods.includes(period));
    const firstType = together.find((entry) => entry.type)?.type;
    for (const group of groupsOf(together, (entry) => entry.type ?? firstType)) {
      const details = jointDetails(group);
      const goesOn = group.some((entry) => entry.periods.includes(period - 1));
      const before =
        goesOn && pieces.find((piece) => piece.endPeriod === period - 1 && identityOf(piece) === identityOf(details));
      if (before) before.endPeriod = period;
      else pieces.push({ ...details, startPeriod: period, endPeriod: period, weeks: [week] });
    }
  }
  return pieces;
}

function piecesOf(entries) {
  if (entries.length > 1 && anyOverlap(entries)) {
    return ascending(entries.flatMap((entry) => entry.weeks)).flatMap((week) => piecesOfWeek(entries, week));
  }
  return entries.flatMap((entry) =>
    periodRuns(entry.periods).map((run) => ({ ...jointDetails([entry]), ...run, weeks: entry.weeks })),
  );
}

const mergeWeeks = (pieces) =>
  groupsOf(pieces, (piece) => `${piece.startPeriod}-${piece.endPeriod}`).map((same) => ({
    ...same[0],
    weeks: ascending(same.flatMap((piece) => piece.weeks)),
  }));

function mergePeriods(pieces) {
  const merged = [];
  for (const same of groupsOf(pieces, (piece) => maskOf(piece.weeks))) {
    same.sort((a, b) => a.startPeriod - b.startPeriod);
    same.forEach((piece, index) => {
      if (index > 0 && merged.at(-1).endPeriod + 1 === piece.startPeriod) merged.at(-1).endPeriod = piece.endPeriod;
      else merged.push({ ...piece });
    });
  }
  return merged;
}

function mergeAlike(pieces) {
  if (pieces.length === 1) return pieces;
  const merged = mergePeriods(mergeWeeks(pieces));
  return merged.length < pieces.length ? mergeAlike(merged) : merged;
}

/** Sessions in the order of the week. Entries that differ in type, place or teacher at different times stay apart. */
export const mergeSessions = (entries) =>
  groupsOf(entries, (entry) => `${entry.weekday} ${entry.name}`)
    .flatMap((sameDay) =>
      groupsOf(piecesOf(sameDay), identityOf)
        .flatMap(mergeAlike)
        .map(({ name, type, startPeriod, endPeriod, weeks, location, teacher }) => {
          return { name, type, weekday: sameDay[0].weekday, startPeriod, endPeriod, weeks, location, teacher };
        }),
    )
    .sort((a, b) => a.weekday - b.weekday || a.startPeriod - b.startPeriod || a.weeks[0] - b.weeks[0]);
