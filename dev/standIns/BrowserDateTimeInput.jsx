import { inputBox, inputState, inputText } from '../../src/constants/theme.js';

const { paddingHorizontal, ...box } = inputBox;
const STYLE = {
  ...box,
  ...inputText,
  paddingInline: paddingHorizontal,
  borderStyle: 'solid',
  boxSizing: 'border-box',
  width: '100%',
};

export default function BrowserDateTimeInput({ mode, label, value, onChange, error, disabled }) {
  return (
    <input
      type={mode}
      aria-label={label}
      aria-invalid={!!error}
      value={value}
      disabled={disabled}
      onChange={(event) => onChange(event.target.value)}
      style={{ ...STYLE, ...inputState({ error, disabled }) }}
    />
  );
}
