import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { dateOf, timeOf } from '../../../functions/domain/calendar.js';
import { inputBox, inputState, palette, space } from '../../constants/theme.js';
import { formatDay } from '../../utils/formatTime.js';
import AppText from '../AppText.jsx';
import Button from '../Button.jsx';
import Sheet from '../frame/Sheet.jsx';
import Icon from '../Icon.jsx';
import Touchable from '../Touchable.jsx';

// Noon, and a day in January, are moments that no clock change disturbs.
const MODES = {
  date: {
    icon: 'calendar-outline',
    display: 'inline',
    show: formatDay,
    read: dateOf,
    toIso: (date) => `${date}T12:00`,
  },
  time: {
    icon: 'time-outline',
    display: 'spinner',
    show: String,
    read: timeOf,
    toIso: (time) => `2024-01-15T${time}`,
  },
};

export default function NativeDateTimeInput({ mode, label, value, onChange, error, disabled }) {
  const [sheetOpen, setSheetOpen] = useState(false);
  const { icon, display, show, read, toIso } = MODES[mode];
  const picker = {
    mode,
    value: parseISO(toIso(value)),
    onValueChange: (_, picked) => onChange(read(picked)),
  };

  const open = Platform.select({
    android: () => DateTimePickerAndroid.open({ ...picker, is24Hour: true, firstDayOfWeek: 1 }),
    ios: () => setSheetOpen(true),
  });

  return (
    <>
      <Touchable
        label={`${label}, ${show(value)}`}
        disabled={disabled}
        onPress={open}
        style={[styles.box, inputState({ error, disabled })]}
      >
        <Icon name={icon} />
        <AppText>{show(value)}</AppText>
      </Touchable>
      {sheetOpen && (
        <Sheet title={label} onClose={() => setSheetOpen(false)}>
          {/* On iOS only a locale gives 24 hours and weeks from Monday. */}
          <DateTimePicker
            {...picker}
            display={display}
            locale="en-GB"
            themeVariant="light"
            accentColor={palette.pine}
            style={styles.picker}
          />
          <Button title="Done" onPress={() => setSheetOpen(false)} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  box: { ...inputBox, flexDirection: 'row', alignItems: 'center', gap: space.s },
  picker: { alignSelf: 'center' },
});
