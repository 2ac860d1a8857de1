import { expect, test } from 'vitest';
import { anEntry, aPlot } from '../../test/builders';
import { translatorFor } from '../texts/translations';
import { filterJournal } from './journal';

const plot = aPlot();
const interventions = ['Mâche', 'Möhre', 'Œillet'].map((notes) =>
  anEntry({ plotId: plot.id, notes, costEur: 2 }),
);
const records = { plots: [plot], crops: [], interventions, tasks: [], baselines: [] };

test.each([
  ['mache', 'Mâche'],
  ['mohre', 'Möhre'],
  ['north OEILLET', 'Œillet'],
])('field case 12: %s finds %s', (search, notes) => {
  expect(filterJournal(records, { search }, translatorFor('en'))).toMatchObject({
    entries: [{ notes }],
    costEur: 2,
  });
});
