import { optionsFrom, TASK_LABELS } from '../../constants/labels.js';
import DateTimeField from '../form/DateTimeField.jsx';
import DateTimePair from '../form/DateTimePair.jsx';
import DirectoryField from '../form/DirectoryField.jsx';
import SelectField from '../form/SelectField.jsx';
import TextField from '../form/TextField.jsx';

const TASKS = optionsFrom(TASK_LABELS);
const NEW_ENTRY = { farmId: null, taskType: null, startTime: '06:00', endTime: '09:00' };

export function entryFormValues(entry, day) {
  const { farmId, taskType, date = day, startTime, endTime, note } = entry ?? NEW_ENTRY;
  return { farmId, taskType, date, startTime, endTime, note: note ?? '' };
}

/** The entry form of worker and planner. With `users` it also asks whose entry it is. */
export default function EntryFields({ form, entry, farms, users }) {
  const readOnly = entry?.status === 'cancelled';
  const fixed = !!entry && entry.status !== 'planned';
  return (
    <>
      {users && (
        <DirectoryField
          label="Worker"
          table={users}
          currentId={entry?.workerId}
          disabled={fixed}
          {...form.field('workerId')}
        />
      )}
      <DirectoryField
        label="Farm"
        table={farms}
        currentId={entry?.farmId}
        disabled={fixed}
        {...form.field('farmId')}
      />
      <SelectField
        label="Task type"
        placeholder="Choose a task type"
        options={TASKS}
        disabled={fixed}
        {...form.field('taskType')}
      />
      <DateTimeField label="Date" mode="date" disabled={readOnly} {...form.field('date')} />
      <DateTimePair
        mode="time"
        disabled={readOnly}
        left={{ label: 'Start', ...form.field('startTime') }}
        right={{ label: 'End', ...form.field('endTime') }}
      />
      <TextField label="Note" multiline disabled={readOnly} {...form.field('note')} />
    </>
  );
}
