// 乘方: the page's `kbxx` array or the grid drawn from it, the newer version's responses, and the dates of one week.
import { decodeHTML } from 'entities/decode';
import { parsePeriods } from '../../domain/notation/periods.js';
import { parseWeeks } from '../../domain/notation/weeks.js';
import { findAll, findOne, hasClass } from '../html/query.js';
import { linesOf } from '../html/text.js';
import { bounded, MAX_ELEMENTS } from '../limits.js';
import { field, fieldsInLine, parseJson, recordsIn } from '../source/json.js';
import { bracketAt } from '../source/script.js';
import { gridsHolding } from '../tables/weekGrid.js';
import { firstMondayFrom, termOf } from '../timetable/calendar.js';
import { periodsFrom } from '../timetable/entries.js';
import { typeOfWord } from '../timetable/types.js';

const entryOf = (row) => ({
  name: field(row.kcmc),
  type: typeOfWord(field(row.jxhjmc)),
  weekday: Number(field(row.xq)),
  periods: row.ps ? periodsFrom(field(row.ps), field(row.pe)) : parsePeriods(field(row.jcdm2, row.jcdm)),
  weeks: parseWeeks(field(row.zcs, row.zc)),
  location: field(row.jxcdmcs, row.jxcdmc),
  teacher: field(row.teaxms),
  text: fieldsInLine(row.kcmc, field(row.zcs, row.zc), row.xq, field(row.jcdm2, row.jcdm, row.ps), row.jxcdmcs),
});

/** `202401` is the first term of the year that starts in 2024. */
function termOfCode(code) {
  const [, year, number] = /^(20\d\d)0([1-3])$/.exec(field(code)) ?? [];
  return year && termOf(`${year}-${+year + 1}-${number}`);
}

const isBox = hasClass('kbdiv');

/** A box shows `name★weeks` and the room. Only its tooltip has the teacher, and the whole of a long name. */
function drawnEntry(box, { weekday, periods }) {
  const [head = '', location] = linesOf(box);
  const [shown, weeks] = head.split('★');
  // The page writes the tooltip without quotes, so a space cuts it short. A line counts only if it has its end.
  const tip = (label) => new RegExp(`${label}：(.*)[\r\n]`).exec(decodeHTML(field(box.attributes.title)))?.[1];
  const name = shown.endsWith('...') ? tip('课程名称') : shown;
  const text = fieldsInLine(head, location);
  return { name, weekday, periods, weeks: parseWeeks(weeks), location, teacher: tip('授课教师'), text };
}

function readHtml(page) {
  for (const script of page.scripts) {
    const start = /\bkbxx\s{0,9}=\s{0,9}(?=\[)/.exec(script);
    if (!start) continue;
    const items = bracketAt(script, start.index + start[0].length, MAX_ELEMENTS).items.filter(Boolean);
    return { entries: bounded(items).map((text) => recordsIn([parseJson(text)]).map(entryOf)[0] ?? { text }) };
  }
  const [grid] = page.text.includes('kbdiv') ? gridsHolding(page, (cell) => findOne(cell, isBox)) : [];
  const entriesOf = (cell) => findAll(cell.element, isBox).map((box) => drawnEntry(box, cell));
  return grid && { entries: grid.cells.flatMap(entriesOf), bells: grid.bells };
}

const isMeeting = (row) => 'kcmc' in row && 'teaxms' in row && 'xq' in row;

/** `[meetings, days]` for one week. A day's `xqmc` is its weekday. */
function readWeek([meetings, days]) {
  const wednesday = recordsIn(days).find((day) => field(day.xqmc) === '3');
  if (!wednesday) return null;
  const rows = recordsIn(meetings);
  return { spareEntries: rows.map(entryOf), startMonday: firstMondayFrom(field(wednesday.rq), field(rows[0]?.zc, 1)) };
}

function readJson(json) {
  const rows = recordsIn(json.data ?? json.rows ?? json);
  if (!rows.some(isMeeting)) return Array.isArray(json) && readWeek(json);
  const dated = rows.find((row) => row.pkrq && field(row.xq) !== '7');
  return {
    entries: rows.map(entryOf),
    term: termOfCode(rows[0].xnxqdm),
    startMonday: firstMondayFrom(field(dated?.pkrq), field(dated?.zc)),
  };
}

export const chengfang = { family: 'chengfang', readHtml, readJson };
