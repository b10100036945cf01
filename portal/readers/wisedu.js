// 金智 jwapp, as rendered: boxes that each give `1-14周,星期2,第3节-第4节,room`.
import { scanTimes } from '../../domain/notation/meetings.js';
import { findAll, hasClass } from '../html/query.js';
import { linesOf, textOf } from '../html/text.js';
import { MAX_FIELD_LENGTH } from '../limits.js';
import { otherCourses } from '../tables/courseList.js';
import { labelledFields } from '../tables/labelledFields.js';
import { weekGrids } from '../tables/weekGrid.js';
import { entriesAt, periodsFrom, statesNothing } from '../timetable/entries.js';
import { unlistedIn } from '../timetable/tidy.js';

const CARD_LABEL = /^(.{0,2}(?:教师|周次|学分|学时|课程号|课序号|班级))\s?[:：]?/;

const isItem = hasClass('mtt_arrange_item');

/** Without the class number, the course code or the credits. */
const courseName = (title = '') =>
  title
    .slice(0, MAX_FIELD_LENGTH)
    .replace(/^\[\d{1,3}\] ?|\s?\[\w{1,12}\]$|\([\d.]{1,4}学分\)$/g, '')
    .replace(/^(?=\w*\d{4})[A-Za-z\d]{6,20}\s/, '');

function entriesOfItem(item, place) {
  const part = (name) => findAll(item, hasClass(`mtt_item_${name}`));
  const title = part('kcmc')[0] ?? item;
  const name = linesOf({ children: title.children.filter((child) => !child.attributes?.class?.includes('mtt_')) })[0];
  const details = [...part('sksj'), ...part('room')].map(textOf).join(',');
  const entry = { name: courseName(name), ...place, teacher: part('jxbmc').map(textOf).join(), text: textOf(item) };
  return entriesAt(details, entry);
}

function placeOf({ attributes }) {
  const periods = periodsFrom(attributes['data-begin-unit'], attributes['data-end-unit']);
  return { weekday: Number(attributes['data-week']) || undefined, periods };
}

/** A card under 上课时间暂未确定的课程: a name, then a line for each label and its value. */
function cardEntry(card) {
  const [name, ...lines] = linesOf(card).map((line) => line.slice(0, MAX_FIELD_LENGTH));
  const { teacher, time = '' } = labelledFields(lines.map((line) => line.replace(CARD_LABEL, '$1:')).join(' '));
  return { name: courseName(name), teacher, weeks: scanTimes(time)[0]?.weeks, text: textOf(card) };
}

function readHtml(page) {
  if (!/mtt_arrange_item|wut_table/.test(page.text)) return null;
  const holders = findAll(page.root, (element) => 'data-week' in element.attributes || isItem(element));
  const entries = holders.flatMap((holder) =>
    (isItem(holder) ? [holder] : findAll(holder, isItem)).flatMap((item) => entriesOfItem(item, placeOf(holder))),
  );
  const [grid] = weekGrids(page);
  if (entries.length === 0 && !grid) return null;
  const cards = findAll(page.root, hasClass('wpk-container')).flatMap((box) =>
    findAll(box, hasClass('kbck-card-unset')),
  );
  const others = [...cards.map(cardEntry), ...unlistedIn(entries, otherCourses(page))];
  return { entries: [...entries, ...others.filter((entry) => !statesNothing(entry.text))], bells: grid?.bells };
}

export const wisedu = { family: 'wisedu', readHtml };
