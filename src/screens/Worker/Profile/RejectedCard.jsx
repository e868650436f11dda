import { FARMS } from '../../../../functions/domain/documents.js';
import ActionButton from '../../../components/ActionButton.jsx';
import Card from '../../../components/Card.jsx';
import { STATUS_BADGES } from '../../../constants/labels.js';
import { usePrompts } from '../../../hooks/usePrompts.js';
import { useRecord, useWorkerStore } from '../../../hooks/worker/useWorkerStore.js';
import { saveAsNewSession, strandedCows } from '../../../sync/commands/trimmingCommands.js';
import { REJECTIONS } from '../../../sync/outcomes.js';
import { counted, describeRejected } from '../../../utils/describe.js';

const DISMISS_QUESTION = {
  title: 'Dismiss this?',
  message: 'The office does not have it, and it is removed from this phone.',
  yes: 'Dismiss for good',
  danger: true,
};

export default function RejectedCard({ rejection, allRejected }) {
  const store = useWorkerStore();
  const { toast } = usePrompts();
  const { id, step, outcome } = rejection;
  const farm = useRecord(FARMS, step?.fields?.farmId);
  const { title, lines } = describeRejected(rejection);

  const ofSession = allRejected.filter(
    (one) => one.step?.cow && one.step.docId === step?.docId && one.outcome !== 'unreadable',
  );
  const steps = ofSession.map((one) => one.step);
  const cowIds = new Set(strandedCows(steps).map((cow) => cow.id));

  async function rescue() {
    await store.perform(saveAsNewSession(steps));
    await store.dismiss(
      ofSession.filter((one) => cowIds.has(one.step.cow.id)).map((one) => one.id),
    );
    toast('Saved as a new session in your Work log');
  }

  return (
    <Card
      lead={title}
      title={REJECTIONS[outcome]}
      lines={[farm?.name, ...lines]}
      badges={[STATUS_BADGES.rejected]}
    >
      {cowIds.has(step?.cow?.id) && (
        <ActionButton
          title={`Save ${counted(cowIds.size, 'cow')} as a new session`}
          kind="main"
          action={rescue}
        />
      )}
      <ActionButton
        title="Dismiss"
        question={DISMISS_QUESTION}
        action={() => store.dismiss([id])}
      />
    </Card>
  );
}
