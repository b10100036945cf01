import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import pLimit from 'p-limit';
import { readingOptions } from '../../domain/catalogue/importOptions.js';
import { ImportRefused } from '../../domain/catalogue/ImportRefused.js';
import { MAX_READING_MEGABYTES, MAX_READING_SECONDS } from '../../domain/catalogue/limits.js';
import { say } from '../../domain/schemas/validate.js';

// Each changed choice in the console asks for a new preview, and their threads must not pile up.
const inTurn = pLimit(2);

async function readOnThread(workerData) {
  const resourceLimits = { maxOldGenerationSizeMb: MAX_READING_MEGABYTES };
  const thread = new Worker(new URL('./readingThread.js', import.meta.url), { workerData, resourceLimits });
  const signal = AbortSignal.timeout(MAX_READING_SECONDS * 1000);
  try {
    const [{ read, refusal }] = await once(thread, 'message', { signal });
    if (refusal) throw new ImportRefused(...refusal);
    return read;
  } catch (error) {
    if (error.code === 'ERR_WORKER_OUT_OF_MEMORY') {
      throw new ImportRefused(say('The server has too little memory for this file. Split it, or save it as CSV'));
    }
    if (!signal.aborted) throw error;
    throw new ImportRefused(say('Reading the file took longer than the limit'), `${MAX_READING_SECONDS} s`);
  } finally {
    thread.terminate();
  }
}

/** A large file takes seconds to read, so a thread does it while the server goes on answering students. */
export const readCatalogueFile = (bytes, options) => inTurn(readOnThread, { bytes, options: readingOptions(options) });
