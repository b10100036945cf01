import { plainNotation } from './spelling.js';

const SEASONS = { 秋: 1, fall: 1, autumn: 1, 春: 2, spring: 2, 夏: 3, summer: 3 };
const HALVES = { 上: 1, 下: 2, 小: 3, 短: 3 };
const SEASON = `(${Object.keys(SEASONS).join('|')})`;
const TWO_YEARS = new RegExp(
  `(20\\d\\d)[-/](?:20)?(\\d\\d)(?!\\d)[ ,_学年度第(-]{0,6}(?:(?:semester|term) ?)?(?:0?([1-3])(?!\\d)|([上下小短])|${SEASON})`,
);
const YEAR_THEN_SEASON = new RegExp(`(20\\d\\d)[ 年-]{0,2}(?:${SEASON}|(fa|sp|su)\\b)`);
const SEASON_THEN_YEAR = new RegExp(`${SEASON}[a-z ,]{0,12}(20\\d\\d)`);
const SHORT_SEASONS = { fa: 1, sp: 2, su: 3 };

const keyOf = (startYear, number) => `${startYear}-${+startYear + 1}-${number}`;

const keyOfSeason = (year, number) => keyOf(number === 1 ? year : year - 1, number);

/** `2025-2026-1` from that, `2025-2026学年第一学期`, `2025年秋季学期` or `Fall 2025`. Null if the text names no term. */
export function parseTermKey(text) {
  const plain = plainNotation(text);
  const [, start, end, number, half, season] = TWO_YEARS.exec(plain) ?? [];
  if (start && (+start + 1) % 100 === +end) return keyOf(start, number ?? HALVES[half] ?? SEASONS[season]);
  const yearFirst = YEAR_THEN_SEASON.exec(plain);
  if (yearFirst) return keyOfSeason(yearFirst[1], SEASONS[yearFirst[2]] ?? SHORT_SEASONS[yearFirst[3]]);
  const seasonFirst = SEASON_THEN_YEAR.exec(plain);
  return seasonFirst && keyOfSeason(seasonFirst[2], SEASONS[seasonFirst[1]]);
}
