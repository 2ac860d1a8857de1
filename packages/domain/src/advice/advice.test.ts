import { describe, expect, test } from 'vitest';
import { aPlot, aTask } from '../../test/builders';
import { aForecast, hour, NOW } from '../../test/forecasts';
import { aFarm } from '../../test/growerRecords';
import { ownFigures } from '../insights/comparison';
import { weatherFormats } from '../weather/formats';
import { sampleForecast } from '../weather/sample';
import { cheapestPractices, costAdvice } from './costAdvice';
import { harmedFromC } from './frostDamage';
import { outlookOf } from './outlook';
import { PLOT_RULES, WEATHER_RULES, weatherAdvice } from './weatherAdvice';
import { isInGround } from './plotState';

const formats = weatherFormats('en');
const plain = (advice) => ({
  ...advice,
  text: advice.text.replaceAll('\u00a0', ' '),
  reason: advice.reason.replaceAll('\u00a0', ' '),
});

/** Only what a rule says that it reads, as the server gives it. */
function readFor({ reads }, { crops, interventions, tasks }, now) {
  const { type, withinMs, latestPerPlot = Infinity, withCrops } = reads.entries ?? {};
  const entries = interventions
    .filter((entry) => entry.type === type && Date.parse(entry.at) >= now - withinMs)
    .sort((a, b) => b.at.localeCompare(a.at))
    .filter(
      (entry, at, all) =>
        all.slice(0, at).filter(({ plotId }) => plotId === entry.plotId).length < latestPerPlot,
    )
    .map((entry) => (withCrops ? entry : { ...entry, cropIds: [] }));
  const isNamed = ({ id }) => entries.some(({ cropIds }) => cropIds.includes(id));
  return {
    interventions: entries,
    crops: crops.filter((crop) => (reads.crops && isInGround(crop)) || isNamed(crop)),
    tasks: tasks.filter((task) => task.status === 'open' && reads.tasks?.includes(task.type)),
  };
}

function advise(farm, fields, { earlier = [], now = NOW, tasks = [] } = {}) {
  const forecast = fields && (fields.source ? fields : aForecast(fields));
  const outlooks = new Map([['48.11,-1.68', forecast && outlookOf(forecast, now)]]);
  const records = { ...farm.records(), tasks };
  const byRule = Object.fromEntries(
    WEATHER_RULES.map((rule) => [rule, readFor(PLOT_RULES[rule], records, now)]),
  );
  return weatherAdvice({ plots: records.plots, byRule }, { outlooks, earlier, now, formats }).map(plain);
}
const rules = (...args) => advise(...args).map(({ rule }) => rule);

function growing(cropFields = {}, plotFields = {}) {
  const farm = aFarm(plotFields);
  return Object.assign(farm, { first: farm.crop(cropFields) });
}

const FROST = { temperature_2m: { 28: -1, 29: -2 } };

