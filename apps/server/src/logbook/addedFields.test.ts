import { randomUUID } from 'node:crypto';
import { ADDED_FIELDS } from '@farm/domain/logbook/records';
import { RECORD_SCHEMAS, RESOURCES } from '@farm/domain/logbook/resources';
import { getTableColumns } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
import { aPlot, aTask } from '../../../../packages/domain/test/builders';
import released from '../../../../packages/domain/test/releasedFields.json' with { type: 'json' };
import { startTestServer } from '../../test/server';
import { TABLES } from './tables';

const server = await startTestServer();
afterAll(server.close);
const grower = await server.signIn();

async function put(resource: string, record) {
  server.clock.advance(1000);
  return (await grower.put(`/${resource}/${record.id}`, { ...record, updatedAt: server.clock.iso() })).body;
}

test.each(RESOURCES)(
  'each field of %s has a column, and is from the first release or listed as added',
  (name) => {
    const fields = Object.keys(RECORD_SCHEMAS[name].shape);
    expect(fields).toEqual([...released[name], ...Object.keys(ADDED_FIELDS[name])]);
    expect(Object.keys(getTableColumns(TABLES[name]))).toEqual(expect.arrayContaining(fields));
  },
);

test('a write that leaves out an added field keeps it, null clears it, and a first field is still reset', async () => {
  const { entryId: _, plannedMin, ...task } = aTask();
  const entryId = randomUUID();
  expect(await put('tasks', task)).toMatchObject({ entryId: null });
  await put('tasks', { ...task, entryId, plannedMin: 30 });
  expect(await put('tasks', task)).toMatchObject({ entryId, plannedMin: 0 });
  expect(await put('tasks', { id: task.id, deleted: true })).toMatchObject({ entryId });
  expect(await put('tasks', { ...task, entryId: null })).toMatchObject({ entryId: null });
});

test('a client that does not know `seenWork` leaves none on a plot that it restores', async () => {
  const { seenWork, ...plot } = aPlot();
  expect((await put('plots', { ...plot, deleted: true })).seenWork).toBeTypeOf('string');
  expect((await put('plots', plot)).seenWork).toBeNull();
});
