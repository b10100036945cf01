import { eraseAuthor } from '../reviews/eraseAuthor.js';
import { endShares } from '../shares/queries.js';

/** Removes all that an account made, or nothing. Tokens, feedback and subscriptions go with its row. */
export const deleteAccount = (db, userId) =>
  db.transaction(async (trx) => {
    // Holding the row makes the account's other writes finish first, or fail afterwards.
    await trx('users').where({ id: userId }).forUpdate().first('id');
    await eraseAuthor(trx, userId);
    await endShares(trx, { ownerId: userId });
    await trx('users').where({ id: userId }).delete();
  });
