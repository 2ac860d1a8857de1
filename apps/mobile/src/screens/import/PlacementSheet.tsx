import { latestPlacedPlot, positionOf } from '@farm/domain/forms/plotPosition';
import { areaField, placementFormSchema, type TypedPlacement } from '@farm/domain/import/placement';
import type { Plan } from '@farm/domain/import/plan';
import { writeCoordinates } from '@farm/domain/input/typedCoordinates';
import type { Plot } from '@farm/domain/logbook/records';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { FirstRows } from '@/components/figures/parts';
import { AreaField } from '@/components/plots/AreaField';
import { positionHint } from '@/components/plots/PlacementFields';
import { PlotTypeField } from '@/components/plots/PlotTypeField';
import { PositionField, roughView } from '@/components/plots/PositionField';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useTypedForm } from '@/hooks/useTypedForm';
import { useFormats } from '@/i18n/formats';
import { firstNames } from '@/i18n/plotWords';
import { useAccount } from '@/store/store';

interface Props {
  /** It stays mounted while closed, so that what was typed outlasts a look back at the preview. */
  isOpen: boolean;
  unplaced: Plan['unplaced'];
  heldPlots: readonly Plot[];
  label: string;
  /** The progress of the save, while there is one. */
  saving: ReactElement | false;
  onPlaced(plots: Plot[]): Promise<void>;
  onClose(): void;
}

/** Gives all new plots their type, area and position at once. */
export function PlacementSheet({
  isOpen,
  unplaced,
  heldPlots,
  label,
  saving,
  onPlaced,
  onClose,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const { profile } = useAccount();
  const [beside] = useState(() => latestPlacedPlot(heldPlots));
  const [areasDiffer, setAreasDiffer] = useState(false);
  const centre = beside ? writeCoordinates(positionOf(beside)) : '';
  const blank: TypedPlacement = { type: 'garden_bed', areaM2: '', centre };
  const form = useTypedForm(placementFormSchema(unplaced, useFormats().decimalMark), blank);
  if (!isOpen) return null;

  const count = unplaced.length;
  const names = unplaced.map(({ plot }) => plot.name);
  const unmeasured = unplaced.flatMap(({ plot, hasArea }) => (hasArea ? [] : plot));
  const areaInput = (
    name: 'areaM2' | ReturnType<typeof areaField>,
    title: string,
    hint: string,
  ): ReactElement => (
    <AreaField
      key={name}
      label={title}
      hint={hint}
      {...form.input(name)}
      value={form.values[name] ?? ''}
      placeholder={form.values.areaM2}
    />
  );
  return (
    <Sheet
      title={t('imports.summary.newPlots', { count })}
      onClose={onClose}
      footer={
        <>
          {saving}
          <Button label={label} busy={Boolean(saving)} onPress={form.handleSubmit(onPlaced)} />
        </>
      }
    >
      <Text color="muted">{t('imports.placement.intro', { count, names: firstNames(names, t) })}</Text>
      <PlotTypeField {...form.field('type')} />
      {unmeasured.length > 0 &&
        areaInput(
          'areaM2',
          t('imports.placement.area', { count: unmeasured.length }),
          t('imports.placement.areaHint'),
        )}
      {unmeasured.length > 1 && !areasDiffer && (
        <Button kind="link" label={t('imports.placement.areasDiffer')} onPress={() => setAreasDiffer(true)} />
      )}
      {areasDiffer && (
        <FirstRows items={unmeasured} render={(plot) => areaInput(areaField(plot), plot.name, '')} />
      )}
      <PositionField
        {...form.input('centre')}
        start={roughView(profile)}
        hint={positionHint(form.values.centre, beside, t)}
      />
    </Sheet>
  );
}
