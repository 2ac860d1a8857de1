import { useTranslation } from 'react-i18next';
import { signOut } from '@/services/session';
import { useAccount, useToken } from '@/store/store';
import { useConfirm } from './useConfirm';

/** Says what signing out takes from the device, and does it if the grower agrees. */
export function useSignOut(): (unsynced?: number) => Promise<void> {
  const { t } = useTranslation();
  const { email } = useAccount();
  const token = useToken();
  const confirm = useConfirm();
  return async (count = 0) => {
    const pending = count > 0;
    const message = [
      pending && t('profile.signOutPending', { count, email }),
      t(token ? 'profile.signOutMessage' : 'profile.signOutEnded'),
    ];
    const question = {
      title: pending ? t('profile.pending', { count }) : t('profile.signOutTitle'),
      message: message.filter(Boolean).join(' '),
      confirmLabel: t(pending || !token ? 'profile.signOutAnyway' : 'profile.signOut'),
    };
    if (await confirm(question)) await signOut();
  };
}
