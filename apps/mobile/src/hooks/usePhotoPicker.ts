import { MAX_PHOTOS } from '@farm/domain/logbook/records';
import { useEffect, useRef, useState } from 'react';
import { whileDraftAwaitsPhotos } from '@/services/photos/interruptedPhotos';
import { photoFiles } from '@/services/photos/photoFiles';
import { takePhotos, type PhotoRefusal, type PhotoSource } from '@/services/photos/takePhotos';
import type { Draft } from '@/store/drafts';
import { useAccount } from '@/store/store';

interface FormWithPhotos {
  draft(): Draft;
  getValues(): { photoKeys: string[] };
  field(name: 'photoKeys'): { onChange(keys: string[]): void };
}

export interface PhotoPicker {
  /** Where the photos that are being chosen or prepared come from. */
  source?: PhotoSource;
  refusal?: PhotoRefusal;
  /** True while `settled` waits. */
  isAwaited: boolean;
  add(source: PhotoSource): void;
  /** Save waits for this before it reads the form. False when a photo was refused meanwhile. */
  settled(): Promise<boolean>;
}

/** Adds photos to a form's `photoKeys`, or to its draft if Android stops the app behind the camera. */
export function usePhotoPicker(form: FormWithPhotos, draftName: string): PhotoPicker {
  const { email } = useAccount();
  const [state, setState] = useState<Pick<PhotoPicker, 'source' | 'refusal'>>({});
  const [isAwaited, setAwaited] = useState(false);
  const adding = useRef<Promise<boolean>>(undefined);
  const isOpen = useRef(true);
  useEffect(() => {
    isOpen.current = true;
    return () => void (isOpen.current = false);
  }, []);

  const add = async (source: PhotoSource): Promise<boolean> => {
    setState({ source });
    const { keys, refusal } = await whileDraftAwaitsPhotos(email, { draftName, draft: form.draft() }, () =>
      takePhotos(email, source, MAX_PHOTOS - form.getValues().photoKeys.length),
    );
    if (!isOpen.current) {
      await Promise.allSettled(keys.map((key) => photoFiles.remove(email, key)));
      return false;
    }
    if (keys.length > 0) form.field('photoKeys').onChange([...form.getValues().photoKeys, ...keys]);
    setState({ refusal });
    setAwaited(false);
    return !refusal;
  };

  return {
    ...state,
    isAwaited,
    add: (source) => void (adding.current ??= add(source).finally(() => (adding.current = undefined))),
    settled: async () => {
      if (!adding.current) return true;
      setAwaited(true);
      return adding.current;
    },
  };
}
