import type { Plot } from '@farm/domain/logbook/records';
import { useTranslation } from 'react-i18next';
import { now } from '@/config/clock';
import { useWrite } from '@/hooks/useLogbook';
import { localDay } from '@/i18n/formats';
import { showToast } from '@/services/toast';

/** Both act on the versions that the device holds by then, and answer whether they were saved. */
export function useArchive(): Record<'archive' | 'bringBack', (plots: readonly Plot[]) => Promise<boolean>> {
  const { t } = useTranslation();
  const write = useWrite();
  const mark = (plots: readonly Plot[], archivedOn: string | null): Promise<boolean> =>
    write((logbook) =>
      logbook.save(
        ...plots.map((plot) => ({
          resource: 'plots' as const,
          record: { ...plot, ...logbook.find('plots', plot.id), archivedOn },
        })),
      ),
    );
  const bringBack = async (plots: readonly Plot[]): Promise<boolean> => {
    const done = await mark(plots, null);
    if (done) showToast(t('archive.back', { count: plots.length }));
    return done;
  };
  const archive = async (plots: readonly Plot[]): Promise<boolean> => {
    const done = await mark(plots, localDay(now()));
    const action = { label: t('common.undo'), onPress: () => void bringBack(plots) };
    if (done) showToast(t('archive.done', { count: plots.length }), { action });
    return done;
  };
  return { archive, bringBack };
}
