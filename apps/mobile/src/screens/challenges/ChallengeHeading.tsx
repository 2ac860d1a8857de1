import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { IconDisc } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { Look } from '@/theme/looks';

interface Props {
  look: Look;
  title: string;
  detail: string;
  right?: ReactNode;
}

export function ChallengeHeading({ look, title, detail, right }: Props): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <IconDisc look={look} />
      <View className="flex-1">
        <Text variant="heading">{title}</Text>
        <Text variant="caption">{detail}</Text>
      </View>
      {right}
    </View>
  );
}
