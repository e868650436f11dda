import { ENTRIES, FEEDINGS, LEAVE, SESSIONS } from '../../../../functions/domain/documents.js';
import AppText from '../../../components/AppText.jsx';
import Card from '../../../components/Card.jsx';
import DetailRow from '../../../components/DetailRow.jsx';
import { useWorkerState } from '../../../hooks/worker/useWorkerStore.js';
import { syncStates } from '../../../sync/syncStates.js';
import { formatMoment } from '../../../utils/formatTime.js';

const NAMES = {
  [ENTRIES]: 'schedule',
  [LEAVE]: 'leave',
  [SESSIONS]: 'trimming',
  [FEEDINGS]: 'feeding',
};

export default function SyncCard() {
  const waiting = useWorkerState((state) => state.waiting);
  const lastSyncAt = useWorkerState((state) => state.lastSyncAt);
  const kinds = syncStates({ waiting, lastSyncAt })
    .filter(({ pendingCount }) => pendingCount > 0)
    .map(({ entityName, pendingCount }) => `${pendingCount} for ${NAMES[entityName]}`);

  return (
    <Card>
      <DetailRow label="Pending sync" value={waiting.length} />
      {kinds.length > 0 && (
        <AppText variant="caption">{`${kinds.join(', ')}. Safe on this phone, and sent as soon as there is a signal.`}</AppText>
      )}
      <DetailRow label="Last sync" value={lastSyncAt ? formatMoment(lastSyncAt) : 'Not yet'} />
    </Card>
  );
}
