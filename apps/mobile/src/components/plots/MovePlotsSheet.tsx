import { positionFormSchema } from '@farm/domain/forms/plotPosition';
import type { Plot } from '@farm/domain/logbook/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { useSave } from '@/hooks/useLogbook';
import { useTypedForm } from '@/hooks/useTypedForm';
import { showToast } from '@/services/toast';
import type { MapView } from './PlotMap';
import { PositionField } from './PositionField';

interface Props {
  plots: readonly Plot[];
  start: MapView;
  onClose(): void;
}

/** Gives several plots one position at once. */
export function MovePlotsSheet({ plots, start, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const save = useSave();
  const form = useTypedForm(positionFormSchema, { centre: '' });
  const count = plots.length;
  const submit = form.handleSubmit(async ({ lat, lon }) => {
    const moved = plots.map((plot) => ({ ...plot, centerLat: lat, centerLon: lon }));
    if (!(await save(...moved.map((record) => ({ resource: 'plots' as const, record }))))) return;
    onClose();
    showToast(t('plots.regionCentre.moved', { count }));
  });
  return (
    <Sheet
      title={t('plots.regionCentre.set')}
      onClose={onClose}
      footer={
        <Button
          label={t('plots.regionCentre.move', { count })}
          busy={form.formState.isSubmitting}
          onPress={submit}
        />
      }
    >
      <PositionField {...form.input('centre')} start={start} hint={t('plots.regionCentre.hint', { count })} />
    </Sheet>
  );
}
