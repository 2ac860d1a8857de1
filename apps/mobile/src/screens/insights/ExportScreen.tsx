import { exportSheet, markedIfIncomplete, recordsIn, SHEETS, type Sheet } from '@farm/domain/export/sheets';
import { periodChoices, type PeriodChoice } from '@farm/domain/insights/periodChoice';
import { useMemo, useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Card } from '@/components/Card';
import { Icon, IconDisc } from '@/components/Icon';
import { ImportRow } from '@/components/imports/ImportRow';
import { RegisterRow } from '@/components/plots/RegisterRow';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { showToast } from '@/services/toast';
import { useLedger } from '@/hooks/useLedger';
import { useShownLogbook } from '@/hooks/useShownLogbook';
import { useWording } from '@/i18n/figureWords';
import { currentLanguage } from '@/i18n/i18n';
import { shareCsv } from '@/services/export/shareCsv';
import { PLOT_LOOKS, TYPE_LOOKS, type Look } from '@/theme/looks';
import { colors } from '@/theme/theme';
import { ChipStrip, IncompleteBanner } from '@/components/figures/parts';

const LOOKS: Record<Sheet, Look> = {
  interventions: { ...TYPE_LOOKS.watering, icon: 'notebook' },
  crops: PLOT_LOOKS.garden_bed,
  plots: PLOT_LOOKS.field,
};

export function ExportScreen(): ReactElement {
  const words = useWording();
  const { t } = words;
  const { view, clock } = useShownLogbook();
  const ledger = useLedger(view);
  const [period, setPeriod] = useState<PeriodChoice>('all');
  const exported = useMemo(() => recordsIn(view, period, clock), [view, period, clock]);
  const [busy, setBusy] = useState<Sheet>();

  async function share(sheet: Sheet): Promise<void> {
    if (busy) return;
    setBusy(sheet);
    try {
      // Lets the spinner appear before a long logbook holds the thread.
      await new Promise((resolve) => setTimeout(resolve));
      const file = exportSheet(sheet, view, { t, language: currentLanguage(), period, ...clock });
      await shareCsv(markedIfIncomplete(file, view, t));
    } catch {
      showToast(t('export.failed'), { failed: true });
    }
    setBusy(undefined);
  }

  return (
    <Screen title={t('export.title')} offline={{ detail: t('export.offline') }}>
      {!view.complete && <IncompleteBanner />}
      <Text color="muted">{t('export.intro')}</Text>
      <ChipStrip
        label={t('insights.period')}
        values={['all', ...periodChoices(ledger).filter((choice) => choice !== 'all')]}
        value={period}
        nameOf={words.period}
        onChange={setPeriod}
      />
      {SHEETS.map((sheet) => (
        <Card key={sheet} className="!py-2">
          <Row
            left={<IconDisc look={LOOKS[sheet]} />}
            title={t(`export.sheets.${sheet}`)}
            detail={t('export.rows', { count: exported[sheet].length })}
            right={
              busy === sheet ? (
                <ActivityIndicator color={colors.ink} aria-label={t('common.loading')} />
              ) : (
                <Icon name="tray-arrow-up" />
              )
            }
            onPress={() => void share(sheet)}
          />
        </Card>
      ))}
      <Card className="!py-2">
        <RegisterRow />
      </Card>
      <Card className="!py-2">
        <ImportRow />
      </Card>
    </Screen>
  );
}
