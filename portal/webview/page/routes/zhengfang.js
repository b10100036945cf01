import { required } from '../client.js';
import { preset } from './find.js';

// The menu number under which a university files the timetable.
const MENUS = ['N2151', 'N253508'];

async function currentTerm(portal, gnmkdm) {
  const page = await portal.get('kbcx/xskbcx_cxXskbcxIndex.html', { gnmkdm, layout: 'default' });
  return { gnmkdm, xnm: required(preset(page, '[name="xnm"]')), xqm: required(preset(page, '[name="xqm"]')) };
}

export const zhengfangNew = {
  name: 'zhengfang-new',
  clue: /^(.*\/)(?:xtgl\/index_|kbcx\/xskbcx_)/,
  async fetch(portal) {
    const { gnmkdm, ...term } = await portal.firstOf(MENUS, (menu) => currentTerm(portal, menu));
    const post = (path, fields) => portal.post(`${path}?gnmkdm=${gnmkdm}`, { ...term, ...fields });

    portal.step('timetable');
    const timetable = await portal.firstOf(['kbcx/xskbcx_cxXsgrkb.html', 'kbcx/xskbcx_cxXsKb.html'], async (path) => {
      const answer = await post(path, { kzlx: 'ck' });
      return required(answer.json?.kbList && answer);
    });

    const labQuery = { ...term, kzlx: 'ck', 'queryModel.showCount': 500, 'queryModel.currentPage': 1 };
    const labs = await portal.labs(
      portal.post(`xssygl/sykbcx_cxSykbcxxsIndex.html?doType=query&gnmkdm=${gnmkdm}`, labQuery),
    );

    portal.step('dates');
    return [
      timetable,
      labs,
      await portal.optional(post('kbcx/xskbcx_cxRjc.html', { xqh_id: timetable.json.kbList[0]?.xqh_id ?? '' })),
      await portal.optional(post('kbcx/xskbcxZccx_cxZcByXnxq.html')),
    ];
  },
};

// The menu's link carries the student's number and name, and any `(S(…))` segment. The page opens on the current term.
export const zhengfangOld = {
  name: 'zhengfang-old',
  clue: /^(.*\/)xskbcx\.aspx$/i,
  async fetch(portal, link) {
    portal.step('timetable');
    return [await portal.get(link)];
  },
};
