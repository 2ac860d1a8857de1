import type { DiaryPhoto } from '@farm/domain/logbook/diary';
import { isSameYear } from 'date-fns/isSameYear';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { Photo } from '@/components/photos/Photo';
import { SectionTitle } from '@/components/Row';
import { Text } from '@/components/Text';
import { Touch } from '@/components/Touch';
import { now } from '@/config/clock';
import { useFormats } from '@/i18n/formats';

const CELL_WIDTH = 96;

interface Props {
  photos: readonly DiaryPhoto[];
  onOpen(key: string): void;
}

/** A sideways strip that goes back in time. */
export function CropGallery({ photos, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const renderPhoto = ({ key, entry: { at } }: DiaryPhoto): ReactElement => {
    const day = formats.date(at, isSameYear(at, now()) ? 'd MMM' : undefined);
    const label = t('diary.takenOn', { day });
    return (
      <Touch aria-label={label} onPress={() => onOpen(key)} className="w-24 gap-1 px-1">
        <View className="aspect-square w-full">
          <Photo photoKey={key} label={label} />
        </View>
        <Text variant="caption" className="text-center">
          {day}
        </Text>
      </Touch>
    );
  };
  return (
    <View className="-mt-2 gap-2">
      <SectionTitle title={t('diary.gallery')} aside={t('journal.hasPhotos', { count: photos.length })} />
      <FlatList
        horizontal
        data={photos}
        renderItem={({ item }) => renderPhoto(item)}
        getItemLayout={(_, index) => ({ index, length: CELL_WIDTH, offset: index * CELL_WIDTH })}
        initialNumToRender={5}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        style={{ marginHorizontal: -16 }}
        contentContainerStyle={{ paddingHorizontal: 12 }}
      />
    </View>
  );
}
