import { StyleSheet, View } from 'react-native';
import { space, touch } from '../../constants/theme.js';
import Chip from './Chip.jsx';

/** One choice out of a few `options`, each `{ value, label }`. */
export default function ChipRow({ label, options, value, onChange, disabled, compact }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          title={option.label}
          chosen={option.value === value}
          disabled={disabled}
          style={compact && styles.compact}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.s },
  compact: { minHeight: touch.finger },
});
