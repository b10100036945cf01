import { LRUCache } from 'lru-cache';
import { JsonAnswer } from './JsonAnswer.js';

/** Remembers the answers most recently asked for. A key must change whenever its answer does. */
export function answerCache(megabytes) {
  const answers = new LRUCache({ maxSize: megabytes * 2 ** 20, sizeCalculation: (answer) => answer.size });
  async function remember(key, make) {
    const answer = new JsonAnswer(await make());
    answers.set(key, answer);
    return answer;
  }
  return (key, make) => answers.get(key) ?? remember(key, make);
}
