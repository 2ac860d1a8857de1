import { cropAreaM2 } from '@farm/domain/costs/items';
import type { Crop, Plot } from '@farm/domain/logbook/records';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ScreenProps } from '@/navigation/routes';
import { Button, IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { Tag } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { IconDisc } from '@/components/Icon';
import { List } from '@/components/List';
import { Row, SectionTitle } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { SyncTag } from '@/components/SyncTag';
import { Text } from '@/components/Text';
import { useLogbookPart } from '@/hooks/useLogbook';
import { useFormats } from '@/i18n/formats';
import { cropName } from '@/i18n/names';
import { CROP_STATUS_TONES, PLOT_LOOKS } from '@/theme/looks';
import { PlotsMap } from './PlotsMap';

const startOf = (crop: Crop): string => crop.sownOn ?? crop.createdAt ?? crop.updatedAt;

function CropCard({ crop, plot, onPress }: { crop: Crop; plot: Plot; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const facts = [
    formats.quantity(cropAreaM2(crop, plot), 'm2'),
    crop.sownOn && t('crops.sownOnDate', { date: formats.date(crop.sownOn) }),
  ];
  return (
    <Card onPress={onPress} className="flex-row items-center gap-3">
      <IconDisc look={{ ...PLOT_LOOKS.garden_bed, icon: 'leaf' }} />
      <View className="flex-1">
        <Text variant="heading">{cropName(crop, t)}</Text>
        <Text variant="caption">{facts.filter(Boolean).join(' · ')}</Text>
      </View>
      <View className="items-end gap-1">
        <Tag label={t(`cropStatuses.${crop.status}`)} tone={CROP_STATUS_TONES[crop.status]} />
        <SyncTag id={crop.id} quiet />
      </View>
    </Card>
  );
}

export function PlotDetailScreen({ navigation, route }: ScreenProps<'PlotDetail'>): ReactElement {
  const { plotId } = route.params;
  const { t } = useTranslation();
  const formats = useFormats();
  const plot = useLogbookPart((logbook) => logbook.view().plotsById.get(plotId));
  const allCrops = useLogbookPart((logbook) => logbook.view().crops);
  const crops = useMemo(
    () =>
      allCrops
        .filter((crop) => crop.plotId === plotId)
        .sort(
          (a, b) =>
            Number(a.status === 'finished') - Number(b.status === 'finished') ||
            startOf(b).localeCompare(startOf(a)),
        ),
    [allCrops, plotId],
  );
  if (!plot)
    return (
      <Screen title={t('tabs.Plots')}>
        <EmptyState icon="trash-can-outline" message={t('plots.gone')} />
      </Screen>
    );

  const header = (
    <>
      <View className="h-40 overflow-hidden rounded-xl border border-hairline">
        <PlotsMap plots={[plot]} />
      </View>
      <Row
        left={<IconDisc look={PLOT_LOOKS[plot.type]} />}
        title={t(`plotTypes.${plot.type}`)}
        detail={plot.soilNotes ?? undefined}
        right={<Text variant="heading">{formats.quantity(plot.areaM2, 'm2')}</Text>}
      />
      <SectionTitle title={t('crops.section')} />
    </>
  );
  return (
    <Screen
      title={plot.name}
      scroll={false}
      action={
        <IconButton
          icon="pencil-outline"
          label={t('plots.edit')}
          onPress={() => navigation.navigate('PlotEditor', { plotId })}
        />
      }
      footer={<Button label={t('entry.log')} onPress={() => navigation.navigate('EntryForm', { plotId })} />}
    >
      <List
        items={crops}
        keyOf={(crop) => crop.id}
        header={header}
        renderItem={(crop) => (
          <CropCard
            crop={crop}
            plot={plot}
            onPress={() => navigation.navigate('CropDetail', { cropId: crop.id })}
          />
        )}
        empty={
          <Text color="muted" className="py-3 text-center">
            {t('crops.empty')}
          </Text>
        }
        footer={
          <Button
            kind="secondary"
            icon="plus"
            label={t('crops.add')}
            onPress={() => navigation.navigate('CropForm', { plotId })}
          />
        }
      />
    </Screen>
  );
}
