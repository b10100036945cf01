import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { ascending, range, summariseWeeks } from '../../timetable/numbers.js';
import { parseMeetings, scanTimes } from '../meetings.js';
import { parsePeriods } from '../periods.js';
import { parseTermKey } from '../term.js';
import { parseWeekday } from '../weekday.js';
import { parseWeeks, weeksOfBits } from '../weeks.js';

function examples(parse, cases) {
  for (const [text, expected] of cases) test(`${text}`, () => assert.deepEqual(parse(text), expected));
}

describe('parseWeeks', () => {
  examples(parseWeeks, [
    ['1-3,10', [1, 2, 3, 10]],
    ['３－５周', [3, 4, 5]],
    ['1~2、6、8～9', [1, 2, 6, 8, 9]],
    ['第1周至第3周', [1, 2, 3]],
    ['第十一至十三周', [11, 12, 13]],
    ['03-04', [3, 4]],
    ['9,2,1', [1, 2, 9]],
    ['1-3周(单),4-6周', [1, 3, 4, 5, 6]],
    ['1-2周,5-9周(单)', [1, 2, 5, 7, 9]],
    ['1-2,5-9(单)', [1, 2, 5, 7, 9]],
    ['1-4,7-10(单周)', [1, 3, 7, 9]],
    ['第5-9周|单周', [5, 7, 9]],
    ['(1-6周)双周', [2, 4, 6]],
    ['1-6周,双周', [2, 4, 6]],
    ['1-6 单', [1, 3, 5]],
    ['1-2,双6-10', [1, 2, 6, 8, 10]],
    ['1-2 单5-9', [1, 2, 5, 7, 9]],
    ['2-8 even', [2, 4, 6, 8]],
    ['1-3周(单双周)', [1, 2, 3]],
    ['{第6-8周|2节/周}', [6, 7, 8]],
    ['1-2(周)[05-06-07节]', [1, 2]],
    ['(共2周)/7-8周', [7, 8]],
    ['教学周：第 4-6 周', [4, 5, 6]],
    ['前八周', range(1, 8)],
    ['后八周', []],
    ['1-2周 5-8单周', [1, 2, 5, 7]],
    ['1-2(周),5-8(单周)', [1, 2, 5, 7]],
    ['起止周：1-2', [1, 2]],
    ['第5周起', []],
    ['1-9周(除8周)', []],
    ['9-2周', []],
    ['1-999999999周', []],
    ['2025-09-01', []],
    ['待定', []],
    [null, []],
  ]);

  test('reads back what the app writes', () => {
    const someWeeks = fc.uniqueArray(fc.integer({ min: 1, max: 25 }), { minLength: 1 }).map(ascending);
    const roundTrip = fc.property(someWeeks, (weeks) => {
      const { text, parity = '' } = summariseWeeks(weeks);
      assert.deepEqual(parseWeeks(`${text} ${parity}`), weeks);
    });
    fc.assert(roundTrip, { seed: 1 });
  });

  test('bits count from the week that the product starts at', () => {
    assert.deepEqual(weeksOfBits('01101', 0), [1, 2, 4]);
    assert.deepEqual(weeksOfBits('01101', 1), [2, 3, 5]);
  });
});

describe('parsePeriods', () => {
  examples(parsePeriods, [
    ['1－2节', [1, 2]],
    ['2-2', [2]],
    ['6,9,7,8', [6, 7, 8, 9]],
    ['[01-02-03节]', [1, 2, 3]],
    ['第3节-第5节', [3, 4, 5]],
    ['091011', [9, 10, 11]],
    ['第一二节', [1, 2]],
    ['第九十节', [9, 10]],
    ['第九十十一节', [9, 10, 11]],
    ['第十一十二节', [11, 12]],
    ['第十一节', [11]],
    ['第三大节', [5, 6]],
    ['第二大节 (03、04、05小节) 10:00~12:25', [3, 4, 5]],
    ['第1节(08:00-08:50)', [1]],
    ['第5节连续3节', [5, 6, 7]],
    ['08:00-09:40', []],
    ['上午', []],
  ]);
});

describe('parseWeekday', () => {
  examples(parseWeekday, [
    ['星期一', 1],
    ['周二 09-02', 2],
    ['三', 3],
    ['星期4', 4],
    ['Friday', 5],
    [6, 6],
    ['礼拜天', 7],
    ['SUN', 7],
    ['8', null],
    ['1-16周3-4节', null],
    ['Monetary policy', null],
  ]);
});

