// `npm test` runs everything; `npm test -- api` runs only the named Node folders.
import { filesIn, installIfMissing, runNode } from './setUp.js';

const NODE_FOLDERS = ['domain', 'portal', 'api', 'sample', 'plugins'];
const named = process.argv.slice(2);

await installIfMissing();

const files = (named.length > 0 ? named : NODE_FOLDERS).flatMap(filesIn).filter((file) => file.endsWith('.test.js'));
runNode(['--test', '--test-reporter=spec', ...files]);
if (named.length === 0) runNode(['node_modules/jest/bin/jest.js']);
