// Takes from names, rooms and teachers the codes, marks and titles that portals attach to them.
import { squeeze } from '../html/text.js';
import { MAX_FIELD_LENGTH } from '../limits.js';
import { statesNothing } from './entries.js';

const NAME_PREFIX = /^(?:[*＊] ?|[【[(（][调补停换代]课?[】\])）] ?|\[(?=[A-Za-z]{0,8}\d)[\w.-]{4,24}\] ?)+/;
const QUOTED_NAME = /^<<(.+)>>(?:;\d*)?$/;
const JOB_TITLE =
  /(?:(?:正高级|副高级|高级|助理|特聘|客座|兼职|外聘|副)?(?:教授|讲师|研究员|实验师|工程师|会计师|经济师|政工师|馆员|编审|(?:主任|主治)(?:医|护|技|药)师)|助教|实验员|研究实习员|其[他它]|无职称|未定级|未定职级|未评级|[正副]高级?|[中初]级)$/;
const OFFICE = /^.{2,}(?:教研室?|研究所|学院|中心|办公室)$/;
const NOTE = /[[【][^[\]【】]*[\]】]|[(（]([^()（）]*)[)）]/g;
const ROLE = /^(?:高校|[主辅]讲|外聘|无|[\w-]*\d)?$/;

const plain = (value) => squeeze(String(value ?? '').slice(0, MAX_FIELD_LENGTH));

export const tidyName = (name) => plain(name).replace(NAME_PREFIX, '').replace(QUOTED_NAME, '$1').trim();

export function tidyLocation(location) {
  const room = squeeze(plain(location).replaceAll('>>', ' '));
  return statesNothing(room) || room.endsWith('未排地点') ? '' : room;
}

/** A room after its building, unless its name has the building already. */
export const roomIn = (building = '', room = '') => (room.includes(building) ? room : `${building} ${room}`);

function withoutJobTitle(name) {
  const bare = name.replace(JOB_TITLE, '').trim();
  return bare.length === 1 ? name : bare;
}

/** The teachers' names as a list. Some portals write `office/name(office)`, or `name(name,other)`. */
export function tidyTeachers(teacher) {
  const text = plain(teacher);
  const offices = [];
  // A note such as (篮球) tells the student which group is theirs, so it stays.
  const withoutRole = (note, words = '') => {
    const [first] = words.split(/[,，、/]/);
    if (first && text.includes(first + note)) return `,${words}`;
    const isOffice = text.includes(`${words}/`) || OFFICE.test(words);
    if (isOffice) offices.push(words);
    return isOffice || ROLE.test(words) || JOB_TITLE.test(words) ? '' : note;
  };
  const names = text
    .replace(NOTE, withoutRole)
    .replace(NOTE, withoutRole)
    .replace(/\*|\b\d{4,12}\|/g, '')
    .split(/[,，、;；/]|(?<=[\u4e00-\u9fa5]{2}) (?=[\u4e00-\u9fa5]{2})/)
    .map((name) => withoutJobTitle(name.trim()))
    .filter((name) => !statesNothing(name));
  const people = names.filter((name) => !OFFICE.test(name) && !offices.includes(name));
  return people.length > 0 ? people : names;
}

/** The entries for courses that `timed` does not have. */
export function unlistedIn(timed, entries) {
  const names = new Set(timed.map((entry) => tidyName(entry.name)));
  return entries.filter((entry) => !names.has(tidyName(entry.name)));
}
