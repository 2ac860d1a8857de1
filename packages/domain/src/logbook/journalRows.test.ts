import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { aCrop, anEntry, aPlot } from '../../test/builders';
import { translatorFor } from '../texts/translations';
import { wholeOf } from './jobs';
import { filterJournal } from './journal';
import { journalRows } from './journalRows';

const dayStart = (at) => `${at.slice(0, 10)}T00:00:00.000Z`;
const plots = [aPlot(), aPlot(), aPlot()];
const plotId = plots[0].id;
const crops = [25, 75].map((areaM2) => aCrop({ plotId, areaM2 }));
const jobId = randomUUID();
const interventions = [
  anEntry({
    plotId,
    cropIds: crops.map(({ id }) => id),
    type: 'harvest',
    quantity: 12,
    costEur: 4,
    at: '2026-05-02T09:00:00.000Z',
  }),
  ...plots.map(({ id }) =>
    anEntry({ plotId: id, jobId, quantity: 100, costEur: 0.1, at: '2026-05-02T00:00:00.000Z' }),
  ),
  anEntry({ plotId, type: 'fertilising', quantity: 50, at: '2026-05-01T23:59:00.000Z' }),
];
const records = { plots, crops, interventions, tasks: [], baselines: [] };

function rowsUnder(filter, least = 10) {
  const { entries, counted } = filterJournal(records, { search: '', ...filter }, translatorFor('en'));
  return journalRows(entries, { least, dayStart, counted });
}

test('a job is one row, and each day opens with its totals, in which compost is no harvest', () => {
  expect(rowsUnder({}).map(({ job, day }) => [job.length, day])).toEqual([
    [1, { harvestKg: 12, waterL: 300, costEur: 4.3 }],
    [3, undefined],
    [1, { harvestKg: 0, waterL: 0, costEur: 0 }],
  ]);
  expect(filterJournal(records, { search: 'watering' }, translatorFor('en')).count).toBe(1);
});

test('only as many days are read as the rows need, each of them whole', () => {
  expect(rowsUnder({}, 1)).toHaveLength(2);
});

test("under a plot's filter a job is that plot's share", () => {
  const [{ job, day }] = rowsUnder({ plotIds: [plots[1].id] });
  expect([wholeOf(job).quantity, day]).toEqual([100, { harvestKg: 0, waterL: 100, costEur: 0.1 }]);
});

test("under a crop's filter the totals are that crop's", () => {
  expect(rowsUnder({ cropId: crops[0].id })[0].day).toEqual({ harvestKg: 3, waterL: 0, costEur: 1 });
});
