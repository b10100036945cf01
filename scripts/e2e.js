import { buildWebIfStale, installIfMissing, runNode } from './setUp.js';

await installIfMissing();
buildWebIfStale();
runNode(['node_modules/@playwright/test/cli.js', 'test', ...process.argv.slice(2)]);
