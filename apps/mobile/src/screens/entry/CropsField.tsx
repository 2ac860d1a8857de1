import type { Crop, Plot } from '@farm/domain/logbook/records';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/Chip';
import { MultiChoice } from '@/components/form/Choice';
import type { FieldProps } from '@/components/form/Labelled';
import { cropName } from '@/i18n/names';

type Props = FieldProps<string[]> & { plot: Plot; crops: readonly Crop[] };

/** One plot's crops. `value` may hold other plots' crops too, and keeps them. */
export function CropsField({ plot, crops, ...field }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [withFinished, setWithFinished] = useState(false);
  const own = crops.filter((crop) => crop.plotId === plot.id);
  const listed = own.filter(
    (crop) => withFinished || crop.status !== 'finished' || field.value.includes(crop.id),
  );
  const unchosen = listed
    .filter((crop) => crop.status !== 'finished' && !field.value.includes(crop.id))
    .map((crop) => crop.id);
  const nameOf = (crop: Crop): string =>
    crop.status === 'finished'
      ? `${cropName(crop, t)} · ${crop.sownOn?.slice(0, 4) ?? t('cropStatuses.finished')}`
      : cropName(crop, t);
  return (
    <MultiChoice {...field} options={listed.map((crop) => ({ value: crop.id, label: nameOf(crop) }))}>
      {unchosen.length > 1 && (
        <Chip
          icon="check-all"
          label={t('entry.allCrops')}
          onPress={() => field.onChange([...field.value, ...unchosen])}
        />
      )}
      {listed.length < own.length && (
        <Chip icon="history" label={t('entry.finishedCrops')} onPress={() => setWithFinished(true)} />
      )}
      <Chip
        icon="plus"
        label={t('crops.add')}
        onPress={() => navigation.navigate('CropForm', { plotId: plot.id, forEntry: true })}
      />
    </MultiChoice>
  );
}
