import type { ReportedItem } from '@farm/domain/community/reports';
import { writeCoordinates } from '@farm/domain/input/typedCoordinates';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Tag } from '@/components/Chip';
import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { SectionTitle } from '@/components/Row';
import { Text } from '@/components/Text';
import { useFormats } from '@/i18n/formats';
import { useDecideReportMutation } from '@/store/communityApi';
import { useOnline } from '@/store/store';
import { attempt } from '@/services/attempt';

export function ReportCard({ item }: { item: ReportedItem }): ReactElement {
  const { id, targetType, targetId, target, reasons, status, createdAt } = item;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formats = useFormats();
  const online = useOnline();
  const [decideReport, { isLoading }] = useDecideReportMutation();
  const decide = (hidden: boolean): Promise<void> =>
    attempt(decideReport({ id, hidden }), t(hidden ? 'moderation.nowHidden' : 'moderation.nowShown'));
  const open = (): void =>
    target.postId
      ? navigation.navigate('Post', { postId: target.postId })
      : navigation.navigate('PlaceDetail', { placeId: targetId });
  const action = { disabled: !online || isLoading, className: 'grow' };
  return (
    <Card testID="report" className="gap-2">
      <View className="flex-row flex-wrap items-center gap-2">
        <Tag label={t(`moderation.targets.${targetType}`)} />
        {target.hidden && <Tag tone="caution" icon="eye-off-outline" label={t('moderation.isHidden')} />}
      </View>
      <Text variant="heading">{target.authorName}</Text>
      {target.text ? <Text>{target.text}</Text> : null}
      <PhotoStrip key={id} photoKeys={target.photoKeys} />
      {target.position && <Text color="muted">{writeCoordinates(target.position)}</Text>}
      <Button
        kind="link"
        label={t(target.postId ? 'moderation.openPost' : 'moderation.openPlace')}
        onPress={open}
        className="-ml-3 self-start"
      />
      <SectionTitle
        title={t('moderation.reports', { count: reasons.length })}
        aside={formats.ago(createdAt)}
      />
      {reasons.filter(Boolean).map((reason, index) => (
        <Text key={index} color="muted" className="border-l-2 border-hairline pl-3">
          {reason}
        </Text>
      ))}
      <View className="flex-row flex-wrap gap-2 pt-1">
        <Button
          kind="secondary"
          label={t(target.hidden ? 'moderation.restore' : 'moderation.dismiss')}
          onPress={() => decide(false)}
          {...action}
        />
        {status === 'open' && (
          <Button
            kind="danger"
            label={t(target.hidden ? 'moderation.keepHidden' : 'moderation.hide')}
            onPress={() => decide(true)}
            {...action}
          />
        )}
      </View>
    </Card>
  );
}
