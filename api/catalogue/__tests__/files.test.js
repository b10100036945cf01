import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import { ImportRefused } from '../../../domain/catalogue/ImportRefused.js';
import * as limits from '../../../domain/catalogue/limits.js';
import { readCourses } from '../../../domain/catalogue/readCourses.js';
import { readSheets } from '../files/readSheets.js';
import { planImport } from '../planImport.js';
import { csvOf, delimited, HEADER, recordsOf, TABLE, workbookOf } from './support/files.js';

const read = async (file) => readCourses(await readSheets(Buffer.from(file)));
const coursesIn = async (file) => (await read(file)).courses.map(({ place, ...course }) => course);
const [, ...BODY] = TABLE;
const RECORDS = recordsOf(TABLE);

const SAME_AS_CLEAN = {
  GBK: iconv.encode(delimited(TABLE), 'gbk'),
  'UTF-16 with tabs': iconv.encode(delimited(TABLE, '\t', '\r\n'), 'utf16'),
  'a byte-order mark': `\ufeff${delimited(TABLE)}`,
  'semicolons and decimal commas': delimited(TABLE, ';').replace('1.5', '1,5'),
  'a sep= line': `sep=|\n${delimited(TABLE, '|')}`,
  'bare carriage returns': delimited(TABLE, ',', '\r'),
  'title rows': csvOf([['课程一览表', '', ''], ['制表: 教务处'], [], ...TABLE]),
  'empty rows and columns': csvOf(TABLE.flatMap((cells) => [['', ...cells, '', ''], [], ['', '']])),
  'padded cells': csvOf(TABLE.map((cells) => cells.map((cell) => ` ${cell}\u00a0`))),
  'a header on each page, and totals': csvOf([HEADER, ...BODY.slice(0, 2), HEADER, ...BODY.slice(2), ['合计', '4']]),
  'codes kept as text': delimited(TABLE).replaceAll('AR101', '"=""AR101"""'),
  JSON: JSON.stringify(RECORDS),
  'wrapped JSON': JSON.stringify({ code: 0, links: [{ next: '' }], data: { total: 4, rows: RECORDS } }),
  'JSON lines': RECORDS.map((record) => JSON.stringify(record)).join('\n'),
  'JSON lists': JSON.stringify(TABLE),
  xlsx: workbookOf({ 课程: TABLE.map((cells) => cells.map((cell) => Number(cell) || cell)) }),
  'xlsx with a chart on a sheet of its own': workbookOf({ 图表: null, 课程: TABLE }),
  'xlsx over several sheets': workbookOf({
    说明: [['请勿修改'], ['教务处']],
    文科: TABLE.slice(0, 3),
    理科: [HEADER, ...BODY.slice(2)],
  }),
  'sheets with their columns in different orders': workbookOf({
    文科: TABLE.slice(0, 3),
    理科: [HEADER.with(6, '主讲教师'), ...BODY.slice(2)].map((cells) => cells.toReversed()),
  }),
  'a term merged down several courses': workbookOf(
    { 课程: TABLE.map((cells, row) => (row > 1 ? cells.with(0, '') : cells)) },
    ['A2:A5'],
  ),
  'a header of two tiers': workbookOf(
    { 课程: [[...HEADER.slice(0, 7), '安排'], [...Array(7).fill(''), ...HEADER.slice(7)], ...BODY] },
    [...[...'ABCDEFG'].map((column) => `${column}1:${column}2`), 'H1:I1'],
  ),
  'merged cells': workbookOf({ 课程: TABLE.with(2, [...Array(6).fill(''), ...TABLE[2].slice(6)]) }),
};

for (const [form, file] of Object.entries(SAME_AS_CLEAN)) {
  test(`a file with ${form} gives the same courses as a clean one`, async () => {
    const clean = await coursesIn(csvOf(TABLE));
    assert.equal(clean.length, 3);
    assert.deepEqual(await coursesIn(file), clean);
    assert.deepEqual((await read(file)).refused, []);
  });
}

test('nested JSON gives an offering for each section', async () => {
  const sections = [
    { instructors: [{ name: 'Ida Marsh' }, { name: 'Tom Reed' }], days: ['M', 'W'], time: '9:00-9:50' },
    { instructors: [{ name: 'Ida Marsh' }], days: ['F'], time: '2-4pm' },
  ];
  const [course] = await coursesIn(JSON.stringify({ GEO100: { title: 'Rocks', dept: { name: 'Earth' }, sections } }));
  assert.deepEqual([course.code, course.name, course.department], ['GEO100', 'Rocks', 'Earth']);
  assert.deepEqual(
    course.offerings.map(({ teacher, meetings }) => [
      teacher,
      meetings.map(({ weekday, start }) => `${weekday} ${start}`),
    ]),
    [
      ['Ida Marsh,Tom Reed', ['1 09:00', '3 09:00']],
      ['Ida Marsh', ['5 14:00']],
    ],
  );
});

test("a JSON section's meetings keep their own weeks, and the wrapper can name the term", async () => {
  const slots = [
    { day: 1, periods: '1-2', weeks: '1-2', room: 'A1' },
    { day: 3, periods: '5-6', weeks: '4' },
  ];
  const file = JSON.stringify({ termName: 'Fall 2026', list: [{ code: 'GEO100', name: 'Rocks', slots }] });
  const [{ offerings }] = await coursesIn(file);
  assert.deepEqual(
    offerings.map(({ term, location, meetings }) => [term, location, meetings.map(Object.values).join(' ')]),
    [['2026-2027-1', 'A1', '1,1,2,1,2 3,5,6,4']],
  );
});

