import type { Item } from '@farm/domain/costs/items';
import { isNote } from '@farm/domain/logbook/diary';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconDisc } from '@/components/Icon';
import { Thumbnails } from '@/components/photos/PhotoStrip';
import { SyncTag } from '@/components/SyncTag';
import { Text } from '@/components/Text';
import { Touch } from '@/components/Touch';
import { useLogbookPart } from '@/hooks/useLogbook';
import { amountWords } from '@/i18n/entryWords';
import { NOTE_LOOK, TYPE_LOOKS } from '@/theme/looks';
import { Amount } from '@/components/figures/parts';
import { dotted, useWording } from '@/i18n/figureWords';

interface Props {
  item: Item;
  isLast: boolean;
  onOpenPhoto(key: string): void;
}

/** The crop's own part of an entry, on a line that joins it to the one before. */
export function TimelineRow({ item, isLast, onOpenPhoto }: Props): ReactElement | null {
  const words = useWording();
  const navigation = useNavigation();
  const entry = useLogbookPart((logbook) => logbook.find('interventions', item.entry.id));
  if (!entry) return null;
  const { t, formats } = words;
  const isWork = !isNote(entry);
  const quantity = entry.unit === 'kg' || entry.unit === 'l' ? item.quantity : Math.round(item.quantity);
  const part = {
    ...entry,
    quantity: entry.quantity && quantity,
    count: entry.count && entry.count * item.share,
  };
  return (
    <View className="gap-2 pb-3">
      {!isLast && <View className="absolute -bottom-2 left-[17px] top-9 w-0.5 bg-hairline" />}
      <Touch
        onPress={() => navigation.navigate('EntryForm', { entryId: entry.id })}
        className="flex-row gap-3"
      >
        <IconDisc look={isWork ? TYPE_LOOKS[entry.type] : NOTE_LOOK} size={36} />
        <View className="flex-1 items-start">
          <Text>{isWork ? words.practice(entry) : t('diary.note')}</Text>
          <Text variant="caption">
            {dotted(formats.day(entry.at), amountWords(part, t, formats), isWork && words.share(item))}
          </Text>
          {entry.notes ? (
            <Text variant="caption" numberOfLines={3} testID="excerpt" className="max-w-full italic">
              {entry.notes}
            </Text>
          ) : null}
          <SyncTag id={entry.id} quiet />
        </View>
        {item.costCents !== null && <Amount value={words.cents(item.costCents)} />}
      </Touch>
      {entry.photoKeys.length > 0 && (
        <View className="pl-12">
          <Thumbnails photoKeys={entry.photoKeys} onOpen={onOpenPhoto} />
        </View>
      )}
    </View>
  );
}
