import type { Crop, Plot } from '@farm/domain/logbook/records';
import { speciesName } from '@farm/domain/species';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Tag } from '@/components/Chip';
import { Icon, IconDisc } from '@/components/Icon';
import { SpeciesPicture } from '@/components/SpeciesPicture';
import { SyncTag } from '@/components/SyncTag';
import { Text } from '@/components/Text';
import { dotted } from '@/i18n/figureWords';
import { useFormats } from '@/i18n/formats';
import { firstNames } from '@/i18n/plotWords';
import { CROP_STATUS_TONES, PLOT_LOOKS } from '@/theme/looks';
import { colors } from '@/theme/theme';

const TAGS_SHOWN = 6;
const PICTURES_SHOWN = 3;

interface Props {
  plot: Plot;
  /** Its unfinished crops. */
  crops: Crop[];
  onPress(): void;
}

export function PlotCard({ plot, crops, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <Card onPress={onPress} className="flex-row items-center gap-3">
      <IconDisc look={PLOT_LOOKS[plot.type]} size={52} />
      <View className="flex-1 gap-1">
        <Text variant="heading">{plot.name}</Text>
        <Text variant="caption">
          {dotted(plot.block, t(`plotTypes.${plot.type}`), formats.quantity(plot.areaM2, 'm2'))}
        </Text>
        <View className="flex-row flex-wrap gap-1">
          {crops.slice(0, TAGS_SHOWN).map((crop) => (
            <Tag key={crop.id} label={speciesName(crop.species, t)} tone={CROP_STATUS_TONES[crop.status]} />
          ))}
          {crops.length > TAGS_SHOWN && <Tag label={`+${crops.length - TAGS_SHOWN}`} />}
          {crops.length === 0 && <Tag label={t('plots.noCurrentCrops')} />}
          <SyncTag id={plot.id} quiet />
        </View>
      </View>
      <Icon name="chevron-right" color={colors.muted} />
    </Card>
  );
}

/** A plot of a block, small enough for a block to be taken in at a glance. */
export function BedTile({ plot, crops, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const names = crops.map((crop) => speciesName(crop.species, t));
  const label = `${plot.name}, ${firstNames(names, t) || t('plots.free')}`;
  return (
    <Card onPress={onPress} label={label} className="flex-1 !px-2 !py-1.5">
      <Text variant="label" className="font-semibold">
        {plot.name}
      </Text>
      <View className="min-h-9 flex-row items-center gap-1">
        {crops.slice(0, PICTURES_SHOWN).map((crop) => (
          <SpeciesPicture key={crop.id} species={crop.species} size={26} />
        ))}
        {crops.length <= 1 && (
          <Text variant="caption" numberOfLines={2} testID="excerpt" className="flex-1">
            {names[0] ?? t('plots.free')}
          </Text>
        )}
      </View>
    </Card>
  );
}
