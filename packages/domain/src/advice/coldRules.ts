import {
  amounts,
  cropName,
  distinct,
  plotNames,
  type Finding,
  type PlotRule,
  type Situation,
} from './findings';
import { criticalC, isTender } from './frostDamage';

/** The crops that the low at their plot harms, most tender first. */
function harmedCrops(findings: readonly Finding[]): { id: string; species: string; limitC: number }[] {
  return findings
    .flatMap(({ plot, growing, cause }) =>
      growing.flatMap(({ crop }) => {
        const limitC = criticalC(crop.species, cause.date, plot.centerLat);
        return limitC !== null && cause.amount <= limitC
          ? { id: crop.id, species: crop.species, limitC }
          : [];
      }),
    )
    .sort((a, b) => b.limitC - a.limitC || a.species.localeCompare(b.species));
}

/** Covers go on in the evening, whose date the night bears. */
const evening = ({ date, today }: Situation): string => (date > today ? date : today);

export const coverCrops: PlotRule = {
  appliesTo: () => true,
  word(situation, formats) {
    const { t, list, celsius } = formats;
    const { findings, period, plots } = situation;
    const outdoors = findings.filter(({ isOutdoors }) => isOutdoors);
    const greenhouses = findings.filter(({ isOutdoors }) => !isOutdoors);
    const harmed = harmedCrops(findings);
    const harmedSpecies = [...new Map(harmed.map((crop) => [crop.species, crop])).values()];
    const limits = harmedSpecies.map(({ species, limitC }) =>
      t('advice.cover_crops.limit', { crop: cropName(species, formats), temperature: celsius(limitC) }),
    );
    const after = findings.flatMap(({ cause }) => cause.nightsAfter ?? []);
    const underGlass = { plots: plotNames(greenhouses, formats), count: greenhouses.length };
    return {
      text: [
        outdoors.length > 0 && t('advice.cover_crops.outdoors', { plots: plotNames(outdoors, formats) }),
        greenhouses.length > 0 &&
          t(
            outdoors.length > 0 ? 'advice.cover_crops.greenhouseToo' : 'advice.cover_crops.greenhouse',
            underGlass,
          ),
        harmed.length > 0 &&
          t('advice.cover_crops.first', {
            crops: list(distinct(harmedSpecies.map(({ species }) => cropName(species, formats)))),
          }),
      ],
      reason: [
        t('advice.cover_crops.reason', { period, low: celsius(Math.min(...amounts(findings))) }),
        harmed.length > 0 && t('advice.cover_crops.harm', { limits: list(distinct(limits)) }),
        after.length > 0 &&
          t('advice.cover_crops.nightsAfter', {
            count: Math.max(...after.map(({ count }) => count)),
            low: celsius(Math.min(...after.map(({ lowC }) => lowC))),
          }),
      ],
      task: { title: t('advice.cover_crops.task', { plots }), type: 'upkeep', dueOn: evening(situation) },
      cropIds: harmed.map(({ id }) => id),
    };
  },
};

export const frostRisk: PlotRule = {
  appliesTo: ({ isOutdoors, growing }) => isOutdoors && growing.some(({ species }) => isTender(species)),
  word(situation, formats) {
    const { t, list, celsius } = formats;
    const { findings, period, plots } = situation;
    const tender = findings.flatMap(({ growing }) => growing.filter(({ species }) => isTender(species)));
    const crops = list(distinct(tender.map(({ species }) => cropName(species, formats))).sort());
    return {
      text: [t('advice.frost_risk.text', { crops, plots })],
      reason: [t('advice.frost_risk.reason', { period, low: celsius(Math.min(...amounts(findings))) })],
      task: { title: t('advice.frost_risk.task', { plots }), type: 'upkeep', dueOn: evening(situation) },
      cropIds: tender.map(({ id }) => id),
    };
  },
};
