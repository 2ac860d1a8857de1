import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { offerToastPlace, placeToast, type Toast } from '@/services/toast';
import { colors } from '@/theme/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touch } from './Touch';

function useToast(): Toast | undefined {
  const navigation = use(NavigationContext);
  const [toast, show] = useState<Toast>();
  useEffect(
    () => offerToastPlace({ show, isInFront: () => navigation?.isFocused() ?? true }, !navigation),
    [navigation],
  );
  useEffect(() => navigation?.addListener('focus', placeToast), [navigation]);
  return toast;
}

/** The toast takes room of its own at the foot of the screen in front, so it covers nothing. */
export function ToastHost({ className }: { className: string }): ReactElement | null {
  const toast = useToast();
  if (!toast) return null;
  const { message, failed, action, hide } = toast;
  const act = (): void => {
    hide();
    action?.onPress();
  };
  return (
    <View
      role="alert"
      testID="toast"
      className={`ml-4 mt-2 min-h-12 flex-row items-center gap-2 rounded-xl px-3 ${failed ? 'bg-danger-tint' : 'bg-accent-tint'} ${className}`}
    >
      <Icon
        name={failed ? 'alert-circle' : 'check-circle'}
        color={colors[failed ? 'danger' : 'accent-text']}
      />
      <Text variant="label" className="flex-1 py-2">
        {message}
      </Text>
      {action && (
        <Touch onPress={act} className="items-center justify-center px-1">
          <Text variant="label" color="accent-text" className="font-bold underline">
            {action.label}
          </Text>
        </Touch>
      )}
    </View>
  );
}
