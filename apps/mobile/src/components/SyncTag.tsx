import type { SyncState } from '@farm/sync';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLogbookPart } from '@/hooks/useLogbook';
import type { Tone } from '@/theme/theme';
import { Banner } from './Banner';
import { Tag } from './Chip';
import type { IconName } from '@/theme/icons';

const LOOKS: Record<SyncState, { tone: Tone; icon: IconName }> = {
  local: { tone: 'caution', icon: 'clock-outline' },
  synced: { tone: 'accent', icon: 'check' },
  failed: { tone: 'danger', icon: 'alert-circle-outline' },
};

/** `quiet` shows nothing once the record is synced. */
export function SyncTag({ id, quiet }: { id: string; quiet?: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const state = useLogbookPart((logbook): SyncState => logbook.status().pending.get(id)?.state ?? 'synced');
  return quiet && state === 'synced' ? null : <Tag label={t(`sync.states.${state}`)} {...LOOKS[state]} />;
}

/** Tops the form of a record that the server would not take. */
export function SyncProblemBanner({ id }: { id: string | undefined }): ReactElement | null {
  const { t } = useTranslation();
  const change = useLogbookPart((logbook) => logbook.status().pending.get(id ?? ''));
  if (change?.state !== 'failed' || !change.problem) return null;
  return (
    <Banner
      tone="danger"
      icon="alert-circle-outline"
      title={t(`sync.problems.${change.problem.code}`)}
      detail={change.problem.message ?? undefined}
    />
  );
}
