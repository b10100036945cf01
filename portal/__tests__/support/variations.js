// The ways in which one university's page differs from the next, a cell or a row at a time.
import { dayRow, DAYS, list, row, table } from './markup.js';

const grid = (attributes, days, blank) => table(attributes, row('', ...DAYS), dayRow('第1-2节', days, blank));
const font = (title, text) => `<font title="${title}">${text}</font><br>`;
const details = (teacher, time, room) => font('教师', teacher) + font('周次(节次)', time) + font('教室', room);
const content = (html) => `<div class="kbcontent">${html}</div>`;
const calendarRow = (week, month) => row(week, ...DAYS.map((_, i) => `<td title="2031年${month}${i + 1}"></td>`));
const timed = (...rows) => list(['课程', '上课时间地点'], ...rows);
const wisedu = (action, ...rows) => ({ datas: { [action]: { rows } } });
const eamsScript = (code) => `<script>var table0 = new CourseTable(2031, 77), unitCount = 11; ${code}</script>`;

export const VARIATIONS = [
  {
    title: 'names in elements, entries with no dashes between them, and two times in one field',
    family: 'qiangzhi',
    sources: [
      grid('id="kbtable"', {
        1: content(
          `${font('通知单编号', '编号：77')}<font>编织</font><br>${details('甲一', '1-2(周),5-8(单周)', '坊1')}
          <font>印染</font><br>${details('乙二', '3周(3-5节)', '坊2')}`,
        ),
        2: content(
          `<span>刺绣<br>${details('丙三', '1(周)', '坊3')}————<br>缂丝<br>${details('丁四', '2(周)', '坊4')}</span>`,
        ),
        3: content(`蜡染<br>${details('甲一', '1(周)[01-02节],4(周)[07-08节]', '坊5')}`),
        4: '<p>扎染<br>乙二<br>6-7周<br>坊6</p>',
      }),
      table('', calendarRow('0', '08月2'), calendarRow('1', '09月0')),
    ],
    facts: { startMonday: '2031-09-01' },
    lines: [
      '1 1-2|编织|theory|1-2,5,7|坊1|甲一',
      '1 3-5|印染|theory|3|坊2|乙二',
      '2 1-2|刺绣|theory|1|坊3|丙三',
      '2 1-2|缂丝|theory|2|坊4|丁四',
      '3 1-2|蜡染|theory|1|坊5|甲一',
      '3 7-8|蜡染|theory|4|坊5|甲一',
      '4 1-2|扎染|theory|6-7|坊6|乙二',
    ],
  },
  {
    title: 'the weekly skin with only its teacher labelled, and a job title in a remark',
    family: 'qiangzhi',
    sources: [
      table(
        'class="qz-weeklyTable"',
        row('', ...DAYS),
        dayRow('第二大节', {
          5: `<ul class="courselists"><li class="courselists-item"><div class="qz-hasCourse-title">漆画2</div>
            <div>教师：甲一讲师<br>课序号：01</div><div>03~05节</div><div>[1-2,9周] 星期五</div><div>画楼-3</div></li></ul>`,
        }),
        row('备注', '<td colspan="7">写生 乙二二副教授 9周 11周;</td>'),
      ),
    ],
    lines: ['5 3-5|漆画2|theory|1-2,9|画楼-3|甲一', '-|写生|theory|9,11||乙二二'],
  },
  {
    title: 'paragraphs with no tooltips, two runs of periods, and a cell of plain lines',
    family: 'zhengfang-new',
    sources: [
      grid('id="kbgrid_table_0"', {
        1: '<td id="1-1"><div class="timetable_con"><b class="title">罗盘</b><p>(1-2节,7-8节)3周</p><p>航1</p><p>甲一</p></div></td>',
        2: '<td id="2-1">旗语<br>(1-2节)4周<br>航2</td>',
      }),
    ],
    lines: ['1 1-2|罗盘|theory|3|航1|甲一', '1 7-8|罗盘|theory|3|航1|甲一', '2 1-2|旗语|theory|4|航2|'],
  },
  {
    title: 'practice courses that are only a line of text',
    family: 'zhengfang-new',
    sources: [
      {
        kbList: [],
        sjkList: [
          { sfsjk: '1', qtkcgs: '出海◆甲一(共2周)/7-8周/二号码头' },
          { qtkcgs: '海洋法◇乙二(共1周)/9周/线上学习，自行安排' },
        ],
      },
    ],
    lines: ['-|出海|practice|7-8|二号码头|甲一', '-|海洋法|theory|9||乙二'],
  },
  {
    title: 'an exam that names its week, a teacher named twice, and an entry with no time after a sound one',
    family: 'zhengfang-old',
    sources: [
      grid('class="blacktab"', {
        1: '一周识花<br>周一第1,2节{第1-2周}<br>甲一(甲一,乙二)<br>园1<br>第18周周3(2031-12-31) 09:00-11:00<br>考场2',
        2: '嫁接<br>{第1-4周|2节/双周}<br>楼丙<br><br><br>修剪<br>时间另定<br>丁四<br>园3',
      }),
    ],
    lines: ['1 1-2|一周识花|theory|1-2|园1|甲一,乙二', '2 1-2|嫁接|theory|2,4||楼丙', '?|修剪 时间另定 丁四 园3'],
  },
  {
    title: 'several times on a line, and all the details on one',
    family: 'kingosoft',
    sources: [
      grid('id="mytable"', {
        1: '<div>制茶<br>甲一<br>1-3 单,6[1-2],9[3-4节]<br>茶坊1</div><div>评茶<br>乙二<br>待排<br>茶坊2</div>',
        2: '<div>茶史 丙三 [1-6]周 双周 1-4节 东305 东校区 60</div>',
        3: '茶道<br>丁四<br>31级1班<br><br>2周<br>茶坊3',
        4: '茶会<br>第3周 2031-09-18 14:00 5-6节 茶坊4',
        5: '茶器<br>1-4周<br>单周<br>茶坊5',
      }),
    ],
    lines: [
      '1 1-2|制茶|theory|1,3,6|茶坊1|甲一',
      '1 3-4|制茶|theory|9|茶坊1|甲一',
      '2 1-4|茶史|theory|2,4,6|东305|丙三',
      '3 1-2|茶道|theory|2|茶坊3|丁四',
      '4 5-6|茶会|theory|3|茶坊4|',
      '5 1-2|茶器|theory|1,3|茶坊5|',
      '?|评茶 乙二 待排 茶坊2',
    ],
  },
  {
    title: 'a short lesson code, a name in a variable, and activities that cannot be placed',
    family: 'eams',
    sources: [
      eamsScript(`new TaskActivity("1","甲一","7(2031)","化石(2031)","4","地1","0110000000"); index = 0*unitCount+0;
        var title = "火山(GEO104)"; new TaskActivity("1","甲一","8",this.title,"4","地2","0100000000"); index = 1*unitCount+0;
        new TaskActivity("2","乙二","9","冰川","4","地3","0100000000"); index = day*unitCount+unit;
        table0.newActivity("2","乙二","10","沙漠","4","地4",6);`),
    ],
    lines: ['1 1|化石|theory|1-2|地1|甲一', '2 1|火山|theory|1|地2|甲一', '?|冰川 乙二 地3', '?|沙漠 乙二 地4'],
  },
  {
    title: 'other ways to draw the weeks, and a last entry with none',
    family: 'eams',
    sources: [
      grid('id="manualArrangeCourseTable"', {
        1: '化石 (甲一)<br>(1-2 地1)<br>([5-6],101)<br>火山 (乙二)<br>(另定)',
      }),
    ],
    lines: ['1 1-2|化石|theory|1-2|地1|甲一', '1 1-2|化石|theory|5-6|101|甲一', '?|火山 (乙二) (另定)'],
  },
  {
    title: 'a course’s meetings in words, and the graduate school’s fields',
    family: 'wisedu',
    sources: [
      wisedu('xskcb', { KCM: '对位', YPSJDD: '1-2周 星期一 第1节-第2节 琴房11,3-6周(单) 星期四 第3节-第4节 琴房2' }),
      wisedu('xspkjgcx', { KCMC: '配器', XQ: 2, KSJCDM: 5, JSJCDM: 5, ZCBH: '011', JSXM: '甲一' }),
    ],
    lines: ['1 1-2|对位|theory|1-2|琴房11|', '2 5|配器|theory|2-3||甲一', '4 3-4|对位|theory|3,5|琴房2|'],
  },
  {
    title: 'a grid in markup that the product is not known to use',
    family: 'wisedu',
    sources: [grid('class="wut_table"', { 1: '视唱<br>1-2周<br>琴房1' })],
    lines: ['1 1-2|视唱|theory|1-2|琴房1|'],
  },
  {
    title: 'even weeks by a code, and a building apart from its room',
    family: 'chaoxing',
    sources: [{ data: [{ kcmc: '榫卯', jxlmc: '木楼', croommc: '205', xingqi: 1, djc: 1, zc: '1-5', zctype: '2' }] }],
    lines: ['1 1|榫卯|theory|2,4|木楼 205|'],
  },
  {
    title: 'weeks given only by a word, and a 大节 of three periods',
    family: 'urp-old',
    sources: [
      `<p class="displayTag">${list(
        ['课程名', '周次', '星期', '节次', '节数'],
        ['齿轮', '全周', '1', '第二大节', '3'],
        ['发条', '后八周', '2', '1', '2'],
        ['游丝', '第5周起', '3', '1', '2'],
      )}`,
    ],
    facts: { weeksAssumed: true },
    lines: ['1 3-5|齿轮|theory|1-16||', '2 1-2|发条|theory|9-16||', '?|游丝 3 1 2 第5周起'],
  },
  {
    title: 'rows that name several weekdays, or odd weeks beside their periods',
    family: 'table',
    sources: [
      list(
        ['课程', '星期', '节次', '周次'],
        ['声乐(实验班)', '周一、周三', '1-2(单)', '1-4'],
        ['器乐', '二<br>五', '3<br>7', '1<br>2'],
      ),
      list(['课程', '起止周', '上课时间'], ['舞蹈', '1-4', '周六1-2节(双);周日3节']),
      list(['课程', '周数'], ['采风实习', '2']),
    ],
    facts: { weeksAssumed: false },
    lines: [
      '1 1-2|声乐(实验班)|theory|1,3||',
      '2 3|器乐|theory|1||',
      '3 1-2|声乐(实验班)|theory|1,3||',
      '5 7|器乐|theory|2||',
      '6 1-2|舞蹈|theory|2,4||',
      '7 3|舞蹈|theory|1-4||',
      '-|采风实习|practice|||',
    ],
  },
  {
    title: 'a room before, after or shared by its times',
    family: 'table',
    sources: [
      timed(
        ['甲课', '西楼3(1周 周一1节)'],
        ['乙课', '1周 周二1节,5节 东区 &gt;&gt; 东楼4'],
        ['丙课', '[1周]星期三[1节]/北1@[2周]星期三[1节]◇北2'],
        ['丁课', '自由时间'],
      ),
    ],
    lines: [
      '1 1|甲课|theory|1|西楼3|',
      '2 1|乙课|theory|1|东区 东楼4|',
      '2 5|乙课|theory|1|东区 东楼4|',
      '3 1|丙课|theory|1|北1|',
      '3 1|丙课|theory|2|北2|',
      '-|丁课|theory|||',
    ],
  },
  {
    title: 'a grid with dates above its weekdays, whose afternoon counts from 1 again',
    family: 'table',
    sources: [
      table(
        '',
        row('', '', ...DAYS.map((day, i) => `9-${i + 1}<br>${day}`)),
        row('上午', '1-4节', '测绘<br>甲一[1-2]周，乙二[3]周<br>图楼1'),
        row('下午', '1-2节', '&lt;&lt;制图&gt;&gt;;1<br>[图楼2]<br>(1周)<br>[图楼3]<br>[7~8节]<br>(2周)'),
      ),
    ],
    lines: [
      '1 1-4|测绘|theory|1-2|图楼1|甲一',
      '1 1-4|测绘|theory|3|图楼1|乙二',
      '1 5-6|制图|theory|1|[图楼2]|',
      '1 7-8|制图|theory|2|[图楼3]|',
    ],
  },
  {
    title: 'a grid with a row for each weekday',
    family: 'table',
    sources: [
      table(
        '',
        row('', '1-2节', '3-4节', '5-6节'),
        ...DAYS.map((day, i) => row(day, '', i === 3 ? '<td colspan="2">测绘<br>1-2周<br>图楼1</td>' : '')),
      ),
    ],
    lines: ['4 3-6|测绘|theory|1-2|图楼1|'],
  },
  {
    title: 'a portal’s export, saved again as CSV',
    family: 'table',
    sources: [
      [
        `,${DAYS}`,
        '第一二节,罗盘/(1-2节)1-2周/航1/甲一/31级1班,"旗语\n乙二(讲师)\n1-4([双周])[01-02节]\n航2"',
        '实践课程：出海◆丙三(共1周)/9周;',
      ].join('\n'),
    ],
    lines: ['1 1-2|罗盘|theory|1-2|航1|甲一', '2 1-2|旗语|theory|2,4|航2|乙二', '-|出海|practice|9||丙三'],
  },
];
