// 强智 puts notes of hours, groups and rescheduling after a course's name.
import { MAX_FIELD_LENGTH } from '../limits.js';
import { typeOfWord } from '../timetable/types.js';

const TYPE_WORD = '(?:讲课|讲授|理论|实验|上机|(?:课程)?实践|实训|实习)';
// In a cell with several entries the hours note accumulates, and its last item is the entry's own.
export const TYPE_NOTE = new RegExp(`[(（,](${TYPE_WORD})(?:学时|[:：][\\d.]+)?[)）]$`);
const NAME_SUFFIX = new RegExp(`(?: [PO]| ?\\[[^[\\]]{0,40}\\]| ?[(（]${TYPE_WORD}(?:学时|[:：][\\d.]+)?[)）])$`);

export function namedCourse(title = '') {
  let name = title.slice(0, MAX_FIELD_LENGTH);
  let type;
  for (let pass = 0; pass < 4; pass++) {
    type ??= typeOfWord(TYPE_NOTE.exec(name)?.[1]);
    name = name.replace(NAME_SUFFIX, '');
  }
  return { name, type };
}
