import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { conflict } from '../../timetable/conflicts.js';
import { ascending, range } from '../../timetable/numbers.js';
import { createFitChecker } from '../fit.js';
import { peopleOf, semesterToFit, sessionsFor, tellingWeek } from '../offerings.js';
import { searchElectives } from '../search.js';
import { coursesTaken } from '../taken.js';
import { course, indexOf, meeting, namesFound, offering, rated, semester } from './catalogue.js';

const [ODD, EVEN] = [
  [1, 3, 5],
  [2, 4, 6],
];
const mine = semester([meeting(1, 3, 4, ODD)]);
const checker = createFitChecker(mine);
const offered = (name, ...offerings) => course(name, { offerings });
const clashing = offering([meeting(1, 4, 5)]);
const free = offering([meeting(2, 3, 4)]);
const byClock = (start, end) => offering([{ weekday: 1, start, end, weeks: [] }]);

const FITS = {
  'even weeks against odd': [[offering([meeting(1, 3, 4, EVEN)])], 'fits'],
  'one shared period': [[clashing], 'clashes'],
  'unstated weeks': [[offering([meeting(1, 3, 4, [])])], 'clashes'],
  'one clash among its meetings': [[offering([meeting(2, 1, 2), meeting(1, 3, 3)])], 'clashes'],
  'one free offering among clashes': [[clashing, free], 'fits'],
  'clock times inside a class': [[byClock('11:30', '12:30')], 'clashes'],
  'clock times that start as a class ends': [[byClock('11:40', '12:30')], 'fits'],
  'no time': [[offering([])], 'unknown'],
  'no offering': [[], 'unknown'],
  'another term': [[{ ...free, term: '2024-2025-1' }], 'unknown'],
  'a clash now and a free time in another term': [[clashing, { ...free, term: '2024-2025-1' }], 'clashes'],
};

for (const [what, [offerings, fit]] of Object.entries(FITS)) {
  test(`a course with ${what}: ${fit}`, () => assert.equal(checker.placeOf(offered('Film', ...offerings)).fit, fit));
}

test('a course already in the timetable does not clash with itself', () => {
  assert.equal(checker.placeOf(offered('ＣＡＬＣＵＬＵＳ', clashing)).fit, 'taking');
});

test('a namesake is not taken for the course in the timetable', () => {
  const taught = (id, teacher, meetings) => course('Thesis Ⅱ', { id, offerings: [offering(meetings, { teacher })] });
  const namesakes = [
    taught('same teacher', '李娜,王芳', free.meetings),
    taught('same time', '赵磊', [meeting(1, 3, 4)]),
    taught('other', '赵磊', free.meetings),
  ];
  function fitsBeside(entry) {
    const { placeOf } = createFitChecker(semester([{ ...meeting(1, 3, 4), ...entry }]));
    return namesakes.map((elective) => placeOf(elective).fit);
  }
  assert.deepEqual(fitsBeside({ name: 'Thesis (二)', teacher: '王芳' }), ['taking', 'taking', 'fits']);
  assert.deepEqual(fitsBeside({ name: 'Thesis Ⅱ', electiveId: 'other' }), ['fits', 'clashes', 'taking']);
  assert.deepEqual(fitsBeside({ name: 'Renamed', electiveId: 'other' }), ['fits', 'clashes', 'taking']);
});

test('an offering clashes exactly when the timetable would flag it after adding', () => {
  const weeks = fc.array(fc.integer({ min: 1, max: 25 }), { minLength: 1 }).map(ascending);
  const meetings = fc
    .tuple(fc.integer({ min: 1, max: 2 }), fc.integer({ min: 1, max: 10 }), fc.nat(2), weeks)
    .map(([weekday, start, length, inWeeks]) => meeting(weekday, start, start + length, inWeeks));
  const agrees = (held, wanted) =>
    (createFitChecker(semester([held])).fitOfOffering(offering([wanted])) === 'clashes') === conflict(held, wanted);
  fc.assert(fc.property(meetings, meetings, agrees), { seed: 5, numRuns: 500 });
});

test('"fits" keeps courses of unknown time apart', () => {
  const index = indexOf([
    offered('Clash', clashing),
    offered('Free', free),
    course('Unknown', { summary: rated(9, 5) }),
  ]);
  const { total, timeUnknownCount } = searchElectives(index, { fits: true }, { checker });
  assert.deepEqual([total, timeUnknownCount], [1, 1]);
  assert.deepEqual(namesFound(index, { fits: true, includeTimeUnknown: true }, { checker }), ['Free', 'Unknown']);
});

