import { describe, expect, test } from 'vitest';
import { aBaseline } from '../../test/builders';
import { aFarm, APRIL, clockAt, noonOn } from '../../test/growerRecords';
import { baselineRates } from './baselines';
import { ALL_TIME } from './periods';
import { savingsOver } from './savings';

const MAY = clockAt(noonOn('2026-05-10'));

function marchFarm() {
  const farm = aFarm();
  const tomato = farm.crop();
  const water = (day, costEur, quantity = 200) => farm.log(tomato, { at: noonOn(day), costEur, quantity });
  water('2026-03-01', 4, 200);
  water('2026-03-30', 6, 300);
  return {
    ...farm,
    tomato,
    water,
    rate: (measure, clock = MAY, type = 'watering') =>
      baselineRates(farm.ledger(), measure, clock).get('tomato')[type].perM2,
    april: (measure = 'cost') => savingsOver(farm.ledger(), measure, APRIL, MAY),
  };
}

describe('baselines', () => {
  test('average the first 30 days, and apply from the 31st', () => {
    const { rate } = marchFarm();
    expect(rate('cost', clockAt('2026-03-30T23:59:59.999Z'))).toBeNull();
    expect(rate('cost', clockAt('2026-03-31T00:00:00.000Z'))).toBe(0.05);
    expect(rate('water')).toBe(2.5);
  });

  test('count local days, across a clock change', () => {
    const { rate } = marchFarm();
    expect(rate('cost', clockAt('2026-03-30T21:59:00.000Z', 'Europe/Paris'))).toBeNull();
    expect(rate('cost', clockAt('2026-03-30T22:00:00.000Z', 'Europe/Paris'))).toBe(0.05);
  });

  test('move with a back-dated entry', () => {
    const { rate, water } = marchFarm();
    water('2026-02-20', 2);
    expect(rate('cost')).toBe(0.03);
  });

  test('use a pair’s own first 30 days when it came later', () => {
    const { rate, log, tomato } = marchFarm();
    const feed = (day, costEur) => log(tomato, { type: 'fertilising', at: noonOn(day), costEur });
    feed('2026-03-02', null);
    feed('2026-04-15', 10);
    feed('2026-05-14', 20);
    feed('2026-05-15', 90);
    expect(rate('cost', MAY, 'fertilising')).toBeNull();
    expect(rate('cost', clockAt(noonOn('2026-05-15')), 'fertilising')).toBe(0.15);
  });

  test('leave out a blank cost and keep a typed 0', () => {
    const { rate, water } = marchFarm();
    water('2026-03-05', null);
    expect(rate('cost')).toBe(0.05);
    water('2026-03-06', 0);
    expect(rate('cost')).toBeCloseTo(10 / 300);
  });

  test('give way at once to the latest manual one, measure by measure', () => {
    const { rate, add } = marchFarm();
    add(
      'baselines',
      aBaseline({ cropSpecies: ' Tomatoes', costPerM2: 0.08, updatedAt: noonOn('2026-03-03') }),
    );
    add('baselines', aBaseline({ costPerM2: 0.5, updatedAt: noonOn('2026-03-02') }));
    expect(rate('cost', clockAt(noonOn('2026-03-04')))).toBe(0.08);
    expect(rate('water')).toBe(2.5);
  });
});

describe('savings', () => {
  test('sum baseline × area − cost', () => {
    const { april, water, add } = marchFarm();
    expect(april().saved).toBe(0);
    water('2026-04-20', 6);
    expect(april().saved).toBe(-1);
    water('2026-04-10', 3);
    water('2026-04-11', null);
    expect(april()).toMatchObject({ saved: 1, expected: 10, used: 9, withoutBaseline: [] });
    add('baselines', aBaseline({ costPerM2: 0.08 }));
    expect(april().saved).toBe(7);
  });

  test('work alike for water', () => {
    const { april, water } = marchFarm();
    water('2026-04-10', null, 150);
    water('2026-04-20', null, 225);
    expect(april('water').saved).toBe(125);
  });

  test('are unknown until a baseline applies, and say when one will', () => {
    const savings = savingsOver(marchFarm().ledger(), 'cost', ALL_TIME, clockAt(noonOn('2026-03-30')));
    expect(savings).toMatchObject({ saved: null, nextBaselineAt: '2026-03-31T00:00:00.000Z' });
  });

  test('set apart the items that have no baseline', () => {
    const { april, log, tomato } = marchFarm();
    log(tomato, { type: 'treatment', at: noonOn('2026-04-25'), costEur: 9 });
    log([], { at: noonOn('2026-04-26'), costEur: 2 });
    expect(april().saved).toBe(0);
    expect(april().withoutBaseline).toHaveLength(2);
  });

  test('never count one entry’s crops for more than the plot', () => {
    const farm = aFarm();
    farm.add('baselines', aBaseline());
    farm.log([farm.crop(), farm.crop(), farm.crop()], { costEur: 3 });
    expect(savingsOver(farm.ledger(), 'cost', ALL_TIME, MAY).saved).toBe(2);
  });
});
