import { useState } from 'react';
import { shiftDate } from '../../../functions/domain/calendar.js';
import Button from '../../components/Button.jsx';
import CardList from '../../components/CardList.jsx';
import LoadState from '../../components/LoadState.jsx';
import { useLoadedSince } from '../../hooks/worker/useLoadedSince.js';
import { useRefresh } from '../../hooks/worker/useRefresh.js';
import { recordsKeptFrom } from '../../sync/retention.js';
import { formatDay } from '../../utils/formatTime.js';

const DAYS_PER_STEP = 13 * 7;

/** A list of what the phone keeps, which can reach further back when there is a signal. */
export default function HistoryList({ empty, ...props }) {
  const [from, setFrom] = useState(() => recordsKeptFrom(Date.now()));
  const load = useLoadedSince(from);
  const isReady = load.status === 'ready';

  const footer = isReady ? (
    <Button
      title={`Show before ${formatDay(from)}`}
      kind="plain"
      size="small"
      onPress={() => setFrom(shiftDate(from, -DAYS_PER_STEP))}
    />
  ) : (
    <LoadState {...load} />
  );
  return <CardList empty={isReady ? empty : null} footer={footer} {...useRefresh()} {...props} />;
}
