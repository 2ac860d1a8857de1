import { blockKey, blocksOf, isInUse } from '@farm/domain/logbook/blocks';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/Chip';
import { TextField } from '@/components/form/TextField';
import { useLogbookPart } from '@/hooks/useLogbook';
import type { Bound } from '@/hooks/useTypedForm';

const BLOCKS_OFFERED = 6;

/** A block's name, typed or taken from those that the grower has. */
export function BlockField(field: Bound<string> & { ref(input: unknown): void }): ReactElement {
  const { t } = useTranslation();
  const plots = useLogbookPart((logbook) => logbook.view().plots);
  const names = useMemo(() => blocksOf(plots.filter(isInUse)).flatMap(({ name }) => name ?? []), [plots]);
  const typed = blockKey(field.value);
  const chosen = names.find((name) => blockKey(name) === typed);
  const offered = names.filter((name) => chosen || blockKey(name).includes(typed)).slice(0, BLOCKS_OFFERED);
  return (
    <View>
      <TextField label={t('blocks.field')} placeholder={t('blocks.example')} {...field} />
      <View className="flex-row flex-wrap gap-x-2">
        {offered.map((name) => (
          <Chip
            key={name}
            label={name}
            selected={name === chosen}
            onPress={() => field.onChange(name === chosen ? '' : name)}
          />
        ))}
      </View>
    </View>
  );
}
