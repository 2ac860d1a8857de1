import fc from 'fast-check';
import { expect, test } from 'vitest';
import { aCrop, anEntry, aPlot } from '../../test/builders';
import { DAY_MS } from '../durations';
import { INTERVENTION_TYPES } from '../logbook/interventionTypes';
import { baselineRates } from './baselines';
import { ledgerOf } from './ledger';

const START = Date.parse('2026-01-01T12:00:00Z');
const clock = { now: START + 200 * DAY_MS, timeZone: 'Europe/Paris' };
const plot = aPlot();
const crops = ['tomato', 'tomato', 'leek'].map((species, nth) =>
  aCrop({ plotId: plot.id, species, areaM2: 7 + nth }),
);
const blank = anEntry({ plotId: plot.id });

const entry = fc.record({
  type: fc.constantFrom(...INTERVENTION_TYPES.slice(0, 3)),
  at: fc.nat(120).map((day) => new Date(START + day * DAY_MS).toISOString()),
  cropIds: fc.subarray([...crops.map(({ id }) => id), 'deleted']),
  costEur: fc.option(fc.nat(999).map((cents) => cents / 100)),
  quantity: fc.nat(50),
});
const change = fc.record({
  add: fc.array(entry, { maxLength: 2 }),
  removeAt: fc.option(fc.nat(12), { freq: 2 }),
});

const figuresOf = (ledger) => ({
  items: ledger.items,
  crops: ledger.crops,
  rates: ['cost', 'water'].map((measure) => baselineRates(ledger, measure, clock)),
});

test('a ledger kept up through saves and deletes equals one made from nothing, and so does the one before it', () => {
  fc.assert(
    fc.property(fc.array(change, { minLength: 20, maxLength: 30 }), (changes) => {
      let ledger = ledgerOf({ plots: [plot], crops, interventions: [], baselines: [] });
      for (const { add, removeAt } of changes) {
        const interventions = [
          ...ledger.records.interventions.filter((_, place) => place !== removeAt),
          ...add.map((fields) => ({ ...blank, ...fields })),
        ].sort((a, b) => b.at.localeCompare(a.at));
        const earlier = ledger;
        ledger = ledgerOf({ ...earlier.records, interventions }, earlier);
        for (const kept of [ledger, earlier])
          expect(figuresOf(kept)).toEqual(figuresOf(ledgerOf(kept.records)));
      }
    }),
    { seed: 1, numRuns: 40 },
  );
});
