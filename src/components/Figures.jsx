import { StyleSheet, View } from 'react-native';
import { palette, space } from '../constants/theme.js';
import AppText from './AppText.jsx';

/** A row of figures, from `{ label: value }`. */
export default function Figures({ figures }) {
  return (
    <View style={styles.row}>
      {Object.entries(figures).map(([label, value], index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={[styles.figure, index > 0 && styles.divided]}
        >
          <AppText variant="title" centered>
            {value}
          </AppText>
          <AppText variant="caption" centered>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  figure: { flex: 1, paddingHorizontal: space.xs },
  divided: { borderLeftWidth: 1, borderColor: palette.line },
});
