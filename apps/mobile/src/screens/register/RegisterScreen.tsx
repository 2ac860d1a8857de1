import { daysBetween } from '@farm/domain/costs/periods';
import { markedIfIncomplete } from '@farm/domain/export/sheets';
import { registerPage } from '@farm/domain/register/page';
import { registerSheet } from '@farm/domain/register/sheet';
import { gapsOf, usesIn } from '@farm/domain/register/uses';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IncompleteBanner } from '@/components/figures/parts';
import { List } from '@/components/List';
import { SectionTitle, SwitchRow } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { useShownLogbook } from '@/hooks/useShownLogbook';
import { currentLanguage } from '@/i18n/i18n';
import { printPage } from '@/services/export/printPage';
import { shareCsv } from '@/services/export/shareCsv';
import { showToast } from '@/services/toast';
import { useAccount } from '@/store/store';
import { daysOfYear, PeriodFields } from './PeriodFields';
import { TreatmentCard } from './TreatmentCard';

const yearAt = (instant: string | number): number => new Date(instant).getFullYear();

export function RegisterScreen(): ReactElement {
  const { t } = useTranslation();
  const { profile } = useAccount();
  const { view, clock } = useShownLogbook();
  const treatedYears = useMemo(
    () => view.interventions.filter(({ type }) => type === 'treatment').map(({ at }) => yearAt(at)),
    [view],
  );
  const [days, setDays] = useState(daysOfYear(treatedYears[0] ?? yearAt(clock.now)));
  const [withInputs, setWithInputs] = useState(false);
  const [onlyLacking, setOnlyLacking] = useState(false);
  const [busy, setBusy] = useState<'sheet' | 'page'>();
  const treatments = useMemo(() => usesIn(view, daysBetween(...days), ['treatment']), [days, view]);
  const lacking = treatments.filter((use) => gapsOf(use).length > 0);
  const shown = [...(onlyLacking && lacking.length > 0 ? lacking : treatments)].reverse();

  async function handOver(form: 'sheet' | 'page'): Promise<void> {
    const settings = { t, language: currentLanguage(), days, isPartial: !view.complete };
    const inputs = withInputs ? usesIn(view, daysBetween(...days), ['fertilising', 'sowing']) : undefined;
    setBusy(form);
    try {
      if (form === 'sheet') await shareCsv(markedIfIncomplete(registerSheet(treatments, settings), view, t));
      else await printPage(registerPage({ grower: profile.displayName ?? '', treatments, inputs }, settings));
    } catch {
      showToast(t(form === 'sheet' ? 'export.failed' : 'register.printFailed'), { failed: true });
    }
    setBusy(undefined);
  }

  const disabled = days[1] < days[0];
  const footer = (
    <View className="flex-row gap-3">
      <Button
        kind="secondary"
        icon="tray-arrow-up"
        label={t('register.csv')}
        busy={busy === 'sheet'}
        disabled={disabled}
        onPress={() => handOver('sheet')}
      />
      <Button
        className="flex-1"
        icon="printer-outline"
        label={t('register.print')}
        busy={busy === 'page'}
        disabled={disabled}
        onPress={() => handOver('page')}
      />
    </View>
  );
  const header = (
    <>
      {!view.complete && <IncompleteBanner />}
      <PeriodFields
        years={[...new Set([yearAt(clock.now), ...treatedYears])]}
        value={days}
        onChange={setDays}
      />
      <SwitchRow
        title={t('register.inputs')}
        detail={t('register.inputsHint')}
        value={withInputs}
        onChange={setWithInputs}
      />
      {lacking.length > 0 && (
        <Banner
          tone="caution"
          icon="alert-outline"
          title={t('register.lacking', { count: lacking.length })}
          action={{
            label: t(onlyLacking ? 'register.showAll' : 'register.showLacking'),
            onPress: () => setOnlyLacking(!onlyLacking),
          }}
        />
      )}
      <SectionTitle title={t('register.treatments')} aside={t('export.rows', { count: shown.length })} />
    </>
  );
  return (
    <Screen
      title={t('register.title')}
      scroll={false}
      footer={footer}
      offline={{ detail: t('export.offline') }}
    >
      <List
        items={shown}
        keyOf={({ entry, crop }) => entry.id + crop?.id}
        renderItem={(use) => <TreatmentCard use={use} />}
        header={header}
        empty={<EmptyState icon="spray" message={t('register.empty')} />}
      />
    </Screen>
  );
}
