import { exportSheet, SHEETS, type Sheet } from '@farm/domain/export/sheets';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Card } from '@/components/Card';
import { Icon, IconDisc } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { now } from '@/config/clock';
import { showToast } from '@/services/toast';
import { useLogbookView } from '@/hooks/useLogbook';
import { currentLanguage } from '@/i18n/i18n';
import { shareCsv } from '@/services/export/shareCsv';
import { PLOT_LOOKS, TYPE_LOOKS, type Look } from '@/theme/looks';
import { colors } from '@/theme/theme';
import { IncompleteBanner } from '@/components/figures/parts';

const LOOKS: Record<Sheet, Look> = {
  interventions: { ...TYPE_LOOKS.watering, icon: 'notebook' },
  crops: PLOT_LOOKS.garden_bed,
  plots: PLOT_LOOKS.field,
};

export function ExportScreen(): ReactElement {
  const { t } = useTranslation();
  const view = useLogbookView();
  const [busy, setBusy] = useState<Sheet>();

  async function share(sheet: Sheet): Promise<void> {
    if (busy) return;
    setBusy(sheet);
    try {
      // Lets the spinner appear before a long logbook holds the thread.
      await new Promise((resolve) => setTimeout(resolve));
      await shareCsv(exportSheet(sheet, view, { t, language: currentLanguage(), now: now() }));
    } catch {
      showToast(t('export.failed'), { failed: true });
    }
    setBusy(undefined);
  }

  return (
    <Screen title={t('export.title')} offline={{ detail: t('export.offline') }}>
      {!view.complete && <IncompleteBanner />}
      <Text color="muted">{t('export.intro')}</Text>
      {SHEETS.map((sheet) => (
        <Card key={sheet} className="!py-2">
          <Row
            left={<IconDisc look={LOOKS[sheet]} />}
            title={t(`export.sheets.${sheet}`)}
            detail={t('export.rows', { count: view[sheet].length })}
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
    </Screen>
  );
}
