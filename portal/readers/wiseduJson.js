// 金智 jwapp's responses. Each holds `datas.<action>.rows`, except those of the newer home app.
import { scanTimes } from '../../domain/notation/meetings.js';
import { parseWeeks, weeksOfBits } from '../../domain/notation/weeks.js';
import { field, fieldsInLine, isRecord, recordsIn } from '../source/json.js';
import { bellOf } from '../timetable/bells.js';
import { firstMondayFromStart, termOf } from '../timetable/calendar.js';
import { entriesAt, periodsFrom } from '../timetable/entries.js';
import { typeOfWord } from '../timetable/types.js';

const TIMETABLES = ['xskcb', 'cxxszhxqkb', 'xspkjgcx'];
const CANCELLATION = '02';
const EXTRA_CLASS = '03';

/** The first character of the bits is week 1. */
const weeksOf = (bits, words) => (/^[01]{3,}$/.test(bits) ? weeksOfBits(bits, 1) : parseWeeks(words || bits));

// A teacher may be followed by a staff number.
const teacherOf = (...values) => field(...values).replace(/\/[\w-]+/g, '');

// The graduate school's app has names of its own for some fields.
const courseOf = (row) => ({
  name: field(row.KCM, row.KCMC),
  type: field(row.SYXMMC) || field(row.SFSYK) === '1' ? 'lab' : null,
  weekday: Number(field(row.SKXQ, row.KSJCDM && row.XQ)),
  periods: periodsFrom(field(row.KSJC, row.KSJCDM), field(row.JSJC, row.JSJCDM)),
  weeks: weeksOf(field(row.SKZC, row.ZCBH), field(row.ZCMC)),
  location: field(row.JASMC),
  teacher: teacherOf(row.SKJS, row.JSM, row.JSXM),
  text: fieldsInLine(field(row.KCM, row.KCMC), row.ZCMC, row.SKXQ, row.KSJC, row.JSJC, row.JASMC),
});

/** Some lists give a course one row, with all its meetings in words. */
const entriesOfRow = (row) =>
  !field(row.SKXQ) && /节/.test(field(row.YPSJDD))
    ? entriesAt(field(row.YPSJDD), { ...courseOf(row), location: '', text: fieldsInLine(row.KCM, row.YPSJDD) })
    : [courseOf(row)];

function changeOf(row) {
  const kind = field(row.TKLXDM);
  const from = courseOf(row);
  const moved = { SKXQ: row.XSKXQ, KSJC: row.XKSJC, JSJC: row.XJSJC, SKZC: row.XSKZC, ZCMC: row.XZCMC };
  const to = courseOf({ ...moved, KCM: from.name, JASMC: row.XJASMC, SKJS: row.XSKJS });
  return { from: kind === EXTRA_CLASS ? { ...from, weeks: [] } : from, to: kind === CANCELLATION ? null : to };
}

function readAction(action, rows) {
  const [first = {}] = rows;
  if (action === 'xsdkkc')
    return { changes: rows.sort((a, b) => field(a.SQSJ).localeCompare(field(b.SQSJ))).map(changeOf) };
  if (action === 'dqxnxq') return { term: termOf(field(first.MC)) ?? termOf(field(first.DM)) };
  if (first.XQKSRQ) return { startMonday: firstMondayFromStart(field(first.XQKSRQ), 1) };
  if (action === 'jc') return { bells: rows.map((row) => bellOf(field(row.DM), field(row.KSSJ), field(row.JSSJ))) };
  const holdsCourses = TIMETABLES.includes(action) || (first.KCM && ('SKXQ' in first || /wpk|sjkkc/.test(action)));
  return holdsCourses && { entries: rows.flatMap(entriesOfRow), term: termOf(field(first.XNXQDM)) };
}

/** `1-8周[理论]/name[主讲];9-16周[实验]/name[主讲]`. */
function arrangedEntries(row) {
  const entry = {
    name: field(row.courseName),
    weekday: Number(field(row.dayOfWeek)),
    periods: periodsFrom(field(row.beginSection), field(row.endSection)),
    location: field(row.placeName),
    text: fieldsInLine(row.courseName, row.weeksAndTeachers, row.dayOfWeek, row.beginSection, row.placeName),
  };
  const spells = scanTimes(field(row.weeksAndTeachers));
  if (spells.length === 0) return [{ ...entry, weeks: weeksOf(field(row.week)), teacher: field(row.weeksAndTeachers) }];
  return spells.map(({ weeks, after }) => {
    const [, word, teacher] = /^(?:\[([^\]]*)\])?(.*)$/s.exec(after);
    return { ...entry, type: typeOfWord(word), weeks, teacher };
  });
}

function readJson({ datas }) {
  const [week] = recordsIn(datas);
  if (week?.serialNumber && week.startDate) {
    return {
      startMonday: firstMondayFromStart(field(week.startDate), field(week.serialNumber)),
      term: termOf(field(week.term)),
    };
  }
  if (!isRecord(datas)) return null;
  const { arrangedList, notArrangeList, practiceList } = datas.getMyScheduleDetail ?? datas;
  if (Array.isArray(arrangedList)) {
    return { entries: [arrangedList, notArrangeList, practiceList].flatMap(recordsIn).flatMap(arrangedEntries) };
  }
  const [action, answer] = Object.entries(datas).find(([, value]) => Array.isArray(value?.rows)) ?? [];
  return action && readAction(action, recordsIn(answer.rows));
}

export const wiseduJson = { family: 'wisedu', readJson };
