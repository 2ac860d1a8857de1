import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { Text } from './Text';

interface Props {
  title: string;
  message: string;
  onDismiss(): void;
  /** A button for each answer. */
  children: ReactNode;
}

export function QuestionDialog({ title, message, onDismiss, children }: Props): ReactElement {
  // Paper's dialog does not make room for the keyboard.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <Portal>
      <Dialog
        visible
        onDismiss={onDismiss}
        style={{ maxWidth: 420, width: '88%', maxHeight: '94%', alignSelf: 'center' }}
      >
        <ScrollView>
          <View role="alertdialog" aria-label={title} className="gap-3 px-6 pb-6">
            <Text variant="title">{title}</Text>
            <Text color="muted">{message}</Text>
            {children}
          </View>
        </ScrollView>
      </Dialog>
    </Portal>
  );
}
