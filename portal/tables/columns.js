// The headings that portals and people give to the columns of a course list.
import { halfWidth } from '../../domain/notation/spelling.js';
import { cellText } from './layOut.js';

const MEETING = '(?:上课|授课|开课|排课|教学|实验|上机|实践|实习|课程)?';

// Where a table has two columns for one field, the one that matches the earlier pattern wins.
const HEADINGS = {
  name: [
    '课程名称?|课名|科目名称|course(?:name|title)',
    '课程|科目|课程/环节|环节(?:名称)?|name|course|subject|title|module',
    '名称|实验(?:项目)?名称|实验项目',
  ],
  type: [
    '(?:学时|上课|授课|教学|课堂)(?:类型|方式|形式|环节)|(?:class|session)type',
    '(?:课程)?类型|type|kind',
    '(?:课程)?类别',
  ],
  weekday: [`${MEETING}(?:星期几?|周几)|weekday|days?|dayofweek`],
  periods: [`${MEETING}(?:节次|小节|大节)|节|periods?`],
  startPeriod: ['(?:开始|起始)节[次数]?|(?:start|first|from)period'],
  endPeriod: ['(?:结束|终止|截止)节[次数]?|(?:end|last|to)period'],
  periodCount: ['(?:连上|连续|持续)?节数'],
  weeks: [`${MEETING}(?:周次|起止周次?|起讫周|周段)|(?:上课|教学)周|(?:teaching)?weeks?`, '(?:上课)?周数'],
  startWeek: ['(?:开始|起始)周次?|(?:start|first|from)week'],
  endWeek: ['(?:结束|终止|截止)周次?|(?:end|last|to)week'],
  parity: ['单双周?'],
  time: [
    `(?:已排)?${MEETING}时间(?:[/、,与及和]?${MEETING}(?:地点|教室))?|(?:上课|课程)安排|(?:class|meeting)?times?|schedule|when`,
  ],
  location: [
    `${MEETING}(?:地点|教室|场地)(?:名称)?|实验房间对应场地|location|(?:class)?room|venue|place|where`,
    '实验(?:房间|室)(?:名称)?',
  ],
  building: ['教学楼|building'],
  teacher: [
    '(?:任课|授课|上课|主讲|指导|实验)?(?:教师|老师)(?:姓名|名称)?|实验人员|(?:teacher|instructor|lecturer|tutor)s?',
  ],
};

const PATTERNS = Object.entries(HEADINGS).flatMap(([field, patterns]) =>
  patterns.map((pattern) => ({ field, pattern: new RegExp(`^(?:${pattern})$`) })),
);
const LONGEST_HEADING = 40;

function headingOf(cell) {
  const text = cellText(cell);
  if (!text || text.length > LONGEST_HEADING) return '';
  return halfWidth(text)
    .toLowerCase()
    .replace(/\[[^\]]*\]|\([^)]*\)|[\s_*:]/g, '');
}

/** `{ columns, headings }` for a row that heads a list of courses, where `columns` maps a field to its index. */
export function readColumns(cells) {
  const headings = Array.from(cells, headingOf);
  const columns = {};
  for (const { field, pattern } of PATTERNS) {
    if (field !== 'name' && columns.name === undefined) return null;
    const index = headings.findIndex((heading) => pattern.test(heading));
    if (index >= 0) columns[field] ??= index;
  }
  return Object.keys(columns).length > 1 ? { columns, headings } : null;
}
