import fs from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { syncBuiltinESMExports } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { aPlot } from '../../../../packages/domain/test/builders';
import { aPicture, photoForm } from '../../test/pictures';
import { startTestServer } from '../../test/server';
import { openEmbedded } from './embedded';

const folder = await mkdtemp(join(tmpdir(), 'farm-disk-'));
const database = await openEmbedded(folder);
const server = await startTestServer({ database, env: { DATA_DIR: folder, LOG_LEVEL: 'silent' } });
const grower = await server.signIn();
const jpeg = await aPicture().jpeg().toBuffer();

function mendDisk() {
  vi.restoreAllMocks();
  syncBuiltinESMExports();
}
afterEach(mendDisk);
afterAll(async () => {
  await server.close().then(database.close);
  await rm(folder, { recursive: true });
});

const failure = (code, syscall) => () => {
  throw Object.assign(new Error(code), { code, syscall });
};
const save = (plot) => grower.put(`/plots/${plot.id}`, plot);

/** Saves the plot, and checks that the last write was flushed before the answer. */
async function expectFlushed(plot) {
  const [writes, flushes] = [vi.spyOn(fs, 'writeSync'), vi.spyOn(fs, 'fsyncSync')];
  syncBuiltinESMExports();
  expect((await save(plot)).status).toBe(200);
  const last = (spy) => ({ file: spy.mock.lastCall[0], order: spy.mock.invocationCallOrder.at(-1) });
  expect(last(flushes).file).toBe(last(writes).file);
  expect(last(flushes).order).toBeGreaterThan(last(writes).order);
}

test('a write is flushed before it is acknowledged', () => expectFlushed(aPlot()));

test('a write that cannot be flushed is not acknowledged', async () => {
  vi.spyOn(fs, 'fsyncSync').mockImplementationOnce(failure('EIO', 'fsync'));
  syncBuiltinESMExports();
  const plot = aPlot();
  expect(await save(plot)).toMatchObject({ status: 503, body: { code: 'unavailable' } });
  mendDisk();
  await expectFlushed(plot);
});

test('a full disk gives a 503 that names it, and the server goes on once there is room', async () => {
  const [earlier, refused] = [aPlot(), aPlot()];
  await save(earlier);
  const isFull = {
    status: 503,
    body: { code: 'disk_full', message: expect.stringContaining('disk is full') },
  };

  vi.spyOn(fs.promises, 'writeFile').mockImplementation(failure('ENOSPC', 'write'));
  syncBuiltinESMExports();
  expect(await grower.post('/media', photoForm(jpeg))).toMatchObject(isFull);

  vi.spyOn(fs, 'writeSync').mockImplementation(failure('ENOSPC', 'write'));
  vi.spyOn(fs.promises, 'statfs').mockResolvedValue({ bavail: 14, bsize: 2 ** 20 } as never);
  syncBuiltinESMExports();
  expect(await Promise.all([save(refused), save(aPlot())])).toMatchObject([isFull, isFull]);
  expect(await server.guest.get('/health')).toMatchObject(isFull);

  mendDisk();
  const replies = await Promise.all([
    grower.get(`/plots/${earlier.id}`),
    save(refused),
    grower.post('/media', photoForm(jpeg)),
  ]);
  expect(replies.map(({ status }) => status)).toEqual([200, 200, 200]);
});
