import type { Profile } from '@farm/domain/account/profile';
import type { Page } from '@farm/domain/api';
import type { FiguresBySpecies, SpeciesFigures } from '@farm/domain/insights/comparison';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { useLogbookPart } from '@/hooks/useLogbook';
import { api, readOf, type Read } from '@/store/api';
import { useAccount } from '@/store/store';

const { useMediansQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    // The server knows the region and level; they are here so that each pair has its own cached answer.
    medians: build.query<Page<SpeciesFigures>, Pick<Profile, 'region' | 'level'>>({
      query: () => ({ url: '/comparison/species' }),
    }),
  }),
});

export interface Medians extends Omit<Read<unknown>, 'isFetching'> {
  /** Empty until they have been fetched once. */
  bySpecies: FiguresBySpecies;
}

/** The regional medians, fetched again when the screen comes to the front and when the queue has been sent. */
export function useMedians(): Medians {
  const { region, level } = useAccount().profile;
  const read = readOf(useMediansQuery({ region, level }));

  const allSent = useLogbookPart((logbook) => logbook.status().pending.size === 0);
  const navigation = useNavigation();
  const { data, failure, refetch } = read;
  // Not `useIsFocused`, which would draw the whole screen again on each leaving and return.
  useEffect(() => {
    if (navigation.isFocused()) refetch();
    return navigation.addListener('focus', refetch);
  }, [navigation, allSent, refetch]);
  const bySpecies = useMemo(() => new Map(data?.items.map((figures) => [figures.species, figures])), [data]);
  return useMemo(() => ({ data, failure, refetch, bySpecies }), [data, failure, refetch, bySpecies]);
}
