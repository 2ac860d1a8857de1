import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToken } from '@/store/store';
import { Banner } from './Banner';

/** Shows once the session has ended, when trying again cannot help. */
export function SignInBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (useToken()) return null;
  return (
    <Banner
      tone="caution"
      icon="account-key-outline"
      title={t('profile.sessionEnded')}
      action={{ label: t('sync.signIn'), onPress: () => navigation.navigate('SignInAgain') }}
    />
  );
}
