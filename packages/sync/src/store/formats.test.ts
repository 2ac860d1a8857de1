import { MINUTE_MS } from '@farm/domain/durations';
import { expect, test } from 'vitest';
import { aTask } from '../../../domain/test/builders';
import { engineWith, WITHOUT_ENTRY_ID } from '../../test/editedEngine';
import { serverForGrowers, statesOn } from '../../test/growers';
import { bodyOf } from '../../test/phone';

const { server, aGrower } = await serverForGrowers();
server.clock.set(Date.now());
const entryId = crypto.randomUUID();

async function runningEarlier(phone, ...cuts) {
  const current = phone.engine;
  phone.engine = await engineWith('earlier release', cuts);
  phone.values.clear();
  await phone.start();
  await phone.sync();
  return () => Object.assign(phone, { engine: current }).start();
}

test('an edit that leaves out an added field keeps it, and null clears it', async () => {
  const { grower, phone } = await aGrower();
  const { entryId: _, ...task } = aTask();
  const after = async (fields) => {
    await phone.save('tasks', { ...task, ...fields });
    await phone.settle();
    return (await grower.get(`/tasks/${task.id}`)).body.entryId;
  };
  expect([await after({ entryId }), await after({ title: 'Hoe' }), await after({ entryId: null })]).toEqual([
    entryId,
    entryId,
    null,
  ]);
});

test('a phone that lacks a field keeps it through an edit, and gives it back to a restored server', async () => {
  const { grower, phone } = await aGrower();
  const restore = await server.snapshot();
  const { entryId: _, ...task } = await grower.save('tasks', aTask({ entryId }));
  await runningEarlier(phone, WITHOUT_ENTRY_ID);
  await phone.save('tasks', { ...task, title: 'Hoe' });
  await phone.settle();
  await restore();
  await phone.sync();
  expect((await grower.get(`/tasks/${task.id}`)).body).toMatchObject({ title: 'Hoe', entryId });
});

test('a default that a row gained on reading is never sent over the value on the server', async () => {
  const { grower, phone } = await aGrower();
  const update = await runningEarlier(phone, WITHOUT_ENTRY_ID);
  const task = aTask({ updatedAt: server.clock.iso() });
  await grower.save('tasks', { ...task, entryId });
  server.clock.advance(MINUTE_MS);
  phone.goOffline();
  await phone.save('tasks', task);
  await update();
  const [shown] = phone.logbook.view().tasks;
  expect([shown.entryId, phone.status.pending.get(task.id).record]).toEqual([null, shown]);
  expect(phone.logbook.find('tasks', task.id)).toBe(shown);
  await phone.save('tasks', { ...shown, title: 'Hoe' });
  phone.goOnline();
  await phone.sync();
  expect(phone.logbook.view().tasks).toMatchObject([{ title: 'Hoe', entryId }]);
});

test('a kind that a phone lacks is skipped, and arrives after the update with the logbook in view', async () => {
  const { grower, phone, entry } = await aGrower();
  await grower.save('interventions', entry());
  await grower.save('tasks', aTask());
  const update = await runningEarlier(
    phone,
    ['../../domain/src/logbook/resources.ts', "'tasks', 'baselines'", "'baselines'"],
    ['store/rows.ts', ", 'tasks']", ']'],
  );
  expect([phone.status.activity, phone.entries.length, phone.logbook.view().tasks]).toEqual([
    'idle',
    1,
    undefined,
  ]);
  await update();
  expect(phone.logbook.view()).toMatchObject({ complete: true, interventions: [{}], tasks: [] });
  await phone.sync();
  expect(phone.logbook.view().tasks).toHaveLength(1);
  await phone.start();
  phone.requests = [];
  await phone.sync();
  expect(bodyOf(phone.requests[0]).cursor).toBeGreaterThan(0);
});

test('a record with a value that a phone lacks is counted and kept, and shows after the update', async () => {
  const { grower, phone, entry } = await aGrower();
  const edited = await grower.save('interventions', entry());
  const update = await runningEarlier(phone, [
    '../../domain/src/logbook/interventionTypes.ts',
    "  'upkeep',\n",
    '',
  ]);
  await phone.save('interventions', { ...edited, notes: 'Earlier' });
  server.clock.advance(MINUTE_MS);
  await grower.save('interventions', {
    ...edited,
    type: 'upkeep',
    unit: 'min',
    updatedAt: server.clock.iso(),
  });
  await grower.save('interventions', entry());
  await phone.sync();
  expect([phone.entries.length, phone.status.needsUpdate, statesOn(phone)]).toEqual([1, 1, []]);
  phone.goOffline();
  await update();
  expect([phone.entries.length, phone.status.needsUpdate]).toEqual([2, 0]);
});
