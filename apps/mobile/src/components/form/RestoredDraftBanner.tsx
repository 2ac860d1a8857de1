import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../Banner';

export function RestoredDraftBanner({ onDiscard }: { onDiscard?(): void }): ReactElement | null {
  const { t } = useTranslation();
  if (!onDiscard) return null;
  return (
    <Banner
      tone="accent"
      icon="history"
      title={t('drafts.restored')}
      action={{ label: t('drafts.discard'), onPress: onDiscard }}
    />
  );
}
