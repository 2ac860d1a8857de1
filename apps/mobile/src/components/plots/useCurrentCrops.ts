import { groupBy } from '@farm/domain/costs/sums';
import type { Crop, Plot } from '@farm/domain/logbook/records';
import { speciesName } from '@farm/domain/species';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useLogbookPart } from '@/hooks/useLogbook';

interface CurrentCrops {
  cropsOn(plot: Plot): Crop[];
  /** "Tomato, Basil". */
  namesOn(plot: Plot): string;
}

/** The unfinished crops of each plot, for a list of plots. */
export function useCurrentCrops(): CurrentCrops {
  const { t } = useTranslation();
  const crops = useLogbookPart((logbook) => logbook.view().crops);
  return useMemo(() => {
    const byPlot = groupBy(
      crops.filter((crop) => crop.status !== 'finished'),
      (crop) => crop.plotId,
    );
    const cropsOn = (plot: Plot): Crop[] => byPlot.get(plot.id) ?? [];
    const namesOn = (plot: Plot): string =>
      [...new Set(cropsOn(plot).map((crop) => speciesName(crop.species, t)))].join(', ');
    return { cropsOn, namesOn };
  }, [crops, t]);
}
