import { isFinished, isSession } from '../../../functions/domain/records.js';
import { LATE_BADGE, STATUS_BADGES, TASK_LABELS } from '../../constants/labels.js';
import { describePit, dotted, farmName, feedingKind } from '../../utils/describe.js';
import { formatDay, formatHours, formatPause, formatSpan } from '../../utils/formatTime.js';
import Card from '../Card.jsx';
import Figures from '../Figures.jsx';

export const feedingFigures = ({ workedMinutes, pausedSeconds }) => ({
  Minutes: workedMinutes,
  Hours: formatHours(workedMinutes),
  Paused: formatPause(pausedSeconds),
});

const sessionFigures = ({ cowCount, blockCount, bandageCount }) => ({
  Cows: cowCount,
  Blocks: blockCount,
  Bandaged: bandageCount,
});

/** A trimming session or a feeding record. */
export default function RecordCard({ record, farm, workerName, late, onPress }) {
  const session = isSession(record);
  return (
    <Card
      lead={dotted(
        formatDay(record.date),
        session ? TASK_LABELS.hoof_trimming : feedingKind(record),
      )}
      title={farmName(farm)}
      lines={[
        workerName,
        !session && dotted(formatSpan(record.startAt, record.endAt), describePit(record)),
        record.note,
      ]}
      badges={[
        STATUS_BADGES[record.status],
        record.locked && { label: 'locked', tone: 'locked', icon: 'lock-closed' },
        late && LATE_BADGE,
      ]}
      onPress={onPress}
    >
      {session && <Figures figures={sessionFigures(record)} />}
      {!session && isFinished(record) && <Figures figures={feedingFigures(record)} />}
    </Card>
  );
}
