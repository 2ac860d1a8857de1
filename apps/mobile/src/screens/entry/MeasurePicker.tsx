import { measuresFor } from '@farm/domain/forms/suggestions';
import type { InterventionType } from '@farm/domain/logbook/interventionTypes';
import { findMeasure, measureName, measureStem } from '@farm/domain/logbook/measures';
import type { Intervention } from '@farm/domain/logbook/records';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from '@/components/form/Labelled';
import { PickerSheet } from '@/components/form/PickerSheet';
import { Text } from '@/components/Text';
import { UnitButton } from './UnitButton';

type Props = Omit<FieldProps<string>, 'label'> & { type: InterventionType; history: readonly Intervention[] };

export function MeasurePicker({ type, history, value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [measures, setMeasures] = useState<string[]>();
  // With no number before them, these two letters are hard to read as units.
  const plural = (measure: string): string =>
    measure === 'l' || measure === 't' ? t(`entry.spelledOut.${measure}`) : measureName(measure, 2, t);
  const pick = (word: string): void => {
    setMeasures(undefined);
    const stem = measureStem(findMeasure(word) ?? word);
    onChange(measures?.find((known) => measureStem(known) === stem) ?? findMeasure(word) ?? word);
  };
  return (
    <>
      <UnitButton
        label={`${t('entry.unit')}, ${plural(value)}`}
        text={plural(value)}
        icon="chevron-down"
        onPress={() => setMeasures(measuresFor(history, type))}
      />
      {measures && (
        <PickerSheet
          title={t('entry.unit')}
          options={measures.map((measure) => ({ value: measure, label: plural(measure) }))}
          // The space keeps its row apart from that of a measure whose key was typed.
          freeText={(typed) => ({ value: `${typed} `, label: t('crops.useTyped', { typed }), icon: 'plus' })}
          selected={[value]}
          onPick={(word) => pick(word.trim())}
          onClose={() => setMeasures(undefined)}
          footer={
            <Text variant="caption" className="text-center">
              {t('entry.ownMeasure')}
            </Text>
          }
        />
      )}
    </>
  );
}
