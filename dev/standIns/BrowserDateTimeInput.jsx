import { useState } from 'react';
import { isDate } from '../../functions/domain/calendar.js';
import { inputBox, inputState, inputText } from '../../src/constants/theme.js';
import { formatDay } from '../../src/utils/formatTime.js';

const { paddingHorizontal: paddingInline, ...box } = inputBox;
const LAYER = { ...inputText, gridArea: '1 / 1', paddingInline, minWidth: 0 };
const INPUT = { ...box, ...LAYER, borderStyle: 'solid', boxSizing: 'border-box', width: '100%' };
const SHOWN = { ...LAYER, alignSelf: 'center', pointerEvents: 'none' };

/** Until it is edited, it shows its value as the phone's field does, and not in the browser's format. */
export default function BrowserDateTimeInput({ mode, label, value, onChange, error, disabled }) {
  const [editing, setEditing] = useState(false);
  return (
    <div style={{ display: 'grid' }}>
      <input
        type={mode}
        aria-label={label}
        aria-invalid={!!error}
        value={value}
        disabled={disabled}
        onChange={(event) => onChange(event.target.value)}
        onFocus={() => setEditing(true)}
        onBlur={() => setEditing(false)}
        style={{
          ...INPUT,
          ...inputState({ error, disabled }),
          ...(!editing && { color: 'transparent' }),
        }}
      />
      {!editing && (
        <span aria-hidden style={SHOWN}>
          {isDate(value) ? formatDay(value) : value}
        </span>
      )}
    </div>
  );
}
