import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import * as v from 'valibot';
import { storedSemester } from '../../schemas/timetable.js';
import { anySession, BELLS, SEEDED, semester, session } from '../../timetable/__tests__/builders.js';
import { entriesOf, splitEntries } from '../../timetable/entries.js';
import { applyImport, undoImport } from '../applyImport.js';
import { carryOver } from '../carryOver.js';
import { destinationFor, isMondayInDoubt } from '../destination.js';

const reading = (entries, facts) => ({ ...splitEntries(entries), ...facts });
function imported(into, entries, facts) {
  const result = reading(entries, facts);
  return applyImport({ semester: into, result, rows: carryOver(result, into, randomUUID), campusBells: BELLS });
}
const undone = (now, before, replacedIds = []) => undoImport({ semester: now, before, replacedIds });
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
  const rows = carryOver(reading(entries), semester(), randomUUID);
  rows[1].leftOut = true;
  const term = applyImport({ semester: semester(), result: {}, rows, campusBells: BELLS });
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
  assert.deepEqual(undone(after, before, [elective.id]), before);

  const addedAgain = { ...after, sessions: [...after.sessions, { ...elective, id: 'again' }] };
  assert.deepEqual(names(undone(addedAgain, before, [elective.id])), [elective.name]);
});

test('an added elective is not doubled when the portal writes its numeral another way', () => {
  const before = semester({ sessions: [manual({ name: '音乐鉴赏(二)', electiveId: 'e1' })] });
  for (const name of ['音乐鉴赏Ⅱ', '音乐鉴赏2']) assert.deepEqual(names(imported(before, [session({ name })])), [name]);
  assert.equal(imported(before, [session({ name: '音乐鉴赏Ⅲ' })]).sessions.length, 2);
});

