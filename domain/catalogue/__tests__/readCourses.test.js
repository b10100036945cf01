import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readCourses } from '../readCourses.js';
import { read } from './support/read.js';

const codesOf = (...input) => read(...input).courses.map(({ code }) => code);

const timesOf = ({ meetings }) =>
  meetings.map((one) => `${one.weekday}:${one.startPeriod}-${one.endPeriod}:${one.weeks}`);

test('sections fold into one course, with the credit range that they span', () => {
  const { courses } = read([
    'Year|Term|Subject|Number|Name|Credit Hours|CRN|Days|Start Time|End Time|Building|Room|Instructors',
    '2026|Fall|GEO|100|Rocks &amp; Fossils|3 hours.|1|M|09:00 AM|09:50 AM|Kiln Hall|12|Marsh, I',
    '2026|Fall|GEO|100|Rocks &amp; Fossils|3 hours.|1|R|01:00 PM|02:50 PM|Kiln Hall|12|Marsh, I',
    '2026|Fall|geo|100|Rocks &amp; Fossils|4 hours.|2||ARRANGED||||Staff',
    '2026|Fall|GEO|110|Caves|3 hours.|3||||||',
    '2026|Fall|ART|100|Clay|2 hours.|4||||||',
    '2026|Fall|ART|110|Glass|2 hours.|5||||||',
  ]);
  assert.deepEqual(
    courses.map(({ code }) => code),
    ['GEO 100', 'GEO 110', 'ART 100', 'ART 110'],
  );
  const [{ name, credit, creditMax, offerings }] = courses;
  assert.deepEqual([name, credit, creditMax, offerings.length], ['Rocks & Fossils', 3, 4, 2]);
  assert.deepEqual(offerings[0], {
    term: '2026-2027-1',
    teacher: 'Marsh, I',
    location: 'Kiln Hall 12',
    timeText: 'Mon 09:00 AM-09:50 AM; Thu 01:00 PM-02:50 PM',
    meetings: [
      { weekday: 1, start: '09:00', end: '09:50', weeks: [] },
      { weekday: 4, start: '13:00', end: '14:50', weeks: [] },
    ],
  });
});

const TIME_LAYOUTS = {
  'one column': ['上课时间', '星期二第3-4节{1-3周}'],
  'a time and its weeks': ['上课时间|起止周', '周二3-4节|1-3'],
  'a column for each part': ['星期|节次|周次', '2|3-4|1-3周'],
  'first and last numbers': ['星期|开始节次|结束节次|起始周|结束周', '二|3|4|1|3'],
  'a column for each day': ['周一|周二|周三|周四|周五|周次', '|3-4||||11100000'],
  'ticked days': ['Mon|Tue|Wed|Thu|Fri|Periods|Weeks', 'N|Y|N|N|N|3-4|1-3'],
  'a first period and a count': ['星期|节次|连上节数|周次', '二|3|2|1-3'],
  'a start and 节数': ['星期|开始节次|节数|周次', '二|3|2|1-3'],
  'numbered headings': ['8星期|9节次|7周次', '2|3-4|1-3周上'],
  'periods called sections': ['day|section|week', '2|3-4|1-3'],
  'periods called a time': ['day|time|week', '二|3-4|1-3'],
  'ranges that became Chinese dates': ['星期|节次|周次', '二|3月4日|1月3日'],
  'ranges that became English dates': ['Day|Periods|Weeks', 'Tue|4-Mar|Jan-03'],
  'ranges that became date cells': ['星期|节次|周次', '二|2026-04-03|2026-01-03'],
  'a weekday called a date': ['上课日期|节次|周次', '星期2|3-4|1-3'],
  'unknown headings': ['甲|节次|乙', '星期二|3-4|1-3周'],
};

for (const [layout, [headings, cells]] of Object.entries(TIME_LAYOUTS)) {
  test(`a time is read from ${layout}`, () => {
    const { courses } = read([`code|name|${headings}`, `AR101|园林|${cells}`]);
    assert.deepEqual(timesOf(courses[0].offerings[0]), ['2:3-4:1,2,3']);
  });
}

