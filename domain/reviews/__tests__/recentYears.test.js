import assert from 'node:assert/strict';
import { test } from 'node:test';
import { recentYears } from '../recentYears.js';

const latestTermOn = (today) => recentYears(today)[0].terms.at(-1);

test('a term can be reviewed from when it begins, and January still belongs to the autumn', () => {
  assert.equal(latestTermOn('2026-09-07'), '2026-2027-1');
  assert.equal(latestTermOn('2027-01-20'), '2026-2027-1');
  assert.equal(latestTermOn('2027-03-01'), '2026-2027-2');
  assert.equal(latestTermOn('2027-07-20'), '2026-2027-3');
  assert.equal(latestTermOn('2027-08-24'), '2027-2028-1');
});

test('earlier years are whole, back to the start of a long degree', () => {
  const years = recentYears('2026-10-01');
  assert.deepEqual(years[1], { year: '2025-2026', terms: ['2025-2026-1', '2025-2026-2', '2025-2026-3'] });
  assert.equal(years.at(-1).year, '2020-2021');
});
