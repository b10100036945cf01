import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { CASES } from './support/cases.js';
import { UNDRAWN_EAMS_PAGE } from './support/eams.js';
import { dayRow, DAYS, linesOf, list, read, row, table } from './support/markup.js';

for (const { title, family, sources, lines, facts = {} } of CASES) {
  test(`${family}: ${title}`, () => {
    const result = read(...sources);
    assert.deepEqual(linesOf(result), lines);
    for (const [name, value] of Object.entries({ kind: 'timetable', family, ...facts })) {
      assert.deepEqual(result[name], value, name);
    }
  });
}

test('control characters and fractional periods never reach a session', () => {
  const rows = [
    { KCM: '声\0学', KSJC: 1, JSJC: 2 },
    { KCM: '和声', KSJC: 1.5, JSJC: 3 },
  ];
  const result = read({ datas: { xskcb: { rows: rows.map((course) => ({ ...course, SKXQ: 1, ZCMC: '1周' })) } } });
  assert.deepEqual(linesOf(result), ['1 1-2|声 学|theory|1||', '?|和声 1周 1 1.5 3']);
});

const blankGrid = (attributes, cell) => table(attributes, row('', ...DAYS), dayRow('第1节', {}, cell));

describe('a timetable with no courses is empty', () => {
  const empties = [
    ['zhengfang-new', blankGrid('id="kbgrid_table_0"')],
    ['zhengfang-new', '<div id="table1"><span>该学年学期尚无您的课表！</span></div>'],
    ['zhengfang-new', { kbList: [] }],
    ['zhengfang-old', blankGrid('id="Table1" class="blacktab"')],
    ['qiangzhi', blankGrid('id="kbtable"', '<div class="kbcontent">&nbsp;</div>')],
    ['eams', '<script>var table0 = new CourseTable(2031, 77);</script>'],
    ['eams-new', { studentTableVms: [{ activities: [] }] }],
    ['wisedu', { datas: { xskcb: { rows: [] } } }],
    ['wisedu', blankGrid('class="wut_table"')],
    ['kingosoft', blankGrid('id="mytable"', '<div class="div_nokb"></div>')],
    ['urp-new', { xkxx: [] }],
    ['chengfang', '<script>var kbxx = [];</script>'],
    ['chaoxing', { ret: 0, data: [] }],
    ['table', list(['课程', '星期', '节次', '周次'], ['<td colspan="4">未查询到数据</td>'])],
  ];
  for (const [family, source] of empties) {
    test(family, () => {
      const result = read(source);
      assert.deepEqual([result.kind, result.family, linesOf(result)], ['empty', family, []]);
    });
  }
});

describe('other pages are not timetables', () => {
  const others = {
    grades: list(['课程名称', '成绩', '教师'], ['光学', '90', '甲一']),
    exams: list(['课程名称', '时间', '地点'], ['光学', '2032-01-05 09:00-11:00', '光1']),
    news: list(['名称', '时间'], ['第3周星期一停电通知', '2031-09-01']),
    'a month’s calendar': table('', row(...DAYS), row('1', '2', '3', '4', '5', '6', '7')),
    'a script that mentions a product': '<script>$(".timetable_con, .kbcontent, #mytable").show()</script>',
    'a grid that was never drawn': UNDRAWN_EAMS_PAGE,
    'bells alone': [{ jcmc: '1', qssj: '08:00', jssj: '08:45' }],
    'an error': { code: 500, msg: 'error' },
    'a response that was cut short': `{"kbList":[${'{"kcmc":"光学"},'.repeat(2000)}`,
    nothing: '',
  };
  for (const [name, source] of Object.entries(others)) {
    test(name, () => {
      const { kind, sessions, unscheduled, signIn } = read(source);
      assert.deepEqual([kind, sessions, unscheduled, signIn], ['not-a-timetable', [], [], false]);
    });
  }

  test('a sign-in page says so, unless the timetable came with it', () => {
    const form = '<form><input id="yhm"><input type="PASSWORD"></form>';
    assert.equal(read(form).signIn, true);
    assert.equal(read(form, ...CASES[0].sources).signIn, false);
  });
});
