import { pausedMs, timerNow, workedMs } from '../../../../functions/domain/feeding.js';
import AppText from '../../../components/AppText.jsx';
import { useNow } from '../../../hooks/useClock.js';
import { formatClock } from '../../../utils/formatTime.js';

/** The only thing that redraws each second. It counts nothing: it reads the record's instants. */
export default function RunningClock({ record, ofPauses, ...props }) {
  const now = useNow();
  const measure = ofPauses ? pausedMs : workedMs;
  const elapsed = record ? measure({ ...record, endAt: record.endAt ?? timerNow(record, now) }) : 0;
  return <AppText {...props}>{formatClock(elapsed)}</AppText>;
}
