import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { useLogbookPart } from '@/hooks/useLogbook';
import { useToken } from '@/store/store';

/** The two stops that only the grower can clear. */
export function SyncBlockedBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const token = useToken();
  const full = useLogbookPart((logbook) => logbook.status().activity === 'storage_full');
  if (full)
    return (
      <Banner
        tone="danger"
        icon="harddisk"
        title={t('sync.activities.storage_full')}
        detail={t('sync.storageDetail')}
      />
    );
  if (token) return null;
  return (
    <Banner
      tone="caution"
      icon="account-key-outline"
      title={t('sync.activities.needs_sign_in')}
      detail={t('sync.signInDetail')}
      action={{ label: t('sync.signIn'), onPress: () => navigation.navigate('SignInAgain') }}
    />
  );
}
