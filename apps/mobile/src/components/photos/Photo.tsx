import { SECOND_MS } from '@farm/domain/durations';
import { useEffect, useState, type ReactElement } from 'react';
import { Image, View } from 'react-native';
import { photoFiles } from '@/services/photos/photoFiles';
import { useAccount, useOnline, useToken } from '@/store/store';
import { colors } from '@/theme/theme';
import { Icon } from '../Icon';

const RETRY_MS = 15 * SECOND_MS;

function usePhotoUri(key: string): string | undefined {
  const { email } = useAccount();
  const token = useToken();
  const online = useOnline();
  const [opened, setOpened] = useState<{ key: string; uri: string }>();
  useEffect(() => {
    let wanted = true;
    let timer: ReturnType<typeof setTimeout>;
    const open = (): void =>
      void photoFiles.open(email, key, token).then(
        (uri) => wanted && setOpened({ key, uri }),
        // An entry syncs before its photos, so the other phone may still be sending this one.
        () => wanted && online && (timer = setTimeout(open, RETRY_MS)),
      );
    open();
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [email, key, token, online]);
  return opened?.key === key ? opened.uri : undefined;
}

interface Props {
  photoKey: string;
  label: string;
  fit?: 'cover' | 'contain';
}

/** Fills its parent. */
export function Photo({ photoKey, label, fit = 'cover' }: Props): ReactElement {
  const uri = usePhotoUri(photoKey);
  return (
    <View className="flex-1 items-center justify-center overflow-hidden rounded-xl bg-field">
      {uri ? (
        <Image
          source={{ uri }}
          aria-label={label}
          resizeMode={fit}
          style={{ width: '100%', height: '100%' }}
        />
      ) : (
        <Icon name="image-outline" color={colors.muted} />
      )}
    </View>
  );
}
