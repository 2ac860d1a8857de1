import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Touch } from '../Touch';
import { Photo } from './Photo';
import { PhotoViewer } from './PhotoViewer';

interface ThumbnailsProps {
  photoKeys: readonly string[];
  onOpen(key: string): void;
}

export function Thumbnails({ photoKeys, onOpen }: ThumbnailsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-2">
      {photoKeys.map((key, index) => {
        const label = t('photos.numbered', { number: index + 1, total: photoKeys.length });
        return (
          <Touch
            key={key}
            aria-label={label}
            onPress={() => onOpen(key)}
            className="aspect-square max-w-24 flex-1"
          >
            <Photo photoKey={key} label={label} />
          </Touch>
        );
      })}
    </View>
  );
}

interface Props {
  photoKeys: readonly string[];
  onRemove?(key: string): void;
}

/** Thumbnails that open full screen. */
export function PhotoStrip({ photoKeys, onRemove }: Props): ReactElement | null {
  const [opened, setOpened] = useState<string>();
  if (photoKeys.length === 0) return null;
  const close = (): void => setOpened(undefined);
  const remove = (key: string): void => {
    close();
    onRemove?.(key);
  };
  return (
    <>
      <Thumbnails photoKeys={photoKeys} onOpen={setOpened} />
      {opened && (
        <PhotoViewer
          key={opened}
          photos={photoKeys.map((key) => ({ key }))}
          startAt={photoKeys.indexOf(opened)}
          onRemove={onRemove && remove}
          onClose={close}
        />
      )}
    </>
  );
}
