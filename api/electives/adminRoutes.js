import * as v from 'valibot';
import { createTextIndex, scoreText } from '../../domain/electives/text/textIndex.js';
import { electiveEditSchema, electiveSchema } from '../../domain/schemas/elective.js';
import { notFound } from '../http/errors.js';
import { querySwitch } from '../http/queryFields.js';
import * as shapes from '../http/shapes.js';
import { oncePer } from '../oncePer.js';
import { addElective, editElective } from './editing.js';
import { cursorAfter, searchFields } from './listing.js';

// An elective can have hundreds of offerings.
const MAX_ELECTIVE_BYTES = 2 * 1024 * 1024;

// The students' index leaves out archived courses, so the editor searches one of its own.
const allByCode = oncePer((index) => [...index.rowsById.values()].map((row) => row.elective));
const wordsOfAll = oncePer(createTextIndex);

function matching(index, { q, archived }) {
  const all = allByCode(index);
  const scores = q && scoreText(wordsOfAll(all), q);
  return all.filter(
    (elective, row) => (!scores || scores[row] > 0) && (archived ?? elective.archived) === elective.archived,
  );
}

export function adminElectiveRoutes(db, mirror) {
  const present = ({ searchKeys: _searchKeys, ...elective }) => ({
    ...elective,
    reviewCount: mirror.ratingOf(elective.id).summary.reviewCount,
  });

  async function latest(id) {
    await mirror.catchUp();
    if (!mirror.electives.has(id)) throw notFound('elective');
    return present(mirror.electives.get(id));
  }

  return [
    {
      method: 'get',
      path: '/admin/electives',
      summary: 'Electives by code, archived ones too',
      access: 'admin',
      query: v.object({ ...searchFields, archived: querySwitch }),
      answer: shapes.searchOf(shapes.editedElective),
      async handle({ query }) {
        await mirror.catchUp();
        const found = matching(mirror.index, query);
        const { cursor = 0, limit } = query;
        const items = found.slice(cursor, cursor + limit).map(present);
        return { items, nextCursor: cursorAfter(query, found.length), total: found.length };
      },
    },
    {
      method: 'get',
      path: '/admin/electives/:id',
      summary: 'An elective, with the values that administrators entered',
      access: 'admin',
      answer: shapes.editedElective,
      handle: ({ params }) => latest(params.id),
    },
    {
      method: 'post',
      path: '/admin/electives',
      summary: 'Add an elective',
      access: 'admin',
      body: electiveSchema,
      maxBytes: MAX_ELECTIVE_BYTES,
      status: 201,
      answer: shapes.editedElective,
      handle: async ({ body }) => latest(await addElective(db, body)),
    },
    {
      method: 'patch',
      path: '/admin/electives/:id',
      summary: 'Change or archive an elective',
      access: 'admin',
      body: electiveEditSchema,
      maxBytes: MAX_ELECTIVE_BYTES,
      answer: shapes.editedElective,
      async handle({ params, body }) {
        await editElective(db, params.id, body);
        return latest(params.id);
      },
    },
  ];
}
