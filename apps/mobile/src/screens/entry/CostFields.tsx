import { toCents, toEuros } from '@farm/domain/costs/money';
import { readAmount, writePrice } from '@farm/domain/forms/entryAmount';
import { lastUnitPrice, recentProducts } from '@farm/domain/forms/suggestions';
import { useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { Chip } from '@/components/Chip';
import { NumberField, TextField } from '@/components/form/TextField';
import { Text } from '@/components/Text';
import { useFormats } from '@/i18n/formats';
import { UnitButton } from './UnitButton';
import type { EntryProps } from './useEntryForm';

/** The last price is offered and not filled in: a blank cost means something. */
export function CostField({ entry: { form, shown, view, set } }: EntryProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { quantity, unit, count, measure } = readAmount(shown, formats.decimalMark);
  const costOf = (amount: number | null, per: string | null): number =>
    amount && per ? amount * (lastUnitPrice(view.interventions, shown.type, shown.product, per) ?? 0) : 0;
  const likely = shown.costEur ? 0 : toEuros(toCents(costOf(count, measure) || costOf(quantity, unit)));
  return (
    <View className="gap-1">
      <NumberField label={t('entry.cost')} {...form.input('costEur')} suffix="€" />
      {likely > 0 && (
        <View className="flex-row">
          <Chip
            icon="history"
            label={t('entry.priceAsBefore', { cost: formats.money(likely) })}
            onPress={() => set({ costEur: writePrice(likely, formats.decimalMark) })}
          />
        </View>
      )}
    </View>
  );
}

export function ProductField({ entry: { form, shown, view, set } }: EntryProps): ReactElement {
  const { t } = useTranslation();
  const { type, product } = shown;
  const products = useMemo(() => recentProducts(view.interventions, type), [view.interventions, type]);
  return (
    <View className="gap-1">
      <TextField label={t('entry.product')} {...form.input('product')} />
      {!product && products.length > 0 && (
        <View className="flex-row flex-wrap gap-x-2">
          {products.map((name) => (
            <Chip key={name} icon="history" label={name} onPress={() => set({ product: name })} />
          ))}
        </View>
      )}
    </View>
  );
}

/** A number pad has no letters, so a button types the "h" of "1h30". */
export function LabourField({ entry: { form } }: EntryProps): ReactElement {
  const { t } = useTranslation();
  const input = useRef<TextInput>(null);
  const field = form.input('labourMin');
  const typeHours = (): void => {
    field.onChange(`${field.value}h`);
    input.current?.focus();
  };
  return (
    <NumberField
      label={t('entry.labour')}
      {...field}
      ref={(element) => field.ref((input.current = element))}
      inputMode="numeric"
      placeholder={t('entry.labourExample')}
      suffix={
        /^[\d.,]+$/.test(field.value) && (
          <>
            <Text color="muted">{t('units.min')}</Text>
            <UnitButton label={t('entry.inHours')} text={t('entry.inHours')} onPress={typeHours} />
          </>
        )
      }
    />
  );
}
