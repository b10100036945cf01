import { dayRow, DAYS, list, row, table } from './markup.js';

const entry = (name, teacher, time, room, note = '') =>
  `${name}<br><font title="老师">${teacher}</font><br><font title="周次(节次)">${time}</font><br>
   <font title="教学楼">【楼】</font><font title="教室">${room}</font><br>${note}`;
const cell = (...entries) =>
  `<div class="kbcontent1">略<font title="周次(节次)">9(周)</font></div>
   <div class="kbcontent" style="display:none">${entries.join('---------------------<br>')}</div>`;
const remarks = (text) => row('备注:', `<td colspan="7">${text}</td>`);

const classic = table(
  'id="kbtable"',
  row('', ...DAYS),
  dayRow('第一二节<br>08:00-09:40', {
    1: cell(
      entry('陶艺&nbsp;<font color="red">P</font>', '甲一副教授', '1-6(单周)', '窑1', '(讲课:18)'),
      entry(
        'ERP[32][必修]<br>(轮滑)',
        '乙二其他,丙三讲师（高校）',
        '2,4(周)[01-02-03节]',
        '窑2',
        '((讲课:18),实验:36)',
      ),
    ),
  }),
  dayRow('第九十节', {
    7: cell(`${entry('釉彩</br>(上机学时)', '丁四', '5(周)', '窑3')}<br>${entry('拉坯', '戊五', '6(周)', '窑4')}`),
  }),
  remarks('釉彩 丁四 5周;烧窑实习 甲一 17-18周;劳动 1 1周;请按时到课'),
);

const labs = table(
  '',
  row('周次', '节次', ...DAYS),
  row('<td rowspan="2">3</td>', '1-2', '', '', '', '', '', '', ''),
  row(
    '3-4',
    '',
    '<ul class="courselists"><li class="courselists-item"><div>陶艺</div><p>工坊207</p></li></ul><div>节次：20304</div>',
  ),
);

const calendar = table(
  'id="kbtable"',
  row('', ...DAYS),
  row('1', ...DAYS.map((_, i) => `<td title="2031年09月0${i + 1}">0${i + 1}</td>`)),
);

const weeklyItem = `<td class="qz-weeklyTable-td"><ul class="courselists"><li class="courselists-item">
  <div class="qz-hasCourse-title">版画</div><p><span> 老师:甲一讲师;时间:2,4周[3-4节];地点:画楼(画108) </span>
  <span>;课程号:0815</span></p></li></ul><div class="qz-tooltip">版画 时间：2,4周[3-4节]</div></td>`;

const box = (...texts) =>
  `<div><div class="all-timetable-check-bz"></div>${texts.map((text) => `<div>${text}</div>`).join('')}<hr></div>`;
const singlePageRow = row(
  ...[
    '3-5节',
    '',
    box('摘要 (1-4周)', '* 篆刻[A班](实验)', '甲一', '31级1班', '(1-4周)双周', '') +
      box('摘要', '书法', '', '31级', '03-04节(9周)', '5B1'),
  ]
    .concat(['', '', '', '', '', ''])
    .map((text) => `<td class="el-table_1_column">${text}</td>`),
);
const singlePageLines = ['2 3-5|篆刻|lab|2,4||甲一', '2 3-4|书法|theory|9|5B1|'];

export const QIANGZHI = [
  {
    title: 'the classic skin with its remarks, labs and calendar',
    family: 'qiangzhi',
    sources: [
      `<select id="xnxq01id"><option selected>2031-2032-1</option></select>${classic}${list(['课程名称', '授课教师'], ['陶艺', '甲一'], ['慕课', '己六'])}`,
      `<title>实验课表</title>${labs}`,
      calendar,
    ],
    facts: {
      term: { key: '2031-2032-1', name: '2031-2032-1' },
      startMonday: '2031-09-01',
      bells: [
        { start: '08:00', end: '08:45' },
        { start: '08:55', end: '09:40' },
      ],
    },
    lines: [
      '1 1-2|陶艺|theory|1,3,5|窑1|甲一',
      '1 1-3|ERP|lab|2,4|窑2|乙二,丙三',
      '2 3-4|陶艺|lab|3|工坊207|',
      '7 9-10|釉彩|computer|5|窑3|丁四',
      '7 9-10|拉坯|theory|6|窑4|戊五',
      '-|烧窑实习|practice|17-18||甲一',
      '-|劳动 1|theory|1||',
      '-|慕课|theory|||己六',
      '?|请按时到课',
    ],
  },
  {
    title: 'the weekly skin with Sunday first',
    family: 'qiangzhi',
    sources: [
      table(
        'class="qz-weeklyTable"',
        row('周次', DAYS[6], ...DAYS.slice(0, 6)),
        dayRow('第二大节 (03、04小节)', { 1: weeklyItem }),
      ),
    ],
    lines: ['7 3-4|版画|theory|2,4|画楼(画108)|甲一'],
  },
  {
    title: 'the single-page skin, whose header is a table of its own',
    family: 'qiangzhi',
    sources: [
      `${table('', row('节次/星期', ...DAYS, ''))}${table('', singlePageRow)}<div>备注:写生 乙二 1-2周 31级1-2;</div>`,
    ],
    lines: [...singlePageLines, '-|写生|theory|1-2||乙二'],
  },
  {
    title: 'the single-page skin saved as bare rows',
    family: 'qiangzhi',
    sources: [singlePageRow],
    lines: singlePageLines,
  },
  {
    title: 'the oldest skin, with a short and a full copy',
    family: 'qiangzhi',
    sources: [
      table(
        'id="kbtable"',
        row('', ...DAYS),
        dayRow('0102', { 4: '<div>漆..<br>坊1</div><div>漆艺<br>31级1班<br>甲一<br>1-2周[1-2节]<br>坊1</div>' }),
      ),
    ],
    lines: ['4 1-2|漆艺|theory|1-2|坊1|甲一'],
  },
];
