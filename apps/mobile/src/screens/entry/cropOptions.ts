import { groupBy } from '@farm/domain/costs/sums';
import type { Crop } from '@farm/domain/logbook/records';
import type { TFunction } from 'i18next';
import type { Option } from '@/components/form/Choice';
import { now } from '@/config/clock';
import { localDay, type Formats } from '@/i18n/formats';
import { cropName } from '@/i18n/names';

/** Crops of one name are told apart by their sowing day, or else a number. It comes first, as long names are cut. */
export function cropOptions(crops: readonly Crop[], t: TFunction, formats: Formats): Option<string>[] {
  const year = localDay(now()).slice(0, 4);
  const options = crops.map((crop) => ({ crop, label: cropName(crop, t) }));
  const namesakes = (): Iterable<typeof options> => groupBy(options, ({ label }) => label).values();
  for (const group of namesakes())
    for (const option of group) {
      const { sownOn, status } = option.crop;
      const isDated = sownOn && (group.length > 1 || status === 'finished');
      option.label = [
        isDated && formats.date(sownOn, sownOn.startsWith(year) ? 'd MMM' : 'd MMM yyyy'),
        option.label,
        (status === 'planned' || status === 'finished') && t(`cropStatuses.${status}`),
      ]
        .filter(Boolean)
        .join(' · ');
    }
  for (const group of namesakes())
    if (group.length > 1) group.forEach((option, index) => (option.label = `${index + 1} · ${option.label}`));
  return options.map(({ crop, label }) => ({ value: crop.id, label }));
}
