import { changesOf, pastImports, type PastImport } from '@farm/domain/import/undo';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { TitledCard } from '@/components/figures/parts';
import { SectionTitle } from '@/components/Row';
import { Text } from '@/components/Text';
import { useConfirm } from '@/hooks/useConfirm';
import { useLogbookView, useWrite } from '@/hooks/useLogbook';
import { useFormats } from '@/i18n/formats';
import { showToast } from '@/services/toast';
import { countsOf, daysSpanned } from './importWords';
import { Progress, type ShowProgress } from './Progress';

function PastImportCard({ past }: { past: PastImport }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const confirm = useConfirm();
  const write = useWrite();
  const [isUndoing, setUndoing] = useState(false);
  const progress = useRef<ShowProgress>(null);
  const what = countsOf(past, t).join(', ');
  const [newest, oldest] = [past.interventions[0], past.interventions.at(-1)];

  async function undo(): Promise<void> {
    const kept = past.kept > 0 ? ` ${t('imports.past.kept', { count: past.kept })}` : '';
    const question = {
      title: t('imports.past.undoTitle'),
      message: t('imports.past.undoMessage', { what }) + kept,
      confirmLabel: t('imports.past.confirm'),
      cancelLabel: t('imports.past.keep'),
    };
    if (!(await confirm(question))) return;
    setUndoing(true);
    const isUndone = await write((logbook) => {
      // Work from another device may have come in while the question was open.
      const standing = pastImports(logbook.view()).find(({ id }) => id === past.id);
      const changes = standing ? changesOf(standing) : [];
      return logbook.setDeleted(changes, true, (done) => progress.current?.(done / changes.length));
    });
    setUndoing(false);
    if (isUndone) showToast(t('imports.past.undone'));
  }

  return (
    <TitledCard title={what} caption={newest && oldest && daysSpanned(oldest.at, newest.at, formats)}>
      <Text color="muted">
        {t('imports.past.when', { day: formats.date(past.at), time: formats.time(past.at) })}
      </Text>
      {isUndoing && <Progress ref={progress} label={t('imports.undoing')} />}
      <Button kind="secondary" icon="undo" label={t('imports.past.undo')} busy={isUndoing} onPress={undo} />
    </TitledCard>
  );
}

export function PastImports(): ReactElement {
  const { t } = useTranslation();
  const view = useLogbookView();
  const imports = useMemo(() => pastImports(view), [view]);
  return (
    <>
      {imports.length > 0 && <SectionTitle title={t('imports.past.title')} />}
      {imports.map((past) => (
        <PastImportCard key={past.id} past={past} />
      ))}
    </>
  );
}
