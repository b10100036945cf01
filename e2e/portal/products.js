// One stand-in per product, in markup of our own. Each refuses a request that lacks what the product is documented
// to need, and each holds one class: 高等数学 on Tuesday, periods 3-4, weeks 1-8.
import { plusDays } from '../../domain/time/dates.js';
import { bellsAnswer, weeksAnswer } from '../../sample/portal/timetable.js';
import { gbk } from './standIn.js';

export const THE_CLASS = {
  name: '高等数学',
  weekday: 2,
  startPeriod: 3,
  endPeriod: 4,
  weeks: [1, 2, 3, 4, 5, 6, 7, 8],
};
const FIRST_MONDAY = '2026-09-07';
const TERM = '2026-2027-1';
const WELCOME = '<p>欢迎</p>';
const DAYS = ['一', '二', '三', '四', '五', '六', '日'].map((day) => `星期${day}`);

const row = (cells, tag = 'td') => `<tr>${cells.map((cell) => `<${tag}>${cell}</${tag}>`).join('')}</tr>`;
const select = (name, current) =>
  `<select id="${name}" name="${name}"><option value="0">往年</option><option value="${current}" selected>${current}</option></select>`;

/** A week's grid with one entry, on Tuesday. */
export const grid = (attributes, label, entry) =>
  `<table ${attributes}>${row(['时间', ...DAYS], 'th')}${row([label, '', entry, '', '', '', '', ''])}</table>`;

export const qiangzhiTable = (name = '高等数学', weeks = '1-8') =>
  grid(
    'id="kbtable"',
    '第三四节',
    `<div class="kbcontent">${name}<br><font title="老师">陈维</font><br>
    <font title="周次(节次)">${weeks}(周)[03-04节]</font><br><font title="教室">一教201</font></div>`,
  );

export const KINGOSOFT_TABLE = grid(
  'id="mytable"',
  '第3-4节',
  '<div><font>高等数学</font><br>陈维<br>1-8[3-4]<br>一教201</div>',
).replaceAll('<td></td>', '<td><div class="div_nokb"></div></td>');

const SINGLE_PAGE_ENTRY = ['高等数学 (1-8周)', '高等数学', '陈维', '26级1班', '(1-8周)', '一教201'];
const SINGLE_PAGE_TABLE = grid(
  'class="el-table"',
  '3-4节',
  `<div>${SINGLE_PAGE_ENTRY.map((line) => `<div>${line}</div>`).join('')}<hr></div>`,
).replaceAll('<td>', '<td class="el-table_1_column">');

function zhengfang({ root, menu, timetable }) {
  const inTerm = (answer) => (fields) =>
    fields.gnmkdm === menu && fields.xnm === '2026' && fields.xqm === '3' && answer;
  const kbList = [{ kcmc: '高等数学', xqj: '2', jcs: '3-4', zcd: '1-8周', cdmc: '一教201', xm: '陈维' }];
  return {
    home: `${root}/xtgl/index_initMenu.html`,
    also: { startMonday: FIRST_MONDAY, bells: { length: 12 } },
    routes: {
      [`GET ${root}/xtgl/index_initMenu.html`]: WELCOME,
      [`GET ${root}/kbcx/xskbcx_cxXskbcxIndex.html`]: ({ gnmkdm }) =>
        gnmkdm === menu ? select('xnm', '2026') + select('xqm', '3') : '<p>无功能权限</p>',
      [`POST ${root}/kbcx/${timetable}.html`]: inTerm({ kbList, sjkList: [{ kcmc: '认识实习', qsjsz: '18-19周' }] }),
      [`POST ${root}/xssygl/sykbcx_cxSykbcxxsIndex.html`]: inTerm({ items: [], totalResult: 0 }),
      [`POST ${root}/kbcx/xskbcx_cxRjc.html`]: inTerm(bellsAnswer()),
      [`POST ${root}/kbcx/xskbcxZccx_cxZcByXnxq.html`]: inTerm(
        weeksAnswer({ startMonday: FIRST_MONDAY, weekCount: 20 }),
      ),
    },
  };
}

