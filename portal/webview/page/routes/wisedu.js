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
    const inTerm = { XNXQDM: term.code };
    const timetable = await portal.firstOf(['xskcb/xskcb.do', 'xskcb/cxxszhxqkb.do'], async (path) => {
      const answer = await post(path, inTerm);
      return required(answer.json?.datas && answer);
    });
    const rescheduled = await portal.optional(post('xskcb/xsdkkc.do', inTerm));

    const labs = await portal.labs(post('syjxkcb/cxsyjxxskb.do', inTerm));
    const unscheduled = await portal.labs(post('xskcb/xswpkc.do', inTerm));

    portal.step('dates');
    const [from, to, XQ] = term.code.split('-');
    const firstDay = await portal.optional(post('jshkcb/cxjcs.do', { XN: `${from}-${to}`, XQ }));
    const bells = await portal.optional(post('jshkcb/jc.do'));
    return [timetable, rescheduled, labs, unscheduled, term.answer, firstDay, bells];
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
