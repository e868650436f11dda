import { StyleSheet, Text, View } from 'react-native';
import { palette, space } from '../../constants/theme.js';

/** Shown in place of the app, so before its fonts and providers. */
export default function MissingSettingsScreen({ names }) {
  return (
    <View style={styles.screen}>
      <Text role="heading" style={styles.heading}>
        Byrehand has no Firebase project
      </Text>
      <Text style={styles.text}>This build was made without these settings:</Text>
      <Text style={styles.text}>{names.join('\n')}</Text>
      <Text style={styles.text}>Set them in .env and build again. See docs/going-live.md.</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    justifyContent: 'center',
    gap: space.l,
    padding: space.xxl,
    backgroundColor: palette.page,
  },
  heading: { fontSize: 24, fontWeight: 'bold', color: palette.forest },
  text: { fontSize: 16, color: palette.forest },
});
