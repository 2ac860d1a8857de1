import { groupBy } from '../costs/sums';
import { foldName } from '../input/fold';
import type { Plot } from './records';

/** The plots that share a block's name, whatever its case and accents. Those in no block have `null`. */
export interface Block {
  name: string | null;
  plots: Plot[];
}

export const isInUse = (plot: Plot): boolean => plot.archivedOn === null;

export const blockKey = (name: string | null): string => foldName(name ?? '');

/** A typed block's name, in the spelling that the block already has. */
export function blockNamed(typed: string, plots: readonly Plot[]): string | null {
  const key = blockKey(typed);
  return key ? (plots.find((plot) => blockKey(plot.block) === key)?.block ?? typed.trim()) : null;
}

/** Sorts as plain text, with "Bed 2" before "Bed 10". */
const sortKey = (name: string): string =>
  foldName(name).replace(/\d+/g, (digits) => digits.padStart(12, '0'));

function inOrder<Named extends { name: string | null }>(items: readonly Named[]): Named[] {
  return items
    .map((item) => ({ item, key: item.name === null ? '\uffff' : sortKey(item.name) }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ item }) => item);
}

/** Blocks and their plots in natural order. The plots of no block come last. */
export function blocksOf(plots: readonly Plot[]): Block[] {
  const groups = groupBy(inOrder(plots), (plot) => blockKey(plot.block));
  return inOrder([...groups.values()].map((group) => ({ name: group[0]?.block ?? null, plots: group })));
}

/** The plots that are not archived, block by block. */
export function plotsInUse(plots: readonly Plot[]): Plot[] {
  return blocksOf(plots.filter(isInUse)).flatMap((block) => block.plots);
}

/** The plots in whose name, block or `moreWords` each word of the search is found. */
export function searchPlots(
  plots: readonly Plot[],
  search: string,
  moreWords: (plot: Plot) => string = () => '',
): readonly Plot[] {
  const words = foldName(search).split(' ').filter(Boolean);
  if (words.length === 0) return plots;
  return plots.filter((plot) => {
    const text = foldName(`${plot.name} ${plot.block ?? ''} ${moreWords(plot)}`);
    return words.every((word) => text.includes(word));
  });
}

/** The name of the block whose plots in use are all among the chosen, when nothing else is. */
export function wholeBlock(chosen: readonly Plot[], all: readonly Plot[]): string | undefined {
  const name = chosen[0]?.block;
  if (!name) return undefined;
  const key = blockKey(name);
  const isInBlock = (plot: Plot): boolean => plot.block === name || blockKey(plot.block) === key;
  const ids = new Set(chosen.map((plot) => plot.id));
  const isLeftOut = (plot: Plot): boolean => !ids.has(plot.id) && isInUse(plot) && isInBlock(plot);
  return chosen.every(isInBlock) && !all.some(isLeftOut) ? name : undefined;
}
