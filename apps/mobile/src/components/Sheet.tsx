import type { ReactElement, ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Screen } from './Screen';

interface Props {
  title: string;
  onClose(): void;
  children: ReactNode;
  footer?: ReactNode;
  scroll?: boolean;
}

/** A full screen over a form that must keep its state: a picker, a photo, a small form. */
export function Sheet({ onClose, ...screen }: Props): ReactElement {
  return (
    <Modal
      aria-label={screen.title}
      onRequestClose={onClose}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
    >
      <SafeAreaProvider>
        <View className="flex-1 bg-page">
          <Screen {...screen} onBack={onClose} offline={{ show: false }} />
        </View>
      </SafeAreaProvider>
    </Modal>
  );
}
