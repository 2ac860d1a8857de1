import type { Edit, Logbook, LogbookView, SyncStatus } from '@farm/sync';
import { createContext, use, useCallback, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { ZodError } from 'zod';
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

/** Saves to the local store. If that fails it tells the grower and answers false, and the form stays open. */
export function useSave(): (...edits: Edit[]) => Promise<boolean> {
  const logbook = useLogbook();
  const { t } = useTranslation();
  return useCallback(
    async (...edits) => {
      try {
        await logbook.save(...edits);
        return true;
      } catch (error) {
        showToast((error instanceof ZodError && error.issues[0]?.message) || t('common.saveFailed'), {
          failed: true,
        });
        return false;
      }
    },
    [logbook, t],
  );
}
