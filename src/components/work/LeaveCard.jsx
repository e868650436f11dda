import { LEAVE_LABELS, STATUS_BADGES } from '../../constants/labels.js';
import { counted, dotted } from '../../utils/describe.js';
import { formatDays } from '../../utils/formatTime.js';
import Card from '../Card.jsx';

export default function LeaveCard({ request, workerName, ...props }) {
  const days = formatDays(request.startDate, request.endDate);
  const kind = dotted(
    LEAVE_LABELS[request.type],
    request.halfDay && 'half day',
    counted(request.workingDays, 'working day'),
  );
  return (
    <Card
      lead={workerName ? days : kind}
      title={workerName ?? days}
      lines={[
        workerName && kind,
        request.reason,
        request.decisionComment && `Office: ${request.decisionComment}`,
      ]}
      badges={[STATUS_BADGES[request.status]]}
      {...props}
    />
  );
}
