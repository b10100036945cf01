export const MAX_FILE_MEGABYTES = 20;
export const MAX_UNPACKED_MEGABYTES = 128;
export const MAX_ROWS = 50_000;
export const MAX_COLUMNS = 200;
export const MAX_CELLS = 3_000_000;
export const MAX_CHARACTERS = 50_000_000;
export const MAX_READING_SECONDS = 60;
export const MAX_READING_MEGABYTES = 1024;
export const MAX_JSON_DEPTH = 8;
export const MAX_JSON_CONTAINERS = 500_000;

export const bytesIn = (megabytes) => megabytes * 1024 * 1024;
