import type { Sheet } from '@farm/domain/import/columns/sheet';
import { placedRecords } from '@farm/domain/import/placement';
import type { Plan } from '@farm/domain/import/plan';
import { changesOf } from '@farm/domain/import/undo';
import type { Plot } from '@farm/domain/logbook/records';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FirstRows } from '@/components/figures/parts';
import { Screen } from '@/components/Screen';
import { useConfirm } from '@/hooks/useConfirm';
import { useLeaveQuestion } from '@/hooks/useLeaveQuestion';
import { useLogbook, useWrite } from '@/hooks/useLogbook';
import { showToast } from '@/services/toast';
import { ListSkeleton } from '@/skeletons/ListSkeleton';
import { Additions } from './Additions';
import { countsOf } from './importWords';
import { LeftOut } from './LeftOut';
import { PlacementSheet } from './PlacementSheet';
import { Progress, type ShowProgress } from './Progress';
import { Questions } from './Questions';
import { SheetRow } from './SheetRow';
import { usePreview, type Choices } from './usePreview';

/** What was understood of the chosen files, their questions, and the button that imports them. */
export function Review({ read, onClose }: { read: Sheet[]; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const logbook = useLogbook();
  const write = useWrite();
  const confirm = useConfirm();
  // Taken once, or each sync would start a long preview again.
  const [held] = useState(() => logbook.view());
  const [choices, setChoices] = useState<Choices>({ sheets: read, answers: {} });
  const [isPlacing, setPlacing] = useState(false);
  const [isSaving, setSaving] = useState(false);
  const progress = useRef<ShowProgress>(null);
  const preview = usePreview(choices, held, progress);
  const { sheets, answers } = choices;
  const isChecking = preview?.choices !== choices;
  const [what] = preview ? countsOf(preview.plan, t) : [];
  const hasChoices = (): boolean => !isSaving && (sheets !== read || Object.keys(answers).length > 0);
  useLeaveQuestion(hasChoices, onClose);

  async function save(plan: Plan, placed: Plot[]): Promise<void> {
    setSaving(true);
    const changes = changesOf(placedRecords(plan, placed, held.plots));
    const show = (done: number): void => progress.current?.(done / changes.length);
    if (!(await write(() => logbook.saveAll(changes, show)))) return setSaving(false);
    showToast(t('imports.imported', { what }));
    onClose();
  }

  async function goOn(plan: Plan): Promise<void> {
    const question = {
      title: t('imports.leftOut.waiting', { count: plan.waitingRows }),
      message: t('imports.leftOut.waitingMessage'),
      confirmLabel: t('imports.leftOut.goOn'),
    };
    if (plan.waitingRows > 0 && !(await confirm(question))) return;
    if (plan.unplaced.length > 0) setPlacing(true);
    else await save(plan, []);
  }

  const saving = isSaving && <Progress ref={progress} label={t('imports.saving')} />;
  const importLabel = what ? t('imports.import', { what }) : t('imports.title');
  return (
    <Screen
      title={t('imports.title')}
      offline={{ show: false }}
      footer={
        <>
          {isChecking && <Progress ref={progress} label={t('imports.checking')} />}
          {!isPlacing && saving}
          <Button
            label={preview?.plan.unplaced.length ? t('imports.placement.next') : importLabel}
            busy={isSaving}
            disabled={isChecking || !what}
            onPress={() => preview && goOn(preview.plan)}
          />
        </>
      }
    >
      <Card className="!py-2">
        <FirstRows
          items={sheets}
          render={(sheet) => (
            <SheetRow
              key={sheet.name}
              sheet={sheet}
              isOneOfSeveral={sheets.length > 1}
              onChange={(changed) =>
                setChoices({ answers, sheets: sheets.map((other) => (other === sheet ? changed : other)) })
              }
            />
          )}
        />
      </Card>
      {!preview && <ListSkeleton />}
      {preview && (
        <>
          <Questions
            questions={preview.plan.questions}
            answers={answers}
            onAnswer={(key, answer) => setChoices({ sheets, answers: { ...answers, [key]: answer } })}
            plots={held.plots}
            newPlots={preview.plan.plots}
            namesSheets={sheets.length > 1}
          />
          <Additions {...preview} />
          <LeftOut plan={preview.plan} namesSheets={sheets.length > 1} />
          <PlacementSheet
            isOpen={isPlacing}
            saving={saving}
            unplaced={preview.plan.unplaced}
            heldPlots={held.plots}
            label={importLabel}
            onPlaced={(placed) => save(preview.plan, placed)}
            onClose={() => setPlacing(false)}
          />
        </>
      )}
      <Button kind="link" label={t('imports.chooseAnother')} disabled={isSaving} onPress={onClose} />
    </Screen>
  );
}
