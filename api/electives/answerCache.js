import { LRUCache } from 'lru-cache';
import { jsonBytes } from './jsonList.js';
import { PreparedJson } from './PreparedJson.js';

/** Remembers the answers most recently asked for. A key must change whenever its answer does. */
export function answerCache(megabytes) {
  const answers = new LRUCache({ maxSize: megabytes * 2 ** 20, sizeCalculation: (answer) => answer.size });
  return async (key, make) => {
    if (answers.has(key)) return answers.get(key);
    const answer = new PreparedJson(jsonBytes(await make()));
    answers.set(key, answer);
    return answer;
  };
}
