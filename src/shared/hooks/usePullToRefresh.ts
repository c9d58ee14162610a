import {useState} from 'react';

/** Props for a list's pull to refresh. The spinner shows for a pull only, not for a refresh in the background. */
export function usePullToRefresh(refresh: () => Promise<unknown>) {
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = () => {
    setRefreshing(true);
    void refresh().finally(() => setRefreshing(false));
  };
  return {refreshing, onRefresh};
}
