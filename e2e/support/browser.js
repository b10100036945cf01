import { existsSync } from 'node:fs';
import path from 'node:path';

export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 1024, height: 768 };

const executablePath = ['chromium', 'chromium-browser', 'google-chrome']
  .flatMap((name) => process.env.PATH.split(path.delimiter).map((folder) => path.join(folder, name)))
  .find((file) => existsSync(file));
if (!executablePath) throw new Error('Chromium was not found on PATH. Install it to run the browser tests.');

export const launchOptions = { executablePath };
