import type { Planting } from '@farm/domain/costs/items';
import { staysOf } from '@farm/domain/logbook/moves';
import { isPlanted } from '@farm/domain/logbook/room';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Tag } from '@/components/Chip';
import { IconDisc } from '@/components/Icon';
import { WaitingBanner } from '@/components/plots/WaitingBanner';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { CROP_STATUS_TONES, PLOT_LOOKS } from '@/theme/looks';
import { dotted, NO_FIGURE, useWording } from '@/i18n/figureWords';

export function CropFacts({ planting: { crop, plot, plots, areaM2 } }: { planting: Planting }): ReactElement {
  const { t, formats, area } = useWording();
  const navigation = useNavigation();
  const facts = [
    [t('cropDetail.variety'), crop.variety ?? NO_FIGURE],
    [
      t(isPlanted(crop.species) ? 'crops.planted' : 'cropDetail.sownOn'),
      crop.sownOn ? formats.date(crop.sownOn) : NO_FIGURE,
    ],
  ];
  for (const { plotId, until } of staysOf(crop))
    if (until)
      facts.push([t('move.movedFrom', { plot: plots.get(plotId)?.name ?? NO_FIGURE }), formats.date(until)]);
  if (crop.finishedOn) facts.push([t('crops.finishedOn'), formats.date(crop.finishedOn)]);
  return (
    <>
      <WaitingBanner plotId={plot.id} cropId={crop.id} />
      <Card className="!py-2">
        <Row
          left={<IconDisc look={PLOT_LOOKS[plot.type]} />}
          title={plot.name}
          detail={dotted(t(`plotTypes.${plot.type}`), area(areaM2))}
          right={<Tag label={t(`cropStatuses.${crop.status}`)} tone={CROP_STATUS_TONES[crop.status]} />}
        />
        <View className="mt-2 flex-row flex-wrap gap-y-3 border-t border-hairline py-3">
          {facts.map(([label, value], index) => (
            <View key={index} accessible className="w-1/2 pr-2">
              <Text variant="caption">{label}</Text>
              <Text>{value}</Text>
            </View>
          ))}
        </View>
        {crop.status !== 'finished' && (
          <View className="border-t border-hairline">
            <Row
              icon="swap-horizontal"
              title={t('move.title')}
              onPress={() => navigation.navigate('MoveCrop', { cropId: crop.id })}
            />
          </View>
        )}
      </Card>
    </>
  );
}
