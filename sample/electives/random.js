/** Seeded choices (the Park-Miller generator), so that made-up data is the same on every run. */
export function seededRandom(seed) {
  let state = seed;
  const next = () => (state = (state * 48271) % 2147483647) / 2147483647;
  const below = (count) => Math.floor(next() * count);
  return { next, below, chance: (share) => next() < share, pick: (choices) => choices[below(choices.length)] };
}