describe('cover crops', () => {
  test('applies below 0 °C, with or without crops', () => {
    expect(rules(aFarm(), { temperature_2m: { 29: 0 } })).toEqual([]);
    expect(advise(aFarm(), FROST)).toMatchObject([
      {
        rule: 'cover_crops',
        text: 'Frost: nothing you have logged should be harmed. Remember to cover crops that you have not logged.',
        plotIds: [],
        reason: 'Frost is forecast Thu 04:00 to 06:00, down to −2 °C.',
        expiresAt: hour(30),
        task: { dueOn: '2027-04-14' },
      },
    ]);
  });

  test('is one item for all plots, and names the growing crops that this low harms, most tender first', () => {
    const farm = aFarm();
    const tunnel = farm.add('plots', aPlot({ name: 'Tunnel', type: 'greenhouse' }));
    ['lettuce', 'leek', 'Tomatoes'].forEach((species) => farm.crop({ species }));
    farm.crop({ species: 'basil', status: 'planned' });
    farm.crop({ species: 'Ulluco', plotId: tunnel.id, status: 'harvesting' });
    const [advice, ...others] = advise(farm, FROST);
    expect(others).toEqual([]);
    expect(advice.plotIds).toEqual([farm.plot.id, tunnel.id]);
    expect(advice.text).toBe(
      'Remember to cover crops against frost: tomato, lettuce and 1 more in North bed and Tunnel.',
    );
    expect(advice.reason).toMatch(
      /At risk: tomato \(from 0 °C\), lettuce.* and Ulluco \(not known: may be tender\)\. Close Tunnel too\.$/,
    );
    expect(advise(farm, { temperature_2m: { 29: -1.9 } })[0].reason).not.toContain('lettuce');
  });

  test('names the courgettes, and none of thirty empty beds', () => {
    const farm = growing({ species: 'zucchini' }, { name: 'West bed' });
    for (let nth = 0; nth < 30; nth++) farm.add('plots', aPlot({ name: `Bed ${nth}` }));
    expect(advise(farm, FROST)).toMatchObject([
      { text: 'Remember to cover crops against frost: zucchini in West bed.', plotIds: [farm.plot.id] },
    ]);
  });

  test('a harmless night does not hide the harmful one after it', () => {
    const farm = growing({ species: 'lettuce' });
    expect(advise(farm, { temperature_2m: { 29: -0.5, 53: -6, 77: -7 } })).toMatchObject([
      { event: '2027-04-14', plotIds: [] },
      { event: '2027-04-15', plotIds: [farm.plot.id] },
    ]);
  });

  test('gives the age of an old forecast', () => {
    const forecast = aForecast({ temperature_2m: { 101: -2 } });
    expect(advise(aFarm(), forecast, { now: Date.parse(hour(83)) })[0].reason).toMatch(
      /From a forecast 3 days old\.$/,
    );
  });

  test.each([
    ['pepper', '2027-01-10', 48, 0],
    ['endive', '2027-01-10', 48, -2],
    ['kohlrabi', '2027-01-10', 48, -5],
    ['apple', '2027-02-28', 48, null],
    ['apple', '2027-03-01', 48, -2.2],
    ['apple', '2027-05-31', 48, -2.2],
    ['apple', '2027-06-01', 48, null],
    ['apple', '2027-10-01', -21, -2.2],
  ])('%s on %s at latitude %i is harmed from %s', (species, date, latitude, limit) => {
    expect(harmedFromC(species, date, latitude)).toBe(limit);
  });

  test('comes once for a run of frosty nights, and again after a mild one', () => {
    const advice = advise(aFarm(), { temperature_2m: { 29: -1, 53: -6, 77: -2, 125: -1 } });
    expect(advice.map(({ event }) => event)).toEqual(['2027-04-14', '2027-04-18']);
    expect(advice[0].reason).toContain('The 2 nights after freeze too, down to −6 °C.');
  });

  test('is the same event when the frost moves across midnight', () => {
    expect(advise(aFarm(), { temperature_2m: { 23: -1 } })[0].event).toBe(advise(aFarm(), FROST)[0].event);
  });

  test('says when the forecast is the sample, and keeps a plot’s name as text', () => {
    const name = '{{low}} $t(advice.sample) <b>';
    const [advice] = advise(growing({}, { name }), sampleForecast({ lat: 48.11, lon: -1.68 }, NOW));
    expect(advice).toMatchObject({
      text: `Remember to cover crops against frost: tomato in ${name}.`,
      reason: expect.stringMatching(/^Sample forecast/),
    });
  });
});

test('frost risk needs a tender crop outdoors', () => {
  const chilly = { temperature_2m: { 29: 2 } };
  expect(advise(growing(), chilly)).toMatchObject([{ text: 'Keep covers ready for tomato in North bed.' }]);
  expect(rules(growing({ species: 'leek' }), chilly)).toEqual([]);
  expect(rules(growing({ status: 'finished' }), chilly)).toEqual([]);
  expect(rules(growing({}, { type: 'greenhouse' }), chilly)).toEqual([]);
});

