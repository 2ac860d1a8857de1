import { NavigationContext } from '@react-navigation/native';
import { use, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOnline } from '@/store/store';
import { OfflineBanner } from './Banner';
import { IconButton } from './Button';
import { useRefreshControl } from './useRefreshControl';
import { Text } from './Text';
import { ToastHost } from './ToastHost';

interface HeaderProps {
  title: string;
  onBack?(): void;
  /** One round button. */
  action?: ReactNode;
}

export function ScreenHeader({ title, onBack, action }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="min-h-16 flex-row items-center gap-2 px-4 py-2">
      <View className="w-12">
        {onBack && <IconButton icon="chevron-left" label={t('common.back')} onPress={onBack} />}
      </View>
      <Text variant="title" role="heading" numberOfLines={2} className="flex-1 text-center">
        {title}
      </Text>
      <View className="w-12">{action}</View>
    </View>
  );
}

interface Props extends Partial<HeaderProps> {
  children: ReactNode;
  /** Replaces the standard header. */
  header?: ReactNode;
  /** Pinned above the keyboard: the screen's main button. */
  footer?: ReactNode;
  /** The "+" over a list. A toast then stands beside it. */
  floating?: ReactNode;
  /** False when the child is a list or map that scrolls by itself. */
  scroll?: boolean;
  onRefresh?(): unknown;
  /** `show` overrides the connection, for a screen whose own request failed. */
  offline?: { detail?: string; show?: boolean };
}

/** The frame of every screen: safe area, header, Offline banner, toast, and room for the keyboard. */
export function Screen({
  children,
  title,
  onBack,
  action,
  header,
  footer,
  floating,
  scroll = true,
  onRefresh,
  offline,
}: Props): ReactElement {
  const navigation = use(NavigationContext);
  const navigator = navigation?.getState()?.type;
  const online = useOnline();
  const { bottom } = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const goBack = onBack ?? (navigator === 'stack' ? navigation?.goBack : undefined);
  // The current tab's disc rises above its bar.
  const toastRoom = floating ? 'mb-8 mr-24' : navigator === 'tab' && !footer ? 'mb-6 mr-4' : 'mb-1 mr-4';
  return (
    // The keyboard covers the home bar, so the room kept for that is given back.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={navigator === 'tab' ? 0 : -bottom}
      style={{ flex: 1 }}
    >
      <SafeAreaView edges={navigator === 'tab' ? ['top', 'left', 'right'] : undefined} style={{ flex: 1 }}>
        <View className="w-full max-w-2xl flex-1 self-center bg-page">
          {header ?? (title ? <ScreenHeader title={title} onBack={goBack} action={action} /> : null)}
          {(offline?.show ?? !online) && (
            <View className="px-4 pb-2">
              <OfflineBanner detail={offline?.detail} />
            </View>
          )}
          {scroll ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              refreshControl={refreshControl}
              contentContainerClassName="grow gap-4 px-4 pb-8 pt-2"
            >
              {children}
            </ScrollView>
          ) : (
            <View className="flex-1">{children}</View>
          )}
          <ToastHost className={toastRoom} />
          {floating}
          {footer ? <View className="gap-2 px-4 pb-3 pt-2">{footer}</View> : null}
        </View>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}
