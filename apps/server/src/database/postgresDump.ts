import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { OperatorError } from '../operatorError';

async function runClient(program: string, databaseUrl: string, args: string[]): Promise<void> {
  // Other users of the machine can read a command's arguments, so the password goes by the environment.
  const url = new URL(databaseUrl);
  const env = url.password ? { ...process.env, PGPASSWORD: decodeURIComponent(url.password) } : process.env;
  url.password = '';
  try {
    await promisify(execFile)(program, ['--no-password', `--dbname=${url.href}`, ...args], { env });
  } catch (cause) {
    const { stderr } = cause as { stderr?: string };
    throw new OperatorError(
      stderr?.trim() || `Cannot run ${program}. Install PostgreSQL's client programs.`,
      { cause },
    );
  }
}

export function dumpPostgres(databaseUrl: string, dump: string): Promise<void> {
  return runClient('pg_dump', databaseUrl, ['--no-owner', '--no-privileges', `--file=${dump}`]);
}

/** In one transaction with the new epoch, so a failure leaves the database as it was. */
export function loadPostgres(databaseUrl: string, dump: string): Promise<void> {
  return runClient('psql', databaseUrl, [
    ...['--no-psqlrc', '--quiet', '--single-transaction', '--set=ON_ERROR_STOP=1'],
    '--command=set client_min_messages = error; drop schema if exists public, drizzle cascade; create schema public',
    `--file=${dump}`,
    '--command=update public.epochs set epoch = gen_random_uuid()',
  ]);
}
