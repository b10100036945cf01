import { fingerprint } from '../accounts/secrets.js';

/** An express-rate-limit store that every process counts in. Keys are hashed: they hold names and addresses. */
export class SharedCounters {
  #db;
  #windowMs;
  #nextSweep = 0;

  constructor(db, prefix) {
    this.#db = db;
    this.prefix = prefix;
  }

  init({ windowMs }) {
    this.#windowMs = windowMs;
  }

  #stored = (key) => fingerprint(`${this.prefix} ${key}`);

  #row = (key) => this.#db('rateCounters').where('key', this.#stored(key));

  async #sweep(now) {
    if (now < this.#nextSweep) return;
    this.#nextSweep = now + this.#windowMs;
    await this.#db('rateCounters').where('resetsAt', '<=', now).delete();
  }

  async increment(key) {
    const now = Date.now();
    await this.#sweep(now);
    const unlessLapsed = (column, plus) =>
      this.#db.raw('case when :end: <= :now then :fresh: else :kept: + :plus end', {
        end: 'rateCounters.resetsAt',
        fresh: `excluded.${column}`,
        kept: `rateCounters.${column}`,
        now,
        plus,
      });
    const [{ hits, resetsAt }] = await this.#db('rateCounters')
      .insert({ key: this.#stored(key), hits: 1, resetsAt: now + this.#windowMs })
      .onConflict('key')
      .merge({ hits: unlessLapsed('hits', 1), resetsAt: unlessLapsed('resetsAt', 0) })
      .returning(['hits', 'resetsAt']);
    return { totalHits: hits, resetTime: new Date(resetsAt) };
  }

  async decrement(key) {
    await this.#row(key).where('hits', '>', 0).decrement('hits');
  }

  async resetKey(key) {
    await this.#row(key).delete();
  }
}
