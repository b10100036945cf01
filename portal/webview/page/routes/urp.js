export const urpOld = {
  name: 'urp-old',
  clue: /^(.*\/)(?:(?:login|xk)Action\.do|menu\/(?:s_top|s_main|mainFrame)\.jsp)$/,
  async fetch(portal) {
    portal.step('timetable');
    return [await portal.get('xkAction.do', { actionType: 6 })];
  },
};

export const urpNew = {
  name: 'urp-new',
  clue: /^(.*\/student\/courseSelect\/)/,
  async fetch(portal) {
    portal.step('timetable');
    return [await portal.get('thisSemesterCurriculum/ajaxStudentSchedule/callback')];
  },
};
