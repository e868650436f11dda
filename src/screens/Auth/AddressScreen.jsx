import { addressSchema } from '../../../functions/domain/directory.js';
import AppText from '../../components/AppText.jsx';
import Button from '../../components/Button.jsx';
import EmailField from '../../components/form/EmailField.jsx';
import BrandScreen from '../../components/frame/BrandScreen.jsx';
import Notice from '../../components/Notice.jsx';
import { useForm } from '../../hooks/useForm.js';
import { useAccount, useServices } from '../../hooks/useServices.js';

export default function AddressScreen({ navigation }) {
  const { account } = useServices();
  const { expired } = useAccount();

  async function onSubmit({ email }) {
    try {
      await account.requestCode(email);
      navigation.navigate('Code', { email });
    } catch (error) {
      // The code that was sent last still works.
      if (error.reason !== 'too many codes') throw error;
      navigation.navigate('Code', { email, notice: error.message });
    }
  }
  const form = useForm({ initialValues: { email: '' }, schema: addressSchema, onSubmit });

  return (
    <BrandScreen title="Sign in">
      <Notice
        tone="waiting"
        text={expired && 'Your sign-in has expired. Unsent work is safe on this phone.'}
      />
      <AppText>Use the address that the agency has for you. We mail you a code.</AppText>
      <EmailField
        autoComplete="email"
        returnKeyType="send"
        onSubmitEditing={() => form.submit()}
        {...form.field('email')}
      />
      <Notice text={form.failure} />
      <Button title="Send code" busy={form.busy} onPress={form.submit} />
    </BrandScreen>
  );
}
