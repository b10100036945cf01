import { randomUUID } from 'node:crypto';

const owner = (table, column) => table.text(column).notNullable().references('users.id').onDelete('CASCADE');
const review = (table) => table.text('reviewId').notNullable().references('reviews.id').onDelete('CASCADE');
const elective = (table) => table.text('electiveId').notNullable().references('electives.id');

async function createCatalogue(db) {
  // One row. See electives/revisions.js.
  await db.schema.createTable('revisions', (table) => {
    table.text('epoch').primary();
    table.integer('catalogue').notNullable();
    table.integer('ratings').notNullable();
  });
  await db('revisions').insert({ epoch: randomUUID(), catalogue: 0, ratings: 0 });

  await db.schema.createTable('electives', (table) => {
    table.text('id').primary();
    table.text('code').notNullable().unique();
    for (const column of ['name', 'altName', 'department', 'category', 'description']) table.text(column).notNullable();
    table.double('credit');
    table.double('creditMax');
    table.text('assessment');
    table.boolean('archived').notNullable();
    // JSON, since nothing reads an offering apart from its elective.
    table.text('offerings').notNullable();
    table.text('entered').notNullable();
    table.integer('revision').notNullable().index();
  });

  await db.schema.createTable('ratings', (table) => {
    elective(table).primary();
    for (const sum of ['reviewCount', 'sumOverall', 'sumGrading', 'sumWorkload']) table.integer(sum).notNullable();
    table.text('reportedAssessment');
    table.integer('revision').notNullable().index();
  });
}

async function createReviews(db) {
  await db.schema.createTable('reviews', (table) => {
    table.text('id').primary();
    elective(table);
    // No cascade: deleting an author must go through eraseAuthor, which corrects the ratings.
    table.text('authorId').notNullable().references('users.id');
    for (const column of ['overall', 'grading', 'workload']) table.integer(column).notNullable();
    for (const column of ['term', 'teacher', 'assessment', 'updatedAt']) table.text(column).notNullable();
    // Null while the review is visible.
    table.text('hiddenReason');
    table.integer('helpfulCount').notNullable().defaultTo(0);
    // Its place in the moderation queue. See reviews/moderation.js.
    table.integer('attention').notNullable().defaultTo(0);
    // Orders reviews by date without putting an exact time into cursors.
    table.integer('position').notNullable();
    table.text('advice').notNullable();
    table.unique(['authorId', 'electiveId']);
    table.index(['electiveId', 'helpfulCount', 'position']);
    table.index(['electiveId', 'position']);
    table.index(['attention', 'position']);
    table.index(['attention', 'position'], 'reviews_hidden_index', { predicate: db.whereNotNull('hiddenReason') });
  });

  await db.schema.createTable('votes', (table) => {
    review(table);
    owner(table, 'voterId').index();
    table.primary(['reviewId', 'voterId']);
  });

  await db.schema.createTable('reports', (table) => {
    review(table);
    owner(table, 'reporterId').index();
    table.text('reason').notNullable();
    table.text('note').notNullable();
    table.boolean('open').notNullable();
    table.primary(['reviewId', 'reporterId']);
  });

  // What is left of a hidden review that its author deleted, so that a rewrite starts hidden.
  await db.schema.createTable('hiddenMarks', (table) => {
    owner(table, 'authorId');
    elective(table);
    table.text('hiddenReason').notNullable();
    table.primary(['authorId', 'electiveId']);
  });
}

export async function up(db) {
  await createCatalogue(db);
  await createReviews(db);
}

export async function down(db) {
  for (const table of ['hiddenMarks', 'reports', 'votes', 'reviews', 'ratings', 'electives', 'revisions']) {
    await db.schema.dropTable(table);
  }
}
