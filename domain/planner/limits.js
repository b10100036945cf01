export const CATEGORIES = ['study', 'club', 'social', 'other'];
export const REMINDER_MINUTES = [0, 5, 10, 30, 60, 1440];
export const MAX_TITLE_LENGTH = 80;
// Even with the longest titles, this many stay under the 2 MB that Android can read back as one stored value.
export const MAX_ITEMS = 4000;
export const MIN_CHUNK_MINUTES = 15;
export const MAX_CHUNK_MINUTES = 240;
export const MAX_TASK_MINUTES = 60_000;
export const MAX_DAYS_TO_DEADLINE = 366;

/** Proposed and dragged times land on multiples of this many minutes. */
export const STEP_MINUTES = 5;