function eams(semesterSetUp) {
  const activity = `<table id="manualArrangeCourseTable"></table><script>var unitCount = 12;
    activity = new TaskActivity("7","陈维","11(MA1001.01)","高等数学(MA1001.01)","5","一教201","0111111110000000000000");
    index = 1*unitCount+2; index = 1*unitCount+3;</script>`;
  return {
    home: '/eams/homeExt.action',
    routes: {
      'GET /eams/homeExt.action': WELCOME,
      'GET /eams/courseTableForStd.action': `<script>${semesterSetUp}
        if (own) bg.form.addInput(form,"ids","4711"); else bg.form.addInput(form,"ids","52");</script>`,
      'POST /eams/dataQuery.action': ({ dataType }) =>
        !semesterSetUp && dataType === 'semesterCalendar' && '{semesters:{y0:[{id:61}]},semesterId:"62"}',
      'POST /eams/courseTableForStd!courseTable.action': (fields) =>
        fields.ids === '4711' && fields['semester.id'] === '62' && fields['setting.kind'] === 'std' && activity,
    },
  };
}

const eamsNew = (routes) => ({
  home: '/student/home',
  routes: {
    'GET /student/home': WELCOME,
    'GET /student/for-std/course-table': `${select('allSemesters', '62')}<script>var studentId = 4711; load({bizTypeId: 23})</script>`,
    ...routes,
  },
});

const rows = (name, ...list) => ({ code: '0', datas: { [name]: { rows: list } } });

