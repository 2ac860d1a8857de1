import type { LinkedEntry } from '@farm/domain/community/posts';
import { speciesName } from '@farm/domain/species';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconDisc } from '@/components/Icon';
import { Row } from '@/components/Row';
import { useFormats } from '@/i18n/formats';
import { TYPE_LOOKS } from '@/theme/looks';
import { entryTitle } from '@/i18n/entryWords';

export function LinkedEntryRow({ entry }: { entry: LinkedEntry }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const species = entry.species.map((name) => speciesName(name, t)).join(', ');
  return (
    <View className="rounded-xl bg-field px-3 py-1">
      <Row
        left={<IconDisc look={TYPE_LOOKS[entry.type]} size={40} />}
        title={entryTitle(entry, t, formats)}
        detail={[species, formats.day(entry.day)].filter(Boolean).join(' · ')}
      />
    </View>
  );
}
