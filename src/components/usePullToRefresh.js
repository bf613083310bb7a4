import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useTheme } from '../theme/ThemeContext';
import { showErrorToast } from './Toast';

/** Returns a `refreshControl` element. It spins after a pull, not during a background refetch. */
export function usePullToRefresh(queries, controlProps) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refetchQueries() {
    setIsRefreshing(true);
    const results = await Promise.all(queries.map(query => query.refetch()));
    setIsRefreshing(false);
    const failedResult = results.find(result => result.error);
    if (failedResult) {
      showErrorToast(failedResult.error);
    }
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      colors={[colors.onPrimary]}
      progressBackgroundColor={colors.primary}
      tintColor={colors.textSecondary}
      onRefresh={refetchQueries}
      {...controlProps}
    />
  );
}
