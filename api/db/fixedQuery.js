import { oncePer } from '../oncePer.js';

/**
 * For the reads that nearly every request makes, where building the SQL takes several times as long as running it.
 * `build(db, ...values)` gives a Knex `select` or `first`. It is called once, with stand-ins for the values, so it must not look
 * at them. The result is a function with the same parameters that runs the query.
 */
export function fixedQuery(build) {
  const standIns = Array.from({ length: build.length - 1 }, (_, number) => `\0${number}`);
  const compiledFor = oncePer((db) => build(db, ...standIns).toSQL());

  return async (db, ...values) => {
    const { client } = db;
    const { sql, method, bindings } = compiledFor(db);
    const filledIn = bindings.map((bound) => (standIns.includes(bound) ? values[standIns.indexOf(bound)] : bound));
    // SQLite answers at once, so there is no turn to wait for, and the pool would double the cost.
    const response = client.settledConnection?.prepare(sql).all(filledIn);
    if (response) return client.processResponse({ method, response });

    const connection = await client.acquireConnection();
    try {
      return client.processResponse(await client.query(connection, { sql, method, bindings: filledIn }));
    } finally {
      await client.releaseConnection(connection);
    }
  };
}
