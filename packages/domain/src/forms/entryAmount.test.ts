import { expect, test } from 'vitest';
import { aLogbook } from '../../test/entryForms';
import { typedAmount } from './entryAmount';

test.each([
  ['harvest', '40', 'bunch', '300', 12, 40, 'bunch'],
  ['harvest', '3', 'crate', '12,5', 37.5, 3, 'crate'],
  ['harvest', '2', 'piece', '3.5 kg', 7, 2, 'piece'],
  ['harvest', '40 Bottes', 'kg', '300', 12, 40, 'bunch'],
  ['harvest', '2', 'trugs', '4', 8, 2, 'trugs'],
  ['harvest', '0.4 g', 'kg', '', 0.0004, 0.4, 'g'],
  ['harvest', '3 t', 'kg', '', 3000, 3, 't'],
  ['harvest', '2 kg', 'bunch', '300', 2, null, null],
  ['watering', '3', 'can', '10', 30, 3, 'can'],
  ['watering', '45', 'drip', '240', 180, 45, 'drip'],
  ['watering', '1h30', 'drip', '240', 360, 90, 'drip'],
  ['fertilising', '0,5 t', 'kg', '', 500, 0.5, 't'],
  ['fertilising', '5 l', 'kg', '', null, 5, 'l'],
  ['fertilising', '3', 'barrow', '', null, 3, 'barrow'],
  ['fertilising', '2', 'bag', '25', 50, 2, 'bag'],
  ['fertilising', '', 'bag', '25', null, null, null],
  ['sowing', '25 g', 'seeds', '', null, 25, 'g'],
  ['sowing', '1', 'packet', '', null, 1, 'packet'],
  ['treatment', '300', 'g', '', null, 300, 'g'],
  ['treatment', '30', 'ml', '', 0.03, 30, 'ml'],
])('%s: "%s" in %s of "%s" is stored as %s', (type, typed, unit, size, quantity, count, measure) => {
  expect(aLogbook().log(type, { quantity: typed, unit, size })).toMatchObject([{ quantity, count, measure }]);
});

test.each([
  ['sowing', { quantity: '2.5' }, { quantity: 'Enter a whole number.' }],
  ['harvest', { quantity: '40', unit: 'bunch' }, { size: 'This is required.' }],
  ['harvest', { quantity: '40', unit: 'bunch', size: '0' }, { size: 'A harvest needs its weight in kg.' }],
  [
    'harvest',
    { quantity: '0', unit: 'bunch', size: '300' },
    { quantity: 'A harvest needs its weight in kg.' },
  ],
  ['harvest', { quantity: '4', price: 'dear' }, { price: 'Enter a number, such as 7.5 or 7,5.' }],
  ['harvest', { quantity: '4', price: '999999' }, { price: 'Enter at most 1,000,000.' }],
  ['treatment', { waitDays: '2.5' }, { waitDays: 'Enter a whole number.' }],
])('%s: %j is refused under its own field', (type, fields, problems) => {
  expect(aLogbook().log(type, fields)).toEqual(problems);
});

test('labour typed as 1h30 is 90 minutes', () => {
  expect(aLogbook().log('upkeep', { labourMin: '1h30' })).toMatchObject([{ labourMin: 90, quantity: 90 }]);
});

test.each([
  [{ price: '1,80 €' }, 117, '1.80'],
  [{ price: '4.35', isPriceByKg: true }, 84.83, '4.35'],
  [{ price: '0' }, 0, '0'],
  [{ price: '' }, null, ''],
])('65 bunches with %j are worth %s, and open again at "%s"', (fields, valueEur, price) => {
  const [entry] = aLogbook().log('harvest', { quantity: '65', unit: 'bunch', size: '300', ...fields });
  expect(entry.valueEur).toBe(valueEur);
  expect(typedAmount(entry, '.')).toMatchObject({ ...fields, quantity: '65', size: '300', price });
});

test('an edit leaves alone an amount that the form can show only rounded', () => {
  const book = aLogbook();
  const amount = { quantity: 10, count: 3, measure: 'crate', valueEur: 100 };
  const entry = book.put('interventions', { ...book.log('harvest', { quantity: '1' })[0], ...amount });
  expect(book.edit(entry, { labourMin: '20' })).toMatchObject([{ ...amount, labourMin: 20 }]);
});

test('grams follow the kg when an app that knows no measures has changed those', () => {
  const [entry] = aLogbook().log('harvest', { quantity: '750 g' });
  expect(typedAmount({ ...entry, quantity: 2 }, '.')).toMatchObject({ quantity: '2000', unit: 'g' });
});

test("an entry that changes type loses the old type's value and treatment facts", () => {
  const book = aLogbook();
  const [harvest] = book.log('harvest', { quantity: '2', unit: 'crate', size: '5', price: '10' });
  const [treatment] = book.log('treatment', { target: 'Blight', waitDays: '7' });
  const blank = { valueEur: null, count: null, measure: null, target: null, waitDays: null };
  for (const entry of [harvest, treatment])
    expect(book.edit(entry, { type: 'upkeep' })).toMatchObject([blank]);
});
