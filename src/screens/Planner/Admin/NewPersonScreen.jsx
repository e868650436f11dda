import { personSchema } from '../../../../functions/domain/directory.js';
import ChoiceField from '../../../components/form/ChoiceField.jsx';
import EmailField from '../../../components/form/EmailField.jsx';
import SubmitButton from '../../../components/form/SubmitButton.jsx';
import TextField from '../../../components/form/TextField.jsx';
import Screen from '../../../components/frame/Screen.jsx';
import { optionsFrom, ROLE_LABELS } from '../../../constants/labels.js';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard.js';
import { useForm } from '../../../hooks/useForm.js';
import { usePrompts } from '../../../hooks/usePrompts.js';
import { useServices } from '../../../hooks/useServices.js';

const ROLES = optionsFrom(ROLE_LABELS);

export default function NewPersonScreen() {
  const { call } = useServices();
  const { toast } = usePrompts();
  const form = useForm({
    initialValues: { fullName: '', email: '', role: 'worker' },
    schema: personSchema,
    onSubmit: save,
  });
  const leave = useDiscardGuard(form.dirty);

  async function save(person) {
    await call('createUser', person);
    toast(`${person.fullName} can now sign in`);
    leave();
  }

  return (
    <Screen title="New person" footer={<SubmitButton form={form} />}>
      <TextField label="Full name" autoCapitalize="words" {...form.field('fullName')} />
      <EmailField autoComplete="off" {...form.field('email')} />
      <ChoiceField label="Role" options={ROLES} {...form.field('role')} />
    </Screen>
  );
}
