import { changedFields } from '@farm/domain/forms/rebase';
import { cropsMovedBy } from '@farm/domain/logbook/cropLife';
import type { Crop, Intervention } from '@farm/domain/logbook/records';
import type { Edit } from '@farm/sync';
import { useTranslation } from 'react-i18next';
import { useLogbook, useWrite } from '@/hooks/useLogbook';
import { showToast } from '@/services/toast';

const cropEdit = (record: Crop): Edit => ({ resource: 'crops', record });

/** Deletes a job whole and takes back what it did to its crops, with one Undo for both. */
export function useDeleteJob(onDeleted: () => void): (job: readonly Intervention[]) => Promise<void> {
  const { t } = useTranslation();
  const logbook = useLogbook();
  const write = useWrite();
  return async (job) => {
    const before = logbook.view();
    const crops = cropsMovedBy({ before: job, after: [] }, before);
    const movedBack = crops.filter((crop) => !crop.deleted);
    const gone = [
      ...crops.filter((crop) => crop.deleted).map(cropEdit),
      ...job.map((record): Edit => ({ resource: 'interventions', record })),
    ];
    const mark = (deleted: boolean, changed: Crop[]): Promise<boolean> =>
      write(async () => {
        await logbook.setDeleted(gone, deleted);
        if (changed.length > 0) await logbook.save(...changed.map(cropEdit));
      });
    // Another phone may have edited the crop meanwhile, so only what the deletion changed is put back.
    const asBefore = (moved: Crop): Crop => {
      const old = before.cropsById.get(moved.id) ?? moved;
      const fields = changedFields(old, moved).map((field) => [field, old[field]]);
      return { ...old, ...logbook.find('crops', moved.id), ...Object.fromEntries(fields) };
    };

    if (!(await mark(true, movedBack))) return;
    onDeleted();
    showToast(job.length > 1 ? t('entry.jobDeleted', { plots: job.length }) : t('entry.deleted'), {
      action: { label: t('common.undo'), onPress: () => void mark(false, movedBack.map(asBefore)) },
    });
  };
}
