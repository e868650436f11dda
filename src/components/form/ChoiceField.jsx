import ChipRow from './ChipRow.jsx';
import Field from './Field.jsx';
import steady from '../steady.jsx';

function ChoiceField({ error, ...props }) {
  return (
    <Field label={props.label} error={error}>
      <ChipRow {...props} />
    </Field>
  );
}

export default steady(ChoiceField, 'onChange');
