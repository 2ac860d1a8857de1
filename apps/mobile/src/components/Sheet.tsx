import { NavigationContext } from '@react-navigation/native';
import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Modal, View } from 'react-native';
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
  // A screen makes room only for a keyboard that it saw open, so the one of the form beneath must go.
  useLayoutEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, []);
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
          {/* It covers the tab bar too, so it must not be laid out as a tab. */}
          <NavigationContext value={undefined}>
            <Screen {...screen} onBack={onClose} offline={{ show: false }} />
          </NavigationContext>
        </View>
      </SafeAreaProvider>
    </Modal>
  );
}
