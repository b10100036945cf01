import { required } from '../client.js';

// The timetable app's name differs between universities.
const APPS = ['wdkb', 'wdkbby'];

async function currentTerm(portal, app) {
  // The app grants its routes only to a session that has opened it.
  await portal.optional(portal.get(`${app}/*default/index.do`));
  const answer = await portal.post(`${app}/modules/jshkcb/dqxnxq.do`);
  return { app, answer, code: required(answer.json?.datas?.dqxnxq?.rows?.[0]?.DM) };
}

export const wisedu = {
  name: 'wisedu',
  clue: /^(.*\/jwapp\/sys\/)/,
  async fetch(portal) {
    const term = await portal.firstOf(APPS, (app) => currentTerm(portal, app));
    const post = (path, fields) => portal.post(`${term.app}/modules/${path}`, fields);

    portal.step('timetable');
    const timetable = await post('xskcb/xskcb.do', { XNXQDM: term.code });
    required(timetable.json?.datas?.xskcb);

    portal.step('dates');
    const [from, to, XQ] = term.code.split('-');
    return [timetable, term.answer, await portal.optional(post('jshkcb/cxjcs.do', { XN: `${from}-${to}`, XQ }))];
  },
};

export const wiseduNew = {
  name: 'wisedu-new',
  clue: /^(.*\/jwapp\/sys\/)/,
  async fetch(portal) {
    const terms = await portal.get('homeapp/api/home/student/schoolCalendars.do');
    let termCode;
    for (const term of required(terms.json?.datas)) if (term.selected) termCode = term.itemCode;

    portal.step('timetable');
    const query = { termCode: required(termCode), campusCode: '', type: 'term' };
    const timetable = await portal.post('homeapp/api/home/student/getMyScheduleDetail.do', query);

    portal.step('dates');
    return [timetable, await portal.optional(portal.get('homeapp/api/home/getTermWeeks.do', { termCode }))];
  },
};
