import { isOutdoors } from '../weather/events';
import { addDays } from '../weather/localTime';
import { byThreat, coverRows, threatLabel, type CoverRow } from './checklist';
import {
  amounts,
  cropName,
  distinct,
  type Finding,
  type Occasion,
  type PlotRule,
  type Situation,
} from './findings';
import { isTender } from './frostDamage';

/** Names in a recommendation's one line. The checklist has them all. */
const NAMES_IN_LINE = 2;

/** Covers go on in the evening, whose date the night bears. */
const evening = ({ date, today }: Situation): string => (date > today ? date : today);

const lowOf = (findings: readonly Finding[]): number => Math.min(...amounts(findings));

function rowsOf({ date, findings }: Occasion): CoverRow[] {
  return coverRows(
    { date, plots: findings.map(({ plot, cause }) => ({ plot, peak: cause.amount })) },
    findings.flatMap(({ growing }) => growing.map(({ crop }) => crop)),
  );
}

/** The nights that follow one without a break. */
function nightsAfter({ date }: Occasion, nights: readonly Occasion[]): Occasion[] {
  const next = nights.find((night) => night.date === addDays(date, 1));
  return next ? [next, ...nightsAfter(next, nights)] : [];
}

function firstOfEachRun(nights: readonly Occasion[]): Occasion[] {
  return nights.filter(({ date }) => !nights.some((night) => night.date === addDays(date, -1)));
}

export const coverCrops: PlotRule = {
  reads: { crops: true },
  appliesTo: () => true,
  // A harmless night must not hide the harmful one behind it.
  choose: (nights) =>
    firstOfEachRun(nights).flatMap((first) => {
      const harmful = [first, ...nightsAfter(first, nights)].find((night) => rowsOf(night).length > 0);
      return harmful && harmful !== first ? [first, harmful] : first;
    }),
  word(situation, formats) {
    const { t, list, celsius } = formats;
    const rows = rowsOf(situation);
    const threats = rows.flatMap(({ crops }) => crops).sort(byThreat);
    const names = distinct(threats.map(({ species }) => cropName(species, formats)));
    const plots = rows.map(({ plot }) => plot);
    const glass = plots.filter((plot) => !isOutdoors(plot));
    const after = nightsAfter(situation, situation.occasions);
    const lowC = rows.length > 0 ? Math.min(...rows.map((row) => row.lowC)) : lowOf(situation.findings);
    const nameOf = ({ name }: { name: string }): string => name;
    return {
      text: [
        rows.length > 0
          ? t('advice.cover_crops.text', {
              crops: list(names, String, NAMES_IN_LINE),
              plots: list(plots, nameOf, NAMES_IN_LINE),
            })
          : t('advice.cover_crops.harmless'),
      ],
      reason: [
        t('advice.cover_crops.reason', { period: situation.period, low: celsius(lowC) }),
        rows.length > 0 &&
          t('advice.cover_crops.atRisk', {
            crops: list(distinct(threats.map((threat) => threatLabel(threat, formats)))),
          }),
        glass.length > 0 && t('advice.cover_crops.closeGlass', { plots: list(glass, nameOf) }),
        after.length > 0 &&
          t('advice.cover_crops.nightsAfter', {
            count: after.length,
            low: celsius(lowOf(after.flatMap(({ findings }) => findings))),
          }),
      ],
      task: {
        title:
          rows.length > 0
            ? t('advice.cover_crops.taskAtRisk', { plots: list(plots, nameOf) })
            : t('advice.cover_crops.taskHarmless'),
        type: 'upkeep',
        dueOn: evening(situation),
      },
      cropIds: threats.flatMap(({ cropIds }) => cropIds),
      scope: { lowC, plots: rows.map((row) => ({ id: row.plot.id, lowC: row.lowC })) },
    };
  },
};

export const frostRisk: PlotRule = {
  reads: { crops: true },
  appliesTo: ({ plot, growing }) => isOutdoors(plot) && growing.some(({ species }) => isTender(species)),
  choose: firstOfEachRun,
  word(situation, formats) {
    const { t, list, celsius } = formats;
    const { findings, period, plots } = situation;
    const tender = findings.flatMap(({ growing }) => growing.filter(({ species }) => isTender(species)));
    const crops = list(distinct(tender.map(({ species }) => cropName(species, formats))).sort());
    const lowC = lowOf(findings);
    return {
      text: [t('advice.frost_risk.text', { crops, plots })],
      reason: [t('advice.frost_risk.reason', { period, low: celsius(lowC) })],
      task: { title: t('advice.frost_risk.task', { plots }), type: 'upkeep', dueOn: evening(situation) },
      cropIds: tender.map(({ id }) => id),
      scope: { lowC, plots: findings.map(({ plot, cause }) => ({ id: plot.id, lowC: cause.amount })) },
    };
  },
};
