import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useConfirm } from '@/hooks/useConfirm';
import { useSignOut } from '@/hooks/useSignOut';
import { Row } from '@/components/Row';
import { showToast } from '@/services/toast';
import type { ApiFailure } from '@/store/http';
import { forgetAccount } from '@/services/session';
import { useDeleteAccountMutation } from '@/store/accountApi';
import { useAccount } from '@/store/store';

export function SignOutRow({ unsynced }: { unsynced: number }): ReactElement {
  const { t } = useTranslation();
  const { email } = useAccount();
  const signOut = useSignOut();
  return (
    <Row icon="logout" title={t('profile.signOut')} detail={email} onPress={() => void signOut(unsynced)} />
  );
}

export function DeleteAccountRow(): ReactElement {
  const { t } = useTranslation();
  const { email } = useAccount();
  const confirm = useConfirm();
  const [deleteAccount, { isLoading }] = useDeleteAccountMutation();
  const erase = async (): Promise<void> => {
    const question = {
      title: t('profile.deleteTitle'),
      message: t('profile.deleteMessage'),
      confirmLabel: t('profile.deleteConfirm'),
    };
    if (!(await confirm(question))) return;
    const failure = (await deleteAccount()).error as ApiFailure | undefined;
    // An earlier try may have gone through with its reply lost.
    if (failure && failure.code !== 'account_deleted') return showToast(failure.message, { failed: true });
    await forgetAccount(email);
  };
  return (
    <Row
      danger
      icon="trash-can-outline"
      title={t('profile.delete')}
      right={isLoading ? <ActivityIndicator /> : undefined}
      onPress={() => void erase()}
    />
  );
}
