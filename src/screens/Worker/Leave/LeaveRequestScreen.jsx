import { leaveDatesSchema, leaveSchema, workingDays } from '../../../../functions/domain/leave.js';
import DetailRow from '../../../components/DetailRow.jsx';
import ChoiceField from '../../../components/form/ChoiceField.jsx';
import DateTimePair from '../../../components/form/DateTimePair.jsx';
import SubmitButton from '../../../components/form/SubmitButton.jsx';
import TextField from '../../../components/form/TextField.jsx';
import Screen from '../../../components/frame/Screen.jsx';
import { LEAVE_LABELS, optionsFrom, YES_OR_NO } from '../../../constants/labels.js';
import { useToday } from '../../../hooks/useClock.js';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard.js';
import { useForm } from '../../../hooks/useForm.js';
import { useWorkerStore } from '../../../hooks/worker/useWorkerStore.js';
import { requestLeave } from '../../../sync/commands/leaveCommands.js';

const TYPES = optionsFrom(LEAVE_LABELS);

export default function LeaveRequestScreen() {
  const store = useWorkerStore();
  const today = useToday();
  const form = useForm({
    initialValues: {
      type: 'holiday',
      startDate: today,
      endDate: today,
      halfDay: false,
      reason: '',
    },
    schema: leaveSchema,
    context: () => ({ today }),
    onSubmit: save,
  });
  const leave = useDiscardGuard(form.dirty);
  const { values } = form;

  async function save(fields) {
    await store.perform(requestLeave(fields));
    leave();
  }

  const moveStart = (startDate) =>
    form.change({ startDate, endDate: values.endDate < startDate ? startDate : values.endDate });

  const footer = (
    <>
      <DetailRow
        label="Working days"
        value={leaveDatesSchema.isValidSync(values) ? workingDays(values) : '–'}
      />
      <SubmitButton form={form} title="Submit request" />
    </>
  );

  return (
    <Screen title="New request" footer={footer}>
      <ChoiceField label="Type" options={TYPES} {...form.field('type')} />
      <DateTimePair
        mode="date"
        left={{ label: 'Start date', ...form.field('startDate'), onChange: moveStart }}
        right={{ label: 'End date', ...form.field('endDate') }}
      />
      <ChoiceField label="Half day" options={YES_OR_NO} {...form.field('halfDay')} />
      <TextField label="Reason" multiline {...form.field('reason')} />
    </Screen>
  );
}
