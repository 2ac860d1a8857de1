import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Choice } from '@/components/form/Choice';
import type { FieldProps } from '@/components/form/Labelled';
import { useAccount } from '@/store/store';
import { useJoinedGroups } from '@/hooks/useGroups';

/** One of the author's groups or, for a public author, none. */
export function AudienceField({
  value,
  onChange,
  error,
}: Omit<FieldProps<string | null>, 'label'>): ReactElement {
  const { t } = useTranslation();
  const isPublic = useAccount().profile.visibility === 'public';
  const groups = useJoinedGroups();
  const options = (groups ?? []).map(({ id, name }) => ({ value: id, label: name }));
  return (
    <Choice
      label={t('feed.audience')}
      value={value ?? ''}
      onChange={(groupId) => onChange(groupId || null)}
      error={error}
      hint={!isPublic && groups?.length === 0 ? t('feed.joinFirst') : undefined}
      options={isPublic ? [{ value: '', label: t('feed.neighbours') }, ...options] : options}
    />
  );
}
