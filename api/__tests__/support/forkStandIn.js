// For Jest, whose sandbox cannot load the server: the stand-in in a process of its own.
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';

/** Gives `url`, and `signedIn`, `misbehave`, `behave` and `close` as async functions. Await each before the next. */
export async function forkStandIn() {
  const child = fork(resolve('api/__tests__/support/standInProcess.js'), { execArgv: [] });
  const reply = async () => (await once(child, 'message'))[0];
  const remote =
    (name) =>
    (...input) => {
      child.send({ name, input });
      return reply();
    };
  async function close() {
    child.disconnect();
    await once(child, 'exit');
  }
  const { url } = await reply();
  return { url, signedIn: remote('signedIn'), misbehave: remote('misbehave'), behave: remote('behave'), close };
}
