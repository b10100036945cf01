// How each of 强智's skins writes an entry.
import { scanTimes } from '../../domain/notation/meetings.js';
import { childElements, findAll, findOne, hasClass, hasTag } from '../html/query.js';
import { linesOf, textOf } from '../html/text.js';
import { bounded, MAX_FIELD_LENGTH } from '../limits.js';
import { entriesOfCell } from '../tables/freeCell.js';
import { labelledFields } from '../tables/labelledFields.js';
import { rolesByLook } from '../tables/rolesByLook.js';
import { entriesAt } from '../timetable/entries.js';
import { classic } from './qiangzhiClassic.js';
import { namedCourse } from './qiangzhiNames.js';

/** Most universities label every detail. Others label only the teacher, and give the rest a line each. */
function weeklyEntries(item, { weekday, periods }) {
  const title = textOf(findOne(item, hasClass('qz-hasCourse-title')));
  const spans = findAll(item, hasTag('span'));
  const details = bounded(spans.length > 0 ? spans.map(textOf) : linesOf(item)).filter((line) => line !== title);
  const isLabelled = (line) => /[:：]/.test(line);
  const isTime = (line) => !isLabelled(line) && scanTimes(line.slice(0, MAX_FIELD_LENGTH)).length > 0;
  const {
    time = details.filter(isTime).join(' '),
    location = rolesByLook(details.filter((line) => !isLabelled(line) && !isTime(line))).location,
    teacher,
  } = labelledFields(details.filter(isLabelled).join(';'));
  return entriesAt(time, { ...namedCourse(title), weekday, periods, location, teacher, text: textOf(item) });
}

const weekly = {
  isUsedBy: (html) => /qz-weeklyTable|courselists/.test(html),
  holdsEntries: (cell) => hasClass('qz-weeklyTable-td')(cell) || findOne(cell, hasClass('courselists')),
  entriesOf: (cell) => findAll(cell.element, hasClass('courselists-item')).flatMap((item) => weeklyEntries(item, cell)),
};

const isSinglePageItem = (element) => childElements(element).some(hasTag('hr'));

const singlePage = {
  isUsedBy: (html) => html.includes('el-table') && /all-timetable|qz-workspace|Njw2017/.test(html),
  holdsEntries: (cell) => cell.attributes.class?.includes('el-table_'),
  entriesOf: ({ element, weekday, periods }) =>
    findAll(element, isSinglePageItem).flatMap((item) => {
      // After a summary line come name, teacher, class, time and room, each in a box of its own even when blank.
      const boxes = childElements(item).filter(hasTag('div')).map(textOf);
      const at = boxes.findLastIndex((box) => scanTimes(box.slice(0, MAX_FIELD_LENGTH))[0]?.weeks);
      const entry = { ...namedCourse(boxes[at - 3]), teacher: boxes[at - 2], location: boxes[at + 1] };
      return entriesAt(boxes[at] ?? '', { ...entry, weekday, periods, text: boxes.join(' ') });
    }),
};

// Before the classes had names, a cell held a short and a full copy of its entries, and only the full one had times.
const oldest = {
  isUsedBy: (html) => /id=["']?kbtable\b/.test(html) || (html.includes('jsxsd') && /id=["']?timetable\b/.test(html)),
  holdsEntries: (cell) => findOne(cell, hasTag('div')),
  entriesOf(cell) {
    const copies = findAll(cell.element, hasTag('div')).map((element) => entriesOfCell({ ...cell, element }));
    return copies.findLast((entries) => entries.some((entry) => entry.weeks)) ?? entriesOfCell(cell);
  },
};

export const SKINS = [classic, weekly, singlePage, oldest];
