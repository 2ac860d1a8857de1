import { MINUTE_MS } from '@farm/domain/durations';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import { now } from '@/config/clock';
import { useLogbook } from './useLogbook';

/** The time to draw by, renewed each minute, on waking, and when a sync finds the phone's clock wrong. */
export function useNow(): number {
  const logbook = useLogbook();
  const [shown, setShown] = useState(now);
  const correct = useEffectEvent(() => {
    if (Math.abs(now() - shown) > MINUTE_MS) setShown(now());
  });
  useEffect(() => {
    const tick = (): void => setShown(now());
    const timer = setInterval(tick, MINUTE_MS);
    const waking = AppState.addEventListener('change', tick);
    const unsubscribe = logbook.subscribe(() => correct());
    return () => {
      clearInterval(timer);
      waking.remove();
      unsubscribe();
    };
  }, [logbook]);
  return shown;
}
