import { expect, test } from 'vitest';
import { aCrop, anEntry, aPlot } from '../../test/builders';
import { translatorFor } from '../texts/translations';
import { filterJournal, withoutDeleted } from './journal';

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
  ["lamb's lettuce", 'en', 'mache', 1],
  ['Butternut', 'en', 'squash', 1],
  ['tomato', 'en', 'cherry', 0],
])('with a crop stored as %s, the search in %s for %s finds %i', (species, language, search, count) => {
  const crop = aCrop({ plotId: plot.id, species });
  const grown = {
    ...records,
    crops: [crop],
    interventions: [anEntry({ plotId: plot.id, cropIds: [crop.id] })],
  };
  expect(filterJournal(grown, { search }, translatorFor(language)).entries).toHaveLength(count);
});

test.each([
  ['en', 'bunches', 1],
  ['fr', 'botte', 1],
  ['en', 'seau', 1],
  ['en', 'pepiniere', 2],
  ['en', 'crate', 0],
])('measures and blocks are searched: in %s, %s finds %i', (language, search, count) => {
  const farm = {
    ...records,
    plots: [{ ...plot, block: 'Pépinière' }],
    interventions: ['bunch', 'Seaux'].map((measure) => anEntry({ plotId: plot.id, count: 3, measure })),
  };
  expect(filterJournal(farm, { search }, translatorFor(language)).count).toBe(count);
});

test('a filter lets go of what has been deleted, and keeps the rest', () => {
  const filter = { search: 'mulch', plotIds: ['north', 'south'], cropId: 'leeks' };
  const [none, crops] = [new Set(), new Set(['leeks'])];
  expect(withoutDeleted(filter, new Set(filter.plotIds), crops)).toBe(filter);
  expect(withoutDeleted(filter, new Set(['south']), crops)).toEqual({ ...filter, plotIds: ['south'] });
  expect(withoutDeleted(filter, none, none)).toEqual({ search: 'mulch' });
});
