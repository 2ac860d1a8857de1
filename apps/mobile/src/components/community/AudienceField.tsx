import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Choice } from '@/components/form/Choice';
import type { FieldProps } from '@/components/form/Labelled';
import { useJoinedGroups } from '@/hooks/useGroups';
import { useMayLocate } from '@/hooks/useMayLocate';
import { useAccount } from '@/store/store';

interface Props extends Omit<FieldProps<string | null>, 'label'> {
  /** Even if the author has become public. */
  groupsOnly?: boolean;
  /** False for a post that takes no position, whatever its author's settings. */
  pinned?: boolean;
}

/** One of the author's groups or, for a public author, none. It says who will see the post. */
export function AudienceField({ value, onChange, error, groupsOnly, pinned = true }: Props): ReactElement {
  const { t } = useTranslation();
  const { visibility, shareLocation } = useAccount().profile;
  const isPublic = visibility === 'public' && !groupsOnly;
  const isPinned = useMayLocate().granted && shareLocation && pinned;
  const groups = useJoinedGroups();
  const options = (groups ?? []).map(({ id, name }) => ({ value: id, label: name }));

  const explain = (): string => {
    if (!isPublic && options.length === 0) return t(groups ? 'feed.joinFirst' : 'feed.groupsUnknown');
    const readers = t(`feed.readers.${!isPublic ? 'members' : value || isPinned ? 'anyone' : 'region'}`);
    return isPinned ? `${readers} ${t('feed.pinned')}` : readers;
  };
  return (
    <Choice
      label={t('feed.audience')}
      value={value ?? ''}
      onChange={(groupId) => onChange(groupId || null)}
      error={error}
      hint={explain()}
      options={isPublic ? [{ value: '', label: t('feed.neighbours') }, ...options] : options}
    />
  );
}
