import { useSyncExternalStore, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { webApp } from '@/services/webApp';

/** For screens with no form open: the page never reloads unasked. */
export function NewReleaseBanner(): ReactElement | null {
  const { t } = useTranslation();
  if (!useSyncExternalStore(webApp.onNewRelease, webApp.hasNewRelease)) return null;
  return (
    <Banner
      tone="accent"
      icon="update"
      title={t('release.ready')}
      action={{ label: t('release.open'), onPress: webApp.reload }}
    />
  );
}
