import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { colors } from '@/theme/theme';

/** Pull to refresh, spinning until `onRefresh` settles. */
export function useRefreshControl(onRefresh?: () => unknown): ReactElement<RefreshControlProps> | undefined {
  const [refreshing, setRefreshing] = useState(false);
  if (!onRefresh) return undefined;
  const refresh = (): void => {
    setRefreshing(true);
    void Promise.allSettled([onRefresh()]).then(() => setRefreshing(false));
  };
  return <RefreshControl refreshing={refreshing} onRefresh={refresh} colors={[colors.accent]} />;
}
