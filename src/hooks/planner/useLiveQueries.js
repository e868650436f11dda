import { useEffect, useState } from 'react';
import { useOnline, useServices } from '../useServices.js';

const PAGE = 30;
const NOTHING = [];

/** `lists` holds the server's records for each query; `load` says whether they have come. */
export function useLiveQueries(queries, limit) {
  const { database, report } = useServices();
  const online = useOnline();
  const [answer, setAnswer] = useState(null);
  const [attempt, setAttempt] = useState(0);
  const key = JSON.stringify(queries);

  useEffect(
    () =>
      database.watch(
        JSON.parse(key).map((query) => ({ ...query, limit })),
        (lists) => setAnswer({ key, lists, limit }),
        (error) => {
          report('live query', error);
          setAnswer({ key, failed: true });
        },
      ),
    [database, report, key, limit, attempt],
  );

  const current = answer?.key === key ? answer : {};
  const waiting = current.failed ? 'failed' : 'loading';
  return {
    lists: current.lists ?? queries.map(() => NOTHING),
    limit: current.limit,
    load: {
      status: current.lists ? 'ready' : online ? waiting : 'offline',
      retry() {
        setAnswer(null);
        setAttempt(attempt + 1);
      },
    },
  };
}

/** One list, a page at a time. Several queries are merged by `compare`, which must be their order. */
export function usePagedQueries(queries, compare) {
  const key = JSON.stringify(queries);
  const [wanted, setWanted] = useState(null);
  const { lists, limit, load } = useLiveQueries(queries, wanted?.key === key ? wanted.limit : PAGE);

  const merged = compare ? lists.flat().sort(compare) : lists.flat();
  const hasMore = merged.length >= limit;
  return {
    items: merged.slice(0, limit),
    load,
    loadMore: hasMore ? () => setWanted({ key, limit: limit * 2 }) : null,
  };
}

/** The first of these loads that is not ready, so a screen never shows half an answer. */
export function slowestOf(...loads) {
  const waiting = loads.filter(({ status }) => status !== 'ready');
  return { ...(waiting[0] ?? loads[0]), retry: () => waiting.forEach(({ retry }) => retry()) };
}
