import { codeSchema } from '../../../functions/domain/directory.js';
import AppText from '../../components/AppText.jsx';
import Button from '../../components/Button.jsx';
import Columns from '../../components/Columns.jsx';
import TextField from '../../components/form/TextField.jsx';
import BrandScreen from '../../components/frame/BrandScreen.jsx';
import Notice from '../../components/Notice.jsx';
import { useForm } from '../../hooks/useForm.js';
import { useServices } from '../../hooks/useServices.js';

export default function CodeScreen({ navigation, route }) {
  const { email, notice } = route.params;
  const { account } = useServices();
  const form = useForm({
    initialValues: { code: '' },
    schema: codeSchema,
    onSubmit: ({ code }) => account.signIn(email, code),
  });

  async function resend() {
    navigation.setParams({ notice: null });
    await account.requestCode(email);
    form.reset({ code: '' });
    navigation.setParams({ notice: 'A new code is on its way. The old one no longer works.' });
  }

  return (
    <BrandScreen title="Enter your code">
      <AppText>{`We mailed 6 digits to ${email}.`}</AppText>
      <Notice tone="planned" icon="mail" text={notice} />
      <TextField
        label="Code"
        large
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={() => form.submit()}
        {...form.field('code')}
      />
      <Notice text={form.failure} />
      <Button title="Sign in" busy={form.busy} onPress={form.submit} />
      <Columns>
        <Button title="Other address" kind="plain" size="small" onPress={navigation.goBack} />
        <Button title="Resend code" kind="plain" size="small" onPress={() => form.run(resend)} />
      </Columns>
    </BrandScreen>
  );
}
