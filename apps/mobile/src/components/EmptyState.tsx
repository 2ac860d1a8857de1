import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { endsSession, type ApiFailure } from '@/store/http';
import { ListSkeleton } from '@/skeletons/ListSkeleton';
import { colors } from '@/theme/theme';
import { Button } from './Button';
import { IconDisc } from './Icon';
import type { IconName } from '@/theme/icons';
import { SignInBanner } from './SignInBanner';
import { Sprout } from './Sprout';
import { Text } from './Text';

interface Props {
  message: string;
  /** In place of the growing sprout. */
  icon?: IconName;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ message, icon, children }: Props): ReactElement {
  return (
    <View className="items-center gap-4 px-6 py-8">
      {icon ? (
        <IconDisc look={{ icon, color: colors.muted, tint: colors.field }} size={72} />
      ) : (
        <View aria-hidden>
          <Sprout size={150} />
        </View>
      )}
      <Text color="muted" className="text-center">
        {message}
      </Text>
      {children}
    </View>
  );
}

/** What stands in for server data that has not come: a skeleton, or the failure with its remedy. */
export function NotLoaded({ read }: { read: { failure?: ApiFailure; refetch(): unknown } }): ReactElement {
  const { t } = useTranslation();
  if (!read.failure) return <ListSkeleton />;
  if (endsSession(read.failure)) return <SignInBanner />;
  return (
    <EmptyState icon="cloud-alert-outline" message={read.failure.message}>
      <Button kind="secondary" label={t('common.retry')} onPress={read.refetch} />
    </EmptyState>
  );
}
