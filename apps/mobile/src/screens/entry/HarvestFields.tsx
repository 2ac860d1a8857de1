import { measureOf, readAmount } from '@farm/domain/forms/entryAmount';
import { plotOfCrop } from '@farm/domain/forms/entryCrops';
import { wasLastPick } from '@farm/domain/logbook/cropLife';
import { isMetric, measureName } from '@farm/domain/logbook/measures';
import { isPlanted } from '@farm/domain/logbook/room';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NumberField } from '@/components/form/TextField';
import { SwitchRow } from '@/components/Row';
import { useFormats } from '@/i18n/formats';
import { useAccount } from '@/store/store';
import { UnitButton } from './UnitButton';
import type { EntryProps } from './useEntryForm';

export function PriceField({ entry: { form, shown, set } }: EntryProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const isPro = useAccount().profile.level === 'pro';
  const { unit, price, isPriceByKg } = shown;
  const measure = measureOf(shown);
  const { valueEur } = readAmount(shown, formats.decimalMark);
  const per = `€/${measureName(isPriceByKg || isMetric(measure) ? 'kg' : measure, 1, t)}`;
  return (
    <NumberField
      label={t('entry.price')}
      {...form.input('price')}
      value={price}
      onChange={(typed) => set({ price: typed, isPriceByKg, unit })}
      hint={
        valueEur === null
          ? t(isPro ? 'entry.soldFor' : 'entry.wouldCost')
          : t('entry.worth', { value: formats.money(valueEur) })
      }
      suffix={
        isMetric(measure) ? (
          per
        ) : (
          <UnitButton
            label={per}
            text={per}
            icon="swap-horizontal"
            onPress={() => set({ price, isPriceByKg: !isPriceByKg, unit })}
          />
        )
      }
    />
  );
}

export function LastPickField({ entry: { form, shown, view, stored } }: EntryProps): ReactElement | null {
  const { t } = useTranslation();
  const named = shown.cropIds.flatMap((id) => view.cropsById.get(id) ?? []);
  const plotOf = plotOfCrop(shown, named, stored);
  const crops = named.filter(({ id }) => plotOf(id));
  const canEnd =
    crops.some(({ status }) => status !== 'finished') || stored.some((entry) => wasLastPick(entry, crops));
  if (!canEnd) return null;
  const stays = crops.every(({ species }) => isPlanted(species));
  return (
    <SwitchRow
      icon="flag-checkered"
      title={t('entry.lastPick')}
      detail={t(stays ? 'entry.restsCrop' : 'entry.finishesCrop', { count: crops.length })}
      {...form.field('isLastPick')}
    />
  );
}
