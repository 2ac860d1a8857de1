import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmContext, type Confirm, type Question } from '@/hooks/useConfirm';
import { Button } from './Button';
import { QuestionDialog } from './QuestionDialog';

export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState<Question & { resolve(answer: boolean): void }>();
  const confirm = useCallback<Confirm>(
    (question) => new Promise((resolve) => setOpen({ ...question, resolve })),
    [],
  );
  const answer = (agreed: boolean): void => {
    setOpen(undefined);
    open?.resolve(agreed);
  };
  return (
    <ConfirmContext value={confirm}>
      {children}
      {open && (
        <QuestionDialog title={open.title} message={open.message} onDismiss={() => answer(false)}>
          <Button
            kind={open.harmless ? 'main' : 'danger'}
            label={open.confirmLabel}
            onPress={() => answer(true)}
          />
          <Button
            kind="secondary"
            label={open.cancelLabel ?? t('common.cancel')}
            onPress={() => answer(false)}
          />
        </QuestionDialog>
      )}
    </ConfirmContext>
  );
}
