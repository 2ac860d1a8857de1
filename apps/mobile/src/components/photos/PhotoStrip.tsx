import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton } from '../Button';
import { Sheet } from '../Sheet';
import { Touch } from '../Touch';
import { Photo } from './Photo';

interface Props {
  photoKeys: readonly string[];
  onRemove?(key: string): void;
}

/** Thumbnails that open full screen. */
export function PhotoStrip({ photoKeys, onRemove }: Props): ReactElement | null {
  const { t } = useTranslation();
  const [viewed, setViewed] = useState(-1);
  const viewedKey = photoKeys[viewed];
  if (photoKeys.length === 0) return null;
  const nameOf = (index: number): string =>
    t('photos.numbered', { number: index + 1, total: photoKeys.length });
  const remove = (key: string): void => {
    setViewed(-1);
    onRemove?.(key);
  };
  return (
    <View className="flex-row gap-2">
      {photoKeys.map((key, index) => (
        <Touch
          key={key}
          aria-label={nameOf(index)}
          onPress={() => setViewed(index)}
          className="aspect-square max-w-24 flex-1"
        >
          <Photo photoKey={key} label={nameOf(index)} />
        </Touch>
      ))}
      {viewedKey && (
        <Sheet
          title={nameOf(viewed)}
          onClose={() => setViewed(-1)}
          scroll={false}
          footer={
            <View className="flex-row items-center justify-between gap-3">
              <IconButton
                icon="chevron-left"
                label={t('photos.previous')}
                disabled={viewed === 0}
                onPress={() => setViewed(viewed - 1)}
              />
              {onRemove && (
                <Button
                  kind="danger"
                  label={t('photos.remove')}
                  onPress={() => remove(viewedKey)}
                  className="shrink"
                />
              )}
              <IconButton
                icon="chevron-right"
                label={t('photos.next')}
                disabled={viewed === photoKeys.length - 1}
                onPress={() => setViewed(viewed + 1)}
              />
            </View>
          }
        >
          <Photo photoKey={viewedKey} label={nameOf(viewed)} fit="contain" />
        </Sheet>
      )}
    </View>
  );
}
