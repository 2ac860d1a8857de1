import { isInUse, wholeBlock } from '@farm/domain/logbook/blocks';
import type { Plot } from '@farm/domain/logbook/records';
import type { TFunction } from 'i18next';
import { byName } from './names';

const NAMES_SHOWN = 3;

/** "Bed 1, Bed 2, Bed 3 and 4 more". */
export function firstNames(all: readonly string[], t: TFunction): string {
  const names = all.slice(0, NAMES_SHOWN).join(', ');
  const more = all.length - NAMES_SHOWN;
  return more > 0 ? t('plots.andMore', { names, count: more }) : names;
}

export function plotNames(plots: readonly Plot[], t: TFunction): string {
  const names = byName(plots).map((plot) => plot.name);
  return firstNames(names, t);
}

/** Some of `all` the plots in a few words: "All 30 plots", "North · 12 plots", or their names. */
export function plotsLabel(ids: readonly string[], all: readonly Plot[], t: TFunction): string {
  const wanted = new Set(ids);
  const chosen = all.filter((plot) => wanted.has(plot.id));
  const count = chosen.length;
  if (count <= NAMES_SHOWN) return plotNames(chosen, t);
  if (all.every((plot) => wanted.has(plot.id) || !isInUse(plot))) return t('plots.allCount', { count });
  const block = wholeBlock(chosen, all);
  return block ? `${block} · ${t('plots.count', { count })}` : plotNames(chosen, t);
}