const offeringsIn = (lines) => read(lines).courses.flatMap(({ offerings }) => offerings);

test('every numbered time column is a meeting', () => {
  const [offering] = offeringsIn(['课程号|课程名|上课时间1|上课时间2', 'A1|园林|周一1-2节|周三5-6节']);
  assert.deepEqual(timesOf(offering), ['1:1-2:', '3:5-6:']);
});

test('weeks that cannot be read leave the time as text, and never mean the whole term', () => {
  const lines = [
    '课程号|课程名|上课时间|周次',
    'A1|a|周一1-2节|后八周',
    'B1|b|周一1-2节|单周',
    'C1|c|周一1-2节|全学期',
  ];
  assert.deepEqual(offeringsIn(lines).map(timesOf), [[], [], ['1:1-2:']]);
  assert.deepEqual(
    read(lines).warnings.map(({ value }) => value),
    ['周一1-2节 后八周', '周一1-2节 单周'],
  );
});

test('a column of odd and even weeks counts where it is in words', () => {
  const lines = [
    '课程号|课程名|上课时间|周次|单双周',
    'A1|a|周一1-2节|1-4|双',
    'B1|b|周一1-2节|1-4|1',
    'C1|c|周一1-2节|1-2|全',
  ];
  assert.deepEqual(offeringsIn(lines).map(timesOf), [['1:1-2:2,4'], [], ['1:1-2:1,2']]);
});

test('an early hour is in the morning where the file uses the 24-hour clock', () => {
  const lines = ['code|name|days|start|end', 'PE1|Rowing|M|6:00|6:50'];
  assert.equal(offeringsIn(lines)[0].meetings[0].start, '18:00');
  assert.equal(offeringsIn([...lines, 'PE2|Judo|T|19:00|20:00'])[0].meetings[0].start, '06:00');
});

test('a room is not repeated, nor its building, and a zero is nobody', () => {
  const [offering] = offeringsIn(['课程号|课程名|教师|教学楼|教室', 'A1|园林|0|文科楼东区|文科楼101;文科楼101']);
  assert.deepEqual([offering.teacher, offering.location], ['', '文科楼101']);
});

test('"Faculty" is a teacher where it lists people, and else a department', () => {
  const mappingOf = (...names) => read(['code|name|Faculty', ...names.map((name, n) => `A${n}|Art|${name}`)]).mapping;
  assert.deepEqual(mappingOf('Ida Marsh', 'Tom Reed').teacher, ['Faculty']);
  assert.deepEqual(mappingOf('Arts', 'Science').department, ['Faculty']);
  assert.deepEqual(mappingOf('BIOL', 'ART').department, ['Faculty']);
});

test('a lab of no credit neither names its course nor makes a range, and a ditto mark repeats the cell above', () => {
  const [course] = read(['code|name|credit|section|teacher', 'A1|Art|3|1|Ida', '"|A lab|0|2|同上']).courses;
  assert.deepEqual(
    [course.name, course.credit, course.creditMax, course.offerings.map((one) => one.teacher)],
    ['Art', 3, null, ['Ida']],
  );
});

test('rooms are taken from a column of times and places', () => {
  const [offering] = read(['课程号|课程名|上课时间地点', 'A1|园林|1-2周 周一1-2节 文楼101;1-2周 周三5-6节 理楼8'])
    .courses[0].offerings;
  assert.deepEqual([offering.location, timesOf(offering)], ['文楼101, 理楼8', ['1:1-2:1,2', '3:5-6:1,2']]);
});

test('a row under merged cells is another meeting of the section above', () => {
  const { courses } = read([
    '课程编码|课程名称|主讲教师|星期节次|开课周',
    'A1|园林|林望舒|周一(1-2)|第1-2周',
    '|||周三(5-6)|第3周',
  ]);
  assert.deepEqual(courses[0].offerings.map(timesOf), [['1:1-2:1,2', '3:5-6:3']]);
});

