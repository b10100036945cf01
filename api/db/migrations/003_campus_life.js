export async function up(db) {
  await db.schema.createTable('articles', (table) => {
    table.text('id').primary();
    for (const column of ['category', 'title', 'body', 'source', 'imageKeys', 'status', 'createdAt']) {
      table.text(column).notNullable();
    }
    table.text('publishedAt');
    table.index(['status', 'publishedAt', 'id']);
    table.index(['status', 'category', 'publishedAt', 'id']);
    table.index(['createdAt', 'id']);
  });
  // Outlives a deleted article, so that devices still learn to drop their copy.
  await db.schema.createTable('withdrawals', (table) => {
    table.text('id').primary();
    table.text('withdrawnAt').notNullable();
  });
  // In the database, so that every process serves an image and one backup holds everything.
  await db.schema.createTable('media', (table) => {
    table.text('imageKey').primary();
    table.binary('bytes').notNullable();
  });
  await db.schema.createTable('shifts', (table) => {
    table.text('id').primary();
    table.text('fromDate').notNullable();
    table.text('toDate');
    table.text('note').notNullable();
    table.boolean('withdrawn').notNullable();
    table.text('updatedAt').notNullable();
  });
  // An ended share keeps only its code, to answer 410 with.
  await db.schema.createTable('shares', (table) => {
    table.text('code').primary();
    table.text('ownerId').references('users.id').index();
    table.text('semesterId');
    table.text('updatedAt');
    table.text('timetable');
  });
  await db.schema.createTable('subscriptions', (table) => {
    table.text('id').primary();
    table.text('subscriberId').notNullable().references('users.id').onDelete('CASCADE');
    table.text('code').notNullable().references('shares.code').index();
    table.text('lastSyncedAt').notNullable();
    table.unique(['subscriberId', 'code']);
  });
  await db.schema.createTable('feedback', (table) => {
    table.text('id').primary();
    table.text('userId').notNullable().references('users.id').onDelete('CASCADE').index();
    for (const column of ['text', 'status', 'createdAt']) table.text(column).notNullable();
    table.index(['createdAt', 'id']);
  });
}

export async function down(db) {
  for (const table of ['feedback', 'subscriptions', 'shares', 'shifts', 'media', 'withdrawals', 'articles']) {
    await db.schema.dropTable(table);
  }
}
