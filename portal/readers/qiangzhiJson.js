// 强智's two mobile apps. The older answers with a list of meetings, the newer with `data[0].item` or `.courses`.
import { parsePeriods } from '../../domain/notation/periods.js';
import { parseWeeks, weeksPicked } from '../../domain/notation/weeks.js';
import { field, fieldsInLine, recordsIn } from '../source/json.js';
import { bellsOfLabels } from '../timetable/bells.js';
import { firstMondayFrom } from '../timetable/calendar.js';
import { parityOfCode } from '../timetable/entries.js';
import { unlistedIn } from '../timetable/tidy.js';

const LONGEST_SPAN = 20;

/** `30506` and `305,306` are both periods 5 and 6 of Wednesday. */
function slotOf(row) {
  const code = field(row.kcsj, row.classTime, row.weekNoteDetail);
  const [, weekday, periods] = /^0?([1-7])(\d\d(?:\d\d|,0?\1\d\d)*)$/.exec(code) ?? [];
  return { code, weekday: Number(weekday), periods: parsePeriods(periods?.replace(/,0?\d(\d\d)/g, '$1')) };
}

function meetingOf(row) {
  const { code, weekday, periods } = slotOf(row);
  const [name, weeks] = [field(row.kcmc, row.courseName), field(row.classWeekDetails, row.classWeek, row.kkzc)];
  const location = field(row.jsmc, row.location, row.classroomName);
  const text = fieldsInLine(name, weeks, code, location);
  if (code && !weekday) return { text };
  return {
    name,
    type: field(row.syxmName) ? 'lab' : null,
    weekday,
    periods,
    weeks: weeksPicked(parseWeeks(weeks), parityOfCode(field(row.sjbz))),
    location,
    teacher: field(row.jsxm, row.teacherName),
    text,
  };
}

const labelOf = (row) => ({
  periods: slotOf(row).periods,
  text: `${field(row.kssj, row.startTime)}-${field(row.jssj, row.endTIme, row.endTime)}`.slice(0, LONGEST_SPAN),
});

function listedCourse(row) {
  const name = field(row.kcmc);
  return { name, teacher: field(row.jgxm), weeks: parseWeeks(field(row.zc)), mayRepeat: true, text: name };
}

function readJson(json) {
  const data = recordsIn(json.data ?? json);
  const weeks = data.filter((week) => Array.isArray(week.date) && Array.isArray(week.item ?? week.courses));
  if (weeks.length === 0 && !data.some((row) => 'kcsj' in row && 'kkzc' in row)) return null;
  const rows = weeks.length > 0 ? weeks.flatMap((week) => recordsIn(week.item ?? week.courses)) : data;
  const entries = rows.map(meetingOf);
  const wednesday = recordsIn(weeks[0]?.date).find((day) => field(day.xqid) === '3');
  return {
    entries: [...entries, ...unlistedIn(entries, recordsIn(json.nkbList).map(listedCourse))],
    bells: bellsOfLabels(rows.map(labelOf)),
    startMonday: firstMondayFrom(field(wednesday?.mxrq), field(wednesday?.zc)),
  };
}

export const qiangzhiJson = { family: 'qiangzhi', readJson };
