import { randomLcg } from 'd3-random';

/** Seeded choices, so that made-up data is the same on every run. */
export function seededRandom(seed) {
  const next = randomLcg(seed);
  const below = (count) => Math.floor(next() * count);
  return { next, below, chance: (share) => next() < share, pick: (choices) => choices[below(choices.length)] };
}
