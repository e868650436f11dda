import { useEffect } from 'react';
import { useWorkerState, useWorkerStore } from './useWorkerStore.js';

/** Fetches the worker's documents back to `date` if the phone lacks them, and says how that goes. */
export function useLoadedSince(date) {
  const store = useWorkerStore();
  useEffect(() => store.reachBack(date), [store, date]);

  const status = useWorkerState(({ loadedFrom, online, receiving }) => {
    if (loadedFrom && loadedFrom <= date) return 'ready';
    if (!online) return 'offline';
    return receiving ? 'loading' : 'failed';
  });
  return { status, retry: store.refresh };
}
