import { LRUCache } from 'lru-cache';
import { JsonAnswer } from './JsonAnswer.js';

/**
 * Remembers the answers most recently asked for. A key must change whenever its answer does.
 * `packed` fits about four times as many into the room.
 */
export function answerCache(megabytes, { packed = false } = {}) {
  const answers = new LRUCache({ maxSize: megabytes * 2 ** 20, sizeCalculation: (answer) => answer.size });
  async function remember(key, make) {
    const answer = new JsonAnswer(await make());
    if (packed) await answer.pack();
    answers.set(key, answer);
    return answer;
  }
  return (key, make) => answers.get(key) ?? remember(key, make);
}