test('headings are known with notes, in two languages and as pinyin initials', () => {
  for (const header of [
    '课程代码(必填)|*课程名称',
    '课程编号 Course Code|课程名称\nTitle',
    'KCH|KCMC',
    'Subject Code|Subject Name',
    'course_code|courseName',
  ]) {
    assert.deepEqual(codesOf([header, 'AR101|园林']), ['AR101'], header);
  }
  for (const cell of ['[AR101]园林', '园林（AR101）']) {
    const [{ code, name }] = read(['课程|学分', `${cell}|2`]).courses;
    assert.deepEqual([code, name], ['AR101', '园林']);
  }
});

test('unknown columns are listed, and can be mapped by hand', () => {
  const lines = ['Fach|Nr|Titel|Punkte', 'GEO|100|Gesteine|5'];
  assert.deepEqual(read(lines).unmapped, ['code', 'name']);
  const [course] = read(lines, { map: ['code=Fach+Nr', 'name=titel', 'credit=Punkte'] }).courses;
  assert.deepEqual([course.code, course.name, course.credit], ['GEO 100', 'Gesteine', 5]);
  assert.equal(read(['code|name|credit', 'A1|Art|2'], { map: ['credit='] }).courses[0].credit, undefined);
  assert.throws(() => read(lines, { map: ['code=Kürzel'] }), /no such column: Kürzel/);
  assert.throws(() => read(lines, { map: ['price=Nr'] }), /no such field: price/);
  assert.throws(() => read(lines, { map: ['code'] }), /field=column/);
});

test('rows are narrowed by a whole value, or else by the start of one', () => {
  const lines = ['code|name|类型|级别', 'A1|a|公选课(艺术)|1', 'B1|b|公选课(科学)|10', 'C1|c|主修|1'];
  assert.deepEqual(codesOf(lines, { only: ['类型=公选课'] }), ['A1', 'B1']);
  assert.deepEqual(codesOf(lines, { only: ['级别=1'] }), ['A1', 'C1']);
  assert.deepEqual(codesOf(lines, { only: ['类型=公选课', '级别=1'] }), ['A1']);
  assert.deepEqual(codesOf(lines, { only: ['类型=主修', '类型=公选课（科学）'] }), ['B1', 'C1']);
});

test("the term is the row's, else the one named, else the title's, else the file name's", () => {
  const termOf = (...input) => read(...input).courses[0].offerings[0].term;
  const lines = ['code|name|teacher', 'A1|Art|Ida'];
  assert.equal(termOf(['code|name|学年|学期', 'A1|Art|25-26|二'], { term: 'Fall 2030' }), '2025-2026-2');
  assert.equal(termOf(['2026-2027学年第一学期', ...lines], { term: 'Fall 2030' }), '2030-2031-1');
  assert.equal(termOf(['2026-2027学年第一学期', ...lines], { fileName: '2025-2026-2.csv' }), '2026-2027-1');
  assert.equal(termOf(lines, { fileName: '2025-2026-2.csv' }), '2025-2026-2');
  assert.equal(termOf(lines), null);
  assert.equal(termOf(['kch|kcmc|xn|xq', 'A1|Art|2025-2026|2']), '2025-2026-2');
  assert.equal(termOf(['code|name|semester', 'A1|Art|114-1']), '2025-2026-1');
  const unread = read(['code|name|term', 'A1|Art|Block C', 'B1|Bees|Block C'], { fileName: '2025-2026-2.csv' });
  assert.deepEqual(
    unread.warnings.map(({ value }) => value),
    ['Block C'],
  );
  assert.deepEqual([unread.rowsStateTerms, read(['code|name|term', 'A1|Art|Fall 2026']).rowsStateTerms], [false, true]);
  assert.throws(() => read(lines, { term: 'next' }), /Write the term/);
});

