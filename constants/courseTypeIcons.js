// Each type also has a tone of the same name, but colour is never the only signal.
export const COURSE_TYPE_ICONS = { theory: 'book', lab: 'flask', computer: 'desktop', practice: 'construct' };
