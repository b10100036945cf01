import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { sessionSchema } from '../../domain/schemas/timetable.js';
import { validate } from '../../domain/schemas/validate.js';
import { MAX_PAGE_BYTES, PageRefused } from '../limits.js';
import { readPages } from '../readPages.js';
import { readSavedFile } from '../readSavedFile.js';
import { CASES } from './support/cases.js';
import { list, row, table } from './support/markup.js';

describe('a page past a limit is refused', () => {
  const courses = (count) => Array.from({ length: count }, (_, i) => [`Course ${i}`, 'Mon 1-2 weeks 1']);
  const pages = [
    ['tooLarge', 'size', ' '.repeat(MAX_PAGE_BYTES + 1)],
    ['tooDeep', 'nested elements', '<div>'.repeat(600)],
    ['tooDeep', 'nested tables', '<table><tr><td>'.repeat(30)],
    ['tooWide', 'one span', table('', row('<td rowspan="99999999"></td>'))],
    ['tooWide', 'many spans', table('', row('<td colspan="1000"></td>').repeat(600))],
    ['tooMany', 'elements', `<div>${'<br>'.repeat(250_001)}`],
    ['tooMany', 'text in tables', table('', row('1节,'.repeat(100_001)))],
    ['tooMany', 'entries', JSON.stringify({ kbList: Array(10_001).fill({}) })],
    ['tooMany', 'sessions', list(['name', 'time'], ...courses(1001))],
    ['tooMany', 'pasted text', 'a\tb\n'.repeat(60_000)],
  ];
  for (const [code, name, page] of pages) {
    test(name, () => assert.throws(() => readPages([page]), { name: 'PageRefused', code }));
  }

  test('a file’s size, before it is decoded', () => {
    assert.throws(() => readSavedFile(new Uint8Array(MAX_PAGE_BYTES + 1)), { code: 'tooLarge' });
  });

  test('but not the largest timetable allowed', () => {
    assert.equal(readPages([list(['name', 'time'], ...courses(1000))]).sessions.length, 1000);
  });
});

const schema = sessionSchema();

/** Whatever the input, the answer is a clear refusal or a timetable that the app can store. */
function assertSound(texts) {
  let result;
  try {
    result = readPages(texts);
  } catch (error) {
    if (error instanceof PageRefused) return;
    throw error;
  }
  for (const session of result.sessions)
    assert.deepEqual(validate(schema, session), { value: { ...session, notes: '' } });
  for (const { name, weeks } of result.unscheduled)
    assert.ok(name.length > 0 && weeks.every((week) => week >= 1 && week <= 25));
  assert.equal(result.kind === 'timetable', result.sessions.length + result.unscheduled.length > 0);
}

const RUNS = Number(process.env.FUZZ_RUNS ?? 150);
const SPLINTERS = [
  '<td>',
  '</td>',
  '<tr>',
  '</tr>',
  '<table>',
  '</table>',
  '<br>',
  '<div>',
  '</div>',
  '<!--',
  '<script>',
  '\0',
  '<td rowspan="3" colspan="2">',
  '<td colspan="-1">',
  '"',
  '(',
  ')',
  '[',
  '{',
  '周',
  '节',
  '0',
  '99',
  '-',
  ',',
  ';',
  '长'.repeat(300),
];

const edit = fc.tuple(fc.nat(), fc.nat(40), fc.constantFrom('', ...SPLINTERS));

const edited = (text, edits) =>
  edits.reduce((page, [at, length, splinter]) => {
    const start = at % (page.length + 1);
    return page.slice(0, start) + splinter + page.slice(start + length);
  }, text);

const oddValue = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom(null, -1, 1.5, 1e9, '', [null], { toString: 1 }),
);

/** The response with its nth value, at any depth, replaced. */
function withValue(response, nth, value) {
  let count = 0;
  JSON.stringify(response, (_, old) => (count++, old));
  let index = 0;
  return JSON.stringify(response, (_, old) => (index++ === nth % count ? value : old));
}

describe('mutated sources never crash a reader or give an invalid session', () => {
  for (const { family, title, sources } of CASES) {
    test(`${family}: ${title}`, () => {
      const mutations = sources.map((source) => {
        if (typeof source === 'string') return fc.array(edit, { maxLength: 4 }).map((edits) => edited(source, edits));
        return fc.tuple(fc.nat(), oddValue).map(([nth, value]) => withValue(source, nth, value));
      });
      fc.assert(fc.property(fc.tuple(...mutations), assertSound), { seed: 8, numRuns: RUNS });
    });
  }
});