export const PRODUCTS = {
  'Zhengfang, new': zhengfang({ root: '/jwglxt', menu: 'N2151', timetable: 'xskbcx_cxXsgrkb' }),
  'Zhengfang, new, at the root with the other menu': zhengfang({
    root: '',
    menu: 'N253508',
    timetable: 'xskbcx_cxXsKb',
  }),
  'Zhengfang, old': {
    home: '/(S(k3j4))/xs_main.aspx',
    routes: {
      'GET /(S(k3j4))/xs_main.aspx': () => gbk('<a href="xskbcx.aspx?xh=1&xm=张三&gnmkdm=N121603">学生个人课表</a>'),
      'GET /(S(k3j4))/xskbcx.aspx': (_fields, { url, headers }) =>
        url.includes('xm=%D5%C5%C8%FD') &&
        headers.referer.includes('xs_main.aspx') &&
        gbk(grid('id="Table1" class="blacktab"', '第3节', '高等数学<br>周二第3,4节{第1-8周}<br>陈维<br>一教201')),
    },
  },
  Qiangzhi: {
    home: '/jsxsd/framework/xsMain.jsp',
    also: { sessions: { length: 2 } },
    routes: {
      'GET /jsxsd/framework/xsMain.jsp': WELCOME,
      'GET /jsxsd/xskb/xskb_list.do': select('xnxq01id', TERM) + qiangzhiTable(),
      'GET /jsxsd/syjx/toXskb.do': ({ xnxq01id }) => xnxq01id === TERM && qiangzhiTable('物理实验', '9-12'),
    },
  },
  'Qiangzhi, framed and showing one week': {
    home: '/jsxsd/framework/xsMainV.htmlx',
    routes: {
      'GET /jsxsd/framework/xsMainV.htmlx': qiangzhiTable('高等数学', '4'),
      'GET /jsxsd/xskb/xskb_list.do': ({ viweType }) =>
        viweType
          ? select('xnxq01id', TERM) + select('zc', '4') + qiangzhiTable('高等数学', '4')
          : '<iframe src="xskb_list.do?viweType=0"></iframe>',
      'POST /jsxsd/xskb/xskb_list.do': ({ xnxq01id, zc }) => xnxq01id === TERM && zc === '' && qiangzhiTable(),
    },
  },
  'Qiangzhi, single-page': {
    home: '/Njw2017/index.html',
    routes: {
      'GET /Njw2017/index.html': `<div id="app" class="qz-workspace"></div><script>onhashchange = () => {
        if (location.hash === '#/student/student-course-list/') app.innerHTML = ${JSON.stringify(SINGLE_PAGE_TABLE)};
      }</script>`,
    },
  },
  'EAMS, classic': eams('bar.semesterCalendar({empty:"false",value:"62"},"search()");'),
  'EAMS, classic, asked for the term': eams(''),
  'EAMS, new, with print-data': eamsNew({
    'GET /student/for-std/course-table/semester/62/print-data': {
      studentTableVms: [
        {
          activities: [{ courseName: '高等数学', weekday: 2, startUnit: 3, endUnit: 4, weekIndexes: THE_CLASS.weeks }],
        },
      ],
    },
  }),
  'EAMS, new, with datum': eamsNew({
    'GET /student/for-std/course-table/get-data': ({ bizTypeId, semesterId, dataId }) =>
      `${bizTypeId} ${semesterId} ${dataId}` === '23 62 4711' && { lessonIds: [8, 9], timeTableLayoutId: 5 },
    'POST /student/ws/schedule-table/datum': ({ lessonIds, studentId }) =>
      `${lessonIds} ${studentId}` === '8,9 4711' && {
        result: {
          lessonList: [{ id: 8, courseName: '高等数学' }],
          scheduleList: THE_CLASS.weeks.map((weekIndex) => ({
            lessonId: 8,
            weekIndex,
            weekday: 2,
            periods: 2,
            startTime: 1000,
            endTime: 1140,
          })),
        },
      },
    'POST /student/ws/schedule-table/timetable-layout': ({ timeTableLayoutId }) =>
      timeTableLayoutId === 5 && {
        result: {
          courseUnitList: [800, 900, 1000, 1100].map((startTime, index) => ({
            indexNo: index + 1,
            startTime,
            endTime: startTime + 40,
          })),
        },
      },
  }),
  Wisedu: {
    home: '/jwapp/sys/emaphome/portal/index.do',
    also: { startMonday: FIRST_MONDAY, term: { key: TERM } },
    routes: {
      'GET /jwapp/sys/emaphome/portal/index.do': WELCOME,
      'GET /jwapp/sys/wdkb/*default/index.do': () => (response) => response.cookie('app', 'wdkb').send(WELCOME),
      'POST /jwapp/sys/wdkb/modules/jshkcb/dqxnxq.do': (_fields, { headers }) =>
        headers.cookie.includes('app=wdkb') && rows('dqxnxq', { DM: TERM, MC: '2026-2027学年第一学期' }),
      'POST /jwapp/sys/wdkb/modules/xskcb/xskcb.do': ({ XNXQDM }) =>
        XNXQDM === TERM && rows('xskcb', { KCM: '高等数学', SKXQ: '2', KSJC: '3', JSJC: '4', SKZC: '1111111100' }),
      'POST /jwapp/sys/wdkb/modules/jshkcb/cxjcs.do': ({ XN, XQ }) =>
        `${XN}-${XQ}` === TERM && rows('cxjcs', { XQKSRQ: `${FIRST_MONDAY} 00:00:00` }),
    },
  },
  'Wisedu, newer': {
    home: '/jwapp/sys/homeapp/home/index.html',
    routes: {
      'GET /jwapp/sys/homeapp/home/index.html': WELCOME,
      'GET /jwapp/sys/homeapp/api/home/student/schoolCalendars.do': {
        datas: [{ itemCode: '2027-2028-1' }, { itemCode: TERM, selected: true }],
      },
      'POST /jwapp/sys/homeapp/api/home/student/getMyScheduleDetail.do': ({ termCode, type }) =>
        `${termCode} ${type}` === `${TERM} term` && {
          datas: {
            arrangedList: [
              { courseName: '高等数学', dayOfWeek: 2, beginSection: 3, endSection: 4, weeksAndTeachers: '1-8周/陈维' },
            ],
          },
        },
    },
  },
  'Kingosoft, newer': {
    home: '/jw/frame/homes.action',
    routes: {
      'GET /jw/frame/homes.action': WELCOME,
      'POST /jw/jw/common/showYearTerm.action': { xn: '2026', xqM: '0', userCode: '4711' },
      'GET /jw/student/xkjg.wdkb.jsp': '<script>report = "../student/wsxk.xskcb10001.jsp"</script>',
      'GET /jw/student/wsxk.xskcb10001.jsp': ({ params }) =>
        atob(params) === 'xn=2026&xq=0&xh=4711' && gbk(KINGOSOFT_TABLE),
    },
  },
  'Kingosoft, old': {
    home: '/jwweb/MAINFRM.aspx',
    routes: {
      'GET /jwweb/MAINFRM.aspx': WELCOME,
      'GET /jwweb/wsxk/stu_zxjg_rpt.aspx': () =>
        gbk(`<div id="pageRpt"><p>正选结果</p><table>${row(['课程', '学分', '任课教师', '上课时间/上课地点'])}
          ${row(['[010101]高等数学', '4', '陈维[讲师]', '[1-8周]星期二[3-4节]/一教201'])}</table></div>`),
    },
  },
  'URP, old': {
    home: '/index.jsp',
    routes: {
      'GET /index.jsp': '<frameset><frame src="menu/s_top.jsp"></frameset>',
      'GET /menu/s_top.jsp': WELCOME,
      'GET /xkAction.do': ({ actionType }) =>
        actionType === '6' &&
        gbk(`<title>学生选课结果</title><table class="displayTag">
          ${row(['课程号', '课程名', '教师', '周次', '星期', '节次', '节数', '校区', '教学楼', '教室'], 'th')}
          ${row(['MA1', '高等数学', '陈维', '1-8周上', '2', '3', '2', '本部', '一教', '201'])}</table>`),
    },
  },
  'URP, new': {
    home: '/index',
    routes: {
      'GET /index': '<a href="student/courseSelect/thisSemesterCurriculum/index">本学期课表</a>',
      'GET /student/courseSelect/thisSemesterCurriculum/ajaxStudentSchedule/callback': {
        dateList: [
          {
            selectCourseList: [
              {
                courseName: '高等数学',
                timeAndPlaceList: [{ classDay: 2, classSessions: 3, continuingSession: 2, classWeek: '1111111100' }],
              },
            ],
          },
        ],
      },
    },
  },
  Chengfang: {
    home: '/login!welcome.action',
    also: { startMonday: FIRST_MONDAY },
    routes: {
      'GET /login!welcome.action': WELCOME,
      'GET /xsgrkbcx!getXsgrbkList.action': select('xnxqdm', '202601'),
      'GET /xsgrkbcx!xsAllKbList.action': ({ xnxqdm }) =>
        xnxqdm === '202601' &&
        '<script>var kbxx = [{"kcmc":"高等数学","xq":"2","jcdm2":"03,04","zcs":"8,1,2,3,4,5,6,7"}];</script>',
      'GET /xsgrkbcx!getKbRq.action': ({ zc }) =>
        zc === '1' && [[], DAYS.map((_, day) => ({ xqmc: String(day + 1), rq: plusDays(FIRST_MONDAY, day) }))],
    },
  },
  'Chengfang, newer': {
    home: '/new/welcome.page',
    routes: {
      'GET /new/welcome.page': WELCOME,
      'GET /new/student/xsgrkb/week.page': select('xnxqdm', '202601'),
      'POST /new/student/xsgrkb/getCalendarWeekDatas': ({ xnxqdm, zc }) =>
        xnxqdm === '202601' &&
        zc === '' && {
          code: 0,
          data: [{ kcmc: '高等数学', teaxms: '陈维', xq: '2', ps: '03', pe: '04', zc: '1,2,3,4,5,6,7,8' }],
        },
    },
  },
  Chaoxing: {
    home: '/admin',
    routes: {
      'GET /admin': WELCOME,
      'GET /admin/pkgl/xskb/queryKbForXsd': `<input id="xnxq" value="${TERM}"><input id="xhid" value="a+b/="><input id="xqdm" value="1">`,
      'GET /admin/pkgl/xskb/sdpkkbList': ({ xnxq, xhid, xqdm }) =>
        `${xnxq} ${xhid} ${xqdm}` === `${TERM} a+b/= 1` && {
          ret: 0,
          data: [3, 4].map((djc) => ({ kcmc: '<a>高等数学</a>', xingqi: 2, djc, zcstr: '1,2,3,4,5,6,7,8' })),
        },
    },
  },
};
