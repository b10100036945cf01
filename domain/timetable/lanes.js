/**
 * Lays one day's blocks side by side. Each gets a `lane` and the `laneCount` of the group that it overlaps with,
 * so no two blocks cover each other and a lone block keeps the full width. Earlier blocks take the left lane on a tie.
 */
export function assignLanes(blocks) {
  const placed = [];
  let group = [];
  let laneEnds = [];
  const closeGroup = () => {
    placed.push(...group.map((block) => ({ ...block, laneCount: laneEnds.length })));
    group = [];
    laneEnds = [];
  };
  for (const block of [...blocks].sort((a, b) => a.session.startPeriod - b.session.startPeriod)) {
    const isFree = (end) => end < block.session.startPeriod;
    if (laneEnds.every(isFree)) closeGroup();
    const free = laneEnds.findIndex(isFree);
    const lane = free < 0 ? laneEnds.length : free;
    laneEnds[lane] = block.session.endPeriod;
    group.push({ ...block, lane });
  }
  closeGroup();
  return placed;
}
