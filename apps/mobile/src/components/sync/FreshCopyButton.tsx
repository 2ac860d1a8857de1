import { createContext, use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { useConfirm } from '@/hooks/useConfirm';
import { useOnline, useToken } from '@/store/store';

/** Drops what the server holds of the logbook, and opens it again. */
export const FreshCopyContext = createContext<() => void>(() => undefined);

/** The way on when the device's own copy is at fault. It needs the server, or the logbook would stay empty. */
export function FreshCopyButton(): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const startAfresh = use(FreshCopyContext);
  const online = useOnline();
  const token = useToken();
  const ask = async (): Promise<void> => {
    const question = {
      title: t('sync.afreshTitle'),
      message: t('sync.afreshMessage'),
      confirmLabel: t('sync.afreshConfirm'),
    };
    if (await confirm(question)) startAfresh();
  };
  return (
    <Button
      kind="secondary"
      label={t('sync.afresh')}
      disabled={!online || !token}
      onPress={() => void ask()}
    />
  );
}
