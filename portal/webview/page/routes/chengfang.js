import { required } from '../client.js';
import { preset } from './find.js';

const currentTerm = async (portal, path) => required(preset(await portal.get(path), '#xnxqdm, [name="xnxqdm"]'));

export const chengfang = {
  name: 'chengfang',
  clue: /^(.*\/)(?:login!welcome|xsgrkbcx!\w+)\.action$/,
  async fetch(portal) {
    const xnxqdm = await currentTerm(portal, 'xsgrkbcx!getXsgrbkList.action');
    portal.step('timetable');
    const timetable = await portal.get('xsgrkbcx!xsAllKbList.action', { xnxqdm });
    portal.step('dates');
    return [timetable, await portal.optional(portal.get('xsgrkbcx!getKbRq.action', { xnxqdm, zc: 1 }))];
  },
};

export const chengfangNew = {
  name: 'chengfang-new',
  clue: /^(.*\/new\/)(?:welcome\.page|student\/xsgrkb\/)/,
  async fetch(portal) {
    const xnxqdm = await currentTerm(portal, 'student/xsgrkb/week.page');
    portal.step('timetable');
    return [await portal.post('student/xsgrkb/getCalendarWeekDatas', { xnxqdm, zc: '' })];
  },
};
