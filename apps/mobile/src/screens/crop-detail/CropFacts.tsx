import type { Planting } from '@farm/domain/costs/items';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Tag } from '@/components/Chip';
import { IconDisc } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { CROP_STATUS_TONES, PLOT_LOOKS } from '@/theme/looks';
import { dotted, NO_FIGURE, useWording } from '@/i18n/figureWords';

export function CropFacts({ planting: { crop, plot, areaM2 } }: { planting: Planting }): ReactElement {
  const { t, formats, area } = useWording();
  const facts = [
    [t('cropDetail.variety'), crop.variety ?? NO_FIGURE],
    [t('cropDetail.sownOn'), crop.sownOn ? formats.date(crop.sownOn) : NO_FIGURE],
  ];
  return (
    <Card className="gap-2 !pt-2">
      <Row
        left={<IconDisc look={PLOT_LOOKS[plot.type]} />}
        title={plot.name}
        detail={dotted(t(`plotTypes.${plot.type}`), area(areaM2))}
        right={<Tag label={t(`cropStatuses.${crop.status}`)} tone={CROP_STATUS_TONES[crop.status]} />}
      />
      <View className="flex-row gap-3 border-t border-hairline pt-3">
        {facts.map(([label, value]) => (
          <View key={label} accessible className="flex-1">
            <Text variant="caption">{label}</Text>
            <Text>{value}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
