import type { Intervention } from '@farm/domain/logbook/records';
import { speciesName } from '@farm/domain/species';
import type { LogbookView } from '@farm/sync';
import type { TFunction } from 'i18next';
import type { Formats } from './formats';

export function entryTitle(
  { type, quantity, unit }: Pick<Intervention, 'type' | 'quantity' | 'unit'>,
  t: TFunction,
  formats: Formats,
): string {
  return [t(`types.${type}`), quantity !== null && unit && formats.quantity(quantity, unit)]
    .filter(Boolean)
    .join(' · ');
}

export function entryPlace(
  entry: Intervention,
  { plotsById, cropsById }: Pick<LogbookView, 'plotsById' | 'cropsById'>,
  t: TFunction,
): string {
  const crops = entry.cropIds
    .flatMap((id) => cropsById.get(id) ?? [])
    .map((crop) => speciesName(crop.species, t));
  return [crops.join(', '), plotsById.get(entry.plotId)?.name].filter(Boolean).join(' · ');
}
