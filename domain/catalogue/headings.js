// What registrars call each column, likeliest first. Compared in lower case, without spaces or punctuation.
// The short Latin keys (kch, xf, skjs…) are the pinyin initials that Chinese portals use in JSON.
const HEADINGS = {
  code: `课程代码 课程编号 课程号 课程编码 科目代码 课号 课程代号 課程代碼 課程編號 課號 科號 科目代號 coursecode modulecode unitcode
    subjectcourse kch kcbh kcdm kcbm code courseid coursenumber courseno coursenum coursenbr 代码 课程id`,
  name: `课程名称 课程名 课程中文名称 课程中文名 中文课程名称 中文名称 科目名称 课名 課程名稱 課程中文名稱 科目名稱 中文課名 coursename
    coursetitle modulename moduletitle unitname unittitle kcmc kcm kczwmc longtitle title name namezh 名称 classtitle
    classname subjectname subjecttitle 课程 科目 course`,
  altName: `课程英文名称 课程英文名 英文名称 英文课程名称 英文名 英文课名 課程英文名稱 英文課名 englishname englishtitle coursenameen
    nameen enname titleen kcywmc ywkcm altname`,
  credit: `学分 课程学分 学分数 总学分 學分 學分數 credit credits credithours credithrs coursecredits coursecredit creditpoints units
    unit ects xf xqxf mincredit mincredits minimumcredits creditmin minunits minimumunits unitsminimum modulecredit cr cred points
    totalcredit`,
  creditMax: '最高学分 学分上限 creditmax maxcredit maxcredits maximumcredits maxunits maximumunits unitsmaximum',
  department: `开课学院 开课院系 开课单位 开课部门 开课系所 开课院部 开课系 开设单位 承担单位 開課單位 開課系所 kkxymc kkdwmc kkbmmc kkyxmc
    kkxy kkdw kkyx kkxsmc yxmc 院系 学院 院系名称 学院名称 所属院系 所属学院 系所 departmentname department dept deptname offeringdepartment
    academicunit school faculty college offeredby subjectdescription subjectarea subject coursesubject subj`,
  category: `通识类别 通选课类别 通识选修课类别 公选课类别 课程归属 课程性质 课程类别 课程类型 课程属性 课程分类 課程類別 必選修 xgxklb kcxzmc
    kclbmc kcxz kclb 课类 类别 性质 category coursecategory coursetype gened genedcategory distribution`,
  description: `课程简介 课程介绍 课程描述 内容简介 中文简介 简介 課程簡介 课程说明 kcjj coursedescription description descr desc summary
    overview synopsis`,
  assessment: `考核方式 考核形式 考试方式 考核类型 考试类型 考试形式 考核方法 考核 評量方式 khfsmc khfs ksfsmc assessment assessmentmethod
    assessmenttype examtype`,
  term: `学年学期 开课学年学期 学年度学期 學年學期 xnxq xnxqmc xnxqdm 学期 开课学期 學期 term semester termname termdescription yearterm
    academicperiod academicterm termcode`,
  section: `选课课号 教学班号 教学班编号 教学班代码 课序号 课程序号 班号 教学班 教学班名称 课堂号 课堂编号 班级号 班级编号 ktbh jxbid jxbmc kxh crn classnbr classnumber
    section sectionnumber sectionnum sectionno sectionnr classno sect sec classsection`,
  teacher: `任课教师 任课老师 授课教师 上课教师 主讲教师 授课老师 教师姓名 教师名称 开课教师 教师 老师 授課教師 任課教師 教師 skjs jsxm rkjs
    teaxms jszc instructors instructor instructorname primaryinstructor teacher teachers teachername lecturer lecturers professor`,
  location: `上课地点 教学地点 授课地点 上课教室 教室名称 教室 地点 场地名称 上課地點 上課教室 skdd jxdd cdmc jsmc location venue classroom
    room roomnumber classroomname roomname place position facility`,
  time: `上课时间 上课时间地点 上课时间及地点 上课时间与地点 时间地点 授课时间 教学时间 课程安排 教学安排 排课信息 上课信息 上课安排 星期节次
    上課時間 教室與上課時間 sksj sksjdd sjms pksjdd timetext meetingtimes meetingtime meetingpattern meetingpatterns daystimes
    daysandtimes daytime classtime scheduletime schedule 时间 time times`,
  weekday: '星期 上课星期 星期几 周几 上课工作日 xqj skxq daysofweek dayofweek meetingdays days day weekday weekdays',
  periods: '节次 上课节次 節次 skjc jc periods period 节数',
  periodCount: '持续节次 连上节数 连续节数 连上节次 节数 cxjc',
  weeks:
    '起止周 上课周次 周次 起止周次 起始结束周 开课周 开课周次 教学周 上课周 上课周期 週次 qsjsz skzc zcd weeks teachingweeks scheduleweek week',
  start: '开始时间 上课开始时间 starttime begintime meetingtimestart mtgstart timestart start begin from',
  end: '结束时间 下课时间 上课结束时间 endtime meetingtimeend mtgend timeend end to',
  dates:
    '上课日期 起止日期 授课日期 skrq meetingdates meetingdate classdates classdate lessondate daterange dates date 日期',
};

