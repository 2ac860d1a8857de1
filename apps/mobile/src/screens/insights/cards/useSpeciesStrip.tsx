import type { LogbookView } from '@farm/sync';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipStrip } from '@/components/figures/parts';
import { useSpeciesNames } from '../useSpeciesNames';

/** The chosen one of some species keys, the first until another is tapped, and the chips that choose it. */
export function useSpeciesStrip(
  view: LogbookView,
  keys: readonly string[],
): [string | undefined, ReactElement | null] {
  const { t } = useTranslation();
  const nameOf = useSpeciesNames(view);
  const [tapped, setTapped] = useState<string>();
  const species = keys.find((key) => key === tapped) ?? keys[0];
  if (species === undefined) return [undefined, null];
  return [
    species,
    <ChipStrip
      label={t('insights.species')}
      values={keys}
      value={species}
      nameOf={nameOf}
      onChange={setTapped}
    />,
  ];
}