test('a bad row is refused with its number and reason, and a bad cell leaves its course in', () => {
  const { courses, refused, warnings } = read([
    'code|name|credit|time',
    '|Art|2|',
    '',
    'B1||2|',
    '1.23E+11|Clay|2|',
    'D1|Dance|Drama|2|Mon',
    'E1|Ethics|lots|week 3, by appointment',
    'E1|Ethics II||',
  ]);
  const summary = (notes) => notes.map(({ row, sentence }) => `${row} ${sentence}`);
  assert.deepEqual(summary(refused), [
    '2 The course code is missing',
    '4 The course name is missing',
    '5 A spreadsheet has rounded this course code',
    '6 The row has more cells than the header. Check its commas and quotes',
  ]);
  assert.deepEqual(summary(warnings), [
    '7 The credit could not be read and was left out',
    '7 The time could not be read and is kept as text',
    '8 Other rows give this code another name',
  ]);
  assert.deepEqual([courses.length, courses[0].offerings[0].timeText], [1, 'week 3, by appointment']);
});

test('a code in two columns needs both, and loses the point that a data frame adds', () => {
  const { courses, refused } = read(['Subject|Number|Title', 'GEO|100.0|<b>Rocks</b>', 'GEO||Caves']);
  assert.deepEqual([courses[0].code, courses[0].name, courses.length], ['GEO 100', 'Rocks', 1]);
  assert.deepEqual([refused[0].row, refused[0].sentence], [3, 'The course code is missing']);
});

test('a subject in any spelling completes a number that is no code alone', () => {
  assert.deepEqual(codesOf(['Subject|Number|Title', 'géo.|100|Rocks', 'ＡＲＴ|100|Clay']), ['géo. 100', 'ART 100']);
  assert.deepEqual(codesOf(['Dept|Code|Title', 'Music|100|Song', 'Art|100|Clay']), ['Music 100', 'Art 100']);
  assert.deepEqual(codesOf(['Dept|Code|Title', 'Music|100|Song', 'Art|200|Clay']), ['100', '200']);
});

test('dates are not start and end times', () => {
  const { mapping } = read(['code|name|Start|End', 'A1|Art|2026-09-01|12/18/2026']);
  assert.deepEqual(Object.keys(mapping), ['code', 'name', 'dates']);
});

test('an unlisted heading is known by its words, unless they speak of something else', () => {
  const { mapping } = read([
    'Prereq Course Code|ACT_CD|ACT_TITLE|Crdt|Instructor Email|Lead Instructor|Exam Start Time|Tut. Room',
    'GEO1|GEO200|Caves|3|ida@example.edu|Ida|09:00|12',
  ]);
  assert.deepEqual(mapping, { code: ['ACT_CD'], name: ['ACT_TITLE'], credit: ['Crdt'], teacher: ['Lead Instructor'] });
});

const clockTimesOf = ({ meetings }) => meetings.map(({ weekday, start, end }) => `${weekday} ${start}-${end}`);

test('a number for each section or row is not taken for the code', () => {
  const bySerial = ['Course ID|Course Number|Title', '70412|ART 110|Clay', '70413|ART 110|Clay'];
  assert.deepEqual(codesOf(bySerial), ['ART 110']);
  const bySection = ['Course Numbers|Course Names|Subjects|Numbers', 'ART 9A-1|Clay|ART|9A', 'ART 9A-2B|Clay|ART|9A'];
  assert.deepEqual(codesOf(bySection), ['ART 9A']);
  const byRow = ['No|ID|Department|Title', '1|ART110|Fine Art|Clay', '2|ART120|Fine Art|Glass'];
  assert.deepEqual(codesOf(byRow), ['ART110', 'ART120']);
});