test('each sheet has the term that its own title or name gives', async () => {
  const rows = [
    ['Code', 'Title', 'Teacher'],
    ['GEO100', 'Rocks', 'Ida Marsh'],
  ];
  const [{ offerings }] = await coursesIn(workbookOf({ One: [['Fall 2026'], ...rows], 'Spring 2027': rows }));
  assert.deepEqual(
    offerings.map(({ term }) => term),
    ['2026-2027-1', '2026-2027-2'],
  );
});

test("a workbook's time cells are clock times, and its refusals name the sheet and row", async () => {
  const rows = [
    ['Code', 'Title', 'Day', 'Start', 'End'],
    ['GEO100', 'Rocks', 'Tue', { time: 0.375 }, { time: 11 / 24 }],
    [],
    ['GEO200'],
  ];
  const { courses, refused, skippedSheets } = await read(workbookOf({ Fall: rows, Notes: [['a'], ['b']] }));
  assert.deepEqual(courses[0].offerings[0].meetings, [{ weekday: 2, start: '09:00', end: '11:00', weeks: [] }]);
  assert.deepEqual([refused[0].sheet, refused[0].row, skippedSheets], ['Fall', 4, ['Notes']]);
});

const REFUSED = {
  'an empty file': ['', /is empty/],
  'a header alone': [csvOf([HEADER]), /no rows under a header/],
  'an open quote': ['code,name\nA1,Art\nB2,"Bees\nC3,Clay\n', /quotation mark.*: 3$/],
  'broken JSON': ['[{"code": "A1",', /JSON is not valid/],
  'an old workbook': [Buffer.from('d0cf11e0a1b11ae1', 'hex'), /old \.xls/],
  'a web page named .xls': ['<html><table><tr><td>课程代码', /web page/],
  'a PDF': ['%PDF-1.7\nabc', /not a CSV/],
  'half a workbook': [workbookOf({ 课程: TABLE }).subarray(0, 400), /not a readable \.xlsx/],
  'too many bytes': [Buffer.alloc(limits.bytesIn(limits.MAX_FILE_MEGABYTES) + 1), /larger than the limit: 20 MB/],
  'too many rows': ['a,b\n'.repeat(limits.MAX_ROWS + 1), /more rows/],
  'too many columns': ['a,'.repeat(limits.MAX_COLUMNS + 1), /more columns/],
  'a long cell merged down many rows': [
    `code,name,teacher\nA1,${'a'.repeat(60_000)},x\n${',,x\n'.repeat(1000)}`,
    /more characters/,
  ],
  'unclosed tags': [workbookOf({ a: '<c '.repeat(1_000_000) }), /not a readable/],
  'deep records': [`[${'{"a":'.repeat(5000)}1${'}'.repeat(5000)}]`, /nested deeper/],
  'too many objects': [`[${'{},'.repeat(limits.MAX_JSON_CONTAINERS)}{}]`, /more objects/],
  'a far-off cell': [workbookOf({ a: '<row r="40000"><c r="XFD40000"><v>1</v></c></row>' }), /more columns/],
  'a far-off cell, spelled with entities': [
    workbookOf({ a: '<row><c r="&#88;FD40000"><v>1</v></c></row>' }),
    /not a readable/,
  ],
  'a row past the end of any sheet': [workbookOf({ a: '<row r="4000000000"/>' }), /not a readable/],
};

for (const [fault, [file, message]] of Object.entries(REFUSED)) {
  test(`${fault} is refused with its cause`, () => assert.rejects(read(file), message));
}

test('a workbook that unpacks past the limit is refused', async () => {
  const file = workbookOf({ a: ' '.repeat(limits.bytesIn(limits.MAX_UNPACKED_MEGABYTES)) });
  await assert.rejects(read(file), /unpacks to more than the limit/);
});

const SPLINTERS = [...',;"\n\r\t\0{}[]<>:-=&', '周', '节', '99', '1e9', '__proto__', '&#0;', '\\ud800', 'PK'];
const mutation = fc.record({ at: fc.nat(), cut: fc.nat(12), put: fc.constantFrom('', ...SPLINTERS) });

function mutate(file, mutations) {
  return mutations.reduce((bytes, { at, cut, put }) => {
    const from = at % bytes.length;
    return Buffer.concat([bytes.subarray(0, from), Buffer.from(put), bytes.subarray(from + cut)]);
  }, Buffer.from(file));
}

test('a mutated file is refused, or gives courses that can be saved and that a second import leaves alone', async () => {
  const english = 'Subject,Number,Title,Credits,Days,Start,End\nGEO,100,Rocks,1 TO 4 hours.,MWF,9:00 AM,9:50 AM\n';
  const seeds = [csvOf(TABLE), english, SAME_AS_CLEAN.GBK, SAME_AS_CLEAN['wrapped JSON'], SAME_AS_CLEAN.xlsx];
  let readable = 0;
  const property = fc.asyncProperty(
    fc.constantFrom(...seeds),
    fc.array(mutation, { maxLength: 6 }),
    async (seed, edits) => {
      const result = await read(mutate(seed, edits)).catch((error) => assert.ok(error instanceof ImportRefused, error));
      if (!result) return;
      readable += 1;
      const { toSave } = planImport([], result, {});
      assert.equal(toSave.length, result.courses.length);
      const stored = toSave.map((elective, id) => ({ ...elective, id, entered: [] }));
      assert.deepEqual(planImport(stored, result, { archiveMissing: true }).toSave, []);
    },
  );
  await fc.assert(property, { seed: 4, numRuns: 800 });
  assert.ok(readable > 300);
});
