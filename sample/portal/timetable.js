// One made-up student's term, in the fields that a Zhengfang portal answers with.
import { plusDays } from '../../domain/time/dates.js';

const MARKS = { 讲课: '★', 实验: '○', 上机: '◇', 实践: '●' };
const TERM_CODES = { 1: '3', 2: '12' };

// Name, type, weekday, periods, weeks, room, teacher.
const CLASSES = [
  ['Linear Algebra', '讲课', 1, '1-2', '1-16周', 'A201', 'Chen Wei'],
  ['Data Structures', '讲课', 1, '3-4', '1-16周', 'B305', 'Liu Yang'],
  ['Physics Lab', '实验', 1, '5-8', '2-16周(双)', 'Lab 210', 'Zhao Min'],
  ['English', '讲课', 2, '1-2', '1-16周', 'C102', 'Sun Li'],
  ['Physics', '讲课', 2, '3-4', '1-8周,10-17周', 'A105', 'Zhao Min'],
  ['Data Structures', '上机', 2, '7-8', '3-16周', 'IT 402', 'Liu Yang'],
  ['Film Studies', '讲课', 2, '9-10', '2-13周', 'Arts 110', 'Lin Yue'],
  ['Digital Logic', '讲课', 3, '1-2', '1-14周', 'B201', 'Wang Fang'],
  ['Linear Algebra', '讲课', 3, '3-4', '1-15周(单)', 'A201', 'Chen Wei'],
  ['Logic Lab', '实验', 3, '3-4', '2-14周(双)', 'Lab 318', 'Wang Fang'],
  ['Physics', '讲课', 4, '1-2', '1-16周', 'A105', 'Zhao Min'],
  ['Web Design', '上机', 4, '3-4', '1-12周', 'IT 305', 'Xu Jing'],
  ['Metal Work', '实践', 4, '5-8', '1-6周', 'Shop 1', 'Gao Feng'],
  ['Metal Work', '实践', 4, '5-8', '7-12周', 'Shop 2', 'Gao Feng'],
  ['Game Theory', '讲课', 5, '1-2', '1-12周', 'D208', 'He Ping'],
  ['Tennis', '讲课', 5, '3-4', '1-16周', 'Court 3', 'Ma Jun'],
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
  sjkList: [{ kcmc: 'Field Survey', jsxm: 'Tang Hui', qsjsz: '18-19周', sfsjk: '1' }],
});

export const bellsAnswer = () => PERIODS.map(([qssj, jssj], index) => ({ jcmc: String(index + 1), qssj, jssj }));

export const weeksAnswer = ({ startMonday, weekCount }) =>
  Array.from({ length: weekCount }, (_, index) => ({
    zs: String(index + 1),
    rq: `${plusDays(startMonday, index * 7)}/${plusDays(startMonday, index * 7 + 6)}`,
  }));
