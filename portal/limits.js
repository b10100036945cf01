// Each limit is far above any real page, and keeps the time and memory of reading in step with the page's size.
export const MAX_PAGE_BYTES = 5 * 1024 * 1024;
export const MAX_PASTED_TABLE_LENGTH = 200_000;
export const MAX_DEPTH = 512;
export const MAX_TABLE_DEPTH = 24;
export const MAX_SPAN = 1000;
export const MAX_TABLE_SLOTS = 500_000;
export const MAX_TABLE_TEXT = 300_000;
export const MAX_ELEMENTS = 250_000;
export const MAX_ENTRIES = 10_000;
export const MAX_CHANGES = 300;
export const MAX_FIELD_LENGTH = 2000;

const REASONS = {
  tooLarge: 'The page is larger than 5 MB.',
  tooDeep: 'The page is nested too deeply to be a timetable.',
  tooWide: 'The page has a table with too many rows or columns to be a timetable.',
  tooMany: 'The page holds too many items to be one student’s timetable.',
};

export class PageRefused extends Error {
  /** @param {'tooLarge' | 'tooDeep' | 'tooWide' | 'tooMany'} code */
  constructor(code) {
    super(REASONS[code]);
    this.name = 'PageRefused';
    this.code = code;
  }
}

/** Gives a function that adds to a running total and refuses the page once that passes the limit. */
export function budget(limit, code) {
  let total = 0;
  return (amount = 1) => {
    total += amount;
    if (total > limit) throw new PageRefused(code);
  };
}

/** The same list, unless it is longer than any timetable's entries could be. */
export function bounded(items) {
  if (items.length > MAX_ENTRIES) throw new PageRefused('tooMany');
  return items;
}
