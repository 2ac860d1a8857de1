import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { useAppSelector } from '@/store/store';

/** Why the app has come back to Sign-in, unless the grower signed out. */
export function SignedOutBanner(): ReactElement | null {
  const { t } = useTranslation();
  const cause = useAppSelector(({ session }) => (session.account ? 'ended' : session.signedOutBy));
  if (!cause) return null;
  return (
    <Banner
      tone="caution"
      icon="account-key-outline"
      title={t(`signedOut.${cause}.title`)}
      detail={t(`signedOut.${cause}.detail`)}
    />
  );
}
