import type { Resource } from '@farm/domain/logbook/resources';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/services/toast';
import { useWrite } from './useLogbook';

interface Target {
  resource: Resource;
  record: { id: string };
}

/**
 * Deletes a record, with a toast that offers to undo it. Both act on the version that the device holds by then,
 * which may be later than the one on screen.
 */
export function useDelete(): (target: Target, message: string) => Promise<boolean> {
  const { t } = useTranslation();
  const write = useWrite();
  return async ({ resource, record }, message) => {
    const mark = (deleted: boolean): Promise<boolean> =>
      write((logbook) => logbook.setDeleted(resource, record.id, deleted));
    const done = await mark(true);
    if (done) showToast(message, { action: { label: t('common.undo'), onPress: () => void mark(false) } });
    return done;
  };
}
