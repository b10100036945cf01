import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import { timetableAnswer } from '../../../sample/portal/timetable.js';
import { MAX_PAGE_BYTES } from '../../limits.js';
import { campusPortal, typedPortal } from '../hosts.js';
import { createImportSession, OPENING_MS, SILENCE_MS } from '../importSession.js';

const PORTAL = 'https://jw.example.edu';
const answer = timetableAnswer({ key: '2026-2027-1' });
const TIMETABLE = JSON.stringify(answer);
const EMPTY = JSON.stringify({ ...answer, kbList: [], sjkList: [] });

function visit(portal = campusPortal({ url: PORTAL, hosts: ['cas.example.edu'] })) {
  const seen = { outcomes: [] };
  const session = createImportSession({
    portal,
    runId: 'run-1',
    onChange: (state) => (seen.state = state),
    onRead: (result) => seen.outcomes.push(result),
    onFail: (code) => seen.outcomes.push(code),
  });
  const post = (message, { from = PORTAL, runId = 'run-1' } = {}) =>
    session.receive(from, JSON.stringify({ runId, ...message }));
  function handOver(source, pages, sender) {
    for (const page of pages) post(page.base64 ? { type: 'bytes', ...page } : { type: 'html', html: page }, sender);
    post({ type: 'end', source, labsMissing: false }, sender);
  }
  return { session, seen, post, handOver };
}

beforeEach((t) => t.mock.timers.enable({ apis: ['setTimeout'] }));

test('a timetable ends the visit once, in UTF-8 or GBK', () => {
  for (const charset of ['utf8', 'gbk']) {
    const { seen, handOver, session } = visit();
    handOver('route', [{ base64: iconv.encode(TIMETABLE, charset).toString('base64') }]);
    handOver('route', [TIMETABLE]);
    session.fail('unreachable');
    assert.equal(seen.outcomes.length, 1);
    assert.ok(
      seen.outcomes[0].sessions.some(({ name }) => name === '线性代数'),
      charset,
    );
  }
});

test('a message counts only from a portal host, for the running import', () => {
  const { seen, handOver } = visit();
  const strangers = ['https://ads.test', `${PORTAL}.ads.test`, 'http://jw.example.edu', 'null', 'about:blank', ''];
  for (const from of strangers) handOver('route', [TIMETABLE], { from });
  handOver('route', [TIMETABLE], { runId: 'run-0' });
  assert.deepEqual(seen.outcomes, []);

  handOver('route', [TIMETABLE], { from: `${PORTAL}/whole/address?as=iOS` });
  assert.equal(seen.outcomes.length, 1);
});

test('a message counts only in the expected shape', () => {
  const { seen, post, session } = visit();
  const before = seen.state;
  post({ type: 'phase', phase: 'signIn', password: 'extra field' });
  post({ type: 'phase', phase: 'done' });
  post({ type: 'notice', code: 'Call this number' });
  post({ type: 'constructor' });
  post({ type: 'end', source: 'asked' });
  session.receive(PORTAL, '{"runId":"run-1",');
  fc.assert(
    fc.property(fc.anything(), fc.dictionary(fc.string(), fc.jsonValue()), (data, fields) => {
      session.receive(PORTAL, data);
      post({ type: 'phase', ...fields });
    }),
    { seed: 3, numRuns: 200 },
  );
  assert.equal(seen.state, before);
  assert.deepEqual(seen.outcomes, []);
});

test('nothing is heard or kept after leaving', () => {
  const { seen, post, session } = visit();
  post({ type: 'html', html: TIMETABLE });
  session.close();
  post({ type: 'end', source: 'asked', labsMissing: false });
  assert.deepEqual(seen.outcomes, []);
});

test('a page that was read is gone from the next reading', () => {
  const { seen, handOver } = visit();
  handOver('seen', [EMPTY]);
  handOver('asked', ['<p>News</p>']);
  assert.deepEqual(seen.outcomes, []);
  assert.equal(seen.state.notice, 'notATimetable');
});

test('an empty term keeps the portal open, until the student asks for that page', () => {
  const { seen, handOver } = visit();
  handOver('route', [EMPTY]);
  assert.equal(seen.state.notice, 'emptyTerm');
  handOver('asked', [EMPTY]);
  assert.equal(seen.outcomes[0].kind, 'empty');
});

