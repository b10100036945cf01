import * as v from 'valibot';
import { TIMES_OF_DAY } from '../../domain/electives/meetings.js';
import { SORTS } from '../../domain/electives/order.js';
import { averagesOf } from '../../domain/electives/ratings.js';
import { searchElectives } from '../../domain/electives/search.js';
import { MAX_QUERY_LENGTH } from '../../domain/electives/text/textIndex.js';
import { ASSESSMENTS, MAX_CREDIT, MAX_LENGTHS } from '../../domain/schemas/elective.js';
import { text, wholeNumber } from '../../domain/schemas/fields.js';
import { MAX_SCORE } from '../../domain/schemas/review.js';
import { answerCache } from '../http/answerCache.js';
import { jsonBytes, jsonList } from '../http/jsonList.js';
import { cursorNumber, encodeCursor, pageFields, queryNumber } from '../http/paging.js';
import { querySwitch, repeated, repeatedOrJoined } from '../http/queryFields.js';
import { oncePer } from '../oncePer.js';

const CACHE_MEGABYTES = 48;

const upTo = (most) => queryNumber(v.pipe(v.number(), v.minValue(0), v.maxValue(most)));

/** The fields of a searched list. Its order shifts with every review, so a cursor is an offset. */
export const searchFields = { q: v.optional(text(MAX_QUERY_LENGTH)), ...pageFields(cursorNumber) };

export const cursorAfter = ({ cursor = 0, limit }, total) =>
  cursor + limit < total ? encodeCursor(cursor + limit) : null;

export const listQuery = v.object({
  ...searchFields,
  sort: v.optional(v.picklist(SORTS)),
  minGrading: v.optional(upTo(MAX_SCORE)),
  minOverall: v.optional(upTo(MAX_SCORE)),
  maxWorkload: v.optional(upTo(MAX_SCORE)),
  enoughReviews: querySwitch,
  assessment: repeatedOrJoined(v.picklist(ASSESSMENTS)),
  credit: repeatedOrJoined(upTo(MAX_CREDIT)),
  department: repeated(text(MAX_LENGTHS.department)),
  category: repeated(text(MAX_LENGTHS.category)),
  weekday: repeatedOrJoined(queryNumber(wholeNumber(1, 7))),
  timeOfDay: repeatedOrJoined(v.picklist(TIMES_OF_DAY)),
});

export const presentElective = ({ entered: _entered, searchKeys: _searchKeys, ...elective }, summary) => ({
  ...elective,
  ...summary,
  ...averagesOf(summary),
});

let itemsMade = 0;

// The mirror replaces whatever changes, so an item's number stands for its content.
const itemsOf = oncePer((elective) =>
  oncePer((summary) => ({ number: itemsMade++, bytes: jsonBytes(presentElective(elective, summary)) })),
);

/** Gives a function from a query to its page. Every query is searched, but a page outlives writes to other courses. */
export function listReader(mirror) {
  const cached = answerCache(CACHE_MEGABYTES);
  return (query) => {
    const { items, total } = searchElectives(mirror.index, query, { offset: query.cursor, limit: query.limit });
    const page = items.map(({ elective, summary }) => itemsOf(elective)(summary));
    const nextCursor = cursorAfter(query, total);
    const key = `${page.map((item) => item.number)} ${nextCursor} ${total}`;
    return cached(key, () =>
      jsonList(
        page.map((item) => item.bytes),
        { nextCursor, total },
      ),
    );
  };
}
