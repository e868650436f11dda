import { StyleSheet, Text } from 'react-native';
import { palette, typeScale } from '../constants/theme.js';

export default function AppText({ variant = 'body', color, centered, style, ...props }) {
  return (
    <Text
      style={[styles.base, styles[variant], centered && styles.centered, color && { color }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  base: { color: palette.forest, flexShrink: 1, maxWidth: '100%' },
  centered: { textAlign: 'center' },
  ...typeScale,
});
