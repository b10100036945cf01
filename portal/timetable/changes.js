// A change is `{ from, to }`: the meetings that a portal cancels, and the entry that takes their place, if any.

const isAffected = (entry, from) =>
  entry.name === from.name &&
  entry.weekday === from.weekday &&
  entry.periods?.length > 0 &&
  entry.periods.every((period) => from.periods.includes(period)) &&
  entry.weeks.some((week) => from.weeks.includes(week));

/** The entries after the changes, oldest change first. A new meeting keeps whatever the change does not restate. */
export function applyChanges(entries, changes) {
  let current = entries;
  for (const { from, to } of changes) {
    const original = current.find((entry) => isAffected(entry, from));
    current = current.flatMap((entry) => {
      if (!isAffected(entry, from)) return [entry];
      const weeks = entry.weeks.filter((week) => !from.weeks.includes(week));
      return weeks.length > 0 ? [{ ...entry, weeks }] : [];
    });
    if (to) {
      const [location, teacher] = [to.location || original?.location, to.teacher || original?.teacher];
      current.push({ ...to, type: original?.type, location, teacher });
    }
  }
  return current;
}
