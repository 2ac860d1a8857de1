import { useEffect, useState } from 'react';
import { cacheShelf } from '@/storage/accountStorage';
import type { ApiFailure } from '@/store/http';
import { useAccount } from '@/store/store';

interface Query<Data> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch(): unknown;
}

export interface CachedRead<Data> {
  /** The server's answer, or the last one that this device kept. */
  data: Data | undefined;
  /** Why the last try failed; `data` is then the kept copy. */
  failure: ApiFailure | undefined;
  isFetching: boolean;
  refetch(): unknown;
}

/** Wraps an RTK Query read so that its last answer shows at once, and with no network. */
export function useCachedRead<Data>(name: string, query: Query<Data>): CachedRead<Data> {
  const { email } = useAccount();
  const [kept, setKept] = useState<{ name: string; data: Data | undefined }>();
  const { currentData, isFetching, refetch } = query;

  useEffect(() => {
    let wanted = true;
    if (currentData !== undefined) void cacheShelf(email).write(name, currentData);
    else
      void cacheShelf(email)
        .read<Data>(name)
        .then((data) => wanted && setKept({ name, data }));
    return () => {
      wanted = false;
    };
  }, [email, name, currentData]);

  const data = currentData ?? (kept?.name === name ? kept.data : undefined);
  return { data, failure: query.error as ApiFailure | undefined, isFetching, refetch };
}
