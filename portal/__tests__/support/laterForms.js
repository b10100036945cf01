// Drawn grids, mobile responses and later versions of the products.
import { dayRow, DAYS, list, row, table } from './markup.js';

const script = (code) => `<script>${code}</script>`;
const grid = (...rows) => table('', row('', ...DAYS), ...rows);
const bells = (...spans) => spans.map((span) => ({ start: span.slice(0, 5), end: span.slice(6) }));

const chengfangBox = (title, shown) => `<div class="content"><div title="${title}" class="kbdiv">${shown}</div></div>`;
const SURVEY = chengfangBox(
  '课程名称：测绘&#10;周次：1-2,5&#10;授课教师：甲一&#10;教学场地：图1',
  '<a>测绘</a>★1-2,5<br>图1',
);
const urpBox = (...lines) => `<div class="class_div box_font">${lines.map((line) => `<p>${line}</p>`).join('')}</div>`;
const described = (nameZh, text) => ({ course: { nameZh }, scheduleText: { dateTimePlacePersonText: { text } } });

export const LATER_FORMS = [
  {
    title: 'arguments that add strings to the teachers',
    family: 'eams',
    sources: [
      script(`var table0 = new CourseTable(2031,70); var actTeachers = [{id:1,name:"甲一"}];
        activity = new TaskActivity(ids.join(','),"","7(G1.01)","C++(G1.01)","4",names.join(',')+" 地1","0110000000");
        index = 0*unitCount+0;`),
    ],
    lines: ['1 1|C++|theory|1-2|地1|甲一'],
  },
  {
    title: 'weeks as a number that counts from a date, and clock times',
    family: 'eams',
    sources: [
      // The Mondays 2031-09-01 and 09-15 are weeks 35 and 37 of those from 01-06.
      script(`var table0 = new CourseTable('2031-09-01',[[800,845],[855,940],[1000,1045]]);
        activity = table0.newActivity("1","甲一","7","化石(2)(0678)","4","地1","2031-01-06",${2 ** 35 + 2 ** 37});
        table0.addActivityByTime(activity,1,800,940);
        activity = table0.newActivity("火山(0102)","乙二","地2","2031-01-02",${2 ** 36});
        table0.addActivityByUnit(activity,4,3,3);
        activity = table0.newActivity("冰川(0103)","乙二","地3","2032-01-02",2);
        table0.addActivityByTime(activity,5,1000,1045);
        activity = table0.newActivity("沙漠(0104)","丙三","","2031-01-06",${2 ** 35});
        table0.addActivityByTime(activity,1,1900,1945);`),
    ],
    lines: [
      '1 1-2|化石(2)|theory|1,3|地1|甲一',
      '4 3|火山|theory|1|地2|乙二',
      '5 3|冰川|theory|18|地3|乙二',
      '?|沙漠(0104) 丙三',
    ],
    facts: { startMonday: '2031-09-01', bells: bells('08:00-08:45', '08:55-09:40', '10:00-10:45') },
  },
  {
    title: 'meetings described under `text`, in words or in short',
    family: 'eams-new',
    sources: [
      {
        lessonIds: [],
        lessons: [
          described('光学', '1~2周 星期三 6~7节 东区 光1 甲一;\n3周 星期五 8~9节 光2 甲一'),
          described('声学', '2~4周 3C301 :1(3,4) 乙二\n5周 5401 :2(1) 乙二'),
          described('热学', '另行通知'),
        ],
      },
    ],
    lines: [
      '1 3-4|声学|theory|2-4|3C301|乙二',
      '2 1|声学|theory|5|5401|乙二',
      '3 6-7|光学|theory|1-2|东区 光1|甲一',
      '5 8-9|光学|theory|3|光2|甲一',
      '?|热学 另行通知',
    ],
  },
  {
    title: 'the drawn grid, with names cut short',
    family: 'chengfang',
    sources: [
      grid(
        dayRow('第01节', {
          1: SURVEY,
          2: chengfangBox(
            '课程名称：海岸与河口动力学\r\n授课教师：未安排\r\n教学场地：',
            '<a>海岸与河口动力...</a>★3<br>',
          ),
          3: chengfangBox('课程名称：Python', '<a>Python ...</a>★4<br>机1'),
        }),
        dayRow('第02节', { 1: SURVEY }),
      ),
    ],
    lines: ['1 1-2|测绘|theory|1-2,5|图1|甲一', '2 1|海岸与河口动力学|theory|3||', '?|Python ...★4 机1'],
  },
  {
    title: 'the drawn grid',
    family: 'urp-new',
    sources: [
      grid(
        dayRow('第1节', {
          2:
            urpBox('制图_01', '甲一* 乙二', '1-2周', '1-3节', '东区图楼1') +
            urpBox('测绘', 'G104_02', '丙三*', '5周', '1-2节', '图楼2'),
        }),
      ) + list(['课程名', '教师'], ['制图', '甲一'], ['野外实习', '丁四']),
    ],
    lines: [
      '2 1-3|制图|theory|1-2|东区图楼1|甲一,乙二',
      '2 1-2|测绘|theory|5|图楼2|丙三',
      '-|野外实习|practice|||丁四',
    ],
  },
  {
    title: 'the older mobile app',
    family: 'qiangzhi',
    sources: [
      [
        {
          kcmc: '罗盘',
          jsxm: '甲一',
          jsmc: '航1',
          kcsj: '10102',
          kkzc: '1-4,7',
          sjbz: '1',
          kssj: '08:00',
          jssj: '09:40',
        },
        { kcmc: '旗语', jsxm: '乙二', jsmc: null, kcsj: '7010203040506070809', kkzc: '2,4', sjbz: '0' },
        { kcmc: '海图', kcsj: '905', kkzc: '1' },
        null,
      ],
    ],
    lines: ['1 1-2|罗盘|theory|1,3,7|航1|甲一', '7 1-9|旗语|theory|2,4||乙二', '?|海图 1 905'],
    facts: { bells: bells('08:00-08:45', '08:55-09:40') },
  },
  {
    title: 'the newer mobile app, with its labs and its list of courses',
    family: 'qiangzhi',
    sources: [
      {
        data: [
          {
            date: [],
            item: [
              {
                courseName: '罗盘',
                teacherName: '甲一',
                location: '航1',
                classTime: '30506',
                classWeekDetails: ',2,3,',
              },
            ],
          },
        ],
        nkbList: [
          { kcmc: '罗盘', jgxm: '甲一', zc: '2-4' },
          { kcmc: '出海实习', jgxm: '丙三', zc: '9-10' },
        ],
      },
      {
        data: [
          {
            date: [{ xqid: 3, mxrq: '2031-09-10', zc: '2' }],
            courses: [
              { courseName: '罗盘', syxmName: '校准', classroomName: '航2', weekNoteDetail: '409,410', kkzc: '4' },
            ],
          },
        ],
      },
    ],
    lines: ['3 5-6|罗盘|theory|2-3|航1|甲一', '4 9-10|罗盘|lab|4|航2|', '-|出海实习|practice|9-10||丙三'],
    facts: { startMonday: '2031-09-01' },
  },
  {
    title: 'a type in the class’s full name',
    family: 'chaoxing',
    sources: [{ data: [{ kcmc: '制图', name: '制图【上机】0012', xingqi: 1, djc: 7, zcstr: '7' }] }],
    lines: ['1 7|制图|computer|7||'],
  },
  {
    title: 'a course flagged as a lab',
    family: 'wisedu',
    sources: [{ datas: { xskcb: { rows: [{ KCM: '声学', SFSYK: '1', SKXQ: 1, KSJC: 1, JSJC: 2, ZCMC: '1周' }] } } }],
    lines: ['1 1-2|声学|lab|1||'],
  },
  {
    title: 'cells with no ids, and a mark with no legend',
    family: 'zhengfang-new',
    sources: [
      grid(dayRow('1', { 3: '<div class="timetable_con"><span class="title">光学*</span><p>(1-2节)1-3周</p></div>' })),
    ],
    lines: ['3 1-2|光学|theory|1-3||'],
  },
  {
    title: 'times repeated on several rows, given for each period, or given for two seasons',
    family: 'table',
    sources: [
      grid(
        dayRow('第1节 08:00-09:30', { 1: '制图<br>1周' }),
        dayRow('第2节 08:00-09:30'),
        dayRow('第3-4节<br>10:00-10:40<br>10:50-11:30'),
        dayRow('第5-6节<br>14:00-15:40<br>14:30-16:10'),
      ),
    ],
    lines: ['1 1|制图|theory|1||'],
    facts: { bells: bells('08:00-08:45', '08:45-09:30', '10:00-10:40', '10:50-11:30', '14:00-14:45', '14:55-15:40') },
  },
];
