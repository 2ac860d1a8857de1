import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const MAIN = ['--import', 'tsx', fileURLToPath(new URL('../src/main.ts', import.meta.url))];

/** The server's command in a process of its own, with no settings but `env`. `program` is what Node runs. */
export function launch(env: Record<string, string>, args: string[] = [], program = MAIN) {
  const { PATH, TMPDIR } = process.env;
  const child = spawn(process.execPath, [...program, ...args], { env: { PATH, TMPDIR, PORT: '0', ...env } });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
  const ended = once(child, 'close').then(([code]) => ({ code, output }));
  return {
    child,
    ended,
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return ended;
    },
    listening: () =>
      new Promise<string>((resolve, reject) => {
        child.stdout.on('data', function look() {
          const address = /listening (?:on|at) (http:[^\s"]+)/.exec(output)?.[1];
          if (!address) return;
          child.stdout.off('data', look);
          resolve(address);
        });
        void ended.then(() => reject(new Error(`The server did not start:\n${output}`)));
      }),
  };
}

export async function startProcess(env: Record<string, string>, program = MAIN) {
  const server = launch(env, [], program);
  return { ...server, url: await server.listening() };
}

export async function callAt(url: string, token: string | undefined, method: string, path: string, body?) {
  const isJson = body !== undefined && !(body instanceof FormData);
  const reply = await fetch(url + path, {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(isJson && { 'content-type': 'application/json' }),
    },
    body: isJson ? JSON.stringify(body) : body,
  });
  const gaveJson = reply.headers.get('content-type')?.includes('json');
  return {
    status: reply.status,
    body: gaveJson ? await reply.json() : Buffer.from(await reply.arrayBuffer()),
  };
}

export async function standInToken(url: string, email: string): Promise<string> {
  return (await callAt(url, undefined, 'POST', '/auth/verify', { email, code: '000000' })).body.token;
}
