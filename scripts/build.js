// Also npm's `prepare` step, which is how a tarball or an install from git gets the web app.
import { buildWebIfStale } from './setUp.js';

if (!process.env.CAMPUS_SKIP_BUILD) buildWebIfStale();
