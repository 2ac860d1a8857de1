import type { Crop } from '@farm/domain/logbook/records';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { MultiChoice, toggled } from '@/components/form/Choice';
import type { FieldProps } from '@/components/form/Labelled';
import { PickerSheet } from '@/components/form/PickerSheet';
import { useFormats } from '@/i18n/formats';
import { cropOptions } from './cropOptions';

const MAX_CHIPS = 8;

type Props = FieldProps<string[]> & { crops: readonly Crop[]; onAdd?(): void };

const startOf = (crop: Crop): string => crop.sownOn ?? crop.createdAt ?? '';
const oldestFirst = (crops: readonly Crop[]): Crop[] =>
  [...crops].sort((a, b) => Number(startOf(a) > startOf(b)) - Number(startOf(a) < startOf(b)));

/** One plot's crops: the likely ones as chips, and all in a list. `value` may hold other plots' crops, and keeps them. */
export function CropsField({ crops, onAdd, ...field }: Props): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const [list, setList] = useState<ReturnType<typeof cropOptions>>();
  const [firstChosen] = useState(field.value);
  const chosen = new Set(field.value);
  const unfinished = oldestFirst(crops.filter(({ status }) => status !== 'finished'));
  // A finished crop that is unticked keeps its chip, so that it can be ticked again.
  const kept = crops.filter(({ id }) => chosen.has(id) || firstChosen.includes(id));
  const chips = oldestFirst([...new Set([...kept.slice(0, MAX_CHIPS), ...unfinished.slice(-MAX_CHIPS)])]);
  const fits = unfinished.length <= MAX_CHIPS;
  const unchosen = unfinished.filter(({ id }) => !chosen.has(id)).map(({ id }) => id);
  const close = (): void => setList(undefined);
  return (
    <MultiChoice {...field} options={cropOptions(chips, t, formats)}>
      {unchosen.length > 1 && (
        <Chip
          icon="check-all"
          label={t('entry.allCrops')}
          onPress={() => field.onChange([...field.value, ...unchosen])}
        />
      )}
      {chips.length < crops.length && (
        <Chip
          icon={fits ? 'history' : 'magnify'}
          label={
            fits ? t('entry.finishedCrops') : t('entry.moreCrops', { count: crops.length - chips.length })
          }
          onPress={() => setList(cropOptions(oldestFirst(crops), t, formats).reverse())}
        />
      )}
      {onAdd && <Chip icon="plus" label={t('crops.add')} onPress={onAdd} />}
      {list && (
        <PickerSheet
          title={field.label}
          options={list}
          selected={field.value}
          onPick={(id) => field.onChange(toggled(field.value, id))}
          onClose={close}
          footer={<Button label={t('common.done')} onPress={close} />}
        />
      )}
    </MultiChoice>
  );
}
