import ChipRow from './ChipRow.jsx';
import Field from './Field.jsx';

export default function ChoiceField({ error, ...props }) {
  return (
    <Field label={props.label} error={error}>
      <ChipRow {...props} />
    </Field>
  );
}
