// A campus-wide `position` showed readers and moderators which reviews were written in one sitting. It now counts
// within a course, and the moderation queue goes by the day.

const QUEUE_INDEX = 'reviews_queue_index';
const HIDDEN_INDEX = 'reviews_hidden_index';

export async function up(db) {
  await db.schema.alterTable('reviews', (table) => {
    table.dropIndex(['attention', 'position']);
    table.dropIndex([], HIDDEN_INDEX);
    table.text('updatedOn').notNullable().defaultTo('');
  });
  await db.raw(`
    update reviews set position = numbered.number, "updatedOn" = substr("updatedAt", 1, 10)
    from (select id, row_number() over (partition by "electiveId" order by position) as number from reviews) numbered
    where numbered.id = reviews.id`);
  await db.schema.alterTable('reviews', (table) => {
    table.index(['attention', 'updatedOn', 'id'], QUEUE_INDEX);
    table.index(['attention', 'updatedOn', 'id'], HIDDEN_INDEX, { predicate: db.whereNotNull('hiddenReason') });
  });
}

export const down = () => Promise.reject(new Error('The campus-wide order of reviews cannot be brought back.'));
