import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { colors } from '@/theme/theme';
import { IconButton } from '../Button';
import { Text } from '../Text';
import { Pager } from './Pager';
import { Photo } from './Photo';

const ON_DARK = { plain: true, color: colors.page };

interface Props<Shown> {
  photos: readonly Shown[];
  startAt: number;
  renderCaption?(photo: Shown): ReactNode;
  onRemove?(key: string): void;
  onClose(): void;
}

/** Photos on the whole screen. Only the one that shows is fetched in full. */
export function PhotoViewer<Shown extends { key: string }>({
  photos,
  startAt,
  renderCaption,
  onRemove,
  onClose,
}: Props<Shown>): ReactElement | null {
  const { t } = useTranslation();
  const [index, setIndex] = useState(startAt);
  useEffect(() => Keyboard.dismiss(), []);
  const photo = photos[index];
  if (!photo) return null;
  const label = t('photos.numbered', { number: index + 1, total: photos.length });
  const renderPage = (page: number): ReactElement => (
    <Photo
      uncropped
      photoKey={(photos[page] as Shown).key}
      label={label}
      size={page === index ? 'full' : 'thumbnail'}
    />
  );
  return (
    <Modal
      aria-label={label}
      onRequestClose={onClose}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
    >
      <StatusBar style="light" />
      <SafeAreaProvider>
        <SafeAreaView style={{ flex: 1, backgroundColor: colors.ink }}>
          <View className="flex-row items-center gap-2 p-2">
            <IconButton {...ON_DARK} icon="arrow-left" label={t('common.back')} onPress={onClose} />
            <Text variant="label" color="bar-label" role="heading" className="flex-1 text-center">
              {label}
            </Text>
            <View className="w-12">
              {onRemove && (
                <IconButton
                  {...ON_DARK}
                  icon="trash-can-outline"
                  label={t('photos.remove')}
                  onPress={() => onRemove(photo.key)}
                />
              )}
            </View>
          </View>
          <Pager count={photos.length} index={index} onTurn={setIndex} renderPage={renderPage} />
          <View className="min-h-36 w-full max-w-2xl flex-row items-start self-center py-3 pl-4 pr-2">
            <View aria-live="polite" className="flex-1 gap-0.5">
              {renderCaption?.(photo)}
            </View>
            {photos.length > 1 && (
              <>
                <IconButton
                  {...ON_DARK}
                  icon="chevron-left"
                  label={t('photos.previous')}
                  disabled={index === 0}
                  onPress={() => setIndex(index - 1)}
                />
                <IconButton
                  {...ON_DARK}
                  icon="chevron-right"
                  label={t('photos.next')}
                  disabled={index === photos.length - 1}
                  onPress={() => setIndex(index + 1)}
                />
              </>
            )}
          </View>
        </SafeAreaView>
      </SafeAreaProvider>
    </Modal>
  );
}
