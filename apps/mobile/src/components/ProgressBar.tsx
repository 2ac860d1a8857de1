import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Bar } from 'react-native-progress';
import { colors } from '@/theme/theme';

export function ProgressBar({ fraction, label }: { fraction: number; label: string }): ReactElement {
  const progress = Math.min(1, Math.max(0, fraction));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(progress * 100)}
    >
      <Bar
        progress={progress}
        width={null}
        height={8}
        borderWidth={0}
        color={colors.accent}
        unfilledColor={colors.hairline}
        animated={false}
      />
    </View>
  );
}
