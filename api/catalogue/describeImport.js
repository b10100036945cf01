// An import's report, as the command line prints it.
import { WORDING } from '../../domain/catalogue/timeColumns.js';
import { formatRun, summariseWeeks } from '../../domain/timetable/numbers.js';

const MAX_LISTED = 20;
const LONGEST_VALUE = 60;

const counted = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;

// Quoting as JSON also keeps a file's control characters away from the terminal.
const quoted = (value) => JSON.stringify(value?.length > LONGEST_VALUE ? `${value.slice(0, LONGEST_VALUE)}…` : value);

const describeChange = ({ field, from, to, term, added, removed }) =>
  field === 'offerings'
    ? `offerings ${term ?? 'of no term'} +${added} -${removed}`
    : `${field} ${quoted(from)} -> ${quoted(to)}`;

const describeCourse = ({ code, name, changes }) =>
  `${code} ${name}${changes ? `: ${changes.map(describeChange).join('; ')}` : ''}`;

function describeMeeting({ weekday, startPeriod, endPeriod, start, end, weeks }) {
  const time = start ? `${start}-${end}` : `periods ${formatRun(startPeriod, endPeriod)}`;
  const { text, parity = '' } = summariseWeeks(weeks);
  return `${WORDING.en.days[weekday - 1]} ${time} ${text && `weeks ${text} ${parity}`}`.trim();
}

function describeAdded({ code, name, credit, creditMax, offeringCount, offering }) {
  const facts = [
    credit !== null && `credit ${formatRun(credit, creditMax ?? credit)}`,
    offeringCount > 0 && counted(offeringCount, 'offering'),
    offering?.teacher,
    offering?.meetings.map(describeMeeting).join('; '),
  ];
  return [`${code} ${name}`, ...facts].filter(Boolean).join(' | ');
}

const describeNote = ({ sheet, row, sentence, value }) =>
  `${sheet ? `${quoted(sheet)} ` : ''}row ${row}: ${sentence}${value ? `: ${quoted(value)}` : ''}`;

function section(title, items, describe, limit = MAX_LISTED) {
  if (items.length === 0) return [];
  const rest = items.length > limit ? [`  and ${items.length - limit} more`] : [];
  return ['', `${title} (${items.length})`, ...items.slice(0, limit).map((item) => `  ${describe(item)}`), ...rest];
}

export function describeReading({ mapping, columns, skippedSheets }) {
  const used = new Set(Object.values(mapping).flat());
  const unused = columns.map(({ name }) => name).filter((name) => !used.has(name));
  return [
    'Columns',
    ...Object.entries(mapping).map(([field, names]) => `  ${field.padEnd(12)}${names.join(' + ')}`),
    ...(unused.length > 0 ? [`  Not used: ${unused.join(', ')}`] : []),
    ...section('Sheets left out for their different header', skippedSheets, quoted),
  ];
}

export const describeRefusals = (refused) => section('Refused', refused, describeNote, Infinity);

export function describeOutcome({ lists, rowCount, wantedRowCount, courseCount, terms }) {
  const rows = `${wantedRowCount < rowCount ? `${wantedRowCount} of ` : ''}${counted(rowCount, 'row')}`;
  const totals = ['added', 'changed', 'unchanged', 'archived'].map((name) => `${lists[name].length} ${name}`);
  return [
    ...section('Added', lists.added, describeAdded),
    ...section('Changed', lists.changed, describeCourse),
    ...section('Not changed, because an administrator entered it', lists.kept, describeCourse),
    ...section('Archived', lists.archived, describeCourse),
    ...section('Not in the file, and left as they are', lists.missing, describeCourse),
    ...section('Warnings', lists.warnings, describeNote),
    ...describeRefusals(lists.refused),
    '',
    ...(terms.length > 0
      ? [`Term: ${terms.map((term) => term ?? 'not stated (name it with --term)').join(', ')}`]
      : []),
    `${counted(courseCount, 'course')} in ${rows}: ${totals.join(', ')}, ${counted(lists.refused.length, 'row')} refused.`,
  ];
}
