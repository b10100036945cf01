import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import fc from 'fast-check';
import { electiveSchema } from '../../../domain/schemas/elective.js';
import { validate } from '../../../domain/schemas/validate.js';
import { runCommand, scratchFolder } from '../../__tests__/support/commandLine.js';
import { standInFor } from '../../__tests__/support/standIn.js';
import { isPostgres } from '../../db/dialect.js';
import { changeCatalogue } from '../../electives/store.js';
import { applyImport } from '../importCatalogue.js';
import { readCatalogueFile } from '../readCatalogueFile.js';
import { csvOf, HEADER, TABLE } from './support/files.js';

const LISTS = ['added', 'changed', 'unchanged', 'kept', 'missing', 'archived', 'refused'];
const REVIEW = {
  term: '2025-2026-1',
  overall: 5,
  grading: 4,
  workload: 2,
  assessment: 'paper',
  advice: 'Visit the gardens.',
};

const countsOf = (report) =>
  Object.fromEntries(LISTS.map((name) => [name, report[name].count]).filter(([, count]) => count));

async function campusWith(t, table) {
  const api = await standInFor(t);
  const admin = await api.signedIn('admin');
  const send = (step, rows, query = '') => admin.post(`/admin/catalogue/${step}?${encodeURI(query)}`, csvOf(rows));
  const importing = async (rows, query) => countsOf((await send('import', rows, query)).body);
  const all = async () => (await api.get('/catalogue')).body.items;
  const elective = async (code) => (await all()).find((one) => one.code === code);
  const store = (fields) => changeCatalogue(api.db, () => [validate(electiveSchema, fields).value]);
  if (table) await importing(table);
  return { api, admin, store, send, importing, all, elective };
}

test('a preview changes nothing, the import does what it showed, and a repeat changes nothing', async (t) => {
  const { send, importing, all } = await campusWith(t);
  const rows = [...TABLE, ['2026-2027-1', '', '无名课']];
  const { body: preview } = await send('preview', rows);
  assert.deepEqual(countsOf(preview), { added: 3, refused: 1 });
  assert.deepEqual([preview.refused.items[0].row, preview.terms], [6, ['2026-2027-1']]);
  assert.deepEqual(await all(), []);
  assert.deepEqual(await importing(rows), { added: 3, refused: 1 });
  const first = await all();
  assert.deepEqual(await importing([HEADER, ...TABLE.slice(1).reverse()]), { unchanged: 3 });
  assert.deepEqual(await all(), first);
});

test('an import changes only the fields and the term that its file has', async (t) => {
  const { importing, elective } = await campusWith(t, TABLE);
  const before = await elective('AR101');
  const update = [
    ['学期', '课程代码', '课程名称', '学分', '开课学院', '教师'],
    ['2026-2027-1', 'ar101', '中国园林艺术', '3', '', '林望舒'],
    ['2026-2027-1', 'ar101', '中国园林艺术', '3', '', '沈知秋,林望舒'],
    ['2026-2027-2', 'ar101', '中国园林艺术', '3', '', '白露'],
  ];
  assert.deepEqual(await importing(update), { changed: 1, missing: 2 });
  const after = await elective('AR101');
  assert.deepEqual([after.id, after.credit, after.department], [before.id, 3, '建筑学院']);
  const inTerm = (term) => after.offerings.filter((offering) => offering.term === term);
  assert.deepEqual([inTerm('2026-2027-1'), inTerm('2026-2027-2').length], [before.offerings, 1]);
  await importing([HEADER, TABLE[1]]);
  assert.deepEqual((await elective('AR101')).offerings.map(({ teacher }) => teacher).sort(), ['林望舒', '白露']);
});

test('offerings with no term give way to those of a named term', async (t) => {
  const termless = TABLE.map((cells) => cells.slice(1));
  const { importing, elective } = await campusWith(t, termless);
  await importing(termless, 'term=2026-2027-2');
  assert.deepEqual(
    (await elective('AR101')).offerings.map(({ term }) => term),
    ['2026-2027-2', '2026-2027-2'],
  );
});

test('what an administrator entered stays until they release it', async (t) => {
  const { admin, importing, elective } = await campusWith(t, TABLE);
  const { id, offerings } = await elective('AR101');
  await admin.patch(`/admin/electives/${id}`, { name: '园林赏析', credit: 4, offerings: offerings.slice(1) });
  const edited = await elective('AR101');
  assert.deepEqual(await importing(TABLE), { unchanged: 3, kept: 1 });
  assert.deepEqual(await elective('AR101'), edited);
  await admin.patch(`/admin/electives/${id}`, { release: ['name'] });
  assert.deepEqual(await importing(TABLE), { changed: 1, unchanged: 2, kept: 1 });
  const { name, credit } = await elective('AR101');
  assert.deepEqual([name, credit], ['中国园林艺术', 4]);
});

