import { expect, test } from 'vitest';
import { serverForGrowers } from '../../test/growers';

const { aGrower } = await serverForGrowers();

const withoutLineage = ({ lineage, ...record }) => record;

test('a store from before lineages opens whole, and its queue syncs', async () => {
  const { grower, phone, plot, entry, stored } = await aGrower();
  const synced = withoutLineage(await grower.save('interventions', entry({ notes: 'Synced' })));
  const queued = withoutLineage(entry({ notes: 'Queued', at: '2026-06-01T08:00:00.000Z' }));
  const [plots, entries] = [[withoutLineage(plot)], [synced]].map((rows) => JSON.stringify(rows));
  const { epoch, cursor } = (await grower.post('/sync', {})).body;
  const values = {
    format: '1',
    'page/a': plots,
    'page/b': entries,
    manifest: JSON.stringify({
      epoch,
      serverReset: false,
      cursor,
      whole: true,
      latestStamp: synced.updatedAt,
      delivered: [{ id: synced.id, stamp: synced.updatedAt, sentAt: synced.updatedAt }],
      pages: {
        plots: [['page/a', plots.length]],
        crops: [],
        interventions: [['page/b', entries.length]],
        tasks: [],
        baselines: [],
      },
    }),
    'queue/c': JSON.stringify({
      resource: 'interventions',
      record: queued,
      place: 0,
      newPhotos: [],
      state: 'local',
      problem: null,
    }),
  };
  const prefix = `logbook/${encodeURIComponent(phone.namespace)}/`;
  phone.values = new Map(Object.entries(values).map(([key, value]) => [prefix + key, value]));

  await phone.start();
  expect(phone.logbook.view()).toMatchObject({ complete: true, interventions: [queued, synced] });
  await phone.save('interventions', { ...synced, notes: 'Edited' });
  await phone.sync();
  expect((await stored()).map(({ notes }) => notes)).toEqual(['Queued', 'Edited']);
  expect([phone.status.pending.size, phone.status.replaced]).toEqual([0, []]);
});
