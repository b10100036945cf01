import assert from 'node:assert/strict';
import { electiveSchema } from '../../../domain/schemas/elective.js';
import { standInFor } from '../../__tests__/support/standIn.js';
import { checked } from '../../http/errors.js';
import { changeCatalogue } from '../store.js';

export const A_REVIEW = {
  term: '2025-2026-1',
  overall: 4,
  grading: 4,
  workload: 2,
  assessment: 'paper',
  advice: 'Start the final paper early.',
};

/** Stores electives as an import would, with codes E1, E2 and so on unless they name their own. Gives their ids. */
export const importElectives = (db, electives) =>
  changeCatalogue(db, () =>
    electives.map((fields, n) => checked(electiveSchema, { code: `E${n + 1}`, name: `Course ${n + 1}`, ...fields })),
  );

/** A server that holds these electives. `id` is the first one's. */
export async function campusWith(t, electives = [{}]) {
  const api = await standInFor(t);
  const ids = await importElectives(api.db, electives);
  return { api, ids, id: ids[0] };
}

/** The body of an answer that must have succeeded. */
export async function ok(answer) {
  const { status, body } = await answer;
  assert.ok(status < 300, `${status}: ${body.error?.message}`);
  return body;
}

export async function refusal(answer) {
  const { status, body } = await answer;
  return [status, body.error?.code];
}

export const write = (author, id, fields) => ok(author.put(`/electives/${id}/review`, { ...A_REVIEW, ...fields }));

/** Has a new student write each review, in order. Gives the reviews, each with its `author`. */
export async function reviewedBy(api, id, reviews) {
  const written = [];
  for (const fields of reviews) {
    const author = await api.signedIn();
    written.push({ ...(await write(author, id, fields)), author });
  }
  return written;
}

/** Every item of a list, page by page. `path` ends in a query string. */
export async function everyPage(client, path) {
  const items = [];
  let cursor = '';
  while (cursor !== null) {
    const page = await ok(client.get(`${path}&cursor=${cursor}`));
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}
