import { expect, test } from 'vitest';
import { fieldProblems } from '../input/problems';
import { baselineFormSchema } from './baselineForm';

function read(fields) {
  const typed = { cropSpecies: 'tomato', type: 'watering', costPerM2: '', waterLPerM2: '', ...fields };
  const { data, error } = baselineFormSchema('.').safeParse(typed);
  return data ?? fieldProblems(error);
}

test('a baseline is read as people type it, to a fraction of a cent', () => {
  expect(read({ costPerM2: '€0,0035' })).toMatchObject({ costPerM2: 0.0035, waterLPerM2: null });
  expect(read({ waterLPerM2: ' 2,5 ' })).toMatchObject({ costPerM2: null, waterLPerM2: 2.5 });
});

test('it needs a figure, and water counts only for watering', () => {
  expect(read({})).toEqual({ costPerM2: 'Enter a cost or an amount of water.' });
  expect(read({ type: 'sowing', waterLPerM2: '3' })).toEqual({ costPerM2: 'This is required.' });
  expect(read({ type: 'sowing', costPerM2: '0', waterLPerM2: 'x' })).toMatchObject({ costPerM2: 0 });
  expect(read({ cropSpecies: '', costPerM2: '-1' })).toEqual({
    cropSpecies: 'This is required.',
    costPerM2: 'Enter a number without a minus sign.',
  });
});
