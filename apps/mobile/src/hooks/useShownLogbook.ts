import type { Clock } from '@farm/domain/costs/periods';
import type { LogbookView } from '@farm/sync';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { now } from '@/config/clock';
import { localDay } from '@/i18n/formats';
import { useLogbook } from './useLogbook';

export interface ShownLogbook {
  view: LogbookView;
  clock: Clock;
}

/** Follows the logbook only while the screen is in front, so that a save elsewhere never waits for its sums. */
export function useShownLogbook(): ShownLogbook {
  const logbook = useLogbook();
  const [shown, setShown] = useState(() => ({ view: logbook.view(), clock: { now: now() } }));
  useFocusEffect(
    useCallback(() => {
      const follow = (): void => {
        const [view, clock] = [logbook.view(), { now: now() }];
        setShown((last) =>
          last.view === view && localDay(last.clock.now) === localDay(clock.now) ? last : { view, clock },
        );
      };
      follow();
      return logbook.subscribe(follow);
    }, [logbook]),
  );
  return shown;
}
