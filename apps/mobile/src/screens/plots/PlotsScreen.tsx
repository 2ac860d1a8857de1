import { unfinishedCrops } from '@farm/domain/forms/cropForm';
import type { Crop, Plot } from '@farm/domain/logbook/records';
import { speciesName } from '@farm/domain/species';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Tag } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { Icon, IconDisc } from '@/components/Icon';
import { List } from '@/components/List';
import { RegionCentreQuestion } from '@/components/plots/RegionCentreQuestion';
import { Screen } from '@/components/Screen';
import { SyncTag } from '@/components/SyncTag';
import { RecentlyDeletedRow } from '@/components/sync/RecentlyDeletedRow';
import { Text } from '@/components/Text';
import { UnderlineTabs } from '@/components/UnderlineTabs';
import { useLogbook, useLogbookPart } from '@/hooks/useLogbook';
import { useFormats } from '@/i18n/formats';
import { byName } from '@/i18n/names';
import { CROP_STATUS_TONES, PLOT_LOOKS } from '@/theme/looks';
import { colors } from '@/theme/theme';
import { PlotsMap } from './PlotsMap';

const VIEWS = ['list', 'map'] as const;

function PlotCard({ plot, crops, onPress }: { plot: Plot; crops: Crop[]; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <Card onPress={onPress} className="flex-row items-center gap-3">
      <IconDisc look={PLOT_LOOKS[plot.type]} size={52} />
      <View className="flex-1 gap-1">
        <Text variant="heading">{plot.name}</Text>
        <Text variant="caption">{`${t(`plotTypes.${plot.type}`)} · ${formats.quantity(plot.areaM2, 'm2')}`}</Text>
        <View className="flex-row flex-wrap gap-1">
          {crops.map((crop) => (
            <Tag key={crop.id} label={speciesName(crop.species, t)} tone={CROP_STATUS_TONES[crop.status]} />
          ))}
          {crops.length === 0 && <Tag label={t('plots.noCurrentCrops')} />}
          <SyncTag id={plot.id} quiet />
        </View>
      </View>
      <Icon name="chevron-right" color={colors.muted} />
    </Card>
  );
}

export function PlotsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const logbook = useLogbook();
  const plots = useLogbookPart(() => logbook.view().plots);
  const crops = useLogbookPart(() => logbook.view().crops);
  const sorted = useMemo(() => byName(plots), [plots]);
  const [view, setView] = useState<(typeof VIEWS)[number]>('list');
  const open = (plot: Plot): void => navigation.navigate('PlotDetail', { plotId: plot.id });
  return (
    <Screen
      title={t('tabs.Plots')}
      scroll={false}
      footer={
        <Button
          icon="plus"
          label={t('plots.add')}
          onPress={() => navigation.navigate('PlotEditor')}
          className="mb-3"
        />
      }
    >
      <View className="px-4 pb-3">
        <UnderlineTabs
          value={view}
          onChange={setView}
          options={VIEWS.map((value) => ({ value, label: t(`plots.views.${value}`) }))}
        />
      </View>
      {view === 'map' && plots.length > 0 ? (
        <PlotsMap plots={plots} onOpen={open} />
      ) : (
        <List
          items={sorted}
          keyOf={(plot) => plot.id}
          renderItem={(plot) => (
            <PlotCard plot={plot} crops={unfinishedCrops(crops, plot.id)} onPress={() => open(plot)} />
          )}
          header={<RegionCentreQuestion />}
          footer={<RecentlyDeletedRow />}
          empty={<EmptyState message={t('plots.empty')} />}
          onRefresh={() => logbook.sync()}
        />
      )}
    </Screen>
  );
}
