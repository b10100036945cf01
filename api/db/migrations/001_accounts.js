// Ids and instants are text in every table, so that both databases compare and return them alike.

export async function up(db) {
  await db.schema.createTable('users', (table) => {
    table.text('id').primary();
    table.text('username').notNullable();
    table.text('usernameKey').notNullable().unique();
    table.text('role').notNullable();
    table.text('passwordHash').notNullable();
    table.text('recoveryHash').notNullable();
    table.boolean('lectureAlerts').notNullable().defaultTo(false);
  });
  await db.schema.createTable('tokens', (table) => {
    table.text('hash').primary();
    table.text('userId').notNullable().references('users.id').onDelete('CASCADE').index();
    table.text('expiresAt').notNullable();
  });
  await db.schema.createTable('invites', (table) => {
    table.text('code').primary();
    table.integer('maxUses').notNullable();
    table.integer('uses').notNullable().defaultTo(0);
    table.text('expiresAt').notNullable();
    table.text('createdAt').notNullable();
  });
  await db.schema.createTable('rateCounters', (table) => {
    table.text('key').primary();
    table.integer('hits').notNullable();
    table.bigInteger('resetsAt').notNullable();
  });
}

export async function down(db) {
  for (const table of ['rateCounters', 'invites', 'tokens', 'users']) await db.schema.dropTable(table);
}
