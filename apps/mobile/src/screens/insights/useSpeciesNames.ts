import type { Records } from '@farm/domain/logbook/resources';
import { findSpecies, speciesKey, speciesName } from '@farm/domain/species';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

/** Names a species key. A free-text species has a folded key, so its name is taken as the grower typed it. */
export function useSpeciesNames({
  crops,
  baselines,
}: Pick<Records, 'crops' | 'baselines'>): (key: string) => string {
  const { t } = useTranslation();
  return useMemo(() => {
    const texts = new Set([
      ...baselines.map(({ cropSpecies }) => cropSpecies),
      ...crops.map(({ species }) => species),
    ]);
    const names = new Map([...texts].map((text) => [speciesKey(text), speciesName(text, t)]));
    return (key) => (findSpecies(key) ? speciesName(key, t) : (names.get(key) ?? key));
  }, [crops, baselines, t]);
}
