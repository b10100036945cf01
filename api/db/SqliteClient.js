import BetterSqliteClient from 'knex/lib/dialects/better-sqlite3/index.js';
import SqliteTransaction from 'knex/lib/dialects/sqlite3/execution/sqlite-transaction.js';
import { LRUCache } from 'lru-cache';

const REUSABLE = /^(select|insert|update|delete) /i;
const LONGEST_REUSED = 2000;

// A plain BEGIN fails at its first write if the command line wrote meanwhile. This one waits its turn instead.
class ImmediateTransaction extends SqliteTransaction {
  begin(connection) {
    return this.query(connection, 'BEGIN IMMEDIATE;');
  }
}

// SQLite plans around the value of a bare `limit ?`, and so compiles the statement again each time it is bound.
const withOpaqueLimit = (sql) => sql.replace(/ limit \?$/, ' limit ? + 0');

// Knex compiles a statement anew for each query, which takes longer than running most of ours.
function reuseStatements(connection) {
  const prepare = connection.prepare.bind(connection);
  const statements = new LRUCache({ max: 300, memoMethod: (sql) => prepare(withOpaqueLimit(sql)) });
  connection.prepare = (sql) =>
    sql.length < LONGEST_REUSED && REUSABLE.test(sql) ? statements.memo(sql) : prepare(sql);
}

/** Knex's SQLite client, set up for a server. */
export class SqliteClient extends BetterSqliteClient {
  /** The pool's one connection, if a read on it right now would see only what is committed. */
  get settledConnection() {
    return this.lastConnection?.open && !this.lastConnection.inTransaction ? this.lastConnection : undefined;
  }

  transaction(...options) {
    return new ImmediateTransaction(this, ...options);
  }

  async acquireRawConnection() {
    const connection = await super.acquireRawConnection();
    connection.pragma('journal_mode = WAL');
    // An acknowledged write survives a power cut, and a deleted account cannot be read back from free pages.
    connection.pragma('synchronous = FULL');
    connection.pragma('secure_delete = ON');
    connection.pragma('foreign_keys = ON');
    // A course's reviews are scattered over the file, and mapping it spares a system call for each page.
    connection.pragma('mmap_size = 268435456');
    reuseStatements(connection);
    this.lastConnection = connection;
    return connection;
  }
}
