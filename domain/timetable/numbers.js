// Sets of weeks or periods, held as ascending arrays.

export const range = (first, last) => Array.from({ length: Math.max(0, last - first + 1) }, (_, i) => first + i);

export const ascending = (numbers) => [...new Set(numbers)].sort((a, b) => a - b);

/** 0 for none. Unlike a spread into `Math.max`, it takes a list of any length. */
export const highest = (numbers) => numbers.reduce((most, number) => Math.max(most, number), 0);

/** [1, 2, 3, 5] gives [[1, 3], [5, 5]]. */
export function runsOf(numbers, step = 1) {
  const runs = [];
  for (const number of ascending(numbers)) {
    const run = runs.at(-1);
    if (run && run[1] + step === number) run[1] = number;
    else runs.push([number, number]);
  }
  return runs;
}

export const formatRun = (first, last) => (first === last ? `${first}` : `${first}-${last}`);

/** `{ text: '1-8,10' }`, or `{ text: '1-15', parity: 'odd' }` for three or more alternate weeks. */
export function summariseWeeks(weeks) {
  const alternate = runsOf(weeks, 2);
  if (weeks.length > 2 && alternate.length === 1) {
    return { text: formatRun(...alternate[0]), parity: alternate[0][0] % 2 ? 'odd' : 'even' };
  }
  const runs = runsOf(weeks).map((run) => formatRun(...run));
  return { text: runs.join(',') };
}
