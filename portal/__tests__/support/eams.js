import { dayRow, DAYS, list, row, table } from './markup.js';

const script = `<script>
  var table0 = new CourseTable(2031, 77); var unitCount = 11; var index = 0;
  var actTeachers = [{id: 1, name: "甲一", lab: false}, {id: 2, name: "乙二", lab: false}];
  activity = new TaskActivity(ids.join(','), names.join(','), "7(GEO101.01)", "岩石(上), 导论(GEO101.01)(理论:32)", "4", "地1", "0110100000", null, assistantName);
  index = 2 * unitCount + 4; table0.activities[index][0] = activity;
  index =2*unitCount+5; table0.activities[index][0] = activity;
  activity = new TaskActivity("3","丙三","8(GEO102.01)","地质史(1840-1949)","","","0000000010",null,"班级:31级","地2","");
  index =10;
  table0.activities[index][0] = activity;
  activity = new TaskActivity("3","丙三","8(GEO102.01)","地质史(1840-1949)","-1","停课","0000000100");
  index =0*unitCount+10;
  table0.marshalTable(2,1,20); throw new Error('a page’s script must never run');
</script>`;

const grid = (days) => table('id="manualArrangeCourseTable"', row('节次/周次', ...DAYS), dayRow('第三节', days));
const courses = list(['序号', '课程名称', '教师'], ['1', '地质史(1840-1949)', '丙三'], ['2', '野外实习', '丁四']);

export const UNDRAWN_EAMS_PAGE = grid() + courses;

const meeting = (date, weekday, weekIndex, startTime, endTime, more) => ({
  lessonId: 1,
  date,
  weekday,
  weekIndex,
  startTime,
  endTime,
  periods: 2,
  room: { nameZh: '气象楼1' },
  personName: '甲一',
  ...more,
});
const datum = {
  result: {
    lessonList: [
      { id: 1, courseName: '云物理' },
      { id: 2, courseName: '观测', courseTypeName: '实践环节', teacherAssignmentList: [{ name: '乙二' }] },
    ],
    scheduleList: [
      meeting('2031-09-10', 3, 2, 1400, 1540),
      meeting('2031-09-17', 3, 3, 1400, 1540),
      meeting('2031-09-18', 4, 3, 800, 940, { lessonType: 'EXPERIMENT', room: null, customPlace: '楼顶' }),
    ],
  },
};
const units = [
  [1, 800, 845],
  [2, 855, 940],
  [5, 1400, 1445],
  [6, 1455, 1540],
];
const layout = {
  result: { courseUnitList: units.map(([indexNo, startTime, endTime]) => ({ indexNo, startTime, endTime })) },
};
const lessons = {
  lessonIds: [1],
  lessons: [
    {
      course: { nameZh: '云物理' },
      scheduleText: { dateTimePlacePersonText: { textZh: '1~3(单)周 周一 第三节~第四节 东区 楼1 甲一' } },
    },
  ],
};
const activity = {
  courseName: '云物理',
  weekday: 1,
  startUnit: 3,
  endUnit: 4,
  weekIndexes: [3, 1],
  room: '楼1',
  teachers: ['甲一', '乙二'],
};

export const EAMS = [
  {
    title: 'the script’s activities and the courses with no time',
    family: 'eams',
    sources: [grid() + script + courses],
    lines: [
      '1 11|地质史(1840-1949)|theory|8|地2|丙三',
      '3 5-6|岩石(上), 导论|theory|1-2,4|地1|甲一,乙二',
      '-|野外实习|practice|||丁四',
    ],
  },
  {
    title: 'the drawn grid, saved without its script',
    family: 'eams',
    sources: [
      grid({
        1: '矿物(GEO103.02) (甲一,乙二)<br><br>(单1-5 8,地3(东))<br>矿物(GEO103.02)<br>(2,2-301)',
        2: '构造 <br>教师：丙三<br>周次：1-2周<br>教室：地4',
      }),
    ],
    lines: ['1 3|矿物|theory|1,3,5,8|地3(东)|甲一,乙二', '1 3|矿物|theory|2|2-301|', '2 3|构造|theory|1-2|地4|丙三'],
  },
  {
    title: 'datum, numbering the periods by the order of their times',
    family: 'eams-new',
    sources: [datum],
    facts: { startMonday: '2031-09-01', bellsInferred: true },
    lines: ['3 3-4|云物理|theory|2-3|气象楼1|甲一', '4 1-2|云物理|lab|3|楼顶|甲一', '-|观测|practice|||乙二'],
  },
  {
    title: 'datum, with the periods of the day’s layout',
    family: 'eams-new',
    sources: [datum, layout],
    facts: { bellsInferred: false },
    lines: ['3 5-6|云物理|theory|2-3|气象楼1|甲一', '4 1-2|云物理|lab|3|楼顶|甲一', '-|观测|practice|||乙二'],
  },
  {
    title: 'print-data in place of the lessons that it details',
    family: 'eams-new',
    sources: [lessons, { studentTableVms: [{ activities: [activity] }] }],
    lines: ['1 3-4|云物理|theory|1,3|楼1|甲一,乙二'],
  },
  { title: 'get-data alone', family: 'eams-new', sources: [lessons], lines: ['1 3-4|云物理|theory|1,3|东区 楼1|甲一'] },
];
