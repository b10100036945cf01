import { required } from '../client.js';
import { preset } from './find.js';

export const chaoxing = {
  name: 'chaoxing',
  clue: /^(.*\/)admin(?:\/(?:index\w*)?|\/(?:xsd\/)?pkgl\/.*)?$/,
  async fetch(portal) {
    const page = await portal.get('admin/pkgl/xskb/queryKbForXsd');
    const xnxq = required(preset(page, '#xnxq') || preset(page, '#xnxq1'));
    const query = { xnxq, xhid: preset(page, '#xhid') ?? '', xqdm: preset(page, '#xqdm') ?? '' };

    portal.step('timetable');
    const timetable = await portal.firstOf(['admin/pkgl/xskb/sdpkkbList', 'admin/xsd/pkgl/xskb/sdpkkbList'], (path) =>
      portal.get(path, query),
    );

    portal.step('dates');
    return [timetable, await portal.optional(portal.get('admin/api/getZclistByXnxq', { xnxq, xqid: query.xqdm }))];
  },
};
