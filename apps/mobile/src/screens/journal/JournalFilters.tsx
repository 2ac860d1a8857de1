import { INTERVENTION_TYPES } from '@farm/domain/logbook/interventionTypes';
import type { JournalFilter } from '@farm/domain/logbook/journal';
import type { LogbookView } from '@farm/sync';
import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Chip } from '@/components/Chip';
import type { Option } from '@/components/form/Choice';
import { PickerSheet } from '@/components/form/PickerSheet';
import { TextField } from '@/components/form/TextField';
import { useLogbook } from '@/hooks/useLogbook';
import { byName, cropName } from '@/i18n/names';
import { TYPE_LOOKS } from '@/theme/looks';

const FACETS = ['type', 'plotId', 'cropId'] as const;
type Facet = (typeof FACETS)[number];

function optionsOf(
  facet: Facet,
  { plotId }: JournalFilter,
  view: LogbookView,
  t: TFunction,
): Option<string>[] {
  if (facet === 'type')
    return INTERVENTION_TYPES.map((value) => ({
      value,
      label: t(`types.${value}`),
      icon: TYPE_LOOKS[value].icon,
    }));
  if (facet === 'plotId') return byName(view.plots).map(({ id, name }) => ({ value: id, label: name }));
  return view.crops
    .filter((crop) => !plotId || crop.plotId === plotId)
    .map((crop) => ({
      value: crop.id,
      label: cropName(crop, t),
      detail: [
        view.plotsById.get(crop.plotId)?.name,
        crop.sownOn?.slice(0, 4),
        t(`cropStatuses.${crop.status}`),
      ]
        .filter(Boolean)
        .join(' · '),
    }));
}

export function JournalFilters({
  filter,
  onChange,
}: {
  filter: JournalFilter;
  onChange(filter: JournalFilter): void;
}): ReactElement {
  const { t } = useTranslation();
  const view = useLogbook().view();
  const [picking, setPicking] = useState<Facet>();
  const crop = view.cropsById.get(filter.cropId ?? '');
  const chosen = {
    type: filter.type && t(`types.${filter.type}`),
    plotId: view.plotsById.get(filter.plotId ?? '')?.name,
    cropId: crop && cropName(crop, t),
  };
  const pick = (facet: Facet, value: string): void => {
    setPicking(undefined);
    onChange({ ...filter, [facet]: value || undefined });
  };
  return (
    <View className="gap-1">
      <TextField
        bare
        icon="magnify"
        label={t('journal.search')}
        value={filter.search}
        onChange={(search) => onChange({ ...filter, search })}
        autoCorrect={false}
        maxLength={100}
        returnKeyType="search"
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        className="-mx-4 grow-0"
        contentContainerClassName="gap-2 px-4"
      >
        {FACETS.map((facet) => (
          <Chip
            key={facet}
            icon="chevron-down"
            label={chosen[facet] ?? t(`journal.filters.${facet}`)}
            selected={Boolean(filter[facet])}
            onPress={() => setPicking(facet)}
          />
        ))}
      </ScrollView>
      {picking && (
        <PickerSheet
          title={t(`journal.filters.${picking}`)}
          options={[
            { value: '', label: t(`journal.all.${picking}`) },
            ...optionsOf(picking, filter, view, t),
          ]}
          selected={[filter[picking] ?? '']}
          onPick={(value) => pick(picking, value)}
          onClose={() => setPicking(undefined)}
        />
      )}
    </View>
  );
}
