import { useState } from 'react';

/** A list's `refreshing` and `onRefresh`. The spinner answers a pull only, and never a refresh that nobody asked for. */
export function usePullToRefresh(refresh) {
  const [refreshing, setRefreshing] = useState(false);

  function onRefresh() {
    setRefreshing(true);
    refresh().finally(() => setRefreshing(false));
  }

  return { refreshing, onRefresh };
}
