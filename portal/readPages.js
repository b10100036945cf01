import { findOne } from './html/query.js';
import { bounded, MAX_CHANGES, PageRefused } from './limits.js';
import { READERS } from './readers/index.js';
import { plainTable } from './readers/plainTable.js';
import { openSource } from './source/openSource.js';
import { assemble } from './timetable/assemble.js';
import { termOfPage } from './timetable/calendar.js';
import { applyChanges } from './timetable/changes.js';

const asksForPassword = ({ root }) => findOne(root, ({ attributes }) => attributes.type?.toLowerCase() === 'password');

/** A product's page that shows no entry in the product's markup is empty only if its tables are. */
function withPlainEntries(found, page) {
  if (!page || found.entries?.length !== 0) return found;
  return { ...found, entries: plainTable.readHtml(page)?.entries ?? [] };
}

function readSource({ json, page }) {
  for (const { family, readJson, readHtml } of READERS) {
    const found = json ? readJson?.(json) : readHtml?.(page);
    if (found)
      return {
        ...withPlainEntries(found, page),
        family,
        term: found.term ?? (page && found.entries ? termOfPage(page) : null),
      };
  }
  return { signIn: Boolean(page && asksForPassword(page)) };
}

function kindOf({ sessions, unscheduled, unread }, isRecognised) {
  if (sessions.length + unscheduled.length > 0) return 'timetable';
  return isRecognised && unread.length === 0 ? 'empty' : 'not-a-timetable';
}

/**
 * Reads the pages and responses of one import into one timetable:
 * `{ kind, family, sessions, unscheduled, unread, term, startMonday, bells, bellsInferred, weeksAssumed, signIn }`.
 * Throws `PageRefused` for a text past one of the limits.
 */
export function readPages(texts) {
  const findings = texts.map((text) => readSource(openSource(text)));
  const source = findings.some((found) => found.entries) ? 'entries' : 'spareEntries';
  const timetables = findings.filter((found) => found[source]).sort((a, b) => b[source].length - a[source].length);
  // The page with the courses knows best which term they belong to.
  const first = (name) => [...timetables, ...findings].find((found) => found[name])?.[name] ?? null;
  const all = (name) => findings.flatMap((found) => found[name] ?? []);
  if (all('changes').length > MAX_CHANGES) throw new PageRefused('tooMany');
  const timetable = assemble(applyChanges(bounded(all(source)), all('changes')), all('bells'));
  const kind = kindOf(timetable, timetables.length > 0);
  return {
    kind,
    family: first('family'),
    ...timetable,
    term: first('term'),
    startMonday: first('startMonday'),
    signIn: kind === 'not-a-timetable' && Boolean(first('signIn')),
  };
}
