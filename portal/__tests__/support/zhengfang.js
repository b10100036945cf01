import { dayRow, DAYS, list, row, table } from './markup.js';

const item = (title, time, room, teacher) =>
  `<div class="timetable_con"><span class="title"><font>${title}</font></span>
    <p><span title="节/周"></span> ${time}</p><p><span title="上课地点"></span> ${room}</p>
    <p><span title="教师"></span> ${teacher}</p><p><span title="教学班名称"></span> 班-0001</p></div>`;
const banner = (text) => row(`<td colspan="8">${text}</td>`);
const legend = banner('<h6>2031-2032学年第1学期</h6><div>▲-理论■-实验☆-上机◆-实践</div>');

const grid = table(
  'id="kbgrid_table_0"',
  legend,
  row('节次', ...DAYS),
  dayRow('1', {
    1: `<td id="1-1">${item('【调】星图测绘▲', '(1-2节)1-3周(单),6-7周', '云岭校区 观星楼101', '甲一(讲师)')}</td>`,
    3: `<td id="3-1">${item('星图测绘☆', '(1-2节)4周', '云岭校区 未排地点', '甲一')}${item('潮汐学■', '时间另行通知', '', '')}</td>`,
  }),
  banner(
    '实践课程：远航◆乙二(共2周)/18-19周;<br>其它课程：灯塔实习丙三三(共1周)/17周/无;帆缆通识王四(共2周)/1-2周/无;',
  ),
);

const listView = table(
  'id="kblist_table"',
  legend,
  row('<td id="xq_rowspan_2" rowspan="2">星期二</td>'),
  row(
    '<td id="jc_2-3-4">3-4</td>',
    `<div class="timetable_con"><span class="title">潮汐学■</span><p><font> 周数：2-6周(双)</font>
      <font> 校区:云岭 上课地点：水文楼2</font><font> 教师 ：丁五</font><font> 学分：2</font></p></div>`,
  ),
);

// The grid widget keeps its header and its rows in two tables.
const labs =
  table('', row('<th>课程名称</th>', '<th>实验项目名称</th>', '<th>上课时间地点</th>', '<th>实验人员</th>')) +
  table('id="sycjlrtabGrid"', row('', '', '', ''), row('潮汐学', '波浪槽', '星期五 [5-6节 16周] 水槽间', '戊六'));

const oldGrid = table(
  'id="Table1" class="blacktab"',
  row('时间', ...DAYS),
  dayRow('第1节', {
    1: `<td rowspan="2">植物志<br>必修<br>周一第1,2节{第1-5周|单周}<br>植物教研室/甲一(植物教研室)<br>温室3<br>2031年12月30日(09:00-11:00)<br>考场9<br><br>
      <font color="red">(调0012)</font><br><br>苔藓学<br>周一第1节{第2-2周}<br>乙二<br><br><br>蕨类学<br>周一第2节{第4-4周}<br><br>温室4</td>`,
    2: '<td rowspan="2">土壤学<br>{第6-7周|2节/周}<br>20310001|丙三<br>田间1</td>',
  }),
  row('第2节', '', '', '', '', ''),
  dayRow('第3节', { 5: '种子学<br>1-2(3,4)<br>丁四<br>田间2' }),
);

const selected = (name, value) =>
  `<select name="${name}"><option>0</option><option selected>${value}</option></select>`;

export const ZHENGFANG = [
  {
    title: 'the grid with its own legend, practice row and lab table, and not the list that repeats it',
    family: 'zhengfang-new',
    sources: [grid + listView + labs],
    facts: { term: { key: '2031-2032-1', name: '2031-2032学年第1学期' } },
    lines: [
      '1 1-2|星图测绘|theory|1,3,6-7|观星楼101|甲一',
      '3 1-2|星图测绘|computer|4||甲一',
      '5 5-6|潮汐学|lab|16|水槽间|戊六',
      '-|远航|practice|18-19||乙二',
      '-|灯塔实习|practice|17||丙三三',
      '-|帆缆通识|theory|1-2||王四',
      '?|潮汐学■ 时间另行通知 班-0001',
    ],
  },
  {
    title: 'the list view alone',
    family: 'zhengfang-new',
    sources: [listView],
    lines: ['2 3-4|潮汐学|lab|2,4,6|水文楼2|丁五'],
  },
  {
    title: 'the responses for classes, labs, bells and weeks',
    family: 'zhengfang-new',
    sources: [
      [{ jcmc: '2', qssj: '9:05', jssj: '09:50' }],
      [{ zs: '2', rq: '2032-03-01/2032-03-07' }],
      {
        items: [{ kcmc: '潮汐学', xmmc: '波浪槽', xqjmc: '星期五', jc: '5-6', zcd: '3周', syfj: '水槽间', xm: '学生' }],
      },
      '"没有访问权限!"',
      {
        xsxx: { XNMC: '2031-2032', XQM: '12' },
        xsbjList: [{ xslxbj: '★', xsmc: '上机' }],
        kbList: [
          { kcmc: '星图测绘', xqj: '7', jcs: '13-13', jcor: '1-2', zcd: '1-2周', cdmc: 'A1', xm: '甲一', xslxbj: '★' },
        ],
        sjkList: [{ kcmc: '远航', jsxm: '乙二', qsjsz: '18周', sfsjk: '1' }],
      },
    ],
    facts: {
      term: { key: '2031-2032-2', name: '2031-2032学年第2学期' },
      startMonday: '2032-02-23',
      bells: [null, { start: '09:05', end: '09:50' }],
    },
    lines: ['5 5-6|潮汐学|lab|3|水槽间|', '7 13|星图测绘|computer|1-2|A1|甲一', '-|远航|practice|18||乙二'],
  },
  {
    title: 'every way to write a time, and the tables under the grid',
    family: 'zhengfang-old',
    sources: [
      `${selected('xnd', '2031-2032')}${selected('xqd', '3')}${oldGrid}
      ${list(['编号', '课程名称', '原上课时间地点教师', '教师'], ['调0012', '旧课', '周1第1节', '甲一'])}
      实践课(或无上课时间)信息：${list(['课程名称', '教师', '起止周', '上课时间'], ['野外采集', '甲一/乙二', '03-04', ''])}
      未安排上课时间的课程：${list(['课程名称', '教师姓名'], ['野外采集', '甲一/乙二'], ['标本学', '丙三'])}`,
    ],
    facts: { term: { key: '2031-2032-3', name: '2031-2032学年第3学期' } },
    lines: [
      '1 1-2|植物志|theory|1,3,5|温室3|甲一',
      '1 1|苔藓学|theory|2||乙二',
      '1 2|蕨类学|theory|4|温室4|',
      '2 1-2|土壤学|theory|6-7|田间1|丙三',
      '5 3-4|种子学|theory|1-2|田间2|丁四',
      '-|野外采集|practice|3-4||甲一,乙二',
      '-|标本学|theory|||丙三',
    ],
  },
];
