import { runningWait } from '@farm/domain/logbook/waitingTime';
import { speciesName } from '@farm/domain/species';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { useLogbookView } from '@/hooks/useLogbook';
import { useNow } from '@/hooks/useNow';
import { dotted } from '@/i18n/figureWords';
import { phoneTimeZone, useFormats } from '@/i18n/formats';
import { firstNames } from '@/i18n/plotWords';
import { endOfDay } from 'date-fns/endOfDay';

/** Shown while a crop, or anything on a plot, is inside the waiting time of a treatment. */
export function WaitingBanner({ plotId, cropId }: { plotId: string; cropId?: string }): ReactElement | null {
  const { t } = useTranslation();
  const formats = useFormats();
  const { interventions, cropsById } = useLogbookView();
  // The day's end, so that a treatment logged a moment ago counts.
  const tonight = endOfDay(useNow()).toISOString();
  const wait = useMemo(
    () => runningWait(interventions, { plotId, cropIds: cropId ? [cropId] : [] }, tonight, phoneTimeZone()),
    [cropId, interventions, plotId, tonight],
  );
  if (!wait) return null;
  const { product, at, cropIds } = wait.treatment;
  const treated = cropIds
    .flatMap((id) => cropsById.get(id) ?? [])
    .map((crop) => speciesName(crop.species, t));
  return (
    <Banner
      tone="caution"
      icon="timer-sand"
      title={t('crops.waitUntil', { date: formats.date(wait.clearOn, 'EEE d MMM') })}
      detail={dotted(!cropId && firstNames(treated, t), product ?? t('types.treatment'), formats.day(at))}
    />
  );
}
