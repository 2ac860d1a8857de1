import { roomOn } from '@farm/domain/logbook/room';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { useLogbookView } from '@/hooks/useLogbook';
import { useFormats } from '@/i18n/formats';
import { RotationNote } from './RotationNote';

/** What to know of a crop that a sowing is about to make, with no form of its own. */
export function NewCropNote(crop: ComponentProps<typeof RotationNote>): ReactElement | null {
  const { t } = useTranslation();
  const formats = useFormats();
  const { plotsById, crops } = useLogbookView();
  const plot = plotsById.get(crop.plotId);
  if (!plot || !crop.species) return null;
  const { freeM2, equalShareM2, neighbours } = roomOn(plot, crops);
  return (
    <>
      <RotationNote {...crop} />
      {freeM2 === 0 && (
        <Banner
          tone="neutral"
          icon="set-split"
          title={t('crops.plotFull', { plot: plot.name })}
          detail={t('crops.shareEquallyHint', {
            crops: neighbours.length + 1,
            area: formats.quantity(equalShareM2, 'm2'),
          })}
        />
      )}
    </>
  );
}
