import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { WatcherFaultContext } from '@/hooks/useWatcherFault';
import { FEATURES } from './features';

const watchers = FEATURES.flatMap((feature) => feature.Watcher ?? []);

/** Runs the features' watchers. One that throws stops alone, and the screens inside can say so. */
export function Watchers({ children }: { children: ReactNode }): ReactElement {
  const [run, setRun] = useState<{ number: number; thrown?: { error: unknown } }>({ number: 0 });
  const fault = useMemo(
    () => run.thrown && { ...run.thrown, restart: () => setRun({ number: run.number + 1 }) },
    [run],
  );
  return (
    <>
      {watchers.map((Watcher, index) => (
        <ErrorBoundary
          key={index}
          fallback={null}
          resetKeys={[run.number]}
          onError={(error) => setRun({ ...run, thrown: { error } })}
        >
          <Watcher />
        </ErrorBoundary>
      ))}
      <WatcherFaultContext value={fault}>{children}</WatcherFaultContext>
    </>
  );
}
