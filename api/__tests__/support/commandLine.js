import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const MAIN = fileURLToPath(new URL('../../cli/main.js', import.meta.url));

const environment = (env) => ({ ...process.env, DATABASE_URL: '', CAMPUS_ADMIN_PASSWORD: undefined, ...env });

/** A folder that is removed when the test `t` ends. */
export function scratchFolder(t) {
  const folder = mkdtempSync(join(tmpdir(), 'campus-planner-'));
  t.after(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** Runs campus-planner to its end, giving `{ code, stdout, stderr }`. */
export const runCommand = (args, env) =>
  new Promise((resolve) => {
    execFile(process.execPath, [MAIN, ...args], { env: environment(env) }, (error, stdout, stderr) =>
      resolve({ code: error ? error.code : 0, stdout, stderr }),
    );
  });

/** Starts `campus-planner serve` as a process, on a free port. `stop` gives its exit code. */
export async function spawnServer(args, env) {
  const child = spawn(process.execPath, [MAIN, 'serve', '--port', '0', ...args], {
    env: environment(env),
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit').then(([code]) => code);
  const printed = String(await Promise.race([once(child.stdout, 'data'), exited]));
  const url = printed.match(/^Open (\S+)\/$/m)?.[1];
  if (!url) throw new Error(`The server did not start (${printed})`);
  function stop(signal = 'SIGTERM') {
    child.kill(signal);
    return exited;
  }
  return { url, printed, stop };
}
