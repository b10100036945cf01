// `npm run native` writes android/ and ios/ afresh. Further arguments go to `expo prebuild`.
import fs from 'node:fs';
import path from 'node:path';
import { ROOT, runNode } from './setUp.js';

// Prebuild copies expo, react and react-native into `dependencies`, from where every server would install them.
const manifest = path.join(ROOT, 'package.json');
const original = fs.readFileSync(manifest);
process.on('exit', () => fs.writeFileSync(manifest, original));

runNode(['node_modules/expo/bin/cli', 'prebuild', '--clean', '--no-install', ...process.argv.slice(2)], {
  EXPO_NO_GIT_STATUS: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
});
