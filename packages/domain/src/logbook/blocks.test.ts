import { expect, test } from 'vitest';
import { aPlot } from '../../test/builders';
import { blocksOf, plotsInUse, searchPlots, wholeBlock } from './blocks';

const plots = [
  aPlot({ name: 'Orchard' }),
  aPlot({ name: 'Bed 10', block: 'Pré haut' }),
  aPlot({ name: 'Bed 2', block: 'Pré haut' }),
  aPlot({ name: 'bed 3', block: 'pre-haut' }),
  aPlot({ name: 'Bed 4', block: 'Pré haut', archivedOn: '2026-01-01' }),
  aPlot({ name: 'Tunnel', block: 'Covered' }),
];
const [orchard, ten, two, three, archived] = plots;
const names = (list) => list.map((plot) => plot.name);

test('blocks gather their plots however the name was typed, in natural order', () => {
  expect(blocksOf(plots).map((block) => [block.name, names(block.plots)])).toEqual([
    ['Covered', ['Tunnel']],
    ['Pré haut', ['Bed 2', 'bed 3', 'Bed 4', 'Bed 10']],
    [null, ['Orchard']],
  ]);
});

test('an archived plot is not in use', () => {
  expect(names(plotsInUse(plots))).toEqual(['Tunnel', 'Bed 2', 'bed 3', 'Bed 10', 'Orchard']);
});

test('a search reads names, blocks and further words, in any order', () => {
  expect(names(searchPlots(plots, '10 PRE'))).toEqual(['Bed 10']);
  expect(searchPlots(plots, 'mache', (plot) => (plot === two ? 'Mâche' : ''))).toEqual([two]);
});

test('a choice is a whole block only with all its plots in use, and no other', () => {
  expect(wholeBlock([ten, two, three], plots)).toBe('Pré haut');
  expect(wholeBlock([ten, two, three, archived], plots)).toBe('Pré haut');
  expect(wholeBlock([ten, two], plots)).toBeUndefined();
  expect(wholeBlock([ten, two, three, orchard], plots)).toBeUndefined();
});
