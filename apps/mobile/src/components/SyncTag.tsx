import type { SyncState } from '@farm/sync';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLogbookPart } from '@/hooks/useLogbook';
import { colors, type Tone } from '@/theme/theme';
import { Banner } from './Banner';
import { Tag } from './Chip';
import { Icon } from './Icon';
import type { IconName } from '@/theme/icons';
import { Text } from './Text';

const LOOKS: Record<Exclude<SyncState, 'synced'>, { tone: Tone; icon: IconName }> = {
  local: { tone: 'caution', icon: 'clock-outline' },
  failed: { tone: 'danger', icon: 'alert-circle-outline' },
};

/** Of several records, the one that is furthest from synced. `quiet` shows no tick once they are. */
export function SyncTag({ id, quiet }: { id: string | string[]; quiet?: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const state = useLogbookPart((logbook): SyncState => {
    const { pending } = logbook.status();
    const states = [id].flat().flatMap((one) => pending.get(one)?.state ?? []);
    return states.includes('failed') ? 'failed' : (states[0] ?? 'synced');
  });
  const label = t(`sync.states.${state}`);
  if (state !== 'synced') return <Tag label={label} {...LOOKS[state]} />;
  if (quiet) return null;
  return (
    <View>
      <Icon name="check" size={15} color={colors.accent} />
      {/* Unseen, and read out with the rest of the row. */}
      <Text style={{ position: 'absolute', fontSize: 1, color: 'transparent' }}>{label}</Text>
    </View>
  );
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
