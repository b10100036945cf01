import { parentPort, workerData } from 'node:worker_threads';
import { ImportRefused } from '../../domain/catalogue/ImportRefused.js';
import { readCourses } from '../../domain/catalogue/readCourses.js';
import { readSheets } from './files/readSheets.js';

const { bytes, options } = workerData;
try {
  const sheets = await readSheets(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length));
  parentPort.postMessage({ read: readCourses(sheets, options) });
} catch (error) {
  if (!(error instanceof ImportRefused)) throw error;
  parentPort.postMessage({ refusal: [error.sentence, error.detail] });
}
