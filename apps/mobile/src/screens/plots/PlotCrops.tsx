import { cropAreaM2 } from '@farm/domain/costs/ground';
import { isInUse } from '@farm/domain/logbook/blocks';
import type { Crop, Plot } from '@farm/domain/logbook/records';
import { isPlanted, unfinishedCrops } from '@farm/domain/logbook/room';
import { familyOf, yearsOn, type PlotYear } from '@farm/domain/logbook/rotation';
import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { CropRow } from '@/components/CropRow';
import { List } from '@/components/List';
import { Row, SectionTitle } from '@/components/Row';
import { SpeciesPicture } from '@/components/SpeciesPicture';
import { Text } from '@/components/Text';
import { now } from '@/config/clock';
import { useLogbookPart } from '@/hooks/useLogbook';
import { useShownLogbook } from '@/hooks/useShownLogbook';
import { dotted, useWording } from '@/i18n/figureWords';
import { cropName } from '@/i18n/names';

const startOf = (crop: Crop): string => crop.sownOn ?? crop.createdAt ?? crop.updatedAt;

function CurrentCrop({
  crop,
  plot,
  harvestKg,
}: {
  crop: Crop;
  plot: Plot;
  harvestKg?: number;
}): ReactElement {
  const { t, formats, area, kg } = useWording();
  const navigation = useNavigation();
  const family = familyOf(crop.species);
  const sown =
    crop.sownOn &&
    t(isPlanted(crop.species) ? 'crops.plantedOnDate' : 'crops.sownOnDate', {
      date: formats.date(crop.sownOn),
    });
  const lines = [
    dotted(area(cropAreaM2(crop, plot)), sown),
    dotted(
      family && t(`families.${family}`),
      !!harvestKg && t('rotation.thisSeason', { amount: kg(harvestKg) }),
    ),
  ];
  return (
    <CropRow
      crop={crop}
      detail={lines.filter(Boolean).join('\n')}
      onPress={() => navigation.navigate('CropDetail', { cropId: crop.id })}
    />
  );
}

function PastCrop({
  past: { crop, harvestKg, kgPerM2 },
  plot,
}: {
  past: PlotYear;
  plot: Plot;
}): ReactElement {
  const { t, kg, perM2 } = useWording();
  const navigation = useNavigation();
  const home = useLogbookPart((logbook) => logbook.view().plotsById.get(crop.plotId));
  const family = familyOf(crop.species);
  return (
    <Row
      left={<SpeciesPicture species={crop.species} size={40} />}
      title={cropName(crop, t)}
      detail={dotted(
        family && t(`families.${family}`),
        crop.plotId !== plot.id && t('move.movedTo', { plot: home?.name }),
      )}
      onPress={() => navigation.navigate('CropDetail', { cropId: crop.id })}
      right={
        <View className="items-end">
          <Text variant="heading">{kg(harvestKg || null)}</Text>
          {kgPerM2 !== null && <Text variant="caption">{perM2.kg(kgPerM2)}</Text>}
        </View>
      }
    />
  );
}

/** What grows on a plot, then what grew there year by year. */
export function PlotCrops({ plot, header }: { plot: Plot; header: ReactElement }): ReactElement {
  const { t } = useWording();
  const navigation = useNavigation();
  const { view } = useShownLogbook();
  const lines = useMemo(() => {
    const current = unfinishedCrops(view.crops, plot.id).sort((a, b) => (startOf(a) < startOf(b) ? 1 : -1));
    const years = yearsOn(view, plot.id, { now: now() });
    // A current crop's latest season is told in its own row.
    const seasons = new Map(current.map((crop) => [crop, years.find((year) => year.crop === crop)]));
    return [
      ...current.map((crop) => (
        <CurrentCrop key={crop.id} crop={crop} plot={plot} harvestKg={seasons.get(crop)?.harvestKg} />
      )),
      <View key="add" className="gap-3">
        {years.length + current.length === 0 && (
          <Text color="muted" className="pt-3 text-center">
            {t('crops.empty')}
          </Text>
        )}
        {isInUse(plot) && (
          <Button
            kind="secondary"
            icon="plus"
            label={t('crops.add')}
            onPress={() => navigation.navigate('CropForm', { plotId: plot.id })}
          />
        )}
      </View>,
      ...years
        .filter((year) => year !== seasons.get(year.crop))
        .map((past, index, all) => (
          <View key={past.year + past.crop.id}>
            {past.year !== all[index - 1]?.year && (
              <SectionTitle title={t('rotation.year', { year: past.year })} />
            )}
            <PastCrop past={past} plot={plot} />
          </View>
        )),
    ];
  }, [navigation, plot, t, view]);
  return (
    <List items={lines} keyOf={(line) => String(line.key)} renderItem={(line) => line} header={header} />
  );
}
