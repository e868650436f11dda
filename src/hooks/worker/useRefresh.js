import { useEffect, useState } from 'react';
import { usePrompts } from '../usePrompts.js';
import { useWorkerStore } from './useWorkerStore.js';

const PATIENCE_MS = 8000;
const UNREACHABLE = 'The office cannot be reached. This is what your phone has.';

/** The props of a list that can be pulled to refresh. */
export function useRefresh() {
  const store = useWorkerStore();
  const { toast } = usePrompts();
  const [refreshing, setRefreshing] = useState(false);

  useEffect(() => {
    if (!refreshing) return undefined;
    const stopWaiting = store.state.subscribe((state, before) => {
      if (state.lastSyncAt !== before.lastSyncAt) setRefreshing(false);
    });
    const timer = setTimeout(() => {
      setRefreshing(false);
      toast(UNREACHABLE);
    }, PATIENCE_MS);
    store.refresh();
    return () => {
      stopWaiting();
      clearTimeout(timer);
    };
  }, [refreshing, store, toast]);

  const onRefresh = () =>
    store.state.getState().online ? setRefreshing(true) : toast(UNREACHABLE);
  return { refreshing, onRefresh };
}
