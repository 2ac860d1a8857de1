import { fold } from '@farm/domain/input/fold';
import { findSpecies, namesOf, plainSpecies, SPECIES } from '@farm/domain/species';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLogbookPart } from '@/hooks/useLogbook';
import { byName } from '@/i18n/names';
import { SpeciesPicture } from '../SpeciesPicture';
import type { FieldProps } from './Labelled';
import { PickerField } from './PickerField';

/** What the grower has grown before, then the other bundled species, or new free text. */
export function SpeciesField({ onChange, ...field }: FieldProps<string>): ReactElement {
  const { t } = useTranslation();
  const crops = useLogbookPart((logbook) => logbook.view().crops);
  const options = useMemo(() => {
    const typedBefore = new Map(
      crops.filter(({ species }) => !plainSpecies(species)).map(({ species }) => [fold(species), species]),
    );
    const own = [...typedBefore.values()].map((text) => ({ value: text, name: text }));
    const bundled = SPECIES.map((known) => ({
      value: known.key,
      name: t(`species.${known.key}`),
      keywords: namesOf(known).join(', '),
    }));
    const grown = new Set(crops.map(({ species }) => species));
    return byName([...bundled, ...own])
      .sort((a, b) => Number(grown.has(b.value)) - Number(grown.has(a.value)))
      .map(({ name, ...option }) => ({ ...option, label: name }));
  }, [crops, t]);
  return (
    <PickerField
      {...field}
      options={options}
      pictureOf={(species) => <SpeciesPicture species={species} size={40} />}
      freeText={(typed) => {
        const known = findSpecies(typed);
        const detail = known && t('crops.countsAs', { species: t(`species.${known.key}`) });
        return { value: typed, label: t('crops.useTyped', { typed }), detail, icon: 'plus' };
      }}
      onChange={(text) => onChange(plainSpecies(text)?.key ?? text)}
    />
  );
}
