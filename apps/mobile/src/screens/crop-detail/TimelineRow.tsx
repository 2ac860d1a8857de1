import type { Item } from '@farm/domain/costs/items';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconDisc } from '@/components/Icon';
import { SyncTag } from '@/components/SyncTag';
import { Text } from '@/components/Text';
import { Touch } from '@/components/Touch';
import { useLogbookPart } from '@/hooks/useLogbook';
import { TYPE_LOOKS } from '@/theme/looks';
import { Amount } from '@/components/figures/parts';
import { dotted, useWording } from '@/i18n/figureWords';

/** The crop's own part of an entry, on a line that joins it to the one before. */
export function TimelineRow({ item, isLast }: { item: Item; isLast: boolean }): ReactElement {
  const words = useWording();
  const navigation = useNavigation();
  const { entry, quantity, costCents } = item;
  const notes = useLogbookPart((logbook) => logbook.find('interventions', entry.id)?.notes);
  const unit = entry.quantity === null ? null : entry.unit;
  const amount =
    unit && words.formats.quantity(unit === 'kg' || unit === 'l' ? quantity : Math.round(quantity), unit);
  return (
    <Touch onPress={() => navigation.navigate('EntryForm', { entryId: entry.id })} className="flex-row gap-3">
      <View className="items-center">
        <IconDisc look={TYPE_LOOKS[entry.type]} size={36} />
        {!isLast && <View className="-mb-2 w-0.5 flex-1 bg-hairline" />}
      </View>
      <View className="flex-1 items-start pb-3">
        <Text>{words.practice(entry)}</Text>
        <Text variant="caption">{dotted(words.formats.day(entry.at), amount, words.share(item))}</Text>
        {notes ? (
          <Text variant="caption" numberOfLines={2} className="italic">
            {notes}
          </Text>
        ) : null}
        <SyncTag id={entry.id} quiet />
      </View>
      {costCents !== null && <Amount value={words.cents(costCents)} />}
    </Touch>
  );
}
