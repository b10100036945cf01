// The newer URP's `ajaxStudentSchedule/callback`, and the grid drawn from it.
import { parseWeeks, weeksOfBits } from '../../domain/notation/weeks.js';
import { findAll, findOne, hasClass } from '../html/query.js';
import { field, fieldsInLine, recordsIn } from '../source/json.js';
import { otherCourses } from '../tables/courseList.js';
import { entriesOfCell } from '../tables/freeCell.js';
import { gridsHolding } from '../tables/weekGrid.js';
import { bellOf } from '../timetable/bells.js';
import { termOf } from '../timetable/calendar.js';
import { periodsFrom } from '../timetable/entries.js';
import { roomIn, unlistedIn } from '../timetable/tidy.js';

function entriesOf(course) {
  const entry = {
    name: field(course.courseName),
    teacher: field(course.attendClassTeacher),
    text: field(course.courseName),
  };
  const meetings = recordsIn(course.timeAndPlaceList).map((row) => {
    const first = Number(field(row.classSessions));
    const room = field(row.classroomName);
    return {
      ...entry,
      weekday: Number(field(row.classDay)),
      periods: periodsFrom(first, first + Number(field(row.continuingSession, 1)) - 1),
      weeks: field(row.classWeek) ? weeksOfBits(field(row.classWeek), 1) : parseWeeks(field(row.weekDescription)),
      location: roomIn(field(row.teachingBuildingName), room),
      text: fieldsInLine(entry.name, row.weekDescription, row.classDay, row.classSessions, room),
    };
  });
  return meetings.length > 0 ? meetings : [{ ...entry, weeks: parseWeeks(field(course.skzcs)) }];
}

function readJson({ xkxx, dateList, jcsjbs }) {
  const plans = recordsIn(dateList).filter((plan) => 'selectCourseList' in plan);
  const bells = recordsIn(jcsjbs).map((row) =>
    bellOf(field(row.jc, row.id?.session), field(row.kssj), field(row.jssj)),
  );
  if (!Array.isArray(xkxx) && plans.length === 0) return bells.length > 0 && { bells };
  const chosen = recordsIn(xkxx).flatMap((byCode) => recordsIn(Object.values(byCode)));
  const courses = chosen.length > 0 ? chosen : plans.flatMap((plan) => recordsIn(plan.selectCourseList));
  // A term's code has a fourth part: 2025-2026-1-1.
  const term = termOf(field(courses[0]?.id?.executiveEducationPlanNumber).slice(0, 11));
  return { entries: courses.flatMap(entriesOf), bells, term };
}

const isBox = hasClass('class_div');

/** Each box has a line for the name with its class number, the teacher, the weeks, the periods and the room. */
function readHtml(page) {
  const [grid] = page.text.includes('class_div') ? gridsHolding(page, (cell) => findOne(cell, isBox)) : [];
  if (!grid) return null;
  const entries = grid.cells
    .flatMap((cell) => findAll(cell.element, isBox).flatMap((element) => entriesOfCell({ ...cell, element })))
    .map((entry) => ({ ...entry, name: entry.name?.replace(/_\w{1,4}$/, '') }));
  return { entries: [...entries, ...unlistedIn(entries, otherCourses(page))], bells: grid.bells };
}

export const urpNew = { family: 'urp-new', readHtml, readJson };
