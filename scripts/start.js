import { buildWebIfStale, installIfMissing } from './setUp.js';

await installIfMissing();
buildWebIfStale();

// The server runs in this process, so that stopping `npm start` stops it.
process.argv.splice(2, 0, 'serve', '--sample', ...(process.env.PORT ? ['--port', process.env.PORT] : []));
await import('../api/cli/main.js');
