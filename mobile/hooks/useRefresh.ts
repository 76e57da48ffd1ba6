import {onlineManager, useQueryClient} from '@tanstack/react-query';
import {useState} from 'react';

/** State for pull-to-refresh, which reloads every mounted query. */
export function useRefresh(): {refreshing: boolean; onRefresh(): void} {
  const queryClient = useQueryClient();
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    onRefresh() {
      if (!onlineManager.isOnline()) return;
      setRefreshing(true);
      void queryClient.invalidateQueries().finally(() => setRefreshing(false));
    },
  };
}
