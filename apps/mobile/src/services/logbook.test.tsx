import { SECOND_MS } from '@farm/domain/durations';
import { gunzipSync } from 'node:zlib';
import { unpackOps } from '@farm/domain/logbook/opTables';
import { aPlot } from '../../../../packages/domain/test/builders';
import { connect, silence } from '../../test/network';
import { EMAIL, PROFILE } from '../../test/openApp';
import { logbookOf } from './logbook';
import { beginSession } from './session';

async function logbookWithBacklog() {
  await beginSession(EMAIL, { token: 'token', profile: PROFILE });
  const logbook = await logbookOf(EMAIL);
  await logbook.save(
    ...Array.from({ length: 30 }, () => ({ resource: 'plots', record: aPlot({ name: 'Mâche' }) })),
  );
  return logbook;
}

afterEach(() => jest.useRealTimers());

test('a backlog leaves the phone gzipped once, under its header', async () => {
  const batches = [];
  connect(({ url }, { headers, body }) => {
    if (url !== '/sync') return undefined;
    const isGzipped = headers['content-encoding'] === 'gzip';
    const ops = unpackOps(JSON.parse(String(isGzipped ? gunzipSync(body) : body)).tables);
    if (ops.length > 0) batches.push([isGzipped, ops.length, ops[0].record.name]);
    const results = ops.map(({ record }) => ({ id: record.id, status: 200 }));
    const reply = { results, changes: {}, cursor: 30, more: false, epoch: 'first', reset: false };
    return { status: 200, data: JSON.stringify({ ...reply, serverTime: new Date().toISOString() }) };
  });
  const logbook = await logbookWithBacklog();
  await logbook.sync();
  expect([batches, logbook.status().pending.size]).toEqual([[[true, 30, 'Mâche']], 0]);
});

test('a request that gets no answer counts as a timeout, and the next is given longer', async () => {
  jest.useFakeTimers();
  const sentAt = [];
  connect(({ url }) => {
    if (url === '/sync') sentAt.push(Date.now());
    return silence();
  });
  const logbook = await logbookWithBacklog();
  await jest.advanceTimersByTimeAsync(70 * SECOND_MS);
  expect(sentAt.map((time) => Math.round((time - sentAt[0]) / SECOND_MS))).toEqual([0, 21, 62]);
  expect(logbook.status().activity).not.toBe('offline');
});
