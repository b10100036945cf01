import { dayRow, DAYS, list, row, table } from './markup.js';

const action = (name, ...rows) => ({ code: '0', datas: { [name]: { rows } } });
const wiseduRow = { KCM: '声学', SKXQ: '2', KSJC: '3', JSJC: '4', SKZC: '111100', JASMC: '琴房1', SKJS: '甲一/1001' };
const wiseduCell = `<td data-week="3" data-begin-unit="1" data-end-unit="2"><div class="mtt_arrange_item">
  <div class="mtt_item_kcmc">和声[01]<div><div class="mtt_item_jxbmc">甲一,乙二</div></div>
  <div class="mtt_item_room">1-3周(单),6周,星期3,第1节-第2节,琴房2</div><div class="mtt_item_class">31级</div></div></div></td>`;
const card = (text) => `<div class="kbck-card-unset">${text}</div>`;

const kingosoftEntry = (...lines) => `<div><font>${lines[0]}</font><br>${lines.slice(1).join('<br>')}</div>`;
const blank = '<td class="td"><div class="div_nokb"></div></td>';

const week = [
  [{ kcmc: '酿造', teaxms: '甲一', xq: '1', jcdm: '0102', zc: '1', jxcdmc: '别处' }],
  [{ xqmc: '3', rq: '2031-09-03' }],
];

