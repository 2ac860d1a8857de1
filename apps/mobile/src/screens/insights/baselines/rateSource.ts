import type { Rate } from '@farm/domain/costs/baselines';
import type { Wording } from '@/i18n/figureWords';

/** Where a baseline comes from, or when it will start to count. */
export function rateSource({ automatic, manualPerM2 }: Rate, { t, formats }: Wording): string {
  if (manualPerM2 !== null || !automatic) return t('baselines.manual');
  if (automatic.applies) return t('baselines.automatic');
  return t('baselines.measuring', { day: formats.date(automatic.days.to, 'd MMM') });
}
