export const CATEGORIES = ['study', 'club', 'social', 'other'];
export const REMINDER_MINUTES = [0, 5, 10, 30, 60, 1440];
export const MAX_TITLE_LENGTH = 100;
export const MAX_ITEMS = 5000;
export const MIN_CHUNK_MINUTES = 15;
export const MAX_CHUNK_MINUTES = 240;
export const MAX_TASK_MINUTES = 60_000;
export const MAX_DAYS_TO_DEADLINE = 366;

/** Proposed and dragged times land on multiples of this many minutes. */
export const STEP_MINUTES = 5;
