import assert from 'node:assert/strict';
import { test } from 'node:test';
import { summariseWeeks } from '../../timetable/numbers.js';
import { readTimeText } from '../times.js';
import { read } from './support/read.js';

const brief = (meetings) => meetings.map(({ weekday, weeks }) => `${weekday}:${summariseWeeks(weeks).text || 'all'}`);
const scheduleOf = ({ courses }) => courses.map(({ offerings }) => offerings.flatMap((one) => brief(one.meetings)));

const HEADER = 'Code|Title|CRN|Days|Time|Start Date|End Date';
// Week 1 starts on Monday 7 September 2026, and week 15 ends on Friday 18 December.
const rowOf = (code, days, ...dates) => `${code}|Clay|1|${days}|9:00-9:50|${dates.join('|')}`;
const WHOLE_TERM = rowOf('A1', 'MW', '2026-09-07', '2026-12-18');

test('dates become weeks, counted from the week in which the term-long sections start', () => {
  const result = read([
    HEADER,
    WHOLE_TERM,
    rowOf('B1', 'T', '2026-09-07', '2026-10-23'),
    rowOf('C1', 'MR', '2026-10-28', '2026-12-18'),
    rowOf('D1', 'S', '2026-10-17', '2026-10-17'),
    rowOf('E1', 'MF', '2026-10-16', '2026-10-19'),
    rowOf('F1', 'W', '2026-09-09', '2026-10-07'),
    rowOf('F1', 'W', '2026-10-21', '2026-12-16'),
  ]);
  assert.deepEqual(scheduleOf(result), [
    ['1:all', '3:all'],
    ['2:1-7'],
    ['1:9-15', '4:8-15'],
    ['6:6'],
    ['1:7', '5:6'],
    ['3:1-5,7-15'],
  ]);
  assert.deepEqual(
    result.warnings.map(({ value }) => value),
    ['2026-09-07'],
  );
});

test('an exam after the last class stays text beside the weekly meetings of its section', () => {
  for (const days of ['T', '']) {
    const result = read([HEADER, WHOLE_TERM, `A1|Clay|1|${days}|8:00 AM-11:00 AM|2026-12-22|2026-12-22`]);
    assert.deepEqual(scheduleOf(result), [['1:all', '3:all']]);
    assert.match(result.courses[0].offerings[0].timeText, /8:00 AM-11:00 AM 2026-12-22$/);
    assert.equal(result.warnings.length, 1);
  }
});

test('where the file does not show when the term starts, part of a term stays text', () => {
  const half = rowOf('C1', 'M', '2026-10-26', '2026-12-18');
  assert.deepEqual(scheduleOf(read([HEADER, half, rowOf('D1', 'S', '2026-10-17', '2026-10-17')])), [[], []]);
  const later = rowOf('B1', 'T', '2026-09-14', '2026-12-18');
  assert.deepEqual(scheduleOf(read([HEADER, WHOLE_TERM, later, half])), [['1:all', '3:all'], ['2:all'], []]);
  assert.deepEqual(scheduleOf(read([HEADER, later, rowOf('C1', 'M', '2026-09-07', '2026-10-19')])), [['2:all'], []]);
});

test('each term has its own first week', () => {
  const lines = [
    `Fall 2026|${WHOLE_TERM}`,
    `Spring 2027|${rowOf('B1', 'T', '2027-01-18', '2027-04-30')}`,
    `Spring 2027|${rowOf('C1', 'T', '2027-01-26', '2027-01-26')}`,
  ];
  assert.deepEqual(scheduleOf(read([`Term|${HEADER}`, ...lines])).at(-1), ['2:2']);
});

