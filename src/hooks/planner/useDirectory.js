import { createContext, useContext, useMemo } from 'react';
import { FARMS, USERS } from '../../../functions/domain/documents.js';
import { toTable } from '../../sync/tables.js';
import { useLiveQueries } from './useLiveQueries.js';

export const DirectoryContext = createContext(null);

/** Everyone and every farm by id, deactivated ones too, so that history keeps its names. */
export const useDirectory = () => useContext(DirectoryContext);

export function useLoadDirectory() {
  const { lists, load } = useLiveQueries([{ path: USERS }, { path: FARMS }]);
  const [userList, farmList] = lists;
  const users = useMemo(() => toTable(userList), [userList]);
  const farms = useMemo(() => toTable(farmList), [farmList]);
  return { users, farms, load };
}
