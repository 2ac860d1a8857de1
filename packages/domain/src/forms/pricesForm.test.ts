import { expect, test } from 'vitest';
import { aPlot } from '../../test/builders';
import { aFarm, noonOn } from '../../test/growerRecords';
import { blanksIn } from '../costs/blanks';
import { writeNumber } from '../input/typedNumber';
import { priceGroups, pricesFormSchema } from './pricesForm';

const groupsOf = (farm, field) =>
  priceGroups(
    farm.records(),
    field,
    blanksIn(farm.ledger().items, field).map(({ id }) => id),
  );

/** With the last prices, or with one typed in every field. */
function read(farm, field, typed) {
  const groups = groupsOf(farm, field);
  const values = groups.map(({ id, lastPrice }) => [id, typed ?? writeNumber(lastPrice, '.')]);
  return pricesFormSchema(groups, farm.records().plots, '.').safeParse(Object.fromEntries(values));
}
const filled = (...form) => read(...form).data.map(({ eur }) => eur);
const compost = (fields) => ({ type: 'fertilising', product: 'Compost', ...fields });

test('blank costs take their product’s last price, and one that never had a price stays blank', () => {
  const farm = aFarm();
  farm.log([], compost({ quantity: 10, costEur: 9, at: noonOn('2026-03-01') }));
  farm.log([], compost({ quantity: 30, costEur: 10, at: noonOn('2026-04-01') }));
  farm.log([], compost({ quantity: 60, product: 'COMPOST' }));
  farm.log([], compost({ quantity: 1500, count: 1.5, measure: 't' }));
  farm.log([], compost({ quantity: 15, count: 1, measure: 'bag' }));
  farm.log([], compost({ product: 'Guano' }));
  expect(filled(farm, 'costEur')).toEqual([20, 500, 5]);
});

test('a price for the kg prices no litres, nor a packet of leek seed one of kale', () => {
  const farm = aFarm();
  const [leek, kale] = [farm.crop({ species: 'leek' }), farm.crop({ species: 'kale' })];
  const packets = (count, costEur) => ({ type: 'sowing', quantity: null, count, measure: 'packet', costEur });
  farm.log([], compost({ costEur: 10 }));
  farm.log([], compost({ quantity: null, count: 5, measure: 'l' }));
  farm.log(leek, packets(2, 7));
  farm.log(leek, packets(1));
  farm.log(kale, packets(1));
  expect(groupsOf(farm, 'costEur').map(({ lastPrice }) => lastPrice)).toEqual([null, 3.5, null]);
});

test('a job is priced once, and shared between its beds to the cent', () => {
  const farm = aFarm();
  const job = { type: 'upkeep', product: 'Straw', quantity: null, jobId: crypto.randomUUID() };
  for (const plot of [farm.plot, farm.add('plots', aPlot({ areaM2: 200 }))])
    farm.log([], { ...job, plotId: plot.id });
  expect(filled(farm, 'costEur', '10,00 €')).toEqual([3.33, 6.67]);
  expect(filled(farm, 'costEur', '0')).toEqual([0, 0]);
});

test('€1.80 a bunch values the earlier harvests of that species, counted or weighed', () => {
  const farm = aFarm();
  const radish = farm.crop({ species: 'radish' });
  farm.harvest(radish, 7.5, { count: 25, measure: 'bunch', valueEur: 45, at: noonOn('2026-06-01') });
  farm.harvest(farm.crop({ species: 'Radis' }), 12, { count: 40, measure: 'bunch' });
  farm.harvest(radish, 2);
  farm.harvest(farm.crop(), 2);
  expect(filled(farm, 'valueEur')).toEqual([72, 12]);
});

test.each([
  ['', { key: 'required' }],
  ['-4', { key: 'negative' }],
  ['5001', { key: 'atMost', values: { maximum: 5000 } }],
])('a price of "%s" for 200 kg is refused with its cause', (typed, params) => {
  const farm = aFarm();
  const { id } = farm.log([], compost());
  expect(read(farm, 'costEur', typed).error.issues).toMatchObject([{ path: [id], params }]);
});
