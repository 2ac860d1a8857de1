import { expect, test } from 'vitest';
import { aLogbook } from '../../test/entryForms';
import { unpricedBeforeFirstPrice } from '../logbook/prices';

const BUNCHES = { quantity: '40', unit: 'bunch', size: '300' };

function twoBeds(first, second) {
  const book = aLogbook();
  const other = book.addPlot();
  book.addCrop({ species: first });
  book.addCrop({ species: second, plotId: other.id });
  return { ...book, there: { plotIds: [other.id] }, both: { plotIds: [book.plot.id, other.id] } };
}

test('a measure, its weight and its price are remembered by species, however that was typed', () => {
  const book = twoBeds('radish', 'Radis');
  book.log('harvest', { ...BUNCHES, price: '1.80' });
  expect(book.log('harvest', { quantity: '25', ...book.there })).toMatchObject([
    { quantity: 7.5, count: 25, measure: 'bunch', valueEur: 45 },
  ]);
  expect(book.log('harvest', { quantity: '2 kg' })).toMatchObject([{ quantity: 2, valueEur: 12 }]);
});

test('another species starts afresh', () => {
  const book = twoBeds('radish', 'carrot');
  book.log('harvest', { ...BUNCHES, price: '1.80' });
  expect(book.log('harvest', { quantity: '25', unit: 'bunch', ...book.there })).toHaveProperty('size');
  expect(book.log('harvest', { quantity: '25', ...book.there })).toMatchObject([
    { quantity: 25, valueEur: null },
  ]);
});

test('a new weight and price hold from then on, and leave old entries alone even when edited', () => {
  const book = twoBeds('radish', 'carrot');
  const [old] = book.log('harvest', BUNCHES);
  book.log('harvest', { quantity: '10', size: '400', price: '2' });
  expect(book.edit(old, { quantity: '50' })).toMatchObject([{ quantity: 15, valueEur: null }]);
  expect(book.repeat(old)).toMatchObject([{ count: 50, quantity: 20, valueEur: 100 }]);
});

test('the price is the one typed, though the value was rounded, shared between beds, or given away since', () => {
  const book = twoBeds('basil', 'basil');
  book.log('harvest', { quantity: '333 g', price: '14.50', ...book.both });
  book.log('harvest', { quantity: '100', price: '0' });
  expect(book.log('harvest', { quantity: '10 kg' })).toMatchObject([{ valueEur: 145 }]);
});

test("a can holds the same on any plot, and a drip line's flow is that of its own plots", () => {
  const book = twoBeds('radish', 'carrot');
  book.log('watering', { quantity: '3', unit: 'can', size: '10' });
  book.log('watering', { quantity: '45', unit: 'drip', size: '250' });
  expect(book.log('watering', { quantity: '30' })).toMatchObject([{ quantity: 125 }]);
  expect(book.log('watering', { quantity: '2', unit: 'can', ...book.there })).toMatchObject([
    { quantity: 20 },
  ]);
  for (const where of [book.there, book.both])
    expect(book.log('watering', { quantity: '30', unit: 'drip', ...where })).toHaveProperty('size');
});

test("a product's facts are typed once, with the waiting time of the same species first", () => {
  const book = twoBeds('tomato', 'potato');
  const facts = { authorisationNumber: '9500302', target: 'Blight' };
  book.log('treatment', {
    product: 'Bouillie',
    quantity: '300 g',
    ...facts,
    waitDays: '3',
    growthStage: '65',
  });
  expect(book.log('treatment', { product: 'bouillie', waitDays: '14', ...book.there })).toMatchObject([
    facts,
  ]);
  expect(book.log('treatment', { product: ' BOUILLIE', quantity: '200' })).toMatchObject([
    { ...facts, waitDays: 3, growthStage: null, count: 200, measure: 'g' },
  ]);
  expect(book.log('treatment', { product: 'Soap' })).toMatchObject([
    { authorisationNumber: null, waitDays: null },
  ]);
});

test("only a species' first price is offered to its other harvests", () => {
  const book = twoBeds('radish', 'carrot');
  const unpriced = book.log('harvest', BUNCHES);
  book.log('harvest', { quantity: '1', ...book.there });
  const offered = () =>
    unpricedBeforeFirstPrice(book.records(), book.log('harvest', { quantity: '5', price: '2' }));
  expect([offered(), offered()]).toEqual([unpriced, []]);
});
