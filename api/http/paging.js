// A list is `{ items, nextCursor }`. A cursor is opaque to callers.
import * as v from 'valibot';
import { text, wholeNumber } from '../../domain/schemas/fields.js';

const USUAL_PAGE = 20;
const LARGEST_PAGE = 100;

/** A number in a query string, under a number's rules. */
export const queryNumber = (rules) => v.pipe(v.string(), v.trim(), v.nonEmpty(), v.transform(Number), rules);

export const cursorText = text(64);
export const cursorNumber = wholeNumber(0, 2 ** 31 - 1);

export const encodeCursor = (position) => Buffer.from(JSON.stringify(position)).toString('base64url');

function decodeCursor(cursor) {
  try {
    return JSON.parse(Buffer.from(cursor, 'base64url').toString());
  } catch {
    return cursor;
  }
}

/** Fields for a list's query schema. `position` is the schema of what its cursors hold, and `cursor` comes decoded. */
export const pageFields = (position = v.strictTuple([cursorText, cursorText])) => ({
  limit: v.optional(queryNumber(wholeNumber(1, LARGEST_PAGE)), String(USUAL_PAGE)),
  cursor: v.optional(v.pipe(v.string(), v.transform(decodeCursor), position)),
});

/**
 * Narrows a Knex query to one page in the order of `columns`, which together must be unique, and one row more.
 * Paging by the last row's values keeps its place when rows are added meanwhile.
 */
export function narrowToPage(query, { limit, cursor }, { columns, order = 'desc' }) {
  if (cursor) {
    const marks = (mark) => columns.map(() => mark).join(', ');
    query.whereRaw(`(${marks('??')}) ${order === 'desc' ? '<' : '>'} (${marks('?')})`, [...columns, ...cursor]);
  }
  return query.orderBy(columns.map((column) => ({ column, order }))).limit(limit + 1);
}

/** The list that the rows of a narrowed query make. */
export function asPage(rows, { limit }, { columns, present = (row) => row }) {
  const position = (row) => columns.map((column) => row[column.split('.').at(-1)]);
  return {
    items: rows.slice(0, limit).map(present),
    nextCursor: rows.length > limit ? encodeCursor(position(rows[limit - 1])) : null,
  };
}

export const pageOf = async (query, page, options) => asPage(await narrowToPage(query, page, options), page, options);
