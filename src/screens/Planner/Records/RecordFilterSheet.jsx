import { recordFilterSchema } from '../../../../functions/domain/records.js';
import Button from '../../../components/Button.jsx';
import Columns from '../../../components/Columns.jsx';
import DirectoryField from '../../../components/form/DirectoryField.jsx';
import Sheet from '../../../components/frame/Sheet.jsx';
import { useDirectory } from '../../../hooks/planner/useDirectory.js';
import { useForm } from '../../../hooks/useForm.js';
import PeriodFields from './PeriodFields.jsx';

export default function RecordFilterSheet({ filter, onDone }) {
  const { users, farms } = useDirectory();
  const form = useForm({ initialValues: filter, schema: recordFilterSchema, onSubmit: onDone });
  const cancel = () => onDone(filter);

  return (
    <Sheet title="Filter records" onClose={cancel}>
      <PeriodFields form={form} />
      <DirectoryField
        label="Farm"
        table={farms}
        withInactive
        placeholder="All farms"
        {...form.field('farmId')}
      />
      <DirectoryField
        label="Worker"
        table={users}
        withInactive
        placeholder="All workers"
        {...form.field('workerId')}
      />
      <Columns>
        <Button title="Cancel" kind="plain" onPress={cancel} />
        <Button title="Apply" onPress={form.submit} />
      </Columns>
    </Sheet>
  );
}