describe('skip watering', () => {
  test.each([
    [{ 15: 2.5, 20: 2.4 }, []],
    [{ 15: 2.5, 20: 2.5 }, ['skip_watering']],
    [{ 34: 6 }, ['skip_watering']],
    [{ 35: 6 }, []],
    [{ 10: 6 }, []],
  ])('with rain of %j: %j', (precipitation, expected) => {
    expect(rules(aFarm(), { precipitation })).toEqual(expected);
  });

  test('field case 25: is not for snow, and neither is “hold inputs”', () => {
    const snow = { temperature_2m: -6, weather_code: 73 };
    expect(rules(aFarm(), { ...snow, precipitation: (at) => (at >= 15 && at < 21 ? 1.5 : 0) })).toEqual([
      'cover_crops',
    ]);
    expect(rules(aFarm(), { temperature_2m: -4, weather_code: 75, precipitation: { 15: 11 } })).toEqual([
      'cover_crops',
    ]);
  });

  test('is never for a greenhouse', () => {
    expect(rules(aFarm({ type: 'greenhouse' }), { precipitation: { 15: 20 } })).toEqual([]);
  });

  test('gives the litres and euros of the usual watering', () => {
    const farm = growing();
    [
      [200, 3],
      [180, null],
      [900, 5],
    ].forEach(([quantity, costEur]) => farm.log(farm.first, { quantity, costEur, at: hour(-200) }));
    expect(advise(farm, { precipitation: { 15: 8 } })[0].reason).toBe(
      '8 mm of rain is forecast within 24 h (Wed 14:00 to 15:00). That saves your usual 200 l and €4.00.',
    );
  });

  test('field case 19: is withdrawn when the rain falls from 8 mm to 1 mm', () => {
    const farm = aFarm();
    const earlier = advise(farm, { precipitation: { 15: 8 } });
    expect(earlier).toHaveLength(1);
    expect(advise(farm, { precipitation: { 15: 1 } }, { earlier })).toEqual([]);
  });
});

describe('hold inputs', () => {
  test.each([
    [{ 50: 9.9 }, []],
    [{ 59: 10 }, ['hold_inputs']],
    [{ 60: 10 }, []],
  ])('with rain of %j: %j', (precipitation, expected) => {
    expect(rules(aFarm(), { precipitation })).toEqual(expected);
  });

  test('names the open tasks that the rain would wash out', () => {
    const farm = aFarm();
    const task = (title, fields) =>
      aTask({ title, type: 'treatment', plotId: farm.plot.id, dueOn: '2027-04-15', ...fields });
    const tasks = [
      task('Spray copper'),
      task('Done', { status: 'done' }),
      task('Later', { dueOn: '2027-04-17' }),
      task('Weed', { type: 'upkeep' }),
      task('Elsewhere', { plotId: aPlot().id }),
    ];
    expect(advise(farm, { precipitation: { 50: 14 } }, { tasks })[0].text).toMatch(
      /drainage\. Move your task “Spray copper”\.$/,
    );
  });
});

