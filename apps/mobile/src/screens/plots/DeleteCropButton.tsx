import { costsMovedByDeleting } from '@farm/domain/costs/pastFigures';
import { sumOf } from '@farm/domain/costs/sums';
import type { Crop } from '@farm/domain/logbook/records';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { useConfirm } from '@/hooks/useConfirm';
import { useDelete } from '@/hooks/useDelete';
import { useLogbook } from '@/hooks/useLogbook';
import { useWording } from '@/i18n/figureWords';
import { cropName } from '@/i18n/names';
import { firstNames } from '@/i18n/plotWords';

/** Says where the crop's costs will go before it deletes it. */
export function DeleteCropButton({ crop, onDeleted }: { crop: Crop; onDeleted(): void }): ReactElement {
  const { t, cents } = useWording();
  const logbook = useLogbook();
  const confirm = useConfirm();
  const remove = useDelete();

  const askAndDelete = async (): Promise<void> => {
    const { toOthers, toNoCropCents } = costsMovedByDeleting(logbook.view(), crop.id);
    const gains = toOthers.map((other) => `${cropName(other.crop, t)} +${cents(other.cents)}`);
    const sentences = [
      t('crops.deleteMessage'),
      gains.length > 0 &&
        t('crops.deleteToOthers', {
          amount: cents(sumOf(toOthers, (other) => other.cents)),
          crops: firstNames(gains, t),
        }),
      toNoCropCents > 0 && t('crops.deleteToNone', { amount: cents(toNoCropCents) }),
      (gains.length > 0 || toNoCropCents > 0) && crop.status !== 'finished' && t('crops.finishInstead'),
    ];
    const question = {
      title: t('plots.deleteTitle', { name: cropName(crop, t) }),
      message: sentences.filter(Boolean).join(' '),
      confirmLabel: t('common.delete'),
    };
    if ((await confirm(question)) && (await remove({ resource: 'crops', record: crop }, t('crops.deleted'))))
      onDeleted();
  };
  return <Button kind="danger" icon="trash-can-outline" label={t('crops.delete')} onPress={askAndDelete} />;
}