test('no run of imports alters a review or a value that an administrator entered', async (t) => {
  const { api, admin, send, elective } = await campusWith(t, TABLE);
  const { id } = await elective('AR101');
  await (await api.signedIn('student')).put(`/electives/${id}/review`, REVIEW);
  const offerings = [{ term: '2026-2027-1', teacher: '白露', timeText: '周五1-2节' }];
  await admin.patch(`/admin/electives/${id}`, { credit: 4, department: '', offerings });
  async function entered() {
    const { credit, creditMax, department, offerings: all } = (await api.get(`/electives/${id}`)).body;
    const reviews = (await api.get(`/electives/${id}/reviews`)).body.items.map(({ advice }) => advice);
    return { credit, creditMax, department, reviews, offerings: all.filter(({ term }) => term === '2026-2027-1') };
  }
  const before = await entered();
  assert.deepEqual([before.credit, before.reviews, before.offerings.length], [4, [REVIEW.advice], 1]);
  const choices = [
    ['2026-2027-1', '2026-2027-2', ''],
    ['AR101', 'ar101', 'AS110'],
    ['园林'],
    [''],
    ['文学院'],
    ['1-2', '5'],
  ];
  const row = fc.tuple(...choices.map((cells) => fc.constantFrom(...cells))).map((cells) => [...cells, '何以宁']);
  for (const [rows, archives] of fc.sample(fc.tuple(fc.array(row, { minLength: 1, maxLength: 3 }), fc.boolean()), {
    seed: 4,
    numRuns: 8,
  })) {
    assert.equal((await send('import', [HEADER, ...rows], `archiveMissing=${archives}`)).status, 200);
    assert.deepEqual(await entered(), before);
  }
});

test('under a small heap, a file past a limit or past the memory is refused with its cause', async (t) => {
  const data = scratchFolder(t);
  const file = join(data, 'courses');
  const files = [
    [`[${'{},'.repeat(2_000_000)}{}]`, /more objects and lists than the limit/],
    [`code,name\n${'A1,Art\n'.repeat(500_000)}`, /more rows than the limit/],
    [`code,name,${'a,'.repeat(50)}\n${`A1,Art,${'ab,'.repeat(50)}\n`.repeat(45_000)}`, /too little memory/],
  ];
  for (const [text, cause] of files) {
    writeFileSync(file, text);
    const { code, stderr } = await runCommand(['catalogue', 'import', file, '--data', data], {
      NODE_OPTIONS: '--max-old-space-size=64',
    });
    assert.match(stderr, cause);
    assert.equal(code, 1);
  }
});

test('archiving is a choice, keeps reviews, and ends when the course is back in the file', async (t) => {
  const { api, importing, elective } = await campusWith(t, TABLE);
  const { id } = await elective('MA201');
  await (await api.signedIn('student')).put(`/electives/${id}/review`, REVIEW);
  assert.deepEqual(await importing(TABLE, 'only=开课类型=公选课'), { unchanged: 2, missing: 1 });
  assert.deepEqual(await importing(TABLE, 'only=开课类型=公选课&archiveMissing=true'), { unchanged: 2, archived: 1 });
  const state = async () => {
    const { archived, reviewCount } = (await api.get(`/electives/${id}`)).body;
    return [archived, reviewCount];
  };
  assert.deepEqual(await state(), [true, 1]);
  await importing(TABLE);
  assert.deepEqual(await state(), [false, 1]);
});

test('neither a refused row nor a file with no courses archives anything', async (t) => {
  const { send, importing, all } = await campusWith(t, TABLE);
  const nameless = TABLE.with(4, TABLE[4].with(2, ''));
  assert.deepEqual(await importing(nameless, 'archiveMissing=true'), { unchanged: 2, refused: 1 });
  const { status, body } = await send('import', TABLE, 'only=开课类型=体育&archiveMissing=true');
  assert.deepEqual([status, body.error.message], [422, 'No row has the chosen value']);
  assert.ok((await all()).every(({ archived }) => !archived));
});

test('a code whose leading zeros a spreadsheet dropped is the same course', async (t) => {
  const fileWith = (code) => [
    ['课程号', '课程名'],
    [code, '园林'],
  ];
  const { importing } = await campusWith(t, fileWith('00130201'));
  assert.deepEqual(await importing(fileWith('130201')), { unchanged: 1 });
});

test('a course whose code is now taken from other cells of its row keeps its id', async (t) => {
  const { store, send, importing, elective } = await campusWith(t);
  const cases = [
    ['Gardens (AR101)', 'Gardens (AR101)', 'AR101', ['Course|Credits', 'Gardens (AR101)|2']],
    ['70412', 'Rocks (GE100)', 'GE100', ['ID|Title', '70412|Rocks (GE100)']],
    ['110', 'Clay', 'Art 110', ['Subject|Course Number|Title', 'Law|110|Torts', 'Art|110|Clay']],
  ];
  for (const [from, name, to, lines] of cases) {
    const [id] = await store({ code: from, name });
    const rows = lines.map((line) => line.split('|'));
    const { body } = await send('import', rows);
    assert.deepEqual(body.changed.items[0].changes[0], { field: 'code', from, to });
    assert.deepEqual([(await elective(to)).id, await elective(from)], [id, undefined]);
    assert.equal((await importing(rows)).unchanged, rows.length - 1);
  }
});