test('one cell can hold code, section and name, and another the days and their hours', () => {
  const { courses } = read([
    'Course Section|Course Subject|Course Number|Academic Period',
    'ART 5-1 - Clay - Advanced (-)|Fine Art|5|Spring 2027 Quarter',
    'ART 5-2 - Clay - Advanced|Fine Art|5|Spring 2027 Quarter',
  ]);
  assert.deepEqual(
    courses.map(({ code, name, department, offerings }) => [code, name, department, offerings[0].term]),
    [['ART 5', 'Clay - Advanced', 'Fine Art', '2026-2027-2']],
  );
  const rows = [
    ['Code', 'Title', 'Meeting Patterns'],
    ['ART5', 'Clay', 'T Th | 9:15 AM - 10:20 AM'],
  ];
  const [offering] = readCourses([{ name: '', rows }]).courses[0].offerings;
  assert.deepEqual(clockTimesOf(offering), ['2 09:15-10:20', '4 09:15-10:20']);
});

test('unusual headings are told by their cells, and numbered teachers are joined', () => {
  const [{ department, offerings }] = read([
    'Code|Title|Subject|Faculty 1|Faculty 2|days_plain|begins_at|ends_at|Exam Start|Building|Room',
    'ART110|Clay|110|Marsh, I|Reed, O|Mo,We|13:00|14:20|09:00|10|1005',
  ]).courses;
  const [{ teacher, location }] = offerings;
  assert.deepEqual([department, teacher, location], [undefined, 'Marsh, I, Reed, O', '10 1005']);
  assert.deepEqual(clockTimesOf(offerings[0]), ['1 13:00-14:20', '3 13:00-14:20']);
});

test('sections of the same number stay apart by term, whether or not the term can be read', () => {
  const terms = ['2026-27 Sem 1', '2026-27 Sum Sem', 'Michaelmas', 'Lent'];
  const lines = terms.map((term, at) => `${term}|ART110|Clay|1|Kiln ${at}`);
  const [{ offerings }] = read(['Term|Code|Title|Section|Room', ...lines]).courses;
  assert.deepEqual(
    offerings.map(({ term }) => term),
    ['2026-2027-1', '2026-2027-3', null, null],
  );
});

test('12 is two periods only in a file that writes a digit for each period', () => {
  const periodsIn = (heading, ...cells) =>
    read([`课程号|课程名|${heading}`, ...cells.map((cell, at) => `A${at}|园林|${cell}`)]).courses.flatMap(
      ({ offerings }) => timesOf(offerings[0]),
    );
  assert.deepEqual(periodsIn('上课时间', '一12', '二34 五567'), ['1:1-2:', '2:3-4:', '5:5-7:']);
  assert.deepEqual(periodsIn('星期|节次', '一|12', '二|78'), ['1:1-2:', '2:7-8:']);
  assert.deepEqual(periodsIn('星期|节次', '一|第12节', '二|第91011节'), ['1:1-2:', '2:9-11:']);
  assert.deepEqual(periodsIn('星期|节次', '一|12', '二|7-8'), ['1:12-12:', '2:7-8:']);
});

test('a schedule that can be read in two ways, or only in part, stays text with a warning', () => {
  for (const [heading, ...rows] of [
    ['星期|节次', '1,3|1-2,5-6'],
    ['Days|Times', 'MF|8:00am-9:50am/2:00pm-3:20pm'],
    ['上课时间', '周一 8:00-9:40 1-8周,周三 10:00-11:40 9-16周'],
    ['上课时间', '周二第3-4节 4-15周 考试:周五3-4节'],
    ['上课时间', '周二第3-4节', '周五晚上第1次'],
  ]) {
    const { courses, warnings } = read([`课程号|课程名|课序号|${heading}`, ...rows.map((row) => `A1|园林|1|${row}`)]);
    assert.deepEqual([courses[0].offerings.map(timesOf), warnings.length], [[[]], 1], rows.join());
  }
});

