import { useState } from 'react';
import { assignedEntrySchema } from '../../../../functions/domain/schedule.js';
import ActionButton from '../../../components/ActionButton.jsx';
import SubmitButton from '../../../components/form/SubmitButton.jsx';
import Screen from '../../../components/frame/Screen.jsx';
import EntryFields, { entryFormValues } from '../../../components/work/EntryFields.jsx';
import { STATUS_BADGES } from '../../../constants/labels.js';
import { useDirectory } from '../../../hooks/planner/useDirectory.js';
import { useReturnToDay } from '../../../hooks/useChosenDay.js';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard.js';
import { useForm } from '../../../hooks/useForm.js';
import { useServices } from '../../../hooks/useServices.js';

const CANCEL_QUESTION = {
  title: 'Cancel this entry?',
  message: 'The worker still sees it, marked as cancelled.',
  yes: 'Yes, cancel it',
  danger: true,
};

const DELETE_QUESTION = {
  title: 'Delete this entry?',
  message: 'Work that was recorded from it stays in Records.',
  yes: 'Delete',
  danger: true,
};

export default function PlannedEntryScreen({ route }) {
  const { entry, date } = route.params;
  const { call, newId } = useServices();
  const { users, farms } = useDirectory();
  const returnToDay = useReturnToDay('Planning', date);
  const [id] = useState(() => entry?.id ?? newId());

  const form = useForm({
    initialValues: { workerId: entry?.workerId ?? null, ...entryFormValues(entry, date) },
    schema: assignedEntrySchema,
    onSubmit: save,
  });
  const leave = useDiscardGuard(form.dirty);

  async function save(fields) {
    // Saving nothing would still overrule a change that waits on the worker's phone.
    if (form.dirty) await call('saveEntry', { ...fields, id, isNew: !entry });
    leave(entry ? undefined : () => returnToDay(fields.date));
  }

  const callAndLeave = (name) => () => call(name, { id }).then(() => leave());

  return (
    <Screen
      title={entry ? 'Entry' : 'New entry'}
      subtitle={entry && `Status: ${STATUS_BADGES[entry.status].label}`}
      footer={entry?.status !== 'cancelled' && <SubmitButton form={form} />}
    >
      <EntryFields form={form} entry={entry} farms={farms} users={users} />
      {entry?.status === 'planned' && (
        <ActionButton
          title="Cancel entry"
          question={CANCEL_QUESTION}
          action={callAndLeave('cancelEntry')}
        />
      )}
      {entry && (
        <ActionButton
          title="Delete entry"
          kind="danger"
          question={DELETE_QUESTION}
          action={callAndLeave('deleteEntry')}
        />
      )}
    </Screen>
  );
}
