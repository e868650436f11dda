import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { REJECTIONS } from '../../sync/outcomes.js';
import { openWorkerStore } from '../../sync/workerStore.js';
import { usePrompts } from '../usePrompts.js';
import { useServices } from '../useServices.js';

/** Opens the worker's store, and keeps it syncing while mounted. Null until it is read from disk. */
export function useOpenWorkerStore(workerId) {
  const { storage, database, network, newId, report } = useServices();
  const { toast } = usePrompts();
  const [{ store, error }, setOpened] = useState({ store: null });

  useEffect(() => {
    const onRejected = (outcome) =>
      toast(`${REJECTIONS[outcome]}. Your change was not applied; it is kept in Profile.`);
    const opening = openWorkerStore({
      workerId,
      storage,
      database,
      newId,
      report,
      onRejected,
    }).then(
      (opened) => ({ store: opened }),
      (failure) => ({ error: failure }),
    );
    opening.then(setOpened);
    return () => void opening.then((opened) => opened.store?.close());
  }, [workerId, storage, database, newId, report, toast]);

  useEffect(() => {
    if (!store) return undefined;
    store.setOnline(network.getState().online);
    const stopFollowing = network.subscribe(({ online }) => store.setOnline(online));
    const foreground = AppState.addEventListener(
      'change',
      (state) => state === 'active' && store.wake(),
    );
    return () => {
      stopFollowing();
      foreground.remove();
    };
  }, [store, network]);

  if (error) throw error;
  return store;
}
