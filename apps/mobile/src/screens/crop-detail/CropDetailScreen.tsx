import { cropTotals } from '@farm/domain/costs/ledger';
import { photosOf } from '@farm/domain/logbook/diary';
import { speciesName } from '@farm/domain/species';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ScreenProps } from '@/navigation/routes';
import { Button, IconButton } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { List } from '@/components/List';
import { DiaryViewer } from '@/components/photos/DiaryViewer';
import { SectionTitle } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { useLogbook } from '@/hooks/useLogbook';
import { IncompleteBanner } from '@/components/figures/parts';
import { useShownLogbook } from '@/hooks/useShownLogbook';
import { CropCover } from './CropCover';
import { CropFacts } from './CropFacts';
import { CropFigures } from './CropFigures';
import { CropGallery } from './CropGallery';
import { TimelineRow } from './TimelineRow';

export function CropDetailScreen({ navigation, route }: ScreenProps<'CropDetail'>): ReactElement {
  const { cropId } = route.params;
  const { t } = useTranslation();
  const logbook = useLogbook();
  const { view } = useShownLogbook();
  const totals = useMemo(() => cropTotals(view, cropId), [view, cropId]);
  const photographed = useMemo(
    () =>
      view.interventions.filter(({ photoKeys, cropIds }) => photoKeys.length > 0 && cropIds.includes(cropId)),
    [view, cropId],
  );
  const [openedPhoto, openPhoto] = useState<string>();
  if (!totals) {
    return (
      <Screen title={t('cropDetail.title')}>
        <EmptyState icon="sprout-outline" message={t('cropDetail.gone')} />
      </Screen>
    );
  }
  const { planting, items } = totals;
  const target = { plotId: planting.plot.id, cropId };
  const photos = photosOf(photographed);
  const addPhoto = (): void => navigation.navigate('PhotoNote', target);
  const header = (
    <>
      {!view.complete && <IncompleteBanner />}
      <CropCover species={planting.crop.species} latest={photos[0]} onOpen={openPhoto} onAdd={addPhoto} />
      {photos.length > 1 && <CropGallery photos={photos} onOpen={openPhoto} />}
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
    <Screen
      title={speciesName(planting.crop.species, t)}
      action={<IconButton icon="camera-plus-outline" label={t('diary.add')} onPress={addPhoto} />}
      scroll={false}
      footer={footer}
    >
      <List
        items={items}
        keyOf={(item) => item.entry.id}
        header={header}
        empty={<EmptyState message={t('cropDetail.empty')} />}
        onRefresh={() => logbook.sync()}
        renderItem={(item, index) => (
          <TimelineRow item={item} isLast={index === items.length - 1} onOpenPhoto={openPhoto} />
        )}
      />
      {openedPhoto && (
        <DiaryViewer entries={photographed} photoKey={openedPhoto} onClose={() => openPhoto(undefined)} />
      )}
    </Screen>
  );
}
