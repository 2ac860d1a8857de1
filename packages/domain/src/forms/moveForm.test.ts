import { expect, test } from 'vitest';
import { aPlot, aTask } from '../../test/builders';
import { context, submit } from '../../test/forms';
import { aFarm } from '../../test/growerRecords';
import { ledgerOf } from '../costs/ledger';
import { staysOf } from '../logbook/moves';
import { moveFormSchema } from './moveForm';

function aGreenhouse() {
  const farm = aFarm({ type: 'greenhouse', areaM2: 4 });
  const bed = farm.add('plots', aPlot({ areaM2: 30 }));
  const move = (crop, fields = {}, tasks = []) =>
    submit(moveFormSchema(context, { ...farm.records(), tasks }, crop), {
      plotId: bed.id,
      on: '2026-05-15',
      areaM2: '',
      shareEqually: false,
      ...fields,
    });
  return { farm, bed, move };
}
const plotsOf = (crop) => staysOf(crop).map((stay) => stay.plotId);

test("a tomato planted out keeps its €12, even of that morning's shared work, and both its places", () => {
  const { farm, bed, move } = aGreenhouse();
  const [tomato, basil] = [farm.crop({ areaM2: 2 }), farm.crop({ species: 'basil', areaM2: 2 })];
  farm.log([tomato, basil], { costEur: 24, at: new Date(2026, 4, 15, 9).toISOString() });
  const [moved] = move(tomato).crops;
  expect(plotsOf(moved)).toEqual([farm.plot.id, bed.id]);
  expect(ledgerOf({ ...farm.records(), crops: [moved, basil] }).crops.get(tomato.id)).toMatchObject({
    costCents: 1200,
    planting: { plot: bed, areaM2: 30 },
  });
});

test('its open tasks go with it', () => {
  const { farm, bed, move } = aGreenhouse();
  const crop = farm.crop();
  const tasks = ['open', 'done'].map((status) => aTask({ plotId: farm.plot.id, cropId: crop.id, status }));
  expect(move(crop, {}, tasks).tasks).toEqual([{ ...tasks[0], plotId: bed.id }]);
});

test('a second move on one day corrects the first', () => {
  const { farm, move } = aGreenhouse();
  const other = farm.add('plots', aPlot());
  const [moved] = move(farm.crop()).crops;
  expect(plotsOf(move(moved, { plotId: other.id }).crops[0])).toEqual([farm.plot.id, other.id]);
  expect(plotsOf(move(moved, { plotId: farm.plot.id }).crops[0])).toEqual([farm.plot.id]);
});

test('a crop that is only planned leaves no trace', () => {
  const { farm, bed, move } = aGreenhouse();
  expect(plotsOf(move(farm.crop({ status: 'planned', sownOn: '2026-09-01' })).crops[0])).toEqual([bed.id]);
});

test('a move needs another plot, room on it, and a day between the sowing and today', () => {
  const { farm, bed, move } = aGreenhouse();
  const crop = farm.crop({ sownOn: '2026-03-01' });
  for (const fields of [{ plotId: '' }, { plotId: farm.plot.id }, { on: '2026-02-28' }, { on: '2026-06-03' }])
    expect(Object.keys(move(crop, fields))).toEqual(Object.keys(fields));
  farm.crop({ plotId: bed.id });
  expect(move(crop).areaM2).toMatch(/^The plot is full/);
  expect(move(crop, { shareEqually: true }).crops).toMatchObject([{ areaM2: 15 }, { areaM2: 15 }]);
});
