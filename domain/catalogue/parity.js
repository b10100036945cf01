/** A word of its own for odd or even weeks: `单`, `(双)`, `单周`, `odd`. 双创楼 is a building. */
export const PARITY = /\(?(?:(?<![\u4e00-\u9fa5])[单双](?:周|(?![\u4e00-\u9fa5]))|\b(?:odd|even)\b(?: weeks)?)\)? ?/i;

/** The weeks that a parity in `text` leaves: none if none are stated, and null if they cannot be known. */
export function pickWeeks(weeks, text) {
  const [parity] = PARITY.exec(text) ?? [];
  if (!weeks) return parity ? null : [];
  const picked = weeks.filter((week) => !parity || week % 2 === Number(/单|odd/i.test(parity)));
  return picked.length > 0 ? picked : null;
}
