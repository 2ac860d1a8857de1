import { CROP_STATUSES, type Crop } from '@farm/domain/logbook/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { cropName } from '@/i18n/names';
import type { IconName } from '@/theme/icons';
import { colors } from '@/theme/theme';
import { Card } from './Card';
import { Icon } from './Icon';
import { SpeciesPicture } from './SpeciesPicture';
import { SyncTag } from './SyncTag';
import { Text } from './Text';

const RING = { cx: 18, cy: 18, r: 16, fill: 'none', strokeWidth: 3.5 };
const RING_LENGTH = 2 * Math.PI * RING.r;
const STAGE_ICONS: Record<Crop['status'], IconName> = {
  planned: 'seed',
  growing: 'sprout',
  harvesting: 'basket',
  finished: 'check',
};

/** A crop's status, in a ring that closes by a third at each stage of its life. */
function StageRing({ status }: Pick<Crop, 'status'>): ReactElement {
  const { t } = useTranslation();
  const done = CROP_STATUSES.indexOf(status) / (CROP_STATUSES.length - 1);
  return (
    <View className="min-w-16 items-center gap-0.5">
      <View className="h-9 w-9 items-center justify-center">
        <Svg width={36} height={36} style={StyleSheet.absoluteFill} aria-hidden>
          <Circle {...RING} stroke={colors.hairline} />
          {done > 0 && (
            <Circle
              {...RING}
              stroke={colors.accent}
              strokeDasharray={[done * RING_LENGTH, RING_LENGTH]}
              strokeLinecap="round"
              transform="rotate(-90 18 18)"
            />
          )}
        </Svg>
        <Icon name={STAGE_ICONS[status]} size={17} color={colors['accent-text']} />
      </View>
      <Text variant="caption">{t(`cropStatuses.${status}`)}</Text>
    </View>
  );
}

interface Props {
  crop: Crop;
  /** The grey line under its name. */
  detail?: string;
  onPress(): void;
}

export function CropRow({ crop, detail, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Card onPress={onPress} className="flex-row items-center gap-3 !p-3">
      <SpeciesPicture species={crop.species} size={56} />
      <View className="flex-1 items-start gap-0.5">
        <Text variant="heading" className="max-w-full">
          {cropName(crop, t)}
        </Text>
        {detail ? <Text variant="caption">{detail}</Text> : null}
        <SyncTag id={crop.id} quiet />
      </View>
      <StageRing status={crop.status} />
    </Card>
  );
}
