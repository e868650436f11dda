import { tones } from '../../constants/theme.js';
import AppText from '../AppText.jsx';

export default function FieldError({ error }) {
  if (typeof error !== 'string') return null;
  return (
    <AppText role="alert" variant="label" color={tones.error.text}>
      {error}
    </AppText>
  );
}
