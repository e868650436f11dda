import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { asRefusal } from '../useAction.js';
import { useServices } from '../useServices.js';

/** The server's totals for a filter, asked again whenever the screen comes back into view. */
export function useRecordTotals(filter) {
  const { call, report } = useServices();
  const [answer, setAnswer] = useState({ status: 'loading' });
  const latest = useRef(0);

  const retry = useCallback(() => {
    const request = ++latest.current;
    setAnswer({ status: 'loading' });
    call('totalRecords', filter)
      .then(
        (totals) => ({ status: 'ready', totals: { ...totals, countedAt: Date.now() } }),
        (error) => ({ status: 'failed', message: asRefusal(error, report).message }),
      )
      .then((result) => request === latest.current && setAnswer(result));
  }, [call, report, filter]);
  useFocusEffect(retry);

  const { totals, ...load } = answer;
  return { totals, load: { ...load, retry } };
}
