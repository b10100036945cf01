export const COURSE_TYPES = ['theory', 'lab', 'computer', 'practice'];
export const USUAL_PERIODS = 12;
export const MAX_PERIODS = 16;
export const USUAL_WEEKS = 20;
export const MAX_WEEKS = 25;
export const MAX_SESSIONS = 1000;
export const MAX_NAME_LENGTH = 200;
export const MAX_NOTES_LENGTH = 1000;