test('a file that numbers only its sections gives the courses that those numbers hold', () => {
  for (const [heading, ...numbers] of [
    ['课堂号', 'AR101.01', 'AR101.2B', 'AR102.01'],
    ['课程序号', 'AR10101', 'AR10102', 'AR10201'],
    ['选课课号', '(2026-2027-1)-AR101-0042-1', '(2026-2027-1)-AR101-0077-1', '(2026-2027-1)-AR102-0042-1'],
    ['课程编码', '1-(2026-2027-1)AR101(甲)', '2-(2026-2027-1)AR101(乙)', '1-(2026-2027-1)AR102(甲)'],
  ]) {
    const rows = numbers.map((number, at) => `${number}|${at < 2 ? '园林' : '陶艺'}|教师${at}`);
    const { courses } = read([`${heading}|课程名称|教师`, ...rows]);
    assert.deepEqual(
      courses.map(({ code, offerings }) => `${code} ${offerings.length}`),
      ['AR101 2', 'AR102 1'],
      heading,
    );
  }
  assert.deepEqual(codesOf(['课程序号|课程名称', 'AR10101|园林', 'AR10102|陶艺']), ['AR10101', 'AR10102']);
  assert.deepEqual(read(['CRN|Title', '70401|Clay', '70402|Glass']).unmapped, ['code']);
});

test("a subject and number come before a database's id, and the course's title before another", () => {
  const [{ code, name }] = read([
    'courseId|subject|catalogNumber|academicTitle|courseTitleLong',
    '70412|ART|110|Arts|Clay',
  ]).courses;
  assert.deepEqual([code, name], ['ART 110', 'Clay']);
});

test('columns that are repeated for each meeting are read in step', () => {
  const offerings = offeringsIn([
    '课程号|课程名|教室1|星期1|节次1|周次1|教室2|星期2|节次2|周次2|教室3|星期3|节次3|周次3',
    'A1|园林|文楼101|2|7-8|1-2|理楼8|4|3-4|3-4||||',
    'B1|陶艺|文楼102|1|1-2|1-2|文楼102|3|3-4|后八周||||',
  ]);
  assert.deepEqual(offerings.map(timesOf), [['2:7-8:1,2', '4:3-4:3,4'], []]);
  assert.deepEqual(
    offerings.map(({ location }) => location),
    ['文楼101, 理楼8', '文楼102'],
  );
  const [sparse] = offeringsIn(['课程号|课程名|上课时间1|上课时间2|上课时间3', 'A1|园林||周一1-2节{1-2周}|']);
  assert.equal(sparse.timeText, '周一1-2节{1-2周}');
});

test('"Faculty 1" is a teacher in a file with no department', () => {
  assert.deepEqual(read(['code|name|Faculty 1', 'A1|Art|Ida Marsh']).mapping.teacher, ['Faculty 1']);
});

test('jszc is the last week beside a first one, and a last period alone is no time', () => {
  const [offering] = offeringsIn(['kcbh|kcmc|xm|xqj|qsjc|jsjc|qszc|jszc', 'A1|园林|白露|2|3|4|1|3']);
  assert.deepEqual([offering.teacher, timesOf(offering)], ['白露', ['2:3-4:1,2,3']]);
  assert.deepEqual(offeringsIn(['kcbh|kcmc|xqj|jsjc', 'A1|园林|2|4']).map(timesOf), [[]]);
});

test('staff numbers are left out of teachers and rooms', () => {
  const [{ teacher, location }] = offeringsIn([
    '课程号|课程名|教师|排课信息',
    'A1|园林|20180042/林望舒,白露(07015)|林望舒(20180042) 星期一1-2节 [1-2] 文楼101 白露(07015) 星期一1-2节 [3-4] 文楼101',
  ]);
  assert.deepEqual([teacher, location], ['林望舒,白露', '文楼101']);
});

test('a section stays one offering however many rows it has', () => {
  const rows = Array.from({ length: 200 }, (_, at) => `A1|园林|1|周一1-2节 第${(at % 2) + 1}周 文科楼${at}`);
  assert.deepEqual(offeringsIn(['课程号|课程名|班级号|上课时间', ...rows]).map(timesOf), [['1:1-2:1,2']]);
});