describe('parseMeetings', () => {
  const meeting = (weekday, startPeriod, endPeriod, weeks) => ({ weekday, startPeriod, endPeriod, weeks });
  examples(parseMeetings, [
    [
      '星期三第10-12节{3-7周(单)};星期五第1-2节{2周,4-5周}',
      [meeting(3, 10, 12, [3, 5, 7]), meeting(5, 1, 2, [2, 4, 5])],
    ],
    ['周一第1,2节{第2-6周|双周}', [meeting(1, 1, 2, [2, 4, 6])]],
    ['[1-4单周]星期三[5-6节]/B309', [meeting(3, 5, 6, [1, 3])]],
    ['1-2周,星期2,第3节-第4节,A101', [meeting(2, 3, 4, [1, 2])]],
    ['第1周——第2周 周二 第5节--第8节', [meeting(2, 5, 8, [1, 2])]],
    ['第1周 到 第2周 周二 第5节 - 第8节', [meeting(2, 5, 8, [1, 2])]],
    ['周一——周二 3--4 [1--2]', [meeting(1, 3, 4, [1, 2]), meeting(2, 3, 4, [1, 2])]],
    ['1-2周 周二 第3 4 5节', [meeting(2, 3, 5, [1, 2])]],
    ['1-2周周四3-4节', [meeting(4, 3, 4, [1, 2])]],
    ['1-2周 三[3-4] A101', [meeting(3, 3, 4, [1, 2])]],
    ['星期一 3-4 [1-2] A101', [meeting(1, 3, 4, [1, 2])]],
    ['1~3(单),4~5周 周一 第三节~第四节', [meeting(1, 3, 4, [1, 3, 4, 5])]],
    ['1-2周 周一1-2节,周三3-4节', [meeting(1, 1, 2, [1, 2]), meeting(3, 3, 4, [1, 2])]],
    ['周一1-2节,周三3-4节 1-2周', [meeting(1, 1, 2, [1, 2]), meeting(3, 3, 4, [1, 2])]],
    ['周二第1,2,5节', [meeting(2, 1, 2, []), meeting(2, 5, 5, [])]],
    ['Thu 5-8 weeks 1-12', [meeting(4, 5, 8, range(1, 12))]],
    ['周一 1-2节 第4周 第7周 9-10周', [meeting(1, 1, 2, [4, 7, 9, 10])]],
    ['周一1-2节 前八周', [meeting(1, 1, 2, range(1, 8))]],
    ['[1-4]周 单周 周一1-2节', [meeting(1, 1, 2, [1, 3])]],
    ['[1-4周]四[7-8节]双', [meeting(4, 7, 8, [2, 4])]],
    ['周一1-2节,周三3-4节(单) 1-4周 双创楼', [meeting(1, 1, 2, [1, 2, 3, 4]), meeting(3, 3, 4, [1, 3])]],
    ['周二至周四 1-4节 9周', [2, 3, 4].map((weekday) => meeting(weekday, 1, 4, [9]))],
    ['周一、三 1节,5节 9周', [1, 5].flatMap((period) => [1, 3].map((day) => meeting(day, period, period, [9])))],
    ['周日至二 1节', [7, 1, 2].map((weekday) => meeting(weekday, 1, 1, []))],
    ['周五1-2,周三3-4', [meeting(5, 1, 2, []), meeting(3, 3, 4, [])]],
    ['周一1-2节 1-9周，第8周停课', [meeting(1, 1, 2, [])]],
    ['周一 下午1-2节 3周', []],
    ['周一 下午5-6节 3周', [meeting(1, 5, 6, [3])]],
    ['Mon 09:00-10:00', []],
    ['周一平 生产实习(2周) 周三1-2节(7周)', [meeting(3, 1, 2, [7])]],
    ['待定', []],
  ]);

  test('scanTimes keeps each meeting’s room', () => {
    const times = scanTimes('6-8周 星期三 第1节-第2节 主楼（东）204,1,3-4周 星期五 第6节-第7节 B2');
    assert.deepEqual(
      times.map(({ weeks, after }) => [weeks.join(), after]),
      [
        ['6,7,8', '主楼（东）204'],
        ['1,3,4', 'B2'],
      ],
    );
  });
});

describe('parseTermKey', () => {
  examples(parseTermKey, [
    ['2025-2026-1', '2025-2026-1'],
    ['2018－2019学年第二学期', '2018-2019-2'],
    ['2024-2025学年 春季学期', '2024-2025-2'],
    ['2024/25 Semester 1', '2024-2025-1'],
    ['2025年秋季学期', '2025-2026-1'],
    ['Spring 2026', '2025-2026-2'],
    ['2026-su', '2025-2026-3'],
    ['2025-09-01', null],
    ['第一学期', null],
  ]);
});
