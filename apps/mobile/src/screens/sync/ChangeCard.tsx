import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Tag } from '@/components/Chip';
import { Text } from '@/components/Text';

interface Props {
  title: string;
  tag: string;
  failed?: boolean;
  children: ReactNode;
}

/** The frame of each card on the Sync screen. */
export function ChangeCard({ title, tag, failed, children }: Props): ReactElement {
  return (
    <Card className="gap-2">
      <View className="flex-row items-center justify-between gap-2">
        <Text variant="heading" className="shrink">
          {title}
        </Text>
        <Tag label={tag} tone={failed ? 'danger' : 'caution'} />
      </View>
      {children}
    </Card>
  );
}
