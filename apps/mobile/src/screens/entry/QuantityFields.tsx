import { measureOf, readAmount, sizeUnitOf, splitMeasure } from '@farm/domain/forms/entryAmount';
import { TYPE_RULES } from '@farm/domain/logbook/interventionTypes';
import { findMeasure, measureName } from '@farm/domain/logbook/measures';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { NumberField } from '@/components/form/TextField';
import { Text } from '@/components/Text';
import { useFormats } from '@/i18n/formats';
import { MeasurePicker } from './MeasurePicker';
import type { EntryProps } from './useEntryForm';

/** How much, in what, and how much one of that is unless it is known. */
export function QuantityFields({ entry: { form, shown, view, set } }: EntryProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { type } = shown;
  const measure = measureOf(shown);
  const sizeUnit = sizeUnitOf(type, measure);
  const { quantity, unit } = readAmount(shown, formats.decimalMark);
  const total = quantity ? t('entry.inAll', { amount: formats.quantity(quantity, unit) }) : undefined;
  // The grower's own word may be a plural.
  const one = findMeasure(measure) ? measureName(measure, 1, t) : `(${measure})`;
  const size = form.input('size');
  const asksSize = size.value !== null || !shown.size;

  const chooseMeasure = (chosen: string): void => {
    set({ unit: chosen, quantity: splitMeasure(type, shown.quantity).digits });
    if (chosen === measure) return;
    set({ size: null });
    // The price of a bunch is not that of a crate.
    if (!shown.isPriceByKg || !shown.price) set({ price: form.values.price && null, isPriceByKg: null });
  };

  return (
    <View className={asksSize ? 'gap-4' : ''}>
      <NumberField
        label={t('entry.quantity')}
        {...form.input('quantity')}
        // Once a number is typed, choosing another crop must not change what it is a number of.
        onChange={(typed) => set({ quantity: typed, unit: shown.unit })}
        suffix={
          <MeasurePicker type={type} history={view.interventions} value={measure} onChange={chooseMeasure} />
        }
      />
      {sizeUnit && asksSize && (
        <NumberField
          label={t(`entry.sizeIn.${sizeUnit === 'g' ? 'kg' : sizeUnit}`, {
            measure: one,
          })}
          {...size}
          value={shown.size}
          suffix={t(`units.${sizeUnit}`)}
          hint={total ?? t(TYPE_RULES[type].needsQuantity ? 'entry.askedOnce' : 'entry.optional')}
        />
      )}
      {sizeUnit && !asksSize && (
        <View className="-mb-3 flex-row items-center pl-2">
          <Text variant="caption" className="flex-1">
            {[
              t(sizeUnit === 'lPerHour' ? 'units.quantity' : 'entry.each', {
                value: shown.size,
                unit: t(`units.${sizeUnit}`),
              }),
              total,
            ]
              .filter(Boolean)
              .join(' · ')}
          </Text>
          <Button
            kind="link"
            label={t('entry.change')}
            onPress={() => set({ unit: shown.unit, size: shown.size })}
          />
        </View>
      )}
    </View>
  );
}