for (const [headings, term, day] of [
  ['Start Date|End Date', '09/07/2026|12/18/2026', '10/03/2026|10/03/2026'],
  ['Start|End', '07/09/2026|18/12/2026', '03/10/2026|03/10/2026'],
  ['From|To', '7.9.2026|18.12.2026', '3.10.2026|3.10.2026'],
  ['MTG_START_DT|MTG_END_DT', '07-SEP-26|18-DEC-26', '03-OCT-26|03-OCT-26'],
  ['meetings.startDate|meetings.endDate', '2026-09-07T00:00:00Z|2026-12-18T00:00:00Z', '2026-10-03|2026-10-03'],
  ['Session Start Date|Session End Date', '20260907|20261218', '20261003|20261003'],
  ['开始日期|结束日期', '2026年9月7日|2026年12月18日', '2026年10月3日|2026年10月3日'],
  ['Begin Date|End Date', '46272|46374', '46298|46298'],
  ['起始日期|结束日期', '２０２６-０９-０７|２０２６-１２-１８', '２０２６-１０-０３|２０２６-１０-０３'],
  ['Meeting Dates', '9/7/26 - 12/18/26', '10/3/26 - 10/3/26'],
  ['Dates', 'Sep 7 - Dec 18, 2026', 'October 3, 2026'],
  ['上课日期', '2026/9/7至2026/12/18', '2026/10/3'],
]) {
  test(`dates are read from ${headings}`, () => {
    const lines = [`Code|Title|CRN|Days|Time|${headings}`, rowOf('A1', 'M', term), rowOf('B1', 'S', day)];
    assert.deepEqual(scheduleOf(read(lines)), [['1:all'], ['6:4']]);
  });
}

test('dates that cannot be read leave the time as text', () => {
  assert.deepEqual(scheduleOf(read([HEADER, rowOf('A1', 'S', '3 Okt. 2026', '3 Okt. 2026')])), [[]]);
});

test('stated weeks count before dates, unless one day is said to hold several', () => {
  const lines = ['1-8|2026-09-07|2026-10-26', '6|2026-10-12|2026-10-12', '1-16|2026-12-21|2026-12-21'];
  const rows = lines.map((line, at) => `A${at}|园林|周一1-2节|${line}`);
  const result = read(['课程号|课程名|上课时间|周次|开始日期|结束日期', ...rows]);
  assert.deepEqual(scheduleOf(result), [['1:1-8'], ['1:6'], []]);
});

test("neither an exam's date nor a first date alone makes a class a one-off", () => {
  for (const [headings, cells] of [
    ['Exam Date', '2026-12-21'],
    ['Start Date', '2026-09-07'],
    ['Start Date|End Date', '2026-09-07|'],
    ['Enrolment Start Date|Enrolment End Date', '2026-08-03|2026-08-04'],
  ]) {
    const lines = [`Code|Title|CRN|Days|Time|${headings}`, rowOf('A1', 'M', cells)];
    if (cells.endsWith('|')) lines.push(WHOLE_TERM.replace('A1', 'B1'));
    assert.deepEqual(scheduleOf(read(lines))[0], ['1:all'], headings);
  }
});

test('a date within a time never leaves it weekly, unless it lasts a term', () => {
  for (const [text, expected] of [
    ['Sat 9:00-12:00 (Oct 17)', []],
    ['17 Oct 2026 Sat 9:00-12:00', []],
    ['Sat 9:00-12:00 10/17, 10/24', []],
    ['FS 9:00-12:00 Oct 16-17', []],
    ['Sat 9:00-12:00\n10/17/2026', []],
    ['10月17日 周六1-4节', []],
    ['2026-10-17(周六) 18:30-20:00', []],
    ['MW 9:00-9:50 10/26-12/18', []],
    ['Mon 9:00-9:50; Wed 9:00-9:50 10/26-12/18', []],
    ['Mon 9:00-9:50 02/30/2026', []],
    ['MW 9:00-9:50 09/07-12/18', ['1:all', '3:all']],
    ['Mon 9:00-9:50 10/05-01/29', ['1:all']],
    ['Mon 9:00-9:50; Fri 8:00-11:00 12/18/2026', ['1:all']],
    ['Mon 9:00-9:50 Mayfield 12', ['1:all']],
  ]) {
    assert.deepEqual(brief(readTimeText(text)), expected, text);
  }
});
