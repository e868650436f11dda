import { memo } from 'react';
import Card from '../../../components/Card.jsx';
import DetailRow from '../../../components/DetailRow.jsx';
import SectionTitle from '../../../components/SectionTitle.jsx';
import { formatPause, formatSpan } from '../../../utils/formatTime.js';
import RunningClock from './RunningClock.jsx';

function PauseList({ record }) {
  if (!record?.pauses.length) return null;
  return (
    <Card>
      <SectionTitle
        title="Pauses"
        aside={<RunningClock record={record} ofPauses variant="digits" />}
      />
      {record.pauses.map(({ from, to }, index) => (
        <DetailRow
          key={index}
          label={formatSpan(from, to)}
          value={to === null ? 'now' : formatPause((to - from) / 1000)}
        />
      ))}
    </Card>
  );
}

export default memo(PauseList);
