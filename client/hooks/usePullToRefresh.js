import { useState } from 'react';

import { refreshResources } from '@/services/queries';

/** The props that make a list fetch its screen's resources again when pulled down. */
export function usePullToRefresh() {
  const [refreshing, setRefreshing] = useState(false);
  async function onRefresh() {
    setRefreshing(true);
    await refreshResources();
    setRefreshing(false);
  }
  return { refreshing, onRefresh };
}
