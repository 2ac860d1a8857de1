import { isInUse } from '@farm/domain/logbook/blocks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ScreenProps } from '@/navigation/routes';
import { Banner } from '@/components/Banner';
import { Button, IconButton } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconDisc } from '@/components/Icon';
import { useArchive } from '@/components/plots/useArchive';
import { WaitingBanner } from '@/components/plots/WaitingBanner';
import { Row, SectionTitle } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { SyncTag } from '@/components/SyncTag';
import { Text } from '@/components/Text';
import { useLogbookPart } from '@/hooks/useLogbook';
import { dotted } from '@/i18n/figureWords';
import { useFormats } from '@/i18n/formats';
import { PLOT_LOOKS } from '@/theme/looks';
import { PlotCrops } from './PlotCrops';
import { PlotsMap } from './PlotsMap';

export function PlotDetailScreen({ navigation, route }: ScreenProps<'PlotDetail'>): ReactElement {
  const { plotId } = route.params;
  const { t } = useTranslation();
  const formats = useFormats();
  const { bringBack } = useArchive();
  const plot = useLogbookPart((logbook) => logbook.view().plotsById.get(plotId));
  if (!plot)
    return (
      <Screen title={t('tabs.Plots')}>
        <EmptyState icon="trash-can-outline" message={t('plots.gone')} />
      </Screen>
    );

  const [earlier] = plot.earlierAreas?.slice(-1) ?? [];
  const header = (
    <>
      {plot.archivedOn && (
        <Banner
          tone="neutral"
          icon="archive-outline"
          title={t('archive.since', { date: formats.date(plot.archivedOn) })}
          detail={t('archive.hint')}
        />
      )}
      <View className="h-40 overflow-hidden rounded-xl border border-hairline">
        <PlotsMap plots={[plot]} />
      </View>
      <Row
        left={<IconDisc look={PLOT_LOOKS[plot.type]} />}
        title={dotted(t(`plotTypes.${plot.type}`), plot.block)}
        detail={dotted(
          plot.soilNotes,
          earlier &&
            t('areaChange.until', {
              area: formats.quantity(earlier.areaM2, 'm2'),
              date: formats.date(earlier.until),
            }),
        )}
        right={
          <View className="items-end gap-1">
            <Text variant="heading">{formats.quantity(plot.areaM2, 'm2')}</Text>
            <SyncTag id={plotId} quiet />
          </View>
        }
      />
      <WaitingBanner plotId={plotId} />
      {isInUse(plot) && <SectionTitle title={t('crops.section')} />}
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
      footer={
        isInUse(plot) ? (
          <Button label={t('entry.log')} onPress={() => navigation.navigate('EntryForm', { plotId })} />
        ) : (
          <Button label={t('archive.bringBack')} onPress={() => bringBack([plot])} />
        )
      }
    >
      <PlotCrops plot={plot} header={header} />
    </Screen>
  );
}
