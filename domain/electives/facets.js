import { ascending } from '../timetable/numbers.js';

function mostCommonFirst(values) {
  const counts = new Map();
  for (const value of values.filter(Boolean)) counts.set(value, (counts.get(value) ?? 0) + 1);
  return [...counts.keys()].sort((a, b) => counts.get(b) - counts.get(a));
}

/** The choices that this catalogue gives the filters. */
export const facetsOf = ({ listed }) => ({
  credit: ascending(listed.flatMap(({ elective }) => [elective.credit, elective.creditMax]).filter(Number.isFinite)),
  department: mostCommonFirst(listed.map((row) => row.elective.department)),
  category: mostCommonFirst(listed.map((row) => row.elective.category)),
});