test('the offering that fits must be the one on the chosen weekday', () => {
  const index = indexOf([offered('Film', clashing, free)]);
  assert.deepEqual(namesFound(index, { fits: true, weekday: 1 }, { checker }), []);
  assert.deepEqual(namesFound(index, { fits: true, weekday: 2 }, { checker }), ['Film']);
  const busier = createFitChecker(semester(free.meetings));
  assert.deepEqual(namesFound(index, { fits: true, weekday: 2 }, { checker: busier }), []);
});

test('an offering becomes sessions, or says why it cannot', () => {
  const convert = (from) => sessionsFor(course('Film'), from, mine);
  const [session] = convert(byClock('14:00', '15:20')).sessions;
  assert.deepEqual([session.startPeriod, session.endPeriod, session.weeks], [5, 6, range(1, 18)]);
  assert.deepEqual(convert(byClock('12:00', '13:00')), { obstacle: 'periods' });
  assert.deepEqual(convert(offering([meeting(1, 12, 13)])), { obstacle: 'periods' });
  assert.deepEqual(convert(offering([meeting(1, 1, 2, [19])])), { obstacle: 'weeks' });
});

test('teachers are named one by one, and once', () => {
  const offerings = ['李娜,王芳', '王芳、赵磊', 'Okafor, D;Lind, M', ''].map((teacher) => offering([], { teacher }));
  assert.deepEqual(peopleOf(offerings), ['李娜', '王芳', '赵磊', 'Okafor, D', 'Lind, M']);
});

test('a preview opens on a week that shows the clash, else on the next in which the class meets', () => {
  assert.equal(tellingWeek([meeting(1, 3, 4)], mine.sessions, 8), 1);
  assert.equal(tellingWeek([meeting(1, 3, 4, EVEN)], [], 3), 4);
});

const spring = semester([{ ...meeting(1, 1, 2), name: 'Tea' }], { termKey: '2025-2026-2', startMonday: '2026-03-02' });

test('electives are fitted to next term once the catalogue offers it', () => {
  const chosen = (offerings) => semesterToFit([spring, mine], indexOf([offered('Film', ...offerings)]), '2025-12-20');
  assert.equal(chosen([free]), mine);
  assert.equal(chosen([free, { ...free, term: spring.termKey }]), spring);
});

test('courses taken are matched by name, then teacher, in semesters that have begun', () => {
  const index = indexOf([
    course('书法(一)', { id: 'other', teacher: '李娜' }),
    course('书法(一)', { id: 'theirs', teacher: '王芳,赵磊', archived: true }),
    course('Tea'),
  ]);
  const autumn = semester([{ ...meeting(1, 1, 2), name: '书法（一）', teacher: '赵磊' }, meeting(2, 1, 2)]);
  const takenBy = (today) => coursesTaken(index, [autumn, spring], today).map(({ elective }) => elective.id);
  assert.deepEqual(takenBy('2025-12-20'), ['theirs']);
  assert.deepEqual(takenBy('2026-03-02'), ['Tea', 'theirs']);
});

test('a course added from the catalogue counts as taken once its semester is over', () => {
  const index = indexOf([course('Tea')]);
  const semesters = [semester([{ ...meeting(1, 1, 2), name: 'Tea', electiveId: 'Tea' }])];
  assert.equal(coursesTaken(index, semesters, '2026-01-04').length, 0);
  assert.equal(coursesTaken(index, semesters, '2026-01-05').length, 1);
});

test('a search for a teacher judges that teacher’s classes, not a colleague’s', () => {
  const by = (teacher, { meetings }) => offering(meetings, { teacher });
  const index = indexOf([
    offered('音乐鉴赏', by('王芳', free), by('赵磊,李娜', clashing)),
    offered('Art History', by('Art Jones', clashing), by('Ada Smith', clashing), by('Tom Smith', free)),
  ]);
  const rowsFor = (query) => searchElectives(index, query, { checker }).items.map(({ teacher, fit }) => [teacher, fit]);
  for (const q of ['李娜', '李娜老师', '李娜音乐', '音乐 李娜']) {
    assert.deepEqual(rowsFor({ q }), [['李娜', 'clashes']], q);
    assert.deepEqual(rowsFor({ q, fits: true }), [], q);
    assert.deepEqual(rowsFor({ q, weekday: 2 }), [], q);
  }
  assert.deepEqual(rowsFor({ q: '王芳', fits: true }), [['王芳', 'fits']]);
  assert.deepEqual(rowsFor({ q: '音乐', fits: true }), [[undefined, 'fits']]);
  assert.deepEqual(rowsFor({ q: 'ada smith' }), [['Ada Smith', 'clashes']]);
  assert.deepEqual(rowsFor({ q: 'smith' }), [['Tom Smith', 'fits']]);
  assert.deepEqual(rowsFor({ q: 'art' }), [[undefined, 'fits']]);
});
