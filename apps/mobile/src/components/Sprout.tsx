import LottieView from 'lottie-react-native';
import type { ReactElement } from 'react';
import sprout from '@/assets/sprout.json';

export function Sprout({ size }: { size: number }): ReactElement {
  return <LottieView source={sprout} autoPlay loop={false} style={{ width: size, height: size }} />;
}
