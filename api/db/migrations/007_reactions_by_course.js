// Each page of reviews asks whether its reader has reacted to that course, which should not take a walk over all
// that they ever voted for.

const READERS = { votes: 'voterId', reports: 'reporterId' };

export async function up(db) {
  for (const [name, reader] of Object.entries(READERS)) {
    await db.schema.alterTable(name, (table) => table.text('courseId').notNullable().defaultTo(''));
    await db(name).update({ courseId: db('reviews').where('id', db.ref('reviewId')).select('electiveId') });
    await db.schema.alterTable(name, (table) => {
      table.dropIndex([reader]);
      table.index([reader, 'courseId']);
    });
  }
}

export async function down(db) {
  for (const [name, reader] of Object.entries(READERS)) {
    await db.schema.alterTable(name, (table) => {
      table.dropIndex([reader, 'courseId']);
      table.index([reader]);
      table.dropColumn('courseId');
    });
  }
}
