// 超星: `sdpkkbList` has a row for each period, and `getZclistByXnxq` the weeks and bells.
import { parsePeriods } from '../../domain/notation/periods.js';
import { parseWeeks } from '../../domain/notation/weeks.js';
import { withoutMarkup } from '../html/text.js';
import { field, fieldsInLine, recordsIn } from '../source/json.js';
import { bellOf } from '../timetable/bells.js';
import { firstMondayFromStart, termOf } from '../timetable/calendar.js';
import { parityOfCode } from '../timetable/entries.js';
import { roomIn } from '../timetable/tidy.js';
import { typeOfWord } from '../timetable/types.js';

function entryOf(row) {
  const [name, teacher, location] = [row.kcmc, row.tmc, row.croommc].map((value) => withoutMarkup(field(value)));
  return {
    name,
    // The class's full name is `course【上机】number`.
    type: typeOfWord(/【(.{2,4})】\w*$/.exec(field(row.name))?.[1]),
    teacher,
    location: location && roomIn(field(row.jxlmc), location),
    weekday: Number(field(row.xingqi)),
    periods: parsePeriods(field(row.djc, row.xjc)),
    weeks: parseWeeks(field(row.zcstr, `${field(row.zc)} ${parityOfCode(field(row.zctype))}`)),
    text: fieldsInLine(name, row.zcstr, row.xingqi, row.djc, location),
  };
}

function readJson(json) {
  const data = json.data ?? json;
  const rows = recordsIn(data.kckbData ?? data);
  if (rows.some((row) => 'xingqi' in row && 'kcmc' in row))
    return { entries: rows.map(entryOf), term: termOf(field(rows[0].xnxq)) };
  if (json.ret === 0 && Array.isArray(data) && data.length === 0) return { entries: [] };
  if (!data.jcsjszList && !data.zclist) return null;
  const [week] = recordsIn(data.zclist);
  return {
    bells: recordsIn(data.jcsjszList).map((row) => bellOf(field(row.jc), field(row.kssj), field(row.jssj))),
    startMonday: firstMondayFromStart(field(week?.minrq), field(week?.zc)),
  };
}

export const chaoxing = { family: 'chaoxing', readJson };
