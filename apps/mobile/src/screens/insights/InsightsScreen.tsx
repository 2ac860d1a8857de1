import { firstPeriod, periodChoices, periodOf, type PeriodChoice } from '@farm/domain/insights/periodChoice';
import { periodFigures } from '@farm/domain/insights/periodFigures';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { IconButton } from '@/components/Button';
import { Screen, ScreenHeader } from '@/components/Screen';
import { UnderlineTabs } from '@/components/UnderlineTabs';
import { useRefreshControl } from '@/components/useRefreshControl';
import { useLogbook } from '@/hooks/useLogbook';
import type { Insights } from './cards/insights';
import { ChipStrip, IncompleteBanner } from '@/components/figures/parts';
import { TABS, type TabName } from './tabs';
import { useMedians } from './useMedians';
import { useLedger } from '@/hooks/useLedger';
import { useShownLogbook } from '@/hooks/useShownLogbook';
import { useWording } from '@/i18n/figureWords';

export function InsightsScreen(): ReactElement {
  const words = useWording();
  const navigation = useNavigation();
  const logbook = useLogbook();
  const { view, clock } = useShownLogbook();
  const ledger = useLedger(view);
  const medians = useMedians();
  const refreshControl = useRefreshControl(() => logbook.sync().then(medians.refetch));
  const [tappedTab, setTab] = useState<TabName>();
  const [tappedPeriod, setPeriod] = useState<PeriodChoice>();
  const period = tappedPeriod ?? firstPeriod(ledger, clock);
  const periods = useMemo(() => periodChoices(ledger), [ledger]);
  const figures = useMemo(
    () => periodFigures(ledger, periodOf(period, clock), clock),
    [ledger, period, clock],
  );

  const { t } = words;
  const { costCents, harvestKg } = figures.totals;
  const tab = tappedTab ?? (!costCents && harvestKg > 0 ? 'harvest' : 'costs');
  const { Cards, hasPeriod } = TABS[tab];
  const tabs = (Object.keys(TABS) as TabName[]).map((value) => ({
    value,
    label: t(`insights.tabs.${value}`),
  }));
  // The charts are dear, and each fetch of the medians draws this screen twice.
  const cards = useMemo(() => {
    const explain: Insights['explain'] = (figure) => navigation.navigate('Breakdown', { figure, period });
    return <Cards ledger={ledger} clock={clock} figures={figures} medians={medians} explain={explain} />;
  }, [Cards, ledger, clock, figures, medians, navigation, period]);
  const header = (
    <View className="pb-2">
      <ScreenHeader
        title={t('tabs.Insights')}
        action={
          <IconButton
            icon="tray-arrow-up"
            label={t('export.title')}
            onPress={() => navigation.navigate('Export')}
          />
        }
      />
      <View className="px-4">
        <UnderlineTabs options={tabs} value={tab} onChange={setTab} />
      </View>
    </View>
  );
  return (
    <Screen header={header} scroll={false}>
      {/* Keyed, so that each tab opens at its top. */}
      <ScrollView key={tab} refreshControl={refreshControl} contentContainerClassName="gap-4 px-4 pb-8 pt-2">
        {!view.complete && <IncompleteBanner />}
        {hasPeriod && (
          <View className="-my-2">
            <ChipStrip
              label={t('insights.period')}
              values={periods}
              value={period}
              nameOf={words.period}
              onChange={(choice) => {
                setTab(tab);
                setPeriod(choice);
              }}
            />
          </View>
        )}
        {cards}
      </ScrollView>
    </Screen>
  );
}
