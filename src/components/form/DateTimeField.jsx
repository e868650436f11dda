import { useServices } from '../../hooks/useServices.js';
import Field from './Field.jsx';
import steady from '../steady.jsx';

/** `mode` is "date" for a YYYY-MM-DD value, or "time" for HH:mm. */
function DateTimeField(props) {
  const { DateTimeInput } = useServices();
  return (
    <Field label={props.label} error={props.error}>
      <DateTimeInput {...props} />
    </Field>
  );
}

export default steady(DateTimeField, 'onChange');
