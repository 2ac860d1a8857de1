import type { ReactElement } from 'react';
import { Screen } from '@/components/Screen';
import { ListSkeleton } from '@/skeletons/ListSkeleton';

export function OpeningScreen(): ReactElement {
  return (
    <Screen>
      <ListSkeleton />
    </Screen>
  );
}
