import { MAX_PHOTOS } from '@farm/domain/logbook/records';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_PICKED_MB, takePhotos, type PhotoSource } from '@/services/photos/takePhotos';
import { useAccount } from '@/store/store';
import { Button } from '../Button';
import { Labelled, type FieldProps } from '../form/Labelled';
import { PhotoStrip } from './PhotoStrip';

const SOURCE_ICONS = { camera: 'camera-outline', library: 'image-multiple-outline' } as const;

/** Its value is the keys of photos kept on this device; whoever saves them uploads them. */
export function PhotoField({ value, onChange, error }: Omit<FieldProps<string[]>, 'label'>): ReactElement {
  const { t } = useTranslation();
  const { email } = useAccount();
  const [busy, setBusy] = useState<PhotoSource>();
  const [refused, setRefused] = useState<string>();
  const add = async (source: PhotoSource): Promise<void> => {
    setBusy(source);
    const { keys, refusal } = await takePhotos(email, source, MAX_PHOTOS - value.length).finally(() =>
      setBusy(undefined),
    );
    setRefused(refusal && t(`photos.${refusal}`, { megabytes: MAX_PICKED_MB }));
    if (keys.length > 0) onChange([...value, ...keys]);
  };
  return (
    <Labelled label={t('photos.label', { most: MAX_PHOTOS })} error={refused ?? error}>
      <PhotoStrip photoKeys={value} onRemove={(key) => onChange(value.filter((other) => other !== key))} />
      {value.length < MAX_PHOTOS && (
        <View className="flex-row gap-2">
          {(['camera', 'library'] as const).map((source) => (
            <Button
              key={source}
              kind="secondary"
              icon={SOURCE_ICONS[source]}
              label={t(`photos.${source}`)}
              busy={busy === source}
              disabled={Boolean(busy)}
              onPress={() => add(source)}
              className="flex-1"
            />
          ))}
        </View>
      )}
    </Labelled>
  );
}
