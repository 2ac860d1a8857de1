import { isInUse, plotsInUse } from '@farm/domain/logbook/blocks';
import type { Plot } from '@farm/domain/logbook/records';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { UnderlineTabs } from '@/components/UnderlineTabs';
import { useLogbookPart } from '@/hooks/useLogbook';
import { PlotList } from './PlotList';
import { PlotsMap } from './PlotsMap';

const VIEWS = ['list', 'map'] as const;

export function PlotsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const plots = useLogbookPart((logbook) => logbook.view().plots);
  const [view, setView] = useState<(typeof VIEWS)[number]>('list');
  const open = (plot: Plot): void => navigation.navigate('PlotDetail', { plotId: plot.id });
  const footer = (
    <View className="mb-3 flex-row gap-3">
      <Button
        kind="secondary"
        className="flex-1 !px-3"
        label={t('beds.title')}
        onPress={() => navigation.navigate('AddBeds')}
      />
      <Button
        className="flex-1 !px-3"
        label={t('plots.add')}
        onPress={() => navigation.navigate('PlotEditor')}
      />
    </View>
  );
  return (
    <Screen title={t('tabs.Plots')} scroll={false} footer={footer}>
      <View className="px-4 pb-3">
        <UnderlineTabs
          value={view}
          onChange={setView}
          options={VIEWS.map((value) => ({ value, label: t(`plots.views.${value}`) }))}
        />
      </View>
      {view === 'map' && plots.some(isInUse) ? (
        <PlotsMap plots={plotsInUse(plots)} onOpen={open} />
      ) : (
        <PlotList plots={plots} onOpen={open} />
      )}
    </Screen>
  );
}
