import { createContext, useContext, useMemo } from 'react';
import { useStore } from 'zustand';
import { recordOf, tableOf } from '../../sync/tables.js';

export const WorkerStoreContext = createContext(null);

export const useWorkerStore = () => useContext(WorkerStoreContext);
export const useWorkerState = (select) => useStore(useWorkerStore().state, select);
export const useTable = (path) => useWorkerState(({ tables }) => tableOf(tables, path));
export const useRecord = (path, id) => useWorkerState(({ tables }) => recordOf(tables, path, id));

export function useRecords(path) {
  const table = useTable(path);
  return useMemo(() => [...table.values()], [table]);
}
