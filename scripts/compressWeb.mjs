// Puts a Brotli copy beside each large file of the web build. It is too slow to make for each request.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress } from 'node:zlib';
import { MOBILE } from './steps.mjs';

const build = join(MOBILE, 'dist');
const compress = async (file) =>
  writeFile(`${file}.br`, await promisify(brotliCompress)(await readFile(file)));

const names = await readdir(build, { recursive: true });
await Promise.all(
  names.filter((name) => /\.(js|css|ttf|ico)$/.test(name)).map((name) => compress(join(build, name))),
);
