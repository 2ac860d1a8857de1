import type { Crop } from '@farm/domain/logbook/records';
import { speciesName } from '@farm/domain/species';
import type { TFunction } from 'i18next';

export function cropName(crop: Pick<Crop, 'species' | 'variety'>, t: TFunction): string {
  const species = speciesName(crop.species, t);
  return crop.variety ? `${species} (${crop.variety})` : species;
}

const collator = new Intl.Collator(undefined, { numeric: true });

/** "Bed 2" comes before "Bed 10". */
export function byName<Named extends { name: string }>(items: readonly Named[]): Named[] {
  return [...items].sort((a, b) => collator.compare(a.name, b.name));
}
