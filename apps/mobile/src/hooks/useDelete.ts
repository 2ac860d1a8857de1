import type { Edit } from '@farm/sync';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/services/toast';
import { useSave } from './useLogbook';

/** Deletes a record, with a toast that offers to undo it. */
export function useDelete(): (target: Edit, message: string) => Promise<boolean> {
  const { t } = useTranslation();
  const save = useSave();
  return async (target, message) => {
    const mark = (deleted: boolean): Promise<boolean> =>
      save({ ...target, record: { ...target.record, deleted } } as Edit);
    const done = await mark(true);
    if (done) showToast(message, { action: { label: t('common.undo'), onPress: () => void mark(false) } });
    return done;
  };
}
