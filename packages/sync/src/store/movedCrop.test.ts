import { DAY_MS, MINUTE_MS } from '@farm/domain/durations';
import { expect, test } from 'vitest';
import { aCrop, aPlot } from '../../../domain/test/builders';
import { serverForGrowers } from '../../test/growers';

const { server, aGrower } = await serverForGrowers();
server.clock.set(Date.now());

/** One phone moves a crop out of the nursery, while the other, offline, logs it there once more. */
async function movedMeanwhile() {
  const { grower, plot: nursery, phone, other, entry, syncAll } = await aGrower(2);
  const [bed, crop] = [aPlot(), aCrop({ plotId: nursery.id })];
  const [sown, late] = [entry({ cropIds: [crop.id] }), entry({ cropIds: [crop.id] })];
  await grower.save('plots', bed);
  await grower.save('crops', crop);
  await grower.save('interventions', sown);
  await syncAll();
  server.clock.advance(MINUTE_MS);
  const earlierPlaces = [{ until: server.clock.iso(), plotId: nursery.id, areaM2: null }];
  await phone.save('crops', { ...crop, plotId: bed.id, earlierPlaces });
  await other.save('interventions', late);
  return { nursery, bed, crop, sown, late, phone, other, syncTwice: () => syncAll().then(syncAll) };
}

test('entries on the plot that a crop has left keep it, and can still be edited', async () => {
  const { nursery, bed, crop, sown, phone, other, syncTwice } = await movedMeanwhile();
  await syncTwice();
  await other.save('interventions', { ...sown, notes: 'Edited' });
  await syncTwice();
  const onNursery = { plotId: nursery.id, cropIds: [crop.id] };
  for (const { logbook, status } of [phone, other]) {
    expect(logbook.view()).toMatchObject({
      crops: [{ plotId: bed.id, earlierPlaces: [{ plotId: nursery.id }] }],
      interventions: [onNursery, onNursery],
    });
    expect(logbook.find('interventions', sown.id).notes).toBe('Edited');
    expect(status).toMatchObject({ pending: { size: 0 }, replaced: [], stranded: [] });
  }
});

test.each(['plot', 'purged_plot'])(
  'deleting the %s that it left strands only the unseen entry, which can follow the crop',
  async (kind) => {
    const { nursery, bed, crop, late, phone, other, syncTwice } = await movedMeanwhile();
    await phone.setDeleted('plots', nursery.id, true);
    await phone.sync();
    server.clock.advance(kind === 'plot' ? DAY_MS : 31 * DAY_MS);
    await server.services.jobs.run('purge');
    await syncTwice();
    expect(other.status.stranded).toMatchObject([{ kind, work: [{ record: { id: late.id } }] }]);
    await other.logbook.moveStranded(nursery.id, bed.id);
    await syncTwice();
    expect(phone.logbook.view()).toMatchObject({
      crops: [{ id: crop.id }],
      interventions: [{ plotId: bed.id, cropIds: [crop.id] }],
    });
    expect([phone.status.stranded, other.status.stranded]).toEqual([[], []]);
  },
);

test('a crop moved to a plot that was deleted elsewhere is stranded, and its old entries stay in view', async () => {
  const { bed, crop, phone, other, syncTwice } = await movedMeanwhile();
  await other.setDeleted('plots', bed.id, true);
  await syncTwice();
  for (const { status, entries } of [phone, other]) {
    expect(status.stranded).toMatchObject([{ id: bed.id, work: [{ record: { id: crop.id } }] }]);
    expect(entries).toHaveLength(2);
  }
});