test('a home page’s view of one week is not taken for the term', () => {
  const { seen, handOver } = visit();
  const thisWeek = JSON.stringify({ ...answer, kbList: answer.kbList.map((row) => ({ ...row, zcd: '4周' })) });
  handOver('seen', [thisWeek]);
  assert.deepEqual([seen.state.notice, seen.outcomes], ['oneWeek', []]);
  handOver('asked', [thisWeek]);
  assert.equal(seen.outcomes[0].kind, 'timetable');
});

test('oversized and absurd pages are refused by name', () => {
  const refusals = [
    ['tooLarge', ['x'.repeat(MAX_PAGE_BYTES + 1)]],
    ['tooLarge', Array(100).fill('<p>frame</p>')],
    ['tooDeep', ['<div>'.repeat(5000)]],
  ];
  for (const [code, pages] of refusals) {
    const { seen, handOver } = visit();
    handOver('seen', pages);
    assert.equal(seen.state.notice, code);
    handOver('asked', pages);
    assert.deepEqual(seen.outcomes, [code]);
  }
});

test('code in a course name stays text', () => {
  const { seen, handOver } = visit();
  const kcmc = '"; drop table x; {{name}} ${1}';
  handOver('route', [JSON.stringify({ ...answer, kbList: [{ ...answer.kbList[0], kcmc }] })]);
  assert.equal(seen.outcomes[0].sessions[0].name, kcmc);
});

test('the view stays on the campus’s hosts, and the student cannot add to them', () => {
  const { seen, session, post } = visit();
  post({ type: 'phase', phase: 'signIn' });
  assert.equal(session.mayLoad('https://cas.example.edu/login'), true);
  assert.equal(session.mayLoad('weixin://open'), false);
  assert.equal(seen.state.gate, null);

  assert.equal(session.mayLoad('https://other.test/'), false);
  assert.deepEqual(seen.state.gate, { verdict: 'foreign', host: 'other.test', strayed: false });
  assert.equal(session.confirmHost(), null);
  session.stayHere();
  assert.equal(seen.state.gate, null);
  assert.equal(seen.state.place.host, 'jw.example.edu');
  assert.equal(session.mayLoad('https://other.test/'), false);
});

test('a frame may come from another encrypted host, unasked', () => {
  const { seen, session } = visit();
  assert.equal(session.mayLoad('https://captcha.test/', { inFrame: true }), true);
  assert.equal(session.mayLoad('http://captcha.test/', { inFrame: true }), false);
  assert.equal(seen.state.gate, null);
});

test('with a typed address, each further host waits for the student', (t) => {
  const { seen, session } = visit(typedPortal({ url: PORTAL, hosts: [] }));
  const signIn = 'https://cas.example.edu/login?service=jw';
  assert.equal(session.mayLoad(signIn), false);
  t.mock.timers.tick(OPENING_MS * 2);
  assert.equal(session.confirmHost(), 'cas.example.edu');
  assert.equal(seen.state.address, signIn);
  assert.equal(session.mayLoad(signIn), true);
  assert.deepEqual(seen.outcomes, []);
});

test('a page that slipped past the check is shown by name and ends the visit', () => {
  const { seen, session, handOver } = visit();
  session.arrived('https://other.test/posted');
  session.arrived(PORTAL);
  assert.equal(seen.state.gate.strayed, true);
  assert.equal(seen.state.place.host, 'other.test');
  handOver('route', [TIMETABLE]);
  session.stayHere();
  assert.deepEqual(seen.outcomes, ['strayed']);
});

test('the portal is timed, the student is not', (t) => {
  const silent = visit();
  const { seen, post } = visit();
  post({ type: 'phase', phase: 'signIn' });
  t.mock.timers.tick(OPENING_MS + SILENCE_MS);
  assert.deepEqual(silent.seen.outcomes, ['timeout']);
  assert.equal(seen.state.phase, 'signIn');

  post({ type: 'phase', phase: 'fetching' });
  t.mock.timers.tick(SILENCE_MS - 1);
  post({ type: 'step', step: 'labs' });
  t.mock.timers.tick(SILENCE_MS - 1);
  assert.equal(seen.state.phase, 'fetching');
  t.mock.timers.tick(1);
  assert.deepEqual([seen.state.phase, seen.state.notice, seen.outcomes], ['browsing', 'noAnswer', []]);
});