test('a course that an administrator renamed follows its code, unless two courses could claim it', async (t) => {
  const linesOf = (...lines) => lines.map((line) => line.split('|'));
  const before = linesOf('Code|Title', '110|Clay', '0120|Glass', '499|Thesis');
  const { api, admin, importing, all, elective } = await campusWith(t, before);
  for (const { id, name } of await all()) await admin.patch(`/admin/electives/${id}`, { name: `${name} Studio` });
  await admin.post('/admin/electives', { code: '130', name: 'Choir' });
  const { id } = await elective('110');
  await (await api.signedIn('student')).put(`/electives/${id}/review`, REVIEW);
  assert.deepEqual(await importing(linesOf('Code|Title', '120|Glass')), { changed: 1, kept: 1, missing: 3 });
  const after = linesOf('Subject|Number|Title', 'ART|110|Clay', 'ART|130|Wood', 'ART|499|Thesis', 'LAW|499|Thesis');
  assert.deepEqual(await importing(after), { added: 3, changed: 1, kept: 1, missing: 3 });
  const { code, name, reviewCount } = (await api.get(`/electives/${id}`)).body;
  assert.deepEqual([code, name, reviewCount], ['ART 110', 'Clay Studio', 1]);
});

test('neither a shared name nor a code that two courses could claim moves a course', async (t) => {
  const { importing } = await campusWith(t, [
    ['Code', 'Title'],
    ['EN101', 'English'],
    ['499', 'Thesis'],
  ]);
  const rows = ['Subject|Number|Title|Prerequisite', 'EN|102|English|EN101', 'ART|499|Thesis|', 'LAW|499|Thesis|'];
  assert.deepEqual(await importing(rows.map((line) => line.split('|'))), { added: 3, missing: 2 });
});

test('an offering keeps its id when its room is written once in place of once for each meeting', async (t) => {
  const { store, importing, elective } = await campusWith(t);
  const timeText = '另行通知';
  const offerings = [{ teacher: '白露', location: '文楼101;文楼101', timeText }];
  await store({ code: 'AR101', name: '园林', offerings });
  const before = await elective('AR101');
  const rows = [
    ['课程号', '课程名', '教师', '地点', '时间'],
    ['AR101', '园林', '白露', '文楼101', timeText],
  ];
  assert.deepEqual(await importing(rows), { unchanged: 1 });
  assert.deepEqual(await elective('AR101'), before);
});

test('an import that fails near its end saves nothing', async (t) => {
  const { api, all } = await campusWith(t);
  await api.db.raw(
    isPostgres(api.db)
      ? "alter table electives add check (code <> 'C1999')"
      : "create trigger refuse before insert on electives when new.code = 'C1999' begin select raise(abort, 'full'); end",
  );
  const rows = Array.from({ length: 2000 }, (_, n) => [`C${n}`, 'Course']);
  const read = await readCatalogueFile(csvOf([['code', 'name'], ...rows]), {});
  await assert.rejects(applyImport(api.db, read, {}), /insert into/);
  assert.deepEqual([await all(), await api.db('electives')], [[], []]);
});

test('two imports at once add each course once', async (t) => {
  const { importing, all } = await campusWith(t);
  const counts = await Promise.all([importing(TABLE), importing(TABLE)]);
  assert.deepEqual(counts.flatMap(Object.keys).sort(), ['added', 'unchanged']);
  assert.equal((await all()).length, 3);
});

test('the command previews, imports, and says which column it needs', async (t) => {
  const data = scratchFolder(t);
  const file = join(data, 'courses.csv');
  writeFileSync(file, csvOf(TABLE.with(0, HEADER.with(1, '识别'))));
  const run = (...options) => runCommand(['catalogue', 'import', file, '--data', data, ...options]);
  const unmapped = await run();
  assert.equal(unmapped.code, 1);
  assert.match(unmapped.stdout, /Not used: 识别.*--map code=COLUMN/s);
  const { stdout: preview } = await run('--map', 'code=识别', '--dry-run');
  assert.match(preview, /3 courses in 4 rows: 3 added.*\nDry run/);
  assert.ok(preview.includes('AR101 中国园林艺术 | credit 2 | 2 offerings | 林望舒 | Wed periods 10-11 weeks 1-4'));
  assert.match(
    (await run('--map', 'code=识别', '--only', '开课类型=公选课')).stdout,
    /2 courses in 3 of 4 rows: 2 added/,
  );
  assert.match((await run('--map', 'code=识别')).stdout, /1 added, 0 changed, 2 unchanged/);
});
