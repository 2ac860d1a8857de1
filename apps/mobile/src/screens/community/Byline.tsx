import type { Comment } from '@farm/domain/community/posts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { IconButton } from '@/components/Button';
import { useConfirm } from '@/hooks/useConfirm';
import { Text } from '@/components/Text';
import { useFormats } from '@/i18n/formats';
import { useAccount, useOnline } from '@/store/store';
import { colors } from '@/theme/theme';
import { ReportSheet } from '@/components/community/ReportSheet';

interface Props {
  kind: 'post' | 'comment';
  item: Pick<Comment, 'id' | 'authorId' | 'authorName' | 'createdAt'> & { groupName?: string | null };
  onDelete(): void;
}

/** Who wrote it and when, with Delete for its author and Report for everyone else. */
export function Byline({ kind, item, onDelete }: Props): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const online = useOnline();
  const confirm = useConfirm();
  const isMine = useAccount().profile.id === item.authorId;
  // An id, because a list reuses this row for other items.
  const [reportedId, setReportedId] = useState<string>();
  const askToDelete = async (): Promise<void> => {
    const question = {
      title: t(`feed.delete.${kind}.question`),
      message: t(`feed.delete.${kind}.message`),
      confirmLabel: t('common.delete'),
    };
    if (await confirm(question)) onDelete();
  };
  return (
    <View className="flex-row items-center gap-3">
      <Avatar name={item.authorName} size={kind === 'post' ? 40 : 32} />
      <View className="flex-1">
        <Text variant="heading" numberOfLines={1}>
          {item.authorName}
        </Text>
        <Text variant="caption" numberOfLines={2}>
          {[formats.ago(item.createdAt), item.groupName].filter(Boolean).join(' · ')}
        </Text>
      </View>
      <IconButton
        plain
        color={colors.muted}
        disabled={!online}
        icon={isMine ? 'trash-can-outline' : 'flag-outline'}
        label={t(isMine ? `feed.delete.${kind}.action` : `reports.action.${kind}`)}
        onPress={isMine ? askToDelete : () => setReportedId(item.id)}
      />
      {reportedId && (
        <ReportSheet targetType={kind} targetId={reportedId} onClose={() => setReportedId(undefined)} />
      )}
    </View>
  );
}
