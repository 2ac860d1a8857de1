import { MAX_PHOTOS } from '@farm/domain/logbook/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PhotoPicker } from '@/hooks/usePhotoPicker';
import { MAX_PICKED_MB } from '@/services/photos/takePhotos';
import { Button } from '../Button';
import { Labelled, type FieldProps } from '../form/Labelled';
import { PhotoStrip } from './PhotoStrip';

const SOURCE_ICONS = { camera: 'camera-outline', library: 'image-multiple-outline' } as const;

interface Props extends Omit<FieldProps<string[]>, 'label'> {
  picker: PhotoPicker;
}

/** Its value is the keys of photos kept on this device; whoever saves them uploads them. */
export function PhotoField({ value, onChange, error, picker }: Props): ReactElement {
  const { t } = useTranslation();
  const refused = picker.refusal && t(`photos.${picker.refusal}`, { megabytes: MAX_PICKED_MB });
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
              busy={picker.source === source}
              disabled={Boolean(picker.source)}
              onPress={() => picker.add(source)}
              className="flex-1"
            />
          ))}
        </View>
      )}
    </Labelled>
  );
}
