import { SECOND_MS } from '@farm/domain/durations';
import type { PhotoSize } from '@farm/domain/photoSizes';
import pLimit from 'p-limit';
import { useEffect, useState } from 'react';
import { photoFiles } from '@/services/photos/photoFiles';
import { useAccount, useOnline, useToken } from '@/store/store';

const RETRY_MS = 15 * SECOND_MS;
/** Few enough that the first rows fill first on a weak link, and that sync still gets through. */
const inTurn = pLimit(4);

/** An address for `Image`: this device's copy, or else the server's, for as long as the caller shows it. */
export function usePhotoUri(key: string, size: PhotoSize): string | undefined {
  const { email } = useAccount();
  const token = useToken();
  const online = useOnline();
  const [opened, setOpened] = useState<{ key: string; uri: string }>();
  useEffect(() => {
    const unwanted = new AbortController();
    const { signal } = unwanted;
    let shown: string | undefined;
    let timer: ReturnType<typeof setTimeout>;
    const show = (uri: string): void =>
      signal.aborted ? photoFiles.close(uri) : setOpened({ key, uri: (shown = uri) });
    // An entry syncs before its photos, so the other phone may still be sending this one.
    const tryLater = (): void => {
      if (signal.aborted) return;
      setOpened(undefined);
      if (online) timer = setTimeout(open, RETRY_MS);
    };
    const open = (): void =>
      void photoFiles
        .open(email, key, size)
        .then((held) => held ?? inTurn(() => photoFiles.download(email, key, size, { token, signal })))
        .then(show, tryLater);
    open();
    return () => {
      unwanted.abort();
      clearTimeout(timer);
      if (shown) photoFiles.close(shown);
    };
  }, [email, key, size, token, online]);
  return opened?.key === key ? opened.uri : undefined;
}
