import { useEffect, useState } from 'react';
import { mayLocate } from '@/services/location';
import { useAppSelector } from '@/store/store';

/** Whether the phone lets the app know where it is: `undefined` until it has said. `ask` shows its prompt. */
export function useMayLocate(): { granted: boolean | undefined; ask(): Promise<boolean> } {
  const [granted, setGranted] = useState<boolean>();
  // The grower may come back from the phone's settings.
  const inForeground = useAppSelector((state) => state.api.config.focused);
  useEffect(() => void mayLocate({ ask: false }).then(setGranted), [inForeground]);
  return {
    granted,
    ask: async () => {
      const answer = await mayLocate({ ask: true });
      setGranted(answer);
      return answer;
    },
  };
}
