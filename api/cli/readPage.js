import { readFile, stat } from 'node:fs/promises';
import { formatRun, summariseWeeks } from '../../domain/timetable/numbers.js';
import { MAX_PAGE_BYTES, PageRefused } from '../../portal/limits.js';
import { readSavedFile } from '../../portal/readSavedFile.js';

const DAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

// A page's text must not be able to steer the terminal.
const line = (...parts) => `  ${parts.filter(Boolean).join('  ')}`.replace(/\p{Cc}/gu, '');

function weeksInWords(weeks) {
  const { text, parity = '' } = summariseWeeks(weeks);
  return text && `weeks ${text} ${parity}`.trim();
}

const courseLine = ({ name, type, weeks, location, teacher }, when) =>
  line(when, name, `(${type})`, weeksInWords(weeks), location, teacher);

const sessionLine = (session) =>
  courseLine(session, `${DAYS[session.weekday - 1]} ${formatRun(session.startPeriod, session.endPeriod).padEnd(5)}`);

const section = (title, lines) => (lines.length > 0 ? ['', `${title} (${lines.length})`, ...lines] : []);

function verdictOf({ kind, family, signIn, unread }) {
  if (kind === 'timetable') return `A timetable (${family}).`;
  if (kind === 'empty') return `A timetable with no courses (${family}).`;
  if (signIn) return 'Not a timetable: this is a sign-in page. Sign in, open the timetable and save that page.';
  if (unread.length > 0) return 'No entry could be read. Each needs a name, a weekday, periods and weeks.';
  return [
    'Not a timetable: found no known portal page, complete response or table with course headings.',
    'Save the page once the timetable is showing; if it is in a frame, save that frame.',
    'A table of your own needs the columns Name, Weekday, Periods and Weeks.',
  ].join('\n');
}

function report(result) {
  const { term, startMonday, bells, bellsInferred, weeksAssumed } = result;
  const bellLines = (bells ?? []).flatMap((bell, index) =>
    bell ? [line(index + 1, `${bell.start}-${bell.end}`)] : [],
  );
  return [
    verdictOf(result),
    ...(term ? [`Term: ${term.key}`] : []),
    ...(startMonday ? [`First Monday: ${startMonday}`] : []),
    ...(weeksAssumed ? ['Some classes give no week numbers, so a term of 16 weeks was assumed.'] : []),
    ...section('Sessions', result.sessions.map(sessionLine)),
    ...section(
      'Unscheduled',
      result.unscheduled.map((course) => courseLine(course)),
    ),
    ...section(
      'Could not be read',
      result.unread.map(({ text }) => line(text)),
    ),
    ...section(bellsInferred ? 'Bells, numbered by the order of the clock times' : 'Bells', bellLines),
  ].join('\n');
}

async function bytesOf(file) {
  const stats = await stat(file).catch((error) => {
    throw error.code === 'ENOENT' ? new Error(`There is no file at ${file}.`) : error;
  });
  if (stats.isDirectory()) throw new Error(`${file} is a folder. Name the saved page itself.`);
  if (stats.size > MAX_PAGE_BYTES) throw new PageRefused('tooLarge');
  return readFile(file);
}

export async function readPage(file, { json }) {
  const result = readSavedFile(await bytesOf(file));
  console.log(json ? JSON.stringify(result, null, 2) : report(result));
  if (result.kind !== 'not-a-timetable') return;
  if (json) console.error(verdictOf(result));
  process.exitCode = 1;
}
