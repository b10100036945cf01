import { buildWebIfStale, installIfMissing, runNode } from './setUp.js';

installIfMissing();
buildWebIfStale();
runNode(['node_modules/@playwright/test/cli.js', 'test', ...process.argv.slice(2)]);
