import type { Ledger } from '@farm/domain/costs/ledger';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipStrip } from '@/components/figures/parts';
import { useSpeciesNames } from '../useSpeciesNames';

/** The chosen one of some species keys, the first until another is tapped, and the chips that choose it. */
export function useSpeciesStrip(
  ledger: Ledger,
  keys: readonly string[],
): [string | undefined, ReactElement | null] {
  const { t } = useTranslation();
  const nameOf = useSpeciesNames(ledger.records);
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
