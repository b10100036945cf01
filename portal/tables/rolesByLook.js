import { labelledFields } from './labelledFields.js';

const ROOM = /\d|.[楼馆场室厅房区]|[东南西北大]操|平台|线上|网[络课]|中心|\b(?:room|lab|hall)\b/i;
// A head count, a campus or a code may be the best that a cell has for a room, but seldom is.
const DOUBTFUL_ROOM = /^\d{1,3}$|校区$|^[(（].*[)）]$/;
const CLASS_GROUP = /\d班|班$|\d人[)）]?$|^[\w.-]{9,}$/;

/** Tells teachers from rooms by their labels or their look, for products that keep no fixed order. */
export function rolesByLook(above, below = []) {
  const lines = [...above, ...below];
  const labelled = labelledFields(lines.join(' '));
  const rest = lines.filter((line) => !/[:：]/.test(line) && !CLASS_GROUP.test(line));
  const rooms = rest.filter((line) => ROOM.test(line));
  return {
    teacher: labelled.teacher ?? rest.find((line) => !ROOM.test(line) && !/^考[试查]$/.test(line)),
    location: labelled.location ?? rooms.findLast((line) => !DOUBTFUL_ROOM.test(line)) ?? rooms[0],
  };
}
