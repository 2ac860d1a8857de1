import { familyOf, recentOfFamily, yearsOn } from '@farm/domain/logbook/rotation';
import { speciesName } from '@farm/domain/species';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { now } from '@/config/clock';
import { useLogbookView } from '@/hooks/useLogbook';
import { localDay } from '@/i18n/formats';

const CROPS_SHOWN = 3;

interface Props {
  plotId: string;
  species: string;
  /** The day or instant of the sowing. Today by default. */
  on?: string | null;
  /** The crop itself, when it is being moved. */
  cropId?: string;
}

/** Says when a crop's family has grown on its plot in the last three years. It stops nothing. */
export function RotationNote({ plotId, species, on, cropId }: Props): ReactElement | null {
  const { t } = useTranslation();
  const view = useLogbookView();
  const year = Number(localDay(on ?? now()).slice(0, 4));
  const family = familyOf(species);
  const earlier = useMemo(
    () => (family ? recentOfFamily(yearsOn(view, plotId, { now: now() }), species, year) : []),
    [family, plotId, species, view, year],
  );
  const names = earlier
    .filter(({ crop }) => crop.id !== cropId)
    .map((past) => `${speciesName(past.crop.species, t)} (${past.year})`);
  if (!family || names.length === 0) return null;
  return (
    <Banner
      tone="caution"
      icon="autorenew"
      title={t('rotation.title', { family: t(`families.${family}`), plot: view.plotsById.get(plotId)?.name })}
      detail={t('rotation.detail', { crops: [...new Set(names)].slice(0, CROPS_SHOWN).join(', ') })}
    />
  );
}
