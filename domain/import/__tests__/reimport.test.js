import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { anySession, BELLS, SEEDED, semester, session } from '../../timetable/__tests__/builders.js';
import { entriesOf } from '../../timetable/entries.js';
import { applyImport, undoImport } from '../applyImport.js';
import { carryOver } from '../carryOver.js';
import { destinationFor } from '../destination.js';

function imported(into, entries, result = {}) {
  return applyImport({ semester: into, result, ...carryOver(entries, into, randomUUID), campusBells: BELLS });
}
const edited = (term, change) => ({ ...term, sessions: term.sessions.map((one) => ({ ...one, ...change })) });
const manual = (fields) => session({ id: randomUUID(), source: 'manual', notes: '', ...fields });
const names = (term) => entriesOf(term).map(({ name }) => name);

test('imported sessions are replaced and manual ones kept', () => {
  const first = imported(semester({ sessions: [manual({ name: 'Choir' })] }), [session({ name: 'Dropped' })]);
  assert.deepEqual(names(imported(first, [session({ name: 'Added' })])), ['Added', 'Choir']);
});

test('importing the same timetable again changes nothing, whatever the student corrected', () => {
  fc.assert(
    fc.property(fc.array(anySession), anySession, (entries, correction) => {
      const mine = edited(imported(semester(), entries), { ...correction, notes: 'bring a pen' });
      assert.deepEqual(imported(mine, entries), mine);
    }),
    SEEDED,
  );
});

test('a correction holds until the portal changes that very thing', () => {
  const mine = edited(imported(semester(), [session()]), { type: 'lab', location: 'Annex', notes: 'ask Lin' });
  const [moved] = imported(mine, [session({ location: 'B202' })]).sessions;
  assert.deepEqual([moved.type, moved.location, moved.notes], ['lab', 'B202', 'ask Lin']);
});

test('notes of a session that goes stay with its course', () => {
  const term = imported(semester(), [session(), session({ weekday: 3 })]);
  term.sessions[1].notes = 'open book';
  assert.deepEqual(
    imported(term, [session()]).sessions.map(({ notes }) => notes),
    ['open book'],
  );
});

test('an entry that was left out stays out', () => {
  const entries = [session(), session({ name: 'Unwanted' })];
  const { rows } = carryOver(entries, semester(), randomUUID);
  rows[1].leftOut = true;
  const term = applyImport({ semester: semester(), result: {}, rows, removed: [], campusBells: BELLS });
  assert.deepEqual(names(imported(term, entries)), ['Algebra']);
});

test('an elective added from the catalogue is not doubled, and undo brings it back', () => {
  const elective = manual({ name: '音乐鉴赏(一)', electiveId: 'e1', notes: 'front row' });
  const before = semester({ sessions: [elective] });
  const after = imported(before, [session({ name: '音乐鉴赏（一）' })]);
  assert.deepEqual(
    after.sessions.map(({ source, notes }) => [source, notes]),
    [['import', 'front row']],
  );
  assert.deepEqual(undoImport({ semester: after, before, replacedIds: [elective.id] }), before);
});

test('later periods and weeks extend the semester, and undo keeps room for sessions added since', () => {
  const after = imported(semester(), [
    session({ endPeriod: 14 }),
    { name: 'Placement', type: 'practice', weeks: [23] },
  ]);
  assert.deepEqual([after.bells.length, after.weekCount], [14, 23]);
  const late = manual({ name: 'Late', startPeriod: 13, endPeriod: 13 });
  const undone = undoImport({
    semester: { ...after, sessions: [...after.sessions, late] },
    before: semester(),
    replacedIds: [],
  });
  assert.deepEqual([names(undone), undone.bells.length, undone.weekCount], [['Late'], 13, 20]);
});

test('the portal sets the term once, and the student’s later edits to it stand', () => {
  const bell = { start: '06:30', end: '07:15' };
  const result = { term: { key: '2025-2026-2', name: 'Spring' }, startMonday: '2026-03-02', bells: [bell, null] };
  const term = imported(semester(), [session()], result);
  assert.deepEqual([term.termKey, term.name, term.startMonday], ['2025-2026-2', 'Spring', '2026-03-02']);
  assert.deepEqual(term.bells.slice(0, 2), [bell, BELLS[1]]);
  const again = imported({ ...term, name: 'Mine', bells: BELLS }, [session()], result);
  assert.deepEqual([again.name, again.bells], ['Mine', BELLS]);
});

test('another term goes to its own semester, unless the opened one is empty', () => {
  const autumn = semester({ sessions: [session()] });
  const spring = semester({ id: 'spring', termKey: '2026-2027-2' });
  const result = { term: { key: '2026-2027-2' } };
  assert.equal(destinationFor(result, autumn, [autumn]), null);
  assert.equal(destinationFor(result, autumn, [autumn, spring]), spring);
  assert.equal(destinationFor({ term: { key: '2020-2021-1' } }, spring, [autumn, spring]), spring);
  assert.equal(destinationFor({}, autumn, [autumn, spring]), autumn);
});
