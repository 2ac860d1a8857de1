import { findSpecies, type Species, type SpeciesKey } from '@farm/domain/species';
import { FLOWER, FLOWERS_AND_GRAIN, GRASS } from './flowersAndGrain';
import { FRUIT, FRUIT_TREE } from './fruit';
import { FRUITING_VEGETABLES } from './fruitingVegetables';
import { HERB, LEAVES, SEEDLING } from './leaves';
import { ROOTS } from './roots';
import type { Picture } from './shapes';

type BySpecies = Partial<Record<SpeciesKey, Picture>>;

const OWN = { ...FRUITING_VEGETABLES, ...ROOTS, ...LEAVES, ...FRUIT, ...FLOWERS_AND_GRAIN };

const LOOKALIKES: BySpecies = {
  maize: OWN['sweet corn'],
  'runner bean': OWN['green bean'],
  'field bean': OWN['broad bean'],
  'root parsley': OWN.parsnip,
  horseradish: OWN.parsnip,
  salsify: OWN.parsnip,
  'fodder beet': OWN['sugar beet'],
  'jerusalem artichoke': OWN.potato,
  'sprouting broccoli': OWN.broccoli,
  'chinese cabbage': OWN['pak choi'],
  cardoon: OWN.artichoke,
  nectarine: OWN.peach,
  quince: OWN.pear,
  tayberry: OWN.raspberry,
  chestnut: OWN.hazelnut,
  mustard: OWN.rapeseed,
};

/** Within its kind, as a family alone would give tobacco a tomato. */
const BY_FAMILY: Partial<Record<`${Species['kind']} ${string}`, Picture>> = {
  'vegetable Amaranthaceae': OWN.spinach,
  'vegetable Amaryllidaceae': OWN['spring onion'],
  'vegetable Brassicaceae': OWN.rocket,
  'vegetable Cucurbitaceae': OWN['winter squash'],
  'vegetable Fabaceae': OWN['broad bean'],
  'herb Amaryllidaceae': OWN.chives,
  'herb Apiaceae': OWN.dill,
  'herb Poaceae': GRASS,
  'fruit Grossulariaceae': OWN.blackcurrant,
  'fruit Rutaceae': OWN.orange,
  'field crop Fabaceae': OWN.pea,
  'field crop Poaceae': OWN['winter wheat'],
  'green manure Fabaceae': OWN.clover,
};

const BY_KIND: Record<Species['kind'], Picture> = {
  vegetable: SEEDLING,
  herb: HERB,
  fruit: FRUIT_TREE,
  flower: FLOWER,
  'field crop': SEEDLING,
  'green manure': GRASS,
};

const BY_SPECIES: BySpecies = { ...OWN, ...LOOKALIKES };

/** The species' own picture, or else its family's or its kind's. What is not in the list is a seedling. */
export function pictureOf(species: string): Picture {
  const known = findSpecies(species);
  if (!known) return SEEDLING;
  return BY_SPECIES[known.key] ?? BY_FAMILY[`${known.kind} ${known.family}`] ?? BY_KIND[known.kind];
}
