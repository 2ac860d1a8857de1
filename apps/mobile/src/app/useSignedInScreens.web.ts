import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import type { SignedIn } from './SignedIn';

/** Downloads them while the grower signs in. `lazy` would hold each start back by the 300 ms of a Suspense fallback. */
export function useSignedInScreens(areNeeded: boolean): typeof SignedIn | undefined {
  const [loaded, setLoaded] = useState<{ SignedIn: typeof SignedIn }>();
  const { showBoundary } = useErrorBoundary();
  useEffect(() => {
    import('./SignedIn').then(setLoaded, (error: unknown) => areNeeded && showBoundary(error));
  }, [areNeeded, showBoundary]);
  return loaded?.SignedIn;
}
