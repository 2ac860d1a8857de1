// Loaded with `--import`: kills the process just after it renames something to a path that ends in KILL_AT.
import fs from 'node:fs/promises';
import { syncBuiltinESMExports } from 'node:module';

const { rename } = fs;
fs.rename = async (from, to) => {
  await rename(from, to);
  if (to.endsWith(process.env.KILL_AT)) process.kill(process.pid, 'SIGKILL');
};
syncBuiltinESMExports();
