import Field from './Field.jsx';
import TextBox from './TextBox.jsx';
import steady from '../steady.jsx';

function TextField(props) {
  return (
    <Field label={props.label} error={props.error}>
      <TextBox {...props} />
    </Field>
  );
}

export default steady(TextField, 'onChange');
