// A reader is `{ family, readHtml?(page), readJson?(json) }`. Each function gives nothing for a source that is not its
// product's, and otherwise any of `{ entries, spareEntries, changes, bells, term, startMonday }`. Spare entries count
// only when no source has any other. The first reader that answers has the source.
import { chaoxing } from './chaoxing.js';
import { chengfang } from './chengfang.js';
import { eams } from './eams.js';
import { eamsNew } from './eamsNew.js';
import { kingosoft } from './kingosoft.js';
import { plainTable } from './plainTable.js';
import { qiangzhi } from './qiangzhi.js';
import { qiangzhiJson } from './qiangzhiJson.js';
import { urpNew } from './urpNew.js';
import { urpOld } from './urpOld.js';
import { wisedu } from './wisedu.js';
import { wiseduJson } from './wiseduJson.js';
import { zhengfangNew } from './zhengfangNew.js';
import { zhengfangNewJson } from './zhengfangNewJson.js';
import { zhengfangOld } from './zhengfangOld.js';

export const READERS = [
  zhengfangNew,
  zhengfangNewJson,
  qiangzhi,
  qiangzhiJson,
  eams,
  eamsNew,
  wisedu,
  wiseduJson,
  chengfang,
  chaoxing,
  urpNew,
  urpOld,
  kingosoft,
  zhengfangOld,
  plainTable,
];
