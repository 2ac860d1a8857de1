import { cropTotals } from '@farm/domain/costs/ledger';
import { speciesName } from '@farm/domain/species';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ScreenProps } from '@/navigation/routes';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { List } from '@/components/List';
import { SectionTitle } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { useLogbook } from '@/hooks/useLogbook';
import { IncompleteBanner } from '@/components/figures/parts';
import { useShownLogbook } from '@/hooks/useShownLogbook';
import { CropFacts } from './CropFacts';
import { CropFigures } from './CropFigures';
import { TimelineRow } from './TimelineRow';

export function CropDetailScreen({ navigation, route }: ScreenProps<'CropDetail'>): ReactElement {
  const { cropId } = route.params;
  const { t } = useTranslation();
  const logbook = useLogbook();
  const { view } = useShownLogbook();
  const totals = useMemo(() => cropTotals(view, cropId), [view, cropId]);
  if (!totals) {
    return (
      <Screen title={t('cropDetail.title')}>
        <EmptyState icon="sprout-outline" message={t('cropDetail.gone')} />
      </Screen>
    );
  }
  const { planting, items } = totals;
  const target = { plotId: planting.plot.id, cropId };
  const header = (
    <>
      {!view.complete && <IncompleteBanner />}
      <CropFacts planting={planting} />
      <CropFigures totals={totals} />
      <SectionTitle
        title={t('cropDetail.timeline')}
        aside={t('cropDetail.entries', { count: items.length })}
      />
    </>
  );
  const footer = (
    <View className="flex-row gap-3">
      <Button
        kind="secondary"
        label={t('common.edit')}
        onPress={() => navigation.navigate('CropForm', target)}
      />
      <Button
        className="flex-1"
        label={t('cropDetail.log')}
        onPress={() => navigation.navigate('EntryForm', target)}
      />
    </View>
  );
  return (
    <Screen title={speciesName(planting.crop.species, t)} scroll={false} footer={footer}>
      <List
        items={items}
        keyOf={(item) => item.entry.id}
        header={header}
        empty={<EmptyState message={t('cropDetail.empty')} />}
        onRefresh={() => logbook.sync()}
        renderItem={(item, index) => <TimelineRow item={item} isLast={index === items.length - 1} />}
      />
    </Screen>
  );
}
