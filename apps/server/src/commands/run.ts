import { parseArgs } from 'node:util';
import manifest from '../../../../package.json' with { type: 'json' };
import { OperatorError } from '../operatorError';
import { IN_MEMORY, readSettings, refuseUnsafeStandIns } from '../settings';

const USAGE = `Usage:
  farming-community                               serve the API and the web app, in production
  farming-community --try                         serve with stand-ins: code 000000 and a sample forecast
  farming-community --try --open-stand-in         let the 000000 sign-in listen beyond this machine
  farming-community moderator <e-mail> [--remove] make a moderator, or unmake one
  farming-community backup <new folder>           copy the database and photos
  farming-community restore <folder> [--replace]  put a backup back

Settings are environment variables:
  HOST PORT DATA_DIR DATABASE_URL SMTP_URL MAIL_FROM WEATHER_URL WEATHER_MODEL
  PUBLIC_URL PHOTO_LIMIT_MB TRUST_PROXY LOG_LEVEL`;

const flag = { type: 'boolean', default: false } as const;
const options = {
  try: flag,
  'open-stand-in': flag,
  remove: flag,
  replace: flag,
  version: flag,
  help: { ...flag, short: 'h' },
};

function readArguments() {
  try {
    return parseArgs({ options, allowPositionals: true });
  } catch (error) {
    throw new OperatorError(`${(error as Error).message.split('. ')[0]}\n\n${USAGE}`);
  }
}

async function dispatch(installed: boolean): Promise<string | void> {
  const { values, positionals } = readArguments();
  if (values.help) return USAGE;
  if (values.version) return manifest.version;
  // Set before the server's libraries load, since some read it.
  if (installed && !values.try) process.env.NODE_ENV = 'production';
  const settings = readSettings(process.env);

  const [command, target, ...extra] = positionals;
  if (!command) {
    refuseUnsafeStandIns(settings, { openStandIn: values['open-stand-in'] });
    return (await import('./serve')).serve(settings);
  }
  if (!target || extra.length > 0) throw new OperatorError(USAGE);
  if (settings.dataDir === IN_MEMORY && !(command === 'moderator' && settings.databaseUrl))
    throw new OperatorError(`DATA_DIR is ${IN_MEMORY}, which no other command can reach.`);
  switch (command) {
    case 'moderator':
      return (await import('./moderator')).setModerator(settings, target, !values.remove);
    case 'backup':
      return (await import('./backup')).backUp(settings, target);
    case 'restore':
      return (await import('./restore')).restore(settings, target, values);
    default:
      throw new OperatorError(USAGE);
  }
}

/** Runs the command line to its end. The installed command is production unless it is given `--try`. */
export async function run({ installed }: { installed: boolean }): Promise<never> {
  try {
    const outcome = await dispatch(installed);
    if (outcome) console.log(outcome);
    process.exit(0);
  } catch (error) {
    // The system's own message names the file and the cause, such as a folder that may not be written.
    const isForOperator = error instanceof OperatorError || (error instanceof Error && 'syscall' in error);
    console.error(isForOperator ? error.message : error);
    process.exit(1);
  }
}
