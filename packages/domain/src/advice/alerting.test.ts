import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { aCrop, aPlot, aTask } from '../../test/builders';
import { aForecast, hour, NOW } from '../../test/forecasts';
import { weatherFormats } from '../weather/formats';
import { stillAhead, weatherAt } from '../weather/report';
import { sampleForecast } from '../weather/sample';
import { alertsToGive } from './alerting';
import { coverRows, cropsLine } from './checklist';
import { isDismissed, plannedTask } from './marks';
import { covers } from './scope';
import { taskFrom } from './taskFrom';

describe('the checklist', () => {
  function rows(...beds) {
    const plots = beds.map(([name, peak]) => ({ plot: aPlot({ name }), peak }));
    const crops = beds.flatMap(([, , ...names], at) =>
      names.map((species) => aCrop({ plotId: plots[at].plot.id, species })),
    );
    return coverRows({ date: '2027-04-14', plots }, crops).map((row) =>
      `${row.plot.name}: ${cropsLine(row, weatherFormats('en'))}`.replaceAll('\u00a0', ' '),
    );
  }

  test('has the plots with a crop at risk, most threatened first and unknown crops last', () => {
    expect(
      rows(
        ['Odd', -9, 'Ulluco'],
        ['Empty', -9],
        ['Bed 10', -1, 'Ulluco', 'tomato', 'Tomatoes', 'leek'],
        ['Bed 2', -1, 'tomato'],
        ['Hill', -3, 'tomato'],
      ),
    ).toEqual([
      'Hill: tomato (from 0 °C)',
      'Bed 2: tomato (from 0 °C)',
      'Bed 10: tomato (from 0 °C), Ulluco (not known: may be tender)',
      'Odd: Ulluco (not known: may be tender)',
    ]);
  });

  test('field case 24: at −2 °C Mâche is not at risk, and courgettes by another name are', () => {
    expect(rows(['A', -2, 'Mâche'], ['B', -2, 'zucchini'])).toEqual([
      expect.stringMatching(/^B: zucchini(?!.*not known)/),
    ]);
  });

  test('gives no temperature that only a class supplies', () => {
    expect(rows(['A', -9, 'kohlrabi'])).toEqual(['A: kohlrabi']);
  });
});

describe('alerts', () => {
  const plot = aPlot();
  const alerts = (weather, crops, now = NOW) => alertsToGive([{ plots: [plot], weather }], crops, now);
  const run = aForecast({ temperature_2m: { 29: -1, 53: -1, 77: -4, 125: -1 } });
  const times = (...args) => alerts(...args).map(({ notifyAt }) => notifyAt);

  test('a run of frosty nights alerts on its first, and then only when a crop is at risk', () => {
    const weather = weatherAt(run, NOW);
    expect(times(weather, [])).toEqual([hour(17), hour(113)]);
    expect(times(weather, [aCrop({ plotId: plot.id, species: 'lettuce' })])).toEqual([
      hour(17),
      hour(65),
      hour(113),
    ]);
  });

  test('the run is still known once its first night is over, from a new reply or a kept one', () => {
    const now = Date.parse(hour(41));
    for (const weather of [weatherAt(run, now), stillAhead(weatherAt(run, NOW), now)])
      expect(times(weather, [], now)).toEqual([hour(113)]);
  });

  test('the sample gives none', () => {
    expect(alerts(weatherAt(sampleForecast({ lat: 48, lon: 2 }, NOW), NOW), [])).toEqual([]);
  });
});

describe('what the grower saw', () => {
  const night = (lows, lowC = Math.min(...Object.values(lows))) => ({
    rule: 'cover_crops',
    event: '2027-04-14',
    hours: null,
    lowC,
    plots: Object.entries(lows).map(([id, low]) => ({ id, lowC: low })),
  });
  const rain = (from, to) => ({
    ...night({ a: null }, null),
    event: hour(from + 2).slice(0, 10),
    hours: { startsAt: hour(from), endsAt: hour(to) },
  });

  test.each([
    ['a plot leaving', night({ a: -1, b: -1 }), night({ a: -1 }), true],
    ['a fall at the milder plot', night({ a: -0.4, b: -7 }), night({ a: -5, b: -7 }), false],
    ['a frost turning harmless', night({ a: -1 }), night({}, -7), true],
    ['a harmless frost turning harmful', night({}, -1), night({ a: -1 }), false],
    ['a harmless frost deepening', night({}, -0.3), night({}, -8), false],
    ['the next night', night({ a: -1 }), { ...night({ a: -1 }), event: '2027-04-15' }, false],
    ['rain moving past midnight', rain(22, 24), rain(25, 27), true],
    ['a whole wet day after it', rain(22, 24), rain(24, 40), false],
  ])('and %s', (_, seen, current, expected) => expect(covers(seen, current)).toBe(expected));

  const item = (scope) => ({
    id: 'aa887ce3-f562-530c-91c5-7348ba25da99',
    plotIds: [],
    task: { title: 'Cover', type: 'upkeep', dueOn: null },
    dismissed: false,
    taskId: null,
    scope,
  });
  const [mild, cold] = [item(night({ a: -1 })), item(night({ a: -8 }))];

  test('decides on the phone too, while a dismissal or a plan waits to be sent', () => {
    const task = aTask();
    expect([mild, cold].map((shown) => isDismissed(shown, [mild]))).toEqual([true, false]);
    expect([mild.id, randomUUID()].map((id) => isDismissed(item(null), [{ id }]))).toEqual([true, false]);
    const plans = [{ taskId: task.id, scope: mild.scope }];
    expect([mild, cold].map((shown) => plannedTask(shown, plans, [task]))).toEqual([task, undefined]);
    expect(plannedTask(mild, plans, [])).toBeUndefined();
  });

  test('advice that returns rewrites its open task, and leaves a finished one alone', () => {
    const made = (tasks) => taskFrom(cold, { plots: [], crops: [], tasks }, '2027-04-14');
    const first = { ...made([]), plannedMin: 20 };
    expect(made([first])).toMatchObject({ id: first.id, plannedMin: 20 });
    expect(made([{ ...first, status: 'done' }]).id).not.toBe(first.id);
  });
});