// Halves of a value that some files spread over two columns.
const PART_HEADINGS = {
  subject:
    'subjectcode subject coursesubject subj subjectarea prefix courseprefix departmentcode deptcode department dept',
  number: 'catalognumber catalognbr catalog catalogueno catno cat number num crse course no',
  year: '学年 学年度 开课学年 學年 學年度 xnmc xn academicyear year',
  termNumber: 'xq',
  building: '教学楼 教学楼名称 jxlmc building bldg',
  firstPeriod: '开始节次 起始节次 开始节 起始节 ksjc qsjc startperiod',
  lastPeriod: '结束节次 结束节 jsjc endperiod',
  firstWeek: '起始周 开始周 qszc kszc startweek',
  lastWeek: '结束周 终止周 jszc endweek',
  firstDate:
    'meetingstartdate startdate begindate 开始日期 起始日期 开课日期 ksrq firstdate datefrom fromdate datestart',
  lastDate: 'meetingenddate enddate 结束日期 结课日期 jsrq lastdate dateto todate dateend',
  person: 'xm',
  parity: '单双周 dsz',
  // These say which course a row is when the file has nothing better.
  looseCode: 'subjectcode course 课程 课程序号 编号 id',
};

// For a heading that is in neither list, its telling words.
const KEYWORDS = {
  code: /(course|module|unit|act)\w*(code|cd)$|课程.{0,2}(代码|编号|编码)$/,
  name: /title1?$|课程.{0,3}名称$/,
  credit: /^(course)?cre?di?t|^chs?$|学分$/,
  creditMax: /credits?max$/,
  department: /department|dept$|(院系|学院|单位)(名称)?$/,
  description: /^course\w*descr?$/,
  teacher: /instructor|teacher|lecturer|coordinator|faculty(name|\d$)|nameof\w*faculty|(教师|老师)(姓名)?$/,
  weekday: /^(meet|mtg|class|sched)\w*days?$/,
  start: /(start|begin)(time|tm)$|time(start|begin)$/,
  end: /end(time|tm)$|timeend$/,
  firstDate: /^(course|class|meet|mtg|session|term|ptrm)\w*(start|begin)(date|dt)$|^startdt$/,
  lastDate: /^(course|class|meet|mtg|session|term|ptrm)\w*end(date|dt)$|^enddt$/,
};
const ABOUT_SOMETHING_ELSE =
  /prereq|exam|final|job|section|mail|rating|gpa|type|english|id$|先修|考|教师所|英文|类|性质|助教|学时|课时/;

/** What a column can be mapped to. `days` takes one column per weekday. */
export const IMPORT_FIELDS = [...Object.keys(HEADINGS), 'days'];

const RANKS = new Map(
  Object.entries({ ...HEADINGS, ...PART_HEADINGS }).map(([role, headings]) => [
    role,
    new Map(headings.split(/\s+/).map((heading, rank) => [heading, rank])),
  ]),
);
const LONGEST_HEADING = 80;
const LOOSER_SPELLING = 100;

export const squeeze = (heading) =>
  heading
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');

/**
 * The heading whole, without its number or bracketed note, in each of its languages or alternatives, by the end of its
 * JSON path, and in the singular.
 */
function spellingsOf(heading) {
  if (heading.length > LONGEST_HEADING) return [];
  const bare = heading.normalize('NFKC').replace(/^\d+|(?<=\D)1$|(?<=title|name)[ _]?(long|full)$|[([].*?[)\]]/gi, '');
  const path = bare.replace(/\.(name|zh|cn|nameZh|text)$/, '');
  const languages = /\p{Script=Han}/u.test(bare) ? [bare.replace(/[a-z]/gi, ''), bare.replace(/[^a-z]/gi, '')] : [];
  const alternative = bare.replace(/(?<=name|title)\/.*/i, '');
  const [singular, leaf] = [bare.replace(/s$/i, ''), path.replace(/^\S*\.(?=\S+$)/, '')];
  return [heading.replace(/#$/, 'no'), bare, ...languages, alternative, leaf, singular].map(squeeze);
}

function knownHeadingFinder(headings) {
  const spellings = headings.map(spellingsOf);
  return (role) => {
    let best = { cost: Infinity };
    spellings.forEach((ways, index) => {
      ways.forEach((way, looseness) => {
        const cost = RANKS.get(role).get(way) + Math.min(looseness, 1) * LOOSER_SPELLING;
        if (cost < best.cost) best = { cost, index };
      });
    });
    return best.index;
  };
}

/** Gives a function from a role to the index of the heading that fits it best, or undefined. */
export function headingFinder(headings) {
  const findKnown = knownHeadingFinder(headings);
  const known = new Set([...RANKS.keys()].map(findKnown));
  const others = headings.map((heading, index) => (known.has(index) ? '' : (spellingsOf(heading)[1] ?? '')));
  return (role) => {
    const hinted = others.findIndex((words) => KEYWORDS[role]?.test(words) && !ABOUT_SOMETHING_ELSE.test(words));
    return findKnown(role) ?? (hinted < 0 ? undefined : hinted);
  };
}

/** The indexes of all the headings that are known for one of the roles. */
export const headingsFor = (headings, roles) =>
  [...headings.keys()].filter((index) => roles.map(knownHeadingFinder([headings[index]])).includes(0));

/** How many of a row's cells are known headings. */
export function countHeadings(cells) {
  return new Set([...RANKS.keys()].map(knownHeadingFinder(cells)).filter((index) => index !== undefined)).size;
}
