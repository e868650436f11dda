import { ENTRIES, FARMS } from '../../../../functions/domain/documents.js';
import { Refusal } from '../../../../functions/domain/refusal.js';
import { entrySchema, workerMayDelete } from '../../../../functions/domain/schedule.js';
import Button from '../../../components/Button.jsx';
import SubmitButton from '../../../components/form/SubmitButton.jsx';
import Screen from '../../../components/frame/Screen.jsx';
import EntryCard from '../../../components/work/EntryCard.jsx';
import EntryFields, { entryFormValues } from '../../../components/work/EntryFields.jsx';
import { useReturnToDay } from '../../../hooks/useChosenDay.js';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard.js';
import { useForm } from '../../../hooks/useForm.js';
import { usePrompts } from '../../../hooks/usePrompts.js';
import { useRecord, useTable, useWorkerStore } from '../../../hooks/worker/useWorkerStore.js';
import { deleteEntry, saveEntry } from '../../../sync/commands/scheduleCommands.js';
import { farmName } from '../../../utils/describe.js';
import WorkButton from './WorkButton.jsx';

export default function EntryScreen({ navigation, route }) {
  const { entry: seen = null, date } = route.params;
  const store = useWorkerStore();
  const { confirm } = usePrompts();
  const returnToDay = useReturnToDay('Schedule', date);
  const farms = useTable(FARMS);
  const entry = useRecord(ENTRIES, seen?.id);
  const farm = farms.get(entry?.farmId);

  const form = useForm({
    initialValues: entryFormValues(seen, date),
    schema: entrySchema,
    onSubmit: save,
  });
  const leave = useDiscardGuard(form.dirty);

  const perform = (command) =>
    store.perform(command).catch((error) => {
      if (error.reason !== 'office-changed') throw error;
      navigation.setParams({ entry });
      throw new Refusal(
        'The office has just changed this entry. Check their version at the top, then try again.',
      );
    });

  async function save(fields) {
    if (form.dirty) await perform(saveEntry(seen, fields));
    leave(() => returnToDay(fields.date));
  }

  async function remove() {
    if (!(await confirm({ title: 'Delete this entry?', yes: 'Delete', danger: true }))) return;
    await perform(deleteEntry(seen));
    leave();
  }

  return (
    <Screen
      title={seen ? 'Entry' : 'New entry'}
      footer={entry?.status !== 'cancelled' && <SubmitButton form={form} />}
    >
      {entry && (
        <EntryCard
          entry={entry}
          withDate
          title={farmName(farm)}
          lines={[farm?.town, farm?.notes, entry.note]}
        >
          {!form.dirty && <WorkButton entry={entry} />}
        </EntryCard>
      )}
      <EntryFields form={form} entry={entry} farms={farms} />
      {entry && workerMayDelete(entry) && (
        <Button
          title="Delete entry"
          kind="danger"
          icon="trash-outline"
          onPress={() => form.run(remove)}
        />
      )}
    </Screen>
  );
}
