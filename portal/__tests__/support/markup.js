// Builders for the made-up pages that the tests read, and a one-line form of what they should give.
import { formatRun, runsOf } from '../../../domain/timetable/numbers.js';
import { readPages } from '../../readPages.js';

export const DAYS = [...'一二三四五六日'].map((day) => `星期${day}`);

/** A cell is its content, or a whole `<td …>` of its own. */
export const row = (...cells) =>
  `<tr>${cells.map((cell) => (/^<t[dh]\b/.test(cell) ? cell : `<td>${cell}</td>`)).join('')}</tr>`;

export const table = (attributes, ...rows) => `<table ${attributes}>${rows.join('')}</table>`;

/** A grid row of seven days after its label, blank where not given. */
export const dayRow = (label, days = {}, blank = '&nbsp;') => row(label, ...DAYS.map((_, i) => days[i + 1] ?? blank));

export const list = (headings, ...rows) => table('', row(...headings), ...rows.map((cells) => row(...cells)));

/** Pages are text; anything else stands for a JSON response. */
const textsOf = (sources) => sources.map((source) => (typeof source === 'string' ? source : JSON.stringify(source)));

export const read = (...sources) => readPages(textsOf(sources));

const weeksIn = (weeks) =>
  runsOf(weeks)
    .map((run) => formatRun(...run))
    .join();

const courseLine = ({ name, type, weeks, location, teacher }) =>
  [name, type, weeksIn(weeks), location, teacher].join('|');

/** `1 3-4|name|type|weeks|room|teacher` for a session, `-|…` for an unscheduled course and `?|text` if unread. */
export const linesOf = ({ sessions, unscheduled, unread }) => [
  ...sessions.map((s) => `${s.weekday} ${formatRun(s.startPeriod, s.endPeriod)}|${courseLine(s)}`),
  ...unscheduled.map((course) => `-|${courseLine(course)}`),
  ...unread.map(({ text }) => `?|${text}`),
];
