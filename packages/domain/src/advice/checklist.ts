import { groupBy } from '../costs/sums';
import { fold } from '../input/fold';
import type { Crop, Plot } from '../logbook/records';
import { findSpecies, plainSpecies } from '../species';
import { byName } from '../input/naturalOrder';
import { isOutdoors } from '../weather/events';
import type { WeatherFormats } from '../weather/formats';
import { cropName } from './findings';
import { harmedFromC } from './frostDamage';
import { isInGround } from './plotState';

/** A plot's crops of one name that the night may harm. */
export interface Threat {
  /** As the crops hold it. */
  species: string;
  cropIds: string[];
  /** A crop that we do not know may be tender, so it is listed, last. */
  isKnown: boolean;
  /** The species' published damage temperature, where it has one. */
  criticalC: number | null;
  /** How far the low is below where harm begins. */
  marginC: number;
}

export interface CoverRow {
  plot: Plot;
  lowC: number;
  /** Never empty; the most threatened first. */
  crops: Threat[];
}

export interface FrostyNight {
  date: string;
  plots: readonly { plot: Plot; peak: number }[];
}

export function byThreat(a: Threat | undefined, b: Threat | undefined): number {
  return Number(b?.isKnown) - Number(a?.isKnown) || Number(b?.marginC) - Number(a?.marginC);
}

function threatsTo(crops: readonly Crop[], plot: Plot, lowC: number, date: string): Threat[] {
  const alike = groupBy(crops, ({ species }) => plainSpecies(species)?.key ?? fold(species));
  return [...alike.values()]
    .flatMap((same) => {
      const species = same[0]?.species ?? '';
      const limitC = harmedFromC(species, date, plot.centerLat);
      if (limitC === null || lowC > limitC) return [];
      const known = findSpecies(species);
      const cropIds = same.map(({ id }) => id);
      return {
        species,
        cropIds,
        isKnown: !!known,
        criticalC: known?.criticalC ?? null,
        marginC: limitC - lowC,
      };
    })
    .sort((a, b) => byThreat(a, b) || a.species.localeCompare(b.species));
}

/** Which beds to cover: a row for each plot with a crop at risk, the most threatened first. */
export function coverRows({ date, plots }: FrostyNight, crops: readonly Crop[]): CoverRow[] {
  const growing = groupBy(crops.filter(isInGround), ({ plotId }) => plotId);
  return plots
    .map(({ plot, peak }) => ({
      plot,
      lowC: peak,
      crops: threatsTo(growing.get(plot.id) ?? [], plot, peak, date),
    }))
    .filter((row) => row.crops.length > 0)
    .sort(
      (a, b) =>
        byThreat(a.crops[0], b.crops[0]) ||
        Number(isOutdoors(b.plot)) - Number(isOutdoors(a.plot)) ||
        byName(a.plot, b.plot),
    );
}

/** "tomato (from 0 °C)", "Ulluco (not known: may be tender)". */
export function threatLabel({ species, isKnown, criticalC }: Threat, formats: WeatherFormats): string {
  const { t, celsius } = formats;
  const crop = cropName(species, formats);
  if (!isKnown) return t('advice.cover_crops.notKnown', { crop });
  return criticalC === null ? crop : t('advice.cover_crops.limit', { crop, temperature: celsius(criticalC) });
}

/** All of a row's crops, with none cut off. */
export function cropsLine({ crops }: CoverRow, formats: WeatherFormats): string {
  return crops.map((threat) => threatLabel(threat, formats)).join(', ');
}
