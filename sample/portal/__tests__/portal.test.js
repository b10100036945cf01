import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readPages } from '../../../portal/readPages.js';
import { sampleTerm } from '../../term.js';
import { bellsAnswer, labsAnswer, timetableAnswer, weeksAnswer } from '../timetable.js';

for (const today of ['2026-10-14', '2027-03-31']) {
  test(`on ${today} the stand-in gives a whole term that reads without loss`, () => {
    const term = sampleTerm(today);
    const read = readPages(
      [timetableAnswer(term), labsAnswer(), bellsAnswer(), weeksAnswer(term)].map((json) => JSON.stringify(json)),
    );

    assert.deepEqual([read.term.key, read.startMonday, read.bells.length], [term.key, term.startMonday, 12]);
    assert.deepEqual(
      new Set(read.sessions.map(({ type }) => type)),
      new Set(['theory', 'lab', 'computer', 'practice']),
    );
    const practice = read.sessions.filter(({ type }) => type === 'practice');
    assert.deepEqual(
      practice.map(({ name, location }) => `${name} ${location}`),
      ['金工实习 车工车间', '金工实习 钳工车间'],
    );
    assert.deepEqual(
      read.unscheduled.map(({ name, weeks }) => [name, weeks]),
      [['认识实习', [18, 19]]],
    );
    assert.equal(read.sessions.find(({ name }) => name === '物理实验').location, '理科楼210');
    assert.deepEqual(read.unread, []);
  });
}
