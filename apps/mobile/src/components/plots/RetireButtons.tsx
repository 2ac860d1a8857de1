import { isInUse } from '@farm/domain/logbook/blocks';
import type { Plot } from '@farm/domain/logbook/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Labelled } from '@/components/form/Labelled';
import { useConfirm } from '@/hooks/useConfirm';
import { useDelete } from '@/hooks/useDelete';
import { useArchive } from './useArchive';
import { useCurrentCrops } from './useCurrentCrops';

interface Props {
  /** Of the plot or the block. */
  name: string;
  plots: readonly Plot[];
  onArchived(): void;
  onDeleted(): void;
}

/** The two ways to be rid of a plot, or of a block's plots. */
export function RetireButtons({ name, plots, onArchived, onDeleted }: Props): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const remove = useDelete();
  const { archive } = useArchive();
  const { cropsOn } = useCurrentCrops();
  const count = plots.length;

  const askAndArchive = async (): Promise<void> => {
    const growing = plots.flatMap(cropsOn).length;
    const question = {
      title: t('archive.title', { name }),
      message: t('archive.stillGrowing', { count: growing }),
      confirmLabel: t('archive.confirm'),
      harmless: true,
    };
    if ((growing === 0 || (await confirm(question))) && (await archive(plots))) onArchived();
  };
  const askAndDelete = async (): Promise<void> => {
    const question = {
      title: t('plots.deleteTitle', { name }),
      message: t('plots.deleteMessage', { count }),
      confirmLabel: t('common.delete'),
    };
    const targets = plots.map((record) => ({ resource: 'plots' as const, record }));
    if ((await confirm(question)) && (await remove(targets, t('plots.deleted', { count })))) onDeleted();
  };

  return (
    <>
      {plots.some(isInUse) && (
        <Labelled hint={t('archive.hint')}>
          <Button
            kind="secondary"
            icon="archive-outline"
            label={t('archive.action', { count })}
            onPress={askAndArchive}
          />
        </Labelled>
      )}
      <Button
        kind="danger"
        icon="trash-can-outline"
        label={t('plots.delete', { count })}
        onPress={askAndDelete}
      />
    </>
  );
}
