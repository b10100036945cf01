import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { parseWeeks } from '../../notation/weeks.js';
import { conflict, sharePeriods } from '../conflicts.js';
import { assignLanes } from '../lanes.js';
import { range, summariseWeeks } from '../numbers.js';
import { anySession, SEEDED } from './builders.js';

const meetingsOf = ({ weekday, weeks, startPeriod, endPeriod }) =>
  weeks.flatMap((week) => range(startPeriod, endPeriod).map((period) => `${week} ${weekday} ${period}`));

test('two sessions conflict exactly when they share a meeting', () => {
  fc.assert(
    fc.property(anySession, anySession, (a, b) => {
      assert.equal(
        conflict(a, b),
        meetingsOf(a).some((meeting) => meetingsOf(b).includes(meeting)),
      );
    }),
    { ...SEEDED, numRuns: 1000 },
  );
});

test('no block covers another, and a lone block keeps the full width', () => {
  fc.assert(
    fc.property(fc.array(anySession, { maxLength: 8 }), (sessions) => {
      const blocks = assignLanes(sessions.map((session) => ({ session })));
      assert.equal(blocks.length, sessions.length);
      for (const block of blocks) {
        const beside = blocks.filter((other) => other !== block && sharePeriods(block.session, other.session));
        assert.ok(block.lane < block.laneCount);
        assert.equal(block.laneCount === 1, beside.length === 0);
        assert.ok(beside.every(({ lane, laneCount }) => lane !== block.lane && laneCount === block.laneCount));
      }
    }),
    SEEDED,
  );
});

test('weeks read back from their summary', () => {
  assert.deepEqual(summariseWeeks([1, 2, 3, 5]), { text: '1-3,5' });
  assert.deepEqual(summariseWeeks([2, 4, 6]), { text: '2-6', parity: 'even' });
  fc.assert(
    fc.property(anySession, ({ weeks }) => {
      const { text, parity = '' } = summariseWeeks(weeks);
      assert.deepEqual(parseWeeks(`${text} ${parity}`), weeks);
    }),
    SEEDED,
  );
});
