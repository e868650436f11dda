import { StyleSheet, View } from 'react-native';
import { palette, space } from '../constants/theme.js';
import AppText from './AppText.jsx';

export default function SectionTitle({ title, aside }) {
  return (
    <View accessible role="heading" aria-level={2} style={styles.row}>
      <AppText variant="button">{title}</AppText>
      {!!aside && (
        <AppText variant="strong" color={palette.pine}>
          {aside}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.m,
    marginTop: space.xs,
  },
});
