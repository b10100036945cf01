import { pause, required } from '../client.js';
import { firstGroup, preset, scriptNumber } from './find.js';

// Classic EAMS answers "请不要过快点击" to requests that follow each other more closely.
const PAUSE_MS = 600;

async function askForSemester(portal) {
  await pause(PAUSE_MS);
  return scriptNumber(await portal.post('dataQuery.action', { dataType: 'semesterCalendar' }), 'semesterId');
}

export const eams = {
  name: 'eams',
  clue: /^(.*\/)(?:home(?:Ext)?|courseTableForStd)(?:!\w+)?\.action$/,
  async fetch(portal) {
    await pause(PAUSE_MS);
    const page = await portal.get('courseTableForStd.action');
    // The student's id comes first, then that of their class.
    const ids = required(firstGroup(page, /["']ids["']\s*,\s*["'](\d+)/));
    const semester =
      firstGroup(page, /semesterCalendar\(\{[^}]{0,200}\bvalue\s*:\s*["'](\d+)/) ?? (await askForSemester(portal));

    portal.step('timetable');
    await pause(PAUSE_MS);
    const query = { ignoreHead: 1, 'setting.kind': 'std', startWeek: '', 'semester.id': required(semester), ids };
    return [await portal.post('courseTableForStd!courseTable.action', query)];
  },
};

async function printData(portal, { semesterId }) {
  const query = { semesterId, hasExperiment: true };
  const answer = await portal.get(`for-std/course-table/semester/${semesterId}/print-data`, query);
  return [required(answer.text.includes('"activities"') && answer.json && answer)];
}

async function datum(portal, { semesterId, page }) {
  const studentId = /\/info\/(\d+)/.exec(page.url)?.[1] ?? scriptNumber(page, 'studentId');
  const query = { bizTypeId: scriptNumber(page, 'bizTypeId') ?? 2, semesterId, dataId: studentId ?? '' };
  const { lessonIds, timeTableLayoutId } = required((await portal.get('for-std/course-table/get-data', query)).json);
  const personId = scriptNumber(page, 'stdPersonId');
  const meetings = await portal.postJson(
    'ws/schedule-table/datum',
    `{"lessonIds":[${required(lessonIds).join()}],"studentId":${studentId ?? null},"stdPersonId":${personId ?? null}}`,
  );

  portal.step('dates');
  const layout = JSON.stringify({ id: timeTableLayoutId, timeTableLayoutId });
  return [meetings, await portal.optional(portal.postJson('ws/schedule-table/timetable-layout', layout))];
}

export const eamsNew = {
  name: 'eams-new',
  clue: /^(.*\/(?=for-std\/)|.*student\/(?=home$))/,
  async fetch(portal) {
    const page = await portal.get('for-std/course-table');
    const semesterId = required(preset(page, '#allSemesters, #semesters') || scriptNumber(page, 'semesterId'));
    portal.step('timetable');
    return portal.firstOf([printData, datum], (way) => way(portal, { semesterId, page }));
  },
};
