import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useTheme } from '../theme/ThemeContext';
import { showErrorToast } from './Toast';

/** Returns a `refreshControl` element. It spins after a pull, not during a background refetch. */
export function usePullToRefresh(query) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshQuery() {
    setIsRefreshing(true);
    const { error } = await query.refetch();
    setIsRefreshing(false);
    if (error) {
      showErrorToast(error);
    }
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      tintColor={colors.textSecondary}
      onRefresh={refreshQuery}
    />
  );
}
