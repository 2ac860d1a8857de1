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
import { PlotChooser } from '@/components/plots/PlotChooser';
import { SpeciesPicture } from '@/components/SpeciesPicture';
import { useLogbook } from '@/hooks/useLogbook';
import { cropName } from '@/i18n/names';
import { plotsLabel } from '@/i18n/plotWords';
import { TYPE_LOOKS } from '@/theme/looks';

const FACETS = ['type', 'plotId', 'cropId'] as const;
type Facet = (typeof FACETS)[number];

function optionsOf(
  facet: Exclude<Facet, 'plotId'>,
  { plotIds }: JournalFilter,
  view: LogbookView,
  t: TFunction,
): Option<string>[] {
  if (facet === 'type')
    return INTERVENTION_TYPES.map((value) => ({
      value,
      label: t(`types.${value}`),
      icon: TYPE_LOOKS[value].icon,
    }));
  return view.crops
    .filter(
      (crop) =>
        !plotIds || [crop, ...(crop.earlierPlaces ?? [])].some(({ plotId }) => plotIds.includes(plotId)),
    )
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
    plotId: filter.plotIds && plotsLabel(filter.plotIds, view.plots, t),
    cropId: crop && cropName(crop, t),
  };
  const pick = (facet: Facet, value: string): void => {
    setPicking(undefined);
    onChange({ ...filter, [facet]: value || undefined });
  };
  const pickPlots = (plotIds: string[]): void =>
    onChange({ ...filter, plotIds: plotIds.length > 0 ? plotIds : undefined });
  const pictureOf = (cropId: string): ReactElement | undefined => {
    const species = view.cropsById.get(cropId)?.species;
    return species ? <SpeciesPicture species={species} size={40} /> : undefined;
  };
  return (
    <View className="gap-1">
      <TextField
        bare
        autoFocus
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
            selected={Boolean(chosen[facet])}
            onPress={() => setPicking(facet)}
          />
        ))}
      </ScrollView>
      {picking === 'plotId' && (
        <PlotChooser
          several
          withArchived
          title={t('journal.filters.plotId')}
          selected={filter.plotIds ?? []}
          onChange={pickPlots}
          onClose={() => setPicking(undefined)}
        />
      )}
      {picking && picking !== 'plotId' && (
        <PickerSheet
          title={t(`journal.filters.${picking}`)}
          options={[
            { value: '', label: t(`journal.all.${picking}`) },
            ...optionsOf(picking, filter, view, t),
          ]}
          pictureOf={pictureOf}
          selected={[filter[picking] ?? '']}
          onPick={(value) => pick(picking, value)}
          onClose={() => setPicking(undefined)}
        />
      )}
    </View>
  );
}
