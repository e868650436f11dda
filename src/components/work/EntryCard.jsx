import { OVERLAP_MESSAGE } from '../../../functions/domain/schedule.js';
import { STATUS_BADGES } from '../../constants/labels.js';
import { describeJob, dotted } from '../../utils/describe.js';
import { formatDay } from '../../utils/formatTime.js';
import Card from '../Card.jsx';

export default function EntryCard({ entry, withDate, changed, overlaps, ...props }) {
  return (
    <Card
      lead={dotted(withDate && formatDay(entry.date), describeJob(entry))}
      badges={[
        STATUS_BADGES[entry.status],
        changed && { label: 'changed', tone: 'changed' },
        overlaps && { label: OVERLAP_MESSAGE, tone: 'error' },
      ]}
      {...props}
    />
  );
}
