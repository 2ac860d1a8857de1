import type { Target } from '@farm/sync';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/services/toast';
import { useWrite } from './useLogbook';

/**
 * Deletes a record, or several as one, with a toast that offers to undo it. Both act on the versions that the device
 * holds by then, which may be later than those on screen.
 */
export function useDelete(): (targets: Target | readonly Target[], message: string) => Promise<boolean> {
  const { t } = useTranslation();
  const write = useWrite();
  return async (targets, message) => {
    const mark = (deleted: boolean): Promise<boolean> =>
      write((logbook) => logbook.setDeleted([targets].flat(), deleted));
    const done = await mark(true);
    if (done) showToast(message, { action: { label: t('common.undo'), onPress: () => void mark(false) } });
    return done;
  };
}
