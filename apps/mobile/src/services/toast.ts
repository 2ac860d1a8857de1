import { SECOND_MS } from '@farm/domain/durations';
import Toast from 'react-native-toast-message';

export interface ToastOptions {
  failed?: boolean;
  action?: { label: string; onPress(): void };
}

export function showToast(message: string, options: ToastOptions = {}): void {
  const seconds = options.action || options.failed ? 8 : 2.5;
  Toast.show({ type: 'plain', text1: message, props: options, visibilityTime: seconds * SECOND_MS });
}
