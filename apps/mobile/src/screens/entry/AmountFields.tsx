import {
  isMeasuredInTime,
  quantityOf,
  storedUnit,
  unitOf,
  unitsFor,
  type TypedEntry,
} from '@farm/domain/forms/entryForm';
import { lastUnitPrice, recentProducts } from '@farm/domain/forms/suggestions';
import { writeNumber } from '@farm/domain/input/typedNumber';
import type { Intervention } from '@farm/domain/logbook/records';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/Chip';
import { NumberField, TextField } from '@/components/form/TextField';
import type { TypedForm } from '@/hooks/useTypedForm';
import { useFormats } from '@/i18n/formats';

interface Props {
  form: TypedForm<TypedEntry, Intervention[]>;
  /** Earlier entries, for suggestions. Nothing is filled in unasked: a blank cost means something. */
  history: readonly Intervention[];
}

export function LabourField({ form }: Pick<Props, 'form'>): ReactElement {
  const { t } = useTranslation();
  return (
    <NumberField
      label={t('entry.labour')}
      {...form.input('labourMin')}
      inputMode="numeric"
      suffix={t('units.min')}
    />
  );
}

export function AmountFields({ form, history }: Props): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { type, product, costEur } = form.values;
  const unit = unitOf(form.values);
  const units = unitsFor(type);
  const products = useMemo(() => recentProducts(history, type), [history, type]);
  const price = useMemo(
    () => lastUnitPrice(history, type, product, storedUnit(unit)),
    [history, type, product, unit],
  );
  const likelyCost =
    Math.round((price ?? 0) * (quantityOf(form.values, formats.decimalMark) ?? 0) * 100) / 100;

  const unitChips = (
    <View role="radiogroup" aria-label={t('entry.unit')} className="-mr-3 flex-row">
      {units.map((option) => (
        <Chip
          key={option}
          role="radio"
          label={t(`units.${option}`)}
          selected={option === unit}
          onPress={() => form.field('unit').onChange(option)}
        />
      ))}
    </View>
  );
  return (
    <>
      {isMeasuredInTime(type) ? (
        <LabourField form={form} />
      ) : (
        <NumberField
          label={t('entry.quantity')}
          {...form.input('quantity')}
          suffix={units.length > 1 ? unitChips : t(`units.${unit}`)}
        />
      )}
      <View className="gap-1">
        <NumberField label={t('entry.cost')} {...form.input('costEur')} suffix="€" />
        {likelyCost > 0 && !costEur && (
          <View className="flex-row">
            <Chip
              icon="history"
              label={t('entry.priceAsBefore', { cost: formats.money(likelyCost) })}
              onPress={() => form.field('costEur').onChange(writeNumber(likelyCost, formats.decimalMark))}
            />
          </View>
        )}
      </View>
      <View className="gap-1">
        <TextField label={t('entry.product')} {...form.input('product')} />
        {!product && products.length > 0 && (
          <View className="flex-row flex-wrap gap-x-2">
            {products.map((name) => (
              <Chip
                key={name}
                icon="history"
                label={name}
                onPress={() => form.field('product').onChange(name)}
              />
            ))}
          </View>
        )}
      </View>
    </>
  );
}
