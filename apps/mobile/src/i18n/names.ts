import { byName as compareNames } from '@farm/domain/input/naturalOrder';
import type { Crop } from '@farm/domain/logbook/records';
import { speciesName } from '@farm/domain/species';
import type { TFunction } from 'i18next';

export function cropName(crop: Pick<Crop, 'species' | 'variety'>, t: TFunction): string {
  const species = speciesName(crop.species, t);
  return crop.variety ? `${species} (${crop.variety})` : species;
}

export function byName<Named extends { name: string }>(items: readonly Named[]): Named[] {
  return [...items].sort(compareNames);
}
