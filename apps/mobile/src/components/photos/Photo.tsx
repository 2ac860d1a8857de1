import type { PhotoSize } from '@farm/domain/photoSizes';
import type { ReactElement } from 'react';
import { Image, View } from 'react-native';
import { usePhotoUri } from '@/hooks/usePhotoUri';
import { colors } from '@/theme/theme';
import { Icon } from '../Icon';

interface Props {
  photoKey: string;
  label: string;
  size?: PhotoSize;
  /** Whole and on no ground of its own, as in the viewer. */
  uncropped?: boolean;
}

/** Fills its parent. The thumbnail stands in for a larger size that has not come. */
export function Photo({ size = 'thumbnail', ...photo }: Props): ReactElement {
  const { photoKey, label, uncropped } = photo;
  const uri = usePhotoUri(photoKey, size);
  if (!uri && size !== 'thumbnail') return <Photo {...photo} />;
  return (
    <View
      className={`flex-1 items-center justify-center ${uncropped ? '' : 'overflow-hidden rounded-xl bg-field'}`}
    >
      {uri ? (
        <Image
          source={{ uri }}
          aria-label={label}
          resizeMode={uncropped ? 'contain' : 'cover'}
          style={{ width: '100%', height: '100%' }}
        />
      ) : (
        <Icon name="image-outline" color={colors.muted} />
      )}
    </View>
  );
}
