import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { ConfirmContext, type Confirm, type Question } from '@/hooks/useConfirm';
import { Button } from './Button';
import { Text } from './Text';

export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState<Question & { resolve(answer: boolean): void }>();
  const confirm = useCallback<Confirm>((question) => {
    // Paper's dialog does not make room for the keyboard.
    Keyboard.dismiss();
    return new Promise((resolve) => setOpen({ ...question, resolve }));
  }, []);
  const answer = (agreed: boolean): void => {
    setOpen(undefined);
    open?.resolve(agreed);
  };
  return (
    <ConfirmContext value={confirm}>
      {children}
      {open && (
        <Portal>
          <Dialog
            visible
            onDismiss={() => answer(false)}
            style={{ maxWidth: 420, width: '88%', alignSelf: 'center' }}
          >
            <View role="alertdialog" aria-label={open.title} className="gap-3 px-6 pb-6">
              <Text variant="title">{open.title}</Text>
              <Text color="muted">{open.message}</Text>
              <Button kind="danger" label={open.confirmLabel} onPress={() => answer(true)} />
              <Button
                kind="secondary"
                label={open.cancelLabel ?? t('common.cancel')}
                onPress={() => answer(false)}
              />
            </View>
          </Dialog>
        </Portal>
      )}
    </ConfirmContext>
  );
}
