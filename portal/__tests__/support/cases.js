import { EAMS } from './eams.js';
import { LATER_FORMS } from './laterForms.js';
import { dayRow, DAYS, list, row, table } from './markup.js';
import { OTHER_PRODUCTS } from './otherProducts.js';
import { QIANGZHI } from './qiangzhi.js';
import { VARIATIONS } from './variations.js';
import { ZHENGFANG } from './zhengfang.js';

const PLAIN_TABLES = [
  {
    title: 'English columns in any order',
    family: 'table',
    sources: [
      list(
        ['Weeks', 'Course name', 'Day', 'Start period', 'End period', 'Type', 'Room', 'Instructor'],
        ['2-6 even', 'Optics &amp; <b>Light</b>', 'Thu', '5', '6', 'Computer lab', 'Lab 3', 'Ann Lee'],
        ['9', 'Total Survey', '', '', '', 'Practice', 'Hill', 'TBA'],
        ['1', 'Algebra', 'Someday', '1', '2', '', '', ''],
      ),
    ],
    lines: [
      '4 5-6|Optics & Light|computer|2,4,6|Lab 3|Ann Lee',
      '-|Total Survey|practice|9|Hill|',
      '?|Algebra Someday 1 2 1',
    ],
  },
  {
    title: 'tables typed by their headings, with a room for each meeting',
    family: 'table',
    sources: [
      `<h3>理论课</h3>${list(['课程', '上课时间', '上课地点'], ['光学', '周一第1-2节{1-2周};周三第3节{3周}', '光1;光2'], ['合计', '', ''])}
       <h3>上机安排</h3>${list(['课程', '星期', '节次', '起始周', '结束周', '单双周'], ['光学', '五', '7', '1', '4', '双'])}`,
    ],
    lines: ['1 1-2|光学|theory|1-2|光1|', '3 3|光学|theory|3|光2|', '5 7|光学|computer|2,4||'],
  },
  {
    title: 'a week grid of no known product',
    family: 'table',
    sources: [
      table(
        '',
        row('', ...DAYS),
        dayRow('1-2节', {
          1: '制图<br>图楼1<br>甲一<br>1-2周<br><br>测量<br>(实验)<br>第3周<br>乙二',
          2: '力学 1-4周(双) 丙三 力楼2',
          3: '班会',
        }),
        row('备注', '<td colspan="7">测量实习(2周) 周一平 17-18周</td>'),
      ),
    ],
    lines: [
      '1 1-2|制图|theory|1-2|图楼1|甲一',
      '1 1-2|测量|lab|3||乙二',
      '2 1-2|力学|theory|2,4|力楼2|丙三',
      '-|测量实习(2周)|practice|17-18||周一平',
      '?|班会',
    ],
  },
  {
    title: 'entries with no weeks, in cells that hold others too',
    family: 'table',
    sources: [
      table(
        '',
        row('', ...DAYS),
        dayRow('1-2节', {
          1: '班会<br>主楼3<br><br>制图<br>1-2周<br>图楼1',
          2: '班会<br>主楼3<br>制图<br>1-2周<br>图楼1<br>测绘<br>3周<br>图楼2',
          3: '制图<br>1-2周<br>图楼1<br>大学英语(2)<br>主楼3',
          4: '制图 1-2周 图楼1<br>形势与政策 主楼3',
          5: '制图<br>1-2周<br><br>答疑',
          6: '制图<br>1-2周<br>图楼2<br>高数',
          7: '制图<br>GEO104<br>3学分<br>王一 讲师<br>1-2周<br>东区<br>图楼1<br><br>测绘<br>3学分<br>乙二<br>3周<br>图楼2',
        }),
      ) + list(['课程', '周次'], ['高数', '1-4']),
    ],
    lines: [
      '1 1-2|制图|theory|1-2|图楼1|',
      '7 1-2|制图|theory|1-2|图楼1|王一',
      '7 1-2|测绘|theory|3|图楼2|乙二',
      '-|高数|theory|1-4||',
      '?|班会 主楼3',
      '?|班会 主楼3 制图 1-2周',
      '?|图楼1 测绘 3周 图楼2',
      '?|制图 1-2周 图楼1 大学英语(2) 主楼3',
      '?|制图 1-2周 图楼1 形势与政策 主楼3',
      '?|制图 1-2周 答疑',
      '?|制图 1-2周 图楼2 高数',
    ],
  },
];

/** Made-up pages in each product's manner: `{ title, family, sources, lines, facts? }`. */
export const CASES = [
  ...ZHENGFANG,
  ...QIANGZHI,
  ...EAMS,
  ...OTHER_PRODUCTS,
  ...PLAIN_TABLES,
  ...VARIATIONS,
  ...LATER_FORMS,
];
