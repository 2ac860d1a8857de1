import { useImperativeHandle, useState, type ReactElement, type Ref } from 'react';
import { View } from 'react-native';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';

export type ShowProgress = (fraction: number) => void;

/** Moved through its ref, so that a step draws the bar and not the screen. It is hidden until its first step. */
export function Progress({ label, ref }: { label: string; ref: Ref<ShowProgress> }): ReactElement | null {
  const [fraction, setFraction] = useState<number>();
  useImperativeHandle(ref, () => (done) => setFraction(Math.round(done * 100) / 100), []);
  if (fraction === undefined) return null;
  return (
    <View className="gap-1.5 pb-1">
      <Text variant="caption">{label}</Text>
      <ProgressBar fraction={fraction} label={label} />
    </View>
  );
}
