import Field from './Field.jsx';
import TextBox from './TextBox.jsx';

export default function TextField(props) {
  return (
    <Field label={props.label} error={props.error}>
      <TextBox {...props} />
    </Field>
  );
}
