import { SESSIONS } from '../../../../functions/domain/documents.js';
import Button from '../../../components/Button.jsx';
import SubmitButton from '../../../components/form/SubmitButton.jsx';
import Screen from '../../../components/frame/Screen.jsx';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard.js';
import { usePrompts } from '../../../hooks/usePrompts.js';
import { useCowForm } from '../../../hooks/worker/useCowForm.js';
import { useRecord, useWorkerStore } from '../../../hooks/worker/useWorkerStore.js';
import { deleteCow, editCow } from '../../../sync/commands/trimmingCommands.js';
import { formatMoment } from '../../../utils/formatTime.js';
import MissingRecordScreen from '../MissingRecordScreen.jsx';
import CowFields from './CowFields.jsx';

export default function CowScreen({ route }) {
  const { cow } = route.params;
  const store = useWorkerStore();
  const { confirm } = usePrompts();
  const session = useRecord(SESSIONS, cow.sessionId);

  const form = useCowForm({ ...cow, note: cow.note ?? '' }, save);
  const leave = useDiscardGuard(form.dirty);

  async function save(fields) {
    if (form.dirty) await store.perform(editCow(session, { ...fields, id: cow.id }));
    leave();
  }

  async function remove() {
    if (!(await confirm({ title: `Delete cow ${cow.cowId}?`, yes: 'Delete', danger: true })))
      return;
    await store.perform(deleteCow(session, cow));
    leave();
  }

  if (!session) return <MissingRecordScreen />;
  return (
    <Screen
      title="Edit cow"
      subtitle={`Recorded ${formatMoment(cow.recordedAt)}`}
      footer={<SubmitButton form={form} />}
    >
      <CowFields form={form} />
      <Button
        title="Delete cow"
        kind="danger"
        icon="trash-outline"
        onPress={() => form.run(remove)}
      />
    </Screen>
  );
}