export const OTHER_PRODUCTS = [
  {
    title: 'the responses, with a class moved and one cancelled',
    family: 'wisedu',
    sources: [
      action('dqxnxq', { DM: '2031-2032-1', MC: '2031-2032学年 第一学期' }),
      action('cxjcs', { XQKSRQ: '2031-08-31 00:00:00' }),
      action('jc', { DM: '1', KSSJ: '08:00', JSSJ: '08:45' }),
      action('xskcb', wiseduRow),
      action('xswpkc', { KCM: '合唱', SKJS: '乙二', SKZC: '5-6周' }),
      action(
        'xsdkkc',
        { ...wiseduRow, TKLXDM: '02', SKZC: '0100' },
        { ...wiseduRow, TKLXDM: '01', SKZC: '0010', XSKZC: '00001', XSKXQ: '6', XKSJC: '1', XJSJC: '2' },
      ),
    ],
    facts: {
      term: { key: '2031-2032-1', name: '2031-2032学年 第一学期' },
      startMonday: '2031-09-01',
      bells: [{ start: '08:00', end: '08:45' }],
    },
    lines: ['2 3-4|声学|theory|1,4|琴房1|甲一', '6 1-2|声学|theory|5|琴房1|甲一', '-|合唱|theory|5-6||乙二'],
  },
  {
    title: 'the newer home app',
    family: 'wisedu',
    sources: [
      { datas: [{ serialNumber: 1, startDate: '2031-09-01 00:00:00', term: '2031-2032-1' }] },
      {
        datas: {
          arrangedList: [
            {
              courseName: '声学',
              dayOfWeek: 1,
              beginSection: 1,
              endSection: 2,
              placeName: '琴房1',
              weeksAndTeachers: '1-2周,4周[理论]/甲一[主讲];5周[实验]/乙二[主讲]',
            },
          ],
          notArrangeList: [{ courseName: '合唱', weeksAndTeachers: '9周[实践]/丙三[主讲]' }],
        },
      },
    ],
    facts: { startMonday: '2031-09-01' },
    lines: ['1 1-2|声学|theory|1-2,4|琴房1|甲一', '1 1-2|声学|lab|5|琴房1|乙二', '-|合唱|practice|9||丙三'],
  },
  {
    title: 'the drawn page and its cards',
    family: 'wisedu',
    sources: [
      `${table('class="wut_table"', row('节次/星期', ...DAYS), dayRow('第1节<br>08:00-08:45', { 3: wiseduCell }))}
      <div class="wpk-container">${card('<div>合唱[02]</div><div><span>上课教师</span><span>丙三</span></div><div><span>上课周次</span><span>5-6周</span></div>')}${card('暂无数据')}</div>
      <div class="tk-container">${card('无调课信息')}</div>`,
    ],
    facts: { bells: [{ start: '08:00', end: '08:45' }] },
    lines: ['3 1-2|和声|theory|1,3,6|琴房2|甲一,乙二', '-|合唱|theory|5-6||丙三'],
  },
  {
    title: 'a grid with no header, and an entry with no teacher',
    family: 'kingosoft',
    sources: [
      table(
        'id="mytable"',
        row(
          blank,
          `<td class="td">${kingosoftEntry('养蜂', '甲一 ', '1-4 单 [1-2]', '蜂场1')}${kingosoftEntry('取蜜', ' ', '08[1-3]', '实验-蜂场2')}</td>`,
          blank,
          blank,
          blank,
          blank,
        ),
      ),
    ],
    lines: ['2 1-2|养蜂|theory|1,3|蜂场1|甲一', '2 1-3|取蜜|lab|8|蜂场2|'],
  },
  {
    title: 'a class grid with its footnote',
    family: 'kingosoft',
    sources: [
      `${table('', row('', ...DAYS), dayRow('一', { 1: '养蚕<br>甲一 [1-2周][1-2节]<br>桑园1<br>缫丝<br>乙二 [3-8 双周][1-2节]<br>桑园2' }))}
      <p>注1：制种实习 第20周 丙三;</p>`,
    ],
    lines: ['1 1-2|养蚕|theory|1-2|桑园1|甲一', '1 1-2|缫丝|theory|4,6,8|桑园2|乙二', '-|制种实习|practice|20||丙三'],
  },
  {
    title: 'the lists of both versions',
    family: 'kingosoft',
    sources: [
      table(
        'id="pageRpt"',
        row(
          list(
            ['课程', '任课教师', '上课时间/上课地点'],
            ['[100234]体育', '甲一(篮球)[讲师]', '[1-3单周]星期四[3-4节]/<br>[2周]星期五[1-2节]/球馆'],
            ['[100235]茶艺', '乙二', '1-2周 三[5-6] 茶室1,4周 三[7-8] 茶室2'],
          ),
        ),
        row(
          list(
            ['课程', '授课方式', '周次', '节次', '地点'],
            ['[100236]插花', '实验', '7', '二[1-2节]', '花房'],
            ['', '', '8', '六[3-4节]', '花房'],
          ),
        ),
      ),
    ],
    lines: [
      '2 1-2|插花|lab|7|花房|',
      '3 5-6|茶艺|theory|1-2|茶室1|乙二',
      '3 7-8|茶艺|theory|4|茶室2|乙二',
      '4 3-4|体育|theory|1,3||甲一(篮球)',
      '5 1-2|体育|theory|2|球馆|甲一(篮球)',
      '6 3-4|插花|lab|8|花房|',
    ],
  },
  {
    title: 'the list for courses and the grid for bells',
    family: 'urp-old',
    sources: [
      table('class="displayTag"', row('', ...DAYS), dayRow('第1节(08:00-08:50)', { 1: '钟表_01(本部工楼2)' })) +
        list(
          ['课程名', '教师', '周次', '星期', '节次', '节数', '教学楼', '教室'],
          [
            '<td rowspan="2">钟表</td>',
            '<td rowspan="2">甲一* 乙二</td>',
            '教学周：第 4-5 周',
            '1',
            '1',
            '3',
            '工楼',
            '2',
          ],
          ['10-11周上', '4', '7', '2', '操场', '操场'],
          ['修理实训', '丙三*', '', '', '', '', '', ''],
        ),
    ],
    facts: { bells: [{ start: '08:00', end: '08:50' }] },
    lines: [
      '1 1-3|钟表|theory|4-5|工楼 2|甲一,乙二',
      '4 7-8|钟表|theory|10-11|操场|甲一,乙二',
      '-|修理实训|practice|||丙三',
    ],
  },
  {
    title: 'the callback',
    family: 'urp-new',
    sources: [
      {
        jcsjbs: [{ jc: '1', kssj: '0815', jssj: '0900' }],
        xkxx: [
          {
            a_01: {
              id: { executiveEducationPlanNumber: '2031-2032-1-1' },
              courseName: '造纸',
              attendClassTeacher: '甲一* ',
              timeAndPlaceList: [
                {
                  classDay: 5,
                  classSessions: 3,
                  continuingSession: 2,
                  classWeek: '10100',
                  teachingBuildingName: '纸楼',
                  classroomName: 'B1',
                },
              ],
            },
            b_01: { courseName: '印刷', attendClassTeacher: '乙二*', timeAndPlaceList: null },
          },
        ],
      },
    ],
    facts: { term: { key: '2031-2032-1', name: '2031-2032-1' }, bells: [{ start: '08:15', end: '09:00' }] },
    lines: ['5 3-4|造纸|theory|1,3|纸楼 B1|甲一', '-|印刷|theory|||乙二'],
  },
  {
    title: 'the page’s array, and only the dates of the first week’s response',
    family: 'chengfang',
    sources: [
      '<script>var kbxx = [{"kcmc":"酿造];","xq":"1","jcdm2":"01,02,05","zcs":"3,1,2","jxcdmcs":"酒窖","teaxms":"甲一"}];</script>',
      week,
    ],
    facts: { startMonday: '2031-09-01' },
    lines: ['1 1-2|酿造];|theory|1-3|酒窖|甲一', '1 5|酿造];|theory|1-3|酒窖|甲一'],
  },
  {
    title: 'the newer response',
    family: 'chengfang',
    sources: [
      {
        code: 0,
        data: [
          {
            kcmc: '酿造',
            teaxms: '甲一',
            xq: '2',
            ps: '03',
            pe: '04',
            zc: '1,2',
            jxcdmc: '酒窖',
            jxhjmc: '实验',
            xnxqdm: '203102',
          },
        ],
      },
    ],
    facts: { term: { key: '2031-2032-2', name: '2031-2032-2' } },
    lines: ['2 3-4|酿造|lab|1-2|酒窖|甲一'],
  },
  {
    title: 'a row for each period, with markup in its fields',
    family: 'chaoxing',
    sources: [
      {
        ret: 0,
        data: [1, 2].map((djc) => ({
          kcmc: '<a onclick="x()">木工</a>&nbsp;',
          tmc: '<a>甲一</a>',
          croommc: '木坊',
          xingqi: 4,
          djc,
          zcstr: '1,2,4',
        })),
      },
      {
        data: {
          zclist: [{ zc: 1, minrq: '2031-09-01 00:00:00' }],
          jcsjszList: [{ jc: '1', kssj: '8:20', jssj: '9:05' }],
        },
      },
    ],
    facts: { startMonday: '2031-09-01', bells: [{ start: '08:20', end: '09:05' }] },
    lines: ['4 1-2|木工|theory|1-2,4|木坊|甲一'],
  },
];
