import { StorageFullError, type Edit, type Logbook, type LogbookView, type SyncStatus } from '@farm/sync';
import type { TFunction } from 'i18next';
import { createContext, use, useCallback, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { ZodError } from 'zod';
import { failedAction } from '@/i18n/faultWords';
import { showToast } from '@/services/toast';

export const LogbookContext = createContext<Logbook | null>(null);

export function useLogbook(): Logbook {
  return use(LogbookContext) as Logbook;
}

export function useLogbookView(): LogbookView {
  const logbook = useLogbook();
  return useLogbookPart(() => logbook.view());
}

export function useSyncStatus(): SyncStatus {
  const logbook = useLogbook();
  return useLogbookPart(() => logbook.status());
}

/** Renders again only when the part that `read` returns has changed. */
export function useLogbookPart<Part>(read: (logbook: Logbook) => Part): Part {
  const logbook = useLogbook();
  const subscribe = useCallback((listener: () => void) => logbook.subscribe(listener), [logbook]);
  return useSyncExternalStore(subscribe, () => read(logbook));
}

function whyNotSaved(error: unknown, t: TFunction): string {
  if (error instanceof ZodError && error.issues[0]) return error.issues[0].message;
  if (error instanceof StorageFullError) return t('common.saveFailed');
  return failedAction(error, t);
}

/** Changes the local store. If that fails it tells the grower and answers false. */
export function useWrite(): (change: (logbook: Logbook) => Promise<void>) => Promise<boolean> {
  const logbook = useLogbook();
  const { t } = useTranslation();
  return useCallback(
    async (change) => {
      try {
        await change(logbook);
        return true;
      } catch (error) {
        showToast(whyNotSaved(error, t), { failed: true });
        return false;
      }
    },
    [logbook, t],
  );
}

/** On false, the form stays open. */
export function useSave(): (...edits: Edit[]) => Promise<boolean> {
  const write = useWrite();
  return useCallback((...edits) => write((logbook) => logbook.save(...edits)), [write]);
}
