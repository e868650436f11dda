import { StyleSheet, View } from 'react-native';
import { palette, space } from '../constants/theme.js';
import AppText from './AppText.jsx';

export default function DetailRow({ label, value }) {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.row}>
      <AppText color={palette.muted}>{label}</AppText>
      <AppText variant="strong">{value}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.m,
  },
});
