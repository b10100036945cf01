// 正方 jwglxt's responses: the timetable, the labs, the bells and the dates of the weeks.
import { parsePeriods } from '../../domain/notation/periods.js';
import { parseWeekday } from '../../domain/notation/weekday.js';
import { parseWeeks } from '../../domain/notation/weeks.js';
import { field, fieldsInLine, recordsIn } from '../source/json.js';
import { bellOf } from '../timetable/bells.js';
import { firstMondayFromStart, termOfYear } from '../timetable/calendar.js';
import { entriesAt } from '../timetable/entries.js';
import { typeOfWord } from '../timetable/types.js';
import { practiceEntry } from './zhengfangMarks.js';

const TERM_NUMBERS = { 3: 1, 12: 2, 16: 3 };

const meeting = (row) => ({
  name: field(row.kcmc),
  weekday: parseWeekday(field(row.xqj, row.xqjmc)),
  periods: parsePeriods(field(row.jcs, row.jc)),
  weeks: parseWeeks(field(row.zcd)),
  location: field(row.cdmc, row.dycd, row.syfj),
  teacher: field(row.jsxm, row.xm),
  text: fieldsInLine(row.kcmc, field(row.xqjmc, row.xqj), field(row.jc, row.jcs), row.zcd, row.sksjdd, row.cdmc),
});

function practice(row, legend) {
  // The line that the page would show. Some universities send nothing else.
  const summary = practiceEntry(field(row.qtkcgs, row.sjkcgs), legend);
  return {
    ...summary,
    ...(field(row.kcmc) && { name: field(row.kcmc), teacher: field(row.jsxm) }),
    ...(field(row.qsjsz) && { weeks: parseWeeks(field(row.qsjsz)) }),
    type: summary.type ?? (field(row.sfsjk) === '1' ? 'practice' : null),
    text: summary.text || fieldsInLine(row.kcmc, row.qsjsz),
  };
}

function timetable({ kbList, sjkList, xsbjList, xsxx }) {
  const legend = new Map(recordsIn(xsbjList).map((row) => [row.xslxbj, typeOfWord(field(row.xsmc))]));
  return {
    entries: [
      ...recordsIn(kbList).map((row) => ({ ...meeting(row), type: legend.get(row.xslxbj) })),
      ...recordsIn(sjkList).map((row) => practice(row, legend)),
    ],
    term: termOfYear(field(xsxx?.XNMC), field(TERM_NUMBERS[field(xsxx?.XQM)], xsxx?.XQMMC)),
  };
}

// In the list of labs, `xm` is the student.
function lab(row) {
  const entry = { ...meeting(row), type: 'lab', teacher: field(row.jsxm) };
  return !entry.weekday && field(row.sksjdd) ? entriesAt(field(row.sksjdd), entry) : [entry];
}

function readJson(json) {
  if (Array.isArray(json.kbList)) return timetable(json);
  const labs = recordsIn(json.items).filter((row) => 'xmmc' in row && 'kcmc' in row);
  if (labs.length > 0) return { entries: labs.flatMap(lab) };
  const rows = recordsIn(json);
  if (rows[0]?.jcmc && rows[0].qssj)
    return { bells: rows.map((row) => bellOf(field(row.jcmc), field(row.qssj), field(row.jssj))) };
  return rows[0]?.zs && rows[0].rq && { startMonday: firstMondayFromStart(field(rows[0].rq), field(rows[0].zs)) };
}

export const zhengfangNewJson = { family: 'zhengfang-new', readJson };
