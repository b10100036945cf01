import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';

const MAIN = path.join(import.meta.dirname, '../main.js');
const folder = mkdtempSync(path.join(os.tmpdir(), 'read-page-'));
after(() => rmSync(folder, { recursive: true }));

const run = (...args) => spawnSync(process.execPath, [MAIN, 'read-page', ...args], { encoding: 'utf8' });

function readPage(content, ...flags) {
  const file = path.join(folder, 'page.html');
  writeFileSync(file, content);
  return run(file, ...flags);
}

const TABLE = 'name\tweekday\tperiods\tweeks\nOptics\u001b[2J\tTue\t3-4\t1-5 odd\nCamp\t\t\t9\nAlgebra\t?\t1\t1\n';

test('lists sessions, unscheduled courses and unread entries, with no control characters', () => {
  const { status, stdout } = readPage(TABLE);
  assert.equal(status, 0);
  assert.match(stdout, /Sessions \(1\)\n {2}Tue 3-4 +Optics \[2J +\(theory\) +weeks 1-5 odd/);
  assert.match(stdout, /Unscheduled \(1\)\n {2}Camp/);
  assert.match(stdout, /Could not be read \(1\)\n {2}Algebra/);
});

test('--json gives the result itself', () => {
  const { kind, sessions, unread } = JSON.parse(readPage(TABLE, '--json').stdout);
  assert.deepEqual([kind, sessions[0].weeks, unread.length], ['timetable', [1, 3, 5], 1]);
});

test('a sign-in page exits 1 and says what to do', () => {
  const { status, stdout } = readPage('<form><input type="password"></form>');
  assert.equal(status, 1);
  assert.match(stdout, /sign-in page/);
});

test('a refusal, a missing file and a folder each name their cause', () => {
  const runs = [readPage('<div>'.repeat(600)), run(path.join(folder, 'missing.html')), run(folder)];
  [/nested too deeply/, /no file at/, /is a folder/].forEach((cause, index) => {
    assert.equal(runs[index].status, 1);
    assert.match(runs[index].stderr, cause);
  });
});
