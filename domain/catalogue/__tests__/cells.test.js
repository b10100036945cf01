import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readTimeText } from '../times.js';
import { readAssessment, readCredit } from '../values.js';
import { readWeekdays } from '../weekdays.js';

function checkAll(read, cases) {
  for (const [text, expected] of cases) assert.deepEqual(read(text), expected, text);
}

test('credits are numbers or ranges, in prose or not', () => {
  const credit = (text) => Object.values(readCredit(text) ?? {});
  checkAll(credit, [
    ['2.0', [2, 2]],
    ['0', [0, 0]],
    ['2,5', [2.5, 2.5]],
    ['１.５学分', [1.5, 1.5]],
    ['3 hours.', [3, 3]],
    ['1 TO 4 hours.', [1, 4]],
    ['3 OR 4 hours.', [3, 4]],
    ['1-5, max. 10', [1, 5]],
    ['5 ECTS', [5, 5]],
    ['3(2-2)', [3, 3]],
    ['3-0-0 (9)', [9, 9]],
    ['3-0-3', []],
    ['0-0-4', []],
    ['2/32', []],
    ['4-Jan', []],
    ['-2', []],
    ['variable', []],
  ]);
});

test('an assessment is known by its words', () => {
  checkAll(readAssessment, [
    ['闭卷考试', 'exam'],
    ['课程论文', 'paper'],
    ['Group project', 'project'],
    ['Essay and exam', 'mixed'],
    ['Essay, no final exam', 'paper'],
    ['考查', null],
  ]);
});

test('weekdays are read from letters, names and ranges', () => {
  checkAll(readWeekdays, [
    ['MTWRF', [1, 2, 3, 4, 5]],
    ['MTWTF', [1, 2, 3, 4, 5]],
    ['TTh', [2, 4]],
    ['TuTh', [2, 4]],
    ['RSU', [4, 6, 7]],
    ['Su', [7]],
    ['M-W-F', [1, 3, 5]],
    ['TT', [2, 4]],
    ['-T-R---', [2, 4]],
    ['M---F--', [1, 5]],
    ['---T---', [4]],
    ['_____SS', [6, 7]],
    ['S-T-T--', [2, 4, 7]],
    ['Mon/Wed', [1, 3]],
    ['Tue-Thu', [2, 3, 4]],
    ['周一、三', [1, 3]],
    ['Online', []],
  ]);
});

test('clock times are read with or without AM and PM', () => {
  const times = (text) => readTimeText(text).map(({ weekday, start, end }) => `${weekday} ${start}-${end}`);
  checkAll(times, [
    ['MW 09:00 AM-10:50 AM', ['1 09:00-10:50', '3 09:00-10:50']],
    ['F 11-12:15pm', ['5 11:00-12:15']],
    ['R 6:30-8:00', ['4 18:30-20:00']],
    ['Tue 0900-0950; Thu 2-4pm', ['2 09:00-09:50', '4 14:00-16:00']],
    ['10:00-11:30 Sat', ['6 10:00-11:30']],
    ['周三 18:30～20:05', ['3 18:30-20:05']],
    ['Sat 6:00-17:50', ['6 06:00-17:50']],
    ['Mon 25:00-26:00', []],
    ['10:00-11:30', []],
    ['Mon 9-11', []],
    ['Mon 9:00-9:50; 13:00-13:50', []],
    ['MW 9:00-9:50 even weeks', []],
    ['周三 18:30-20:05 单周', []],
  ]);
  assert.deepEqual(readTimeText('1-3周 周三 18:30-20:05')[0].weeks, [1, 2, 3]);
  assert.deepEqual(readTimeText('周三 18:30-20:05 单周 1-3周')[0].weeks, [1, 3]);
});

test("a registrar's shorthand for periods is read, and half a schedule is not", () => {
  const times = (text) =>
    readTimeText(text).map(
      ({ weekday, startPeriod, endPeriod, weeks }) => `${weekday} ${startPeriod}-${endPeriod} ${weeks}`,
    );
  checkAll(times, [
    ['一3-4 三07-08 全英语', ['1 3-4 ', '3 7-8 ']],
    ['二11-12 (3周,10周)', ['2 11-12 3,10']],
    ['周五1-2，周三3-4 1-2周', ['5 1-2 1,2', '3 3-4 1,2']],
    ['周一5--6双周; 周三1-2 1-4周', ['1 5-6 2,4', '3 1-2 1,2,3,4']],
    ['周三 1-3周 5-6节 双创楼', ['3 5-6 1,2,3']],
    ['周三 1-5单周 5-6节', ['3 5-6 1,3,5']],
    ['周一1-2节 三3-4节', ['1 1-2 ', '3 3-4 ']],
    ['周一、三 1-2节', ['1 1-2 ', '3 1-2 ']],
    ['周二至周四第5节', ['2 5-5 ', '3 5-5 ', '4 5-5 ']],
    ['周一3-4节 一教301', ['1 3-4 ']],
    ['周四第3 4 5节', ['4 3-5 ']],
    ['周四第3节 1-2周 (9月8日起)', ['4 3-3 1,2']],
    ['星期四 第5节--第8节', ['4 5-8 ']],
    ['星期一5-6节 [1-3单 6 8-9] 文楼101', ['1 5-6 1,3,6,8,9']],
    ['1~2周 101: 2(8,9) 4(3,4,5)\n3周 102: 2(8,9)', ['2 8-9 1,2', '4 3-5 1,2', '2 8-9 3']],
    ['1周 101: 2(8); 102: 4(3)\n3周 101: 2(8)', ['2 8-8 1', '4 3-3 1', '2 8-8 3']],
    ['1~2周 101: 2(18:30~19:30) 2(11,12)', []],
    ['一3-4 三7-8单', []],
    ['周一1-2节 第5周起', []],
    ['周一1-2节 9-3周', []],
    ['周一1-2节; 星期三另定', []],
  ]);
});

test('a time past the longest day or semester is not a meeting', () => {
  checkAll(readTimeText, [
    ['星期一第17-18节', []],
    ['星期一第1-2节{1-40周}', []],
  ]);
});
