import Button from '../Button.jsx';
import FormFailure from './FormFailure.jsx';

export default function SubmitButton({ form, title = 'Save' }) {
  return (
    <>
      <FormFailure form={form} />
      <Button title={title} busy={form.busy} onPress={form.submit} />
    </>
  );
}
