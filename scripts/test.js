import { filesIn, installIfMissing, runNode } from './setUp.js';

installIfMissing();

const nodeTests = ['domain', 'portal', 'api', 'sample', 'scripts', 'plugins']
  .flatMap(filesIn)
  .filter((file) => file.endsWith('.test.js'));
runNode(['--test', '--test-reporter=spec', ...nodeTests]);
runNode(['node_modules/jest/bin/jest.js']);
