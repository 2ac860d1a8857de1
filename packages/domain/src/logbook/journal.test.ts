import { expect, test } from 'vitest';
import { aCrop, anEntry, aPlot } from '../../test/builders';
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

test.each([
  ['Mâche', 'en', 'mache', 1],
  ['Mâche', 'en', 'lettuce', 1],
  ['Leeks', 'fr', 'leek', 1],
  ['leek', 'fr', 'leek', 0],
])('with a crop stored as %s, the search in %s for %s finds %i', (species, language, search, count) => {
  const crop = aCrop({ plotId: plot.id, species });
  const grown = {
    ...records,
    crops: [crop],
    interventions: [anEntry({ plotId: plot.id, cropIds: [crop.id] })],
  };
  expect(filterJournal(grown, { search }, translatorFor(language)).entries).toHaveLength(count);
});
