import type { DiaryPhoto } from '@farm/domain/logbook/diary';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Photo } from '@/components/photos/Photo';
import { SpeciesPicture } from '@/components/SpeciesPicture';
import { Text } from '@/components/Text';
import { Touch } from '@/components/Touch';
import { useFormats } from '@/i18n/formats';

interface Props {
  species: string;
  latest: DiaryPhoto | undefined;
  onOpen(key: string): void;
  onAdd(): void;
}

/** The crop's latest photo, or an invitation to take its first. */
export function CropCover({ species, latest, onOpen, onAdd }: Props): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  if (!latest)
    return (
      <Card onPress={onAdd} className="flex-row items-center gap-3 !p-3">
        <SpeciesPicture species={species} size={72} />
        <View className="flex-1">
          <Text variant="heading" color="accent-text">
            {t('diary.start')}
          </Text>
          <Text variant="caption">{t('diary.startDetail')}</Text>
        </View>
      </Card>
    );
  const day = formats.day(latest.entry.at);
  const label = t('diary.latest', { day });
  return (
    <Touch aria-label={label} onPress={() => onOpen(latest.key)} className="aspect-video w-full">
      <Photo photoKey={latest.key} label={label} size="banner" />
      <View className="absolute bottom-2 left-2 rounded-full bg-bar px-3 py-1">
        <Text variant="caption" color="page" className="font-medium">
          {day}
        </Text>
      </View>
    </Touch>
  );
}
