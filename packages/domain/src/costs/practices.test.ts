import { expect, test } from 'vitest';
import { aFarm } from '../../test/growerRecords';
import { rankedPractices } from './practices';

function grow(farm, costEur, kg, products, fields = {}) {
  const crop = farm.crop({ status: 'finished', ...fields });
  for (const product of products)
    farm.log(crop, { type: product === 'drip' ? 'watering' : 'fertilising', product });
  if (kg) farm.harvest(crop, kg, { costEur });
  else farm.log(crop, { type: 'fertilising', product: products[0], costEur });
}

const ranking = (farm) =>
  rankedPractices(farm.ledger())
    .get('tomato')
    ?.map(({ product, costPerKg }) => [product, costPerKg?.toFixed(2)]);

test('practices rank by the pooled cost per kg of the finished crops that used them', () => {
  const farm = aFarm();
  grow(farm, 20, 4, ['compost', 'compost']);
  grow(farm, 30, 10, ['Compost', 'drip'], { species: 'Tomatoes' });
  grow(farm, 36, 6, ['NPK']);
  expect(ranking(farm)).toEqual([
    ['drip', '3.00'],
    ['compost', '3.57'],
    ['NPK', '6.00'],
  ]);
});

test('a ranking needs two finished crops whose cost is known', () => {
  const farm = aFarm();
  grow(farm, 20, 4, ['compost']);
  grow(farm, 30, 10, ['drip'], { status: 'harvesting' });
  grow(farm, null, 10, ['NPK']);
  expect(ranking(farm)).toBeUndefined();
});

test('a failed crop counts against its practices', () => {
  const farm = aFarm();
  grow(farm, 20, 4, ['compost']);
  grow(farm, 20, 0, ['NPK', 'compost']);
  grow(farm, 20, 5, []);
  expect(ranking(farm)).toEqual([
    ['compost', '10.00'],
    ['NPK', undefined],
  ]);
});

test('what every crop had is no practice, and the others are set against doing without', () => {
  const farm = aFarm();
  grow(farm, 20, 4, ['drip']);
  grow(farm, 30, 6, ['drip']);
  expect(ranking(farm)).toBeUndefined();
  grow(farm, 36, 6, ['drip', 'NPK']);
  expect(rankedPractices(farm.ledger()).get('tomato')).toMatchObject([
    { product: 'NPK', costPerKg: 6, costPerKgWithout: 5 },
  ]);
});
