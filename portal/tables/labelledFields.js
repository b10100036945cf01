import { MAX_FIELD_LENGTH } from '../limits.js';

const FIELDS = {
  name: /^(?:课程|课程名称?)$/,
  teacher: /^(?:任课|授课|上课|主讲)?(?:老师|教师)$|^teacher$/i,
  time: /^(?:上课)?(?:时间|周次|周数|节次)$|^weeks?$/i,
  location: /^(?:上课)?(?:地点|教室|地址)$|^(?:room|location)$/i,
};
// The labels that are read may follow a value with no space between. Any other label needs a separator before it.
const LABEL =
  /((?:任课|授课|上课|主讲)?(?:老师|教师|周次|周数|地点|教室)|(?<=^|[\s;；])(?:[\u4e00-\u9fa5]{2,8}|[A-Za-z]{4,8})) ?[:：]/;

/** `{ name, teacher, time, location }`, as far as text such as `老师:…;时间:…;地点:…` labels them. */
export function labelledFields(text) {
  const [, ...parts] = text.slice(0, MAX_FIELD_LENGTH).split(LABEL);
  const fields = {};
  for (let index = 0; index < parts.length; index += 2) {
    const name = Object.keys(FIELDS).find((key) => FIELDS[key].test(parts[index]));
    const value = parts[index + 1].replace(/[;；][\s;；]{0,8}$/, '').trim();
    if (name) fields[name] = name === 'time' && fields.time ? `${fields.time} ${value}` : (fields[name] ?? value);
  }
  return fields;
}
