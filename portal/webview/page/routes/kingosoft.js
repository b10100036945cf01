import { required } from '../client.js';
import { firstGroup } from './find.js';

export const kingosoft = {
  name: 'kingosoft',
  clue: /^(.*\/)(?:frame\/homes?\.\w+|student\/xkjg\.wdkb\.jsp)$/,
  async fetch(portal) {
    const { xn, xqM, userCode } = required((await portal.post('jw/common/showYearTerm.action')).json);
    // The report's name ends in a school code, which only the page around it knows.
    const report = required(firstGroup(await portal.get('student/xkjg.wdkb.jsp'), /(wsxk\.xskcb\d*\.jsp)/));

    portal.step('timetable');
    return [await portal.get(`student/${report}`, { params: btoa(`xn=${xn}&xq=${xqM}&xh=${userCode ?? ''}`) })];
  },
};

// The list of chosen courses, because the old version's timetable is often a picture.
export const kingosoftOld = {
  name: 'kingosoft-old',
  clue: /^(.*\/)(?:MAINFRM|(?:wsxk|znpk)\/\w+)\.aspx$/i,
  async fetch(portal) {
    portal.step('timetable');
    return [await portal.get('wsxk/stu_zxjg_rpt.aspx')];
  },
};
