import { sumOf } from '../costs/sums';
import { DAY_MS, HOUR_MS } from '../durations';
import { isOutdoors } from '../weather/events';
import { amounts, cropName, distinct, type PlotRule } from './findings';
import { RAIN_THAT_WATERS, WATER_BALANCE_HOURS } from './outlook';
import { thirstyCrops, usualWatering } from './watering';

/** How many of a plot's latest waterings tell what is usual there. */
const USUAL_WATERINGS = 5;
const MAX_BALANCES_TOLD = 3;

export const skipWatering: PlotRule = {
  reads: { entries: { type: 'watering', withinMs: 366 * DAY_MS, latestPerPlot: USUAL_WATERINGS } },
  appliesTo: ({ plot }) => isOutdoors(plot),
  word({ findings, plots, period, hours, date }, { t, millimetres, number, euros }) {
    const usual = findings.map(usualWatering);
    const litres = sumOf(usual, (watering) => watering.litres ?? 0);
    const costEur = sumOf(usual, (watering) => watering.costEur ?? 0);
    const saving = { litres: number(litres), cost: euros(costEur) };
    const [least, most] = [Math.min(...amounts(findings)), Math.max(...amounts(findings))];
    const rain = {
      period,
      hours: RAIN_THAT_WATERS.withinHours,
      least: number(least),
      rain: millimetres(most),
    };
    return {
      text: [t('advice.skip_watering.text', { plots })],
      reason: [
        t(least === most ? 'advice.skip_watering.reason' : 'advice.skip_watering.reasonRange', rain),
        litres > 0 &&
          t(costEur > 0 ? 'advice.skip_watering.savesBoth' : 'advice.skip_watering.savesWater', saving),
      ],
      task: { title: t('advice.skip_watering.task', { plots }), type: 'upkeep', dueOn: date },
      scope: { hours },
    };
  },
};

export const holdInputs: PlotRule = {
  reads: { tasks: ['fertilising', 'treatment'] },
  appliesTo: ({ plot }) => isOutdoors(plot),
  word({ findings, plots, period, hours, today, date }, { t, number, list }) {
    const washedOut = findings
      .flatMap(({ tasks }) => tasks)
      .filter(({ dueOn }) => dueOn >= today && dueOn <= date);
    const titles = distinct(washedOut.map(({ title }) => t('advice.hold_inputs.quoted', { title }))).sort();
    return {
      text: [
        t('advice.hold_inputs.text', { plots }),
        titles.length > 0 && t('advice.hold_inputs.tasks', { tasks: list(titles), count: titles.length }),
      ],
      reason: [t('advice.hold_inputs.reason', { period, rate: number(Math.max(...amounts(findings))) })],
      task: { title: t('advice.hold_inputs.task', { plots }), type: 'upkeep', dueOn: today },
      scope: { hours },
    };
  },
};

export const water: PlotRule = {
  // The balance ends with the last whole hour.
  reads: {
    crops: true,
    entries: { type: 'watering', withinMs: (WATER_BALANCE_HOURS + 1) * HOUR_MS, withCrops: true },
  },
  appliesTo: (finding, others) =>
    !(isOutdoors(finding.plot) && others.some(({ rule }) => rule === 'skip_watering')) &&
    thirstyCrops(finding, finding.cause).length > 0,
  word({ findings, plots, today }, formats) {
    const { t, number, millimetres } = formats;
    const thirsty = findings
      .flatMap((finding) => thirstyCrops(finding, finding.cause))
      .sort((a, b) => b.litres - a.litres || a.planting.id.localeCompare(b.planting.id));
    const litres = number(Math.round(sumOf(thirsty, (crop) => crop.litres)));
    const balances = thirsty.slice(0, MAX_BALANCES_TOLD).map(({ planting, ...balance }) =>
      t('advice.water.balance', {
        crop: cropName(planting.crop.species, formats),
        plot: planting.plot.name,
        used: millimetres(balance.usedMm),
        rain: millimetres(balance.rainMm),
        watered: millimetres(balance.wateredMm),
        short: millimetres(balance.shortMm),
        litres: number(Math.round(balance.litres)),
      }),
    );
    const untold = thirsty.length - balances.length;
    return {
      text: [t('advice.water.text', { plots, litres })],
      reason: [
        t('advice.water.estimate'),
        ...balances,
        untold > 0 && t('advice.water.more', { count: untold }),
      ],
      task: { title: t('advice.water.task', { plots, litres }), type: 'watering', dueOn: today },
      cropIds: thirsty.map(({ planting }) => planting.id),
    };
  },
};
