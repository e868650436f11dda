import { useNavigation } from '@react-navigation/native';
import { createContext, useCallback, useContext, useMemo, useSyncExternalStore } from 'react';
import { recordOf, tableOf } from '../../sync/tables.js';

export const WorkerStoreContext = createContext(null);

export const useWorkerStore = () => useContext(WorkerStoreContext);

/** A screen out of sight catches up when it is shown again, so a tap redraws only its own screen. */
export function useWorkerState(select) {
  const { state } = useWorkerStore();
  const navigation = useNavigation();
  const subscribe = useCallback(
    (redraw) => {
      const stops = [
        state.subscribe(() => navigation.isFocused() && redraw()),
        navigation.addListener('focus', redraw),
      ];
      return () => stops.forEach((stop) => stop());
    },
    [state, navigation],
  );
  return useSyncExternalStore(subscribe, () => select(state.getState()));
}

export const useTable = (path) => useWorkerState(({ tables }) => tableOf(tables, path));
export const useRecord = (path, id) => useWorkerState(({ tables }) => recordOf(tables, path, id));

export function useRecords(path) {
  const table = useTable(path);
  return useMemo(() => [...table.values()], [table]);
}
