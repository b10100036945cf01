// 金智 jwapp, as rendered: boxes that each give `1-14周,星期2,第3节-第4节,room`.
import { scanTimes } from '../../domain/notation/meetings.js';
import { parseWeeks } from '../../domain/notation/weeks.js';
import { childElements, findAll, findOne, hasClass } from '../html/query.js';
import { linesOf, textOf } from '../html/text.js';
import { courseLists } from '../tables/courseList.js';
import { labelledFields } from '../tables/labelledFields.js';
import { weekGrids } from '../tables/weekGrid.js';
import { entriesAt, periodsFrom } from '../timetable/entries.js';

const isItem = hasClass('mtt_arrange_item');

/** Without the class number after it or the course code before it. */
const courseName = (title = '') => title.replace(/\s?\[\w{1,12}\]$/, '').replace(/^(?=\w*\d{4})[A-Za-z\d]{6,20}\s/, '');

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

/** A card under 上课时间暂未确定的课程: a name, then rows of a label and a value. */
function cardEntry(card) {
  const rows = findAll(card, (element) => element.tag === 'div' && !findOne(element, ({ tag }) => tag === 'div'));
  const [[name] = [], ...others] = rows.map((row) =>
    (childElements(row).length > 0 ? childElements(row) : [row]).map(textOf),
  );
  const { teacher, time } = labelledFields(others.map((texts) => texts.join(':').replace(/[:：]:/, ':')).join(' '));
  const weeks = time ? parseWeeks(time) : scanTimes(textOf(card).slice(0, 200))[0]?.weeks;
  return { name: courseName(name), teacher, weeks, text: textOf(card) };
}

function readHtml(page) {
  if (!/mtt_arrange_item|wut_table/.test(page.text)) return null;
  const holders = findAll(page.root, (element) => 'data-week' in element.attributes || isItem(element));
  const entries = holders.flatMap((holder) =>
    (isItem(holder) ? [holder] : findAll(holder, isItem)).flatMap((item) => entriesOfItem(item, placeOf(holder))),
  );
  const [grid] = weekGrids(page);
  if (entries.length === 0 && !grid) return null;
  const cards = findAll(page.root, hasClass('kbck-card-unset')).map(cardEntry);
  const names = new Set(entries.map((entry) => entry.name));
  const listed = courseLists(page).flatMap((list) => list.entries);
  return { entries: [...entries, ...cards, ...listed.filter((entry) => !names.has(entry.name))], bells: grid?.bells };
}

export const wisedu = { family: 'wisedu', readHtml };
