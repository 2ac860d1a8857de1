import { sownCropId } from '@farm/domain/logbook/cropLife';
import type { Plot } from '@farm/domain/logbook/records';
import { defaultGround, roomOn } from '@farm/domain/logbook/room';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/Button';
import { Choice } from '@/components/form/Choice';
import { SpeciesField } from '@/components/form/SpeciesField';
import { NumberField, TextField } from '@/components/form/TextField';
import { RotationNote } from '@/components/plots/RotationNote';
import { useFormats } from '@/i18n/formats';
import { cropName } from '@/i18n/names';
import type { EntryProps } from './useEntryForm';

const MAX_NAMED = 4;

/** The crop that a sowing starts. */
export function NewCropFields({ entry, plots }: EntryProps & { plots: readonly Plot[] }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { form, shown, view, stored } = entry;
  const rooms = (shown.species ? plots : []).map((plot) => {
    const sowing = stored.find(({ plotId }) => plotId === plot.id);
    const own = sowing?.cropIds.find(
      (id) => id === sownCropId(sowing, view.cropsById.get(id)?.species ?? ''),
    );
    const others = view.crops.filter(({ id }) => id !== own);
    return { plot, own, others, ...roomOn(plot, others) };
  });
  const inTheWay = rooms.flatMap(({ freeM2, neighbours }) => (freeM2 > 0 ? [] : neighbours));
  const names = [...new Set(inTheWay.slice(0, MAX_NAMED).map((crop) => cropName(crop, t)))];
  const crops = names.join(', ') + (inTheWay.length > MAX_NAMED ? '…' : '');
  const [only] = rooms.length === 1 ? rooms : [];
  const usualM2 =
    only?.freeM2 &&
    (defaultGround(only.plot, only.others, shown.species, Date.parse(shown.at)).areaM2 ?? only.freeM2);

  return (
    <>
      <View className="flex-row items-end gap-2">
        <View className="flex-1">
          <SpeciesField label={t('entry.newCrop')} {...form.field('species')} />
        </View>
        {shown.species ? (
          <IconButton icon="close" label={t('entry.noNewCrop')} onPress={() => entry.set({ species: '' })} />
        ) : null}
      </View>
      {shown.species ? (
        <View className="flex-row gap-2">
          <View className="flex-[3]">
            <TextField label={t('crops.variety')} {...form.input('variety')} />
          </View>
          <View className="flex-[2]">
            <NumberField
              label={t(only ? 'plots.area' : 'entry.areaOnEach')}
              {...form.input('areaM2')}
              placeholder={usualM2 ? formats.number(usualM2) : undefined}
              suffix={t('units.m2')}
            />
          </View>
        </View>
      ) : null}
      {rooms.map(({ plot, own }) => (
        <RotationNote key={plot.id} cropId={own} plotId={plot.id} species={shown.species} on={shown.at} />
      ))}
      {inTheWay.length > 0 && !shown.areaM2.trim() && (
        <Choice
          label={t('entry.fullPlot', { crops })}
          hint={t(shown.replacesCrops ? 'entry.replacesHint' : 'entry.sharesHint')}
          value={shown.replacesCrops ? 'replaces' : 'shares'}
          onChange={(choice) => entry.set({ replacesCrops: choice === 'replaces' })}
          options={(['shares', 'replaces'] as const).map((value) => ({ value, label: t(`entry.${value}`) }))}
        />
      )}
    </>
  );
}
