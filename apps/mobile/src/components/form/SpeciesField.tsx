import { findSpecies, SPECIES, speciesKey } from '@farm/domain/species';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from './Labelled';
import { PickerField } from './PickerField';
import { useLogbookPart } from '@/hooks/useLogbook';
import { byName } from '@/i18n/names';

/** The bundled species, those that the grower has typed before, or new free text. */
export function SpeciesField({ onChange, ...field }: FieldProps<string>): ReactElement {
  const { t } = useTranslation();
  const crops = useLogbookPart((logbook) => logbook.view().crops);
  const options = useMemo(() => {
    const typedBefore = [...new Set(crops.map((crop) => crop.species))].filter((text) => !findSpecies(text));
    const own = [
      ...new Map(typedBefore.map((text) => [speciesKey(text), { value: text, name: text }])).values(),
    ];
    const bundled = SPECIES.map(({ key }) => ({ value: key, name: t(`species.${key}`) }));
    return byName([...bundled, ...own]).map(({ value, name }) => ({ value, label: name }));
  }, [crops, t]);
  return (
    <PickerField
      {...field}
      options={options}
      freeText={(typed) => ({ value: typed, label: t('crops.useTyped', { typed }), icon: 'plus' })}
      onChange={(text) => onChange(findSpecies(text)?.key ?? text)}
    />
  );
}
