import { decisionSchema } from '../../../../functions/domain/leave.js';
import { entriesDuringLeave } from '../../../../functions/domain/queries.js';
import AppText from '../../../components/AppText.jsx';
import Button from '../../../components/Button.jsx';
import Columns from '../../../components/Columns.jsx';
import FormFailure from '../../../components/form/FormFailure.jsx';
import TextField from '../../../components/form/TextField.jsx';
import Screen from '../../../components/frame/Screen.jsx';
import SectionTitle from '../../../components/SectionTitle.jsx';
import LeaveCard from '../../../components/work/LeaveCard.jsx';
import { useDirectory } from '../../../hooks/planner/useDirectory.js';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard.js';
import { useForm } from '../../../hooks/useForm.js';
import { useServices } from '../../../hooks/useServices.js';
import { personName } from '../../../utils/describe.js';
import PlannedEntryList from '../Planning/PlannedEntryList.jsx';

export default function LeaveDecisionScreen({ route }) {
  const { request } = route.params;
  const { call } = useServices();
  const { users } = useDirectory();
  const isPending = request.status === 'pending';

  const form = useForm({
    initialValues: { status: 'approved', decisionComment: '' },
    schema: decisionSchema,
    onSubmit: save,
  });
  const leave = useDiscardGuard(form.values.decisionComment.trim() !== '');

  async function save(decision) {
    await call('decideLeave', { ...decision, id: request.id });
    leave();
  }

  const decides = (status) => ({
    busy: form.busy && form.values.status === status,
    disabled: form.busy,
    onPress() {
      form.change({ status });
      form.submit({ status });
    },
  });

  const footer = (
    <>
      <FormFailure form={form} />
      <Columns>
        <Button title="Reject" kind="danger" {...decides('rejected')} />
        <Button title="Approve" {...decides('approved')} />
      </Columns>
    </>
  );

  return (
    <Screen title="Leave request" footer={isPending && footer} holdsList>
      <PlannedEntryList
        query={entriesDuringLeave(request)}
        withDate
        empty={<AppText variant="caption">None. Nothing needs to be moved.</AppText>}
        header={
          <>
            <LeaveCard request={request} workerName={personName(users.get(request.workerId))} />
            {isPending && (
              <TextField
                label="Comment"
                multiline
                placeholder="Needed to reject"
                {...form.field('decisionComment')}
              />
            )}
            <SectionTitle title="Planned entries on these days" />
          </>
        }
      />
    </Screen>
  );
}
