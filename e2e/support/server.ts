import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { ROOT } from '../../scripts/steps.mjs';

/** The real server in a process of its own, serving the web build. */
export async function startServer(env = {}) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'apps/server/src/main.ts'], {
    cwd: ROOT,
    env: { PATH: process.env.PATH, PORT: '0', DATA_DIR: ':memory:', ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const url = await new Promise((resolve, reject) => {
    child.once('exit', (code) => reject(new Error(`The server stopped with code ${code}`)));
    child.stdout.on('data', (text) => {
      const address = /listening on (http:[^\s"]+)/.exec(String(text))?.[1];
      if (address) resolve(address);
    });
  });
  const stop = async () => {
    if (child.kill()) await once(child, 'exit');
  };
  return { url, stop };
}
