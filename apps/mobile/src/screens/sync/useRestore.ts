import type { Target } from '@farm/sync';
import { useTranslation } from 'react-i18next';
import { useWrite } from '@/hooks/useLogbook';
import { showToast } from '@/services/toast';

export function useRestore(): (targets: readonly Target[]) => Promise<void> {
  const { t } = useTranslation();
  const write = useWrite();
  return async (targets) => {
    if (await write((logbook) => logbook.setDeleted(targets, false))) showToast(t('deleted.restored'));
  };
}
