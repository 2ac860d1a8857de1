import { ledgerOf } from '../src/costs/ledger';
import { aCrop, anEntry, aPlot } from './builders';

/** A grower's records, built up line by line: `const tomato = farm.crop(); farm.log(tomato, { costEur: 3 })`. */
export function aFarm(plotFields = {}) {
  const plot = aPlot(plotFields);
  const lists = { plots: [plot], crops: [], interventions: [], tasks: [], baselines: [] };
  const add = (resource, record) => (lists[resource].push(record), record);
  const crop = (fields = {}) => add('crops', aCrop({ plotId: plot.id, ...fields }));
  const log = (crops, fields = {}) =>
    add(
      'interventions',
      anEntry({ plotId: plot.id, cropIds: [crops].flat().map(({ id }) => id), ...fields }),
    );
  const harvest = (crops, kg, fields = {}) => log(crops, { type: 'harvest', quantity: kg, ...fields });
  const records = () => ({
    plots: [...lists.plots],
    crops: [...lists.crops],
    tasks: [],
    baselines: [...lists.baselines],
    interventions: [...lists.interventions].sort((a, b) => b.at.localeCompare(a.at)),
  });
  return { plot, add, crop, log, harvest, records, ledger: () => ledgerOf(records()) };
}

export const noonOn = (day) => `${day}T12:00:00.000Z`;
export const clockAt = (instant, timeZone = 'UTC') => ({ now: Date.parse(instant), timeZone });
export const APRIL = { from: '2026-04-01T00:00:00.000Z', to: '2026-05-01T00:00:00.000Z' };
