import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readdirSync } from 'node:fs';
import { chown, mkdtemp, readFile, rm } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

const run = promisify(execFile);

// Debian keeps the server's programs off the PATH.
const DEBIAN = '/usr/lib/postgresql';
const programs = existsSync(DEBIAN) ? join(DEBIAN, readdirSync(DEBIAN).sort().at(-1), 'bin') : '';

export async function freePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** PostgreSQL refuses to run as root. */
async function clusterUser(): Promise<{ uid?: number; gid?: number }> {
  if (process.getuid?.() !== 0) return {};
  const idOf = async (flag: string) => Number((await run('id', [flag, 'postgres'])).stdout);
  return { uid: await idOf('-u'), gid: await idOf('-g') };
}

/** A throwaway cluster on loopback. `settings` are postgresql.conf values. `stop` also deletes it. */
export async function startPostgres(settings: Record<string, string> = {}) {
  const folder = await mkdtemp(join(tmpdir(), 'farm-postgres-'));
  const user = await clusterUser();
  if (user.uid) await chown(folder, user.uid, user.gid);
  const pg = (program: string, ...args: string[]) =>
    run(join(programs, program), ['-D', join(folder, 'data'), ...args], { ...user, cwd: folder });

  const port = await freePort();
  const all = { port, listen_addresses: '127.0.0.1', unix_socket_directories: folder, ...settings };
  const options = Object.entries(all).map(([name, value]) => `-c ${name}=${value}`);
  const start = () => pg('pg_ctl', 'start', '-l', join(folder, 'log'), '-o', options.join(' '));
  const crash = () => pg('pg_ctl', 'stop', '-m', 'immediate');
  await pg('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  await start();

  let frozen: number[] = [];
  const thaw = () => frozen.splice(0).forEach((pid) => process.kill(pid, 'SIGCONT'));
  /** Stops each of the cluster's processes, and returns `thaw`. */
  async function freeze() {
    const leader = parseInt(await readFile(join(folder, 'data/postmaster.pid'), 'utf8'));
    process.kill(leader, 'SIGSTOP');
    const { stdout } = await run('pgrep', ['-P', String(leader)]);
    frozen = [...stdout.trim().split('\n').map(Number), leader];
    for (const pid of frozen) process.kill(pid, 'SIGSTOP');
    return thaw;
  }
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    crash,
    freeze,
    stop() {
      thaw();
      return crash().finally(() => rm(folder, { recursive: true, force: true }));
    },
  };
}
