import { parseArgs } from 'node:util';
import { buildServer } from './app';
import { openDatabase } from './database/open';
import { OperatorError } from './operatorError';
import { readSettings, refuseUnsafeStandIns } from './settings';

try {
  const { values } = parseArgs({ options: { 'open-stand-in': { type: 'boolean', default: false } } });
  const settings = readSettings(process.env);
  refuseUnsafeStandIns(settings, { openStandIn: values['open-stand-in'] });
  const database = await openDatabase(settings);
  const { app, services } = await buildServer(settings, database);
  const address = await app.listen({ host: settings.host, port: settings.port });
  services.jobs.start();
  console.log(`Farming Community is listening on ${address}`);
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.once(signal, () => void app.close().then(database.close));
} catch (error) {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
}
