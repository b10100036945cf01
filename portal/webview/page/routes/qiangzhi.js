import { pause, required } from '../client.js';
import { preset } from './find.js';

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

// Time for the page to start up and take its sign-in from the address.
const START_UP_MS = 1500;

// Its requests carry a token, which this script does not touch. So the portal is sent to its own timetable page.
export const qiangzhiSinglePage = {
  name: 'qiangzhi-single-page',
  clue: /^(.*\/Njw2017\/)(?:index\.html)?$/,
  async fetch(_portal, address) {
    required(address.split('#')[0] === location.href.split('#')[0]);
    await pause(START_UP_MS);
    location.hash = '/student/student-course-list/';
    return [];
  },
};
