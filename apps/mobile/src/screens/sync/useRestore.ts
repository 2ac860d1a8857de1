import type { Resource } from '@farm/domain/logbook/resources';
import { useTranslation } from 'react-i18next';
import { useWrite } from '@/hooks/useLogbook';
import { showToast } from '@/services/toast';

export function useRestore(): (resource: Resource, id: string) => Promise<void> {
  const { t } = useTranslation();
  const write = useWrite();
  return async (resource, id) => {
    if (await write((logbook) => logbook.setDeleted(resource, id, false))) showToast(t('deleted.restored'));
  };
}
