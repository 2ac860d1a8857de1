import type { Intervention } from '@farm/domain/logbook/records';
import { NavigationContext } from '@react-navigation/native';
import { memo, use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/Button';
import { Tag } from '@/components/Chip';
import { IconDisc } from '@/components/Icon';
import { SyncTag } from '@/components/SyncTag';
import { Text } from '@/components/Text';
import { Touch } from '@/components/Touch';
import { useLogbookPart } from '@/hooks/useLogbook';
import { useFormats } from '@/i18n/formats';
import { TYPE_LOOKS } from '@/theme/looks';
import { colors, softShadow } from '@/theme/theme';
import { entryPlace, entryTitle } from '@/i18n/entryWords';

export const EntryCard = memo(function EntryCard({ entry }: { entry: Intervention }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = use(NavigationContext);
  const plotsById = useLogbookPart((logbook) => logbook.view().plotsById);
  const cropsById = useLogbookPart((logbook) => logbook.view().cropsById);
  const place = entryPlace(entry, { plotsById, cropsById }, t);
  const remarks = [entry.product, entry.notes].filter(Boolean).join(' · ');
  return (
    <View
      testID="entry"
      style={softShadow}
      className="flex-row items-center rounded-xl border border-hairline bg-page"
    >
      <Touch
        onPress={() => navigation?.navigate('EntryForm', { entryId: entry.id })}
        className="flex-1 flex-row items-center gap-3 py-3 pl-3"
      >
        <IconDisc look={TYPE_LOOKS[entry.type]} />
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap justify-between gap-x-2">
            <Text variant="heading" className="shrink">
              {entryTitle(entry, t, formats)}
            </Text>
            {entry.costEur !== null && <Text variant="heading">{formats.money(entry.costEur)}</Text>}
          </View>
          <Text variant="caption" numberOfLines={2}>
            {place}
          </Text>
          {remarks ? (
            <Text variant="caption" numberOfLines={1} className="italic">
              {remarks}
            </Text>
          ) : null}
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text variant="caption">{formats.time(entry.at)}</Text>
            <SyncTag id={entry.id} />
            {entry.photoKeys.length > 0 && (
              <Tag icon="camera-outline" label={t('journal.hasPhotos', { count: entry.photoKeys.length })} />
            )}
          </View>
        </View>
      </Touch>
      <IconButton
        plain
        icon="repeat"
        color={colors['accent-text']}
        label={t('journal.logAgain')}
        onPress={() => navigation?.navigate('EntryForm', { repeatId: entry.id })}
      />
    </View>
  );
});
