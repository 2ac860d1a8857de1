import { createContext, use } from 'react';

/** What stopped a feature's `Watcher`, which has no screen of its own to say so. */
export interface WatcherFault {
  error: unknown;
  restart(): void;
}

export const WatcherFaultContext = createContext<WatcherFault | undefined>(undefined);

export function useWatcherFault(): WatcherFault | undefined {
  return use(WatcherFaultContext);
}
