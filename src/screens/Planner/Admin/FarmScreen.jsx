import { useState } from 'react';
import { farmSchema } from '../../../../functions/domain/directory.js';
import SubmitButton from '../../../components/form/SubmitButton.jsx';
import TextField from '../../../components/form/TextField.jsx';
import Screen from '../../../components/frame/Screen.jsx';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard.js';
import { useForm } from '../../../hooks/useForm.js';
import { usePrompts } from '../../../hooks/usePrompts.js';
import { useServices } from '../../../hooks/useServices.js';

export default function FarmScreen({ route }) {
  const { farm } = route.params;
  const { call, newId } = useServices();
  const { toast } = usePrompts();
  const [id] = useState(() => farm?.id ?? newId());

  const form = useForm({
    initialValues: { name: farm?.name ?? '', town: farm?.town ?? '', notes: farm?.notes ?? '' },
    schema: farmSchema,
    onSubmit: save,
  });
  const leave = useDiscardGuard(form.dirty);

  async function save(fields) {
    await call('saveFarm', { ...fields, id });
    toast(`${fields.name} saved`);
    leave();
  }

  return (
    <Screen title={farm ? 'Farm' : 'New farm'} footer={<SubmitButton form={form} />}>
      <TextField label="Name" autoCapitalize="words" {...form.field('name')} />
      <TextField label="Town" autoCapitalize="words" {...form.field('town')} />
      <TextField
        label="Notes"
        placeholder="Workers can read these"
        multiline
        {...form.field('notes')}
      />
    </Screen>
  );
}
