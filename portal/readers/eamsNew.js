// 树维 for-std: `print-data`, `datum`, `get-data` and the layout of the day.
import { scanTimes } from '../../domain/notation/meetings.js';
import { parseWeeks } from '../../domain/notation/weeks.js';
import { field, fieldsInLine, isRecord, recordsIn } from '../source/json.js';
import { bellOf, clockSpanOf } from '../timetable/bells.js';
import { firstMondayFrom, termOf } from '../timetable/calendar.js';
import { periodsFrom, statesNothing } from '../timetable/entries.js';
import { unlistedIn } from '../timetable/tidy.js';
import { typeOfWord } from '../timetable/types.js';

const LESSON_TYPES = {
  THEORY: 'theory',
  EXPERIMENT: 'lab',
  MACHINE: 'computer',
  PRACTICE: 'practice',
  DESIGN: 'practice',
};

const typeOfCode = (code) => (Object.hasOwn(LESSON_TYPES, field(code)) ? LESSON_TYPES[code] : null);

const nameOf = (value) =>
  field(value, value?.nameZh, value?.name, value?.person?.nameZh, value?.teacher?.person?.nameZh);

const namesOf = (values) => (Array.isArray(values) ? values.map(nameOf).join() : field(values));

const weeksOf = (indexes) => parseWeeks(namesOf(indexes));

const bellsOf = (layout) =>
  recordsIn(layout?.courseUnitList).map((unit) =>
    bellOf(field(unit.indexNo), field(unit.startTime), field(unit.endTime)),
  );

function courseOf(lesson) {
  const name = field(lesson.courseName, lesson.course?.nameZh);
  const isPractice = typeOfWord(field(lesson.courseTypeName, lesson.courseType?.nameZh)) === 'practice';
  const teacher = namesOf(lesson.teacherAssignmentList ?? lesson.teachers ?? lesson.teacherNames);
  return { name, type: isPractice && !/实验|上机/.test(name) ? 'practice' : null, teacher, text: name };
}

const unscheduledOf = (lesson) => ({
  ...courseOf(lesson),
  weeks: weeksOf(lesson.suggestScheduleWeeks ?? lesson.weekIndexes),
});

const activityOf = (row) => ({
  ...courseOf(row),
  ...(typeOfCode(row.lessonType) && { type: typeOfCode(row.lessonType) }),
  weekday: Number(field(row.weekday)),
  periods: periodsFrom(field(row.startUnit), field(row.endUnit)),
  weeks: weeksOf(row.weekIndexes ?? row.weeksStr),
  location: field(nameOf(row.room), row.customPlace),
  text: fieldsInLine(row.courseName, row.weekday, row.startUnit, row.endUnit, row.weeksStr, row.room),
});

function printData(table) {
  const activities = recordsIn(table.activities).map(activityOf);
  const lessons = [table.arrangedLessonSearchVms, table.lessonSearchVms].flatMap(recordsIn);
  const others = unlistedIn(activities, lessons.map(unscheduledOf));
  return { entries: [...activities, ...others], bells: bellsOf(table.timeTableLayout) };
}

/** A row is one meeting, with clock times and a count of periods but often no period number. */
function meetingOf(row, course) {
  const span = clockSpanOf(field(row.startTime), field(row.endTime));
  return {
    name: course?.name,
    type: typeOfCode(row.lessonType) ?? course?.type,
    weekday: Number(field(row.weekday)),
    periods: periodsFrom(field(row.startUnit), field(row.endUnit)),
    clock: span && { ...span, count: Math.max(parseInt(field(row.periods), 10), 0) },
    weeks: parseWeeks(field(row.weekIndex)),
    location: field(nameOf(row.room), row.customPlace),
    teacher: field(row.personName),
    text: fieldsInLine(course?.name, row.date, row.startTime, row.endTime),
  };
}

function datum({ lessonList, scheduleList }) {
  const rows = recordsIn(scheduleList);
  const courses = new Map(recordsIn(lessonList).map((lesson) => [lesson.id, courseOf(lesson)]));
  const scheduled = new Set(rows.map((row) => row.lessonId));
  const others = recordsIn(lessonList).filter((lesson) => !scheduled.has(lesson.id));
  // Sunday is the first day of the week at some universities and the last at others.
  const dated = rows.find((row) => row.weekday !== 7);
  return {
    entries: [...rows.map((row) => meetingOf(row, courses.get(row.lessonId))), ...others.map(unscheduledOf)],
    startMonday: firstMondayFrom(field(dated?.date), field(dated?.weekIndex)),
  };
}

/** `1~16周 周一 第一节~第二节 campus room teacher`, or `1~16周 room :1(1,2) teacher`, once for each meeting. */
function describedLesson(lesson) {
  const course = courseOf(lesson);
  const described = lesson.scheduleText?.dateTimePlacePersonText;
  const text = field(described?.textZh, described?.text);
  if (statesNothing(text)) return [unscheduledOf(lesson)];
  const times = scanTimes(text.replace(/周 (\S{0,40}) ?:([1-7])\(([\d,]{1,40})\)/g, '周 星期$2 第$3节 $1'));
  if (times.length === 0) return [{ text: `${course.name} ${text}` }];
  return times.map(({ weekday, periods, weeks, after }) => {
    const words = after.split(/\s+/);
    const teacher = words.length > 1 ? words.pop() : course.teacher;
    return { ...course, weekday, periods, weeks, teacher, location: words.join(' ') };
  });
}

function readJson(json) {
  const table = recordsIn(json.studentTableVms)[0] ?? json.studentTableVm ?? json;
  if (Array.isArray(table.activities) && (table !== json || table.activities[0]?.weekIndexes)) return printData(table);
  const result = isRecord(json.result) ? json.result : json;
  if (Array.isArray(result.scheduleList) && Array.isArray(result.lessonList)) return datum(result);
  if (result.courseUnitList) return { bells: bellsOf(result) };
  if (!Array.isArray(json.lessons) || !Array.isArray(json.lessonIds)) return null;
  const lessons = recordsIn(json.lessons);
  return { spareEntries: lessons.flatMap(describedLesson), term: termOf(nameOf(lessons[0]?.semester)) };
}

export const eamsNew = { family: 'eams-new', readJson };
