import { preset } from './find.js';

// The single-page version under /Njw2017/ has no known route: it is read when the student opens its timetable.
export const qiangzhi = {
  name: 'qiangzhi',
  clue: /^(.*\/)(?:framework\/xsMain|xskb\/xskb_list\.do)/,
  async fetch(portal) {
    portal.step('timetable');
    let timetable = await portal.get('xskb/xskb_list.do');

    // Newer versions answer with a frame around the table, and some open on this week alone.
    const frame = timetable.doc?.querySelector('iframe[src*="xskb"]');
    if (frame) timetable = await portal.get(new URL(frame.getAttribute('src'), timetable.url).href);
    const xnxq01id = preset(timetable, '[name="xnxq01id"]') ?? '';
    if (preset(timetable, '[name="zc"]')) {
      const kbjcmsid = preset(timetable, '[name="kbjcmsid"]') ?? '';
      timetable = await portal.post(timetable.url.replace(/([?&]zc=)\d+/, '$1'), { xnxq01id, zc: '', kbjcmsid });
    }

    const labs = await portal.labs(portal.get('syjx/toXskb.do', { xnxq01id }));
    portal.step('dates');
    return [timetable, labs, await portal.optional(portal.get('jxzl/jxzl_query', { xnxq01id }))];
  },
};
