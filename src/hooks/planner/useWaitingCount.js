import { useLiveQueries } from './useLiveQueries.js';

const MOST_SHOWN = 99;

/** How many documents a query has, as a badge shows it: nothing, a number, or "99+". */
export function useWaitingCount(query) {
  const [{ length }] = useLiveQueries([query], MOST_SHOWN + 1).lists;
  return length > MOST_SHOWN ? `${MOST_SHOWN}+` : length || undefined;
}
