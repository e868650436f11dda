import Badge from '../../../components/Badge.jsx';
import { useOnline } from '../../../hooks/useServices.js';
import { useWorkerState } from '../../../hooks/worker/useWorkerStore.js';
import { dotted } from '../../../utils/describe.js';

export default function SyncBadge() {
  const online = useOnline();
  const pending = useWorkerState((state) => state.waiting.length);
  const rejected = useWorkerState((state) => state.rejected.length);

  const waiting = pending > 0 && `${pending} waiting to sync`;
  if (!online)
    return <Badge tone="offline" icon="cloud-offline" label={dotted('Offline', waiting)} />;
  if (waiting) return <Badge tone="waiting" icon="cloud-upload" label={waiting} />;
  return (
    rejected > 0 && (
      <Badge tone="error" icon="alert-circle" label={`${rejected} rejected, see Profile`} />
    )
  );
}
