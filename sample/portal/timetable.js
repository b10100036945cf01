// One made-up student's term, in the fields that a Zhengfang portal answers with.
import { plusDays } from '../../domain/time/dates.js';

const MARKS = { 讲课: '★', 实验: '○', 上机: '◇', 实践: '●' };
const TERM_CODES = { 1: '3', 2: '12' };

// Name, type, weekday, periods, weeks, room, teacher.
const CLASSES = [
  ['线性代数', '讲课', 1, '1-2', '1-16周', '一教201', '陈维'],
  ['数据结构', '讲课', 1, '3-4', '1-16周', '二教305', '刘洋'],
  ['心理学与生活', '讲课', 1, '9-10', '1-16周', '二教报告厅', '温如许'],
  ['大学英语', '讲课', 2, '1-2', '1-16周', '外语楼102', '孙俪文'],
  ['大学物理', '讲课', 2, '3-4', '1-8周,10-17周', '一教105', '赵敏行'],
  ['数据结构', '上机', 2, '7-8', '3-16周', '计算中心402', '刘洋'],
  ['音乐鉴赏', '讲课', 2, '9-10', '1-16周', '艺术楼201', '林晚晴'],
  ['数字逻辑', '讲课', 3, '1-2', '1-14周', '二教201', '王方'],
  ['线性代数', '讲课', 3, '3-4', '1-15周(单)', '一教201', '陈维'],
  ['数字逻辑', '实验', 3, '3-4', '2-14周(双)', '电子楼318', '王方'],
  ['大学物理', '讲课', 4, '1-2', '1-16周', '一教105', '赵敏行'],
  ['程序设计', '上机', 4, '3-4', '1-12周', '计算中心305', '徐景'],
  ['金工实习', '实践', 4, '5-8', '1-6周', '车工车间', '高峰'],
  ['金工实习', '实践', 4, '5-8', '7-12周', '钳工车间', '高峰'],
  ['概率论', '讲课', 5, '1-2', '1-16周', '一教208', '何平'],
  ['体育', '讲课', 5, '3-4', '1-16周', '网球场', '马骏'],
];

/** The term before, as rows under their headings. The portal shows it only on its page. */
export const EARLIER_TERM = [
  ['课程名称', '类型', '星期', '节次', '周次', '地点', '教师'],
  ['高等数学', '讲课', '一', '1-2', '1-16', '一教101', '陈维'],
  ['大学写作', '讲课', '三', '5-6', '1-12', '文科楼203', '温如许'],
  ['化学实验', '实验', '四', '5-8', '3-10', '理科楼108', '何平'],
];

const PERIODS = [
  ['08:00', '08:45'],
  ['08:55', '09:40'],
  ['10:00', '10:45'],
  ['10:55', '11:40'],
  ['13:30', '14:15'],
  ['14:25', '15:10'],
  ['15:30', '16:15'],
  ['16:25', '17:10'],
  ['18:00', '18:45'],
  ['18:55', '19:40'],
  ['19:50', '20:35'],
  ['20:45', '21:30'],
];

/** How the portal names a term: `xnm` and `xqm` in its forms, the rest in its headings. */
export function termFields({ key }) {
  const [from, to, half] = key.split('-');
  return { XNM: from, XQM: TERM_CODES[half], XNMC: `${from}-${to}`, XQMMC: half };
}

export function termBefore({ key }) {
  const [from, to, half] = key.split('-');
  return { key: half === '2' ? `${from}-${to}-1` : `${from - 1}-${from}-2` };
}

export const timetableAnswer = (term) => ({
  xsxx: termFields(term),
  xsbjList: Object.entries(MARKS).map(([xsmc, xslxbj]) => ({ xsmc, xslxbj })),
  kbList: CLASSES.map(([kcmc, type, weekday, jcs, zcd, cdmc, xm]) => ({
    kcmc,
    xslxbj: MARKS[type],
    xqj: String(weekday),
    jcs,
    zcd,
    cdmc,
    xm,
  })),
  sjkList: [{ kcmc: '认识实习', jsxm: '唐慧', qsjsz: '18-19周', sfsjk: '1' }],
});

export const labsAnswer = () => ({
  items: [
    { kcmc: '物理实验', xmmc: '基础测量', xqj: '1', jcs: '5-8', zcd: '2-16周(双)', syfj: '理科楼210', jsxm: '赵敏行' },
  ],
});

export const bellsAnswer = () => PERIODS.map(([qssj, jssj], index) => ({ jcmc: String(index + 1), qssj, jssj }));

export const weeksAnswer = ({ startMonday, weekCount }) =>
  Array.from({ length: weekCount }, (_, index) => ({
    zs: String(index + 1),
    rq: `${plusDays(startMonday, index * 7)}/${plusDays(startMonday, index * 7 + 6)}`,
  }));
