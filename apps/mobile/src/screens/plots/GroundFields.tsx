import { blankArea, type Siting } from '@farm/domain/forms/cropGround';
import { writeNumber } from '@farm/domain/input/typedNumber';
import { roomOn } from '@farm/domain/logbook/room';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/Chip';
import { AreaField } from '@/components/plots/AreaField';
import { SwitchRow } from '@/components/Row';
import type { Bound } from '@/hooks/useTypedForm';
import { useWording } from '@/i18n/figureWords';

interface Props {
  siting: Siting;
  areaM2: Bound<string> & { ref(input: unknown): void };
  shareEqually: Bound<boolean>;
}

/** How much of its plot a crop takes. */
export function GroundFields({ siting, areaM2, shareEqually }: Props): ReactElement {
  const { t, formats, area } = useWording();
  const { plot, crops, crop } = siting;
  if (crop.status === 'finished') return <AreaField {...areaM2} placeholder={t('crops.wholePlot')} />;

  const room = roomOn(plot, crops, crop.id);
  const blank = blankArea(siting, room);
  const everything = t(blank.areaM2 === null ? 'crops.wholePlot' : 'crops.allFree');
  return (
    <>
      {!shareEqually.value && (
        <View>
          <AreaField
            {...areaM2}
            placeholder={blank.problem ? t('crops.areaExample') : everything}
            hint={
              room.freeM2 === 0
                ? t('crops.plotFull', { plot: plot.name })
                : t('crops.areaHint', { free: area(room.freeM2), whole: area(plot.areaM2) })
            }
          />
          {blank.problem === 'perennialArea' && (
            <View className="flex-row">
              <Chip
                label={everything}
                onPress={() => areaM2.onChange(writeNumber(room.freeM2, formats.decimalMark))}
              />
            </View>
          )}
        </View>
      )}
      {(room.freeM2 === 0 || shareEqually.value) && (
        <SwitchRow
          title={t('crops.shareEqually')}
          detail={t('crops.shareEquallyHint', {
            crops: room.neighbours.length + 1,
            area: area(room.equalShareM2),
          })}
          {...shareEqually}
        />
      )}
    </>
  );
}
