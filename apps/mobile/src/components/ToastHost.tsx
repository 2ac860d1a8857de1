import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import type { ToastOptions } from '@/services/toast';
import { colors } from '@/theme/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touch } from './Touch';

function ToastBody({ message, failed, action }: ToastOptions & { message: string }): ReactElement {
  const act = (): void => {
    Toast.hide();
    action?.onPress();
  };
  return (
    <View
      role="alert"
      style={{ pointerEvents: action ? 'auto' : 'none' }}
      className={`min-h-12 flex-row items-center gap-2 rounded-3xl bg-bar px-4 ${failed ? 'mx-4' : 'mx-[68px]'}`}
    >
      <Icon
        name={failed ? 'alert-circle' : 'check-circle'}
        color={failed ? colors['caution-tint'] : colors['bar-active']}
      />
      <Text variant="label" color="page" className="shrink py-2">
        {message}
      </Text>
      {action && (
        <Touch onPress={act} className="items-center justify-center">
          <Text variant="label" color="accent-tint" className="font-bold underline">
            {action.label}
          </Text>
        </Touch>
      )}
    </View>
  );
}

const config: ToastConfig = {
  plain: ({ text1, props, isVisible }) =>
    isVisible && text1 ? <ToastBody message={text1} {...props} /> : null,
};

/** Over the screen's title. Taps go through a toast that has no action. */
export function ToastHost(): ReactElement {
  return <Toast config={config} topOffset={useSafeAreaInsets().top + 8} swipeable={false} />;
}
