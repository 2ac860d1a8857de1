import { expect, test } from 'vitest';
import { anEntry, aPlot } from '../../test/builders';
import { lastUnitPrice, recentProducts } from './suggestions';

const plotId = aPlot().id;
const fed = (product, fields = {}) =>
  anEntry({ plotId, type: 'fertilising', product, quantity: 10, ...fields });

test('the four latest products of a type are offered once each, as last spelled', () => {
  const entries = [
    fed('Soap', { type: 'treatment' }),
    ...['Hornspäne', null, 'hornspane', 'Compost', 'Nettle', 'Ash', 'Lime'].map((product) => fed(product)),
  ];
  expect(recentProducts(entries, 'fertilising')).toEqual(['Hornspäne', 'Compost', 'Nettle', 'Ash']);
});

test('the unit price is the latest known for that product, type and unit', () => {
  const entries = [
    fed('Compost'),
    fed('Ash', { costEur: 50 }),
    fed('Compost', { costEur: 8 }),
    fed('Compost', { costEur: 5 }),
    fed(null, { costEur: 2 }),
  ];
  expect(lastUnitPrice(entries, 'fertilising', ' COMPOST', 'kg')).toBe(0.8);
  expect(lastUnitPrice(entries, 'fertilising', '', 'kg')).toBe(0.2);
  expect(lastUnitPrice(entries, 'fertilising', 'Compost', 'l')).toBeUndefined();
  expect(lastUnitPrice(entries, 'treatment', 'Compost', 'kg')).toBeUndefined();
});