describe('water', () => {
  const dry = { et0_fao_evapotranspiration: { '-58': 5, '-34': 5, '-10': 5 }, precipitation: { '-20': 2 } };
  const watered = (quantity, plotFields, at = hour(-5)) => {
    const farm = growing({ areaM2: 20 }, plotFields);
    farm.log(farm.first, { quantity, at });
    return farm;
  };

  test('worked value: 20 m² of tomato, 15 mm of ET0, 2 mm of rain and 60 l logged need 245 l', () => {
    const farm = watered(60);
    expect(advise(farm, dry)).toMatchObject([
      {
        text: 'Water North bed with about 245 l.',
        reason: expect.stringContaining(
          'used 17.3 mm and got 2 mm of rain and 3 mm from you, so it is 12.3 mm short',
        ),
        cropId: farm.first.id,
      },
    ]);
  });

  test('starts at a shortfall of 10 mm, counting only the waterings of the last 72 hours', () => {
    expect(rules(watered(105), dry)).toEqual(['water']);
    expect(rules(watered(106), dry)).toEqual([]);
    expect(rules(watered(500, {}, hour(-63)), dry)).toEqual(['water']);
  });

  test('gives way to coming rain outdoors, while a greenhouse gets no rain at all', () => {
    const rainAhead = { ...dry, precipitation: { '-20': 2, 15: 6 } };
    expect(rules(watered(60), rainAhead)).toEqual(['skip_watering']);
    expect(advise(watered(60, { type: 'greenhouse' }), rainAhead)[0].text).toContain('285 l');
  });

  test('never counts more than the plot, and spreads a watering with no crop over all of it', () => {
    const farm = growing({}, { areaM2: 20 });
    farm.crop();
    farm.log([], { quantity: 60, at: hour(-5) });
    expect(advise(farm, dry)[0].text).toContain('245 l');
  });

  test('gives nothing without a coefficient or with unknown ET0', () => {
    expect(rules(growing({ species: 'leek' }), dry)).toEqual([]);
    expect(rules(growing(), { et0_fao_evapotranspiration: (count) => (count === -3 ? null : 1) })).toEqual(
      [],
    );
  });
});

describe('earlier advice', () => {
  const farm = growing();
  const earlier = advise(farm, FROST);

  test('outlasts unknown weather and a missing forecast, until its time has passed', () => {
    expect(advise(farm, { temperature_2m: { 29: null } }, { earlier })).toEqual(earlier);
    expect(advise(farm, undefined, { earlier })).toEqual(earlier);
    expect(advise(farm, undefined, { earlier, now: Date.parse(hour(30)) })).toEqual([]);
  });

  test('goes when its own hours are known to be mild, or its plot has moved', () => {
    expect(advise(farm, { temperature_2m: { 15: null } }, { earlier })).toEqual([]);
    expect(advise(aFarm({ centerLat: 43 }), undefined, { earlier })).toEqual([]);
  });

  test('from the sample never stands in for a forecast', () => {
    const fromSample = advise(farm, sampleForecast({ lat: 48.11, lon: -1.68 }, NOW));
    expect(advise(farm, undefined, { earlier: fromSample })).toEqual([]);
  });
});

describe('cost', () => {
  function costs(crops, median) {
    const farm = aFarm();
    for (const [costEur, kg, product] of crops) {
      const crop = farm.crop({ status: 'finished' });
      farm.log(crop, { type: 'fertilising', costEur, product });
      farm.harvest(crop, kg);
    }
    const { costPerKg } = ownFigures(farm.ledger(), { now: NOW }).get('tomato');
    const cheapest = cheapestPractices(farm.ledger()).get('tomato') ?? null;
    return costAdvice([{ species: 'tomato', costPerKg, medianCostPerKg: median, cheapest }], formats);
  }
  const twoCrops = [
    [30, 10, 'compost'],
    [36, 6, 'NPK'],
  ];

  test('above the regional median, points to the cheapest practice', () => {
    expect(costs(twoCrops, 4)).toMatchObject([
      {
        text: 'Look at your cheapest practice for tomato: fertilising with compost.',
        reason:
          'It costs you €4.13/kg, above the regional median of €4.00/kg. With that practice it cost €3.00/kg.',
      },
    ]);
  });

  test('names no practice that is no cheaper than the rest', () => {
    const alike = twoCrops.map(([, kg, product]) => [5 * kg, kg, product]);
    expect(costs(alike, 4)).toMatchObject([
      {
        text: 'Look at what your tomato costs to grow.',
        reason: expect.stringContaining('None of your practices has been cheaper'),
      },
    ]);
  });

  test('says nothing at the median, or without one', () => {
    expect(costs(twoCrops, 4.1)).toEqual([]);
    expect(costs(twoCrops, null)).toEqual([]);
  });

  test('with one finished crop, has no practice to name', () => {
    expect(costs([[20, 4, 'NPK']], 3)[0].text).toBe('Look at what your tomato costs to grow.');
  });
});
