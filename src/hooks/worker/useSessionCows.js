import { useEffect, useMemo } from 'react';
import { cowsOf } from '../../../functions/domain/documents.js';
import { listedCows } from '../../sync/commands/trimmingCommands.js';
import { useTable, useWorkerStore } from './useWorkerStore.js';

/** The session's rows on this phone. Those of an older session are fetched on demand. */
export function useSessionCows(session) {
  const store = useWorkerStore();
  const table = useTable(cowsOf(session.id));
  useEffect(() => store.openSession(session.id), [store, session.id]);
  return useMemo(() => listedCows(session, table), [session, table]);
}