test('later periods and weeks extend the semester, and undo keeps room for sessions added since', () => {
  const after = imported(semester(), [
    session({ endPeriod: 14 }),
    { name: 'Placement', type: 'practice', weeks: [23] },
  ]);
  assert.deepEqual([after.bells.length, after.weekCount], [14, 23]);
  const late = manual({ name: 'Late', startPeriod: 13, endPeriod: 13 });
  const back = undone({ ...after, sessions: [...after.sessions, late] }, semester());
  assert.deepEqual([names(back), back.bells.length, back.weekCount], [['Late'], 13, 20]);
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

test('a bare term code does not replace the semester’s name for that term', () => {
  const nameAfter = (key) => imported(semester(), [session()], { term: { key, name: key } }).name;
  assert.deepEqual([nameAfter('2026-2027-1'), nameAfter('2026-2027-2')], ['Autumn', '2026-2027-2']);
});

test('periods that the portal leaves out do not run into its own', () => {
  const bells = [...BELLS.slice(0, 9), { start: '17:00', end: '17:45' }];
  const term = imported(semester(), [session()], { bells });
  assert.deepEqual(term.bells.slice(10), [
    { start: '17:55', end: '18:40' },
    { start: '18:50', end: '19:35' },
  ]);
  assert.deepEqual(undone(term, semester()).bells, semester().bells);
});

test('another term goes to its own semester, unless the opened one is empty', () => {
  const autumn = semester({ sessions: [session()] });
  const spring = semester({ id: 'spring', termKey: '2026-2027-2' });
  const result = { term: { key: '2026-2027-2' } };
  assert.equal(destinationFor(result, autumn, [autumn]), null);
  assert.equal(destinationFor(result, autumn, [autumn, spring]), spring);
  assert.equal(destinationFor({ term: { key: '2020-2021-1' } }, spring, [autumn, spring]), spring);
});

test('an empty semester does not take a term that already has one', () => {
  const autumn = semester({ sessions: [session()] });
  const spring = semester({ id: 'spring', termKey: '2026-2027-2' });
  assert.equal(destinationFor({ term: { key: autumn.termKey } }, spring, [autumn, spring]), autumn);
});

test('a timetable that names no term is another term’s when most of its courses are new', () => {
  const courses = (...list) => list.map((name) => session({ name }));
  const autumn = imported(semester(), courses('Sport', 'Algebra', 'Physics'));
  const destination = (entries, opened) => destinationFor(reading(entries), opened, [opened]);
  assert.equal(destination(courses('Sport', 'Optics', 'Statistics'), autumn), null);
  assert.equal(destination(courses('Sport', 'Algebra', 'Statistics'), autumn), autumn);
  const onlyManual = semester({ sessions: [manual({ name: 'Choir' })] });
  assert.equal(destination(courses('Optics'), onlyManual), onlyManual);
});

test('the first Monday is in doubt when the portal gives none for a new term', () => {
  const term = { key: '2026-2027-2' };
  const results = [{ term }, { term, startMonday: '2027-03-01' }, { term: { key: '2026-2027-1' } }, {}];
  assert.deepEqual(
    results.map((result) => isMondayInDoubt(result, imported(semester(), [session()]))),
    [true, false, false, false],
  );
  assert.equal(isMondayInDoubt({}, semester()), true);
});

test('earlier labs stay when the portal failed to give its lab list', () => {
  const term = imported(semester(), [
    session(),
    session({ name: 'Dropped' }),
    session({ name: 'Optics', type: 'lab' }),
  ]);
  assert.deepEqual(names(imported(term, [session()], { labsMissing: true })), ['Algebra', 'Optics']);
  assert.deepEqual(names(imported(term, [session()])), ['Algebra']);
});

test('a time given to an unscheduled course carries over, even once the portal drops its weeks', () => {
  const placement = { name: 'Placement', type: 'practice', weeks: [18], location: '', teacher: '' };
  const term = imported(semester(), [placement]);
  const time = { weekday: 4, startPeriod: 1, endPeriod: 4 };
  const mine = { ...term, sessions: [{ ...term.unscheduled[0], ...time }], unscheduled: [] };
  assert.deepEqual(imported(mine, [placement]), mine);
  const later = imported(mine, [{ ...placement, weeks: [] }]);
  assert.deepEqual([later.sessions[0].weekday, later.sessions[0].weeks], [4, [18]]);
  v.assert(storedSemester, later);
});

const SPRING = {
  term: { key: '2026-2027-2', name: 'Spring' },
  startMonday: '2027-03-01',
  bells: [{ start: '06:30', end: '07:15' }],
};

test('undoing at once gives back exactly what there was', () => {
  const anyFacts = fc.constantFrom({}, SPRING, { labsMissing: true });
  fc.assert(
    fc.property(fc.array(anySession), anyFacts, fc.array(anySession), anyFacts, (first, facts, second, laterFacts) => {
      const before = imported(semester({ weekCount: 8 }), first, facts);
      before.sessions.forEach((one, index) => (one.notes = index % 3 ? `note ${index % 4}` : ''));
      const after = imported(before, second, laterFacts);
      v.assert(storedSemester, after);
      assert.deepEqual(undone(after, before), before);
    }),
    SEEDED,
  );
});

test('undo keeps the notes and the edits to the term that were made since', () => {
  const before = imported(semester(), [session()]);
  const after = imported(before, [session({ location: 'B202' }), session({ weekday: 5 })], SPRING);
  after.sessions[0].notes = 'open book';
  after.sessions[1].notes = 'bring a ruler';
  const ownBell = { start: '07:50', end: '08:35' };
  const back = undone({ ...after, name: 'Mine', weekCount: 18, bells: after.bells.with(1, ownBell) }, before);
  assert.deepEqual(
    back.sessions.map(({ location, notes }) => [location, notes]),
    [['A101', 'open book\nbring a ruler']],
  );
  assert.deepEqual([back.name, back.weekCount, back.startMonday], ['Mine', 18, before.startMonday]);
  assert.deepEqual(back.bells.slice(0, 2), [BELLS[0], ownBell]);
});
