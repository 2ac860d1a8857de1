import { openSheets, type Sheet } from '@farm/domain/import/columns/sheet';
import { MAX_FILE_MB, MAX_ROWS, Refusal } from '@farm/domain/import/file/table';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useLogbookPart } from '@/hooks/useLogbook';
import { chooseFiles } from '@/services/import/chooseFiles';
import { nextTurn, paced } from './pacing';
import { PastImports } from './PastImports';
import { Progress, type ShowProgress } from './Progress';
import { Review } from './Review';

function Sources(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card className="!py-2">
      <Row
        icon="table"
        title={t('imports.sources.sheets')}
        detail={t('imports.sources.sheetsDetail', { megabytes: MAX_FILE_MB, rows: MAX_ROWS })}
      />
      <Row icon="notebook-outline" title={t('imports.sources.own')} detail={t('imports.sources.ownDetail')} />
      <Row icon="apps" title={t('imports.sources.apps')} detail={t('imports.sources.appsDetail')} />
    </Card>
  );
}

function Start({ onRead }: { onRead(sheets: Sheet[]): void }): ReactElement {
  const { t } = useTranslation();
  const complete = useLogbookPart((logbook) => logbook.view().complete);
  const [reading, setReading] = useState<AbortController>();
  const [refusal, setRefusal] = useState<Refusal>();
  const progress = useRef<ShowProgress>(null);
  useEffect(() => () => reading?.abort(), [reading]);

  async function choose(): Promise<void> {
    try {
      const files = await chooseFiles();
      if (files.length === 0) return;
      const work = new AbortController();
      setRefusal(undefined);
      setReading(work);
      // A workbook is opened in one step, so the spinner must be there before it.
      await nextTurn();
      onRead(
        await openSheets(
          files,
          paced((fraction) => progress.current?.(fraction), work.signal),
        ),
      );
    } catch (error) {
      setRefusal(error instanceof Refusal ? error : new Refusal('unreadable'));
      setReading(undefined);
    }
  }

  return (
    <Screen title={t('imports.title')} offline={{ show: false }}>
      {!complete && (
        <Banner
          tone="caution"
          icon="timer-sand"
          title={t('imports.waitForLogbook')}
          detail={t('imports.waitForLogbookDetail')}
        />
      )}
      {refusal ? (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          title={t('imports.refused')}
          detail={refusal.explain(t)}
        />
      ) : (
        <View className="gap-1">
          <Text variant="title">{t('imports.headline')}</Text>
          <Text color="muted">{t('imports.intro')}</Text>
        </View>
      )}
      <Button
        icon="folder-open-outline"
        label={t('imports.choose')}
        busy={Boolean(reading)}
        disabled={!complete}
        onPress={choose}
      />
      {reading && <Progress ref={progress} label={t('imports.reading')} />}
      <Sources />
      {complete && <PastImports />}
    </Screen>
  );
}

export function ImportScreen(): ReactElement {
  const [sheets, setSheets] = useState<Sheet[]>();
  return sheets ? (
    <Review read={sheets} onClose={() => setSheets(undefined)} />
  ) : (
    <Start onRead={setSheets} />
  );
}
