import { addDays } from '@farm/domain/weather/localTime';
import { useTranslation } from 'react-i18next';
import { useLogbookPart } from '@/hooks/useLogbook';
import { showToast } from '@/services/toast';
import { SHELF_NAMES } from '@/services/weather/keptWeather';
import { keptShelf } from '@/storage/accountStorage';
import { store, useAccount, useAppSelector } from '@/store/store';
import { weatherChanged, type Tick } from '@/store/weather';

/** A forecast reaches a week ahead, so a night this far before another is over. */
const FORGET_AFTER_DAYS = 8;

export type TickState = 'open' | 'ticked' | 'logged';

interface Ticks {
  stateOf(plotId: string): TickState;
  /** By plot id; `undefined` takes a tick away. */
  change(ticks: Record<string, Tick | undefined>): void;
}

/** Which plots have been covered for one night, kept on this device. */
export function useTicks(night: string): Ticks {
  const { t } = useTranslation();
  const { email } = useAccount();
  const ticks = useAppSelector((state) => state.weather.ticks?.[night]);
  const entries = useLogbookPart((logbook) => logbook.view().interventions);
  return {
    stateOf(plotId) {
      const tick = ticks?.[plotId];
      if (!tick) return 'open';
      return tick.entryId && entries.some(({ id }) => id === tick.entryId) ? 'logged' : 'ticked';
    },
    change(changed) {
      const before = store.getState().weather.ticks ?? {};
      const recent = Object.entries(before).filter(([date]) => date > addDays(night, -FORGET_AFTER_DAYS));
      const after = { ...Object.fromEntries(recent), [night]: { ...before[night], ...changed } };
      store.dispatch(weatherChanged({ ticks: after }));
      keptShelf(email)
        .write(SHELF_NAMES.ticks, after)
        .catch(() => showToast(t('common.saveFailed'), { failed: true }));
    },
  };
}
