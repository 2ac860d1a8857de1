import { altersPast } from '@farm/domain/costs/pastFigures';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { QuestionDialog } from '@/components/QuestionDialog';
import { now } from '@/config/clock';
import { useLogbook } from '@/hooks/useLogbook';
import { cropChangedFrom, plotChangedFrom } from '@farm/domain/costs/ground';
import type { Crop, Plot } from '@farm/domain/logbook/records';

interface Edited {
  plots: Plot[];
  crops: Crop[];
}
type Answer = 'fromToday' | 'mistake' | undefined;

interface AreaQuestion {
  /** Gives the records to save, or nothing if the grower backs out. */
  settle(edited: Partial<Edited>): Promise<Edited | undefined>;
  /** To be drawn in the form. */
  question: ReactElement | undefined;
}

/** Where new areas would alter past figures, asks whether they hold from today or correct a mistake. */
export function useAreaQuestion(): AreaQuestion {
  const { t } = useTranslation();
  const logbook = useLogbook();
  const [open, setOpen] = useState<{ answer(answer: Answer): void }>();

  const settle: AreaQuestion['settle'] = async ({ plots = [], crops = [] }) => {
    const view = logbook.view();
    const storedPlot = (plot: Plot): Plot => view.plotsById.get(plot.id) ?? plot;
    const storedCrop = (crop: Crop): Crop => view.cropsById.get(crop.id) ?? crop;
    const isResized =
      plots.some((plot) => plot.areaM2 !== storedPlot(plot).areaM2) ||
      crops.some((crop) => crop.areaM2 !== storedCrop(crop).areaM2);
    // Entries that have yet to arrive may be altered too.
    if (!isResized || (view.complete && !altersPast(view, { plots, crops }))) return { plots, crops };

    const answer = await new Promise<Answer>((resolve) => setOpen({ answer: resolve }));
    setOpen(undefined);
    if (answer !== 'fromToday') return answer && { plots, crops };
    const instant = new Date(now()).toISOString();
    return {
      plots: plots.map((plot) => plotChangedFrom(instant, storedPlot(plot), plot)),
      crops: crops.map((crop) => cropChangedFrom(instant, storedCrop(crop), crop)),
    };
  };

  const question = open && (
    <QuestionDialog
      title={t('areaChange.title')}
      message={t('areaChange.message')}
      onDismiss={() => open.answer(undefined)}
    >
      <Button label={t('areaChange.fromToday')} onPress={() => open.answer('fromToday')} />
      <Button kind="secondary" label={t('areaChange.mistake')} onPress={() => open.answer('mistake')} />
      <Button kind="link" label={t('common.cancel')} onPress={() => open.answer(undefined)} />
    </QuestionDialog>
  );
  return { settle, question };
}
