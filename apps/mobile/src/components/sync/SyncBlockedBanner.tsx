import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { useLogbookPart } from '@/hooks/useLogbook';
import { faultCause } from '@/i18n/faultWords';
import { useToken } from '@/store/store';

/** What stops syncing, or part of it, until the grower acts. */
export function SyncBlockedBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const token = useToken();
  const full = useLogbookPart((logbook) => logbook.status().activity === 'storage_full');
  const fault = useLogbookPart((logbook) => logbook.status().fault);
  const needsUpdate = useLogbookPart((logbook) => logbook.status().needsUpdate);
  const review = { label: t('sync.review'), onPress: () => navigation.navigate('Sync') };
  const onSyncScreen = useRoute().name === 'Sync';
  if (fault !== null)
    return (
      <Banner
        tone="danger"
        icon="sync-alert"
        title={t('sync.activities.broken')}
        detail={`${t('sync.brokenDetail')} ${faultCause(fault, t)}`}
        action={onSyncScreen ? undefined : review}
      />
    );
  if (full)
    return (
      <Banner
        tone="danger"
        icon="harddisk"
        title={t('sync.activities.storage_full')}
        detail={t('sync.storageDetail')}
      />
    );
  if (!token)
    return (
      <Banner
        tone="caution"
        icon="account-key-outline"
        title={t('sync.activities.needs_sign_in')}
        detail={t('sync.signInDetail')}
        action={{ label: t('sync.signIn'), onPress: () => navigation.navigate('SignInAgain') }}
      />
    );
  if (needsUpdate === 0) return null;
  return <Banner tone="caution" icon="update" title={t('sync.needsUpdate', { count: needsUpdate })} />;
}
